import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePatientData } from '../../contexts/PatientContext';
import { useRecords } from '../../hooks/useRecords';
import { Overline } from '../common/Card';
import { MenuRow } from '../common/MenuRow';

export function VisitLinks() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const reports = useRecords(usePatientData().store.reports) ?? [];
  return (
    <>
      <Overline>{t('reports.forTeam')}</Overline>
      <MenuRow icon="help-circle-outline" label={t('reports.questionTitle')} onPress={() => navigate('Question')} />
      {reports.length > 0 && (
        <MenuRow icon="chatbubbles-outline" label={t('reports.ownTitle')} onPress={() => navigate('OwnReports')} />
      )}
    </>
  );
}
