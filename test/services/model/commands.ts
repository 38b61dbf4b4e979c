import * as fc from 'fast-check';
import { TEST_PAIRING_CODE } from '../../../dev/simulator/controllers';
import { createVehicle } from '../../support/factories';
import { getItem } from '../../support/services';
import { createApplyCommand } from '../../support/simulator';
import { advanceTimers } from '../../support/timers';
import { assertInvariants, assertLightsIfIdle } from './invariants';
import { COMBO_COUNT, EFFECT_IDS, isRemembered } from './system';

const effectIds = fc.constantFrom(...EFFECT_IDS);
const comboIndexes = fc.nat(COMBO_COUNT - 1);
const controllerKeys = fc.constantFrom('full', 'old', 'coded');
const brightnesses = fc.constantFrom(0, 35, 100);
/** Biased, so that most commands find the app connected and in the foreground. */
const mostlyTrue = fc.constantFrom(true, true, false);
const ledCounts = fc.constantFrom(
  { grille: 40, underglow: 20 },
  { underglow: 1, grille: 300 },
  { grille: 60 },
);
const faultOps = fc.subarray(['apply', 'bri', 'power', 'preview_end', 'state', 'caps', 'auth'], {
  minLength: 1,
});
const faultCounts = fc.constantFrom(1, 1, 2, 5);
const faults = fc.oneof(
  fc.constantFrom({ kind: 'dropFrame' }, { kind: 'error', code: 'busy' }),
  fc.constant({ kind: 'dropAck' }),
  fc.constantFrom(400, 2_900, 3_100, 6_500).map((delayMs) => ({ kind: 'delay', delayMs })),
);
const otherPhoneCommands = fc.constantFrom(
  createApplyCommand(),
  { op: 'power', on: false },
  { op: 'power', on: true },
  { op: 'bri', bri: 0 },
  { op: 'bri', bri: 55 },
);

function createCommand(name, args, run) {
  return {
    check: () => true,
    async run(model, system) {
      await run(model, system);
      assertInvariants(model, system);
    },
    toString: () => `${name}(${JSON.stringify(args).slice(1, -1)})`,
  };
}

/** A command that starts `action` and leaves its promise pending, so that actions overlap. */
function defineAction(name, weight, argArbitraries, action) {
  const arbitrary = fc.tuple(...argArbitraries).map((args) =>
    createCommand(name, args, (model, system) => {
      const call = { name, args };
      system.pendingCalls.add(call);
      Promise.resolve(action({ ...system.services, ...system, model }, ...args))
        .catch((error) => system.rejections.push(error))
        .finally(() => system.pendingCalls.delete(call));
    }),
  );
  return { weight, arbitrary };
}

const LIGHT_ACTIONS = [
  defineAction('applyEffect', 3, [effectIds], (app, id) =>
    app.lighting.applyItem(getItem(app, id)),
  ),
  defineAction('dragSpeed', 3, [effectIds], (app, id) =>
    Promise.all(
      [2, 5, 9].map((speed) => app.lighting.followAdjustment(getItem(app, id), { speed }, 'speed')),
    ),
  ),
  defineAction('dragBrightness', 3, [brightnesses], ({ lighting }, brightness) =>
    Promise.all([50, 40, brightness].map(lighting.setBrightness)),
  ),
  defineAction('setPower', 2, [fc.boolean()], ({ lighting }, on) => lighting.setPower(on)),
  defineAction('previewEffect', 4, [effectIds], (app, id) =>
    app.previewer.previewEffect(getItem(app, id), getItem(app, id).light),
  ),
  defineAction('previewCombo', 1, [comboIndexes], ({ previewer, comboItems }, index) =>
    previewer.previewCombo(comboItems[index]),
  ),
  defineAction('endPreview', 1, [], ({ previewer, stores }) =>
    previewer.endPreview(stores.preview.getState()?.id ?? EFFECT_IDS[0]),
  ),
  defineAction('setVehicle', 1, [ledCounts], ({ settings }, counts) =>
    settings.setVehicle(createVehicle(counts)),
  ),
];

