import type { PatientDetail } from '@ms-monitoring/core/api/clinic';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDesk } from '../../../contexts/DeskContext';
import { api } from '../../../services/api';
import { FailureText } from '../../common/FailureText';
import { PickOne } from '../../common/Pills';
import { Sheet } from '../../history/Sheet';
import { ToolButton } from '../ToolButton';

const NOBODY = '';

export function Assignment({ detail: { id, displayName, assigneeId } }: { detail: PatientDetail }) {
  const { t } = useTranslation();
  const { colleagues, nameOf, refresh } = useDesk();
  const [isChoosing, setChoosing] = useState(false);
  const assign = useMutation({
    mutationFn: (chosen: string) => api('assignPatient', { params: { id }, body: { assigneeId: chosen || null } }),
    onSuccess: () => refresh().then(() => setChoosing(false)),
  });
  const name = nameOf(assigneeId);
  return (
    <>
      <ToolButton
        icon={name ? 'person-circle-outline' : 'person-add-outline'}
        label={name ? t('record.assignedTo', { name }) : t('record.assign')}
        onPress={() => setChoosing(true)}
      />
      {isChoosing && (
        <Sheet small title={t('record.assignTitle', { name: displayName })} onBack={() => setChoosing(false)}>
          <PickOne
            label={t('record.assign')}
            options={[...(colleagues.data?.clinicians.map((clinician) => clinician.id) ?? []), NOBODY]}
            labelOf={(option) => nameOf(option) ?? t('record.nobody')}
            value={assigneeId ?? NOBODY}
            onChange={(chosen) => assign.isPending || assign.mutate(chosen)}
          />
          <FailureText error={assign.error ?? colleagues.error} />
        </Sheet>
      )}
    </>
  );
}
