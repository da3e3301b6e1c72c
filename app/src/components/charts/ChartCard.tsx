import { clamp } from '@ms-monitoring/core/statistics';
import type { MeasureCourse } from '@ms-monitoring/core/trends/course';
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
import { remarksOf } from '../findings/pointWording';
import type { PeriodChoice } from '../history/usePeriodChoice';
import { Timeline } from '../timeline/Timeline';
import { ChartKey } from './ChartKey';
import { keyEntriesOf } from './drawKey';
import { Readout } from './Readout';
import type { Stop } from './stops';
import { TrendChart } from './TrendChart';
import { describeChart, scaleText } from './wording';

interface ChartCardProps {
  trend: MeasureCourse;
  choice: PeriodChoice;
  stops: readonly Stop[];
  focus: number;
  /** What to say of one series at a stop. */
  notesOf: (stop: Stop, seriesIndex: number) => string[];
  onFocus: (seriesIndex: number) => void;
  onOpenSession: (id: string) => void;
}

export function ChartCard({ trend, choice, stops, focus, notesOf, onFocus, onOpenSession }: ChartCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { measure, series } = trend;
  const { period, entries, centre, centreOn } = choice;
  // A choice lasts until there is a newer result, which then shows.
  const newestId = stops.at(-1)?.session.id;
  const [picked, setPicked] = useState<{ id?: string; newestId?: string }>({});
  const found = picked.newestId === newestId ? stops.findIndex(({ session }) => session.id === picked.id) : -1;
  const selected = found < 0 ? stops.length - 1 : found;
  const select = (index: number) => {
    const id = stops[clamp(index, 0, stops.length - 1)]?.session.id;
    if (id !== stops[selected]?.session.id) setPicked({ id, newestId });
  };
  const keyEntries = useMemo(() => keyEntriesOf(series, period), [series, period]);
  const description = useMemo(() => describeChart(trend, period), [trend, period]);

  const stop = stops[selected];
  if (!stop) return null;
  const point = stop.points[focus];
  const date = formatInstant(stop.at, 'medium', period.timeZone);
  const remarks = point ? [...notesOf(stop, focus), ...remarksOf(point)] : [t('common.notTested')];
  const open = () => onOpenSession(stop.session.id);

  return (
    <Card>
      <Column gap="hair">
        <Overline>{t(`measures.${measure.id}`)}</Overline>
        <AppText variant="caption" tone="muted">
          {scaleText(measure)}
        </AppText>
      </Column>
      <Readout measure={measure} stop={stop} focus={focus} onFocus={onFocus} />
      <TrendChart
        trend={trend}
        period={period}
        focus={series[focus]?.id ?? 'all'}
        description={description}
        lineAt={centre?.at}
        stops={stops}
        selected={selected}
        selectedText={[date, ...(point ? [valueText(measure, point.value)] : []), ...remarks].join(
          t('common.listSeparator'),
        )}
        onSelect={select}
        onOpen={open}
        below={(scale) => <Timeline {...{ entries, period, ...scale }} selectedId={centre?.id} onChoose={centreOn} />}
      />
      <Row gap="hair" style={styles.stepper}>
        <IconButton
          repeats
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
          repeats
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
