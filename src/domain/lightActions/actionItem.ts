import type { Controller } from '../controller/controller';
import { AppError, throwIfRejected } from '../errors/appError';
import {
  getApplyRejectionReason,
  getInstallation,
  getSlotRejectionReason,
} from '../library/eligibility';
import type { LibraryItem } from '../library/libraryItem';
import { formatActionId } from './actionId';
import type { ControlActionKind, LightAction } from './lightAction';

export type ItemAction = Exclude<LightAction, { kind: ControlActionKind }>;

/** The items that an action can apply. An empty slot is undefined. */
export interface ActionItems {
  favorites: readonly LibraryItem[];
  slots: readonly (LibraryItem | undefined)[];
}

function findItem(action: ItemAction, { favorites, slots }: ActionItems) {
  if (action.kind === 'namedFavorite') return favorites.find(({ id }) => id === action.id);
  return (action.kind === 'slot' ? slots : favorites)[action.index];
}

function getMissingItemReason(action: ItemAction): string {
  if (action.kind === 'namedFavorite') return 'That is no longer a favorite';
  const number = action.index + 1;
  return action.kind === 'slot' ? `Slot ${number} is empty` : `There is no favorite ${number}`;
}

/** Throws `rejected` if the item of `action` is missing, or if `controller` cannot run it. */
export function requireActionItem(
  action: ItemAction,
  items: ActionItems,
  controller: Controller,
): LibraryItem {
  const operation = `Light action id=${formatActionId(action)}`;
  const item = findItem(action, items);
  if (!item) {
    const details = { reason: getMissingItemReason(action) };
    throw new AppError('rejected', `${operation} has no item`, { details });
  }
  const getReason = action.kind === 'slot' ? getSlotRejectionReason : getApplyRejectionReason;
  throwIfRejected(getReason(item, getInstallation(controller)), operation);
  return item;
}
