import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { usePatient } from '../../contexts/PatientContext';
import { notify } from '../common/notify';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';

/** Mobile phones treat this as an emergency call in every country. */
const GENERAL_EMERGENCY_NUMBER = '112';

/** Shows and dials one of the facility's numbers. A patient without a facility has only the general emergency one. */
export function CallButton({ to }: { to: 'team' | 'emergency' }) {
  const { t } = useTranslation();
  const { facility } = usePatient().account;
  const number = to === 'team' ? facility?.phone : (facility?.emergencyPhone ?? GENERAL_EMERGENCY_NUMBER);
  if (!number) return null;
  // In "+44 (0)20 ..." the bracketed zero is not dialled.
  const digits = number.replace(/^(\+[\d ]+)\(0\)/, '$1').replace(/[^\d+]/g, '');
  return (
    <>
      <ActionButton
        role="link"
        kind={to === 'team' ? 'secondary' : 'destructive'}
        icon="call-outline"
        label={to === 'team' ? t('help.callTeam', { number }) : t('help.callEmergency', { number })}
        onPress={() => openURL(`tel:${digits}`).catch(() => notify(t('help.callFailed'), 'error'))}
      />
      {!facility && <AppText tone="muted">{t('help.generalNumber')}</AppText>}
    </>
  );
}
