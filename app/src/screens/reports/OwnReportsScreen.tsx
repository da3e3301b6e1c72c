import { useTranslation } from 'react-i18next';
import { Page } from '../../components/common/Page';
import { ShortList } from '../../components/common/ShortList';
import { EmptyState, LoadingCards } from '../../components/common/States';
import { OwnReport } from '../../components/reports/OwnReport';
import { usePatientData } from '../../contexts/PatientContext';
import { useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';

export function OwnReportsScreen({ navigation }: ScreenProps<'OwnReports'>) {
  const { t } = useTranslation();
  const reports = useRecords(usePatientData().store.reports);
  const takingsBack = reports?.filter((report) => report.kind === 'takenBack');
  const told = reports?.filter((report) => report.kind !== 'takenBack').reverse();
  return (
    <Page title={t('reports.ownShortTitle')} onBack={navigation.goBack}>
      {!told && <LoadingCards />}
      {told?.length === 0 && (
        <EmptyState icon="chatbubbles-outline" title={t('reports.ownNone')} message={t('reports.ownHow')} />
      )}
      <ShortList items={told ?? []} atFirst={10}>
        {(report) => (
          <OwnReport
            key={report.id}
            report={report}
            takingBack={takingsBack?.find(({ reportId }) => reportId === report.id)}
          />
        )}
      </ShortList>
    </Page>
  );
}
