import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

let held: (() => void)[] | null = null;

/** A brief notice. Anything that the reader must act on belongs on the page instead. */
export function notify(message: string, type: 'success' | 'error' = 'success'): void {
  if (held) return void held.push(() => notify(message, type));
  Toast.show({ type, text1: message, visibilityTime: 6000 });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Clears the screen of notices, and keeps new ones back until the returned function is called. */
export function holdNotices(): () => void {
  const waiting = (held ??= []);
  Toast.hide();
  return () => {
    held = null;
    waiting.splice(0).forEach((show) => show());
  };
}
