import type { BootConfig } from '../controller/bootConfig';
import { getLedRanges } from '../vehicle/ledRange';
import type { VehicleProfile } from '../vehicle/vehicleProfile';
import { getSlotSegments, type BootSelection } from './bootSelection';

/** `outdated` means that the controller holds a sequence, but perhaps not the selected one. */
export type BootStatus = BootConfig['state'] | 'outdated';

/** Changes with everything that a write sends, and not with a name. */
export function getBootFingerprint(selection: BootSelection, vehicle: VehicleProfile): string {
  const slots = getSlotSegments(selection, vehicle).map(({ light, zones, durationSec }) => ({
    light,
    durationSec,
    ranges: getLedRanges(vehicle, zones),
  }));
  return JSON.stringify({ slots, postBootId: selection.postBoot?.id });
}

export function getBootStatus(
  { state, writtenFingerprint }: BootConfig,
  selection: BootSelection,
  vehicle: VehicleProfile,
): BootStatus {
  if (state === 'writing' || state === 'failed') return state;
  if (writtenFingerprint === null) return 'draft';
  const isCurrent = writtenFingerprint === getBootFingerprint(selection, vehicle);
  return state === 'written' && isCurrent ? 'written' : 'outdated';
}
