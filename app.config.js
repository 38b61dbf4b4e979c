const path = require('node:path');

const APP_ID = 'app.prowlight';
const LIGHT_BACKGROUND = '#f9fafb';
const DARK_BACKGROUND = '#111827';

/** The path is absolute because dev/app.config.js loads this config with dev/ as its root. */
function getAssetPath(fileName) {
  return path.join(__dirname, 'assets', fileName);
}

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Prowlight',
  slug: 'prowlight',
  version: require('./package.json').version,
  icon: getAssetPath('icon.png'),
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APP_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    entitlements: { 'com.apple.security.application-groups': [`group.${APP_ID}`] },
  },
  android: {
    package: APP_ID,
    // The system's cloud backup would take the owner's data and controller ids off the phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: getAssetPath('adaptive-icon.png'),
      monochromeImage: getAssetPath('monochrome-icon.png'),
      backgroundColor: DARK_BACKGROUND,
    },
    // Expo's template declares these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'react-native-ble-plx',
      {
        modes: ['central'],
        neverForLocation: true,
        bluetoothAlwaysPermission: 'Prowlight uses Bluetooth to control your car’s lights.',
      },
    ],
    [
      'expo-splash-screen',
      {
        image: getAssetPath('splash-icon.png'),
        imageWidth: 180,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: getAssetPath('splash-icon.png'), backgroundColor: DARK_BACKGROUND },
      },
    ],
    // Widget buttons need iOS 17, and Xcode 27 needs the scene lifecycle.
    ['expo-build-properties', { ios: { deploymentTarget: '17.0', enableSceneSupport: true } }],
    require.resolve('./plugins/withAppIntents'),
    require.resolve('./plugins/withDensityConfigChange'),
    '@bacons/apple-targets',
  ],
};
