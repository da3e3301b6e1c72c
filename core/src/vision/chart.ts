/**
 * The procedure for one chart (one eye at one contrast):
 * 1. Start at the top the first time, and later two lines above the last score.
 * 2. Move up until a line has 4 or more correct, and credit the lines above it.
 * 3. Go down from there, counting correct letters, and stop after a line with fewer than 2.
 */
import { clamp } from '../statistics';
import { LETTERS_PER_LINE } from './schema';

const LINES_ABOVE_LAST_SCORE = 2;
const MIN_CORRECT_TO_CREDIT = 4;
const MIN_CORRECT_TO_GO_ON = 2;

export interface ChartScore {
  correctLetters: number;
  /** The reader would have gone on to a smaller line. */
  ranOutOfLines: boolean;
}

/** Correct letters on each line read so far, by line. */
export type LineScores = Readonly<Partial<Record<number, number>>>;

export function startLine(lastScore: number | undefined, linesShown: number): number {
  if (lastScore === undefined) return 0;
  return clamp(Math.round(lastScore / LETTERS_PER_LINE) - LINES_ABOVE_LAST_SCORE, 0, linesShown - 1);
}

/** The line to show next, or the score once the chart is over. */
export function chartStep(scores: LineScores, start: number, linesShown: number): { line: number } | ChartScore {
  let anchor = start;
  for (; anchor > 0; anchor--) {
    const correct = scores[anchor];
    if (correct === undefined) return { line: anchor };
    if (correct >= MIN_CORRECT_TO_CREDIT) break;
  }

  let correctLetters = anchor * LETTERS_PER_LINE;
  for (let line = anchor; line < linesShown; line++) {
    const correct = scores[line];
    if (correct === undefined) return { line };
    correctLetters += correct;
    if (correct < MIN_CORRECT_TO_GO_ON) return { correctLetters, ranOutOfLines: false };
  }
  return { correctLetters, ranOutOfLines: true };
}
