import type { Measure, SeriesId } from '@ms-monitoring/core/measures';
import type { Session } from '@ms-monitoring/core/session/schema';
import { definitionOf, type TaskType } from '@ms-monitoring/core/tasks';
import { t, textsOf } from '../../locales/i18n';
import { isKeyOf } from '../../utils/wording';

/** "Left hand", "Right eye", "Worry", or the task where it has one series. */
export function seriesName(taskType: TaskType, id: SeriesId): string {
  if (id === 'all') return t(`tasks.${taskType}`);
  return definitionOf(taskType).seriesOnSide && isKeyOf(textsOf('hands'), id) ? t(`hands.${id}`) : t(`series.${id}`);
}

/** The side of a hand that a session stores as dominant or not. */
export const handName = ({ taskType, conditions }: Session, id: SeriesId): string =>
  t(definitionOf(taskType).seriesOnSide?.('left', conditions) === id ? 'hands.left' : 'hands.right');

/** What a finding is about, in the fewest words that tell it from any other. */
export function subjectName({ id, taskType }: Measure, seriesId: SeriesId): string {
  const series = seriesName(taskType, seriesId);
  return isKeyOf(textsOf('subjects'), id) ? t(`subjects.${id}`, { series }) : series;
}
