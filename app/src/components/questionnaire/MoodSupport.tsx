import { suggestsHelp, type QuestionnaireResponse } from '@ms-monitoring/core/questionnaire/schema';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePatient } from '../../contexts/PatientContext';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { Notice } from '../common/Notice';
import { CallButton } from '../profile/CallButton';

/** Follows every mood questionnaire, above its scores. It names no condition. */
export function MoodSupport({ response }: { response: QuestionnaireResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { consent, account } = usePatient();
  const audience = account.facility ? (consent.sharing ? 'marked' : 'notSeen') : 'notLinked';
  return (
    <>
      {suggestsHelp(response) && (
        <Notice icon="heart-outline" title={t('questionnaire.supportTitle')} message={t('questionnaire.support')}>
          <CallButton to="team" />
          <CallButton to="emergency" />
          <AppText variant="strong">{t(`questionnaire.${audience}`)}</AppText>
        </Notice>
      )}
      <Notice icon="time-outline" message={t('questionnaire.notLive')}>
        <ActionButton
          kind="secondary"
          label={t('questionnaire.openHelp')}
          onPress={() => navigation.navigate('Help')}
        />
      </Notice>
    </>
  );
}
