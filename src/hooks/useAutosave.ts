import { useEffect, useEffectEvent } from 'react';

/** Longer than the interval between a drag's steps, so that a drag is saved once. */
const AUTOSAVE_DELAY_MS = 300;

/** Calls `save` shortly after `values` stop changing. A sheet can be removed without closing. */
export function useAutosave(values: unknown, save: () => void): void {
  const valuesJson = JSON.stringify(values);
  const saveLatest = useEffectEvent(save);
  useEffect(() => {
    const timer = setTimeout(() => saveLatest(), AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [valuesJson]);
}
