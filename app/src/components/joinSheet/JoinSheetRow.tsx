import { useTranslation } from 'react-i18next';
import { api } from '../../services/api';
import { MenuRow } from '../common/MenuRow';
import { useJoinSheet } from './useJoinSheet';

export function JoinSheetRow() {
  const { t } = useTranslation();
  const { open, sheet } = useJoinSheet(async () => (await api('getPatientCode')).code);
  return (
    <>
      <MenuRow icon="qr-code-outline" label={t('joinSheet.open')} onPress={open} />
      {sheet}
    </>
  );
}
