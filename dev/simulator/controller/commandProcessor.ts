import type { Capabilities } from '../../../src/domain/controller/controller';
import type { Command } from '../../../src/protocol/commands';
import type { Ack } from '../../../src/protocol/responses';
import { parseBootSequence, type BootSequence } from './boot';
import { CommandError, type AckFields } from './commandError';
import { isKnownOp, parseCommand, type Envelope } from './commandSchemas';
import { FirmwareReceiver, type FirmwareImage } from './firmware';
import { Lights } from './lights';
import { Pairing } from './pairing';

/** The phone behind `receiveFromOtherPhone`. It is always authorized. */
export const OTHER_PHONE_ID = 'other-phone';

export interface ControllerConfig {
  id: string;
  name: string;
  /** Signal strength in dBm. */
  rssi: number;
  protocolVersion: number;
  hardwareId: string;
  firmware: string;
  capabilities: Capabilities;
  pairingCode: string | null;
}

/** Validates and executes commands, and holds everything that they change. */
export class CommandProcessor {
  readonly lights: Lights;
  readonly pairing: Pairing;
  bootSequence: BootSequence | null = null;
  installedImage: FirmwareImage | null = null;
  /** The verified image between `fw_end` and the next power-up. */
  pendingImage: FirmwareImage | null = null;
  private readonly firmwareReceiver: FirmwareReceiver;

  constructor(private readonly config: ControllerConfig) {
    this.lights = new Lights(config.capabilities);
    this.pairing = new Pairing(config.pairingCode);
    this.firmwareReceiver = new FirmwareReceiver(config.hardwareId);
  }

  getFirmwareVersion(): string {
    return this.installedImage?.version ?? this.config.firmware;
  }

  executeFrame(frame: Envelope, phoneId: string): Ack {
    const { seq } = frame;
    try {
      const fields = this.executeCommand(this.validateFrame(frame, phoneId), phoneId);
      return { op: 'ack', seq, status: 'ok', ...fields };
    } catch (error) {
      if (!(error instanceof CommandError)) throw error;
      return { op: 'ack', seq, status: 'err', code: error.code, ...error.fields };
    }
  }

  handleDisconnect(phoneId: string): void {
    this.lights.endPreview(phoneId);
    this.firmwareReceiver.abortTransfer(phoneId);
  }

  private validateFrame(frame: Envelope, phoneId: string): Command {
    const { op } = frame;
    if (this.pendingImage) throw new CommandError('busy');
    const isAuthorized = phoneId === OTHER_PHONE_ID || this.pairing.isAuthorized(phoneId);
    if (!isAuthorized && op !== 'caps' && op !== 'auth') throw new CommandError('unauthorized');
    const command = parseCommand(frame);
    if (!command) throw new CommandError(isKnownOp(op) ? 'invalid_request' : 'unsupported');
    return command;
  }

  private executeCommand(command: Command, phoneId: string): AckFields | void {
    const { lights, pairing, firmwareReceiver } = this;
    const { capabilities } = this.config;
    switch (command.op) {
      case 'caps':
        return this.getCapsFields(phoneId);
      case 'auth':
        return pairing.authorizePhone(phoneId, command.pin);
      case 'state':
        return { ...lights.getState() };
      case 'power':
        return lights.setPower(command.on);
      case 'bri':
        return lights.setBrightness(command.bri);
      case 'apply':
        return lights.applyCommand(command, phoneId);
      case 'preview_end':
        return lights.endPreview(phoneId);
      case 'boot_write':
        this.bootSequence = parseBootSequence(command, capabilities);
        return;
      case 'pin_set':
        return pairing.setCode(phoneId, command.pin, command.currentPin);
      case 'pin_clear':
        return pairing.setCode(phoneId, null, command.currentPin);
      case 'fw_begin':
        if (!capabilities.supportsFirmwareUpdate) throw new CommandError('unsupported');
        return firmwareReceiver.beginTransfer(phoneId, command);
      case 'fw_chunk':
        return firmwareReceiver.storeChunk(phoneId, command.offset, command.data);
      case 'fw_end':
        this.pendingImage = firmwareReceiver.endTransfer(phoneId);
        return;
      case 'fw_abort':
        return firmwareReceiver.abortTransfer(phoneId);
    }
  }

  private getCapsFields(phoneId: string): AckFields {
    const { protocolVersion, hardwareId, capabilities } = this.config;
    return {
      protocolVersion,
      hardwareId,
      firmware: this.getFirmwareVersion(),
      hasPairingCode: this.pairing.hasCode(),
      authRequired: !this.pairing.isAuthorized(phoneId),
      capabilities,
    };
  }
}
