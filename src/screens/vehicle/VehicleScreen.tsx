import { Screen } from '../../components/layout/Screen';

export function VehicleScreen() {
  return <Screen title="Vehicle">{null}</Screen>;
}
