import { AndroidConfig } from 'expo/config-plugins';
import { getProjectPath } from './project';

const { readAndroidManifestAsync } = AndroidConfig.Manifest;

export function readAppManifest() {
  return readAndroidManifestAsync(getProjectPath('android/app/src/main/AndroidManifest.xml'));
}

/** Gradle merges this manifest into the app's when it builds. */
export function readModuleManifest() {
  const path = 'modules/light-actions/android/src/main/AndroidManifest.xml';
  return readAndroidManifestAsync(getProjectPath(path));
}
