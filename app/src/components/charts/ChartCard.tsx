import { clamp } from '@ms-monitoring/core/statistics';
import type { Period } from '@ms-monitoring/core/trends/period';
import type { MeasureTrend } from '@ms-monitoring/core/trends/trend';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RADIUS, SPACE } from '../../constants/metrics';
import { themedStyles } from '../../contexts/AppearanceContext';
import { formatInstant } from '../../utils/format';
import { valueText } from '../../utils/wording';
import { AppText } from '../common/AppText';
import { Card, Overline } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Layout';
import { Tappable } from '../common/Tappable';
import { ChartKey } from './ChartKey';
import { keyEntriesOf } from './drawKey';
import { Readout } from './Readout';
import type { Stop } from './stops';
import { TrendChart } from './TrendChart';
import { axisText, findingText, remarksOf } from './wording';

interface ChartCardProps {
  trend: MeasureTrend;
  period: Period;
  stops: readonly Stop[];
  focus: number;
  onFocus: (seriesIndex: number) => void;
  onOpenSession: (id: string) => void;
}

export function ChartCard({ trend, period, stops, focus, onFocus, onOpenSession }: ChartCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { measure, series } = trend;
  // Held by id, so that a new result or another period does not move it. At first it is the newest.
  const [selectedId, setSelectedId] = useState<string>();
  const found = stops.findIndex(({ session }) => session.id === selectedId);
  const selected = found < 0 ? stops.length - 1 : found;
  const select = (index: number) => setSelectedId(stops[clamp(index, 0, stops.length - 1)]?.session.id);
  const keyEntries = useMemo(
    () => keyEntriesOf(series.map((_, index) => stops.flatMap(({ points }) => points[index] ?? []))),
    [series, stops],
  );

  const stop = stops[selected];
  if (!stop) return null;
  const point = stop.points[focus];
  const date = formatInstant(stop.at, 'medium', period.timeZone);
  const remarks = point ? [findingText(point), ...remarksOf(point)] : [t('common.notTested')];
  const open = () => onOpenSession(stop.session.id);

  return (
    <Card>
      <Column gap="hair">
        <Overline>{t(`measures.${measure.id}`)}</Overline>
        <AppText variant="caption" tone="muted">
          {axisText(measure)}
        </AppText>
      </Column>
      <Readout measure={measure} stop={stop} focus={focus} onFocus={onFocus} />
      <TrendChart
        trend={trend}
        period={period}
        focus={series[focus]?.id ?? 'all'}
        stops={stops}
        selected={selected}
        selectedText={[date, ...(point ? [valueText(measure, point.value)] : []), ...remarks].join(', ')}
        onSelect={select}
        onOpen={open}
      />
      <Row gap="hair" style={styles.stepper}>
        <IconButton
          icon="chevron-back"
          label={t('chart.earlier')}
          disabled={selected === 0}
          onPress={() => select(selected - 1)}
        />
        <Tappable accessibilityHint={t('history.session.open')} onPress={open} style={styles.selected}>
          <AppText variant="strong" tone="accent" centred>
            {date}
          </AppText>
          <AppText variant="caption" centred>
            {remarks.join(' · ')}
          </AppText>
        </Tappable>
        <IconButton
          icon="chevron-forward"
          label={t('chart.later')}
          disabled={selected === stops.length - 1}
          onPress={() => select(selected + 1)}
        />
      </Row>
      <ChartKey entries={keyEntries} seriesIndex={focus} />
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  stepper: {
    alignItems: 'flex-start',
    borderRadius: RADIUS.button,
    backgroundColor: colors.raised,
    paddingVertical: SPACE.tight,
  },
  selected: { flex: 1 },
}));
