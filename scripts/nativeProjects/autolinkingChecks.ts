import assert from 'node:assert/strict';
import { it } from 'node:test';
import { runCommand } from './project';

function assertLinked(autolinkingArguments: string, name: string): void {
  const output = runCommand(`npx expo-modules-autolinking ${autolinkingArguments} --json`);
  assert.ok(output.includes(`"${name}"`), `"${autolinkingArguments}" does not list ${name}`);
}

export function defineAutolinkingChecks(): void {
  void it('autolinking resolves the light actions module on both platforms', () => {
    assertLinked('resolve --platform apple', 'LightActionsModule');
    assertLinked('resolve --platform android', 'app.prowlight.lightactions.LightActionsModule');
  });

  void it('autolinking resolves the Bluetooth library on both platforms', () => {
    assertLinked('react-native-config --platform ios', 'react-native-ble-plx');
    assertLinked('react-native-config --platform android', 'react-native-ble-plx');
  });
}
