import { useTranslation } from 'react-i18next';
import { formatInstant } from '../../utils/format';
import { ActionButton } from '../common/ActionButton';
import { Card } from '../common/Card';
import { EmptyState } from '../common/States';
import type { Audience } from './types';

interface EmptyHistoryProps {
  audience: Audience;
  /** The newest result, which lies before the period. */
  lastResultAt?: number;
  hasAttempts: boolean;
  timeZone: string;
  onTakeTest?: () => void;
}

export function EmptyHistory({ audience, lastResultAt, hasAttempts, timeZone, onTakeTest }: EmptyHistoryProps) {
  const { t } = useTranslation();
  const isPatient = audience === 'patient';
  const texts = lastResultAt
    ? {
        title: t('history.nothingInPeriod'),
        message: t('history.lastResult', { date: formatInstant(lastResultAt, 'medium', timeZone) }),
      }
    : {
        title: t(isPatient ? 'history.empty' : 'history.emptyForClinician'),
        message: hasAttempts ? t('history.onlyAttempts') : isPatient ? t('history.emptyHint') : undefined,
      };
  return (
    <Card>
      <EmptyState icon={lastResultAt ? 'calendar-clear-outline' : 'analytics-outline'} {...texts}>
        {onTakeTest && <ActionButton kind="secondary" label={t('history.takeTest')} onPress={onTakeTest} />}
      </EmptyState>
    </Card>
  );
}
