import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Suspense, lazy } from 'react';

const DevApp = lazy(async () => {
  if (process.env.EXPO_OS === 'web') {
    const { prepareBrowser } = await import('./prepareBrowser');
    await prepareBrowser();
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
