import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { Haptics } from './types';

export const expoHaptics: Haptics = {
  playSuccess: () => notificationAsync(NotificationFeedbackType.Success),
  playWarning: () => notificationAsync(NotificationFeedbackType.Warning),
};
