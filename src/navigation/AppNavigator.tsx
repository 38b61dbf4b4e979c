import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { use } from 'react';
import { PaneContext } from '../components/layout/PaneContext';
import { useStoreSelector } from '../hooks/useStoreValue';
import { BackupScreen } from '../screens/backup/BackupScreen';
import { BootScreen } from '../screens/boot/BootScreen';
import { CarSlotsScreen } from '../screens/carSlots/CarSlotsScreen';
import { CreatorScreen } from '../screens/creator/CreatorScreen';
import { AddControllerScreen } from '../screens/device/AddControllerScreen';
import { DeviceScreen } from '../screens/device/DeviceScreen';
import { ComboEditorScreen } from '../screens/editor/ComboEditorScreen';
import { FirmwareScreen } from '../screens/firmware/FirmwareScreen';
import { FirstRunScreen } from '../screens/firstRun/FirstRunScreen';
import { HelpScreen } from '../screens/help/HelpScreen';
import { HelpArticleScreen } from '../screens/help/HelpArticleScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { LibraryScreen } from '../screens/library/LibraryScreen';
import { PairingCodeScreen } from '../screens/pairing/PairingCodeScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { ShortcutsScreen } from '../screens/shortcuts/ShortcutsScreen';
import { VehicleScreen } from '../screens/vehicle/VehicleScreen';
import type { RouteParams } from '../screens/routes';
import { DualPaneLayout } from './DualPaneLayout';
import { RouteFrame } from './RouteFrame';

const Stack = createNativeStackNavigator<RouteParams>();

// From iOS 26 a swipe anywhere on the screen goes back, which would take over the sliders.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

function HomeRoute() {
  return use(PaneContext) === 'full' ? <HomeScreen /> : null;
}

export function AppNavigator() {
  const hasCompletedFirstRun = useStoreSelector(
    'settings',
    (settings) => settings.hasCompletedFirstRun,
  );
  return (
    <Stack.Navigator
      screenOptions={SCREEN_OPTIONS}
      layout={({ state, navigation, children }) => (
        <DualPaneLayout state={state} navigation={navigation}>
          {children}
        </DualPaneLayout>
      )}
      screenLayout={({ children }) => <RouteFrame>{children}</RouteFrame>}
    >
      {hasCompletedFirstRun ? (
        <Stack.Screen name="Home" component={HomeRoute} />
      ) : (
        <Stack.Screen name="FirstRun" component={FirstRunScreen} />
      )}
      <Stack.Screen name="Library" component={LibraryScreen} />
      <Stack.Screen name="Creator" component={CreatorScreen} />
      <Stack.Screen
        name="ComboEditor"
        component={ComboEditorScreen}
        getId={({ params }) => params.comboId}
      />
      <Stack.Screen name="Device" component={DeviceScreen} />
      <Stack.Screen name="AddController" component={AddControllerScreen} />
      <Stack.Screen name="Boot" component={BootScreen} />
      <Stack.Screen name="PairingCode" component={PairingCodeScreen} />
      <Stack.Screen name="Firmware" component={FirmwareScreen} />
      <Stack.Screen name="CarSlots" component={CarSlotsScreen} />
      <Stack.Screen name="Shortcuts" component={ShortcutsScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Vehicle" component={VehicleScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen name="Help" component={HelpScreen} />
      <Stack.Screen name="HelpArticle" component={HelpArticleScreen} />
    </Stack.Navigator>
  );
}
