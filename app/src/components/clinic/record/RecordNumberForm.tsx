import { zodResolver } from '@hookform/resolvers/zod';
import type { PatientDetail } from '@ms-monitoring/core/api/clinic';
import { ROUTES } from '@ms-monitoring/core/api/routes';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api } from '../../../services/api';
import { ActionButton } from '../../common/ActionButton';
import { FormField } from '../../common/FormField';
import { Row } from '../../common/Layout';

interface RecordNumberFormProps {
  detail: PatientDetail;
  reload: () => Promise<unknown>;
  onClose: () => void;
}

export function RecordNumberForm({ detail: { id, recordNumber }, reload, onClose }: RecordNumberFormProps) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(ROUTES.setRecordNumber.body),
    defaultValues: { recordNumber },
  });
  const save = useMutation({
    mutationFn: (body: { recordNumber: string }) => api('setRecordNumber', { params: { id }, body }),
    onSuccess: () => reload().then(onClose),
  });
  const submit = handleSubmit((body) => save.mutate(body));
  return (
    <>
      <FormField
        control={control}
        name="recordNumber"
        label={t('clinic.record.number')}
        failure={save.error}
        autoFocus
        autoComplete="off"
        onSubmitEditing={() => submit()}
      />
      <Row wrap>
        <ActionButton label={t('common.save')} busy={save.isPending} onPress={submit} />
        <ActionButton kind="quiet" label={t('common.cancel')} onPress={onClose} />
      </Row>
    </>
  );
}
