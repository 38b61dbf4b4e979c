import { byteLength } from 'base64-js';
import { createOperation } from '../../../src/adapters/bluetooth/operation';
import { createEmitter } from '../../../src/domain/emitter';
import { createFrameDecoder, encodeFrame, splitIntoFragments } from '../../../src/protocol/framing';
import { envelopeSchema, parseCommand, type Envelope } from '../controller/commandSchemas';
import type { ControllerEndpoint, SimulatedController } from '../simulatedController';
import { BLE_ERROR_CODES, createBleError } from './bleError';
import type { LinkProfile } from './linkProfiles';

const WRITE_MS = 1;
const FRAME_PROCESSING_MS = 2;
const FLASH_MS_PER_KIB = 10;
/** A write waits while the phone's transmit buffer holds this many packets. */
const TRANSMIT_BUFFER_PACKETS = 10;
/** How long the phone takes to notice that the controller has stopped answering. */
export const SUPERVISION_TIMEOUT_MS = 4_000;

function getProcessingMs(frame: Envelope): number {
  const command = parseCommand(frame);
  const flashKib = command?.op === 'fw_chunk' ? byteLength(command.data) / 1024 : 0;
  return FRAME_PROCESSING_MS + Math.ceil(flashKib * FLASH_MS_PER_KIB);
}

/** One BLE connection. Packets move only in connection events, and an idle link holds no timer. */
export class RadioLink {
  readonly notifications = createEmitter<Uint8Array>();
  readonly disconnection = createEmitter();

  private readonly connectedAtMs = Date.now();
  private readonly endpoint: ControllerEndpoint;
  private readonly decodeFrames = createFrameDecoder(envelopeSchema);
  private readonly timers = new Set<ReturnType<typeof setTimeout>>();
  private readonly phonePackets: Uint8Array[] = [];
  private readonly controllerPackets: Uint8Array[] = [];
  private isEventScheduled = false;
  private isControllerAnswering = true;
  private controllerBusyUntilMs = 0;

  constructor(
    readonly controller: SimulatedController,
    readonly profile: LinkProfile,
  ) {
    this.endpoint = controller.acceptConnection({
      id: 'this-phone',
      onNotify: (frame) => {
        this.controllerPackets.push(...splitIntoFragments(encodeFrame(frame), profile.mtu));
        this.scheduleEvent();
      },
      onLinkLoss: () => {
        this.isControllerAnswering = false;
        this.scheduleTask(SUPERVISION_TIMEOUT_MS, () => this.close());
      },
    });
  }

  /** Resolves when `packet` is in the transmit buffer, as a write without response does. */
  async writePacket(packet: Uint8Array): Promise<void> {
    while (this.phonePackets.length >= TRANSMIT_BUFFER_PACKETS) {
      await this.waitMs(this.getMsToNextEvent());
    }
    await this.waitMs(WRITE_MS);
    this.phonePackets.push(packet);
    this.scheduleEvent();
  }

  waitRoundTrips(roundTripCount: number): Promise<void> {
    return this.waitMs(roundTripCount * 2 * this.profile.intervalMs);
  }

  close(): void {
    this.timers.forEach((timer) => clearTimeout(timer));
    this.isControllerAnswering = false;
    this.endpoint.close();
    this.disconnection.emit();
  }

  private waitMs(delayMs: number): Promise<void> {
    const delay = createOperation<void>();
    const rejectDelay = () => delay.reject(createBleError(BLE_ERROR_CODES.deviceDisconnected));
    delay.onTimeout(delayMs, delay.resolve);
    delay.addCleanup(this.disconnection.subscribe(rejectDelay));
    return delay.promise;
  }

  private scheduleTask(delayMs: number, task: () => void): void {
    const timer = setTimeout(() => {
      this.timers.delete(timer);
      task();
    }, delayMs);
    this.timers.add(timer);
  }

  private getMsToNextEvent(): number {
    const { intervalMs } = this.profile;
    return intervalMs - ((Date.now() - this.connectedAtMs) % intervalMs);
  }

  private scheduleEvent(): void {
    const hasPackets = this.phonePackets.length + this.controllerPackets.length > 0;
    if (this.isEventScheduled || !hasPackets || !this.isControllerAnswering) return;
    this.isEventScheduled = true;
    this.scheduleTask(this.getMsToNextEvent(), () => this.runEvent());
  }

  private runEvent(): void {
    this.isEventScheduled = false;
    if (!this.isControllerAnswering) return;
    const { packetsPerEvent } = this.profile;
    const frames = this.phonePackets.splice(0, packetsPerEvent).flatMap(this.decodeFrames);
    frames.forEach((frame) => this.processFrame(frame));
    this.controllerPackets.splice(0, packetsPerEvent).forEach(this.notifications.emit);
    this.scheduleEvent();
  }

  private processFrame(frame: Envelope): void {
    const startMs = Math.max(Date.now(), this.controllerBusyUntilMs);
    this.controllerBusyUntilMs = startMs + getProcessingMs(frame);
    const delayMs = this.controllerBusyUntilMs - Date.now();
    this.scheduleTask(delayMs, () => this.endpoint.receiveFrame(frame));
  }
}
