import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

// A device with no motor rejects, and nobody needs to hear of it.
const play = (feedback: Promise<void>) => void Promise.allSettled([feedback]);

export const haptics = {
  tick: () => play(selectionAsync()),
  success: () => play(notificationAsync(NotificationFeedbackType.Success)),
  warning: () => play(notificationAsync(NotificationFeedbackType.Warning)),
};
