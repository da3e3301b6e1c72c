import { TASK_TYPES } from '@ms-monitoring/core/tasks';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Column } from '../../components/common/Layout';
import { Page } from '../../components/common/Page';
import { Agenda } from '../../components/home/Agenda';
import { LastReview, RequestedTests } from '../../components/home/CareTeamNews';
import { CheckAgainCard } from '../../components/home/CheckAgainCard';
import { AnyTest } from '../../components/home/AnyTest';
import { HomeNotices } from '../../components/home/HomeNotices';
import { ReportEntry } from '../../components/home/ReportEntry';
import { VisitLinks } from '../../components/home/VisitLinks';
import { OnceHistoryIsKnown } from '../../components/sync/OnceHistoryIsKnown';
import { MonitoringOff } from '../../components/task/MonitoringOff';
import { taskScript } from '../../config/tasks';
import { SPACE } from '../../constants/metrics';
import { usePatient } from '../../contexts/PatientContext';
import { useNow } from '../../hooks/useNow';
import { formatInstant } from '../../utils/format';

const partOfDay = (hour: number) => (hour < 12 ? 'morning' : hour < 18 ? 'afternoon' : 'evening');

export function HomeScreen() {
  const { t } = useTranslation();
  const { account, consent, scheduleFacts, refresh } = usePatient();
  const now = useNow();
  const client = useQueryClient();

  // A browser fetches the tests now, so that they still open if the connection drops.
  useEffect(() => {
    if (Platform.OS === 'web') for (const taskType of TASK_TYPES) void client.prefetchQuery(taskScript(taskType));
  }, [client]);

  return (
    <Page onRefresh={refresh}>
      <Column gap="tight" centred style={styles.greeting}>
        <AppText variant="title" level={1} centred>
          {t(`home.greeting.${partOfDay(now.getHours())}`, { name: account.user.displayName })}
        </AppText>
        <AppText tone="muted" centred>
          {formatInstant(now, 'weekday', scheduleFacts.timeZone)}
        </AppText>
      </Column>
      <ReportEntry />
      <HomeNotices />
      <RequestedTests />
      {consent.monitoring && <CheckAgainCard now={now} />}
      {consent.monitoring ? (
        <OnceHistoryIsKnown meanwhile={<AnyTest />}>
          <Agenda now={now} />
        </OnceHistoryIsKnown>
      ) : (
        <MonitoringOff />
      )}
      <VisitLinks />
      <LastReview now={now} />
    </Page>
  );
}

const styles = StyleSheet.create({ greeting: { paddingTop: SPACE.page, paddingBottom: SPACE.tight } });
