import { zodResolver } from '@hookform/resolvers/zod';
import { ROUTES } from '@ms-monitoring/core/api/routes';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/common/ActionButton';
import { Card } from '../../components/common/Card';
import { FormField } from '../../components/common/FormField';
import { Page } from '../../components/common/Page';
import { BodyDetails } from '../../components/profile/BodyDetails';
import { useAuth } from '../../contexts/AuthContext';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import type { ScreenProps } from '../../navigation/routes';
import { api } from '../../services/api';
import { notify } from '../../components/common/notify';

export function DetailsScreen({ navigation }: ScreenProps<'Details'>) {
  const { t } = useTranslation();
  const { account, setAccount } = useAuth();
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(ROUTES.rename.body),
    defaultValues: { displayName: account?.user.displayName ?? '' },
  });
  const rename = useMutation({
    mutationFn: async (body: { displayName: string }) => setAccount(await api('rename', { body })),
    onSuccess(_, body) {
      reset(body);
      notify(t('common.saved'));
    },
  });
  const dialog = useLeaveGuard(formState.isDirty);

  return (
    <Page title={t('profile.rows.Details')} onBack={navigation.goBack}>
      <Card>
        <FormField
          control={control}
          name="displayName"
          label={t('enrolment.name')}
          failure={rename.error}
          autoComplete="name"
        />
        <ActionButton
          kind="secondary"
          label={t('profile.saveName')}
          busy={rename.isPending}
          onPress={handleSubmit((body) => rename.mutate(body))}
        />
      </Card>
      {account?.user.role === 'patient' && <BodyDetails />}
      {dialog}
    </Page>
  );
}
