import type { Schedule } from '@ms-monitoring/core/api/account';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../common/ActionButton';
import { Card } from '../../common/Card';
import { Row } from '../../common/Layout';
import { ScheduleForm } from './ScheduleForm';
import { ScheduleLines } from './ScheduleLines';

export function ScheduleCard({ schedule, reload }: { schedule: Schedule; reload: () => Promise<unknown> }) {
  const { t } = useTranslation();
  const [editing, setEditing] = useState(false);
  return (
    <Card title={t('clinic.schedule.title')}>
      {editing ? (
        <ScheduleForm schedule={schedule} reload={reload} onClose={() => setEditing(false)} />
      ) : (
        <>
          <ScheduleLines entries={schedule.entries} />
          <Row>
            <ActionButton
              kind="secondary"
              icon="calendar-outline"
              label={t('clinic.schedule.edit')}
              onPress={() => setEditing(true)}
            />
          </Row>
        </>
      )}
    </Card>
  );
}
