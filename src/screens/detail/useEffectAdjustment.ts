import { useState } from 'react';
import type { Overrides } from '../../domain/effects/light';
import { NO_OVERRIDES } from '../../domain/library/adjustment';
import { getLightToApply } from '../../domain/library/effectItem';
import type { EffectItem } from '../../domain/library/libraryItem';
import { useIsApplied } from '../../hooks/selectors';
import { useServices } from '../../hooks/useServices';
import { useStoreSelector } from '../../hooks/useStoreValue';

/** Holds the detail sheet's values, and makes the car follow them while it shows `item`. */
export function useEffectAdjustment(item: EffectItem) {
  const { lighting, effects, reportError } = useServices();
  const outputBrightness = useStoreSelector('lights', (lights) => lights?.brightness);
  const isApplied = useIsApplied(item.id);
  const [draftOverrides, setDraftOverrides] = useState<Overrides | null>(null);
  const overrides = draftOverrides ?? item.adjustment;

  function setOverrides(nextOverrides: Overrides, control: string) {
    setDraftOverrides(nextOverrides);
    lighting.followAdjustment(item, nextOverrides, control).catch((error: unknown) => {
      // The saved adjustment of the applied effect is the last acknowledged one.
      if (isApplied) setDraftOverrides(null);
      reportError(error);
    });
  }

  return {
    overrides,
    light: getLightToApply(item.effect, overrides, outputBrightness),
    isUnsaved: overrides !== item.adjustment && !isApplied,
    applyChange: (change: Overrides) =>
      setOverrides({ ...overrides, ...change }, Object.keys(change).join()),
    saveOverrides: () => effects.saveAdjustment(item.id, overrides),
    resetOverrides() {
      effects.saveAdjustment(item.id, NO_OVERRIDES);
      setOverrides(NO_OVERRIDES, 'reset');
    },
  };
}
