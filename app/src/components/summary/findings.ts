import { MOOD_HELP_FROM } from '@ms-monitoring/core/questionnaire/schema';
import type { Session } from '@ms-monitoring/core/session/schema';
import type { TaskType } from '@ms-monitoring/core/tasks';
import { attentionEvents } from '@ms-monitoring/core/trends/attention';
import { changesWithin, within, type Period } from '@ms-monitoring/core/trends/period';
import type { MeasureTrend } from '@ms-monitoring/core/trends/trend';
import { formatInstant } from '../../utils/format';
import { t } from '../../locales/i18n';
import { flagText, reasonText } from '../../utils/wording';
import { changeText, subjectText } from '../charts/wording';

export interface SummaryLine {
  subject: string;
  text: string;
}

/** Each distinct text once, with how often it came, the commonest first. */
export function tally(texts: readonly string[]): string {
  const counts = new Map<string, number>();
  for (const text of texts) counts.set(text, (counts.get(text) ?? 0) + 1);
  return [...counts]
    .sort((a, b) => b[1] - a[1])
    .map(([text, count]) => t('summary.times', { what: text.replace(/\.$/, ''), count }))
    .join(', ');
}

/** Changes that have not gone back come first, then the newest. */
export function changeLines(trends: readonly MeasureTrend[], period: Period): SummaryLine[] {
  const lines = trends
    .flatMap(({ measure, series }) =>
      series.flatMap(({ id, changes }) => changesWithin(period, changes).map((change) => ({ measure, id, change }))),
    )
    .sort(
      (a, b) =>
        Number('recoveredAt' in a.change) - Number('recoveredAt' in b.change) ||
        b.change.confirmedAt - a.change.confirmedAt,
    )
    .map(({ measure, id, change }) => ({
      subject: subjectText(measure, id),
      text: changeText(measure, change, period.timeZone),
    }));
  return lines.length > 0 ? lines : [{ subject: t('history.changes'), text: t('summary.noChanges') }];
}

export function eventLines(taskType: TaskType, sessions: readonly Session[], period: Period): SummaryLine[] {
  const events = attentionEvents(taskType, sessions, period.timeZone).map(({ kind, to }) => ({ kind, at: to }));
  return (['highMood', 'largeDrop', 'repeatedlyUnable', 'newAid'] as const).flatMap((kind) => {
    const times = new Set(within(period, events).flatMap((event) => (event.kind === kind ? event.at : [])));
    if (times.size === 0) return [];
    const date = formatInstant(Math.max(...times), 'medium', period.timeZone);
    const text = t(`summary.events.${kind}`, { count: times.size, date, from: MOOD_HELP_FROM });
    return { subject: t(`tasks.${taskType}`), text };
  });
}

/** Why attempts gave no score, and the quality notes on those that did. */
export const qualityText = (sessions: readonly Session[]): string =>
  tally(sessions.flatMap(({ reason, flags }) => (reason ? reasonText(reason) : flags.map(flagText))));
