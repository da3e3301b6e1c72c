import { Vibration } from 'react-native';
import endSound from '../../../assets/sounds/end.wav';
import halfwaySound from '../../../assets/sounds/halfway.wav';
import startSound from '../../../assets/sounds/start.wav';
import { loadSound, type Sound } from './cueOutput';

export const CUES = ['start', 'halfway', 'end'] as const;
type Cue = (typeof CUES)[number];

const SOUNDS = { start: startSound, halfway: halfwaySound, end: endSound };
const PULSES = { start: 1, halfway: 2, end: 3 };
const PULSE_MS = 400;
const PULSE_EVERY_MS = 700;
const LOAD_WITHIN_MS = 8000;

// Kept for the app's life: the end cue outlasts the screen that plays it.
const sounds: Partial<Record<Cue, Sound>> = {};
const soundOf = (cue: Cue) => (sounds[cue] ??= loadSound(SOUNDS[cue]));

export const loadCues = (): void => CUES.forEach(soundOf);

/** Call it in a tap. Tells whether all three will sound. */
export function unlockCues(): Promise<boolean> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(false), LOAD_WITHIN_MS);
    void Promise.allSettled(CUES.map((cue) => soundOf(cue).unlock())).then((outcomes) => {
      clearTimeout(timer);
      resolve(outcomes.every(({ status }) => status === 'fulfilled'));
    });
  });
}

export function playCue(cue: Cue): void {
  // The platforms read vibration patterns differently, so each pulse is its own call.
  for (let pulse = 0; pulse < PULSES[cue]; pulse++)
    setTimeout(() => Vibration.vibrate(PULSE_MS), pulse * PULSE_EVERY_MS);
  // A sound that cannot play was reported at Start.
  soundOf(cue)
    .play()
    .catch(() => undefined);
}
