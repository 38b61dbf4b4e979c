import { fromByteArray, toByteArray } from 'base64-js';
import type { ConnectionOptions, ScanOptions, Subscription } from 'react-native-ble-plx';
import type {
  BleCentral,
  BleState,
  ScannedDevice,
} from '../../../src/adapters/bluetooth/bleCentral';
import { createOperation, type Operation } from '../../../src/adapters/bluetooth/operation';
import { createEmitter, type Unsubscribe } from '../../../src/domain/emitter';
import {
  COMMAND_CHARACTERISTIC_UUID,
  RESPONSE_CHARACTERISTIC_UUID,
  SERVICE_UUID,
} from '../../../src/protocol/gatt';
import { onAdvertisement } from '../advertising';
import type { SimulatedController } from '../simulatedController';
import { BLE_ERROR_CODES, createBleError } from './bleError';
import type { LinkProfile } from './linkProfiles';
import { RadioLink } from './radioLink';

const DEFAULT_MTU = 23;
const ATT_HEADER_BYTES = 3;
const MAX_ATTRIBUTE_BYTES = 512;
const TEST_COMPANY_ID = [0xff, 0xff];
const ADVERTISING_INTERVAL_MS = 100;
const ENCRYPTION_ROUND_TRIPS = 2;
const DISCOVERY_ROUND_TRIPS = 4;

function createAdvertisement(controller: SimulatedController): ScannedDevice {
  const version = controller.getFirmwareVersion().split('.').map(Number);
  const manufacturerData = fromByteArray(Uint8Array.from([...TEST_COMPANY_ID, ...version]));
  const { id, name, rssi } = controller;
  return { id, name: null, localName: name, rssi, manufacturerData };
}

/** A `BleManager` that exchanges bytes with simulated controllers, with the library's pitfalls. */
export class FakeBleManager implements BleCentral {
  private readonly controllers: SimulatedController[];
  private readonly stateChanges = createEmitter<BleState>();
  private readonly disconnections = createEmitter<string>();
  private readonly subscriptions = new Set<Subscription>();
  private readonly attemptsById = new Map<string, Operation<RadioLink>>();
  private readonly linksById = new Map<string, RadioLink>();
  private state: BleState = 'PoweredOn';
  private scanSubscription: Subscription | undefined;
  /** Enabling notifications is a descriptor write, and later writes queue behind it. */
  private descriptorWrite: Promise<unknown> = Promise.resolve();
  private isWriting = false;

  constructor(
    controllers: Record<string, SimulatedController>,
    private readonly profile: LinkProfile,
  ) {
    this.controllers = Object.values(controllers);
  }

  setState(state: BleState): void {
    this.state = state;
    this.stateChanges.emit(state);
    if (state !== 'PoweredOn') this.linksById.forEach((link) => link.close());
  }

  getListenerCount(): number {
    return this.subscriptions.size;
  }

  getConnectedIds(): string[] {
    return [...this.linksById.keys()];
  }

  onStateChange(listener: (state: BleState) => void, emitCurrentState = false): Subscription {
    const subscription = this.createSubscription([this.stateChanges.subscribe(listener)]);
    void Promise.resolve().then(() => {
      if (emitCurrentState && this.subscriptions.has(subscription)) listener(this.state);
    });
    return subscription;
  }

  /** As in the library, a second start overwrites the first subscription without removing it. */
  async startDeviceScan(
    serviceUuids: string[],
    _options: ScanOptions,
    listener: (error: null, device: ScannedDevice) => void,
  ) {
    this.assertPoweredOn();
    const controllers = serviceUuids.includes(SERVICE_UUID) ? this.controllers : [];
    this.scanSubscription = this.createSubscription(
      controllers.map((controller) =>
        onAdvertisement(controller, () => listener(null, createAdvertisement(controller))),
      ),
    );
  }

  async stopDeviceScan() {
    this.scanSubscription?.remove();
  }

  async connectToDevice(deviceId: string, options: ConnectionOptions) {
    // On Android the library awaits `isDeviceConnected` before it starts to connect.
    await Promise.resolve();
    this.assertPoweredOn();
    if (this.linksById.has(deviceId)) throw createBleError(BLE_ERROR_CODES.deviceAlreadyConnected);
    const link = await this.startAttempt(deviceId, options);
    await link.waitRoundTrips(ENCRYPTION_ROUND_TRIPS);
    return { mtu: DEFAULT_MTU };
  }

  async requestMTUForDevice(deviceId: string, mtu: number) {
    const link = this.getLink(deviceId);
    await link.waitRoundTrips(1);
    link.profile.mtu = Math.min(mtu, this.profile.mtu);
  }

  async cancelDeviceConnection(deviceId: string) {
    this.cancelAttempt(deviceId);
    this.getLink(deviceId).close();
  }

  onDeviceDisconnected(deviceId: string, listener: () => void): Subscription {
    return this.createSubscription([
      this.disconnections.subscribe((disconnectedId) => {
        if (disconnectedId === deviceId) listener();
      }),
    ]);
  }

