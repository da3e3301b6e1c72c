import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { IconLine } from '../../components/common/IconLine';
import { Page } from '../../components/common/Page';
import { CallButton } from '../../components/profile/CallButton';
import type { ScreenProps } from '../../navigation/routes';

export function HelpScreen({ navigation }: ScreenProps<'Help'>) {
  const { t } = useTranslation();
  return (
    <Page title={t('profile.rows.Help')} onBack={navigation.goBack}>
      <Card title={t('help.emergencyTitle')}>
        <AppText>{t('help.emergency')}</AppText>
        <CallButton to="emergency" />
      </Card>
      <Card title={t('help.symptomsTitle')}>
        <AppText variant="strong">{t('help.notLive')}</AppText>
        <IconLine icon="time-outline" text={t('help.lasting')} />
        <IconLine icon="eye-outline" text={t('help.sight')} />
        <IconLine icon="thermometer-outline" text={t('help.triggers')} />
        <IconLine icon="heart-outline" text={t('help.mood')} />
        <CallButton to="team" />
      </Card>
    </Page>
  );
}
