import { useTranslation } from 'react-i18next';
import { usePatient } from '../../contexts/PatientContext';
import { useNow } from '../../hooks/useNow';
import { formatInstant } from '../../utils/format';
import { Notice } from '../common/Notice';

export function ClockNotice() {
  const { t } = useTranslation();
  const { clockOffsetMs } = usePatient();
  const nowMs = useNow().getTime();
  if (clockOffsetMs === 0) return null;
  const times = { shown: formatInstant(nowMs - clockOffsetMs, 'dateTime'), actual: formatInstant(nowMs, 'dateTime') };
  return <Notice icon="time-outline" title={t('sync.clockTitle')} message={t('sync.clock', times)} />;
}
