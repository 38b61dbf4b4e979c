import { connectController, openApp, openFromMenu, pressButton, runInApp } from '../support/app';

export async function openVehicle(page, controllerKey) {
  await openApp(page);
  if (controllerKey) await connectController(page, controllerKey);
  await openFromMenu(page, 'Settings');
  await pressButton(page, /^Vehicle/);
}

async function searchModels(page, query) {
  await openVehicle(page);
  await pressButton(page, /Change model$/);
  await page.getByRole('textbox', { name: 'Search make or model' }).fill(query);
}

export async function pickModel(page, name) {
  await searchModels(page, name);
  await page.getByRole('radio', { name }).click();
}

export async function startZoneTest(page) {
  await openVehicle(page, 'full');
  await pressButton(page, 'Grille, 60 LEDs');
  await pressButton(page, 'Test zone');
  await pressButton(page, 'I’m parked');
}

export const VEHICLE_SCENES = {
  'vehicle-sedan': (page) => openVehicle(page),
  'vehicle-suv': (page) => pickModel(page, 'Jeep Grand Cherokee'),
  'vehicle-pickup': (page) => pickModel(page, 'Ford F-150'),
  'vehicle-electric': (page) => pickModel(page, 'Tesla Model 3'),
  'vehicle-picker': (page) => searchModels(page, ''),
  'vehicle-picker-empty': (page) => searchModels(page, 'Roadster'),
  'vehicle-grille-only': async (page) => {
    await openVehicle(page);
    await pressButton(page, 'Grille only');
  },
  'vehicle-wiring': async (page) => {
    await openVehicle(page, 'full');
    await page.getByText('How to count your LEDs').scrollIntoViewIfNeeded();
  },
  'vehicle-over-limit': async (page) => {
    await openVehicle(page, 'old');
    await runInApp(page, ({ services }) => {
      const vehicle = services.stores.vehicle.getState();
      const zones = vehicle.zones.map((zone) => ({ ...zone, ledCount: zone.ledCount * 3 }));
      services.settings.setVehicle({ ...vehicle, zones });
    });
    await page.getByText('How to count your LEDs').scrollIntoViewIfNeeded();
  },
  'vehicle-zone-invalid': async (page) => {
    await openVehicle(page);
    await pressButton(page, 'Light bar, 72 LEDs');
    await page.getByRole('textbox', { name: 'LED count' }).fill('350');
  },
  'vehicle-zone-test': startZoneTest,
};
