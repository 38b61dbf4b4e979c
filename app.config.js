const APP_ID = 'app.prowlight';

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Prowlight',
  slug: 'prowlight',
  version: require('./package.json').version,
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: { package: APP_ID },
  plugins: [
    [
      'react-native-ble-plx',
      {
        modes: ['central'],
        neverForLocation: true,
        bluetoothAlwaysPermission: 'Prowlight uses Bluetooth to control your car’s lights.',
      },
    ],
  ],
};
