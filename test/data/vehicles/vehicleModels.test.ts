import { createVehicleProfile } from '../../../src/data/vehicles/layouts';
import { GENERIC_MODELS, VEHICLE_MODELS } from '../../../src/data/vehicles/vehicleModels';
import { layoutIdSchema, vehicleProfileSchema } from '../../../src/domain/vehicle/vehicleProfile';

describe('vehicle models', () => {
  const allModels = [...GENERIC_MODELS, ...VEHICLE_MODELS];

  it('lists at least 40 models', () => {
    expect(VEHICLE_MODELS.length).toBeGreaterThanOrEqual(40);
  });

  it('has a generic entry for each body style', () => {
    expect(GENERIC_MODELS.map(({ layoutId }) => layoutId)).toEqual(layoutIdSchema.options);
  });

  it('has no duplicate name', () => {
    expect(new Set(allModels.map(({ name }) => name)).size).toBe(allModels.length);
  });

  it('creates a valid profile from every model', () => {
    const profiles = allModels.map(({ name, layoutId }) => createVehicleProfile(name, layoutId));
    expect(vehicleProfileSchema.array().parse(profiles)).toEqual(profiles);
  });
});
