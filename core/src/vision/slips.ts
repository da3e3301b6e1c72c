/** How often a reader misses a letter that they can easily see, through tremor or inattention. */
import { sum } from '../statistics';
import type { VisionResult } from './schema';

/** About what one test read from the top gives. */
const ENOUGH_EASY_LETTERS = 150;

export type EasyTally = Pick<VisionResult, 'easyLetters' | 'easySlips'>;

/** A repeat test shows few easy lines, so earlier charts, newest first, make up the number. */
export function slipRate(today: readonly EasyTally[], earlier: readonly EasyTally[]): number {
  let letters = sum(today.map(({ easyLetters = 0 }) => easyLetters));
  let slips = sum(today.map(({ easySlips = 0 }) => easySlips));
  for (const { easyLetters = 0, easySlips = 0 } of earlier) {
    if (letters >= ENOUGH_EASY_LETTERS) break;
    letters += easyLetters;
    slips += easySlips;
  }
  return letters === 0 ? 0 : slips / letters;
}
