import type { Mark } from '@ms-monitoring/core/api/marks';
import { MEASURES } from '@ms-monitoring/core/measures';
import { t } from '../../locales/i18n';
import { seriesName } from './names';
import { dateText, levelsOf, scoreTitle, setupFacts, shiftTitle } from './phrases';

const measureOf = ({ measureId }: Mark) => MEASURES.find(({ id }) => id === measureId);

/** A mark in one line, in the words of the finding behind it. */
export function markText(mark: Mark, timeZone: string): string {
  const { kind, taskType, percent } = mark;
  const [measure, seriesId] = [measureOf(mark), mark.seriesId ?? 'all'];
  const [since, end] = [Date.parse(mark.since), mark.endedAt ? Date.parse(mark.endedAt) : undefined];
  const named = { subject: seriesName(taskType, seriesId), date: dateText(since, timeZone) };

  if (kind === 'unwell' || kind === 'newAid') return t(`findings.${kind}`, named);
  if (kind === 'sideSkipped' || kind === 'repeatedlyUnable') {
    const what = t(kind === 'sideSkipped' ? 'findings.skipped' : 'findings.unable', {
      ...named,
      count: mark.count ?? 1,
    });
    return end ? t('findings.testedAgain', { what, end: dateText(end, timeZone) }) : what;
  }
  if (!measure || mark.now === null) return named.subject;
  if (kind === 'highMood') return scoreTitle({ measure, seriesId }, mark.now, end ? 'reached' : 'needsHelp');
  const shift = { from: mark.from ?? mark.now, now: mark.now, percent, since, end };
  const ended = kind === 'improved' ? 'over' : 'recovered';
  return shiftTitle({ measure, seriesId }, shift, end ? ended : 'since', timeZone);
}

/** The sentences that follow a mark's line where there is room. */
export function markFacts(mark: Mark): string[] {
  const { kind, from, now, unvalidated } = mark;
  const measure = measureOf(mark);
  const isDrop = kind === 'largeDrop';
  const levels = measure && from !== null && now !== null ? [levelsOf(measure, { from, now })] : [];
  return [
    ...levels.map((both) => t(isDrop ? 'findings.facts.against' : 'findings.facts.levels', both)),
    ...(isDrop ? [t('findings.facts.unconfirmed')] : []),
    ...setupFacts(mark),
    ...(unvalidated ? [t('findings.notValidated')] : []),
  ];
}
