import { useSyncExternalStore } from 'react';
import { Button } from '../../src/components/controls/Button';
import { SwitchRow } from '../../src/components/lists/SwitchRow';
import { DEFAULT_VEHICLE } from '../../src/data/vehicles/defaultVehicle';
import type { BluetoothStatus } from '../../src/domain/controller/bluetoothStatus';
import { createStaticLight } from '../../src/domain/effects/light';
import { createEffectCommand } from '../../src/protocol/lightCommands';
import type { SimulatedController } from '../simulator/simulatedController';
import type { StandIns } from '../standIns/createStandIns';
import { OptionChips } from './OptionChips';
import { useControllerValue } from './useControllerValue';

const STATUSES: BluetoothStatus[] = [
  'ready',
  'bluetooth_off',
  'permission_denied',
  'location_off',
  'bluetooth_unsupported',
];
const OTHER_PHONE_COMMAND = createEffectCommand(
  'u_other_phone',
  createStaticLight('#00FF80'),
  DEFAULT_VEHICLE,
);

interface LinkSectionProps {
  standIns: StandIns;
  controller: SimulatedController;
}

export function LinkSection({ standIns: { bluetoothAccess, link }, controller }: LinkSectionProps) {
  const status = useSyncExternalStore(
    bluetoothAccess.onStatusChange,
    bluetoothAccess.getStatusSync,
  );
  const isPowered = useControllerValue(controller, () => controller.isPowered());
  return (
    <>
      <SwitchRow
        title="Controller power"
        value={isPowered}
        onChange={(value) => (value ? controller.powerOn() : controller.powerOff())}
      />
      <OptionChips
        label="Bluetooth status"
        options={STATUSES}
        selectedOption={status}
        onSelect={bluetoothAccess.setStatus}
      />
      <Button variant="secondary" label="Drop the link" onPress={link.dropLink} />
      <Button
        variant="secondary"
        label="Apply from another phone"
        onPress={() => controller.receiveFromOtherPhone(OTHER_PHONE_COMMAND)}
      />
    </>
  );
}
