import { TASK_TYPES } from '@ms-monitoring/core/tasks';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { Page } from '../../components/common/Page';
import { ConsentNews } from '../../components/consent/ConsentNews';
import { ComingUp, Today } from '../../components/home/Agenda';
import { AnyTest } from '../../components/home/AnyTest';
import { CheckAgainCard } from '../../components/home/CheckAgainCard';
import { DayProgress } from '../../components/home/DayProgress';
import { FirstStep } from '../../components/home/FirstStep';
import { Greeting } from '../../components/home/Greeting';
import { HomeNotices } from '../../components/home/HomeNotices';
import { LastReview } from '../../components/home/LastReview';
import { MailOffer } from '../../components/home/MailOffer';
import { ReportRow, UnsentReports } from '../../components/home/ReportEntry';
import { useAgenda } from '../../components/home/useAgenda';
import { VisitLinks } from '../../components/home/VisitLinks';
import { OnceHistoryIsKnown } from '../../components/sync/OnceHistoryIsKnown';
import { MonitoringOff } from '../../components/task/MonitoringOff';
import { taskScript } from '../../config/tasks';
import { usePatient } from '../../contexts/PatientContext';
import { useNow } from '../../hooks/useNow';

/** What has gone wrong comes first, then what to do today, then what can wait. */
export function HomeScreen() {
  const { consent, history, refresh } = usePatient();
  const now = useNow();
  const agenda = useAgenda(now);
  const hasAgenda = consent.monitoring && history === 'known';
  const firstStep = hasAgenda ? agenda.firstStep : undefined;
  const client = useQueryClient();

  // A browser fetches the tests now, so that they still open if the connection drops.
  useEffect(() => {
    if (Platform.OS === 'web') for (const taskType of TASK_TYPES) void client.prefetchQuery(taskScript(taskType));
  }, [client]);

  return (
    <Page onRefresh={refresh}>
      <Greeting now={now} />
      {hasAgenda && !firstStep && <DayProgress agenda={agenda} />}
      <UnsentReports />
      <HomeNotices />
      {consent.monitoring && <CheckAgainCard now={now} />}

      {firstStep ? <FirstStep taskType={firstStep.taskType} /> : <ReportRow />}
      {consent.monitoring ? (
        <OnceHistoryIsKnown meanwhile={<AnyTest />}>
          <Today agenda={agenda} />
        </OnceHistoryIsKnown>
      ) : (
        <MonitoringOff />
      )}
      {firstStep && <ReportRow />}

      <ConsentNews />
      <MailOffer />
      <LastReview now={now} />
      {hasAgenda && <ComingUp agenda={agenda} />}
      <VisitLinks />
    </Page>
  );
}
