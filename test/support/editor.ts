import { openFromMenu, pressButton, pressControl } from './app';

export async function openNewCombo() {
  await openFromMenu('Creator');
  await pressButton('New combo');
}

export async function addSegment(effectName) {
  await pressButton('Add segment');
  await pressControl('radio', new RegExp(`^${effectName},`));
  await pressButton('Done');
}
