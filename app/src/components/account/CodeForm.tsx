import { zodResolver } from '@hookform/resolvers/zod';
import { SIGN_IN_CODE_MINUTES } from '@ms-monitoring/core/api/fields';
import { ROUTES } from '@ms-monitoring/core/api/routes';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAuth } from '../../contexts/AuthContext';
import { api } from '../../services/api';
import { requestCode, withDeviceProofs } from '../../services/auth/deviceProofs';
import { notify } from '../common/notify';
import { ActionButton } from '../common/ActionButton';
import { FailureText } from '../common/FailureText';
import { FormField } from '../common/FormField';
import { StepHeading } from '../common/StepHeading';

export function CodeForm({ email, onResent, onBack }: { email: string; onResent?: () => void; onBack: () => void }) {
  const { t } = useTranslation();
  const { completeSignIn } = useAuth();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(ROUTES.verifyCode.body),
    defaultValues: { email, code: '' },
  });
  const verify = useMutation({
    mutationFn: async (body: { email: string; code: string }) =>
      completeSignIn(await withDeviceProofs((deviceProofs) => api('verifyCode', { body: { ...body, deviceProofs } }))),
  });
  const resend = useMutation({
    mutationFn: () => requestCode(email).then(onResent),
    onSuccess: () => notify(t('signIn.resent')),
  });
  const submit = handleSubmit((body) => verify.isPending || verify.mutate(body));

  return (
    <>
      <StepHeading
        level={1}
        centred
        title={t('signIn.codeTitle')}
        subtitle={t('signIn.codeSubtitle', { email, minutes: SIGN_IN_CODE_MINUTES })}
      />
      <FormField
        control={control}
        name="code"
        label={t('signIn.code')}
        failure={verify.error}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => submit()}
      />
      <ActionButton label={t('signIn.submit')} busy={verify.isPending} onPress={submit} />
      <ActionButton kind="quiet" label={t('signIn.resend')} busy={resend.isPending} onPress={resend.mutate} />
      <FailureText error={resend.error} />
      <ActionButton kind="quiet" label={t('signIn.otherAddress')} onPress={onBack} />
    </>
  );
}
