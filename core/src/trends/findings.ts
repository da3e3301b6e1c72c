import { DAY_MS } from '../calendar';
import type { Measure, SeriesId } from '../measures';
import { presentValue, RECENT_RESULTS } from './model/state';
import {
  LARGE_SIZES,
  shiftOf,
  sizesOf,
  STANDINGS,
  type Episode,
  type Shift,
  type Standing,
  type UsualRange,
  type Verdict,
} from './verdict';
import type { Run, SeriesWatch } from './watch';

const [DROP, LOSS, ...MILDER] = STANDINGS;

/** What can be said of a series now, most pressing first: its newest result's standing, unless more has happened. */
export const FINDING_KINDS = ['needsHelp', 'unable', DROP, LOSS, 'belowBaseline', 'skipped', ...MILDER] as const;
export type FindingKind = (typeof FINDING_KINDS)[number];

/** The one account of a series that Result, History, the visit summary and the marks share. */
export interface Finding {
  kind: FindingKind;
  measure: Measure;
  seriesId: SeriesId;
  /** The newest result that counts. A same-day repeat counts if it is a drop, or if help is offered for it. */
  latest: { value: number; at: number; range: UsualRange | null; isRepeat: boolean };
  /** The size to tell: an unconfirmed fall in the newest result, or else the episode in force. */
  shift: Shift | null;
  /** The newest episode, which may have ended long ago. */
  episode: Episode | null;
  /** The last three results against the first baseline, once they all come after it. */
  sinceBaseline: Shift | null;
  /** Since when and how often, for `needsHelp`, `unable` and `skipped`. */
  run: Run | null;
  /** The meaningful size is this app's own choice. */
  unvalidated: boolean;
}

export type Latest = Verdict & { value: number; at: number; isRepeat: boolean };

function sinceBaselineOf(measure: Measure, { state }: SeriesWatch): Shift | null {
  const { baseline, recent, results, early } = state;
  if (early || results < baseline.results + RECENT_RESULTS) return null;
  const acrossSetup = recent.some(({ setupKey }) => setupKey !== baseline.setupKey);
  const now = presentValue(state, baseline.since);
  return shiftOf(measure, { from: baseline.value, now, since: baseline.since, acrossSetup });
}

/** A loss, or what may be one. Nothing reassuring may be said beside it. */
export const isConcern = ({ kind }: Pick<Finding, 'kind'>): boolean =>
  FINDING_KINDS.indexOf(kind) < FINDING_KINDS.indexOf('recovered');

/** A usual range follows a slow decline down, so the first baseline has the last word. */
function standingOrBaseline(measure: Measure, kind: Standing, sinceBaseline: Shift | null): FindingKind {
  if (isConcern({ kind }) || sinceBaseline?.direction !== 'worse') return kind;
  return sizesOf(measure, sinceBaseline) >= (sinceBaseline.acrossSetup ? LARGE_SIZES : 1) ? 'belowBaseline' : kind;
}

/** For so long it is still news that a hand or eye can no longer be tested. */
const GIVEN_UP_AFTER_DAYS = 90;

export function findingOf(
  { measure, seriesId, watch }: { measure: Measure; seriesId: SeriesId; watch: SeriesWatch },
  { standing, fall, value, at, range, isRepeat }: Latest,
  unable: Run | null,
): Finding | null {
  const { skipped } = watch;
  if (skipped?.isForGood && skipped.at - skipped.since > GIVEN_UP_AFTER_DAYS * DAY_MS) return null;
  const sinceBaseline = sinceBaselineOf(measure, watch);
  const episode = watch.state.change?.episode ?? null;
  const runs = [
    ['needsHelp', watch.high],
    ['unable', unable],
    ['skipped', watch.skipped],
  ] as const;
  const [kind, run] = runs.find(([, happening]) => happening) ?? [
    standingOrBaseline(measure, standing, sinceBaseline),
    null,
  ];
  const inForce = episode?.recoveredAt === null ? episode : null;
  return {
    kind,
    measure,
    seriesId,
    latest: { value, at, range, isRepeat },
    shift: kind === 'belowBaseline' ? sinceBaseline : (fall ?? inForce),
    episode,
    sinceBaseline,
    run: run && { since: run.since, count: run.count },
    unvalidated: measure.rule.source !== 'published',
  };
}

const sizes = ({ measure, shift }: Finding) => (shift ? sizesOf(measure, shift) : 0);

/** Of two findings of one kind, the larger comes first. */
export const mostPressingFirst = (a: Finding, b: Finding): number =>
  FINDING_KINDS.indexOf(a.kind) - FINDING_KINDS.indexOf(b.kind) || sizes(b) - sizes(a);
