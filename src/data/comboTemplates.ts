import type { ComboContent, Segment } from '../domain/combos/combo';
import { getZoneIds, type VehicleProfile } from '../domain/vehicle/vehicleProfile';
import type { ZoneId } from '../domain/vehicle/zone';

interface ComboTemplate extends ComboContent {
  description: string;
}

const UPPER_ZONES: ZoneId[] = ['lightBar', 'roofBar', 'dashboard'];
const LOWER_ZONES: ZoneId[] = ['leftIntake', 'rightIntake', 'underglow'];

/** The starter combos, fitted to `vehicle`. Each is short enough for any controller to time. */
export function createComboTemplates(vehicle: VehicleProfile): ComboTemplate[] {
  const installedZones = getZoneIds(vehicle);

  /** Uses every installed zone when none of `preferredZones` is installed. */
  function createSegment(
    effectId: string,
    durationSec: number,
    preferredZones: ZoneId[] = [],
  ): Segment {
    const zones = installedZones.filter((zoneId) => preferredZones.includes(zoneId));
    return {
      effectId,
      durationSec,
      zones: zones.length > 0 ? zones : installedZones,
      overrides: {},
    };
  }

  return [
    {
      id: 'slowReveal',
      name: 'Slow Reveal',
      description: 'Lights the car one zone at a time',
      segments: [
        createSegment('e_static_blue', 3, ['grille']),
        createSegment('e_glacier', 3, UPPER_ZONES),
        createSegment('e_orchid', 12, LOWER_ZONES),
        createSegment('e_lights_off', 2),
      ],
    },
    {
      id: 'fireAndIce',
      name: 'Fire and Ice',
      description: 'Warm embers, then a cold chase',
      segments: [createSegment('e_ember', 10), createSegment('e_glacier', 10)],
    },
    {
      id: 'showNight',
      name: 'Show Night',
      description: 'A colourful loop for a car meet',
      segments: [
        createSegment('e_aurora', 12),
        createSegment('e_orchid', 8, LOWER_ZONES),
        createSegment('e_spectrum', 15),
      ],
    },
  ];
}
