import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { AppMark } from '../../components/account/AppMark';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Page } from '../../components/common/Page';
import { StepHeading } from '../../components/common/StepHeading';
import type { ScreenProps } from '../../navigation/routes';

export function AboutScreen({ navigation }: ScreenProps<'About'>) {
  const { t } = useTranslation();
  return (
    <Page title={t('profile.rows.About')} onBack={navigation.goBack}>
      <AppMark />
      <StepHeading
        centred
        title={t('common.appName')}
        subtitle={t('about.version', { version: Constants.expoConfig?.version ?? '' })}
      />
      <Card title={t('about.useTitle')}>
        <AppText>{t('about.use')}</AppText>
        <AppText variant="strong">{t('about.followUp')}</AppText>
        <AppText>{t('about.free')}</AppText>
      </Card>
      <Card title={t('about.limitsTitle')}>
        <AppText>{t('about.limits')}</AppText>
      </Card>
      <Card title={t('language.aboutTitle')}>
        <AppText>{t('language.about')}</AppText>
      </Card>
    </Page>
  );
}
