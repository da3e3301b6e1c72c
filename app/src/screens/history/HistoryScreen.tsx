import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/common/IconButton';
import { IconLine } from '../../components/common/IconLine';
import { MenuRow } from '../../components/common/MenuRow';
import { Page } from '../../components/common/Page';
import { LoadingCards } from '../../components/common/States';
import { HistoryPanel } from '../../components/history/HistoryPanel';
import { VisitSummary } from '../../components/summary/VisitSummary';
import { usePatient } from '../../contexts/PatientContext';
import { useAllSessions } from '../../hooks/useSessions';
import { formatInstant } from '../../utils/format';

const PAGE_WIDTH = 1080;

export function HistoryScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account, consent, scheduleFacts, refresh } = usePatient();
  const { timeZone } = scheduleFacts;
  const sessions = useAllSessions();
  const [summaryShown, setSummaryShown] = useState(false);
  const hasSessions = sessions !== undefined && sessions.length > 0;
  const showSummary = () => setSummaryShown(true);

  return (
    <Page
      title={t('tabs.History')}
      maxWidth={PAGE_WIDTH}
      onRefresh={refresh}
      action={
        hasSessions && <IconButton icon="document-text-outline" label={t('summary.open')} onPress={showSummary} />
      }
    >
      {sessions ? (
        <HistoryPanel
          sessions={sessions}
          timeZone={timeZone}
          audience="patient"
          onTakeTest={consent.monitoring ? (taskType) => navigation.navigate('Task', { taskType }) : undefined}
        />
      ) : (
        <LoadingCards height={160} />
      )}
      {hasSessions && (
        <MenuRow
          icon="document-text-outline"
          label={t('summary.title')}
          hint={t('summary.hint')}
          onPress={showSummary}
        />
      )}
      {account.reviewedAt && (
        <IconLine
          icon="people-outline"
          tone="muted"
          text={t('history.reviewed', { date: formatInstant(account.reviewedAt, 'medium', timeZone) })}
        />
      )}
      {sessions && summaryShown && (
        <VisitSummary
          {...scheduleFacts}
          name={account.user.displayName}
          details={account.facility?.name}
          sessions={sessions}
          onClose={() => setSummaryShown(false)}
        />
      )}
    </Page>
  );
}
