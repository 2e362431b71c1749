import * as Haptics from 'expo-haptics';

const notificationTypes = {
  success: Haptics.NotificationFeedbackType.Success,
  warning: Haptics.NotificationFeedbackType.Warning,
  error: Haptics.NotificationFeedbackType.Error,
};

export function playHaptic(kind: 'selection' | keyof typeof notificationTypes): void {
  if (kind === 'selection') void Haptics.selectionAsync();
  else void Haptics.notificationAsync(notificationTypes[kind]);
}
