import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAuth } from '../../contexts/AuthContext';
import { useOptionalPatientData } from '../../contexts/PatientContext';
import { useConfirm } from '../../hooks/useConfirm';
import { FailureText } from '../common/FailureText';
import { MenuRow } from '../common/MenuRow';

export function SignOutRow() {
  const { t } = useTranslation();
  const { signOut } = useAuth();
  const patient = useOptionalPatientData();
  const { confirm, dialog } = useConfirm();
  const leave = useMutation({ mutationFn: () => signOut() });

  async function ask() {
    const { unsentCount = 0, notSharedCount = 0, refusedCount = 0 } = patient?.view ?? {};
    const count = unsentCount + notSharedCount + refusedCount;
    const confirmed = await confirm({
      title: t('profile.signOutTitle'),
      message: count > 0 ? t('profile.signOutUnsent', { count }) : t('profile.signOutMessage'),
      confirmLabel: t('common.signOut'),
      destructive: true,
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
