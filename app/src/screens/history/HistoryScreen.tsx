import type { TaskType } from '@ms-monitoring/core/tasks';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/common/IconButton';
import { IconLine } from '../../components/common/IconLine';
import { MenuRow } from '../../components/common/MenuRow';
import { Page } from '../../components/common/Page';
import { LoadingCards } from '../../components/common/States';
import { PatientNote } from '../../components/findings/PatientNote';
import { ScoreCover, useScoreCover } from '../../components/findings/ScoreCover';
import { tellTask } from '../../components/findings/wording';
import { EmptyHistory } from '../../components/history/EmptyHistory';
import { HistoryTabs } from '../../components/history/HistoryTabs';
import { Overview } from '../../components/history/Overview';
import { PeriodPicker } from '../../components/history/PeriodPicker';
import { TaskHistory } from '../../components/history/TaskHistory';
import { usePeriodChoice } from '../../components/history/usePeriodChoice';
import { VisitSummary } from '../../components/summary/VisitSummary';
import { HistoryFailure } from '../../components/sync/OnceHistoryIsKnown';
import { usePatient } from '../../contexts/PatientContext';
import type { LocalSession } from '../../data/localSession';
import { useCourses } from '../../hooks/useCourses';
import { useOwnStory } from '../../hooks/useOwnStory';
import { useAllSessions } from '../../hooks/useSessions';
import { formatInstant } from '../../utils/format';

const PAGE_WIDTH = 1080;
const NO_SESSIONS: LocalSession[] = [];

export function HistoryScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account, consent, scheduleFacts, history, refresh } = usePatient();
  const { timeZone } = scheduleFacts;
  const stored = useAllSessions();
  const sessions = stored ?? NO_SESSIONS;
  const story = useOwnStory();
  const courses = useCourses(stored, timeZone);
  const choice = usePeriodChoice(sessions, timeZone, 6, story);
  const { covered, uncover } = useScoreCover();
  const [taskType, setTaskType] = useState<TaskType>();
  // A card far down the overview opens its chart from the top, as a new page.
  const [cardsOpened, setCardsOpened] = useState(0);
  const [summaryShown, setSummaryShown] = useState(false);
  const hasSummary = story !== undefined && sessions.length + story.reports.length > 0;
  const showSummary = () => setSummaryShown(true);
  const cover = covered && <ScoreCover onUncover={uncover} />;

  function content() {
    if (!stored || (history === 'loading' && sessions.length === 0)) return <LoadingCards height={160} />;
    if (history === 'failed' && sessions.length === 0) return null;
    if (sessions.length === 0) return <EmptyHistory audience="patient" hasAttempts={false} timeZone={timeZone} />;
    if (cover) {
      return (
        <>
          {courses.map((one) => (
            <PatientNote key={one.taskType} tellings={tellTask(one, timeZone)} covered />
          ))}
          {cover}
        </>
      );
    }
    const course = courses.find((one) => one.taskType === taskType);
    const openCard = (task: TaskType) => {
      setTaskType(task);
      setCardsOpened(cardsOpened + 1);
    };
    return (
      <>
        <HistoryTabs taskType={taskType} onChange={setTaskType} />
        {course ? (
          <TaskHistory
            key={taskType}
            {...{ course, sessions, choice }}
            audience="patient"
            onTakeTest={
              consent.monitoring ? () => navigation.navigate('Task', { taskType: course.taskType }) : undefined
            }
          />
        ) : (
          <>
            <PeriodPicker choice={choice} />
            <Overview courses={courses} choice={choice} onOpen={openCard} />
          </>
        )}
      </>
    );
  }

  return (
    <Page
      key={cardsOpened}
      title={t('tabs.History')}
      maxWidth={PAGE_WIDTH}
      onRefresh={refresh}
      action={hasSummary && <IconButton icon="document-text-outline" label={t('summary.open')} onPress={showSummary} />}
    >
      {history === 'failed' && <HistoryFailure />}
      {content()}
      {hasSummary && (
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
      {summaryShown && (
        <VisitSummary
          {...{ ...scheduleFacts, sessions, story, cover }}
          name={account.user.displayName}
          details={account.facility?.name}
          onClose={() => setSummaryShown(false)}
        />
      )}
    </Page>
  );
}
