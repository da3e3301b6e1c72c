import type { Key } from './line';

const MIN_CONFIDENCE = 0.5;
const MIN_LEAD_OVER_RIVAL = 0.2;

/** One of a recogniser's guesses, best first. A confidence of 0 or less means that it gave none. */
export interface Guess {
  transcript: string;
  confidence: number;
}

/** The one language whose letter names and commands are understood. */
export const SPOKEN_LANGUAGE = 'en';

// Words that people say for other reasons ("and", "okay", "yes", "we") are left out, although recognisers confuse them
// with letters.
const PHRASES: Record<Key, string[]> = {
  C: ['c', 'see', 'sea', 'cee', 'charlie'],
  D: ['d', 'dee', 'delta'],
  H: ['h', 'aitch', 'haitch', 'hotel'],
  K: ['k', 'kay', 'kilo'],
  N: ['n', 'en', 'november'],
  O: ['o', 'oh', 'owe', 'oscar'],
  R: ['r', 'are', 'ar', 'romeo'],
  S: ['s', 'es', 'ess', 'sierra'],
  V: ['v', 'vee', 'victor'],
  Z: ['z', 'zed', 'zee', 'zulu'],
  cannotSee: ['cant see', 'cannot see', 'can not see', 'i cant see', 'cant see it', 'i cant see it', 'pass'],
  cannotSeeAny: ['cant see any', 'i cant see any', 'cannot see any', 'i cant see anything'],
  undo: ['undo', 'go back'],
  next: ['next', 'next line'],
};

const KEYS = Object.keys(PHRASES) as Key[];
const keyOfPhrase = (phrase: string) => KEYS.find((key) => PHRASES[key].includes(phrase)) ?? null;

function parse(transcript: string): Key | null {
  const phrase = transcript
    .toLowerCase()
    .replace(/['’]/g, '')
    .replace(/[\s.,!?-]+/g, ' ')
    .trim()
    .replace(/^(the )?letter /, '');
  const [letter, example, ...rest] = phrase.split(/ (?:for|as in) /).map(keyOfPhrase);
  // "D for delta" must name one letter twice.
  return rest.length === 0 && (example === undefined || example === letter) ? (letter ?? null) : null;
}

/** The one letter or command that was said, or null if there is any doubt: the patient is then asked again. */
export function understandSpeech([best, ...others]: readonly Guess[]): Key | null {
  if (!best) return null;
  const key = parse(best.transcript);
  const isRated = best.confidence > 0;
  if (isRated && best.confidence < MIN_CONFIDENCE) return null;

  const hasRival = others.some(({ transcript, confidence }) => {
    const other = parse(transcript);
    return other !== null && other !== key && (!isRated || best.confidence - confidence < MIN_LEAD_OVER_RIVAL);
  });
  return hasRival ? null : key;
}

/** Given to the recogniser as words to expect. */
export const EXPECTED_SPEECH: readonly string[] = Object.values(PHRASES).flat();
