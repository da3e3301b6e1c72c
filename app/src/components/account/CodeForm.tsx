import { zodResolver } from '@hookform/resolvers/zod';
import { SIGN_IN_CODE_MINUTES } from '@ms-monitoring/core/api/fields';
import { ROUTES } from '@ms-monitoring/core/api/routes';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { notify } from '../common/notify';
import { ActionButton } from '../common/ActionButton';
import { FailureText } from '../common/FailureText';
import { FormField } from '../common/FormField';
import { StepHeading } from '../common/StepHeading';

interface CodeFormProps {
  level: 1 | 2;
  email: string;
  submitLabel: string;
  sendCode: (email: string) => Promise<unknown>;
  onCode: (code: string) => Promise<void>;
  onBack: () => void;
}

/** Asks for the code that was sent to an address. */
export function CodeForm({ level, email, submitLabel, sendCode, onCode, onBack }: CodeFormProps) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(ROUTES.verifyCode.body),
    defaultValues: { email, code: '' },
  });
  const verify = useMutation({ mutationFn: (body: { code: string }) => onCode(body.code) });
  const resend = useMutation({
    mutationFn: () => sendCode(email),
    onSuccess: () => notify(t('signIn.resent')),
  });
  const submit = handleSubmit((body) => verify.isPending || verify.mutate(body));

  return (
    <>
      <StepHeading
        level={level}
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
      <ActionButton label={submitLabel} busy={verify.isPending} onPress={submit} />
      <ActionButton kind="quiet" label={t('signIn.resend')} busy={resend.isPending} onPress={resend.mutate} />
      <FailureText error={resend.error} />
      <ActionButton kind="quiet" label={t('signIn.otherAddress')} onPress={onBack} />
    </>
  );
}
