import type { Measure } from '@ms-monitoring/core/measures';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatInstant } from '../../utils/format';
import { unitText } from '../../utils/wording';
import type { Stop } from '../charts/stops';
import { Table } from '../charts/Table';
import { numberText } from '../charts/wording';
import { ActionButton } from '../common/ActionButton';
import { Card } from '../common/Card';
import { seriesName } from '../findings/names';
import { remarksOf } from '../findings/pointWording';

interface ResultsTableProps {
  measure: Measure;
  stops: readonly Stop[];
  notesOf: (stop: Stop, seriesIndex: number) => string[];
  timeZone: string;
}

/** A chart's results as a table, once asked for. */
export function ResultsTable({ measure, stops, notesOf, timeZone }: ResultsTableProps) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  const rowOf = (stop: Stop) => [
    {
      text: formatInstant(stop.at, 'medium', timeZone),
      notes: [...new Set(stop.points.flatMap((point) => (point ? remarksOf(point) : [])))],
    },
    ...stop.points.map((point, index) => ({
      text: point ? numberText(measure, point.value) : t('chart.noValue'),
      notes: notesOf(stop, index),
    })),
  ];
  const columns = measure.series.map(({ id }) =>
    t('history.column', { name: seriesName(measure.taskType, id), unit: unitText(measure, 2) }),
  );
  return (
    <>
      <ActionButton
        kind="quiet"
        icon="list-outline"
        label={t(shown ? 'history.hideTable' : 'history.showTable')}
        aria-expanded={shown}
        onPress={() => setShown(!shown)}
      />
      {shown && (
        <Card>
          <Table
            label={t(`measures.${measure.id}`)}
            columns={[t('history.date'), ...columns]}
            rows={stops.map(rowOf).reverse()}
          />
        </Card>
      )}
    </>
  );
}
