import type { Report } from '@ms-monitoring/core/reports/report';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { usePatient, usePatientData } from '../../contexts/PatientContext';
import type { Local } from '../../data/localSession';
import { ActionButton } from '../common/ActionButton';
import { notify } from '../common/notify';

/** Sends those of these reports that wait, or were kept back. Without sharing there is no button. */
export function SendNowButton({ reports }: { reports: Local<Report>[] }) {
  const { t } = useTranslation();
  const { store, sendNow } = usePatientData();
  const { consent } = usePatient();
  const ids = reports.filter(({ sharing }) => sharing === 'pending' || sharing === 'notShared').map(({ id }) => id);
  const send = useMutation({
    mutationFn: () => sendNow(store.reports, ids),
    onSettled() {
      if (ids.some((id) => store.reports.get(id)?.item.sharing !== 'synced')) notify(t('reports.stillUnsent'), 'error');
    },
  });
  if (ids.length === 0 || !consent.sharing) return null;
  return <ActionButton kind="secondary" label={t('home.sendNow')} busy={send.isPending} onPress={send.mutate} />;
}
