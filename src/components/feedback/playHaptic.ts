import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';

/** Marks an apply, a favorite and a drop. */
export function playHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Light);
}
