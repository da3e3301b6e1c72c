import { builtInInstrument } from '@ms-monitoring/core/questionnaire/builtIn';
import type { QuestionnaireConditions, QuestionnaireTask } from '@ms-monitoring/core/questionnaire/schema';
import type { SessionOf } from '@ms-monitoring/core/session/schema';
import { t } from '../../locales/i18n';
import { formatNumber } from '../../utils/format';
import { FactsCard } from '../history/FactsCard';
import type { Fact } from '../history/sessionFacts';
import type { TaskRecord } from '../task/taskRecord';
import { DraftNote } from './DraftNote';

/** A licensed instrument's wording is not repeated here: its answers go by number. */
function answerFacts({ conditions, results: [response] }: SessionOf<QuestionnaireTask>): Fact[] {
  if (!response) return [];
  const items = builtInInstrument(conditions?.instrumentId)?.items ?? [];
  return response.answers.map((score, index) => {
    const item = items[index];
    const label = item?.options.find((option) => option.score === score)?.label;
    return item && label
      ? [item.text, t('history.session.answer', { label, score })]
      : [t('questionnaire.gap', { number: index + 1 }), formatNumber(score)];
  });
}

const questionnaire = {
  loadScreen: async () => (await import('./Questionnaire')).Questionnaire,
  conditionFacts: ({ instrumentName }: QuestionnaireConditions): Fact[] => [
    [t('history.session.instrument'), instrumentName],
  ],
  Details: ({ session }: { session: SessionOf<QuestionnaireTask> }) => (
    <FactsCard stacked title={t('history.session.answers')} facts={answerFacts(session)} />
  ),
  Note: DraftNote,
};

export const fatigueQ: TaskRecord<'fatigueQ'> = {
  ...questionnaire,
  icon: 'battery-half-outline',
  minutes: 6,
  offeredFor: ['fatigue'],
};
export const moodQ: TaskRecord<'moodQ'> = { ...questionnaire, icon: 'partly-sunny-outline', minutes: 4 };
