import { Screen } from '../../components/layout/Screen';

export function DeviceScreen() {
  return <Screen title="Device">{null}</Screen>;
}
