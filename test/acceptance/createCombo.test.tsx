import {
  enterText,
  getButton,
  openFromMenu,
  pressButton,
  renderApp,
  restartApp,
} from '../support/app';
import { addSegment, openNewCombo } from '../support/editor';

async function createThreeSegmentCombo() {
  await openNewCombo();
  await enterText('Name', 'Night');
  for (const effectName of ['Aurora', 'Ember', 'Scanner']) await addSegment(effectName);
  await pressButton('Save');
}

it('lists a saved combo of 3 segments', async () => {
  await renderApp();

  await createThreeSegmentCombo();

  expect(getButton('Night, 3 segments · 30 s')).toBeOnTheScreen();
});

it('still lists the combo after a restart', async () => {
  const harness = await renderApp();
  await createThreeSegmentCombo();

  await restartApp(harness);
  await openFromMenu('Creator');

  expect(getButton('Night, 3 segments · 30 s')).toBeOnTheScreen();
});
