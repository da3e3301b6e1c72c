import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { Vibration } from 'react-native';
import endSound from '../../../assets/sounds/end.wav';
import halfwaySound from '../../../assets/sounds/halfway.wav';
import startSound from '../../../assets/sounds/start.wav';

export const CUES = ['start', 'halfway', 'end'] as const;
export type Cue = (typeof CUES)[number];

const SOUNDS = { start: startSound, halfway: halfwaySound, end: endSound };
const PULSES = { start: 1, halfway: 2, end: 3 };
const PULSE_MS = 400;
const PULSE_EVERY_MS = 700;

// Kept for the app's life: the end cue outlasts the screen that plays it.
const players: Partial<Record<Cue, AudioPlayer>> = {};

/** Loads the sounds ahead of time, and lets them through the silent switch. */
export function prepareCues(): void {
  for (const cue of CUES) players[cue] ??= createAudioPlayer(SOUNDS[cue]);
  setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' }).catch(() => undefined);
}

export function playCue(cue: Cue): void {
  // The platforms read vibration patterns differently, so each pulse is its own call.
  for (let pulse = 0; pulse < PULSES[cue]; pulse++)
    setTimeout(() => Vibration.vibrate(PULSE_MS), pulse * PULSE_EVERY_MS);
  const player = players[cue];
  // If the sound fails, the vibration still marks the moment.
  player
    ?.seekTo(0)
    .then(() => player.play())
    .catch(() => undefined);
}
