import { CONSENT_VERSION } from '@ms-monitoring/core/api/account';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePatient } from '../../contexts/PatientContext';
import { useSetting } from '../../hooks/useSetting';
import { MenuRow } from '../common/MenuRow';
import { Notice } from '../common/Notice';
import { TEXT_PUT_OFF } from './textPutOff';

/** What Home says about consent that can wait until after the day's tasks. */
export function ConsentNews() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account, consent, sharingUnknown } = usePatient();
  const [putOff] = useSetting(TEXT_PUT_OFF);
  const isBeingAsked = sharingUnknown && account.consent?.sharing;
  if (!account.facility || !consent.monitoring || isBeingAsked) return null;
  return (
    <>
      {!consent.sharing && <Notice quiet icon="phone-portrait-outline" message={t('home.notSharing')} />}
      {account.consent?.version !== CONSENT_VERSION && putOff !== CONSENT_VERSION && (
        <MenuRow
          icon="document-text-outline"
          label={t('consent.offerTitle')}
          hint={t('consent.offer')}
          onPress={() => navigation.navigate('Consent')}
        />
      )}
    </>
  );
}
