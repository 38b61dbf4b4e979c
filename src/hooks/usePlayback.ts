import type { Playback } from '../domain/combos/playback';
import { isPhoneTimed } from '../domain/library/eligibility';
import { useShownItem } from './selectors';
import { useStoreValue } from './useStoreValue';

/** A phone-timed combo that the car shows but this phone does not step, as after a relaunch, is stopped. */
export function usePlayback(): Playback | null {
  const playback = useStoreValue('playback');
  const controller = useStoreValue('controller');
  const item = useShownItem();
  if (playback || !controller || item?.kind !== 'combo') return playback;
  return isPhoneTimed(item, controller)
    ? { combo: item, controllerId: controller.id, status: 'stopped', elapsedMs: 0 }
    : null;
}
