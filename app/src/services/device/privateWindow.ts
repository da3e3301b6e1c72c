import {
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
  allowScreenCaptureAsync,
} from 'expo-screen-capture';
import { useEffect } from 'react';
import { Platform } from 'react-native';

async function protect() {
  if (Platform.OS === 'ios') return enableAppSwitcherProtectionAsync(1);
  // The library skips a repeated request, even when Android has made a new window since.
  await allowScreenCaptureAsync();
  await preventScreenCaptureAsync();
}

/** Keeps results out of the app switcher. The system may take its picture before React can draw a cover. */
export function usePrivateWindow(): void {
  useEffect(() => void protect().catch(console.error), []);
}
