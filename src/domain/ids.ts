import { nanoid } from 'nanoid/non-secure';

const ID_PREFIXES = { customEffect: 'u', combo: 'c', segment: 's' };

/** Ids are random so that two phones never create the same one, and short because frames carry them. */
export function createId(kind: keyof typeof ID_PREFIXES): string {
  return `${ID_PREFIXES[kind]}_${nanoid(12)}`;
}
