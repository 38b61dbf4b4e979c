import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Suspense, lazy } from 'react';

const DevApp = lazy(async () => {
  // In the browser, Skia has to be loaded before any module imports it.
  if (process.env.EXPO_OS === 'web') {
    const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web');
    await LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` });
  }
  const module = await import('./DevApp');
  return { default: module.DevApp };
});

registerRootComponent(function Root() {
  return (
    <Suspense>
      <DevApp />
    </Suspense>
  );
});
