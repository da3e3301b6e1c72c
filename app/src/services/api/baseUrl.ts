import { Platform } from 'react-native';

/** The web app is served by its API. A phone gets the address at build time. */
export function apiBaseUrl(): string {
  if (Platform.OS === 'web') return '';
  const url = process.env.EXPO_PUBLIC_API_URL?.trim() ?? '';
  if (!/^https?:\/\/./i.test(url)) throw new Error("Set EXPO_PUBLIC_API_URL to the server's address and build again.");
  if (!__DEV__ && !/^https:/i.test(url)) throw new Error('A release build needs an https:// EXPO_PUBLIC_API_URL.');
  return url;
}
