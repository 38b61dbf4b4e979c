import AsyncStorage from '@react-native-async-storage/async-storage';
import { App } from '../App';
import { createAppLifecycle } from '../src/adapters/appLifecycle';
import { deviceInfo } from '../src/adapters/deviceInfo';
import { toastNotifier } from '../src/adapters/toastNotifier';
import { wakeLock } from '../src/adapters/wakeLock';
import { createServices } from '../src/services/createServices';
import { SimulatorPanel } from './panel/SimulatorPanel';
import { throttleFirmwareChunks } from './simulator/firmwareLink';
import { createStandIns } from './standIns/createStandIns';

const standIns = createStandIns();
const services = createServices({
  ...standIns,
  link: throttleFirmwareChunks(standIns.link),
  storage: AsyncStorage,
  notifier: toastNotifier,
  lifecycle: createAppLifecycle(),
  wakeLock,
  deviceInfo,
});

// For the debugger's console and the browser tests.
Object.assign(globalThis, { prowlight: { ...standIns, services } });

export function DevApp() {
  return (
    <>
      <App services={services} />
      <SimulatorPanel standIns={standIns} />
    </>
  );
}
