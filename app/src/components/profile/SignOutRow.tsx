import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAuth } from '../../contexts/AuthContext';
import { useOptionalPatientData } from '../../contexts/PatientContext';
import { useConfirm } from '../../hooks/useConfirm';
import { useStorageLasts } from '../../services/webApp/storage';
import { FailureText } from '../common/FailureText';
import { MenuRow } from '../common/MenuRow';

export function SignOutRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { signOut } = useAuth();
  const patient = useOptionalPatientData();
  const { confirm, dialog } = useConfirm();
  const unsent = useStorageLasts() ? 'profile.signOutUnsent' : 'keep.signOut';
  const leave = useMutation({ mutationFn: () => signOut() });

  async function ask() {
    const count = patient?.view.onlyHereCount ?? 0;
    const whatStays = count > 0 ? t(unsent, { count }) : t('profile.signOutKept');
    const confirmed = await confirm({
      title: t('profile.signOutTitle'),
      message: patient ? whatStays : t('profile.signOutMessage'),
      confirmLabel: t('common.signOut'),
      destructive: true,
      instead: patient ? { label: t('leaving.remove'), onPress: () => navigation.navigate('Removal') } : undefined,
    });
    if (confirmed) leave.mutate();
  }

  return (
    <>
      <MenuRow destructive icon="log-out-outline" label={t('common.signOut')} onPress={ask} />
      <FailureText error={leave.error} />
      {dialog}
    </>
  );
}
