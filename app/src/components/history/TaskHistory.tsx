import type { MeasureId } from '@ms-monitoring/core/measures';
import { previousCompleted } from '@ms-monitoring/core/session/previous';
import type { TaskType } from '@ms-monitoring/core/tasks';
import { unableRuns } from '@ms-monitoring/core/trends/attention';
import { headlineOf } from '@ms-monitoring/core/trends/finding';
import type { Period } from '@ms-monitoring/core/trends/period';
import { inTimeOrder } from '@ms-monitoring/core/trends/timeline';
import { taskTrends } from '@ms-monitoring/core/trends/trend';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/metrics';
import { Column } from '../common/Layout';
import { EmptyHistory } from './EmptyHistory';
import { HeadlineNote } from './HeadlineNote';
import { MeasureView } from './MeasureView';
import { SessionDetails } from './SessionDetails';
import { SessionList } from './SessionList';
import { Sheet } from './Sheet';
import { SparklineCard } from './SparklineCard';
import type { Audience, ShownSession } from './types';
import { UnableNote } from './UnableNote';

interface TaskHistoryProps {
  taskType: TaskType;
  sessions: readonly ShownSession[];
  period: Period;
  periodPicker: ReactNode;
  audience: Audience;
  twoColumns: boolean;
  onTakeTest?: () => void;
}

export function TaskHistory({
  taskType,
  sessions,
  period,
  periodPicker,
  audience,
  twoColumns,
  onTakeTest,
}: TaskHistoryProps) {
  const { t } = useTranslation();
  const { timeZone } = period;
  const { timeline, trends, headline } = useMemo(() => {
    const ofTask = sessions.filter((session) => session.taskType === taskType);
    const trends = taskTrends(taskType, ofTask, timeZone);
    return { timeline: inTimeOrder(ofTask), trends, headline: headlineOf(trends) };
  }, [sessions, taskType, timeZone]);
  const [measureId, openMeasure] = useState<MeasureId>();
  const [sessionId, openSession] = useState<string>();

  const [lead, ...others] = trends;
  const charted = lead && headline && headline.at >= period.from;
  const openedTrend = others.find(({ measure }) => measure.id === measureId);
  const opened = timeline.find(({ session }) => session.id === sessionId)?.session;
  const unableAt = unableRuns(timeline).at(-1) ?? [];
  // An older result must not reassure someone who has not managed the test since.
  const headlineHolds =
    unableAt.length === 0 || headline?.finding === 'changedWorse' || headline?.finding === 'largeDrop';

  return (
    <View role="tabpanel" aria-label={t(`tasks.${taskType}`)} style={[styles.panel, twoColumns && styles.columns]}>
      <Column style={twoColumns && styles.main}>
        {headline && periodPicker}
        {unableAt.length > 0 && <UnableNote times={unableAt} audience={audience} timeZone={timeZone} />}
        {charted ? (
          <MeasureView
            trend={lead}
            period={period}
            onOpenSession={openSession}
            note={headlineHolds && <HeadlineNote headline={headline} audience={audience} />}
          />
        ) : (
          <EmptyHistory
            {...{ audience, timeZone, onTakeTest }}
            lastResultAt={headline?.at}
            hasAttempts={timeline.length > 0}
          />
        )}
      </Column>
      {timeline.length > 0 && (
        <Column style={twoColumns && styles.side}>
          {charted &&
            others.map((trend) => (
              <SparklineCard
                key={trend.measure.id}
                trend={trend}
                period={period}
                onPress={() => openMeasure(trend.measure.id)}
              />
            ))}
          <SessionList key={period.from} timeline={timeline} period={period} onOpen={openSession} />
        </Column>
      )}
      {(opened ?? openedTrend) && (
        <Sheet
          pageKey={opened?.id}
          title={t(`tasks.${taskType}`)}
          onBack={() => (opened ? openSession : openMeasure)(undefined)}
        >
          {opened && (
            <SessionDetails session={opened} previous={previousCompleted(sessions, opened)} timeZone={timeZone} />
          )}
          {!opened && openedTrend && (
            <>
              {periodPicker}
              <MeasureView trend={openedTrend} period={period} onOpenSession={openSession} />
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
