import { zodResolver } from '@hookform/resolvers/zod';
import { ROUTES } from '@ms-monitoring/core/api/routes';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../common/ActionButton';
import { FormField } from '../common/FormField';

interface AddressFormProps {
  email: string;
  label: string;
  hint: string;
  sendCode: (email: string) => Promise<unknown>;
  onSent: (email: string) => void;
}

/** Asks for an address, and has a code sent there. */
export function AddressForm({ email, label, hint, sendCode, onSent }: AddressFormProps) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(ROUTES.requestCode.body),
    defaultValues: { email },
  });
  const send = useMutation({
    mutationFn: (body: { email: string }) => sendCode(body.email),
    onSuccess: (_, body) => onSent(body.email),
  });
  const submit = handleSubmit((body) => send.isPending || send.mutate(body));

  return (
    <>
      <FormField
        control={control}
        name="email"
        label={label}
        hint={hint}
        failure={send.error}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        onSubmitEditing={() => submit()}
      />
      <ActionButton label={t('signIn.sendCode')} busy={send.isPending} onPress={submit} />
    </>
  );
}
