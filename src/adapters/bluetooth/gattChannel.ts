import { fromByteArray } from 'base64-js';
import type { ConnectionPriority } from 'react-native-ble-plx';
import { AppError, type ErrorCode } from '../../domain/errors/appError';
import { WRITE_TIMEOUT_MS, type ControllerLink } from '../../ports/controllerLink';
import { COMMAND_CHARACTERISTIC_UUID, SERVICE_UUID } from '../../protocol/gatt';
import type { BleCentral } from './bleCentral';
import { mapBleError } from './bleErrors';
import { createFrameWriter } from './frameWriter';
import { createOperation } from './operation';

const BALANCED_PRIORITY: ConnectionPriority.Balanced = 0;
const HIGH_PRIORITY: ConnectionPriority.High = 1;

/** The requests that an open connection accepts. */
export type GattChannel = Pick<ControllerLink, 'send' | 'readRssi' | 'setHighPriority'>;

interface GattChannelOptions {
  manager: BleCentral;
  deviceId: string;
  mtu: number;
  /** Aborts when the connection closes, which rejects every pending request. */
  signal: AbortSignal;
}

export function createGattChannel(options: GattChannelOptions): GattChannel {
  const { manager, deviceId, mtu, signal } = options;
  let writeCount = 0;

  function runRequest<T>(name: string, failureCode: ErrorCode, start: () => Promise<T>) {
    const request = createOperation<T>();
    request.onAbort(signal, () =>
      request.reject(new AppError('link_lost', `The link closed during the ${name}`)),
    );
    request.onTimeout(WRITE_TIMEOUT_MS, () =>
      request.reject(new AppError(failureCode, `The ${name} exceeded ${WRITE_TIMEOUT_MS} ms`)),
    );
    // A request that starts after the close could reach the next connection to this device.
    if (!signal.aborted) {
      start().then(request.resolve, (error) => request.reject(mapBleError(error, failureCode)));
    }
    return request.promise;
  }

  async function writeFragment(fragment: Uint8Array) {
    const transactionId = `write-${++writeCount}`;
    try {
      await runRequest('fragment write', 'write_failed', () =>
        manager.writeCharacteristicWithoutResponseForDevice(
          deviceId,
          SERVICE_UUID,
          COMMAND_CHARACTERISTIC_UUID,
          fromByteArray(fragment),
          transactionId,
        ),
      );
    } catch (error) {
      // A hung write must not resume in the middle of a later frame.
      void manager.cancelTransaction(transactionId);
      throw error;
    }
  }

  return {
    send: createFrameWriter(mtu, writeFragment),
    async readRssi() {
      const { rssi } = await runRequest('RSSI read', 'unreachable', () =>
        manager.readRSSIForDevice(deviceId),
      );
      if (rssi === null) throw new AppError('unreachable', `No RSSI for deviceId=${deviceId}`);
      return rssi;
    },
    async setHighPriority(isHighPriority) {
      const priority = isHighPriority ? HIGH_PRIORITY : BALANCED_PRIORITY;
      await runRequest('priority request', 'write_failed', () =>
        manager.requestConnectionPriorityForDevice(deviceId, priority),
      );
    },
  };
}
