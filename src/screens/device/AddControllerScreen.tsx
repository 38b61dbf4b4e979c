import { Screen } from '../../components/layout/Screen';

export function AddControllerScreen() {
  return <Screen title="Add controller">{null}</Screen>;
}
