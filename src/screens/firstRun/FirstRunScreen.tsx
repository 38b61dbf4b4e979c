import { Screen } from '../../components/layout/Screen';

export function FirstRunScreen() {
  return <Screen title="Welcome">{null}</Screen>;
}
