import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

// Feedback is a courtesy: a phone without a vibration motor must not fail the action.
const ignore = () => undefined;

export const feelTap = (): void => void impactAsync(ImpactFeedbackStyle.Light).catch(ignore);
export const feelDone = (): void => void notificationAsync(NotificationFeedbackType.Success).catch(ignore);
export const feelMistake = (): void => void notificationAsync(NotificationFeedbackType.Warning).catch(ignore);
