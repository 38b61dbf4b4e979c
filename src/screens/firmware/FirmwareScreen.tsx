import { Screen } from '../../components/layout/Screen';

export function FirmwareScreen() {
  return <Screen title="Firmware">{null}</Screen>;
}
