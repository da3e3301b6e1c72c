import type { Instrument } from '@ms-monitoring/core/questionnaire/instrument';
import { KIND_OF_TASK, type QuestionnaireTask } from '@ms-monitoring/core/questionnaire/schema';
import { isUnableReason } from '@ms-monitoring/core/session/flags';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { TaskFrame } from '../task/TaskFrame';
import { AfterAnswers } from './AfterAnswers';
import { DraftKeptPage } from './DraftKeptPage';
import { OtherQuestionsNotice } from './OtherQuestionsNotice';
import { QuestionnaireForm } from './QuestionnaireForm';
import { ResumeNotice } from './ResumeNotice';
import { SourceNote } from './SourceNote';
import { useDraft } from './useDraft';
import { useInstrument } from './useInstrument';

export function Questionnaire({ taskType }: { taskType: QuestionnaireTask }) {
  const { t } = useTranslation();
  const kind = KIND_OF_TASK[taskType];
  const current = useInstrument(kind);
  // Fixed from Start, so that a download cannot change the questions halfway.
  const [started, setStarted] = useState<Instrument>();
  const instrument = started ?? current;
  const draft = useDraft(instrument);
  const startAfresh = () => draft.clear().then(() => setStarted(undefined));
  const instructions = (
    <Card title={instrument.name}>
      <AppText>{instrument.instructions}</AppText>
      <SourceNote instrument={instrument} />
    </Card>
  );

  return (
    <TaskFrame
      taskType={taskType}
      keepsDraft
      steps={[
        {
          title: t(`questionnaire.about.${kind}`),
          subtitle: t('questionnaire.count', { count: instrument.items.length }),
          content: instructions,
          firstTimeOnly: true,
          recap: instructions,
        },
      ]}
      conditions={[
        { icon: 'volume-mute-outline', text: t('questionnaire.private') },
        { icon: 'time-outline', text: t('questionnaire.noLimit') },
        { icon: 'bookmark-outline', text: t('questionnaire.draftKept') },
      ]}
      readyExtra={
        <>
          {draft.answers && <ResumeNotice answers={draft.answers} onClear={startAfresh} />}
          <OtherQuestionsNotice taskType={taskType} instrument={instrument} />
        </>
      }
      test={(run) => (
        <QuestionnaireForm title={t(`tasks.${taskType}`)} onStart={setStarted} {...{ instrument, draft, run }} />
      )}
      attemptPage={({ reason }, actions) =>
        draft.answers &&
        !isUnableReason(reason) && <DraftKeptPage title={t(`tasks.${taskType}`)} answers={draft.answers} {...actions} />
      }
      resultAdvice={({ results }) => <AfterAnswers instrument={instrument} responses={results} onShown={draft.clear} />}
    />
  );
}
