import { instrumentIdOf, type Instrument } from '@ms-monitoring/core/questionnaire/instrument';
import { isQuestionnaire, type QuestionnaireTask } from '@ms-monitoring/core/questionnaire/schema';
import { useTranslation } from 'react-i18next';
import { useSessions } from '../../hooks/useSessions';
import { Notice } from '../common/Notice';

/** Said before Start, so that nobody breaks their series by a change of language without knowing. */
export function OtherQuestionsNotice({
  taskType,
  instrument,
}: {
  taskType: QuestionnaireTask;
  instrument: Instrument;
}) {
  const { t } = useTranslation();
  const last = useSessions(taskType)
    ?.filter(isQuestionnaire)
    .findLast(({ status }) => status === 'completed');
  if (!last || last.conditions?.instrumentId === instrumentIdOf(instrument)) return null;
  return <Notice message={t('language.otherQuestions')} />;
}
