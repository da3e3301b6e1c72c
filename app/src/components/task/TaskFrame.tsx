import { isSessionOf, type SessionOf } from '@ms-monitoring/core/session/schema';
import type { TaskType } from '@ms-monitoring/core/tasks';
import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTaskSession } from '../../hooks/useTaskSession';
import { useScreenAwake } from '../../services/device/screenAwake';
import type { Run } from './taskRun';
import { Page } from '../common/Page';
import { LoadingCards } from '../common/States';
import { AttemptPage } from './AttemptPage';
import { BeforeStart, type Preparation } from './BeforeStart';
import { ResultPage } from './ResultPage';
import { RunningTest } from './RunningTest';
import { SaveFailedPage } from './SaveFailedPage';
import type { IntroStep } from './TaskIntro';
import { useIntro } from './useIntro';

export type { Practice } from './BeforeStart';

interface TaskFrameProps<Task extends TaskType> extends Preparation {
  taskType: Task;
  /** Keep their number fixed while mounted. The frame adds the last step, with Start. */
  steps: IntroStep[];
  /** Leaving loses nothing, so Back does not ask. */
  keepsDraft?: boolean;
  /** Draws a whole page, afresh for each attempt. */
  test: (run: Run<Task>) => ReactNode;
  resultAdvice?: (session: SessionOf<Task>) => ReactNode;
  resultDetails?: (session: SessionOf<Task>) => ReactNode;
  attemptAdvice?: (session: SessionOf<Task>) => string | undefined;
  /** Replaces the page that follows an attempt without a score, if it returns one. */
  attemptPage?: (session: SessionOf<Task>, actions: { onRetry: () => void; onDone: () => void }) => ReactNode;
}

/** What every task shares: intro, practice, the session's life, and its result. */
export function TaskFrame<Task extends TaskType>(props: TaskFrameProps<Task>) {
  const { taskType } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { phase, start, save, reset } = useTaskSession(taskType);
  const intro = useIntro(taskType, props.steps);
  useScreenAwake();

  const title = t(`tasks.${taskType}`);
  const goHome = () => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });

  if (phase.name === 'running') {
    const test = props.test(phase.run);
    return props.keepsDraft ? (
      <Fragment key="test">{test}</Fragment>
    ) : (
      <RunningTest run={phase.run}>{test}</RunningTest>
    );
  }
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
        advice={props.resultAdvice?.(session)}
        details={props.resultDetails?.(session)}
        onDone={goHome}
      />
    ) : (
      props.attemptPage?.(session, { onRetry: reset, onDone: goHome }) || (
        <AttemptPage session={session} advice={props.attemptAdvice?.(session)} onRetry={reset} onDone={goHome} />
      )
    );
  }
  return (
    <BeforeStart
      {...props}
      title={title}
      intro={intro}
      starting={phase.name === 'starting'}
      problem={phase.name === 'startFailed' ? t('task.startFailed') : undefined}
      onStart={start}
      onLeave={goHome}
    />
  );
}
