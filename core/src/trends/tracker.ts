import type { Measure } from '../measures';
import { mean } from '../statistics';
import {
  changeThreshold,
  directionOf,
  hasMoved,
  referenceOf,
  reinedIn,
  reinedOf,
  RULE,
  usualRange,
  type Direction,
  type Reference,
  type Reined,
  type UsualRange,
} from './rule';

const RUN_LENGTHS = [2, 3, 4];
/** Results in the fixed baseline, and in the recent level that is compared with it. */
export const BASELINE_RESULTS = 8;
const RECOVERY_RESULTS = 3;
/** After so many results without recovery, the new level becomes the usual one. */
const SETTLING_RESULTS = 12;

export type Standing =
  'learning' | 'building' | 'usual' | Direction | 'largeDrop' | 'changed' | 'returning' | 'recovered';

export interface Reading {
  value: number;
  at: number;
}

export interface Change {
  direction: Direction;
  /** Sudden against the usual range, or gradual against the baseline. */
  pace: 'sudden' | 'gradual';
  from: number;
  to: number;
  /** When the first and the last of the agreeing results were taken. */
  startedAt: number;
  confirmedAt: number;
  recoveredAt?: number;
}

export interface Verdict {
  standing: Standing;
  /** The range that the result was held against, from earlier results only. */
  range: UsualRange | null;
  /** The change that is in force, or that this result ends. */
  change?: Change;
}

/** `reference` is the one that stood before the result. */
type Kept = Reading & Reined & { learning: boolean; reference: Reference | null };
const valuesOf = (readings: readonly Reading[]) => readings.map(({ value }) => value);

/** Follows one series under one setup, result by result. A verdict never depends on later results. */
export class Tracker {
  /** Results at the present level. A confirmed change starts it afresh. */
  private kept: Kept[] = [];
  /** The level against which gradual change is judged. */
  private anchor: number | null = null;
  private open: { change: Change; reference: Reference; before: Kept[]; results: number } | null = null;

  constructor(private readonly measure: Measure) {}

  add(reading: Reading, learning: boolean): Verdict {
    const { measure } = this;
    const reference = this.reference();
    const { value, at } = reading;
    this.kept.push({ value, at, learning, reference, reined: reference ? reinedIn(value, reference) : value });
    if (this.kept.length > RULE.noiseWindow) this.kept.shift();
    if (learning) return { standing: 'learning', range: null };

    const confirmed = measure.realChange && (this.confirmSudden() || this.confirmGradual());
    const shift = reference ? value - reference.level : 0;
    const largeDrop =
      !confirmed &&
      reference !== null &&
      directionOf(measure, shift) === 'worse' &&
      Math.abs(shift) >= changeThreshold(measure, reference, 1);

    const ongoing = this.followChange();
    if (ongoing) return largeDrop ? { ...ongoing, standing: 'largeDrop' } : ongoing;
    if (!reference) return { standing: 'building', range: null };
    const range = usualRange(measure, reference);
    if (value >= range.low && value <= range.high) return { standing: 'usual', range };
    return { standing: largeDrop ? 'largeDrop' : directionOf(measure, shift), range };
  }

  /** Learning results serve only until there are enough others. */
  private reference(): Reference | null {
    const settled = this.kept.filter(({ learning }) => !learning);
    return referenceOf(this.measure, settled) ?? referenceOf(this.measure, this.kept);
  }

  private referenceBefore(newest: number): Reference | null {
    return this.kept.at(-newest)?.reference ?? null;
  }

  private confirmSudden(): boolean {
    return RUN_LENGTHS.some((length) => this.confirm('sudden', length, this.referenceBefore(length)));
  }

  private confirmGradual(): boolean {
    const settled = this.kept.filter(({ learning }) => !learning);
    if (settled.length < BASELINE_RESULTS || this.open) return false;
    this.anchor ??= mean(reinedOf(settled.slice(-BASELINE_RESULTS)));
    const earlier = settled.length >= 2 * BASELINE_RESULTS ? this.referenceBefore(BASELINE_RESULTS) : null;
    const baseline = earlier && { level: this.anchor, noise: earlier.noise, count: BASELINE_RESULTS };
    return this.confirm('gradual', BASELINE_RESULTS, baseline);
  }

  private confirm(pace: Change['pace'], length: number, reference: Reference | null): boolean {
    const run = this.kept.slice(-length);
    const [first, last] = [run[0], run.at(-1)];
    if (!reference || !first || !last || first.learning) return false;
    if (!hasMoved(this.measure, reference, valuesOf(run))) return false;

    const to = mean(valuesOf(run));
    const direction = directionOf(this.measure, to - reference.level);
    const isPractice = direction === 'better' && this.measure.risesWithPractice;
    const isOnTheWayBack = direction === 'better' && this.open?.change.direction === 'worse';
    if (isPractice || isOnTheWayBack) return false;

    const change = { direction, pace, from: reference.level, to, startedAt: first.at, confirmedAt: last.at };
    // A further fall is still held against the range from before the first one.
    const former = this.open?.change.direction === direction ? this.open : null;
    const before = former?.before ?? this.kept.slice(0, -length);
    this.open = { change, reference: former?.reference ?? reference, before, results: length - 1 };
    this.kept = run.map((result) => ({ ...result, reined: result.value, reference: null }));
    return true;
  }

  /** While a change is in force the earlier range is held, so that it does not absorb the change. */
  private followChange(): Verdict | null {
    if (!this.open) return null;
    const { change, reference, before } = this.open;
    const range = usualRange(this.measure, reference);
    const recent = this.kept.slice(-RECOVERY_RESULTS);
    const side = Math.sign(change.to - change.from);
    const remaining = valuesOf(recent).map((value) => (value - reference.level) * side);
    const isBack =
      recent.every(({ at }) => at > change.confirmedAt) &&
      mean(remaining) <= reference.noise / 2 &&
      Math.max(...remaining) <= RULE.rangeSds * reference.noise;

    if (isBack) {
      change.recoveredAt = recent.at(-1)?.at;
      this.kept = [
        ...before,
        ...recent.map((back) => ({ ...back, reference, reined: reinedIn(back.value, reference) })),
      ];
      this.open = null;
      return { standing: 'recovered', range, change };
    }
    if (++this.open.results >= SETTLING_RESULTS) {
      this.kept = this.kept.slice(-BASELINE_RESULTS);
      this.anchor = null;
      this.open = null;
    }
    const latest = remaining.at(-1) ?? Infinity;
    const isReturning =
      recent.at(-1)?.at !== change.confirmedAt &&
      latest <= Math.min(RULE.rangeSds * reference.noise, Math.abs(change.to - reference.level) / 2);
    return { standing: isReturning ? 'returning' : 'changed', range, change };
  }
}