  async discoverAllServicesAndCharacteristicsForDevice(deviceId: string) {
    const link = this.getLink(deviceId);
    await link.waitRoundTrips(DISCOVERY_ROUND_TRIPS);
    return { mtu: link.profile.mtu };
  }

  async characteristicsForDevice(deviceId: string, serviceUuid: string) {
    this.getLink(deviceId);
    if (serviceUuid !== SERVICE_UUID) throw createBleError(BLE_ERROR_CODES.serviceNotFound);
    return [{ uuid: COMMAND_CHARACTERISTIC_UUID }, { uuid: RESPONSE_CHARACTERISTIC_UUID }];
  }

  monitorCharacteristicForDevice(
    deviceId: string,
    serviceUuid: string,
    characteristicUuid: string,
    listener: (error: Error | null, characteristic: { value: string } | null) => void,
  ): Subscription {
    const link = this.getLink(deviceId);
    if (serviceUuid !== SERVICE_UUID || characteristicUuid !== RESPONSE_CHARACTERISTIC_UUID) {
      throw createBleError(BLE_ERROR_CODES.characteristicNotFound);
    }
    this.descriptorWrite = Promise.allSettled([link.waitRoundTrips(1)]);
    const cancellation = createBleError(BLE_ERROR_CODES.operationCancelled);
    return this.createSubscription([
      link.notifications.subscribe((packet) => listener(null, { value: fromByteArray(packet) })),
      // The library reports the removal of a monitor to its listener as an error.
      () => void Promise.resolve().then(() => listener(cancellation, null)),
    ]);
  }

  async writeCharacteristicWithoutResponseForDevice(
    deviceId: string,
    serviceUuid: string,
    characteristicUuid: string,
    base64Value: string,
  ) {
    await this.descriptorWrite;
    const link = this.getLink(deviceId);
    if (serviceUuid !== SERVICE_UUID || characteristicUuid !== COMMAND_CHARACTERISTIC_UUID) {
      throw createBleError(BLE_ERROR_CODES.characteristicNotFound);
    }
    const packet = toByteArray(base64Value);
    const maxBytes = Math.min(link.profile.mtu - ATT_HEADER_BYTES, MAX_ATTRIBUTE_BYTES);
    if (this.isWriting || packet.length > maxBytes) {
      throw createBleError(BLE_ERROR_CODES.characteristicWriteFailed);
    }
    this.isWriting = true;
    try {
      await link.writePacket(packet);
    } finally {
      this.isWriting = false;
    }
  }

  /** A simulated write hangs only until the supervision timeout, so there is nothing to cancel. */
  async cancelTransaction() {}

  async readRSSIForDevice(deviceId: string) {
    return { rssi: this.getLink(deviceId).controller.rssi };
  }

  /** The link profile fixes the connection interval, as iOS does. */
  async requestConnectionPriorityForDevice(deviceId: string) {
    this.getLink(deviceId);
  }

  private assertPoweredOn(): void {
    if (this.state !== 'PoweredOn') throw createBleError(BLE_ERROR_CODES.bluetoothInUnknownState);
  }

  private getLink(deviceId: string): RadioLink {
    const link = this.linksById.get(deviceId);
    if (!link) throw createBleError(BLE_ERROR_CODES.deviceNotConnected);
    return link;
  }

  private createSubscription(cleanups: Unsubscribe[]): Subscription {
    const subscription = {
      remove: () => {
        if (this.subscriptions.delete(subscription)) cleanups.forEach((cleanup) => cleanup());
      },
    };
    this.subscriptions.add(subscription);
    return subscription;
  }

  private cancelAttempt(deviceId: string): void {
    this.attemptsById.get(deviceId)?.reject(createBleError(BLE_ERROR_CODES.operationCancelled));
  }

  private startAttempt(deviceId: string, { timeout }: ConnectionOptions) {
    this.cancelAttempt(deviceId);
    const attempt = createOperation<RadioLink>();
    this.attemptsById.set(deviceId, attempt);
    if (timeout !== undefined) {
      const error = createBleError(BLE_ERROR_CODES.operationTimedOut);
      attempt.onTimeout(timeout, () => attempt.reject(error));
    }
    const controller = this.controllers.find(({ id }) => id === deviceId);
    if (!controller) return attempt.promise;
    const connectAfterInterval = () =>
      attempt.onTimeout(ADVERTISING_INTERVAL_MS, () => {
        if (controller.isAdvertising()) attempt.resolve(this.createLink(controller));
      });
    attempt.addCleanup(onAdvertisement(controller, connectAfterInterval));
    return attempt.promise;
  }

  private createLink(controller: SimulatedController): RadioLink {
    const link = new RadioLink(controller, { ...this.profile, mtu: DEFAULT_MTU });
    this.linksById.set(controller.id, link);
    link.disconnection.subscribe(() => {
      this.linksById.delete(controller.id);
      this.disconnections.emit(controller.id);
    });
    return link;
  }
}
