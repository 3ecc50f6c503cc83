import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

export function signalResult(allowed: boolean): void {
  void notificationAsync(allowed ? NotificationFeedbackType.Success : NotificationFeedbackType.Error);
}
