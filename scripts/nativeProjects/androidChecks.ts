import { AndroidConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { readAppManifest } from './manifests';

async function readPermissions(): Promise<Record<string, string | undefined>[]> {
  const { manifest } = await readAppManifest();
  const elements = [manifest['uses-permission'] ?? [], manifest['uses-permission-sdk-23'] ?? []];
  return elements
    .flat()
    .map(({ $ }) => ({ ...$, name: $['android:name'].replace('android.permission.', '') }));
}

async function findPermission(name: string) {
  return (await readPermissions()).find((permission) => permission.name === name);
}

export function defineAndroidChecks(): void {
  void it('Android requests Bluetooth, the internet and vibration, and nothing else', async () => {
    const permissions = await readPermissions();
    const requestedPermissions = permissions.filter((permission) => !permission['tools:node']);
    assert.deepEqual(requestedPermissions.map(({ name }) => name).sort(), [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'INTERNET',
      'VIBRATE',
    ]);
  });

  void it('Android 12 and later scan without the location permission', async () => {
    const scanPermission = await findPermission('BLUETOOTH_SCAN');
    const locationPermission = await findPermission('ACCESS_FINE_LOCATION');
    assert.equal(scanPermission?.['android:usesPermissionFlags'], 'neverForLocation');
    assert.equal(locationPermission?.['android:maxSdkVersion'], '30');
  });

  void it('Android keeps the main activity across a fold', async () => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(await readAppManifest());
    const configChanges = activity.$['android:configChanges']?.split('|') ?? [];
    for (const change of ['density', 'screenLayout', 'screenSize', 'smallestScreenSize']) {
      assert.ok(configChanges.includes(change), `configChanges lacks ${change}`);
    }
  });
}
