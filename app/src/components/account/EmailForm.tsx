import { zodResolver } from '@hookform/resolvers/zod';
import { ROUTES } from '@ms-monitoring/core/api/routes';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAuth } from '../../contexts/AuthContext';
import { requestCode } from '../../services/auth/deviceProofs';
import { signInWithPasskey } from '../../services/device/passkeys';
import { ActionButton } from '../common/ActionButton';
import { FailureText } from '../common/FailureText';
import { FormField } from '../common/FormField';
import { StepHeading } from '../common/StepHeading';

export function EmailForm({ email, onSent }: { email: string; onSent: (email: string) => void }) {
  const { t } = useTranslation();
  const { completeSignIn } = useAuth();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(ROUTES.requestCode.body),
    defaultValues: { email },
  });
  const send = useMutation({
    mutationFn: (body: { email: string }) => requestCode(body.email),
    onSuccess: (_, body) => onSent(body.email),
  });
  const passkey = useMutation({ mutationFn: async () => completeSignIn(await signInWithPasskey()) });
  const submit = handleSubmit((body) => send.isPending || send.mutate(body));

  return (
    <>
      <StepHeading level={1} centred title={t('signIn.title')} subtitle={t('signIn.subtitle')} />
      <FormField
        control={control}
        name="email"
        label={t('signIn.email')}
        hint={t('signIn.emailHint')}
        failure={send.error}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        onSubmitEditing={() => submit()}
      />
      <ActionButton label={t('signIn.sendCode')} busy={send.isPending} onPress={submit} />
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
