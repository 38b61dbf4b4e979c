import { screen } from '@testing-library/react-native';
import { openFirmware, startUpdate, UPDATE_MS } from '../screens/firmware/harness';
import { getFirmwareOps } from '../services/firmware/harness';
import { advanceApp } from '../support/app';

it('stops at Verify with "File check failed", and sends nothing, when the hash is wrong', async () => {
  const harness = await openFirmware({ imageFault: 'corrupted' });

  await startUpdate();
  await advanceApp(UPDATE_MS);

  expect(screen.getByRole('heading', { name: 'Update stopped at Verify' })).toBeOnTheScreen();
  expect(screen.getByText('File check failed')).toBeOnTheScreen();
  expect(getFirmwareOps(harness)).toEqual([]);
});
