export const CONTROL_ACTION_KINDS = ['on', 'off', 'brighter', 'dimmer'] as const;
export type ControlActionKind = (typeof CONTROL_ACTION_KINDS)[number];

/** What a widget, a voice shortcut or the car display asks for. Each `index` starts at 0. */
export type LightAction =
  | { kind: ControlActionKind }
  | { kind: 'favorite'; index: number }
  | { kind: 'namedFavorite'; id: string }
  | { kind: 'slot'; index: number };

export const WIDGET_KINDS = ['homeScreen', 'carControls', 'carSlots'] as const;
export type WidgetKind = (typeof WIDGET_KINDS)[number];

export type LightActionSource = WidgetKind | 'shortcut';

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
