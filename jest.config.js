const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@shopify',
];

/** Screens and adapters depend on the platform, so their tests run once under each preset. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.tsx', '<rootDir>/test/adapters/**/*.test.ts'],
    testEnvironment: '@shopify/react-native-skia/jestEnv.js',
    resolver: '<rootDir>/test/support/resolver.js',
    // The source that Metro bundles for a phone. The package's main is built for Reanimated 2.
    moduleNameMapper: {
      '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src',
    },
    setupFiles: [
      'react-native-gesture-handler/jestSetup.js',
      '@shopify/react-native-skia/jestSetup.js',
    ],
    setupFilesAfterEnv: [
      '<rootDir>/test/support/setup.ts',
      '<rootDir>/test/support/setupNative.ts',
      '<rootDir>/test/support/setupAnimations.ts',
    ],
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'pure',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/adapters/'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
