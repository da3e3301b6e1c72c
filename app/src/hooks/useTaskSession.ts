import type { ContextTag, UnableReason } from '@ms-monitoring/core/session/flags';
import type { Session } from '@ms-monitoring/core/session/schema';
import type { TaskType } from '@ms-monitoring/core/tasks';
import { useEffect, useRef, useState } from 'react';
import { usePatientData } from '../contexts/PatientContext';
import { t } from '../locales/i18n';
import { notify } from '../components/common/notify';
import { beginRun, type WatchedRun } from '../components/task/taskRun';
import { watchInView } from '../services/device/inView';

type SessionPhase<Task extends TaskType> =
  | { name: 'idle' | 'starting' | 'startFailed' }
  | { name: 'running'; run: WatchedRun<Task> }
  | { name: 'saving' | 'saveFailed' | 'saved'; session: Session };

/** One session, from Start until it is on disk. */
export function useTaskSession<Task extends TaskType>(taskType: Task) {
  const { startSession, saveSession, store } = usePatientData();
  const [phase, setPhase] = useState<SessionPhase<Task>>({ name: 'idle' });
  const onScreen = useRef(true);
  const starting = useRef(false);
  /** Runs on while the save can be tried again, or another tab would end it as abandoned. */
  const unsavedId = useRef<string>(undefined);

  useEffect(() => {
    onScreen.current = true;
    return () => {
      onScreen.current = false;
      if (unsavedId.current) store.openSessions.end(unsavedId.current);
    };
  }, [store]);

  const run = phase.name === 'running' ? phase.run : undefined;
  useEffect(() => {
    if (!run) return;
    const stopWatching = watchInView(run.setForeground);
    return () => {
      stopWatching();
      run.abort('leftScreen');
    };
  }, [run]);

  async function save(session: Session) {
    unsavedId.current = undefined;
    setPhase({ name: 'saving', session });
    try {
      await saveSession(session);
      setPhase({ name: 'saved', session });
    } catch {
      setPhase({ name: 'saveFailed', session });
      unsavedId.current = session.id;
      if (onScreen.current) return;
      store.openSessions.end(session.id);
      notify(t('task.saveFailedAfterLeaving'), 'error');
    }
  }

  /** With a reason, the session ends at once as an attempt. */
  async function start(context: ContextTag[], unable?: UnableReason) {
    // A trembling finger presses twice before the button can redraw.
    if (starting.current) return;
    starting.current = true;
    setPhase({ name: 'starting' });
    try {
      const open = await startSession(taskType, context);
      const begun = beginRun(
        { ...open, taskType },
        (session) => void save(session),
        (session) => store.openSessions.keepEnding(session),
      );
      if (unable) begun.abort(unable);
      else if (!onScreen.current) begun.abort('leftScreen');
      else setPhase({ name: 'running', run: begun });
    } catch {
      setPhase({ name: 'startFailed' });
    } finally {
      starting.current = false;
    }
  }

  return { phase, start, save, reset: () => setPhase({ name: 'idle' }) };
}
