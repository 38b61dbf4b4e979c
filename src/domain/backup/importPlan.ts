import { throwIfRejected } from '../errors/appError';
import type { Catalog } from '../library/libraryItem';
import { MAX_COMBO_COUNT, MAX_CUSTOM_EFFECT_COUNT } from '../limits';
import { formatCount } from '../text';
import {
  LIST_FORMATS,
  countRecords,
  createContent,
  indexRecords,
  type BackupContent,
  type BackupRecords,
  type ListName,
} from './backupContent';
import { MAX_IMPORTED_VEHICLE_COUNT } from './backupLimits';
import { getLocalContent, type LocalState } from './localContent';
import { createItemIndex, removeDanglingRefs, type ItemIndex } from './references';

/** What importing `backup` would do. Records that this phone already has are in neither list. */
export interface ImportPlan {
  backup: BackupContent;
  additions: BackupContent;
  /** The records that would replace a different one of the owner's. */
  conflicts: BackupContent;
  /** The favorites, slots and adjustments whose item is missing. */
  skippedCount: number;
  /** The combos in which Lights Off replaces a missing effect. */
  repairedComboCount: number;
  items: ItemIndex;
}

export type ConflictResolution = 'keep' | 'replace';

const TIMESTAMP_FIELDS = ['createdAt', 'updatedAt'];

/** Equal for records of equal content. Parsing gives the fields a fixed order. */
function getFingerprint<Name extends ListName>(name: Name, record: BackupRecords[Name]): string {
  return JSON.stringify(LIST_FORMATS[name].schema.parse(record), (field, value: unknown) =>
    TIMESTAMP_FIELDS.includes(field) ? undefined : value,
  );
}

function subtractRecords<Name extends ListName>(
  name: Name,
  records: readonly BackupRecords[Name][],
  knownRecords: readonly BackupRecords[Name][],
) {
  const fingerprints = new Set(knownRecords.map((record) => getFingerprint(name, record)));
  return records.filter((record) => !fingerprints.has(getFingerprint(name, record)));
}

/** Splits `content` by whether `other` has a record with the same key. */
function partitionByKey(content: BackupContent, other: BackupContent) {
  const selectRecords = (isInOther: boolean) =>
    createContent((name) => {
      const { getKey } = LIST_FORMATS[name];
      const otherRecords = indexRecords(name, other[name]);
      return content[name].filter((record) => otherRecords.has(getKey(record)) === isInOther);
    });
  return { matched: selectRecords(true), unmatched: selectRecords(false) };
}

function assertWithinLimits(local: BackupContent, additions: BackupContent): void {
  const limits: [ListName, number][] = [
    ['combos', MAX_COMBO_COUNT],
    ['customEffects', MAX_CUSTOM_EFFECT_COUNT],
    ['vehicles', MAX_IMPORTED_VEHICLE_COUNT],
  ];
  for (const [name, maxCount] of limits) {
    const count = local[name].length + additions[name].length;
    const total = formatCount(count, LIST_FORMATS[name].noun);
    const reason = `With this file you would have ${total}, and the limit is ${maxCount}.`;
    throwIfRejected(count > maxCount ? reason : null, `Import of list=${name}`);
  }
}

/** A favorite or a slot without an adjustment counts as having an empty one, which is the owner's. */
function listAdjustmentsInUse({ adjustments, favorites, carSlots }: BackupContent) {
  const unadjustedRefs = [...favorites, ...carSlots.map(({ ref }) => ref)].filter(
    ({ id }) => !adjustments.some(({ effectId }) => effectId === id),
  );
  return [...adjustments, ...unadjustedRefs.map(({ id }) => ({ effectId: id, overrides: {} }))];
}

export function planImport(backup: BackupContent, state: LocalState, catalog: Catalog): ImportPlan {
  const local = getLocalContent(state);
  const items = createItemIndex(backup, catalog);
  const resolved = removeDanglingRefs(backup, items);
  // A vehicle goes to the imported ones, so it never conflicts with a controller's.
  const targets = {
    ...local,
    vehicles: state.importedVehicles,
    adjustments: listAdjustmentsInUse(local),
  };
  // This phone's own set of vehicles is not a change.
  const hasNewVehicle = subtractRecords('vehicles', backup.vehicles, local.vehicles).length > 0;
  const known: BackupContent = hasNewVehicle ? targets : local;
  const changes = createContent((name) => subtractRecords(name, resolved[name], known[name]));
  const { matched: conflicts, unmatched: additions } = partitionByKey(changes, targets);
  assertWithinLimits(targets, additions);
  return {
    backup,
    additions,
    conflicts,
    skippedCount: countRecords(backup) - countRecords(resolved),
    repairedComboCount: changes.combos.filter((combo) => !backup.combos.includes(combo)).length,
    items,
  };
}

/** The additions of `plan`, and those of its conflicts that `approvedConflicts` also has. */
export function selectChanges(plan: ImportPlan, approvedConflicts: BackupContent): BackupContent {
  const replacements = partitionByKey(plan.conflicts, approvedConflicts).matched;
  return createContent((name) => plan.additions[name].concat(replacements[name]));
}
