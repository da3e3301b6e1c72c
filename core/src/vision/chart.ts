/**
 * The procedure for one chart (one eye at one contrast):
 * 1. Start at the top the first time, and later two lines above the last score.
 * 2. Move up until a line has 4 or more correct, three lines at a time while they cannot be read at all.
 * 3. Go down from there, counting correct letters, and stop after a line with fewer than 2.
 * 4. Credit the lines above. The reader's usual slips are taken off that when the test is over (slips.ts).
 */
import { clamp, sum } from '../statistics';
import { LETTERS_PER_LINE } from './schema';

const LINES_ABOVE_LAST_SCORE = 2;
const MIN_CORRECT_TO_CREDIT = 4;
const MIN_CORRECT_TO_GO_ON = 2;
const LINES_UP_FROM_UNSEEN = 3;
/** Letters twice the size of those that stopped the reader are not missed for want of sight. */
const EASY_LINES_ABOVE_STOP = 3;

interface ChartScore {
  /** Includes all of `creditedLetters`. */
  correctLetters: number;
  creditedLetters: number;
  easyLetters: number;
  easySlips: number;
  /** The reader would have gone on to a smaller line. */
  ranOutOfLines: boolean;
}

/** Correct letters on each line read so far, by line. */
export type LineScores = Readonly<Partial<Record<number, number>>>;

export function startLine(lastScore: number | undefined, linesShown: number): number {
  if (lastScore === undefined) return 0;
  return clamp(Math.round(lastScore / LETTERS_PER_LINE) - LINES_ABOVE_LAST_SCORE, 0, linesShown - 1);
}

/** `read` holds the correct letters on each line from `anchor` down. */
function chartScore(anchor: number, read: number[], ranOutOfLines: boolean): ChartScore {
  const creditedLetters = anchor * LETTERS_PER_LINE;
  const easy = read.slice(0, -EASY_LINES_ABOVE_STOP);
  const easyLetters = easy.length * LETTERS_PER_LINE;
  const easySlips = easyLetters - sum(easy);
  return { correctLetters: creditedLetters + sum(read), creditedLetters, easyLetters, easySlips, ranOutOfLines };
}

/** The line to show next, or the score once the chart is over. */
export function chartStep(scores: LineScores, start: number, linesShown: number): { line: number } | ChartScore {
  let anchor = start;
  while (anchor > 0) {
    const correct = scores[anchor];
    if (correct === undefined) return { line: anchor };
    if (correct >= MIN_CORRECT_TO_CREDIT) break;
    anchor = Math.max(0, anchor - (correct < MIN_CORRECT_TO_GO_ON ? LINES_UP_FROM_UNSEEN : 1));
  }

  const read: number[] = [];
  for (let line = anchor; line < linesShown; line++) {
    const correct = scores[line];
    if (correct === undefined) return { line };
    read.push(correct);
    if (correct < MIN_CORRECT_TO_GO_ON) return chartScore(anchor, read, false);
  }
  return chartScore(anchor, read, true);
}
