import { toByteArray } from 'base64-js';
import type { ScanMode } from 'react-native-ble-plx';
import type { DiscoveredController } from '../../domain/controller/controller';
import { SCAN_TIMEOUT_MS, type ControllerLink } from '../../ports/controllerLink';
import { SERVICE_UUID, parseAdvertisedFirmware } from '../../protocol/gatt';
import type { BleCentral, ScannedDevice } from './bleCentral';
import { mapBleError } from './bleErrors';
import { watchRadio } from './bleState';
import { createOperation, type Operation } from './operation';

/** Android's default mode listens for a small part of each interval and takes seconds to report. */
const SCAN_MODE: ScanMode.LowLatency = 2;
const DEFAULT_NAME = 'Light controller';
const DEFAULT_RSSI = -100;

/** The advertisement and the scan response can arrive apart, so `previous` fills absent fields. */
function parseDevice(device: ScannedDevice, previous?: DiscoveredController): DiscoveredController {
  // iOS reports 127 when it has no reading.
  const rssi = device.rssi !== null && device.rssi < 0 ? device.rssi : previous?.rssi;
  const firmware = parseAdvertisedFirmware(toByteArray(device.manufacturerData ?? ''));
  return {
    id: device.id,
    // `name` comes from the system's cache, and can be outdated.
    name: device.localName?.trim() || previous?.name || device.name?.trim() || DEFAULT_NAME,
    rssi: rssi ?? DEFAULT_RSSI,
    firmware: firmware ?? previous?.firmware ?? null,
  };
}

function startScan(
  manager: BleCentral,
  scan: Operation<void>,
  onDiscover: (controller: DiscoveredController) => void,
) {
  const controllersById = new Map<string, DiscoveredController>();
  const rejectScan = (error: unknown) => scan.reject(mapBleError(error, 'scan_failed'));
  // Without duplicates, iOS reports each controller once and its signal strength never updates.
  const options = { scanMode: SCAN_MODE, allowDuplicates: true };
  manager
    .startDeviceScan([SERVICE_UUID], options, (error, device) => {
      if (!device) return rejectScan(error);
      const controller = parseDevice(device, controllersById.get(device.id));
      controllersById.set(device.id, controller);
      onDiscover(controller);
    })
    .catch(rejectScan);
  scan.addCleanup(() => void manager.stopDeviceScan());
}

export function createScanner(getManager: () => BleCentral): ControllerLink['scan'] {
  let currentScan: Operation<void> | undefined;

  return async (onDiscover, signal) => {
    // Starting a second scan without stopping the first leaks the library's listener.
    currentScan?.resolve();
    const manager = getManager();
    const scan = createOperation<void>();
    currentScan = scan;
    scan.onTimeout(SCAN_TIMEOUT_MS, scan.resolve);
    scan.onAbort(signal, scan.resolve);
    const onReady = () => startScan(manager, scan, onDiscover);
    scan.addCleanup(watchRadio(manager, { onReady, onError: scan.reject }));
    return scan.promise;
  };
}
