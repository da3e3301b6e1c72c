import { BUILT_IN_INSTRUMENTS } from '@ms-monitoring/core/questionnaire/builtIn';
import { instrumentIdOf } from '@ms-monitoring/core/questionnaire/instrument';
import type { Session, SessionOf } from '@ms-monitoring/core/session/schema';
import { formatNumber } from '../../utils/format';
import { t } from '../../locales/i18n';
import { CognitionDetails } from '../cognition/CognitionDetails';
import { WalkDetails } from '../walk/WalkDetails';
import { FactsCard } from './FactsCard';
import type { Fact } from './sessionFacts';

/** A licensed instrument's wording is not repeated here: its answers go by number. */
function answerFacts({ conditions, results: [response] }: SessionOf<'fatigueQ' | 'moodQ'>): Fact[] {
  if (!response) return [];
  const builtIn = BUILT_IN_INSTRUMENTS[response.instrument];
  const items = conditions?.instrumentId === instrumentIdOf(builtIn) ? builtIn.items : [];
  return response.answers.map((score, index) => {
    const item = items[index];
    const label = item?.options.find((option) => option.score === score)?.label;
    return item && label
      ? [item.text, t('history.session.answer', { label, score })]
      : [t('questionnaire.gap', { number: index + 1 }), formatNumber(score)];
  });
}

/** What a session stores beyond its charted scores. */
export function TaskValues({ session }: { session: Session }) {
  switch (session.taskType) {
    case 'walk': {
      const [result] = session.results;
      if (!result) return null;
      const { regularity } = result;
      const facts: Fact[] = regularity === null ? [] : [[t('history.session.regularity'), formatNumber(regularity, 2)]];
      return (
        <>
          <WalkDetails result={result} />
          <FactsCard title={t('history.session.gait')} facts={facts} />
        </>
      );
    }
    case 'dexterity':
      return session.results.map(({ hand, attempts, drops, medianFingerLagMs: lagMs }) => {
        const lag =
          lagMs === undefined
            ? t('result.noValue')
            : t('common.valueWithUnit', { value: formatNumber(lagMs), unit: t('units.ms') });
        const facts: Fact[] = [
          [t('history.session.tries'), formatNumber(attempts)],
          [t('history.session.drops'), formatNumber(drops)],
          [t('history.session.fingerLag'), lag],
        ];
        return <FactsCard key={hand} title={t(`series.${hand}`)} facts={facts} />;
      });
    case 'cognition':
      return <CognitionDetails session={session} />;
    case 'vision':
      return null;
    default:
      return <FactsCard stacked title={t('history.session.answers')} facts={answerFacts(session)} />;
  }
}
