import { screen } from '@testing-library/react-native';
import { advanceApp, pressButton, renderConnectedApp, runInApp } from '../support/app';
import { createPhoneTimedSegments } from '../support/factories';
import { getFrames, saveCombo } from '../support/services';

const TOAST_LIFETIME_MS = 7_000;

/** Plays for 6 s, which sends the start and one step, and then spends 10 s in the background. */
async function playComboAcrossBackground() {
  const harness = await renderConnectedApp((startedHarness) =>
    saveCombo(startedHarness, { segments: createPhoneTimedSegments() }),
  );
  await pressButton('Play Night');
  await advanceApp(6_000);
  await runInApp(() => harness.lifecycle.setForeground(false));
  await advanceApp(10_000);
  await runInApp(() => harness.lifecycle.setForeground(true));
  return harness;
}

it('sends no step after the app goes to the background', async () => {
  const { controller } = await playComboAcrossBackground();

  expect(getFrames(controller, 'apply')).toHaveLength(2);
});

it('shows the notice on return', async () => {
  await playComboAcrossBackground();

  expect(screen.getByRole('alert')).toHaveTextContent('Combo paused; app must stay open');
});

it('keeps the notice on Home after the toast has gone', async () => {
  await playComboAcrossBackground();

  await advanceApp(TOAST_LIFETIME_MS);

  expect(screen.getByText('Combo paused; app must stay open')).toBeOnTheScreen();
});

it('continues from the paused position on Resume', async () => {
  const { controller } = await playComboAcrossBackground();
  await advanceApp(TOAST_LIFETIME_MS);

  await pressButton('Resume');
  await advanceApp(4_000);

  expect(getFrames(controller, 'apply').map(({ merge = false }) => merge)).toEqual([
    false,
    true,
    false,
    true,
  ]);
});
