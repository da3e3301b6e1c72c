import { zodResolver } from '@hookform/resolvers/zod';
import { enrolmentCodeField, nameField } from '@ms-monitoring/core/api/fields';
import type { ReplyOf } from '@ms-monitoring/core/api/routes';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useAuth } from '../../contexts/AuthContext';
import { api } from '../../services/api';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { FailureText } from '../common/FailureText';
import { FormField } from '../common/FormField';
import { IconDisc } from '../common/IconDisc';
import { Row } from '../common/Layout';

const codeForm = z.object({ code: enrolmentCodeField });
const nameForm = z.object({ name: nameField });

interface JoinProps extends ReplyOf<'previewEnrolment'> {
  code: string;
  onJoined: (name: string) => void;
}

function Join({ code, facilityName, role, onJoined }: JoinProps) {
  const { t } = useTranslation();
  const { account, setAccount } = useAuth();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(nameForm),
    defaultValues: { name: account?.user.displayName ?? '' },
  });
  const join = useMutation({
    async mutationFn(name: string) {
      // A patient's name leaves the device only with their consent.
      const joined = await api('enrol', { body: { code, displayName: role === 'patient' ? undefined : name } });
      onJoined(name);
      await setAccount(joined);
    },
  });
  const submit = handleSubmit(({ name }) => join.mutate(name));

  return (
    <>
      <Card>
        <Row>
          <IconDisc name="business-outline" />
          <AppText variant="heading">{facilityName}</AppText>
        </Row>
        <AppText tone="muted">{t(`enrolment.joiningAs.${role}`)}</AppText>
      </Card>
      <FormField
        control={control}
        name="name"
        label={t('enrolment.name')}
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={() => submit()}
      />
      <FailureText error={join.error} />
      <ActionButton label={t('enrolment.join')} busy={join.isPending} onPress={submit} />
    </>
  );
}

export function Enrolment({ code, onJoined }: Pick<JoinProps, 'code' | 'onJoined'>) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ resolver: zodResolver(codeForm), defaultValues: { code } });
  const preview = useMutation({ mutationFn: (body: { code: string }) => api('previewEnrolment', { body }) });
  const submit = handleSubmit((body) => preview.mutate(body));

  if (preview.isSuccess) {
    return (
      <>
        <Join {...preview.data} code={preview.variables.code} onJoined={onJoined} />
        <ActionButton kind="quiet" label={t('enrolment.otherCode')} onPress={preview.reset} />
      </>
    );
  }
  return (
    <>
      <FormField
        control={control}
        name="code"
        label={t('enrolment.code')}
        hint={t('enrolment.subtitle')}
        failure={preview.error}
        autoCapitalize="characters"
        autoComplete="off"
        onSubmitEditing={() => submit()}
      />
      <ActionButton label={t('enrolment.find')} busy={preview.isPending} onPress={submit} />
    </>
  );
}
