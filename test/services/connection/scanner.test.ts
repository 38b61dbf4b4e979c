import { startServices } from '../../support/services';
import { advanceTimers } from '../../support/timers';

it('keeps the order of discovery while signal strength changes', async () => {
  const { services, stores, link } = await startServices();
  link.scan = async (onDiscover) => {
    onDiscover({ id: 'first', rssi: -50 });
    onDiscover({ id: 'second', rssi: -60 });
    onDiscover({ id: 'first', rssi: -90 });
  };

  await services.scanner.startScan();

  expect(stores.scan.getState().controllers).toEqual([
    { id: 'first', rssi: -90 },
    { id: 'second', rssi: -60 },
  ]);
});

it('finishes after the scan timeout', async () => {
  const { services, stores } = await startServices();

  services.scanner.startScan();
  await advanceTimers(10_000);

  expect(stores.scan.getState()).toMatchObject({ status: 'finished', error: null });
});

it.each(['bluetooth_off', 'permission_denied', 'location_off'])(
  'does not scan with status %s',
  async (status) => {
    const { services, stores, link, bluetoothAccess } = await startServices();
    const scan = jest.spyOn(link, 'scan');
    bluetoothAccess.setStatus(status);

    await services.scanner.startScan();

    expect(scan).not.toHaveBeenCalled();
    expect(stores.scan.getState().error).toMatchObject({ code: status });
  },
);

it('keeps scanning when a second scan replaces the first', async () => {
  const { services, stores } = await startServices();
  services.scanner.startScan();
  await advanceTimers(9_000);

  services.scanner.startScan();
  await advanceTimers(5_000);

  expect(stores.scan.getState().status).toBe('scanning');
});
