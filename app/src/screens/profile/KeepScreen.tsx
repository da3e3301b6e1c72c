import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Notice } from '../../components/common/Notice';
import { Page } from '../../components/common/Page';
import { InstallGuide } from '../../components/install/InstallGuide';
import { ExportRow } from '../../components/privacy/ExportRow';
import { usePatient } from '../../contexts/PatientContext';
import type { ScreenProps } from '../../navigation/routes';
import { useInstallation } from '../../services/webApp/installation';
import { useStorageLasts } from '../../services/webApp/storage';

/** What a patient can do about a browser that may clear its storage: send, export, install. */
export function KeepScreen({ navigation }: ScreenProps<'Keep'>) {
  const { t } = useTranslation();
  const { onlyHereCount: count, unsentCount } = usePatient();
  const { phone, prompt } = useInstallation();
  const lasts = useStorageLasts();
  return (
    <Page title={t('keep.title')} onBack={navigation.goBack}>
      {count === 0 && <Notice tone="good" message={t('leaving.noneOnlyHere')} />}
      {count > 0 && !lasts && <Notice icon="warning-outline" message={t('keep.onlyHere', { count })} />}
      {unsentCount > 0 && <AppText>{t('keep.send')}</AppText>}
      {count > 0 && <ExportRow />}
      {(phone || prompt) && (
        <>
          <AppText variant="heading" level={2}>
            {t('install.title')}
          </AppText>
          <AppText tone="muted">{t('install.why')}</AppText>
        </>
      )}
      {phone === 'iphone' && <Notice message={t(count > 0 ? 'keep.startsEmpty' : 'keep.signInAgain')} />}
      <InstallGuide />
    </Page>
  );
}
