import { enrolmentCodeField } from '@ms-monitoring/core/api/fields';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { InstallGuide } from '../../components/install/InstallGuide';
import { ActionButton } from '../../components/common/ActionButton';
import { AppText } from '../../components/common/AppText';
import { Column } from '../../components/common/Layout';
import { Page } from '../../components/common/Page';
import { StepHeading } from '../../components/common/StepHeading';
import { LanguagePicker } from '../../components/account/LanguagePicker';
import { SignedOutNotices } from '../../components/account/SignedOutNotices';
import { useInvitation } from '../../hooks/useInvitation';

/** Comes before sign-in, because an iPhone's home-screen app shares nothing with its browser. */
export function InstallScreen({ onDecline }: { onDecline: () => void }) {
  const { t } = useTranslation();
  const code = enrolmentCodeField.safeParse(useInvitation()).data;
  return (
    <Page maxWidth={460} footer={<ActionButton kind="quiet" label={t('install.notNow')} onPress={onDecline} />}>
      <Column gap="page" style={styles.middle}>
        <SignedOutNotices />
        <StepHeading level={1} centred title={t('install.offer')} subtitle={t('install.why')} />
        <InstallGuide />
        {code && <AppText centred>{t('install.code', { code })}</AppText>}
        <AppText variant="caption" tone="muted" centred>
          {t('install.already')}
        </AppText>
        <LanguagePicker centred />
      </Column>
    </Page>
  );
}

const styles = StyleSheet.create({ middle: { marginVertical: 'auto' } });
