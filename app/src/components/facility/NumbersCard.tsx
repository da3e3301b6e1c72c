import { zodResolver } from '@hookform/resolvers/zod';
import type { Facility } from '@ms-monitoring/core/api/account';
import { facilityNumbersSchema } from '@ms-monitoring/core/api/facility';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFacilityChange } from '../../hooks/useFacilityChange';
import { api } from '../../services/api';
import { notify } from '../common/notify';
import { ActionButton } from '../common/ActionButton';
import { Card } from '../common/Card';
import { FailureText } from '../common/FailureText';
import { FormField } from '../common/FormField';

type Numbers = Pick<Facility, 'phone' | 'emergencyPhone'>;

export function NumbersCard({ phone, emergencyPhone }: Numbers) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(facilityNumbersSchema),
    defaultValues: { phone, emergencyPhone },
  });
  const save = useFacilityChange(async (body: Numbers) => {
    await api('setFacilityNumbers', { body });
    notify(t('common.saved'));
  });
  return (
    <Card title={t('facility.numbers')}>
      <FormField control={control} name="phone" label={t('facility.phone')} inputMode="tel" />
      <FormField control={control} name="emergencyPhone" label={t('facility.emergencyPhone')} inputMode="tel" />
      <FailureText error={save.error} />
      <ActionButton
        kind="secondary"
        label={t('facility.saveNumbers')}
        busy={save.isPending}
        onPress={handleSubmit((body) => save.mutate(body))}
      />
    </Card>
  );
}
