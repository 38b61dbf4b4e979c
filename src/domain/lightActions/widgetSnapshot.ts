import type { WidgetKind } from './lightAction';

export interface WidgetTile {
  actionId: string;
  name: string;
  /** The gradient's stops as `#RRGGBB`. An empty slot has none. */
  colours: string[];
  isApplied: boolean;
  /** True for a phone-timed favorite, which plays only in the foreground. */
  opensApp: boolean;
}

/** All that the widgets draw and the voice shortcuts list. Swift and Kotlin read it as JSON. */
export interface WidgetSnapshot {
  /** The applied effect's name. */
  title: string;
  /** Power and brightness, such as "Grille · 80%". */
  statusText: string;
  isOn: boolean;
  favorites: WidgetTile[];
  slots: WidgetTile[];
  /** The message of each widget whose last action failed. */
  errors: Partial<Record<WidgetKind, string>>;
}
