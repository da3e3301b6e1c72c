import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

/** A brief notice. Anything that the reader must act on belongs on the page instead. */
export function notify(message: string, type: 'success' | 'error' = 'success'): void {
  Toast.show({ type, text1: message, visibilityTime: 6000 });
  AccessibilityInfo.announceForAccessibility(message);
}
