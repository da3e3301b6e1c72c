import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatInstant } from '../../../utils/format';
import { valueText } from '../../../utils/wording';
import { SeriesLabel } from '../../charts/ChartKey';
import type { Stop } from '../../charts/stops';
import { numberText } from '../../charts/wording';
import { AppText } from '../../common/AppText';
import { Row } from '../../common/Layout';
import { seriesName } from '../../findings/names';
import type { Lane, LaneLayout } from './lanes';

const NOT_TESTED = '–';

interface LaneValuesProps {
  lane: Lane;
  layout: LaneLayout;
  stop?: Stop;
  isNew: boolean;
}

/** Tasks are taken on different days, so each value says its own. */
export function LaneValues({ lane: { taskType, trend }, layout, stop, isNew }: LaneValuesProps) {
  const { t } = useTranslation();
  const { measure, series } = trend;
  const date = stop && formatInstant(stop.at, 'medium', layout.period.timeZone);
  const figure = series.length > 1 ? numberText : valueText;
  if (series.every(({ points }) => points.length === 0)) return null;
  return (
    <View style={[styles.values, layout.isWide && { width: layout.valuesWidth }]}>
      {stop &&
        series.map(({ id }, index) => {
          const point = stop.points[index];
          return (
            <Row key={id} gap="small" style={styles.value}>
              {series.length > 1 && (
                <View style={styles.name}>
                  <SeriesLabel index={index} text={seriesName(taskType, id)} />
                </View>
              )}
              <AppText variant="strong" style={styles.figure}>
                {point ? figure(measure, point.value) : NOT_TESTED}
              </AppText>
            </Row>
          );
        })}
      <AppText variant="caption" tone={isNew ? 'accent' : 'muted'} style={styles.date}>
        {date && isNew ? t('record.isNew', { date }) : (date ?? t('record.noneInPeriod'))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  values: { maxWidth: '100%', alignItems: 'flex-end', justifyContent: 'center' },
  value: { maxWidth: '100%' },
  // A long name gives way, so that no number breaks between its digits.
  name: { flexShrink: 1 },
  figure: { flexShrink: 0 },
  date: { textAlign: 'right' },
});
