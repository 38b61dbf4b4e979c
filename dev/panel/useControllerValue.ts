import { useSyncExternalStore } from 'react';
import type { SimulatedController } from '../simulator/simulatedController';

/** Re-renders when a change of `controller` changes the result of `readValue`. */
export function useControllerValue<T extends string | boolean>(
  controller: SimulatedController,
  readValue: () => T,
): T {
  return useSyncExternalStore((onChange) => controller.onChange(onChange), readValue);
}
