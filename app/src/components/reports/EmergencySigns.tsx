import { useTranslation } from 'react-i18next';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconLine } from '../common/IconLine';
import { Notice } from '../common/Notice';
import { CallButton } from '../profile/CallButton';

const SIGNS = ['stroke', 'breathing', 'seizure', 'selfHarm'] as const;

export function EmergencySigns() {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <AppText variant="heading" level={2}>
          {t('reports.emergency')}
        </AppText>
        {SIGNS.map((sign) => (
          <IconLine key={sign} icon="alert-circle-outline" text={t(`reports.signs.${sign}`)} />
        ))}
        <CallButton to="emergency" />
      </Card>
      <Notice icon="time-outline" title={t('reports.notLive')} message={t('reports.cannotWait')}>
        <CallButton to="team" />
      </Notice>
    </>
  );
}
