import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePatient } from '../../contexts/PatientContext';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { IconLine } from '../common/IconLine';
import { Notice } from '../common/Notice';
import { CallButton } from '../profile/CallButton';

/** Follows every mood questionnaire. */
export function NotWatchedLive() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <IconLine icon="time-outline" text={t('questionnaire.notLive')} />
      <ActionButton kind="secondary" label={t('questionnaire.openHelp')} onPress={() => navigation.navigate('Help')} />
    </>
  );
}

/** Stands on Result and History for as long as the latest answers call for it. It names no condition. */
export function MoodSupport() {
  const { t } = useTranslation();
  const { consent, account } = usePatient();
  const audience = account.facility ? (consent.sharing ? 'marked' : 'notSeen') : 'notLinked';
  return (
    <Notice icon="heart-outline" title={t('questionnaire.supportTitle')} message={t('questionnaire.support')}>
      <CallButton to="team" />
      <CallButton to="emergency" />
      <AppText variant="strong">{t(`questionnaire.${audience}`)}</AppText>
      <NotWatchedLive />
    </Notice>
  );
}
