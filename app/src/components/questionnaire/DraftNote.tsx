import { progressOf } from '@ms-monitoring/core/questionnaire/draft';
import { KIND_OF_TASK, type QuestionnaireTask } from '@ms-monitoring/core/questionnaire/schema';
import { useTranslation } from 'react-i18next';
import { IconLine } from '../common/IconLine';
import { HomeNote } from '../home/HomeNote';
import { useDraft } from './useDraft';
import { useInstrument } from './useInstrument';

export function DraftNote({ taskType }: { taskType: QuestionnaireTask }) {
  const { t } = useTranslation();
  const { answers } = useDraft(useInstrument(KIND_OF_TASK[taskType]));
  if (!answers) return null;
  return (
    <HomeNote>
      <IconLine icon="bookmark-outline" text={t('questionnaire.onHome', progressOf(answers))} />
    </HomeNote>
  );
}
