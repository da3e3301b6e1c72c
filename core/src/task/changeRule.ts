/** How change is read in one measure. docs/reading-change.md explains the numbers. */
export interface ChangeRule {
  /** A meaningful change is so many points, or this fraction of the level if that is more. */
  size: { points: number; fraction?: number };
  /** Who chose the size. With `none` it only scales the usual range, and no change is ever confirmed or marked. */
  source: 'published' | 'ours' | 'none';
  /** The SD of one result in a typical person, in meaningful sizes. It serves until their own is known. */
  noise: number;
  /** One result alone is marked from so many meaningful sizes. */
  dropFrom: number;
  /** For so many days after a large single drop, another like it waits for a retest before it is marked. */
  sameDropDays?: number;
  /** The share of a first score that practice typically adds. With any, a gain is never confirmed. */
  practice?: number;
  /** From this score on help is offered, whatever the earlier scores were. */
  helpFrom?: number;
}

export const meaningfulSize = ({ size: { points, fraction = 0 } }: ChangeRule, level: number): number =>
  Math.max(points, fraction * Math.abs(level));
