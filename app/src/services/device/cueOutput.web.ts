import type { Sound } from './cueOutput';

export const CAN_VIBRATE = 'vibrate' in navigator;

/** expo-audio hides a refusal, so this uses the element itself. On web an asset is its address. */
export function loadSound(address: string): Sound {
  const audio = new Audio(address);
  function play(muted: boolean) {
    if (audio.error) audio.load();
    audio.muted = muted;
    audio.currentTime = 0;
    return audio.play();
  }
  return {
    // Safari lets an element play by itself only once it has played in a tap.
    unlock: () => play(true).then(() => void (audio.muted && audio.pause())),
    play: () => play(false),
  };
}
