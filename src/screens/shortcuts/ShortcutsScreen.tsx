import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { AppText } from '../../components/text/AppText';
import { ControlActionsCard, FavoriteActionsCard, SlotActionsCard } from './ActionCards';
import { BindingBanner } from './BindingBanner';
import { BluetoothState } from './BluetoothState';
import { GuideCard } from './GuideCard';

export function ShortcutsScreen() {
  return (
    <Screen title="Shortcuts and widgets">
      <Card>
        <AppText color="secondaryText">
          Change the lights without opening the app, whenever your phone is near the car.
        </AppText>
        <BluetoothState />
        <BindingBanner />
      </Card>
      <GuideCard />
      <ControlActionsCard />
      <FavoriteActionsCard />
      <SlotActionsCard />
    </Screen>
  );
}
