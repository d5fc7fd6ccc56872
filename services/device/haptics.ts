import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

// A device that cannot vibrate must not get in the way of scoring.
const ignore = (): void => {};

export const lightTap = (): void => void impactAsync(ImpactFeedbackStyle.Light).catch(ignore);

export const warningBuzz = (): void => void notificationAsync(NotificationFeedbackType.Warning).catch(ignore);

export const ignoredBuzz = (): void => void notificationAsync(NotificationFeedbackType.Error).catch(ignore);
