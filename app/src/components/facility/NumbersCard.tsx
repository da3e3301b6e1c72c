import { zodResolver } from '@hookform/resolvers/zod';
import type { Facility } from '@ms-monitoring/core/api/account';
import { FACILITY_NUMBERS, facilityNumbersSchema } from '@ms-monitoring/core/api/facility';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFacilityChange } from '../../hooks/useFacilityChange';
import { api, isApiError } from '../../services/api';
import { ActionButton } from '../common/ActionButton';
import { Card } from '../common/Card';
import { FailureText } from '../common/FailureText';
import { FormField } from '../common/FormField';
import { notify } from '../common/notify';
import { ProblemText } from '../common/ProblemText';

type Numbers = Pick<Facility, 'phone' | 'emergencyPhone'>;

/** It follows the server until someone types, and then saves only what they changed. */
export function NumbersCard({ phone, emergencyPhone }: Numbers) {
  const { t } = useTranslation();
  const latest = { phone, emergencyPhone };
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(facilityNumbersSchema),
    defaultValues: latest,
  });
  const { isDirty, defaultValues } = formState;
  const beforeTyping = { ...latest, ...defaultValues };

  const save = useFacilityChange(async ({ typed, was }: { typed: Numbers; was: Numbers }) => {
    const changed = FACILITY_NUMBERS.filter((name) => typed[name] !== beforeTyping[name]);
    const body = { ...Object.fromEntries(changed.map((name) => [name, typed[name]])), was };
    if (changed.length > 0) await api('setFacilityNumbers', { body });
    reset(typed);
    notify(t('common.saved'));
  });
  const hasClashed = isApiError(save.error, 'editConflict');
  const isIdle = !isDirty && !save.isPending;
  const forgetFailure = save.reset;
  useEffect(() => {
    if (!isIdle) return;
    reset({ phone, emergencyPhone });
    forgetFailure();
  }, [isIdle, reset, forgetFailure, phone, emergencyPhone]);

  return (
    <Card title={t('facility.numbers')}>
      <FormField control={control} name="phone" label={t('facility.phone')} hint={t('facility.phoneHint')} />
      <FormField control={control} name="emergencyPhone" label={t('facility.emergencyPhone')} inputMode="tel" />
      {hasClashed ? (
        <ProblemText>{t('facility.numbersClash', latest)}</ProblemText>
      ) : (
        <FailureText error={save.error} />
      )}
      <ActionButton
        kind="secondary"
        label={t('facility.saveNumbers')}
        busy={save.isPending}
        onPress={handleSubmit((typed) => save.mutate({ typed, was: hasClashed ? latest : beforeTyping }))}
      />
    </Card>
  );
}
