import type { PatientRow } from '@ms-monitoring/core/api/clinic';
import { useTranslation } from 'react-i18next';
import { Badge } from '../common/Badge';
import { Row } from '../common/Layout';

export function Marks({ patient: { attention, hasNewResults, overdue } }: { patient: PatientRow }) {
  const { t } = useTranslation();
  if (attention.length === 0 && !hasNewResults && !overdue) return null;
  return (
    <Row gap="tight" wrap>
      {attention.map(({ kind, taskType }) => (
        <Badge
          key={`${kind} ${taskType}`}
          tone="bad"
          icon="alert-circle"
          label={t(`clinic.attention.${kind}`, { task: t(`tasks.${taskType}`) })}
        />
      ))}
      {hasNewResults && <Badge tone="accent" icon="sparkles" label={t('clinic.newResults')} />}
      {overdue && <Badge tone="text" icon="time-outline" label={t('clinic.overdue')} />}
    </Row>
  );
}
