import type { Finding } from '@ms-monitoring/core/trends/findings';
import { oriented } from '@ms-monitoring/core/trends/verdict';
import { t, textsOf } from '../../locales/i18n';
import { isKeyOf, valueText } from '../../utils/wording';
import { spanText } from '../charts/wording';
import { seriesName, subjectName } from './names';
import {
  dateText,
  dropWords,
  episodeWords,
  levelsOf,
  scoreTitle,
  sentence,
  setupFacts,
  shiftTitle,
  type Words,
} from './phrases';

const when = (holds: unknown, fact: string): string[] => (holds ? [fact] : []);

function resultFact({ measure, latest: { value, at, range } }: Finding, timeZone: string): string {
  const result = { value: valueText(measure, value), date: dateText(at, timeZone) };
  return range
    ? t('findings.facts.resultInRange', { ...result, range: spanText(measure, range) })
    : t('findings.facts.result', result);
}

/** A loss is still told when something more pressing has the title. */
const lossFacts = (finding: Finding, loss: Finding['shift'], timeZone: string): string[] =>
  loss && oriented(finding.measure, loss.now - loss.from) < 0
    ? [sentence(shiftTitle(finding, loss, 'since', timeZone))]
    : [];

function runWords(finding: Finding, kind: 'unable' | 'skipped', timeZone: string): Words {
  const { measure, seriesId, run, latest, shift } = finding;
  const subject = seriesName(measure.taskType, kind === 'skipped' ? seriesId : 'all');
  return {
    title: t(`findings.${kind}`, {
      subject,
      count: run?.count ?? 1,
      date: dateText(run?.since ?? latest.at, timeZone),
    }),
    facts: [...when(kind === 'unable', t('findings.facts.unable')), ...lossFacts(finding, shift, timeZone)],
  };
}

function changeWords(finding: Finding, timeZone: string): Words | null {
  const { kind, measure, seriesId, latest, shift, episode, sinceBaseline } = finding;
  const subject = subjectName(measure, seriesId);
  if (kind === 'belowBaseline' && sinceBaseline) {
    return {
      title: shiftTitle(finding, sinceBaseline, 'since', timeZone),
      facts: [
        t('findings.facts.baseline', levelsOf(measure, sinceBaseline)),
        t('findings.facts.unconfirmed'),
        ...setupFacts(sinceBaseline),
      ],
    };
  }
  if (kind === 'drop' && shift) {
    const { title, facts } = dropWords(finding, shift, timeZone);
    const earlierLoss = lossFacts(finding, episode?.recoveredAt === null ? episode : null, timeZone);
    return { title, facts: [...facts, ...when(latest.isRepeat, t('findings.facts.repeat')), ...earlierLoss] };
  }
  if ((kind === 'suspect' || kind === 'afterBreak') && shift) {
    const cause = kind === 'afterBreak' ? [t('findings.facts.practiceFades')] : setupFacts(shift);
    return {
      title: t(`findings.${kind}`, { subject }),
      facts: [t('findings.facts.against', levelsOf(measure, shift)), ...cause],
    };
  }
  if (kind === 'returning' && episode) {
    const furthest = levelsOf(measure, { from: episode.from, now: episode.furthest });
    const hadGone = t('findings.facts.hadGone', { ...furthest, date: dateText(episode.since, timeZone) });
    return { title: t('findings.returning', { subject }), facts: [hadGone, t('findings.facts.returning')] };
  }
  return episode && episodeWords(finding, episode, timeZone);
}

/** The title and facts of a finding. A calm one's first fact is its result. */
export function findingWords(finding: Finding, timeZone: string): Words {
  const { kind, measure, seriesId, latest } = finding;
  if (kind === 'unable' || kind === 'skipped') return runWords(finding, kind, timeZone);
  if (kind === 'needsHelp') {
    // A score that is high every time must not be called usual.
    const result = resultFact({ ...finding, latest: { ...latest, range: null } }, timeZone);
    const facts = [result, ...lossFacts(finding, finding.shift, timeZone)];
    return { title: scoreTitle(finding, latest.value, 'needsHelp'), facts };
  }
  const result = resultFact(finding, timeZone);
  if (!isKeyOf(textsOf('findings').calm, kind)) {
    return changeWords(finding, timeZone) ?? { title: subjectName(measure, seriesId), facts: [result] };
  }
  return {
    title: t(`findings.calm.${kind}`),
    facts: [
      result,
      ...when(kind === 'newSetup', t('findings.facts.newSetup')),
      ...when(kind === 'better' && measure.rule.practice, t('findings.facts.practice')),
    ],
  };
}
