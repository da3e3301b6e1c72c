import { dayIn } from '@ms-monitoring/core/calendar';
import { tasksDue } from '@ms-monitoring/core/schedule';
import type { UnableReason } from '@ms-monitoring/core/session/flags';
import { abortSession } from '@ms-monitoring/core/session/lifecycle';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useNotedToday } from '../../components/home/useNotedToday';
import { UnablePage } from '../../components/task/UnablePage';
import { usePatient, usePatientData } from '../../contexts/PatientContext';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../../navigation/routes';

/** "I can't do this today", said once for every task that is due. */
export function NoTestsScreen({ navigation }: ScreenProps<'NoTests'>) {
  const { t } = useTranslation();
  const { scheduleFacts, startSession, saveSession } = usePatient();
  const { openSessions } = usePatientData().store;
  const now = useNow();
  const noted = useNotedToday(dayIn(scheduleFacts.timeZone, now), scheduleFacts.timeZone);
  const open = tasksDue(scheduleFacts, now).filter(({ status }) => status === 'due' || status === 'overdue');
  const note = useMutation({
    async mutationFn(reason: UnableReason) {
      for (const { taskType } of open.filter((task) => !noted.includes(task.taskType))) {
        const session = await startSession(taskType, []);
        await saveSession(abortSession(session, reason, session.startedAt)).finally(() => openSessions.end(session.id));
      }
    },
  });
  return (
    <UnablePage
      title={t('reports.noTestsTitle')}
      problem={note.isError ? t('reports.saveFailed') : undefined}
      onBack={navigation.goBack}
      onSave={(reason) =>
        (note.isIdle || note.isError) && note.mutate(reason, { onSuccess: () => navigation.goBack() })
      }
    />
  );
}
