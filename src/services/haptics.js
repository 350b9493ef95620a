import * as Haptics from 'expo-haptics';

/** Creates the haptic feedback adapter. */
export function createHaptics() {
  return {
    playSelection: () => Haptics.selectionAsync(),
    playImpact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
    playSuccess: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  };
}
