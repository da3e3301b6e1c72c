import type { Measure } from '@ms-monitoring/core/measures';
import { mean } from '@ms-monitoring/core/statistics';
import { setupKeyOf } from '@ms-monitoring/core/trends/comparable';
import type { SeriesCourse } from '@ms-monitoring/core/trends/course';
import { within, type Period } from '@ms-monitoring/core/trends/period';
import type { Shift } from '@ms-monitoring/core/trends/verdict';
import { useTranslation } from 'react-i18next';
import { formatInstant } from '../../utils/format';
import { numberText, spanText } from '../charts/wording';
import { AppText } from '../common/AppText';
import { StatGrid, StatTile } from '../common/Stat';

function Tile({ label, value, notes }: { label: string; value?: string | null; notes: (string | false | null)[] }) {
  const { t } = useTranslation();
  return (
    <StatTile label={label} value={value ?? t('history.stats.notYet')} absent={!value || value.length > 6}>
      {(value ? notes : [t('history.stats.needsMore')]).map(
        (note) =>
          note && (
            <AppText key={note} variant="caption" tone="muted">
              {note}
            </AppText>
          ),
      )}
    </StatTile>
  );
}

const signedText = (measure: Measure, { from, now }: Shift) =>
  (now > from ? '+' : now < from ? '−' : '') + numberText(measure, Math.abs(now - from));

interface SeriesStatsProps {
  measure: Measure;
  series: SeriesCourse;
  period: Period;
}

export function SeriesStats({ measure, series: { points, finding }, period }: SeriesStatsProps) {
  const { t } = useTranslation();
  const shown = within(period, points);
  const latest = shown.at(-1);
  if (!latest) return null;
  // Results of another phone, aid or instrument are never averaged with these.
  const setupKey = setupKeyOf(latest.session);
  const values = shown.filter(({ session }) => setupKeyOf(session) === setupKey).map(({ value }) => value);
  const shift = finding?.sinceBaseline ?? null;
  const isSinceChange = latest.standing === 'changedWorse' && !latest.confirmed;

  return (
    <>
      {period.isCurrent && (
        <StatGrid>
          <Tile
            label={t('history.stats.baseline')}
            value={shift && signedText(measure, shift)}
            notes={[
              shift &&
                t('history.stats.baselineNote', {
                  baseline: numberText(measure, shift.from),
                  recent: numberText(measure, shift.now),
                  date: formatInstant(shift.since, 'medium', period.timeZone),
                }),
              shift?.acrossSetup === true && t('history.stats.setupNote'),
              shift?.direction === 'better' && Boolean(measure.rule.practice) && t('history.stats.practiceNote'),
            ]}
          />
          <Tile
            label={t(isSinceChange ? 'history.stats.newRange' : 'history.stats.range')}
            value={latest.range && spanText(measure, latest.range)}
            notes={[t('history.stats.rangeNote')]}
          />
        </StatGrid>
      )}
      <StatGrid>
        <Tile
          label={t('history.stats.average')}
          value={numberText(measure, mean(values))}
          notes={[
            t('history.stats.results', { count: values.length }),
            values.length < shown.length && t('history.stats.sameSetup'),
          ]}
        />
        <Tile
          label={t('history.stats.spread')}
          value={spanText(measure, { low: Math.min(...values), high: Math.max(...values) })}
          notes={[t(values.length < shown.length ? 'history.stats.sameSetup' : 'history.stats.inPeriod')]}
        />
      </StatGrid>
    </>
  );
}
