import { Screen } from '../../components/layout/Screen';

export function HelpScreen() {
  return <Screen title="Help">{null}</Screen>;
}
