import { screen } from '@testing-library/react-native';
import { expectText, pressButton } from '../support/app';
import { renderDevice } from '../support/device';
import { connectController } from '../support/services';

it('explains why a controller without bootSequence has no Write button', async () => {
  await renderDevice((harness) => connectController(harness, harness.controllers.old));

  await pressButton('Boot sequence, Not supported by this firmware');

  expectText('Underglow kit runs firmware 1.4.0, which can’t store a boot sequence.');
  expect(screen.queryByRole('button', { name: /Write/ })).toBeNull();
});
