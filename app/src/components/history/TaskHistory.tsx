import type { MeasureId } from '@ms-monitoring/core/measures';
import { followedMeasures, previousComparable } from '@ms-monitoring/core/trends/comparable';
import { courseOf, type TaskCourse } from '@ms-monitoring/core/trends/course';
import { inTimeOrder } from '@ms-monitoring/core/trends/timeline';
import { isJudged } from '@ms-monitoring/core/trends/watch';
import { Fragment, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/metrics';
import { useTextScale } from '../../hooks/useTextScale';
import { chartedIds } from '../charts/stops';
import { useWidth } from '../charts/useWidth';
import { Column } from '../common/Layout';
import { NoteTitle } from '../findings/FindingNote';
import { tellTask } from '../findings/wording';
import { MeasureNote } from './MeasureNote';
import { MeasureView } from './MeasureView';
import { PeriodPicker } from './PeriodPicker';
import { SessionDetails } from './SessionDetails';
import { SessionList } from './SessionList';
import { Sheet } from './Sheet';
import { SparklineCard } from './SparklineCard';
import type { Audience, ShownSession } from './types';
import type { PeriodChoice } from './usePeriodChoice';

const TWO_COLUMNS_FROM = 800;

interface TaskHistoryProps {
  course: TaskCourse;
  /** One patient's sessions of every task, in any order. Keep the array's identity while nothing changes. */
  sessions: readonly ShownSession[];
  choice: PeriodChoice;
  audience: Audience;
  /** Stays in view on the sheets that a clinician opens. */
  patientName?: string;
  onTakeTest?: () => void;
}

/** One task's charts and sessions, for the patient's own History and for the dashboard. */
export function TaskHistory({ course, sessions, choice, audience, patientName, onTakeTest }: TaskHistoryProps) {
  const { t } = useTranslation();
  const { taskType } = course;
  const { period } = choice;
  const { timeZone } = period;
  const timeline = useMemo(
    () => inTimeOrder(sessions.filter((one) => one.taskType === taskType)),
    [sessions, taskType],
  );
  const charted = useMemo(() => chartedIds(course), [course]);
  const [width, measured] = useWidth();
  const twoColumns = width / useTextScale() >= TWO_COLUMNS_FROM;
  const [measureId, openMeasure] = useState<MeasureId>();
  const [sessionId, openSession] = useState<string>();
  const unjudged = useMemo(() => {
    const rest = followedMeasures(taskType).filter(
      (measure, index) => index > 0 && !isJudged(measure) && !measure.repeatsLead,
    );
    return courseOf(taskType, sessions, timeZone, rest).measures;
  }, [taskType, sessions, timeZone]);

  const [lead, ...others] = [...course.measures, ...unjudged]
    .filter(({ series }, index) => index === 0 || series.some(({ points }) => points.length > 0))
    .map((trend) => ({ trend, tellings: tellTask(course, timeZone, trend.measure) }));
  // Advice is given once, under the first chart that it is about.
  const advised = [lead, ...others].find((one) => one?.tellings[0]?.isConcern);
  const openedTrend = others.find(({ trend }) => trend.measure.id === measureId)?.trend;
  const opened = timeline.find(({ session }) => session.id === sessionId)?.session;
  const view = { course, choice, audience, hasAttempts: timeline.length > 0, onOpenSession: openSession };
  const task = t(`tasks.${taskType}`);

  return (
    <View {...measured} role="tabpanel" aria-label={task} style={[styles.panel, twoColumns && styles.columns]}>
      <Column style={twoColumns && styles.main}>
        {charted.size > 0 && <PeriodPicker choice={choice} />}
        {lead && <MeasureView {...view} trend={lead.trend} onTakeTest={onTakeTest} />}
      </Column>
      {timeline.length > 0 && (
        <Column style={twoColumns && styles.side}>
          {others.map(({ trend, tellings }) => (
            <Fragment key={trend.measure.id}>
              <SparklineCard
                {...{ trend, choice }}
                title={t(`measures.${trend.measure.id}`)}
                onPress={() => openMeasure(trend.measure.id)}
              >
                {trend !== advised?.trend &&
                  tellings.map((note) => <NoteTitle key={note.finding.seriesId} note={note} />)}
              </SparklineCard>
              {trend === advised?.trend && <MeasureNote {...{ tellings, audience }} />}
            </Fragment>
          ))}
          <SessionList key={period.from} {...{ timeline, charted, period }} onOpen={openSession} />
        </Column>
      )}
      {(opened ?? openedTrend) && (
        <Sheet
          pageKey={opened?.id}
          title={patientName ? t('common.labelled', { label: patientName, value: task }) : task}
          onBack={() => (opened ? openSession : openMeasure)(undefined)}
        >
          {opened && (
            <SessionDetails session={opened} previous={previousComparable(sessions, opened)} timeZone={timeZone} />
          )}
          {!opened && openedTrend && (
            <>
              <PeriodPicker choice={choice} />
              <MeasureView {...view} trend={openedTrend} />
            </>
          )}
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACE.gap },
  columns: { flexDirection: 'row', alignItems: 'flex-start' },
  main: { flex: 5 },
  side: { flex: 3 },
});
