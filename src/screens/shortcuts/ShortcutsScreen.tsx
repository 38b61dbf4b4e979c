import { Screen } from '../../components/layout/Screen';

export function ShortcutsScreen() {
  return <Screen title="Shortcuts and widgets">{null}</Screen>;
}
