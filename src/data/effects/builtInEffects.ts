import { createEffect, type Effect, type EffectCategory } from '../../domain/effects/effect';
import { DEFAULT_RUN_TIME_SEC } from '../../domain/effects/light';
import type { Pattern } from '../../domain/patterns/pattern';
import { BOOT_EFFECT_ROWS } from './bootEffects';
import type { EffectRow } from './effectRow';
import { MULTI_EFFECT_ROWS } from './multiEffects';
import { OFFICIAL_EFFECT_ROWS } from './officialEffects';
import { SINGLE_EFFECT_ROWS } from './singleEffects';
import { STATIC_EFFECT_ROWS } from './staticEffects';

const DEFAULT_BRIGHTNESS = 80;
const FIRMWARE_1_PATTERNS: readonly Pattern[] = ['static', 'breathe', 'strobe', 'chase', 'rainbow'];

function createEffects(rows: readonly EffectRow[], category: EffectCategory): Effect[] {
  return rows.map(([id, name, pattern, speed, colours]) =>
    createEffect(
      {
        id,
        name,
        pattern,
        colours,
        speed,
        brightness: DEFAULT_BRIGHTNESS,
        runTimeSec: pattern === 'strobe' ? DEFAULT_RUN_TIME_SEC : null,
        minFirmware: FIRMWARE_1_PATTERNS.includes(pattern) ? '1.0.0' : '2.0.0',
      },
      category,
    ),
  );
}

export const BUILT_IN_EFFECTS: readonly Effect[] = [
  ...createEffects(OFFICIAL_EFFECT_ROWS, 'official'),
  ...createEffects(BOOT_EFFECT_ROWS, 'boot'),
  ...createEffects(STATIC_EFFECT_ROWS, 'static'),
  ...createEffects(SINGLE_EFFECT_ROWS, 'single'),
  ...createEffects(MULTI_EFFECT_ROWS, 'multi'),
];
