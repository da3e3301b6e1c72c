import type { Measure, SeriesId } from '../measures';
import type { MeasureTrend, TrendPoint } from './trend';

/** What can be said of one result, most pressing first. */
export const FINDINGS = [
  'largeDrop',
  'changedWorse',
  'changedBetter',
  'returning',
  'recovered',
  'worse',
  'better',
  'usual',
  'building',
  'learning',
] as const;
export type Finding = (typeof FINDINGS)[number];

export function findingOf({ standing, change }: TrendPoint): Finding {
  if (standing !== 'changed') return standing;
  return change?.direction === 'better' ? 'changedBetter' : 'changedWorse';
}

/** A task's lead measure, and any other with a published size of change. The rest follow from these. */
export const mainTrends = (trends: readonly MeasureTrend[]): MeasureTrend[] =>
  trends.filter(({ measure }, index) => index === 0 || measure.realChange);

export interface Headline {
  finding: Finding;
  /** When the newest result that counts was taken. */
  at: number;
  /** The series that the finding is about. */
  subjects: { measure: Measure; seriesId: SeriesId; point: TrendPoint }[];
}

/** The most pressing thing to say of a task now. A change stays in force while its hand or eye is skipped. */
export function headlineOf(trends: readonly MeasureTrend[]): Headline | null {
  const newest = mainTrends(trends).flatMap(({ measure, series }) =>
    series.flatMap(({ id, points }) => points.slice(-1).map((point) => ({ measure, seriesId: id, point }))),
  );
  const at = Math.max(...newest.map(({ point }) => point.at));
  const current = newest.filter(({ point }) => point.at === at || point.standing === 'changed');
  const finding = FINDINGS.find((candidate) => current.some(({ point }) => findingOf(point) === candidate));
  return finding ? { finding, at, subjects: current.filter(({ point }) => findingOf(point) === finding) } : null;
}
