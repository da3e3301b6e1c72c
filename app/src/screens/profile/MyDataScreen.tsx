import { useTranslation } from 'react-i18next';
import { MenuRow } from '../../components/common/MenuRow';
import { Page } from '../../components/common/Page';
import { AccessLogCard } from '../../components/privacy/AccessLogCard';
import { ConsentCard } from '../../components/privacy/ConsentCard';
import { ExportRow } from '../../components/privacy/ExportRow';
import { NoticeRow } from '../../components/privacy/NoticeRow';
import { useConsentChange } from '../../components/privacy/useConsentChange';
import { usePatient } from '../../contexts/PatientContext';
import type { ScreenProps } from '../../navigation/routes';

export function MyDataScreen({ navigation }: ScreenProps<'MyData'>) {
  const { t } = useTranslation();
  const { account, consent } = usePatient();
  const change = useConsentChange();

  return (
    <Page title={t('profile.rows.MyData')} onBack={navigation.goBack}>
      <ConsentCard change={change} />
      {account.facility && (
        <MenuRow
          icon="document-text-outline"
          label={t('consent.read')}
          onPress={() => navigation.navigate('Consent')}
        />
      )}
      <NoticeRow facility={account.facility} />
      <AccessLogCard />
      <ExportRow />
      <MenuRow
        icon="phone-portrait-outline"
        label={t('leaving.remove')}
        hint={t('leaving.removeHint')}
        onPress={() => navigation.navigate('Removal')}
      />
      {consent.monitoring && (
        <MenuRow
          destructive
          icon="hand-left-outline"
          label={t('myData.switchOff.monitoring.confirm')}
          onPress={() => change.switchTo('monitoring', false)}
        />
      )}
      <MenuRow
        destructive
        icon="trash-outline"
        label={t('deletion.title')}
        onPress={() => navigation.navigate('Deletion')}
      />
      {change.dialog}
    </Page>
  );
}
