import { createSimulatedController } from '../../../dev/simulator/controllers';
import { resolveBootSelection } from '../../../src/domain/boot/bootSelection';
import { getBootStatus } from '../../../src/domain/boot/bootStatus';
import { ACK_TIMEOUT_MS } from '../../../src/services/connection/transmission';
import { selectBootSequence, writeBootSequence } from '../../support/boot';
import { createSegment, createSegments, createVehicle } from '../../support/factories';
import {
  connectController,
  getFrames,
  restartServices,
  saveCombo,
  startConnectedServices,
} from '../../support/services';
import { advanceTimers, captureError } from '../../support/timers';

function getStatus({ stores }) {
  const [config] = stores.bootConfigs.getState();
  const selection = resolveBootSelection(config, stores.catalog.getState());
  return getBootStatus(config, selection, stores.vehicle.getState());
}

async function startWithWrittenCombo() {
  const harness = await startConnectedServices();
  harness.services.settings.setVehicle(createVehicle({ grille: 60 }));
  const item = await saveCombo(harness, { segments: createSegments(4) });
  await writeBootSequence(harness, item.id, null);
  return { ...harness, item };
}

async function startWithPendingWrite() {
  const harness = await startConnectedServices();
  harness.controller.setFault('boot_write', { kind: 'dropAck' });
  return { ...harness, error: captureError(writeBootSequence(harness)) };
}

async function expectRejection(write, reason) {
  await expect(write).rejects.toMatchObject({ code: 'rejected', details: { reason } });
}

describe('writing', () => {
  it('stores a boot effect and its follow-on effect on every zone', async () => {
    const harness = await startConnectedServices();
    harness.services.settings.setVehicle(createVehicle({ grille: 60, underglow: 40 }));

    await writeBootSequence(harness, 'e_welcome', 'e_static_blue');

    const ranges = [
      [0, 60, false],
      [60, 40, false],
    ];
    expect(harness.controller.getBootSequence()).toMatchObject({
      animation: [{ pattern: 'fill', durationSec: 4, ranges }],
      postBoot: { id: 'e_static_blue', pattern: 'static', ranges },
    });
  });

  it('gives a combo every slot when the last used lights follow', async () => {
    const { controller } = await startWithWrittenCombo();

    expect(controller.getBootSequence().animation).toHaveLength(4);
    expect(controller.getBootSequence().postBoot).toBeNull();
  });

  it.each([
    ['Needs 5 slots; this controller has 4', createSegments(5)],
    ['The animation leaves no slot for a follow-on effect', createSegments(4)],
    ['Segment 1 is longer than 1 min', [createSegment({ durationSec: 61 })]],
  ])('refuses a combo with "%s"', async (reason, segments) => {
    const harness = await startConnectedServices();
    const { id } = await saveCombo(harness, { segments });

    await expectRejection(writeBootSequence(harness, id), reason);

    expect(getFrames(harness.controller, 'boot_write')).toEqual([]);
  });

  it.each([
    ['This controller can’t store a boot sequence', { bootSequence: false }],
    ['This controller has no Fill pattern', { supportedPatterns: ['static'] }],
    ['This controller has no Steady pattern', { supportedPatterns: ['fill'] }],
  ])('refuses with "%s" for the capabilities %j', async (reason, overrides) => {
    const harness = await startConnectedServices();
    const capabilities = { ...harness.stores.controller.getState().capabilities, ...overrides };
    harness.controllers.old = createSimulatedController({ id: 'limited', capabilities });
    await connectController(harness, harness.controllers.old);

    await expectRejection(writeBootSequence(harness, 'e_welcome', 'e_static_blue'), reason);
  });

  it('refuses a removal while a write is pending', async () => {
    const { services } = await startWithPendingWrite();

    await expect(services.boot.removeSequence()).rejects.toMatchObject({ code: 'busy' });
  });
});

describe('an interrupted write', () => {
  it('is failed after a power loss, and stays failed after reconnection', async () => {
    const harness = await startWithPendingWrite();
    expect(getStatus(harness)).toBe('writing');

    harness.controller.powerOff();
    harness.controller.powerOn();
    await advanceTimers(2 * ACK_TIMEOUT_MS);

    expect(await harness.error).toMatchObject({ code: 'link_lost' });
    expect(harness.stores.connection.getState().state).toBe('connected');
    expect(getStatus(harness)).toBe('failed');
  });

  it('is failed at the next launch', async () => {
    const harness = await startWithPendingWrite();

    expect(getStatus(await restartServices(harness))).toBe('failed');
  });

  it('leaves no configuration for a controller that was forgotten meanwhile', async () => {
    const { services, stores, controller } = await startWithPendingWrite();

    await services.connection.forgetController(controller.id);
    await advanceTimers();

    expect(stores.bootConfigs.getState()).toEqual([]);
  });
});

describe('a written sequence', () => {
  it('is still written after a restart', async () => {
    expect(getStatus(await restartServices(await startWithWrittenCombo()))).toBe('written');
  });

  it.each([
    ['outdated', { grille: 61 }],
    ['outdated', { underglow: 40, grille: 60 }],
    ['written', { grille: 60, underglow: 40 }],
  ])('on the grille is %s with the zones %j', async (expectedStatus, ledCounts) => {
    const harness = await startWithWrittenCombo();

    harness.services.settings.setVehicle(createVehicle(ledCounts));

    expect(getStatus(harness)).toBe(expectedStatus);
  });

  it.each([
    ['outdated', 'segments', createSegments(2)],
    ['written', 'name', 'Dusk'],
  ])('is %s after a change of its combo’s %s', async (expectedStatus, field, value) => {
    const harness = await startWithWrittenCombo();

    await harness.services.combos.saveCombo({ ...harness.item.combo, [field]: value });

    expect(getStatus(harness)).toBe(expectedStatus);
  });

  it('is outdated when it is selected again after an unacknowledged write', async () => {
    const harness = await startWithWrittenCombo();
    harness.controller.setFault('boot_write', { kind: 'dropAck' });
    void captureError(writeBootSequence(harness));
    await advanceTimers(2 * ACK_TIMEOUT_MS);

    selectBootSequence(harness, harness.item.id, null);

    expect(getStatus(harness)).toBe('outdated');
  });

  it('is outdated after an unacknowledged removal', async () => {
    const harness = await startWithWrittenCombo();
    harness.controller.setFault('boot_write', { kind: 'dropAck' });

    void captureError(harness.services.boot.removeSequence());
    await advanceTimers(2 * ACK_TIMEOUT_MS);

    expect(getStatus(harness)).toBe('outdated');
  });
});

it('writes the follow-on effect at the output brightness', async () => {
  const harness = await startConnectedServices();
  await harness.services.lighting.setBrightness(20);

  await writeBootSequence(harness);

  expect(harness.controller.getBootSequence().postBoot.bri).toBe(20);
});
