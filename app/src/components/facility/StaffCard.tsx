import { zodResolver } from '@hookform/resolvers/zod';
import type { EnrolmentCode, Member } from '@ms-monitoring/core/api/facility';
import { ROUTES, type RequestOf } from '@ms-monitoring/core/api/routes';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAuth } from '../../contexts/AuthContext';
import { useFacilityChange } from '../../hooks/useFacilityChange';
import { api } from '../../services/api';
import { notify } from '../common/notify';
import { ActionButton } from '../common/ActionButton';
import { Card } from '../common/Card';
import { FormField } from '../common/FormField';
import { PickOne } from '../common/Pills';
import { CodeRow } from './CodeRow';
import { EntryRow } from './EntryRow';

const invitationForm = ROUTES.inviteStaff.body;
type Invitation = RequestOf<'inviteStaff'>['body'];

export function StaffCard({ staff, invitations }: { staff: Member[]; invitations: EnrolmentCode[] }) {
  const { t } = useTranslation();
  const { account, signOut } = useAuth();
  const { control, handleSubmit, reset } = useForm<Invitation, unknown, Invitation>({
    resolver: zodResolver(invitationForm),
    defaultValues: { email: '', role: 'clinician' },
  });
  const invite = useFacilityChange(async (body: Invitation) => {
    await api('inviteStaff', { body });
    reset();
    notify(t('facility.invitationSent'));
  });
  const submit = handleSubmit((body) => invite.isPending || invite.mutate(body));

  async function remove(id: string) {
    await api('removeStaff', { params: { id } });
    if (id === account?.user.id) await signOut();
  }

  return (
    <Card title={t('facility.staff')}>
      <FormField
        control={control}
        name="email"
        label={t('facility.inviteEmail')}
        failure={invite.error}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        onSubmitEditing={() => submit()}
      />
      <Controller
        control={control}
        name="role"
        render={({ field }) => (
          <PickOne
            label={t('facility.inviteRole')}
            options={invitationForm.shape.role.options}
            labelOf={(role) => t(`roles.${role}`)}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <ActionButton
        kind="secondary"
        icon="mail-outline"
        label={t('facility.invite')}
        busy={invite.isPending}
        onPress={submit}
      />
      {invitations.map((code) => (
        <CodeRow key={code.code} code={code} />
      ))}
      {staff.map(({ id, displayName, email, role }) => (
        <EntryRow
          key={id}
          name={displayName}
          notes={[t(`roles.${role}`), email]}
          question={{
            title: t('facility.removeTitle', { name: displayName }),
            message: t('facility.removeMessage'),
            confirmLabel: t('facility.remove'),
          }}
          onRemove={() => remove(id)}
        />
      ))}
    </Card>
  );
}
