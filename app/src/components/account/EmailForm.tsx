import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAuth } from '../../contexts/AuthContext';
import { requestCode } from '../../services/auth/deviceProofs';
import { signInWithPasskey } from '../../services/device/passkeys';
import { ActionButton } from '../common/ActionButton';
import { FailureText } from '../common/FailureText';
import { StepHeading } from '../common/StepHeading';
import { AddressForm } from './AddressForm';

export function EmailForm({ email, onSent }: { email: string; onSent: (email: string) => void }) {
  const { t } = useTranslation();
  const { completeSignIn } = useAuth();
  const passkey = useMutation({ mutationFn: async () => completeSignIn(await signInWithPasskey()) });

  return (
    <>
      <StepHeading level={1} centred title={t('signIn.title')} subtitle={t('signIn.subtitle')} />
      <AddressForm
        email={email}
        label={t('signIn.email')}
        hint={t('signIn.emailHint')}
        sendCode={requestCode}
        onSent={onSent}
      />
      <ActionButton
        kind="secondary"
        icon="key-outline"
        label={t('signIn.withPasskey')}
        busy={passkey.isPending}
        onPress={passkey.mutate}
      />
      <FailureText error={passkey.error} />
    </>
  );
}
