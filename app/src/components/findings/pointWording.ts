import type { Measure } from '@ms-monitoring/core/measures';
import type { Point, SeriesCourse } from '@ms-monitoring/core/trends/course';
import { t } from '../../locales/i18n';
import { valueText } from '../../utils/wording';
import { contextText } from '../charts/wording';

const CALM = ['usual', 'better', 'changedBetter', 'recovered', 'building', 'learning', 'newSetup'];

function standingText({ standing, value, range }: Point): string {
  if (standing !== 'worse' && standing !== 'better') return t(`chart.standings.${standing}`);
  return t(range && value > range.high ? 'chart.standings.above' : 'chart.standings.below');
}

/** What was known on the day of a result. While its task has a concern, nothing calm is said of the newest. */
export function pointNotes(measure: Measure, series: SeriesCourse, point: Point, hasConcern: boolean): string[] {
  const nextAt = series.points[series.points.indexOf(point) + 1]?.at ?? Infinity;
  const laterDrop = series.repeatDrops.findLast(({ at }) => point.at <= at && at < nextAt);
  if (laterDrop) return [t('chart.laterThatDay', { value: valueText(measure, laterDrop.value) })];
  if (point.value >= (measure.rule.helpFrom ?? Infinity)) return [t('chart.standings.needsHelp')];
  return hasConcern && nextAt === Infinity && CALM.includes(point.standing) ? [] : [standingText(point)];
}

/** What was different on the day. */
export const remarksOf = ({ breakBefore, session }: Point): string[] =>
  [breakBefore && t(`chart.breaks.${breakBefore}`), contextText(session)].flatMap((remark) => remark || []);
