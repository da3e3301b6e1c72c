import type { Measure } from '../measures';
import { roundTo } from '../statistics';
import { meaningfulSize } from '../task/changeRule';

export type Direction = 'worse' | 'better';

/** What can be said of one result, most pressing first. */
export const STANDINGS = [
  /** This one result is far worse than the level before it. Not confirmed. */
  'drop',
  /** A confirmed loss is in force. */
  'changedWorse',
  /** Worse by enough to check again, alone or with the results just before. It may lie inside a wide range. */
  'suspect',
  /** Lower after a long break, in which practice fades. */
  'afterBreak',
  /** A confirmed loss is in force, but the newest results are back near the earlier level. */
  'returning',
  /** This result ends a confirmed loss. */
  'recovered',
  /** Outside the usual range, but by too little to matter. */
  'worse',
  /** Among the first results under another setup, which may shift them a little. */
  'newSetup',
  /** Too few results for a range, or a result that is still marked as learning. */
  'building',
  'learning',
  /** A confirmed gain is in force. */
  'changedBetter',
  'better',
  'usual',
] as const;
export type Standing = (typeof STANDINGS)[number];

/** The lowest and highest scores that count as usual. */
export interface UsualRange {
  low: number;
  high: number;
}

/** A move from one level to another. All figures are rounded as they are shown; `percent` is null from a level of 0. */
export interface Shift {
  direction: Direction;
  from: number;
  now: number;
  /** Of `from`, without a sign. */
  percent: number | null;
  since: number;
  /** `from` and `now` were measured under different setups. */
  acrossSetup: boolean;
}

/** One confirmed change, however many times it deepened. `now` follows the results, and stops when it ends. */
export interface Episode extends Shift {
  pace: 'sudden' | 'gradual';
  /** The furthest that `now` has been from `from`. */
  furthest: number;
  confirmedAt: number;
  /** When the results were first back at `from`, or when a gain was lost. Null while it goes on. */
  recoveredAt: number | null;
}

/** What was known on the day of a result. Later results never alter it. */
export interface Verdict {
  standing: Standing;
  /** The range that the result was held against, from earlier results only. */
  range: UsualRange | null;
  /** Set if this result confirms a change, or that a confirmed loss has deepened. */
  confirmed: Direction | null;
  /** This result raises a mark that needs attention. */
  marked: boolean;
  /** How far it lies below the level before it, for `drop`, `suspect` and `afterBreak`. */
  fall: Shift | null;
}

/** Turns a value into a score, in which higher is always better, and back. */
export const oriented = ({ better }: Measure, value: number): number => (better === 'higher' ? value : 0 - value);

export function shiftOf(measure: Measure, levels: Omit<Shift, 'direction' | 'percent'>): Shift {
  const shown = (level: number) => roundTo(Math.max(0, level), measure.decimals);
  const [from, now] = [shown(levels.from), shown(levels.now)];
  const direction = oriented(measure, now - from) < 0 ? 'worse' : 'better';
  const percent = from > 0 ? Math.round((100 * Math.abs(now - from)) / from) : null;
  return { direction, from, now, percent, since: levels.since, acrossSetup: levels.acrossSetup };
}

/** A shift in meaningful sizes, by which those of different measures compare. */
export const sizesOf = ({ rule }: Measure, { from, now }: Pick<Shift, 'from' | 'now'>): number =>
  Math.abs(now - from) / meaningfulSize(rule, from);

/** A loss of so many meaningful sizes is large: no noise, break, setup or retest excuses it. */
export const LARGE_SIZES = 2;
