import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAuth } from '../../contexts/AuthContext';
import { ActionButton } from '../common/ActionButton';
import { FailureText } from '../common/FailureText';

/** For the screens before consent, where there are no unsent results to warn of. */
export function SignOutButton({ kind }: { kind: 'main' | 'quiet' }) {
  const { t } = useTranslation();
  const { signOut } = useAuth();
  const leave = useMutation({ mutationFn: () => signOut() });
  return (
    <>
      <ActionButton kind={kind} label={t('common.signOut')} busy={leave.isPending} onPress={leave.mutate} />
      <FailureText error={leave.error} />
    </>
  );
}
