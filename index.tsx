import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useLayoutEffect } from 'react';
import { App } from './App';
import { createNativeAdapters } from './src/adapters/createNativeAdapters';
import { setNativeTheme } from './src/adapters/nativeTheme';
import { createServices } from './src/services/createServices';

// The services exist outside React, because a widget or a voice shortcut mounts no component.
const services = createServices(createNativeAdapters());

preventAutoHideAsync().catch(services.reportError);

registerRootComponent(function Root() {
  // iOS themes only the windows that exist, and an app that a widget started has none yet.
  useLayoutEffect(() => {
    setNativeTheme(services.stores.settings.getState());
    return services.stores.settings.subscribe(setNativeTheme);
  }, []);
  return <App services={services} />;
});
