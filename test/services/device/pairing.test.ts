import { TEST_PAIRING_CODE } from '../../../dev/simulator/controllers';
import { ACK_TIMEOUT_MS } from '../../../src/services/connection/transmission';
import {
  connectController,
  getFrames,
  startConnectedServices,
  startServices,
} from '../../support/services';
import { advanceTimers, captureError } from '../../support/timers';

const NEW_CODE = '907153';
const WRONG_CODE = '314159';

async function startAuthorizedServices() {
  const harness = await startServices();
  const controller = harness.controllers.coded;
  await connectController(harness, controller);
  await harness.services.connection.submitPairingCode(TEST_PAIRING_CODE);
  return { ...harness, controller };
}

it('sets a first code with its leading zeros', async () => {
  const { services, stores, controller } = await startConnectedServices();

  await expect(services.pairing.setCode('000123')).resolves.toBe('confirmed');

  expect(getFrames(controller, 'pin_set')).toEqual([{ op: 'pin_set', seq: 3, pin: '000123' }]);
  expect(stores.controller.getState().hasPairingCode).toBe(true);
});

it.each([
  ['12345', TEST_PAIRING_CODE],
  [NEW_CODE, '12345'],
])('sends nothing for pin=%s and currentPin=%s', async (pin, currentPin) => {
  const { services, controller } = await startAuthorizedServices();

  await expect(services.pairing.setCode(pin, currentPin)).rejects.toMatchObject({
    code: 'rejected',
  });

  expect(getFrames(controller, 'pin_set')).toEqual([]);
});

it('keeps the status when the controller refuses a deletion', async () => {
  const { services, stores } = await startAuthorizedServices();

  await expect(services.pairing.deleteCode(WRONG_CODE)).rejects.toMatchObject({
    code: 'wrong_code',
  });

  expect(stores.controller.getState().hasPairingCode).toBe(true);
});

it('counts a wrong code once when its ack is lost', async () => {
  const { services, controller } = await startAuthorizedServices();
  controller.setFault('pin_set', { kind: 'dropAck', count: 1 });

  const error = captureError(services.pairing.setCode(NEW_CODE, WRONG_CODE));
  await advanceTimers(ACK_TIMEOUT_MS);

  expect(getFrames(controller, 'pin_set')).toHaveLength(2);
  expect(await error).toMatchObject({ details: { remainingAttemptCount: 4 } });
});

it.each([
  ['both acks are lost', () => advanceTimers(2 * ACK_TIMEOUT_MS)],
  ['the controller loses power', ({ controller }) => controller.powerOff()],
  ['the owner disconnects', ({ services }) => services.connection.disconnectController()],
])('reports a change as unconfirmed when %s', async (_, interruptChange) => {
  const harness = await startAuthorizedServices();
  harness.controller.setFault('pin_set', { kind: 'dropAck' });

  const outcome = harness.services.pairing.setCode(NEW_CODE, TEST_PAIRING_CODE);
  await interruptChange(harness);

  expect(await outcome).toBe('unconfirmed');
});

it('puts no code in a storage write, a store or an error', async () => {
  const harness = await startServices();
  const { services, stores, storage, controllers } = harness;
  const setItem = jest.spyOn(storage, 'setItem');

  await connectController(harness, controllers.coded);
  await services.connection.submitPairingCode(TEST_PAIRING_CODE);
  const error = await captureError(services.pairing.setCode(NEW_CODE, WRONG_CODE));
  await services.pairing.setCode(NEW_CODE, TEST_PAIRING_CODE);
  await services.pairing.deleteCode(NEW_CODE);
  await advanceTimers();

  const states = Object.values(stores).map((store) => store.getState());
  const output = JSON.stringify([setItem.mock.calls, states, error, error.message]);
  expect(JSON.stringify(setItem.mock.calls)).toContain('hasPairingCode');
  expect(output).not.toMatch(new RegExp(`${TEST_PAIRING_CODE}|${NEW_CODE}|${WRONG_CODE}`));
});
