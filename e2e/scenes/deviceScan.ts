import { pressButton, runInApp } from '../support/app';
import { connectFromScan, openDevice, setFault } from '../support/device';

async function scanWithStatus(page, status) {
  await openDevice(page);
  await pressButton(page, 'Scan for controllers');
  await runInApp(page, ({ bluetoothAccess }, value) => bluetoothAccess.setStatus(value), status);
}

async function scanWithoutControllers(page) {
  await openDevice(page);
  await runInApp(page, ({ controllers }) => {
    for (const key in controllers) controllers[key].powerOff();
  });
  await pressButton(page, 'Scan for controllers');
}

async function connectWithFault(page, fault) {
  await openDevice(page);
  await setFault(page, 'caps', fault);
  await connectFromScan(page, 'Front grille');
}

/** Overwrites fields of every frame that the controller sends, starting with its capabilities. */
async function connectWithAckFields(page, ackFields) {
  await openDevice(page);
  await runInApp(
    page,
    ({ controllers: { full } }, fields) => {
      const acceptConnection = full.acceptConnection.bind(full);
      full.acceptConnection = (phone) =>
        acceptConnection({
          ...phone,
          onNotify: (frame) => phone.onNotify({ ...frame, ...fields }),
        });
    },
    ackFields,
  );
  await connectFromScan(page, 'Front grille');
}

export const SCAN_SCENES = {
  'device-scan-idle': openDevice,
  'device-scan-running': scanWithoutControllers,
  'device-scan-list': (page) => scanWithStatus(page, 'ready'),
  'device-scan-nothing-found': async (page) => {
    await scanWithoutControllers(page);
    await runInApp(page, ({ services }) => services.scanner.stopScan());
  },
  'device-scan-bluetooth-off': (page) => scanWithStatus(page, 'bluetooth_off'),
  'device-scan-permission-denied': (page) => scanWithStatus(page, 'permission_denied'),
  'device-scan-location-off': (page) => scanWithStatus(page, 'location_off'),
  'device-scan-unsupported': (page) => scanWithStatus(page, 'bluetooth_unsupported'),
  'device-scan-connecting': (page) => connectWithFault(page, { kind: 'dropFrame' }),
  'device-scan-connection-failed': (page) =>
    connectWithFault(page, { kind: 'error', code: 'busy' }),
  'device-scan-incompatible': (page) => connectWithAckFields(page, { capabilities: null }),
  'device-scan-newer-protocol': (page) => connectWithAckFields(page, { protocolVersion: 2 }),
  'device-scan-bind-offer': (page) => connectWithFault(page, null),
};
