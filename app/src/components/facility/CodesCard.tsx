import type { EnrolmentCode } from '@ms-monitoring/core/api/facility';
import { useTranslation } from 'react-i18next';
import { useFacilityChange } from '../../hooks/useFacilityChange';
import { api } from '../../services/api';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { FailureText } from '../common/FailureText';
import { CodeRow } from './CodeRow';

export function CodesCard({ codes }: { codes: EnrolmentCode[] }) {
  const { t } = useTranslation();
  const create = useFacilityChange(() => api('createCode'));
  return (
    <Card title={t('facility.codes')}>
      <AppText tone="muted">{t('facility.codesHint')}</AppText>
      <ActionButton icon="add" label={t('facility.createCode')} busy={create.isPending} onPress={create.mutate} />
      <FailureText error={create.error} />
      {codes.length === 0 && <AppText>{t('facility.noCodes')}</AppText>}
      {codes.map((code) => (
        <CodeRow key={code.code} code={code} />
      ))}
    </Card>
  );
}
