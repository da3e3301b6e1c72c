import { LONGEST_PAUSE_MS } from '@ms-monitoring/core/session/interruption';
import type { TaskType } from '@ms-monitoring/core/tasks';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useDeadline } from '../../hooks/useDeadline';
import { useSteadyPage } from '../../hooks/useSteadyPage';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { Column } from '../common/Layout';
import { CountdownRing } from './CountdownRing';
import { StopQuestionContext } from './stopQuestion';
import type { Run } from './taskRun';

interface OpenQuestion {
  /** Null outside a timed part, where there is no hurry. */
  untilMs: number | null;
  onStop: () => void;
}

/** A Back or a reload that would leave the site never reaches the navigator, so there the browser asks. */
function askBeforeUnload() {
  if (Platform.OS !== 'web') return;
  const hold = (event: Event) => event.preventDefault();
  window.addEventListener('beforeunload', hold);
  return () => window.removeEventListener('beforeunload', hold);
}

/** Holds the one question that Stop and Back both ask. */
export function RunningTest<Task extends TaskType>({ run, children }: { run: Run<Task>; children: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [question, setQuestion] = useState<OpenQuestion>();
  const timedPart = useRef<{ paused: boolean }>(undefined);
  const untilMs = question?.untilMs ?? null;
  const stop = () => run.abort('stopped');

  function ask(onStop: () => void) {
    if (question) return;
    if (run.hasFinalScore() || timedPart.current?.paused) return stop();
    if (timedPart.current) timedPart.current.paused = true;
    setQuestion({ untilMs: timedPart.current ? performance.now() + LONGEST_PAUSE_MS : null, onStop });
  }

  const enterTimedPart = useCallback(() => {
    timedPart.current = { paused: false };
    return () => void (timedPart.current = undefined);
  }, []);

  useDeadline(untilMs, stop);
  usePreventRemove(true, ({ data }) => ask(() => navigation.dispatch(data.action)));
  useEffect(askBeforeUnload, []);
  useSteadyPage();

  return (
    <StopQuestionContext value={{ isOpen: question !== undefined, ask: () => ask(stop), enterTimedPart }}>
      {children}
      {question && (
        <ConfirmDialog
          question={{
            title: t('task.stopTitle'),
            message: t(untilMs === null ? 'task.stopMessage' : 'task.pausedMessage'),
            confirmLabel: t('task.stopConfirm'),
            cancelLabel: t('task.stopCancel'),
            destructive: true,
            defaultsToNo: true,
          }}
          onAnswer={(confirmed) => (confirmed ? question.onStop() : setQuestion(undefined))}
        >
          {untilMs !== null && (
            <Column centred>
              <CountdownRing deadlineMs={untilMs} totalS={LONGEST_PAUSE_MS / 1000} size={64} />
            </Column>
          )}
        </ConfirmDialog>
      )}
    </StopQuestionContext>
  );
}
