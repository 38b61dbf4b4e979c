import { toByteArray } from 'base64-js';
import type { Subscription } from 'react-native-ble-plx';
import { AppError } from '../../domain/errors/appError';
import { CONNECT_TIMEOUT_MS } from '../../ports/controllerLink';
import { createFrameDecoder } from '../../protocol/framing';
import {
  COMMAND_CHARACTERISTIC_UUID,
  RESPONSE_CHARACTERISTIC_UUID,
  SERVICE_UUID,
} from '../../protocol/gatt';
import { responseFrameSchema, type ResponseFrame } from '../../protocol/responses';
import type { BleCentral } from './bleCentral';
import { mapBleError } from './bleErrors';
import { watchRadio } from './bleState';
import { createGattChannel, type GattChannel } from './gattChannel';
import { createOperation } from './operation';

const REQUESTED_MTU = 517;
const CANCEL_TIMEOUT_MS = 1_000;

interface ConnectionListeners {
  onNotify: (frame: ResponseFrame) => void;
  onLinkLoss: (error: AppError) => void;
}

/** One connection attempt and the link that it opens. It is never reopened. */
export class GattConnection {
  /** Null until the link is open, and after it closes. */
  channel: GattChannel | null = null;

  private readonly attempt = createOperation<{ mtu: number }>();
  private readonly abortController = new AbortController();
  private readonly subscriptions: Subscription[] = [];
  private nativeState: 'idle' | 'connecting' | 'connected' = 'idle';

  /** `teardown` is the previous connection's, which must end before this one starts. */
  constructor(
    private readonly manager: BleCentral,
    private readonly deviceId: string,
    private readonly listeners: ConnectionListeners,
    private teardown: Promise<void>,
  ) {}

  open(): Promise<{ mtu: number }> {
    const onError = (error: unknown) => this.handleFailure(error);
    const onReady = () => void this.establishLink().catch(onError);
    this.attempt.onTimeout(CONNECT_TIMEOUT_MS, () =>
      onError(new Error(`No link to deviceId=${this.deviceId} within ${CONNECT_TIMEOUT_MS} ms`)),
    );
    this.subscriptions.push({ remove: watchRadio(this.manager, { onReady, onError }) });
    return this.attempt.promise;
  }

  /** Stops all events at once. Resolves when the system has released the device. */
  close(): Promise<void> {
    if (this.isClosed()) return this.teardown;
    this.channel = null;
    this.abortController.abort();
    this.subscriptions.forEach((subscription) => subscription.remove());
    this.attempt.reject(new AppError('cancelled', `Cancelled link to deviceId=${this.deviceId}`));
    if (this.nativeState !== 'idle') this.teardown = this.releaseDevice();
    return this.teardown;
  }

  private isClosed(): boolean {
    return this.abortController.signal.aborted;
  }

  private async establishLink() {
    const { manager, deviceId } = this;
    await this.teardown;
    if (this.isClosed()) return;

    this.nativeState = 'connecting';
    // The native timeout also runs while Android suspends JavaScript timers in the background.
    await manager.connectToDevice(deviceId, { timeout: CONNECT_TIMEOUT_MS });
    if (this.isClosed()) return;

    this.nativeState = 'connected';
    // With the `requestMTU` option, Android reports every connect failure as `OperationCancelled`.
    await manager.requestMTUForDevice(deviceId, REQUESTED_MTU);
    // The MTU reads 23 until discovery has finished.
    const { mtu } = await manager.discoverAllServicesAndCharacteristicsForDevice(deviceId);
    await this.verifyCharacteristics();
    if (this.isClosed()) return;

    this.subscribeToDevice();
    const { signal } = this.abortController;
    this.channel = createGattChannel({ manager, deviceId, mtu, signal });
    this.attempt.resolve({ mtu });
  }

  private async verifyCharacteristics() {
    const discovered = await this.manager.characteristicsForDevice(this.deviceId, SERVICE_UUID);
    for (const uuid of [COMMAND_CHARACTERISTIC_UUID, RESPONSE_CHARACTERISTIC_UUID]) {
      if (!discovered.some((characteristic) => characteristic.uuid === uuid)) {
        throw new AppError('incompatible', `The service lacks characteristic uuid=${uuid}`);
      }
    }
  }

  /** The subscription cannot be awaited, so its failure is reported as a link loss. */
  private subscribeToDevice() {
    const { manager, deviceId } = this;
    const decodeFrames = createFrameDecoder(responseFrameSchema);
    this.subscriptions.push(
      manager.monitorCharacteristicForDevice(
        deviceId,
        SERVICE_UUID,
        RESPONSE_CHARACTERISTIC_UUID,
        (error, characteristic) => {
          if (error) return this.handleFailure(error);
          for (const frame of decodeFrames(toByteArray(characteristic?.value ?? ''))) {
            // The library removes this listener asynchronously.
            if (!this.isClosed()) this.listeners.onNotify(frame);
          }
        },
      ),
      manager.onDeviceDisconnected(deviceId, () =>
        this.handleFailure(new Error(`Disconnected from deviceId=${deviceId}`)),
      ),
    );
  }

  private handleFailure(cause: unknown) {
    const wasOpen = this.channel !== null;
    const error = mapBleError(cause, wasOpen ? 'link_lost' : 'unreachable');
    this.attempt.reject(error);
    void this.close();
    if (wasOpen) this.listeners.onLinkLoss(error);
  }

  private async releaseDevice() {
    await this.cancelNativeConnection();
    // On Android `connectToDevice` awaits another native call first, so one cancel can overtake it.
    if (this.nativeState === 'connecting') await this.cancelNativeConnection();
  }

  private cancelNativeConnection(): Promise<void> {
    const cancellation = createOperation<void>();
    const finishCancellation = () => cancellation.resolve();
    cancellation.onTimeout(CANCEL_TIMEOUT_MS, finishCancellation);
    // The library rejects when the device is not connected, which is the requested state.
    this.manager.cancelDeviceConnection(this.deviceId).then(finishCancellation, finishCancellation);
    return cancellation.promise;
  }
}
