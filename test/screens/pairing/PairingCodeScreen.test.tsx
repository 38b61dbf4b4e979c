import { screen } from '@testing-library/react-native';
import { ACK_TIMEOUT_MS } from '../../../src/services/connection/transmission';
import { advanceApp, enterText, expectText, getButton, pressButton } from '../../support/app';
import { renderConnectedDevice, submitCode } from '../../support/device';
import { getFrames } from '../../support/services';

const CURRENT_CODE = '123456';
const NEW_CODE = '007153';

async function renderPairing(arrange) {
  const harness = await renderConnectedDevice(arrange);
  await pressButton(/^Pairing code/);
  return harness;
}

async function renderSheet(rowName) {
  const harness = await renderPairing(({ services }) => services.pairing.setCode(CURRENT_CODE));
  await pressButton(rowName);
  await enterText('Current code', CURRENT_CODE);
  return harness;
}

it('saves a code that is pasted with a space', async () => {
  const { controller } = await renderPairing();

  await submitCode('New code', '123 456', 'Save');

  expect(getFrames(controller, 'pin_set')).toMatchObject([{ pin: '123456' }]);
});

it('refuses seven pasted digits instead of truncating them', async () => {
  await renderPairing();

  await enterText('New code', '1234567');

  expectText('A code has only six digits');
  expect(getButton('Save')).toBeDisabled();
});

it('changes the code once both fields are complete', async () => {
  const { controller } = await renderSheet('Change code');
  expect(getButton('Save')).toBeDisabled();

  await submitCode('New code', NEW_CODE, 'Save');

  expect(controller.receivedFrames.at(-1)).toMatchObject({
    pin: NEW_CODE,
    currentPin: CURRENT_CODE,
  });
  expectText('Pairing code changed');
});

it('keeps the new code when the current code is wrong', async () => {
  await renderSheet('Change code');
  await enterText('New code', NEW_CODE);

  await submitCode('Current code', '000000', 'Save');

  expectText('Wrong code. 4 attempts left.');
  expect(screen.getByLabelText('New code')).toHaveDisplayValue(NEW_CODE);
});

it('deletes the code', async () => {
  await renderSheet('Delete code');

  await pressButton('Delete');

  expectText('No code');
});

it('keeps saying that either code may apply after the link closes and reopens', async () => {
  const { controller } = await renderSheet('Change code');
  controller.setFault('pin_set', { kind: 'dropAck' });
  await submitCode('New code', NEW_CODE, 'Save');

  // Halfway between the second timeout and the first reconnection attempt.
  await advanceApp(2 * ACK_TIMEOUT_MS + 500);
  expectText('Not connected');
  expectText('The controller didn’t confirm');

  await advanceApp(20_000);
  expectText('Code set');
  expectText(/^Either the old or the new code may now apply/);
});
