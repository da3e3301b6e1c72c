import type { ContextTag } from '@ms-monitoring/core/session/flags';
import { isSessionOf, type SessionOf } from '@ms-monitoring/core/session/schema';
import { TASK_TYPES, type TaskType } from '@ms-monitoring/core/tasks';
import { useNavigation } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { usePatient } from '../../contexts/PatientContext';
import { defineSetting } from '../../data/settings';
import { useSetting } from '../../hooks/useSetting';
import { useTaskSession } from '../../hooks/useTaskSession';
import type { Run } from './taskRun';
import { ActionButton } from '../common/ActionButton';
import { Page } from '../common/Page';
import { ProblemText } from '../common/ProblemText';
import { LoadingCards } from '../common/States';
import { AttemptPage } from './AttemptPage';
import { ReadyStep, type Condition } from './ReadyStep';
import { ResultPage } from './ResultPage';
import { SaveFailedPage } from './SaveFailedPage';
import { TaskIntro, type IntroStep } from './TaskIntro';
import { UnablePage } from './UnablePage';

const PRACTISED = defineSetting('practised', z.array(z.enum(TASK_TYPES)), []);

export interface Practice {
  onDone: () => void;
  onLeave: () => void;
}

interface TaskFrameProps<Task extends TaskType> {
  taskType: Task;
  /** Keep their number fixed while mounted. The frame adds the last step, with Start. */
  steps: IntroStep[];
  conditions: Condition[];
  /** The task's own content on the last step. */
  readyExtra?: ReactNode;
  /** False disables Start. */
  canStart?: boolean;
  /** Draws a whole page. Practice comes before Start and is never stored. */
  practice?: (practice: Practice) => ReactNode;
  /** Draws a whole page, afresh for each attempt. */
  test: (run: Run<Task>) => ReactNode;
  resultLead?: (session: SessionOf<Task>) => ReactNode;
  resultDetails?: (session: SessionOf<Task>) => ReactNode;
  attemptAdvice?: (session: SessionOf<Task>) => string | undefined;
}

/** What every task shares: intro, practice, the session's life, and its result. */
export function TaskFrame<Task extends TaskType>(props: TaskFrameProps<Task>) {
  const { taskType, steps, practice } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { phase, start, save, reset } = useTaskSession(taskType);
  const [view, setView] = useState<'intro' | 'practice' | 'unable'>('intro');
  const [stepIndex, setStepIndex] = useState(0);
  const [context, setContext] = useState<ContextTag[]>([]);
  const [practised, savePractised] = useSetting(PRACTISED);
  const [practisedNow, setPractisedNow] = useState(false);
  const takenBefore = usePatient().scheduleFacts.lastCompleted[taskType] !== undefined;
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const title = t(`tasks.${taskType}`);
  const startProblem = phase.name === 'startFailed' ? t('task.startFailed') : undefined;
  const goHome = () => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
  const showIntro = () => setView('intro');

  if (phase.name === 'running') return <Fragment key="test">{props.test(phase.run)}</Fragment>;
  if (phase.name === 'saveFailed') return <SaveFailedPage title={title} onRetry={() => save(phase.session)} />;
  if (phase.name === 'saving') {
    return (
      <Page key="saving" title={t('task.saving')}>
        <LoadingCards />
      </Page>
    );
  }
  if (phase.name === 'saved' && isSessionOf(taskType, phase.session)) {
    const { session } = phase;
    return session.status === 'completed' ? (
      <ResultPage
        session={session}
        lead={props.resultLead?.(session)}
        details={props.resultDetails?.(session)}
        onDone={goHome}
      />
    ) : (
      <AttemptPage session={session} advice={props.attemptAdvice?.(session)} onRetry={reset} onDone={goHome} />
    );
  }
  if (view === 'unable') {
    return (
      <UnablePage title={title} problem={startProblem} onBack={showIntro} onSave={(reason) => start(context, reason)} />
    );
  }
  if (view === 'practice' && practice) {
    const onDone = () => {
      setPractisedNow(true);
      // If this is not stored, the only cost is one more practice.
      savePractised([...new Set([...practised, taskType])]).catch(() => undefined);
      showIntro();
    };
    return <Fragment key="practice">{practice({ onDone, onLeave: showIntro })}</Fragment>;
  }

  const mustPractise = practice && !(takenBefore || practisedNow || practised.includes(taskType));
  const readyStep = {
    title: t('task.readyTitle'),
    content: (
      <>
        {props.readyExtra}
        <ReadyStep conditions={props.conditions} context={context} onContext={setContext} />
      </>
    ),
  };
  const blocked = props.canStart === false;
  return (
    <TaskIntro
      key={stepIndex}
      title={title}
      steps={[...steps, readyStep]}
      index={stepIndex}
      onIndex={setStepIndex}
      onLeave={goHome}
      onUnable={() => setView('unable')}
      lastActions={
        <>
          {startProblem && <ProblemText>{startProblem}</ProblemText>}
          {!mustPractise && (
            <ActionButton
              label={t('task.start')}
              disabled={blocked}
              busy={phase.name === 'starting'}
              onPress={() => start(context)}
            />
          )}
          {practice && (
            <ActionButton
              kind={mustPractise ? 'main' : 'quiet'}
              label={mustPractise ? t('task.practiseFirst') : t('task.practise')}
              disabled={blocked}
              onPress={() => setView('practice')}
            />
          )}
        </>
      }
    />
  );
}
