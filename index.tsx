import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './App';
import { createNativeAdapters } from './src/adapters/createNativeAdapters';
import { setNativeTheme } from './src/adapters/nativeTheme';
import { createServices } from './src/services/createServices';

// The services exist outside React, because a widget or a voice shortcut mounts no component.
const services = createServices(createNativeAdapters());

services.stores.settings.subscribe(setNativeTheme);
preventAutoHideAsync().catch(services.reportError);

registerRootComponent(function Root() {
  return <App services={services} />;
});
