import { compareVersions } from 'compare-versions';
import type { ComboContent, Segment } from '../combos/combo';
import { BLACK, getColourFamily } from '../effects/colour';
import { applyOverrides, createStaticLight, type Light, type Overrides } from '../effects/light';
import { findEffectItem } from './effectItem';
import type { Catalog, ComboItem } from './libraryItem';

const DARK_LIGHT = createStaticLight(BLACK);

/** The first, the middle and the last colour. More stops would show as bands on the tile. */
function pickTileColours(colours: readonly string[]): string[] {
  const litColours = colours.filter((colour) => colour !== BLACK);
  const indexes = [0, Math.floor(litColours.length / 2), litColours.length - 1];
  return litColours.filter((_, index) => indexes.includes(index));
}

/** A new segment copies its effect's adjustment, so that a later one does not change the combo. */
export function getInitialOverrides(effectId: string, catalog: Catalog): Overrides {
  const { brightness: _, ...overrides } = findEffectItem(catalog, effectId)?.adjustment ?? {};
  return overrides;
}

/** A segment's brightness is a percentage of the output brightness, so it defaults to 100. */
export function getSegmentLight({ effectId, overrides }: Segment, catalog: Catalog): Light {
  const light = findEffectItem(catalog, effectId)?.effect ?? DARK_LIGHT;
  return applyOverrides({ ...light, brightness: 100 }, overrides);
}

export function createComboItem(combo: ComboContent, catalog: Catalog): ComboItem {
  const effects = combo.segments.flatMap(({ effectId }) => findEffectItem(catalog, effectId) ?? []);
  const segments = combo.segments.map((segment) => ({
    light: getSegmentLight(segment, catalog),
    zones: segment.zones,
    durationSec: segment.durationSec,
  }));
  const colours = [...new Set(segments.flatMap(({ light }) => light.colours))];
  const tileColours = pickTileColours(colours);
  const firstLight = segments[0]?.light ?? DARK_LIGHT;
  const minFirmwares = [...new Set(effects.map(({ minFirmware }) => minFirmware))];
  return {
    kind: 'combo',
    id: combo.id,
    name: combo.name,
    category: 'custom',
    colourFamily: getColourFamily(colours),
    bootOnly: effects.some(({ bootOnly }) => bootOnly),
    minFirmware: minFirmwares.sort(compareVersions).at(-1) ?? '0.0.0',
    light: tileColours.length > 0 ? { ...firstLight, colours: tileColours } : DARK_LIGHT,
    combo,
    segments,
    hasMissingEffect: effects.length < segments.length,
  };
}
