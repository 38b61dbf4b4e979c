import { createStore, useStore } from 'zustand';
import { SwitchRow } from '../../src/components/lists/SwitchRow';
import type { Unsubscribe } from '../../src/domain/emitter';
import type { RestartOutcome } from '../simulator/simulatedController';
import { onFrameReceived } from '../simulator/firmwareLink';
import type { StandIns } from '../standIns/createStandIns';
import { SAMPLE_IMAGE_BYTES } from '../standIns/fakeFirmwareSource';

// The faults stay in effect while the panel is closed, so their state is outside the component.
const enabledFaultsStore = createStore<Record<string, boolean>>(() => ({}));
let frameSubscriptions: Unsubscribe[] = [];

function setLinkDrop({ controllers, link }: StandIns, isEnabled: boolean): void {
  frameSubscriptions.forEach((unsubscribe) => unsubscribe());
  if (!isEnabled) return;
  frameSubscriptions = Object.values(controllers).map((controller) =>
    onFrameReceived(controller, (frame) => {
      if (frame.op === 'fw_chunk' && frame.offset === SAMPLE_IMAGE_BYTES / 2) link.dropLink();
    }),
  );
}

function setRollback({ controllers }: StandIns, isEnabled: boolean): void {
  const outcome: RestartOutcome = isEnabled ? 'rollback' : 'success';
  Object.values(controllers).forEach((controller) => controller.setRestartOutcome(outcome));
}

const FAULT_SETTERS: Record<string, (standIns: StandIns, isEnabled: boolean) => void> = {
  'No network': ({ firmwareSource }, isEnabled) =>
    firmwareSource.configureHost({ isOnline: !isEnabled }),
  'Wrong hash': ({ firmwareSource }, isEnabled) =>
    firmwareSource.configureHost({ imageFault: isEnabled ? 'corrupted' : null }),
  'Low battery': ({ battery }, isEnabled) => battery.setLevelPercent(isEnabled ? 20 : 80),
  'Drop the link at 50%': setLinkDrop,
  'Roll back after the restart': setRollback,
};

export function FirmwareSection({ standIns }: { standIns: StandIns }) {
  const enabledFaults = useStore(enabledFaultsStore);
  return Object.entries(FAULT_SETTERS).map(([title, setFault]) => (
    <SwitchRow
      key={title}
      title={title}
      value={enabledFaults[title] ?? false}
      onChange={(isEnabled) => {
        setFault(standIns, isEnabled);
        enabledFaultsStore.setState({ [title]: isEnabled });
      }}
    />
  ));
}
