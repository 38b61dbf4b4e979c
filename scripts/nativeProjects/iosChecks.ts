import assert from 'node:assert/strict';
import { basename } from 'node:path';
import { it } from 'node:test';
import { findProjectFiles, readProjectFile, TEST_TEAM_ID } from './project';

const INFO_PLIST = 'ios/Prowlight/Info.plist';
const XCODE_PROJECT = 'ios/Prowlight.xcodeproj/project.pbxproj';

function assertContains(path: string, expectedText: string): void {
  const text = readProjectFile(path).replace(/>\s+</g, '><');
  assert.ok(text.includes(expectedText), `${path} lacks "${expectedText}"`);
}

function findSwiftFileNames(directory: string): string[] {
  return findProjectFiles(directory, /\.swift$/).map((path) => basename(path));
}

export function defineIosChecks(): void {
  void it('iOS explains its use of Bluetooth, and can use it in the background', () => {
    assertContains(INFO_PLIST, '<key>NSBluetoothAlwaysUsageDescription</key><string>Prowlight ');
    assertContains(INFO_PLIST, '<key>UIBackgroundModes</key><array><string>bluetooth-central<');
  });

  void it('iOS targets version 17 with the scene lifecycle', () => {
    assertContains('ios/Podfile.properties.json', '"ios.deploymentTarget": "17.0"');
    assertContains(INFO_PLIST, '<string>EXExpoAppSceneDelegate</string>');
  });

  void it('iOS takes the team id from APPLE_TEAM_ID', () => {
    assertContains(XCODE_PROJECT, `DEVELOPMENT_TEAM = ${TEST_TEAM_ID};`);
  });

  void it('iOS compiles the App Intents and the shared widget sources into the app', () => {
    for (const fileName of findSwiftFileNames('plugins/appIntents')) {
      assertContains(XCODE_PROJECT, `/* ${fileName} in Sources */,`);
    }
    for (const fileName of findSwiftFileNames('targets/widgets/_shared')) {
      assertContains(XCODE_PROJECT, `_shared/${fileName},`);
    }
  });

  void it('iOS observes widget snapshots from launch', () => {
    assertContains('ios/Prowlight/AppDelegate.swift', 'LightActionRunner.observeSnapshots()');
  });

  void it('iOS embeds the widget extension', () => {
    assertContains(XCODE_PROJECT, '/* ProwlightWidgets.appex in Embed Foundation Extensions */,');
  });

  void it('iOS entitles the app and the extension to the App Group of WidgetStore', () => {
    const storeSource = readProjectFile('targets/widgets/_shared/WidgetStore.swift');
    const entry = `<string>${/appGroupId = "(.+)"/.exec(storeSource)?.[1]}</string>`;
    assertContains('ios/Prowlight/Prowlight.entitlements', entry);
    assertContains('ios/.targets/ProwlightWidgets/generated.entitlements', entry);
  });

  void it('iOS declares the App Group defaults in the privacy manifest of each target', () => {
    const declaration =
      'UserDefaults</string><key>NSPrivacyAccessedAPITypeReasons</key><array><string>1C8F.1<';
    assertContains('ios/Prowlight/PrivacyInfo.xcprivacy', declaration);
    assertContains('targets/widgets/PrivacyInfo.xcprivacy', declaration);
    assertContains(XCODE_PROJECT, '/* PrivacyInfo.xcprivacy in Resources */,');
  });
}
