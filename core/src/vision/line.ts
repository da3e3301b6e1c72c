import { seededRandom, shuffled } from '../random';
import { ANY_KEY_GUARD_MS, SAME_KEY_GUARD_MS } from '../tremorGuard';
import { LETTERS, type Letter } from './letters';
import { LETTERS_PER_LINE, type AnswerMode } from './schema';

export type Answer = Letter | 'cannotSee';
/** `next` hands in a full line. Until then every answer can be undone, and nothing tells right from wrong. */
export type Key = Answer | 'undo' | 'next';

export interface KeyPress {
  key: Key;
  by: AnswerMode;
  atMs: number;
}

export interface LineEntry {
  answers: readonly { answer: Answer; by: AnswerMode }[];
  handedIn: boolean;
  lastPress: Pick<KeyPress, 'key' | 'atMs'>;
}

/** A new line, brought up by a touch at `atMs`. */
export const emptyEntry = (atMs: number): LineEntry => ({
  answers: [],
  handedIn: false,
  lastPress: { key: 'next', atMs },
});

export const drawLetters = (seed: number): Letter[] => shuffled(LETTERS, seededRandom(seed)).slice(0, LETTERS_PER_LINE);

export const isFull = (entry: LineEntry): boolean => entry.answers.length === LETTERS_PER_LINE;

export const countCorrect = (entry: LineEntry, letters: readonly Letter[]): number =>
  entry.answers.filter(({ answer }, index) => answer === letters[index]).length;

function isTremor(press: KeyPress, last: LineEntry['lastPress']): boolean {
  // `next` takes turns with other keys on one spot of the screen.
  const sameSpot = press.key === last.key || press.key === 'next' || last.key === 'next';
  return press.atMs - last.atMs < (sameSpot ? SAME_KEY_GUARD_MS : ANY_KEY_GUARD_MS);
}

export function pressKey(entry: LineEntry, press: KeyPress): LineEntry {
  const { key, by } = press;
  if (entry.handedIn || isTremor(press, entry.lastPress)) return entry;
  if (key === 'undo') return { ...entry, answers: entry.answers.slice(0, -1), lastPress: press };
  if (key === 'next') return isFull(entry) ? { ...entry, handedIn: true, lastPress: press } : entry;
  return isFull(entry) ? entry : { ...entry, answers: [...entry.answers, { answer: key, by }], lastPress: press };
}
