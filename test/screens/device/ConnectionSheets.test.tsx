import { screen } from '@testing-library/react-native';
import { TEST_PAIRING_CODE } from '../../../dev/simulator/controllers';
import { ACK_TIMEOUT_MS } from '../../../src/services/connection/transmission';
import { advanceApp, closeSheet, enterText, expectText, getButton } from '../../support/app';
import { connectFromScan, renderDevice, submitCode } from '../../support/device';

async function renderPrompt() {
  const harness = await renderDevice();
  await connectFromScan('Family car');
  return harness;
}

function submitWrongCode() {
  return submitCode('Pairing code', '000000', 'Connect');
}

it('connects with the right code', async () => {
  const { stores } = await renderPrompt();

  await submitCode('Pairing code', TEST_PAIRING_CODE, 'Connect');

  expect(stores.connection.getState().state).toBe('connected');
  expectText('Bind Family car?');
});

it('counts a wrong code once when its ack is lost', async () => {
  const { controllers } = await renderPrompt();
  controllers.coded.setFault('auth', { kind: 'dropAck', count: 1 });

  await submitWrongCode();
  await advanceApp(ACK_TIMEOUT_MS);

  expectText('Wrong code. 4 attempts left.');
});

it('clears the field after a wrong code', async () => {
  await renderPrompt();

  await submitWrongCode();

  expect(screen.getByLabelText('Pairing code')).toHaveDisplayValue('');
});

it('shows the controller’s lockout message until its countdown ends', async () => {
  await renderPrompt();
  for (let attempt = 0; attempt < 5; attempt++) await submitWrongCode();
  await enterText('Pairing code', TEST_PAIRING_CODE);

  await advanceApp(1_000);
  expectText('Too many wrong codes. Code entry is locked.');
  expectText('Try again in 4:59');
  expect(getButton('Connect')).toBeDisabled();

  await advanceApp(299_000);
  expect(screen.queryByText(/Too many wrong codes/)).toBeNull();
  expect(getButton('Connect')).toBeEnabled();
});

it('disconnects when the prompt is closed', async () => {
  const { stores } = await renderPrompt();

  await closeSheet();

  expect(stores.connection.getState()).toEqual({ state: 'disconnected' });
});
