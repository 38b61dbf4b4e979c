import { Platform } from 'react-native';
import { EmptyState } from '../../../components/feedback/EmptyState';
import type { IconName } from '../../../components/text/Icon';
import type { BluetoothStatus } from '../../../domain/controller/bluetoothStatus';
import { useServices } from '../../../hooks/useServices';
import { HelpLink } from '../../shared/HelpLink';

type BlockingStatus = Exclude<BluetoothStatus, 'ready'>;

interface Problem {
  icon: IconName;
  title: string;
  message: string;
  /** Labels the button that opens the system's dialog or page, where one resolves the status. */
  actionLabel?: string;
}

const PROBLEMS: Record<BlockingStatus, Problem> = {
  bluetooth_off: {
    icon: 'bluetooth',
    title: 'Bluetooth is off',
    // An iOS app can open only its own Settings page, which has no switch for the radio.
    ...(Platform.OS === 'ios'
      ? { message: 'Open Control Center and tap the Bluetooth button to turn it on.' }
      : { message: 'Turn it on to reach your controller.', actionLabel: 'Turn on Bluetooth' }),
  },
  permission_denied: {
    icon: 'lock-closed-outline',
    title: 'Bluetooth permission needed',
    message:
      Platform.OS === 'ios'
        ? 'Allow Bluetooth in Settings so that Prowlight can reach your controller.'
        : 'Allow Nearby devices (Location on older phones) so that Prowlight can reach your controller.',
    actionLabel: 'Open Settings',
  },
  location_off: {
    icon: 'location-outline',
    title: 'Location is off',
    message:
      'This phone needs it on to find Bluetooth devices. Prowlight never reads where you are.',
    actionLabel: 'Turn on Location',
  },
  bluetooth_unsupported: {
    icon: 'phone-portrait-outline',
    title: 'This phone can’t connect',
    message: 'It has no Bluetooth Low Energy. You can still browse effects and build combos.',
  },
};

export function BluetoothProblem({ status }: { status: BlockingStatus }) {
  const { bluetooth, reportError } = useServices();
  const { actionLabel, ...problem } = PROBLEMS[status];
  const openSettings = () => bluetooth.openSettings(status).catch(reportError);
  return (
    <EmptyState
      {...problem}
      tone="warning"
      action={actionLabel ? { label: actionLabel, onPress: openSettings } : undefined}
    >
      <HelpLink articleId="cannot-connect" />
    </EmptyState>
  );
}
