import { changesWithin, type Period } from '@ms-monitoring/core/trends/period';
import type { MeasureTrend } from '@ms-monitoring/core/trends/trend';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatInstant } from '../../utils/format';
import { unitText } from '../../utils/wording';
import { ChartCard } from '../charts/ChartCard';
import { SeriesLabel } from '../charts/ChartKey';
import { stopsOf, type Stop } from '../charts/stops';
import { Table } from '../charts/Table';
import { changeText, findingText, numberText, remarksOf, validationNotes } from '../charts/wording';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { EmptyState } from '../common/States';
import { SeriesStats } from './SeriesStats';

interface MeasureViewProps {
  trend: MeasureTrend;
  period: Period;
  onOpenSession: (id: string) => void;
  /** Stands right below the chart. */
  note?: ReactNode;
}

function ResultsTable({
  trend: { measure },
  period,
  stops,
}: Pick<MeasureViewProps, 'trend' | 'period'> & { stops: Stop[] }) {
  const { t } = useTranslation();
  const rows = stops.map(({ at, points }) => [
    {
      text: formatInstant(at, 'medium', period.timeZone),
      notes: [...new Set(points.flatMap((point) => (point ? remarksOf(point) : [])))],
    },
    ...points.map((point) =>
      point ? { text: numberText(measure, point.value), notes: [findingText(point)] } : { text: t('chart.noValue') },
    ),
  ]);
  const columns = measure.series.map(({ id }) =>
    t('history.column', { name: t(`series.${id}`), unit: unitText(measure, 2) }),
  );
  return (
    <Card>
      <Table label={t(`measures.${measure.id}`)} columns={[t('history.date'), ...columns]} rows={rows.reverse()} />
    </Card>
  );
}

/** One measure in full: its chart, changes, figures and table. */
export function MeasureView({ trend, period, onOpenSession, note }: MeasureViewProps) {
  const { t } = useTranslation();
  const { measure, series } = trend;
  const stops = useMemo(() => stopsOf(trend, period), [trend, period]);
  const [picked, setPicked] = useState<number>();
  const [tableShown, setTableShown] = useState(false);
  if (stops.length === 0) return <EmptyState icon="calendar-clear-outline" title={t('history.nothingInPeriod')} />;

  // Until one is picked, a series with something to show comes first.
  const newest = stops.at(-1)?.points ?? [];
  const notable = newest.findIndex((point) => point?.change || point?.standing === 'largeDrop');
  const focus = picked ?? (notable < 0 ? newest.findIndex(Boolean) : notable);
  const focused = series[focus];
  const changes = series.flatMap(({ id, changes }) =>
    changesWithin(period, changes).map((change) => {
      const text = changeText(measure, change, period.timeZone);
      return id === 'all' ? text : t('common.labelled', { label: t(`series.${id}`), value: text });
    }),
  );

  return (
    <>
      <ChartCard {...{ trend, period, stops, focus, onOpenSession }} onFocus={setPicked} />
      {note}
      {validationNotes(stops.map(({ session }) => session)).map((text) => (
        <AppText key={text} variant="caption" tone="muted">
          {text}
        </AppText>
      ))}
      {changes.length > 0 && (
        <Card title={t('history.changes')}>
          {changes.map((text) => (
            <AppText key={text}>{text}</AppText>
          ))}
        </Card>
      )}
      {focused && series.length > 1 && <SeriesLabel index={focus} text={t(`series.${focused.id}`)} />}
      {focused && <SeriesStats measure={measure} points={focused.points} period={period} />}
      <ActionButton
        kind="quiet"
        icon="list-outline"
        label={t(tableShown ? 'history.hideTable' : 'history.showTable')}
        aria-expanded={tableShown}
        onPress={() => setTableShown(!tableShown)}
      />
      {tableShown && <ResultsTable trend={trend} period={period} stops={stops} />}
    </>
  );
}
