import { Screen } from '../../components/layout/Screen';

export function BackupScreen() {
  return <Screen title="Backup">{null}</Screen>;
}
