import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { HapticIntent, Haptics } from './haptics';

const FEEDBACK_BY_INTENT: Record<HapticIntent, () => Promise<void>> = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const expoHaptics: Haptics = {
  playFeedback(intent) {
    // Feedback is optional, so a device that cannot vibrate is not an error.
    FEEDBACK_BY_INTENT[intent]().catch(() => {});
  },
};
