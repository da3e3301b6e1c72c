import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { Platform } from 'react-native';

const NEARLY_FULL = 0.95;

export interface BrightnessHold {
  /** False when the patient has to set the brightness by hand. */
  forced: Promise<boolean>;
  release: () => void;
}

let lastChange: Promise<unknown> = Promise.resolve();

/** Changes wait their turn: otherwise a quick return to the app would remember full brightness as the patient's own. */
function inTurn(change: () => Promise<boolean | void>): Promise<boolean> {
  const done = lastChange.then(change).then(Boolean, () => false);
  lastChange = done;
  return done;
}

export function holdFullBrightness(): BrightnessHold {
  let putBack = async () => {};
  const forced = inTurn(async () => {
    // Android overrides only the app's window, and can hand it back to the system. iOS restores nothing itself.
    const before = Platform.OS === 'android' ? null : await getBrightnessAsync();
    putBack = () => (before === null ? restoreSystemBrightnessAsync() : setBrightnessAsync(before));
    await setBrightnessAsync(1);
    return (await getBrightnessAsync()) >= NEARLY_FULL;
  });
  return { forced, release: () => void inTurn(() => putBack()) };
}
