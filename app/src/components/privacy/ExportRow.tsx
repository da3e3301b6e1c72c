import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { usePatientData } from '../../contexts/PatientContext';
import { useConfirm } from '../../hooks/useConfirm';
import { api, isOutage } from '../../services/api';
import { shareExport } from './dataExport';
import { FailureText } from '../common/FailureText';
import { MenuRow } from '../common/MenuRow';

export function ExportRow() {
  const { t } = useTranslation();
  const data = usePatientData();
  const { confirm, dialog } = useConfirm();
  const exporting = useMutation({
    async mutationFn() {
      try {
        await shareExport(data, await api('exportData'));
      } catch (error) {
        if (!isOutage(error)) throw error;
        const phoneOnly = await confirm({
          title: t('myData.exportOfflineTitle'),
          message: t('myData.exportOffline'),
          confirmLabel: t('myData.exportPhoneOnly'),
        });
        if (phoneOnly) await shareExport(data, null);
      }
    },
  });

  return (
    <>
      <MenuRow
        icon="download-outline"
        label={t('myData.export')}
        hint={t(exporting.isPending ? 'myData.exporting' : 'myData.exportHint')}
        onPress={() => exporting.isPending || exporting.mutate()}
      />
      <FailureText error={exporting.error} />
      {dialog}
    </>
  );
}
