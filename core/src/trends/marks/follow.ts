import type { Mark } from '../../api/marks';
import { LARGE_SIZES, shiftOf, sizesOf, type Shift } from '../verdict';
import type { Observation } from '../watch';

export interface RaisedMark {
  mark: Mark;
  /** When the session that raised it was taken. */
  at: number;
  /** Its size in meaningful sizes, or 0 if it has none. For a drop, that of its deepest result. */
  sizes: number;
  /** A drop's mark follows the newest result, and goes back to this once it is over. */
  deepest?: Pick<Mark, 'from' | 'now' | 'percent' | 'since'>;
}

export const iso = (at: number): string => new Date(at).toISOString();

export const shiftFacts = ({ from, now, percent, since, acrossSetup }: Shift) => ({
  from,
  now,
  percent,
  since: iso(since),
  acrossSetup,
});

export const isRetirable = ({ mark, sizes }: RaisedMark): boolean => mark.kind === 'largeDrop' && sizes < LARGE_SIZES;

function followDrop(raised: RaisedMark, seen: Observation, at: number): boolean {
  if (seen.kind === 'skipped' || !seen.verdict) return true;
  const { mark } = raised;
  const { measure, value, verdict } = seen;
  if (verdict.confirmed === 'worse') return false;
  if (verdict.fall) {
    const sizes = sizesOf(measure, verdict.fall);
    raised.deepest ??= { from: mark.from, now: mark.now, percent: mark.percent, since: mark.since };
    if (sizes > raised.sizes) Object.assign(raised, { sizes, deepest: shiftFacts(verdict.fall) });
    Object.assign(mark, shiftFacts(verdict.fall));
    return true;
  }
  const remaining = shiftOf(measure, { from: mark.from ?? value, now: value, since: at, acrossSetup: false });
  if (verdict.standing === 'worse' || (remaining.direction === 'worse' && sizesOf(measure, remaining) >= 1))
    return true;
  Object.assign(mark, raised.deepest, { endedAt: iso(at) });
  return !isRetirable(raised);
}

function followEpisode(raised: RaisedMark, { measure, watch }: Observation): boolean {
  const episode = watch.state.change?.episode;
  // A gain that a loss has replaced is no longer good news.
  if (!episode || iso(episode.since) !== raised.mark.since) return raised.mark.kind !== 'improved';
  const { recoveredAt, furthest } = episode;
  const shift = recoveredAt === null ? episode : shiftOf(measure, { ...episode, now: furthest });
  Object.assign(raised.mark, shiftFacts(shift), { endedAt: recoveredAt === null ? null : iso(recoveredAt) });
  raised.sizes = sizesOf(measure, shift);
  return true;
}

/** Brings a series' unended mark up to date with its newest session. False if that retires the mark. */
export function follow(raised: RaisedMark, seen: Observation, at: number): boolean {
  const { mark } = raised;
  if (mark.kind === 'largeDrop') return followDrop(raised, seen, at);
  if (mark.kind === 'confirmedChange' || mark.kind === 'improved') return followEpisode(raised, seen);
  const run = mark.kind === 'highMood' ? seen.watch.high : seen.watch.skipped;
  if (run) mark.count = run.count;
  else mark.endedAt = iso(at);
  return true;
}
