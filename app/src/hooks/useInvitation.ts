import { codeInLink } from '@ms-monitoring/core/api/web';
import { clearInitialURL, useLinkingURL } from 'expo-linking';
import { Platform } from 'react-native';

/** The code in the invitation link that opened the app, or an empty string. It waits through sign-in. */
export const useInvitation = (): string => codeInLink(useLinkingURL() ?? '');

/** Forgets the link, so that the app opens on its first screen. */
export function clearInvitation(): void {
  if (Platform.OS === 'web') history.replaceState(null, '', '/');
  else clearInitialURL();
}
