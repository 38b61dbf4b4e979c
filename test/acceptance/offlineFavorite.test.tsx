import { getButton, openFromMenu, pressButton, pressControl, renderApp } from '../support/app';

it('shows Static Blue on Home after it is favorited in airplane mode', async () => {
  await renderApp(({ bluetoothAccess }) => bluetoothAccess.setStatus('bluetooth_off'));

  await openFromMenu('Library');
  await pressControl('tab', 'Static');
  await pressControl('checkbox', 'Favorite Static Blue');
  await pressButton('Back');

  expect(getButton('Static Blue')).toBeOnTheScreen();
});
