import { Screen } from '../../components/layout/Screen';

export function BootScreen() {
  return <Screen title="Boot sequence">{null}</Screen>;
}
