/** The frames that the phone sends. docs/protocol.md defines each field. */

export type WireRange = [offset: number, count: number, reversed: boolean];

export interface WireLight {
  pattern: string;
  colours: string[];
  bri: number;
  spd: number;
  run?: number;
  ranges: WireRange[];
}

export interface WireSegment extends WireLight {
  durationSec?: number;
}

export interface ApplyEffectCommand extends WireLight {
  op: 'apply';
  id: string;
  previewSec?: number;
}

export interface ApplySegmentsCommand {
  op: 'apply';
  id: string;
  segments: WireSegment[];
  merge?: boolean;
  previewSec?: number;
}

export type Command =
  | { op: 'caps' }
  | { op: 'auth'; pin: string }
  | { op: 'state' }
  | { op: 'power'; on: boolean }
  | { op: 'bri'; bri: number }
  | ApplyEffectCommand
  | ApplySegmentsCommand
  | { op: 'preview_end' }
  | { op: 'boot_write'; animation: WireSegment[]; postBoot: (WireLight & { id: string }) | null }
  | { op: 'pin_set'; pin: string; currentPin?: string }
  | { op: 'pin_clear'; currentPin: string }
  | { op: 'fw_begin'; hardwareId: string; version: string; sizeBytes: number; sha256: string }
  | { op: 'fw_chunk'; offset: number; data: string }
  | { op: 'fw_end' }
  | { op: 'fw_abort' };

export type CommandFrame = Command & { seq: number };

const MAX_SEQ = 65_535;

export function getNextSeq(seq: number): number {
  return (seq % MAX_SEQ) + 1;
}
