import { MIN_VISIBLE_BRIGHTNESS } from '../controller/lightState';
import { BRIGHTNESS_RANGE, clampToRange } from '../limits';

/** Every request has its result within this time of the tap or the phrase. */
export const ACTION_TIMEOUT_MS = 15_000;
const BRIGHTNESS_STEP = 10;

export const CONTROL_ACTION_KINDS = ['on', 'off', 'brighter', 'dimmer'] as const;
export type ControlActionKind = (typeof CONTROL_ACTION_KINDS)[number];

export const CONTROL_ACTION_LABELS: Record<ControlActionKind, string> = {
  on: 'Lights on',
  off: 'Lights off',
  brighter: 'Brighter',
  dimmer: 'Dimmer',
};

/** What a widget, a voice shortcut or the car display asks for. Each `index` starts at 0. */
export type LightAction =
  | { kind: ControlActionKind }
  | { kind: 'favorite'; index: number }
  | { kind: 'namedFavorite'; id: string }
  | { kind: 'slot'; index: number };

/** The three widgets, and everything that shows or speaks the result itself. */
export const LIGHT_ACTION_SOURCES = ['homeScreen', 'carControls', 'carSlots', 'shortcut'] as const;
export type LightActionSource = (typeof LIGHT_ACTION_SOURCES)[number];
export type WidgetKind = Exclude<LightActionSource, 'shortcut'>;

export interface LightActionRequest {
  action: LightAction;
  source: LightActionSource;
  /** The time of the tap or the phrase, in ms since the Unix epoch. */
  requestedAtMs: number;
  /** Whether the host is bringing the app to the foreground for this request. */
  opensApp: boolean;
}

export interface LightActionResult {
  /** On `needsForeground`, a host that can open the app repeats the request with `opensApp`. */
  status: 'success' | 'failure' | 'needsForeground';
  /** In the owner's words, to be shown or spoken. */
  message: string;
}

export function isCarSource(source: LightActionSource): boolean {
  return source === 'carControls' || source === 'carSlots';
}

export function stepBrightness(brightness: number, direction: 'brighter' | 'dimmer'): number {
  const step = direction === 'brighter' ? BRIGHTNESS_STEP : -BRIGHTNESS_STEP;
  return clampToRange(brightness + step, { ...BRIGHTNESS_RANGE, min: MIN_VISIBLE_BRIGHTNESS });
}
