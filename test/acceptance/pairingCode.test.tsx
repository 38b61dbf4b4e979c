import { enterText, expectText, getButton, pressButton } from '../support/app';
import { renderConnectedDevice, submitCode } from '../support/device';
import { getFrames } from '../support/services';

it('disables Save for "12a45"', async () => {
  await renderConnectedDevice();
  await pressButton('Pairing code, No code');

  await enterText('New code', '12a45');
  expect(getButton('Save')).toBeDisabled();
});

it('shows "Code set" after saving "123456"', async () => {
  const { controller } = await renderConnectedDevice();
  await pressButton('Pairing code, No code');

  await submitCode('New code', '123456', 'Save');
  expect(getFrames(controller, 'pin_set')).toMatchObject([{ pin: '123456' }]);
  expectText('Code set');
});
