import type { Capabilities } from '../../../src/domain/controller/controller';
import type {
  ApplyEffectCommand,
  ApplySegmentsCommand,
  WireLight,
  WireSegment,
} from '../../../src/protocol/commands';
import type { BootSequence } from './boot';
import { CommandError } from './commandError';
import {
  findLightAt,
  getStartedSegments,
  getTotalDurationMs,
  pickLightFields,
  removeReplacedLights,
  validateSegment,
} from './segments';

export interface LightState {
  on: boolean;
  bri: number;
  id: string | null;
}

interface Playback {
  segments: WireSegment[];
  startedAtMs: number;
}

/** A preview or the boot animation. It hides the stored lights until `endsAtMs`. */
interface Overlay extends Playback {
  endsAtMs: number;
  phoneId: string | null;
}

const FACTORY_STATE: LightState = { on: false, bri: 80, id: null };

function startPlayback(segments: WireSegment[]): Playback {
  return { segments, startedAtMs: Date.now() };
}

function getCurrentLights({ segments, startedAtMs }: Playback): WireLight[] {
  return getStartedSegments(segments, Date.now() - startedAtMs).map(pickLightFields);
}

/** The output is computed from the clock on demand, so playback and previews need no timer. */
export class Lights {
  private state = FACTORY_STATE;
  private playback = startPlayback([]);
  private isEffect = false;
  private overlay: Overlay | null = null;

  constructor(private readonly capabilities: Capabilities) {}

  getState(): LightState {
    return this.state;
  }

  getLightAt(ledIndex: number): WireLight | null {
    if (this.overlay && Date.now() < this.overlay.endsAtMs) {
      return findLightAt(getCurrentLights(this.overlay), ledIndex) ?? null;
    }
    const light = findLightAt(getCurrentLights(this.playback), ledIndex);
    if (!light || !this.state.on) return null;
    return this.isEffect ? { ...light, bri: this.state.bri } : light;
  }

  setPower(on: boolean): void {
    this.overlay = null;
    this.state = { ...this.state, on };
  }

  setBrightness(bri: number): void {
    this.state = { ...this.state, bri };
  }

  applyCommand(command: ApplyEffectCommand | ApplySegmentsCommand, phoneId: string | null): void {
    const isEffect = !('segments' in command);
    const segments: WireSegment[] = isEffect ? [command] : command.segments;
    this.validateSegments(segments);
    const isMerge = !isEffect && command.merge === true;
    const playback = startPlayback(isMerge ? this.mergeSegments(command.id, segments) : segments);

    if (command.previewSec !== undefined) {
      this.overlay = { ...playback, endsAtMs: Date.now() + command.previewSec * 1000, phoneId };
      return;
    }
    if (!isMerge) this.overlay = null;
    this.playback = playback;
    this.isEffect = isEffect;
    this.state = { on: true, bri: isEffect ? command.bri : this.state.bri, id: command.id };
  }

  endPreview(phoneId: string): void {
    if (this.overlay?.phoneId === phoneId) this.overlay = null;
  }

  playBootSequence({ animation, postBoot }: BootSequence): void {
    if (postBoot) this.applyCommand({ op: 'apply', ...postBoot }, null);
    const endsAtMs = Date.now() + getTotalDurationMs(animation);
    this.overlay = { ...startPlayback(animation), endsAtMs, phoneId: null };
  }

  private validateSegments(segments: readonly WireSegment[]): void {
    segments.forEach((segment) => validateSegment(segment, this.capabilities));
    const timedCount = segments.filter(({ durationSec }) => durationSec !== undefined).length;
    if (timedCount > this.capabilities.maxSegments) throw new CommandError('limit_exceeded');
  }

  private mergeSegments(id: string, segments: readonly WireSegment[]): WireSegment[] {
    if (!this.state.on || this.state.id !== id) throw new CommandError('conflict');
    const lights = [...getCurrentLights(this.playback), ...segments];
    return removeReplacedLights(lights, this.capabilities.maxLedCount);
  }
}
