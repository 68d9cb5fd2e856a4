import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { ignoreRejection } from './ignoreRejection';

export interface Haptics {
  signalSuccess(): void;
  signalSelection(): void;
}

export const deviceHaptics: Haptics = {
  signalSuccess: () => ignoreRejection(notificationAsync(NotificationFeedbackType.Success)),
  signalSelection: () => ignoreRejection(selectionAsync()),
};
