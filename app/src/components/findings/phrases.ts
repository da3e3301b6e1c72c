import { DAY_MS } from '@ms-monitoring/core/calendar';
import type { Measure, SeriesId } from '@ms-monitoring/core/measures';
import { shiftOf, type Episode, type Shift } from '@ms-monitoring/core/trends/verdict';
import { t } from '../../locales/i18n';
import { formatInstant } from '../../utils/format';
import { valueText } from '../../utils/wording';
import { numberText } from '../charts/wording';
import { subjectName } from './names';

const YEAR_NEEDED_AFTER_MS = 300 * DAY_MS;

interface Subject {
  measure: Measure;
  seriesId: SeriesId;
}

type Levels = Pick<Shift, 'from' | 'now'>;

export const dateText = (at: number, timeZone: string): string =>
  formatInstant(at, Date.now() - at > YEAR_NEEDED_AFTER_MS ? 'medium' : 'short', timeZone);

export const sentence = (text: string): string => t('findings.facts.sentence', { text });

export const levelsOf = (measure: Measure, { from, now }: Levels) => ({
  from: numberText(measure, from),
  now: valueText(measure, now),
});

/** "Walking down 32% since 11 Sept". Every screen gets the size and date of a change from here. */
export function shiftTitle(
  { measure, seriesId }: Subject,
  { from, now, percent, since, end = since }: Levels & Pick<Shift, 'percent' | 'since'> & { end?: number },
  form: 'since' | 'on' | 'recovered' | 'over',
  timeZone: string,
): string {
  // A questionnaire's scale has no true zero, so a share of its score would mean nothing.
  const inUnits = percent === null || measure.unit === 'points';
  return t(`findings.${form}.${now < from ? 'down' : 'up'}`, {
    subject: subjectName(measure, seriesId),
    size: inUnits ? valueText(measure, Math.abs(now - from)) : t('findings.percent', { percent }),
    date: dateText(since, timeZone),
    end: dateText(end, timeZone),
  });
}

export const scoreTitle = ({ measure, seriesId }: Subject, value: number, form: 'needsHelp' | 'reached'): string =>
  t(`findings.${form}`, {
    subject: subjectName(measure, seriesId),
    value: numberText(measure, value),
    highest: numberText(measure, measure.highest ?? value),
  });

export interface Words {
  title: string;
  /** Whole sentences. */
  facts: string[];
}

export const setupFacts = ({ acrossSetup }: Pick<Shift, 'acrossSetup'>): string[] =>
  acrossSetup ? [t('findings.facts.acrossSetup')] : [];

/** One that goes on has the size of the latest results, and one that is over the furthest that it went. */
export function episodeWords(subject: Subject, episode: Episode, timeZone: string): Words {
  const { recoveredAt, direction, pace, confirmedAt } = episode;
  if (recoveredAt === null) {
    return {
      title: shiftTitle(subject, episode, 'since', timeZone),
      facts: [
        t('findings.facts.levels', levelsOf(subject.measure, episode)),
        t(`findings.facts.${direction === 'worse' ? pace : 'sudden'}`, { date: dateText(confirmedAt, timeZone) }),
        ...setupFacts(episode),
      ],
    };
  }
  const furthest = { ...shiftOf(subject.measure, { ...episode, now: episode.furthest }), end: recoveredAt };
  return {
    title: shiftTitle(subject, furthest, direction === 'worse' ? 'recovered' : 'over', timeZone),
    facts: [t('findings.facts.levels', levelsOf(subject.measure, furthest))],
  };
}

export const dropWords = (subject: Subject, fall: Shift, timeZone: string, form: 'since' | 'on' = 'since'): Words => ({
  title: shiftTitle(subject, fall, form, timeZone),
  facts: [
    t('findings.facts.against', levelsOf(subject.measure, fall)),
    t('findings.facts.unconfirmed'),
    ...setupFacts(fall),
  ],
});
