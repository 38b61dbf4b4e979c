import { screen } from '@testing-library/react-native';
import { advanceApp, expectText, getButton, pressButton, runInApp } from '../../../support/app';
import { connectController } from '../../../support/services';
import { getStepLabels, openFirmware, openHalfTransfer, startUpdate, UPDATE_MS } from '../harness';

async function returnToHome() {
  await pressButton('Back');
  await pressButton('Back');
}

it('shows the percentage, the time left and the steps during the transfer', async () => {
  await openHalfTransfer();

  expectText('50%');
  expectText('About 2 s left');
  expect(getStepLabels()).toEqual([
    'Download, Done, 16 KB',
    'Verify, Done, File check passed',
    'Transfer, In progress, 8 of 16 KB',
    'Controller restart, Waiting, The lights go off briefly',
    'Confirm version, Waiting, Expecting 2.2.0',
  ]);
});

it('shows the confirmed version', async () => {
  await openFirmware();

  await startUpdate();
  await advanceApp(UPDATE_MS);

  expectText('Update complete');
  expectText('Front grille now runs version 2.2.0.');
});

it('shows the unchanged version after Cancel', async () => {
  await openHalfTransfer();

  await pressButton('Cancel update');
  await advanceApp(UPDATE_MS);

  expectText('Update cancelled');
  expectText('Front grille still runs version 2.1.0.');
});

describe('a controller that does not return', () => {
  beforeEach(async () => {
    const { controller } = await openFirmware();
    controller.setRestartOutcome('noReturn');
    await startUpdate();
    await advanceApp(UPDATE_MS);
  });

  it('keeps the job on screen, with Cancel disabled', () => {
    expect(getButton('Cancel update')).toBeDisabled();
  });

  it('claims no version after the timeout, and disables Retry', async () => {
    await advanceApp(60_000);

    expectText('Prowlight will check the version when Front grille reconnects.');
    expect(getButton('Retry')).toBeDisabled();
  });
});

describe('a link loss during the transfer', () => {
  beforeEach(async () => {
    const { link } = await openHalfTransfer();
    await runInApp(link.dropLink);
    await advanceApp(UPDATE_MS);
  });

  it('names the step and the cause', () => {
    expectText('Update stopped at Transfer');
    expectText('The connection to the controller was lost');
  });

  it('completes on Retry', async () => {
    await startUpdate('Retry');
    await advanceApp(UPDATE_MS);

    expectText('Update complete');
  });
});

describe('Home', () => {
  it('shows the progress of a running job', async () => {
    await openHalfTransfer();

    await returnToHome();

    expect(
      getButton('Updating Front grille, Transferring · 50% · About 2 s left'),
    ).toBeOnTheScreen();
  });

  it('shows the result until it was seen on the Firmware screen', async () => {
    await openHalfTransfer();
    await returnToHome();
    await advanceApp(UPDATE_MS);
    expectText('Update complete');

    await pressButton('Details');
    await pressButton('Done');

    expect(screen.queryByText('Update complete')).toBeNull();
  });

  it('shows the whole result of another controller, without a link to the current one', async () => {
    const harness = await openHalfTransfer();
    await returnToHome();
    await runInApp(harness.link.dropLink);

    await runInApp(() => connectController(harness, harness.controllers.old));

    expectText(/was lost\sFront grille still runs version 2\.1\.0/);
    expect(screen.queryByRole('button', { name: 'Details' })).toBeNull();
  });
});
