import type { PatientRow } from '@ms-monitoring/core/api/clinic';
import { useTranslation } from 'react-i18next';
import { Badge } from '../common/Badge';
import { Row } from '../common/Layout';

const ATTENTION_KINDS = ['highMood', 'confirmedChange', 'largeDrop', 'repeatedlyUnable', 'newAid'] as const;

export function Marks({ patient: { attention, hasNewResults, overdue } }: { patient: PatientRow }) {
  const { t } = useTranslation();
  if (attention.length === 0 && !hasNewResults && !overdue) return null;
  return (
    <Row gap="tight" wrap>
      {ATTENTION_KINDS.map((kind) => {
        const tasks = attention.filter((mark) => mark.kind === kind).map(({ taskType }) => t(`tasks.${taskType}`));
        const label = t(`clinic.attention.${kind}`, { tasks: tasks.join(t('common.listSeparator')) });
        return tasks.length > 0 && <Badge key={kind} tone="bad" icon="alert-circle" label={label} />;
      })}
      {hasNewResults && <Badge tone="accent" icon="sparkles" label={t('clinic.newResults')} />}
      {overdue && <Badge tone="text" icon="time-outline" label={t('clinic.overdue')} />}
    </Row>
  );
}
