import { createEmitter, type Unsubscribe } from '../../src/domain/emitter';
import type { Command, CommandFrame, WireLight } from '../../src/protocol/commands';
import type { Ack } from '../../src/protocol/responses';
import type { BootSequence } from './controller/boot';
import {
  CommandProcessor,
  OTHER_PHONE_ID,
  type ControllerConfig,
} from './controller/commandProcessor';
import { parseCommand, type Envelope } from './controller/commandSchemas';
import { Connection, type Phone } from './controller/connection';
import { consumeFault, type Fault } from './controller/faults';
import type { LightState } from './controller/lights';

const MAX_CONNECTION_COUNT = 2;
const MAX_RECORDED_FRAME_COUNT = 2_000;
/** Lets the ack of `fw_end` reach the phone. */
const SHUTDOWN_DELAY_MS = 200;
const STARTUP_DELAY_MS = 2_000;

export type RestartOutcome = 'success' | 'rollback' | 'noReturn';

/** The controller's end of a connection. */
export interface ControllerEndpoint {
  receiveFrame(frame: Envelope): void;
  close(): void;
}

/** A controller as docs/protocol.md specifies it, with injectable faults. */
export class SimulatedController {
  readonly id: string;
  readonly name: string;
  readonly rssi: number;
  /** The latest valid frames, oldest first, including retries and frames that a fault dropped. */
  readonly receivedFrames: CommandFrame[] = [];

  private readonly processor: CommandProcessor;
  private readonly connections = new Set<Connection>();
  private readonly faultsByOp = new Map<string, Fault>();
  private readonly changes = createEmitter();
  private hasPower = true;
  private restartOutcome: RestartOutcome = 'success';
  private restartTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(config: ControllerConfig) {
    this.id = config.id;
    this.name = config.name;
    this.rssi = config.rssi;
    this.processor = new CommandProcessor(config);
  }

  getState(): LightState {
    return this.processor.lights.getState();
  }

  /** Null when the LED is dark. An effect's `bri` is the output brightness; a segment keeps its own. */
  getLightAt(ledIndex: number): WireLight | null {
    return this.hasPower ? this.processor.lights.getLightAt(ledIndex) : null;
  }

  getFirmwareVersion(): string {
    return this.processor.getFirmwareVersion();
  }

  /** Null while the factory firmware runs. */
  getInstalledImage(): Uint8Array | null {
    return this.processor.installedImage?.bytes ?? null;
  }

  getBootSequence(): BootSequence | null {
    return this.processor.bootSequence;
  }

  isPowered(): boolean {
    return this.hasPower;
  }

  isAdvertising(): boolean {
    const isRestarting = this.processor.pendingImage !== null;
    return this.hasPower && !isRestarting && this.connections.size < MAX_CONNECTION_COUNT;
  }

  onChange(listener: () => void): Unsubscribe {
    return this.changes.subscribe(listener);
  }

  getFault(op: Command['op']): Fault | null {
    return this.faultsByOp.get(op) ?? null;
  }

  setFault(op: Command['op'], fault: Fault | null): void {
    if (fault) this.faultsByOp.set(op, fault);
    else this.faultsByOp.delete(op);
    this.changes.emit();
  }

  clearFaults(): void {
    this.faultsByOp.clear();
    this.changes.emit();
  }

  setRestartOutcome(outcome: RestartOutcome): void {
    this.restartOutcome = outcome;
  }

  powerOff(): void {
    clearTimeout(this.restartTimer);
    this.hasPower = false;
    for (const connection of [...this.connections]) {
      this.closeConnection(connection);
      connection.phone.onLinkLoss();
    }
    this.changes.emit();
  }

  powerOn(): void {
    if (this.hasPower) return;
    clearTimeout(this.restartTimer);
    const { pendingImage, bootSequence, lights } = this.processor;
    if (pendingImage && this.restartOutcome === 'success') {
      this.processor.installedImage = pendingImage;
    }
    this.processor.pendingImage = null;
    if (bootSequence) lights.playBootSequence(bootSequence);
    this.hasPower = true;
    this.changes.emit();
  }

  /** Executes `command` as from a second, authorized phone. Returns null without power. */
  receiveFromOtherPhone(command: Command): Ack | null {
    return this.hasPower ? this.executeFrame({ ...command, seq: 1 }, OTHER_PHONE_ID) : null;
  }

  acceptConnection(phone: Phone): ControllerEndpoint {
    if (!this.isAdvertising()) throw new Error(`Controller id=${this.id} is not advertising`);
    const connection = new Connection(phone, (frame) => this.executeFrame(frame, phone.id));
    this.connections.add(connection);
    return {
      receiveFrame: (frame) => this.receiveFrame(connection, frame),
      close: () => this.closeConnection(connection),
    };
  }

  private closeConnection(connection: Connection): void {
    if (!this.connections.delete(connection)) return;
    connection.clearQueue();
    this.processor.handleDisconnect(connection.phone.id);
    this.changes.emit();
  }

  private receiveFrame(connection: Connection, frame: Envelope): void {
    if (!this.connections.has(connection)) return;
    const command = parseCommand(frame);
    if (command) this.receivedFrames.push({ ...command, seq: frame.seq });
    if (this.receivedFrames.length > MAX_RECORDED_FRAME_COUNT) this.receivedFrames.shift();
    connection.enqueueFrame(frame, consumeFault(this.faultsByOp, frame.op));
    this.changes.emit();
  }

  private executeFrame(frame: Envelope, phoneId: string): Ack {
    const previousState = JSON.stringify(this.getState());
    const ack = this.processor.executeFrame(frame, phoneId);
    if (JSON.stringify(this.getState()) !== previousState) this.notifyOtherPhones(phoneId);
    if (frame.op === 'fw_end' && ack.status === 'ok') this.scheduleRestart();
    this.changes.emit();
    return ack;
  }

  private notifyOtherPhones(senderId: string): void {
    for (const { phone } of this.connections) {
      if (phone.id !== senderId && this.processor.pairing.isAuthorized(phone.id)) {
        phone.onNotify({ op: 'state', ...this.getState() });
      }
    }
  }

  private scheduleRestart(): void {
    this.restartTimer = setTimeout(() => {
      this.powerOff();
      if (this.restartOutcome === 'noReturn') return;
      this.restartTimer = setTimeout(() => this.powerOn(), STARTUP_DELAY_MS);
    }, SHUTDOWN_DELAY_MS);
  }
}
