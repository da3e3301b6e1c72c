import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

export interface Sound {
  /** Call it in a tap. Rejects if the sound could not be played later. */
  unlock: () => Promise<void>;
  play: () => Promise<void>;
}

export const CAN_VIBRATE = !(Platform.OS === 'ios' && Platform.isPad);

export function loadSound(asset: number): Sound {
  const player = createAudioPlayer(asset);
  const unlock = () => setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
  // For practice, which comes before Start.
  unlock().catch(() => undefined);
  return { unlock, play: () => player.seekTo(0).then(() => player.play()) };
}
