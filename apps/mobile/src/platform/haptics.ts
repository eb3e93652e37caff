import * as Haptics from 'expo-haptics';

const HAPTICS = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

/** A device without a haptic engine rejects; the action that asked for feedback has still happened. */
export function playHaptic(kind: keyof typeof HAPTICS): void {
  HAPTICS[kind]().catch(() => undefined);
}
