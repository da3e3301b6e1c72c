import type { Measure } from '@ms-monitoring/core/measures';
import { mean } from '@ms-monitoring/core/statistics';
import { within, type Period } from '@ms-monitoring/core/trends/period';
import { baselineShift, type TrendPoint } from '@ms-monitoring/core/trends/trend';
import { useTranslation } from 'react-i18next';
import { formatInstant } from '../../utils/format';
import { numberText, rangeText, shiftText, spanText } from '../charts/wording';
import { AppText } from '../common/AppText';
import { StatGrid, StatTile } from '../common/Stat';

function Tile({ label, value, notes }: { label: string; value?: string; notes: (string | false)[] }) {
  const { t } = useTranslation();
  return (
    <StatTile label={label} value={value ?? t('history.stats.notYet')} absent={!value || value.length > 7}>
      <AppText variant="caption" tone="muted">
        {value ? notes.filter(Boolean).join('. ') : t('history.stats.needsMore')}
      </AppText>
    </StatTile>
  );
}

interface SeriesStatsProps {
  measure: Measure;
  points: readonly TrendPoint[];
  period: Period;
}

export function SeriesStats({ measure, points, period }: SeriesStatsProps) {
  const { t } = useTranslation();
  const latest = points.at(-1);
  const shown = within(period, points);
  // Results of another phone, aid or instrument are never averaged with these.
  const values = shown.filter(({ setupKey }) => setupKey === latest?.setupKey).map(({ value }) => value);
  if (!latest || values.length === 0) return null;
  const shift = baselineShift(points);
  const isGain = shift !== null && shift.recent > shift.baseline === (measure.better === 'higher');
  const scope = t(values.length < shown.length ? 'history.stats.sameSetup' : 'history.stats.inPeriod');

  return (
    <>
      <StatGrid>
        <Tile
          label={t('history.stats.range')}
          value={latest.range ? rangeText(measure, latest.range) : undefined}
          notes={[t(latest.change ? 'history.stats.heldRangeNote' : 'history.stats.rangeNote')]}
        />
        <Tile
          label={t('history.stats.baseline')}
          value={shift ? shiftText(measure, shift) : undefined}
          notes={[
            shift !== null &&
              t('history.stats.baselineNote', {
                baseline: numberText(measure, shift.baseline),
                recent: numberText(measure, shift.recent),
                date: formatInstant(shift.since, 'medium', period.timeZone),
              }),
            isGain && measure.risesWithPractice && t('history.stats.practiceNote'),
          ]}
        />
      </StatGrid>
      <StatGrid>
        <Tile
          label={t('history.stats.average')}
          value={numberText(measure, mean(values))}
          notes={[t('history.stats.results', { count: values.length })]}
        />
        <Tile
          label={t('history.stats.spread')}
          value={spanText(measure, { low: Math.min(...values), high: Math.max(...values) })}
          notes={[scope]}
        />
      </StatGrid>
    </>
  );
}
