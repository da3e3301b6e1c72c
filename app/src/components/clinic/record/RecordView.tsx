import { DAY_MS } from '@ms-monitoring/core/calendar';
import { currentEvents } from '@ms-monitoring/core/reports/event';
import type { TaskType } from '@ms-monitoring/core/tasks';
import type { PeriodLength } from '@ms-monitoring/core/trends/period';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SPACE, WIDEST_PAGE } from '../../../constants/metrics';
import { themedStyles } from '../../../contexts/AppearanceContext';
import { useDesk } from '../../../contexts/DeskContext';
import { useAtDesk } from '../../../hooks/useAtDesk';
import { useCourses } from '../../../hooks/useCourses';
import { useCramped } from '../../../hooks/useCramped';
import type { PatientRecord } from '../../../hooks/usePatientRecord';
import { useTextScale } from '../../../hooks/useTextScale';
import { Row } from '../../common/Layout';
import { Page } from '../../common/Page';
import { Sheet } from '../../history/Sheet';
import { TaskHistory } from '../../history/TaskHistory';
import { usePeriodChoice } from '../../history/usePeriodChoice';
import { Freshness, type FreshnessProps } from '../Freshness';
import { nextToReview } from '../review/nextPatient';
import { ReviewCard } from '../review/ReviewCard';
import { useReview } from '../review/useReview';
import { useReviewKeys } from '../review/useReviewKeys';
import { ChartLanes } from './ChartLanes';
import { Findings } from './Findings';
import { PatientStepper } from './PatientStepper';
import { RecordCards } from './RecordCards';
import { RecordHeader } from './RecordHeader';
import { RecordTools } from './RecordTools';

const SIDE_WIDTH = 384;

const MONTH_MS = 30 * DAY_MS;

/** A year, unless a shorter period holds all that there is. */
function monthsToShow({ sessions, story }: PatientRecord): PeriodLength {
  const dates = [...sessions.map(({ endedAt }) => endedAt), ...currentEvents(story.events).map(({ day }) => day)];
  const holdsAll = (months: number) => dates.every((date) => Date.now() - Date.parse(date) < months * MONTH_MS);
  return ([3, 6] as const).find(holdsAll) ?? 12;
}

interface RecordViewProps extends Pick<FreshnessProps, 'query'> {
  record: PatientRecord;
  /** To another patient, or with none to the list. */
  goTo: (patientId?: string) => void;
}

/** On a desk, what awaits review stands beside the charts. On a phone it comes first. */
export function RecordView({ record, query, goTo }: RecordViewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const atDesk = useAtDesk();
  const isCramped = useCramped();
  const sideWidth = SIDE_WIDTH * useTextScale();
  const { facility, rows, view, refresh } = useDesk();
  const { detail, sessions, story, cursor } = record;
  const courses = useCourses(sessions, facility.timezone);
  const choice = usePeriodChoice(sessions, facility.timezone, monthsToShow(record), story);
  const [openedTask, openTask] = useState<TaskType>();
  const opened = courses.find(({ taskType }) => taskType === openedTask);

  const page = useRef<ScrollView>(null);
  const chartsTop = useRef(0);

  const review = useReview(detail, { cursor, reportsCursor: story.reportsCursor });
  const reviewAndNext = () => review.save(() => goTo(nextToReview(rows, detail.id, view.only)?.id));
  const { keyArea, mainButton } = useReviewKeys(review.choose, () => record.isWhole && reviewAndNext());

  const freshness = <Freshness query={query} onRefresh={refresh} />;
  const findings = <Findings {...{ record, courses }} onOpen={openTask} />;
  const reviewCard = <ReviewCard {...{ record, review, mainButton }} onReviewAndNext={reviewAndNext} />;
  const awaitsReview = detail.needsAttention || detail.followUpDue;

  return (
    <View {...keyArea} style={styles.panes}>
      <Page
        maxWidth={WIDEST_PAGE}
        header={<RecordHeader detail={detail} status={!atDesk && !isCramped && freshness} onBack={() => goTo()} />}
        onRefresh={refresh}
        scrollRef={page}
      >
        {!atDesk && isCramped && freshness}
        {!atDesk && findings}
        {!atDesk && awaitsReview && reviewCard}
        <View onLayout={({ nativeEvent }) => (chartsTop.current = nativeEvent.layout.y)}>
          <RecordTools {...{ record, courses, choice }} />
        </View>
        <ChartLanes {...{ record, courses, choice }} onOpen={openTask} />
        {!atDesk && !awaitsReview && reviewCard}
        <RecordCards
          {...{ record, choice }}
          showCharts={() => page.current?.scrollTo({ y: chartsTop.current, animated: false })}
        />
      </Page>
      {atDesk && (
        <SafeAreaView edges={['top', 'right', 'bottom']} style={[styles.side, { width: sideWidth }]}>
          <Row style={styles.status}>
            <PatientStepper id={detail.id} goTo={goTo} />
            {freshness}
          </Row>
          <ScrollView
            tabIndex={Platform.OS === 'web' ? 0 : undefined}
            style={styles.findings}
            contentContainerStyle={styles.cards}
          >
            {findings}
          </ScrollView>
          {reviewCard}
        </SafeAreaView>
      )}
      {opened && (
        <Sheet
          title={t('common.labelled', { label: detail.displayName, value: t(`tasks.${opened.taskType}`) })}
          maxWidth={1200}
          onBack={() => openTask(undefined)}
        >
          <TaskHistory
            course={opened}
            {...{ sessions, choice }}
            audience="clinician"
            patientName={detail.displayName}
          />
        </Sheet>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  side: { gap: SPACE.small, paddingTop: SPACE.small, paddingRight: SPACE.page, paddingBottom: SPACE.page },
  status: { justifyContent: 'space-between' },
  findings: { flexBasis: 0, minHeight: '22%' },
  cards: { gap: SPACE.small },
}));
