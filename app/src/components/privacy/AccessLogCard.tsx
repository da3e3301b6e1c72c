import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../services/api';
import { formatInstant } from '../../utils/format';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { FailureText } from '../common/FailureText';
import { Column } from '../common/Layout';
import { LoadingCards } from '../common/States';

const FIRST_ENTRIES = 3;
const MORE_ENTRIES = 20;

export function AccessLogCard() {
  const { t } = useTranslation();
  const [count, setCount] = useState(FIRST_ENTRIES);
  const log = useQuery({ queryKey: ['accessLog'], queryFn: () => api('accessLog') });
  const entries = log.data?.entries ?? [];

  return (
    <Card title={t('myData.accessLog')}>
      {log.isPending && <LoadingCards count={1} height={48} />}
      <FailureText error={log.error} />
      {log.isError && <ActionButton kind="secondary" label={t('common.tryAgain')} onPress={log.refetch} />}
      {log.isSuccess && entries.length === 0 && <AppText>{t('myData.nobody')}</AppText>}
      {entries.slice(0, count).map(({ at, viewerName, facilityName, action }, index) => (
        <Column key={index} accessible gap="hair">
          <AppText>{[viewerName || t('audit.actors.operator'), facilityName].join(t('common.listSeparator'))}</AppText>
          <AppText variant="caption" tone="muted">
            {t(`myData.accessed.${action}`, { date: formatInstant(at, 'dateTime') })}
          </AppText>
        </Column>
      ))}
      {count < entries.length && (
        <ActionButton kind="quiet" label={t('common.showMore')} onPress={() => setCount(count + MORE_ENTRIES)} />
      )}
    </Card>
  );
}
