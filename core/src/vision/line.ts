import { seededRandom, shuffled } from '../random';
import { ANY_KEY_GUARD_MS, SAME_KEY_GUARD_MS } from '../tremorGuard';
import { LETTERS, type Letter } from './letters';
import { LETTERS_PER_LINE, type AnswerMode } from './schema';

export type Answer = Letter | 'cannotSee';
/** `next` hands in a full line. Until then every answer can be undone, and nothing tells right from wrong. */
export type Key = Answer | 'cannotSeeAny' | 'undo' | 'next';

export interface KeyPress {
  key: Key;
  by: AnswerMode;
  atMs: number;
}

export interface LineEntry {
  answers: readonly { answer: Answer; by: AnswerMode; atMs: number }[];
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

/** These take turns with other keys on one spot of the screen. */
const sharesSpot = (key: Key) => key === 'next' || key === 'cannotSeeAny';

function isTremor(press: KeyPress, last: LineEntry['lastPress']): boolean {
  const sameSpot = press.key === last.key || sharesSpot(press.key) || sharesSpot(last.key);
  return press.atMs - last.atMs < (sameSpot ? SAME_KEY_GUARD_MS : ANY_KEY_GUARD_MS);
}

export function pressKey(entry: LineEntry, press: KeyPress): LineEntry {
  const { key, by } = press;
  if (entry.handedIn || isTremor(press, entry.lastPress)) return entry;
  const { answers } = entry;
  if (key === 'undo') {
    const before = answers.filter(({ atMs }) => atMs !== answers.at(-1)?.atMs);
    return { ...entry, answers: before, lastPress: press };
  }
  if (key === 'next') return isFull(entry) ? { ...entry, handedIn: true, lastPress: press } : entry;
  if (isFull(entry)) return entry;
  const given = key === 'cannotSeeAny' ? Array<Answer>(LETTERS_PER_LINE - answers.length).fill('cannotSee') : [key];
  return {
    ...entry,
    answers: [...answers, ...given.map((answer) => ({ answer, by, atMs: press.atMs }))],
    lastPress: press,
  };
}
