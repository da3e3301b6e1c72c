import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { usePatient } from '../../contexts/PatientContext';
import { notify } from '../common/notify';
import { ActionButton } from '../common/ActionButton';

/** Shows and dials one of the facility's numbers. A patient without a facility sees nothing. */
export function CallButton({ to }: { to: 'team' | 'emergency' }) {
  const { t } = useTranslation();
  const { facility } = usePatient().account;
  if (!facility) return null;
  const number = to === 'team' ? facility.phone : facility.emergencyPhone;
  // In "+44 (0)20 ..." the bracketed zero is not dialled.
  const digits = number.replace(/^(\+[\d ]+)\(0\)/, '$1').replace(/[^\d+]/g, '');
  return (
    <ActionButton
      role="link"
      kind={to === 'team' ? 'secondary' : 'destructive'}
      icon="call-outline"
      label={to === 'team' ? t('help.callTeam', { number }) : t('help.callEmergency', { number })}
      onPress={() => openURL(`tel:${digits}`).catch(() => notify(t('help.callFailed'), 'error'))}
    />
  );
}
