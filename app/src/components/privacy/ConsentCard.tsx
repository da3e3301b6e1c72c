import { PURPOSES } from '@ms-monitoring/core/api/account';
import { useTranslation } from 'react-i18next';
import { usePatient } from '../../contexts/PatientContext';
import { formatInstant } from '../../utils/format';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { FailureText } from '../common/FailureText';
import { IconLine } from '../common/IconLine';
import { Column } from '../common/Layout';
import { ToggleRow } from '../common/ToggleRow';
import type { ConsentChange } from './useConsentChange';

export function ConsentCard({ change }: { change: ConsentChange }) {
  const { t } = useTranslation();
  const { account, consent, withdrawalPending, notSharedCount } = usePatient();
  const available = {
    monitoring: true,
    sharing: consent.monitoring && account.facility !== null,
    reminders: consent.monitoring,
  };

  return (
    <Card title={t('myData.consent')}>
      <Column gap="tight">
        {PURPOSES.map((purpose) => (
          <ToggleRow
            key={purpose}
            label={t(`myData.purposes.${purpose}`)}
            value={consent[purpose]}
            disabled={!available[purpose] || change.busy}
            onChange={(isOn) => change.switchTo(purpose, isOn)}
          />
        ))}
      </Column>
      <FailureText error={change.error} />
      {withdrawalPending && <IconLine icon="cloud-offline-outline" text={t('myData.withdrawalPending')} />}
      {!withdrawalPending && account.consent && (
        <AppText variant="caption" tone="muted">
          {t('myData.lastChanged', { date: formatInstant(account.consent.givenAt, 'dateTime') })}
        </AppText>
      )}
      {notSharedCount > 0 && (
        <IconLine icon="phone-portrait-outline" text={t('myData.notShared', { count: notSharedCount })} />
      )}
      {notSharedCount > 0 && consent.sharing && (
        <ActionButton kind="secondary" label={t('myData.sendNow')} onPress={change.sendNotShared} />
      )}
    </Card>
  );
}
