import { createPhoneTimedSegments } from '../../support/factories';
import {
  addFavorites,
  connectController,
  getItem,
  saveCombo,
  startServices,
} from '../../support/services';
import { advanceTimers } from '../../support/timers';
import { getSnapshot, launchInBackground, runAction, startBoundServices } from './harness';

const EMPTY_SLOT = { kind: 'slot', index: 2 };

async function waitForSnapshot(harness) {
  await advanceTimers(1_000);
  return getSnapshot(harness);
}

async function countSnapshots(harness, changeState) {
  await waitForSnapshot(harness);
  const initialCount = harness.lightActionHost.snapshots.length;
  await changeState();
  await waitForSnapshot(harness);
  return harness.lightActionHost.snapshots.length - initialCount;
}

describe('content', () => {
  it('shows six empty slots and no binding after the first launch', async () => {
    const snapshot = getSnapshot(await startServices());

    expect(snapshot).toMatchObject({ statusText: 'No controller bound', favorites: [] });
    expect(snapshot.slots).toMatchObject(Array(6).fill({ name: 'Empty', colours: [] }));
  });

  it('shows the acknowledged lights and marks the applied favorite', async () => {
    const harness = await startBoundServices();
    addFavorites(harness, ['e_static_red', 'e_static_blue']);
    await harness.services.lighting.applyItem(getItem(harness, 'e_static_blue'));
    await harness.services.lighting.setBrightness(65);

    expect(await waitForSnapshot(harness)).toMatchObject({
      title: 'Static Blue',
      statusText: 'Grille · 65%',
      isOn: true,
      favorites: [
        { actionId: 'namedFavorite:e_static_red', isApplied: false },
        { actionId: 'namedFavorite:e_static_blue', isApplied: true },
      ],
    });
  });

  it('keeps the lights of the bound controller while another is connected', async () => {
    const harness = await startBoundServices();
    await connectController(harness, harness.controllers.old);
    await harness.services.lighting.applyItem(getItem(harness, 'e_static_blue'));

    expect(await waitForSnapshot(harness)).toMatchObject({
      title: 'Prowlight',
      statusText: 'Off · 80%',
    });
  });

  it('gives a single colour the two stops that an Android gradient needs', async () => {
    const harness = await startBoundServices();
    addFavorites(harness, ['e_static_blue']);

    const { colours } = (await waitForSnapshot(harness)).favorites[0];

    expect(colours).toEqual(Array(2).fill(expect.stringMatching(/^#[0-9a-f]{6}$/i)));
  });

  it('marks a phone-timed favorite as opening the app', async () => {
    const harness = await startBoundServices();
    const combo = await saveCombo(harness, { segments: createPhoneTimedSegments() });
    addFavorites(harness, ['e_static_blue', combo.id]);

    const { favorites } = await waitForSnapshot(harness);

    expect(favorites.map(({ opensApp }) => opensApp)).toEqual([false, true]);
  });

  it('names a shortcut for each control, filled slot and favorite', async () => {
    const harness = await startBoundServices();
    addFavorites(harness, ['e_static_blue']);
    await harness.services.carSlots.assignSlot(3, getItem(harness, 'e_static_red'));

    expect((await waitForSnapshot(harness)).shortcuts).toEqual([
      { actionId: 'on', name: 'Lights on' },
      { actionId: 'off', name: 'Lights off' },
      { actionId: 'brighter', name: 'Brighter' },
      { actionId: 'dimmer', name: 'Dimmer' },
      { actionId: 'slot:4', name: 'Slot 4' },
      { actionId: 'namedFavorite:e_static_blue', name: 'Static Blue' },
    ]);
  });
});

describe('timing', () => {
  it('publishes nothing before storage has loaded', async () => {
    const harness = await launchInBackground(await startBoundServices());

    await runAction(harness, { kind: 'on' }, { source: 'homeScreen' });

    expect(harness.lightActionHost.snapshots).toEqual([]);
  });

  it('publishes once for a 2 s drag at 16 acks a second', async () => {
    const harness = await startBoundServices();

    const snapshotCount = await countSnapshots(harness, async () => {
      for (let brightness = 1; brightness <= 32; brightness++) {
        await harness.services.lighting.setBrightness(brightness);
        await advanceTimers(62);
      }
    });

    expect(snapshotCount).toBe(1);
    expect(getSnapshot(harness).statusText).toMatch(/ 32%$/);
  });

  it('publishes nothing for a change that no widget shows', async () => {
    const harness = await startBoundServices();

    expect(await countSnapshots(harness, () => saveCombo(harness))).toBe(0);
  });

  it('publishes a pending change at once when the app enters the background', async () => {
    const harness = await startBoundServices();
    addFavorites(harness, ['e_static_blue']);

    harness.lifecycle.setForeground(false);

    expect(getSnapshot(harness).favorites).toHaveLength(1);
  });

  it('publishes the effect of an action before its result', async () => {
    const harness = await startBoundServices();
    await harness.services.lighting.setBrightness(40);

    await harness.lightActionHost.requestAction({ kind: 'off' });

    expect(getSnapshot(harness)).toMatchObject({ statusText: 'Off · 40%', isOn: false });
  });

  it('reports a failed publication and retries it at the next change', async () => {
    const harness = await startBoundServices();
    jest.spyOn(harness.lightActionHost, 'publishSnapshot').mockRejectedValueOnce(new Error('I/O'));
    addFavorites(harness, ['e_static_blue']);
    await waitForSnapshot(harness);

    harness.lifecycle.setForeground(false);

    expect(harness.notifier.notices).toMatchObject([{ kind: 'error' }]);
    expect(getSnapshot(harness).favorites).toHaveLength(1);
  });
});

describe('errors', () => {
  it.each(['homeScreen', 'carControls', 'carSlots'])(
    'shows the last error of %s',
    async (source) => {
      const harness = await startBoundServices();
      await runAction(harness, EMPTY_SLOT, { source });
      harness.controller.powerOff();

      await runAction(harness, { kind: 'on' }, { source });

      expect(getSnapshot(harness).errors).toEqual({ [source]: 'Controller not reachable' });
    },
  );

  it('shows a voice shortcut’s error on no widget', async () => {
    const harness = await startBoundServices();

    await runAction(harness, EMPTY_SLOT, { source: 'shortcut' });

    expect(getSnapshot(harness).errors).toEqual({});
  });

  it.each([
    ['an action succeeds', (harness) => runAction(harness, { kind: 'on' })],
    ['the app is opened', (harness) => harness.lifecycle.setForeground(true)],
  ])('clears the error when %s', async (_, changeState) => {
    const harness = await startBoundServices();
    harness.lifecycle.setForeground(false);
    await runAction(harness, EMPTY_SLOT, { source: 'carSlots' });

    await changeState(harness);

    expect((await waitForSnapshot(harness)).errors).toEqual({});
  });
});
