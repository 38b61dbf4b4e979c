import type { Controller } from '../controller/controller';
import type { LightState } from '../controller/lightState';
import { getGradientColours } from '../effects/gradient';
import { isPhoneTimed } from '../library/eligibility';
import type { LibraryItem } from '../library/libraryItem';
import { formatActionId } from './actionId';
import type { ActionItems } from './actionItem';
import {
  CONTROL_ACTION_KINDS,
  CONTROL_ACTION_LABELS,
  type LightAction,
  type WidgetKind,
} from './lightAction';

interface NamedShortcut {
  actionId: string;
  name: string;
}

interface WidgetTile extends NamedShortcut {
  /** Two or more gradient stops as `#RRGGBB`. An empty slot has none. */
  colours: readonly string[];
  isApplied: boolean;
  /** True for a phone-timed favorite, which plays only in the foreground. */
  opensApp: boolean;
}

/** The message of each widget whose last action failed. */
export type WidgetErrors = Partial<Record<WidgetKind, string>>;

/** All that the widgets draw and the voice shortcuts list. Swift and Kotlin read it as JSON. */
export interface WidgetSnapshot {
  /** The applied effect's name. */
  title: string;
  /** Power and brightness, such as "Grille · 80%". */
  statusText: string;
  isOn: boolean;
  favorites: WidgetTile[];
  slots: WidgetTile[];
  /** Android's shortcuts by rank. The system keeps as many as it has room for. */
  shortcuts: NamedShortcut[];
  errors: WidgetErrors;
}

interface SnapshotSources extends ActionItems {
  boundController: Controller | null;
  /** The bound controller's last known lights. */
  lights: LightState | null;
  appliedItem: LibraryItem | undefined;
  errors: WidgetErrors;
}

function createTile(
  action: LightAction,
  item: LibraryItem | undefined,
  { boundController, lights }: SnapshotSources,
): WidgetTile {
  const actionId = formatActionId(action);
  if (!item) return { actionId, name: 'Empty', colours: [], isApplied: false, opensApp: false };
  return {
    actionId,
    name: item.name,
    colours: getGradientColours(item.light.colours),
    isApplied: lights?.itemId === item.id && lights.on,
    opensApp: action.kind !== 'slot' && isPhoneTimed(item, boundController),
  };
}

function createShortcuts(favorites: WidgetTile[], { slots }: ActionItems): NamedShortcut[] {
  return [
    ...CONTROL_ACTION_KINDS.map((kind) => ({ actionId: kind, name: CONTROL_ACTION_LABELS[kind] })),
    ...slots.flatMap((item, index) =>
      item ? { actionId: formatActionId({ kind: 'slot', index }), name: `Slot ${index + 1}` } : [],
    ),
    ...favorites.map(({ actionId, name }) => ({ actionId, name })),
  ];
}

function formatStatus({ boundController, lights }: SnapshotSources): string {
  if (!boundController) return 'No controller bound';
  if (!lights) return 'Grille';
  return `${lights.on ? 'Grille' : 'Off'} · ${lights.brightness}%`;
}

export function createWidgetSnapshot(sources: SnapshotSources): WidgetSnapshot {
  const favorites = sources.favorites.map((item) =>
    createTile({ kind: 'namedFavorite', id: item.id }, item, sources),
  );
  return {
    title: sources.appliedItem?.name ?? 'Prowlight',
    statusText: formatStatus(sources),
    isOn: sources.lights?.on ?? false,
    favorites,
    slots: sources.slots.map((item, index) => createTile({ kind: 'slot', index }, item, sources)),
    shortcuts: createShortcuts(favorites, sources),
    errors: sources.errors,
  };
}
