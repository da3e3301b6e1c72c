/** How far one setup shifts the scores, learnt from the first results under it. */
export interface Offset {
  setupKey: string;
  shift: number;
  /** The results that it was learnt from, and the sum of their distances from the level. */
  results: number;
  total: number;
}

const LEARNT_FROM_RESULTS = 3;
/** A setup explains a step of less than so many meaningful sizes, and for a low scorer less than this share. */
const EXCUSED = { sizes: 1.5, shareOfLevel: 0.5 };
const REMEMBERED_SETUPS = 6;

export const firstOffsets = (setupKey: string): Offset[] => [
  { setupKey, shift: 0, results: LEARNT_FROM_RESULTS, total: 0 },
];

/**
 * `offsets` has the latest setup first, and `level` is what was expected of the score. An excused score has gone
 * into its setup's shift, and says nothing about the level. A step too large to excuse is not excused in part either.
 */
export function withSetup(offsets: readonly Offset[], setupKey: string, score: number, level: number, size: number) {
  const distance = score - level;
  const others = offsets.filter((offset) => offset.setupKey !== setupKey);
  const before = others[0]?.shift ?? 0;
  const known = offsets.find((offset) => offset.setupKey === setupKey);
  const offset = { ...(known ?? { setupKey, shift: before, results: 0, total: 0 }) };
  const isSmall = (step: number) =>
    Math.abs(step) < Math.min(EXCUSED.sizes * size, EXCUSED.shareOfLevel * Math.abs(level));

  let excused = false;
  if (offset.results < LEARNT_FROM_RESULTS) {
    offset.results += 1;
    offset.total += distance;
    const mean = offset.total / offset.results;
    const isExcusable = isSmall(mean - before) && isSmall(Math.min(0, mean));
    excused = isExcusable && isSmall(distance - offset.shift);
    if (excused) offset.shift = mean;
    else if (!isExcusable) offset.shift = before;
  }
  return { offsets: [offset, ...others].slice(0, REMEMBERED_SETUPS), shift: offset.shift, excused };
}
