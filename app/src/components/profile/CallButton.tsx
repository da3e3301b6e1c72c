import { useTranslation } from 'react-i18next';
import { usePatient } from '../../contexts/PatientContext';
import { AppText } from '../common/AppText';
import { DialButton } from '../common/DialButton';

/** Mobile phones treat this as an emergency call in every country. */
const GENERAL_EMERGENCY_NUMBER = '112';

/** Shows and dials one of the facility's numbers. A patient without a facility has only the general emergency one. */
export function CallButton({ to }: { to: 'team' | 'emergency' }) {
  const { t } = useTranslation();
  const { facility } = usePatient().account;
  const number = to === 'team' ? facility?.phone : (facility?.emergencyPhone ?? GENERAL_EMERGENCY_NUMBER);
  if (!number) return null;
  return (
    <>
      <DialButton
        number={number}
        kind={to === 'team' ? 'secondary' : 'destructive'}
        label={to === 'team' ? t('help.callTeam', { number }) : t('help.callEmergency', { number })}
      />
      {!facility && <AppText tone="muted">{t('help.generalNumber')}</AppText>}
    </>
  );
}
