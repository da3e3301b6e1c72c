import { entriesWithin } from '@ms-monitoring/core/reports/timeline';
import type { TaskType } from '@ms-monitoring/core/tasks';
import { least } from 'd3-array';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SPACE } from '../../../constants/metrics';
import { themedStyles } from '../../../contexts/AppearanceContext';
import { ChartKey } from '../../charts/ChartKey';
import { keyEntriesOf } from '../../charts/drawKey';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { Timeline } from '../../timeline/Timeline';
import { LaneAxis } from './LaneAxis';
import { LaneRow } from './LaneRow';
import { cursorStops, lanesOf } from './lanes';
import type { RecordParts } from './recordParts';
import { useLaneLayout } from './useLaneLayout';

/** Every task on one time axis, under one cursor, with the timeline below. */
export function ChartLanes({
  record,
  courses,
  choice,
  onOpen,
}: RecordParts & { onOpen: (taskType: TaskType) => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sessions, detail } = record;
  const { period, entries, centre, centreOn } = choice;
  const lanes = useMemo(() => lanesOf(courses, period), [courses, period]);
  const stops = useMemo(() => cursorStops(lanes), [lanes]);
  const key = useMemo(
    () =>
      keyEntriesOf(
        lanes.flatMap(({ trend }) => trend.series),
        period,
      ),
    [lanes, period],
  );
  const [layout, measured] = useLaneLayout(period, lanes.length);
  const { x, width, isWide, nameWidth } = layout;
  const [pointedAt, setCursorAt] = useState<number>();
  const cursorAt = stops.find((at) => at === pointedAt);
  const point = (offset?: number) =>
    setCursorAt(offset === undefined ? undefined : least(stops, (at) => Math.abs(x(at) - offset)));
  // Before the first review everything is new, and saying so of each result would tell nothing.
  const unreviewed = detail.reviewedAt ? sessions.slice(detail.reviewed.sessions) : [];
  const reviewedAt = detail.reviewedAt ? Date.parse(detail.reviewedAt) : undefined;

  return (
    <Card testID="charts" style={styles.card}>
      <View {...measured}>
        <LaneAxis {...{ layout, stops, cursorAt, reviewedAt }} onMove={setCursorAt} onPoint={point} />
        {lanes.map((lane) => (
          <LaneRow
            key={lane.taskType}
            {...{ lane, layout, cursorAt, reviewedAt }}
            newResults={unreviewed.filter(
              ({ taskType, status }) => taskType === lane.taskType && status === 'completed',
            )}
            lineAt={centre?.at}
            onPoint={point}
            onOpen={() => onOpen(lane.taskType)}
          />
        ))}
        <View style={[styles.timeline, isWide && styles.beside]}>
          <AppText variant="strong" style={isWide && { width: nameWidth }}>
            {t('record.timeline')}
          </AppText>
          <View style={{ width }}>
            <Timeline {...{ entries, period, x, width }} selectedId={centre?.id} onChoose={centreOn} />
            {entriesWithin(period, entries).length === 0 && (
              <AppText variant="caption" tone="muted">
                {t('record.emptyTimeline')}
              </AppText>
            )}
          </View>
        </View>
      </View>
      <ChartKey entries={key} />
      {lanes.flatMap(({ taskType, caveats }) =>
        caveats.map((caveat) => (
          <AppText key={taskType + caveat} variant="caption" tone="muted">
            {t('common.labelled', { label: t(`tasks.${taskType}`), value: caveat })}
          </AppText>
        )),
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { paddingTop: 0, gap: SPACE.tight },
  timeline: { paddingVertical: SPACE.small, borderTopWidth: 1, borderColor: colors.hairline },
  beside: { flexDirection: 'row' },
}));
