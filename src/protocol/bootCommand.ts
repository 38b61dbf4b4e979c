import { getItemSegments, type BootSelection } from '../domain/boot/bootSelection';
import { getLightToApply } from '../domain/library/effectItem';
import { getZoneRanges } from '../domain/vehicle/ledRange';
import type { VehicleProfile } from '../domain/vehicle/vehicleProfile';
import type { Command } from './commands';
import { createWireLight, createWireSegments } from './lightCommands';

/** An empty selection removes the controller's sequence. */
export function createBootCommand(
  { animation, postBoot }: BootSelection,
  vehicle: VehicleProfile,
  outputBrightness?: number,
): Command {
  return {
    op: 'boot_write',
    animation: createWireSegments(getItemSegments(animation, vehicle), vehicle),
    postBoot: postBoot && {
      id: postBoot.id,
      ...createWireLight(
        getLightToApply(postBoot.effect, postBoot.adjustment, outputBrightness),
        getZoneRanges(vehicle),
      ),
    },
  };
}
