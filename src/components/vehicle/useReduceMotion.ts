import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

let latestValue: boolean | undefined;

function subscribeToReduceMotion(onChange: () => void): () => void {
  const setLatestValue = (isEnabled: boolean) => {
    latestValue = isEnabled;
    onChange();
  };
  // The setting may have changed while nothing was subscribed.
  void AccessibilityInfo.isReduceMotionEnabled().then(setLatestValue);
  const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setLatestValue);
  return () => subscription.remove();
}

/** Follows the system setting. Reanimated's hook is synchronous but has only the value at launch. */
export function useReduceMotion(): boolean {
  const launchValue = useReducedMotion();
  return useSyncExternalStore(subscribeToReduceMotion, () => latestValue ?? launchValue);
}
