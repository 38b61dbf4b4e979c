import { layoutIdSchema, type LayoutId } from '../../domain/vehicle/vehicleProfile';

export interface VehicleModel {
  name: string;
  layoutId: LayoutId;
}

export const GENERIC_MODEL_NAMES: Record<LayoutId, string> = {
  sedan: 'Generic sedan',
  suv: 'Generic SUV',
  pickup: 'Generic pickup',
  electric: 'Generic electric',
};

const MODEL_NAMES: Record<LayoutId, string[]> = {
  sedan: [
    'Audi A4',
    'Audi A6',
    'BMW 3 Series',
    'BMW 5 Series',
    'Dodge Charger',
    'Honda Accord',
    'Honda Civic',
    'Hyundai Elantra',
    'Kia K5',
    'Lexus ES',
    'Mazda 3',
    'Mercedes-Benz C-Class',
    'Mercedes-Benz E-Class',
    'Nissan Altima',
    'Škoda Octavia',
    'Toyota Camry',
    'Toyota Corolla',
    'Volkswagen Jetta',
  ],
  suv: [
    'Audi Q5',
    'BMW X3',
    'BMW X5',
    'Chevrolet Equinox',
    'Ford Explorer',
    'Honda CR-V',
    'Hyundai Tucson',
    'Jeep Grand Cherokee',
    'Kia Sportage',
    'Lexus RX',
    'Mazda CX-5',
    'Mercedes-Benz GLC',
    'Nissan Rogue',
    'Subaru Forester',
    'Toyota RAV4',
    'Volkswagen Tiguan',
    'Volvo XC60',
  ],
  pickup: [
    'Chevrolet Silverado',
    'Ford F-150',
    'Ford Ranger',
    'GMC Sierra',
    'Isuzu D-Max',
    'Nissan Frontier',
    'Ram 1500',
    'Toyota Hilux',
    'Toyota Tacoma',
    'Toyota Tundra',
  ],
  electric: [
    'BYD Atto 3',
    'BYD Seal',
    'Ford Mustang Mach-E',
    'Hyundai Ioniq 5',
    'Hyundai Ioniq 6',
    'Kia EV6',
    'Polestar 2',
    'Tesla Model 3',
    'Tesla Model S',
    'Tesla Model Y',
    'Volkswagen ID.4',
  ],
};

export const GENERIC_MODELS: readonly VehicleModel[] = layoutIdSchema.options.map((layoutId) => ({
  name: GENERIC_MODEL_NAMES[layoutId],
  layoutId,
}));

export const VEHICLE_MODELS: readonly VehicleModel[] = layoutIdSchema.options
  .flatMap((layoutId) => MODEL_NAMES[layoutId].map((name) => ({ name, layoutId })))
  .sort((first, second) => first.name.localeCompare(second.name, 'en'));
