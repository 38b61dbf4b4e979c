import type { LayoutId, VehicleProfile } from '../../domain/vehicle/vehicleProfile';
import type { Zone, ZoneId } from '../../domain/vehicle/zone';

interface Layout {
  label: string;
  /** The vehicles that the generic entry stands for. */
  description: string;
  /** Every zone of the body style, in default wiring order, with a typical LED count. */
  zones: Zone[];
}

function createZone(id: ZoneId, ledCount: number): Zone {
  return { id, ledCount, reversed: false };
}

export const LAYOUTS: Record<LayoutId, Layout> = {
  sedan: {
    label: 'Sedan',
    description: 'Any sedan, hatchback or coupé',
    zones: [
      createZone('grille', 60),
      createZone('lightBar', 72),
      createZone('leftIntake', 18),
      createZone('rightIntake', 18),
      createZone('dashboard', 48),
      createZone('underglow', 54),
    ],
  },
  suv: {
    label: 'SUV',
    description: 'Any SUV, crossover or van',
    zones: [
      createZone('grille', 84),
      createZone('lightBar', 78),
      createZone('leftIntake', 18),
      createZone('rightIntake', 18),
      createZone('dashboard', 54),
      createZone('underglow', 60),
    ],
  },
  pickup: {
    label: 'Pickup',
    description: 'Any pickup truck',
    zones: [
      createZone('grille', 108),
      createZone('roofBar', 48),
      createZone('leftIntake', 16),
      createZone('rightIntake', 16),
      createZone('dashboard', 60),
      createZone('underglow', 66),
    ],
  },
  electric: {
    label: 'Electric',
    description: 'Any car with a closed front',
    zones: [
      createZone('grille', 48),
      createZone('lightBar', 90),
      createZone('leftIntake', 14),
      createZone('rightIntake', 14),
      createZone('dashboard', 54),
      createZone('underglow', 54),
    ],
  },
};

export function createVehicleProfile(model: string, layoutId: LayoutId): VehicleProfile {
  return { model, layoutId, zones: LAYOUTS[layoutId].zones };
}
