import { connectController, getButton, pressButton, runInApp } from '../support/app';
import { openConnectedDevice, setFault } from '../support/device';
import { BOOT_SCENES } from './deviceBoot';
import { PAIRING_SCENES } from './devicePairing';
import { SCAN_SCENES } from './deviceScan';

async function openUnpoweredDevice(page) {
  await openConnectedDevice(page);
  await runInApp(page, ({ controllers }) => controllers.full.powerOff());
}

export const DEVICE_SCENES = {
  ...SCAN_SCENES,
  ...PAIRING_SCENES,
  ...BOOT_SCENES,
  'device-connected': async (page) => {
    await BOOT_SCENES['device-boot-written'](page);
    await pressButton(page, 'Back');
    await page.getByRole('switch').click();
  },
  'device-several': async (page) => {
    await openConnectedDevice(page);
    await page.getByRole('switch').click();
    await connectController(page, 'old');
    await runInApp(page, ({ services, controllers }) =>
      services.connection.renameController(controllers.old.id, 'Weekend Roadster Bumpers'),
    );
    await getButton(page, /^Add another/).scrollIntoViewIfNeeded();
  },
  'device-disconnected': openUnpoweredDevice,
  'device-connecting': async (page) => {
    await openUnpoweredDevice(page);
    await pressButton(page, 'Connect');
  },
  'device-error': async (page) => {
    await openConnectedDevice(page);
    await pressButton(page, 'Disconnect');
    await setFault(page, 'caps', { kind: 'error', code: 'busy' });
    await pressButton(page, 'Connect');
  },
  'device-rename': async (page) => {
    await openConnectedDevice(page);
    await pressButton(page, 'Rename');
  },
  'device-forget': async (page) => {
    await openConnectedDevice(page);
    await page.getByRole('switch').click();
    await pressButton(page, 'Forget');
  },
  'device-add': async (page) => {
    await openConnectedDevice(page);
    await pressButton(page, /^Add another/);
    await pressButton(page, 'Scan for controllers');
  },
};
