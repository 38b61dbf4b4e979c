import { Screen } from '../../components/layout/Screen';

export function PairingCodeScreen() {
  return <Screen title="Pairing code">{null}</Screen>;
}
