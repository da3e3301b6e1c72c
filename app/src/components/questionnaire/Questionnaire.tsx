import { BUILT_IN_INSTRUMENTS } from '@ms-monitoring/core/questionnaire/builtIn';
import { gapsIn } from '@ms-monitoring/core/questionnaire/draft';
import type { Instrument } from '@ms-monitoring/core/questionnaire/instrument';
import { KIND_OF_TASK, type QuestionnaireTask } from '@ms-monitoring/core/questionnaire/schema';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePatient } from '../../contexts/PatientContext';
import { notify } from '../../services/notify';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Notice } from '../common/Notice';
import { TaskFrame } from '../task/TaskFrame';
import { MoodSupport } from './MoodSupport';
import { QuestionnaireForm } from './QuestionnaireForm';
import { ScaleNote } from './ScaleNote';
import { SourceNote } from './SourceNote';
import { useDraft } from './useDraft';

export function Questionnaire({ taskType }: { taskType: QuestionnaireTask }) {
  const { t } = useTranslation();
  const kind = KIND_OF_TASK[taskType];
  const { instruments } = usePatient();
  const current = instruments.find((each) => each.kind === kind) ?? BUILT_IN_INSTRUMENTS[kind];
  // Fixed from Start, so that a download cannot change the questions halfway.
  const [started, setStarted] = useState<Instrument>();
  const instrument = started ?? current;
  const draft = useDraft(instrument);
  const total = instrument.items.length;

  return (
    <TaskFrame
      taskType={taskType}
      steps={[
        {
          title: t(`questionnaire.about.${kind}`),
          subtitle: t('questionnaire.count', { count: total }),
          content: (
            <Card title={instrument.name}>
              <AppText>{instrument.instructions}</AppText>
              <SourceNote instrument={instrument} />
            </Card>
          ),
        },
      ]}
      conditions={[
        { icon: 'volume-mute-outline', text: t('questionnaire.private') },
        { icon: 'time-outline', text: t('questionnaire.noLimit') },
        { icon: 'bookmark-outline', text: t('questionnaire.draftKept') },
      ]}
      readyExtra={
        draft.answers && (
          <Notice
            icon="bookmark-outline"
            message={t('questionnaire.resume', { answered: total - gapsIn(draft.answers).length, total })}
          >
            <ActionButton
              kind="secondary"
              label={t('questionnaire.startAfresh')}
              onPress={() => draft.clear().catch(() => notify(t('questionnaire.clearFailed'), 'error'))}
            />
          </Notice>
        )
      }
      test={(run) => (
        <QuestionnaireForm title={t(`tasks.${taskType}`)} onStart={setStarted} {...{ instrument, draft, run }} />
      )}
      attemptAdvice={() => draft.answers && t('questionnaire.stoppedAdvice')}
      resultLead={({ results: [response] }) => kind === 'mood' && response && <MoodSupport response={response} />}
      resultDetails={() => <ScaleNote instrument={instrument} onShown={draft.clear} />}
    />
  );
}
