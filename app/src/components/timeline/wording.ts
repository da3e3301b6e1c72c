import type { CareEvent } from '@ms-monitoring/core/reports/event';
import { kindOfEvent, type TimelineEntry } from '@ms-monitoring/core/reports/timeline';
import { t } from '../../locales/i18n';
import { formatDay, formatNumber } from '../../utils/format';
import { circumstancesText, symptomsText } from '../reports/wording';

/** An event without its date: "Started ocrelizumab". */
export function eventText(event: CareEvent): string {
  if ('name' in event) return t(`timeline.${event.kind}`, { name: event.name });
  if (event.kind === 'edss') return t('timeline.edss', { score: formatNumber(event.score, 1) });
  if (event.kind === 'steroidCourse' && event.lastDay) {
    return t('timeline.steroidsUntil', { date: formatDay(event.lastDay) });
  }
  return t(`timeline.kinds.${kindOfEvent(event)}`);
}

/** What the entry's icon stands for. */
export function kindLabel(entry: TimelineEntry): string {
  if (entry.kind === 'treatmentStarted') return t('timeline.treatment');
  return 'event' in entry || 'report' in entry ? t(`timeline.kinds.${entry.kind}`) : t(`contextTags.${entry.kind}`);
}

/** The entry in one line, without its date. */
export function entryText(entry: TimelineEntry): string {
  if ('report' in entry) return t('timeline.reported', { symptoms: symptomsText(entry.report) });
  return 'event' in entry ? eventText(entry.event) : kindLabel(entry);
}

/** Further lines: what else was said, and by whom. */
export function entryDetails(entry: TimelineEntry): string[] {
  if ('report' in entry) {
    const { note } = entry.report;
    return [circumstancesText(entry.report), ...(note ? [t('symptoms.quoted', { text: note })] : [])];
  }
  if (!('event' in entry)) return [t('timeline.notedWithTest')];
  const { event } = entry;
  const term = event.kind === 'episode' ? event.judgement : event.kind === 'edss' && event.kind;
  return [...(term ? [t(`timeline.meanings.${term}`)] : []), t('timeline.enteredBy', { name: event.authorName })];
}
