import type { PatientDetail } from '@ms-monitoring/core/api/clinic';
import type { TaskType } from '@ms-monitoring/core/tasks';
import { openRequests } from '@ms-monitoring/core/testRequests';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { recordOf } from '../../../config/tasks';
import { useDesk } from '../../../contexts/DeskContext';
import type { PatientRecord } from '../../../hooks/usePatientRecord';
import { api } from '../../../services/api';
import { formatInstant } from '../../../utils/format';
import { AppText } from '../../common/AppText';
import { FailureText } from '../../common/FailureText';
import { Icon } from '../../common/Icon';
import { IconButton } from '../../common/IconButton';
import { Row } from '../../common/Layout';
import { MenuRow } from '../../common/MenuRow';
import { notify } from '../../common/notify';
import { Sheet } from '../../history/Sheet';
import { ScheduleLines } from './ScheduleLines';

export function AskForTest({ detail, onClose }: { detail: PatientDetail; onClose: () => void }) {
  const { t } = useTranslation();
  const { refresh } = useDesk();
  const { entries } = detail.schedule;
  const ask = useMutation({
    mutationFn: (taskType: TaskType) => api('requestTest', { params: { id: detail.id }, body: { taskType } }),
    onSettled: refresh,
    onSuccess() {
      notify(t('record.ask.asked'));
      onClose();
    },
  });
  return (
    <Sheet small title={t('record.ask.title', { name: detail.displayName })} onBack={onClose}>
      <AppText tone="muted">{t('record.ask.hint')}</AppText>
      <FailureText error={ask.error} />
      {entries
        .filter(({ paused }) => !paused)
        .map(({ taskType }) => (
          <MenuRow
            key={taskType}
            icon={recordOf(taskType).icon}
            label={t(`tasks.${taskType}`)}
            onPress={() => ask.isPending || ask.mutate(taskType)}
          />
        ))}
      <ScheduleLines entries={entries.filter(({ paused }) => paused)} />
    </Sheet>
  );
}

export function OpenRequests({ record: { detail, sessions } }: { record: PatientRecord }) {
  const { t } = useTranslation();
  const { facility, refresh } = useDesk();
  const cancel = useMutation({
    mutationFn: (taskType: TaskType) => api('cancelTestRequest', { params: { id: detail.id, taskType } }),
    onSuccess: refresh,
  });
  return (
    <>
      {openRequests(detail.testRequests, sessions, detail.schedule.entries).map(
        ({ taskType, requestedAt, requestedBy }) => {
          const task = t(`tasks.${taskType}`);
          const date = formatInstant(requestedAt, 'short', facility.timezone);
          return (
            <Row key={taskType} gap="small">
              <Icon name="hourglass-outline" size={18} />
              <AppText variant="caption" style={{ flex: 1 }}>
                {t('record.ask.waiting', { task, name: requestedBy, date })}
              </AppText>
              <IconButton
                icon="close"
                tone="muted"
                label={t('record.ask.cancel', { task })}
                onPress={() => cancel.mutate(taskType)}
              />
            </Row>
          );
        },
      )}
      <FailureText error={cancel.error} />
    </>
  );
}
