import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePrivacyNotice } from '../../hooks/usePrivacyNotice';
import { MenuRow } from '../common/MenuRow';
import { versionFacts } from '../privacy/NoticeText';

export function OversightRows({ facilityId }: { facilityId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data } = usePrivacyNotice(facilityId);
  return (
    <>
      <MenuRow
        icon="reader-outline"
        label={t('privacyNotice.title')}
        hint={
          data &&
          (data.notice ? t('privacyNotice.version', versionFacts(data.notice)) : t('privacyNotice.edit.missing'))
        }
        onPress={() => navigation.navigate('PrivacyNotice')}
      />
      <MenuRow
        icon="list-outline"
        label={t('audit.title')}
        hint={t('audit.hint')}
        onPress={() => navigation.navigate('Audit')}
      />
    </>
  );
}