const COMBO_ACTIONS = [
  defineAction('applyCombo', 8, [comboIndexes], async ({ lighting, comboItems, model }, index) => {
    const combo = comboItems[index];
    if (!model.deletedComboIds.has(combo.id)) await lighting.applyItem(combo);
  }),
  defineAction('resumePlayback', 3, [], ({ comboPlayer }) => comboPlayer.resumePlayback()),
  defineAction('stopPlayback', 1, [], ({ comboPlayer }) => comboPlayer.stopPlayback()),
  defineAction('deleteCombo', 1, [comboIndexes], ({ deletion, comboItems, model }, index) => {
    model.deletedComboIds.add(comboItems[index].id);
    return deletion.deleteItem(comboItems[index]);
  }),
];

const CONNECTION_ACTIONS = [
  defineAction(
    'connectController',
    4,
    [controllerKeys],
    ({ connection, controllers, model }, key) => {
      model.controllerId = controllers[key].id;
      return connection.connectController(controllers[key]);
    },
  ),
  defineAction('submitPairingCode', 2, [], ({ connection }) =>
    connection.submitPairingCode(TEST_PAIRING_CODE),
  ),
  defineAction('disconnectController', 1, [], ({ connection, model }) => {
    model.controllerId = null;
    return connection.disconnectController();
  }),
  defineAction('forgetController', 1, [controllerKeys], async (app, key) => {
    const { id } = app.controllers[key];
    if (!isRemembered(app, id)) return;
    if (app.model.controllerId === id) app.model.controllerId = null;
    await app.connection.forgetController(id);
  }),
  defineAction('setForeground', 3, [mostlyTrue], ({ lifecycle }, isForeground) =>
    lifecycle.setForeground(isForeground),
  ),
];

const OTHER_PHONE_ACTION = defineAction(
  'sendFromOtherPhone',
  8,
  [otherPhoneCommands],
  ({ controllers }, command) =>
    Object.values(controllers).forEach((controller) => controller.receiveFromOtherPhone(command)),
);

const FRAME_FAULT_ACTION = defineAction(
  'setFault',
  8,
  [faultOps, faults, faultCounts],
  ({ controllers }, ops, fault, count) => {
    for (const controller of Object.values(controllers)) {
      ops.forEach((op) => controller.setFault(op, { ...fault, count }));
    }
  },
);

const CONNECTION_FAULT_ACTIONS = [
  defineAction('revokeAuthorization', 1, [controllerKeys], ({ controllers, model }, key) => {
    model.hasRevokedAuthorization = true;
    const pin = TEST_PAIRING_CODE;
    controllers[key].receiveFromOtherPhone({ op: 'pin_set', pin, currentPin: pin });
  }),
  defineAction('dropLink', 1, [], ({ link }) => link.dropLink()),
  defineAction('setControllerPower', 2, [mostlyTrue], ({ controllers }, hasPower) =>
    Object.values(controllers).forEach((controller) =>
      hasPower ? controller.powerOn() : controller.powerOff(),
    ),
  ),
  defineAction('setBluetooth', 2, [mostlyTrue], ({ bluetoothAccess }, isOn) =>
    bluetoothAccess.setStatus(isOn ? 'ready' : 'bluetooth_off'),
  ),
];

const timerCommands = fc.constantFrom(0, 100, 1_000, 3_000, 10_000).map((durationMs) =>
  createCommand('advanceTimers', [durationMs], async (model, system) => {
    await advanceTimers(durationMs);
    assertLightsIfIdle(model, system);
  }),
);

function createSequences(actions) {
  const commands = fc.oneof({ weight: 25, arbitrary: timerCommands }, ...actions);
  return fc.commands([commands], { maxCommands: 60, size: 'max' });
}

const PLAYBACK_ACTIONS = [...COMBO_ACTIONS, FRAME_FAULT_ACTION];
const CONNECTED_ACTIONS = [...PLAYBACK_ACTIONS, ...LIGHT_ACTIONS, OTHER_PHONE_ACTION];
const ALL_ACTIONS = [...CONNECTED_ACTIONS, ...CONNECTION_ACTIONS, ...CONNECTION_FAULT_ACTIONS];

/** Among all actions, a connection or a playback rarely lasts long enough to meet a frame fault. */
export const commandSequences = fc.oneof(
  { weight: 3, arbitrary: createSequences(ALL_ACTIONS) },
  { weight: 2, arbitrary: createSequences(CONNECTED_ACTIONS) },
  { weight: 1, arbitrary: createSequences(PLAYBACK_ACTIONS) },
);
