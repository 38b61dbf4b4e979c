import { pressButton, runInApp } from '../support/app';
import {
  connectFromScan,
  enterCode,
  openConnectedDevice,
  openDevice,
  setFault,
  setPairingCode,
} from '../support/device';

async function submitWrongCodes(page, attemptCount) {
  await openDevice(page);
  await connectFromScan(page, 'Family car');
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    await enterCode(page, 'Pairing code', '000000');
    await pressButton(page, 'Connect');
  }
}

async function enterCodeChange(page) {
  await setPairingCode(page);
  await pressButton(page, 'Change code');
  await enterCode(page, 'Current code', '123456');
  await enterCode(page, 'New code', '908172');
}

export const PAIRING_SCENES = {
  'device-code-prompt': (page) => submitWrongCodes(page, 0),
  'device-code-wrong': (page) => submitWrongCodes(page, 1),
  'device-code-locked': (page) => submitWrongCodes(page, 5),
  'device-code-none': async (page) => {
    await openConnectedDevice(page);
    await pressButton(page, /^Pairing code/);
    await enterCode(page, 'New code', '1234');
  },
  'device-code-set': setPairingCode,
  'device-code-change': enterCodeChange,
  'device-code-delete': async (page) => {
    await setPairingCode(page);
    await pressButton(page, 'Delete code');
  },
  'device-code-unconfirmed': async (page) => {
    await enterCodeChange(page);
    await setFault(page, 'pin_set', { kind: 'dropAck' });
    await pressButton(page, 'Save');
    await runInApp(page, ({ controllers }) => controllers.full.powerOff());
  },
};
