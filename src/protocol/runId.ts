import { nanoid } from 'nanoid/non-secure';

const RUN_SUFFIX = /#.{4}$/;

/**
 * Each run of a phone-timed combo has an id of its own on the wire. When another phone starts the
 * same combo, the earlier run's next step then gets `conflict`.
 */
export function createRunId(comboId: string): string {
  return `${comboId}#${nanoid(4)}`;
}

export function parseItemId(wireId: string): string {
  return wireId.replace(RUN_SUFFIX, '');
}
