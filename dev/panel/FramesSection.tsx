import { AppText } from '../../src/components/text/AppText';
import type { CommandFrame } from '../../src/protocol/commands';
import type { SimulatedController } from '../simulator/simulatedController';
import { useControllerValue } from './useControllerValue';

const SHOWN_FRAME_COUNT = 20;
/** Pairing codes are never logged, and firmware data is too long to read. */
const MASKED_KEYS = ['pin', 'currentPin', 'data'];

function formatFrame(frame: CommandFrame): string {
  return JSON.stringify(frame, (key, value: unknown) => (MASKED_KEYS.includes(key) ? '…' : value));
}

export function FramesSection({ controller }: { controller: SimulatedController }) {
  const frameLog = useControllerValue(controller, () =>
    controller.receivedFrames.slice(-SHOWN_FRAME_COUNT).reverse().map(formatFrame).join('\n\n'),
  );
  return (
    <AppText variant="caption" selectable>
      {frameLog || 'No frames received'}
    </AppText>
  );
}
