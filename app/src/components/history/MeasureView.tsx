import type { MeasureCourse, TaskCourse } from '@ms-monitoring/core/trends/course';
import { isConcern } from '@ms-monitoring/core/trends/findings';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChartCard } from '../charts/ChartCard';
import { SeriesLabel } from '../charts/ChartKey';
import { stopsOf, type Stop } from '../charts/stops';
import { validationNotes } from '../charts/wording';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Column } from '../common/Layout';
import { seriesName } from '../findings/names';
import { episodeWords } from '../findings/phrases';
import { pointNotes } from '../findings/pointWording';
import { hasSlipped, tellTask } from '../findings/wording';
import { EmptyHistory } from './EmptyHistory';
import { MeasureNote } from './MeasureNote';
import { ResultsTable } from './ResultsTable';
import { SeriesStats } from './SeriesStats';
import type { Audience } from './types';
import type { PeriodChoice } from './usePeriodChoice';

interface MeasureViewProps {
  course: TaskCourse;
  trend: MeasureCourse;
  choice: PeriodChoice;
  audience: Audience;
  hasAttempts: boolean;
  onOpenSession: (id: string) => void;
  onTakeTest?: () => void;
}

/** One measure in full: its chart, finding, earlier changes, figures and table. */
export function MeasureView({ course, trend, choice, onOpenSession, ...empty }: MeasureViewProps) {
  const { t } = useTranslation();
  const { measure, series } = trend;
  const { period } = choice;
  const { timeZone } = period;
  const stops = useMemo(() => stopsOf(trend, period), [trend, period]);
  const [picked, setPicked] = useState<number>();
  // A concern holds whatever the period. Calm words need their result in view.
  const tellings = tellTask(course, timeZone, measure).filter(
    (telling) => telling.isConcern || (period.isCurrent && stops.length > 0),
  );
  const note = <MeasureNote tellings={tellings} audience={empty.audience} />;
  if (stops.length === 0) {
    const lastResultAt = Math.max(0, ...series.map(({ points }) => points.at(-1)?.at ?? 0));
    return (
      <>
        {note}
        <EmptyHistory {...empty} timeZone={timeZone} lastResultAt={lastResultAt} />
      </>
    );
  }

  const told = series.findIndex(({ id }) => id === tellings[0]?.finding.seriesId);
  const focus = picked ?? (told < 0 ? (stops.at(-1)?.points.findIndex(Boolean) ?? 0) : told);
  const focused = series[focus];
  const hasConcern = course.findings.some((finding) => isConcern(finding) || hasSlipped(finding));
  function notesOf({ points }: Stop, index: number) {
    const [one, point] = [series[index], points[index]];
    return one && point ? pointNotes(measure, one, point, hasConcern) : [];
  }
  const earlierChanges = series
    .flatMap(({ id, episodes }) => episodes.map((episode) => ({ seriesId: id, episode })))
    .filter(({ episode: { since, recoveredAt } }) => recoveredAt && recoveredAt >= period.from && since < period.to)
    .sort((a, b) => a.episode.since - b.episode.since)
    .map(({ seriesId, episode }) => episodeWords({ measure, seriesId }, episode, timeZone))
    .filter(({ title }) => !tellings.some((telling) => telling.title === title));

  return (
    <>
      <ChartCard {...{ trend, choice, stops, focus, notesOf, onOpenSession }} onFocus={setPicked} />
      {note}
      {validationNotes(stops.map(({ session }) => session)).map((text) => (
        <AppText key={text} variant="caption" tone="muted">
          {text}
        </AppText>
      ))}
      {earlierChanges.length > 0 && (
        <Card title={t('history.changes')}>
          {earlierChanges.map(({ title, facts }) => (
            <Column key={title} gap="hair">
              <AppText>{title}</AppText>
              <AppText variant="caption" tone="muted">
                {facts.join(' ')}
              </AppText>
            </Column>
          ))}
        </Card>
      )}
      {focused && series.length > 1 && <SeriesLabel index={focus} text={seriesName(measure.taskType, focused.id)} />}
      {focused && <SeriesStats measure={measure} series={focused} period={period} />}
      <ResultsTable {...{ measure, stops, notesOf, timeZone }} />
    </>
  );
}
