import type { SeriesId } from '@ms-monitoring/core/measures';
import type { MeasureCourse } from '@ms-monitoring/core/trends/course';
import { within } from '@ms-monitoring/core/trends/period';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/metrics';
import { valueText } from '../../utils/wording';
import { SeriesLabel } from '../charts/ChartKey';
import { SmallChart } from '../charts/SmallChart';
import { AppText } from '../common/AppText';
import { TappableCard } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import type { TappableProps } from '../common/Tappable';
import { seriesName } from '../findings/names';
import { dateText } from '../findings/phrases';
import type { PeriodChoice } from './usePeriodChoice';

interface SparklineCardProps extends Pick<TappableProps, 'testID' | 'style' | 'onPress'> {
  title: string;
  icon?: IconName;
  trend: MeasureCourse;
  focus?: SeriesId;
  choice: PeriodChoice;
  /** Its finding. */
  children?: ReactNode;
}

/** The latest charted result and its course, leading to the full chart. */
export function SparklineCard({
  title,
  icon,
  trend,
  focus,
  choice: { period, centre },
  children,
  ...rest
}: SparklineCardProps) {
  const { t } = useTranslation();
  const { measure, series } = trend;
  const latestAt = Math.max(0, ...series.map(({ points }) => points.at(-1)?.at ?? 0));
  return (
    <TappableCard {...rest} accessibilityHint={t('history.openChart')} style={[styles.card, rest.style]}>
      <Row gap="small">
        {icon && <Icon name={icon} size={20} />}
        <Row grow wrap style={styles.heading}>
          <AppText variant="overline" tone="accent">
            {title}
          </AppText>
          <AppText variant="caption" tone="muted">
            {latestAt ? dateText(latestAt, period.timeZone) : t('history.noResults')}
          </AppText>
        </Row>
        <Icon name="chevron-forward" tone="muted" size={20} />
      </Row>
      {latestAt > 0 && (
        <Row wrap style={styles.figures}>
          {series.map(({ id, points }, index) => {
            const latest = points.at(-1);
            return (
              <Column key={id} gap="hair" style={styles.figure}>
                {series.length > 1 && <SeriesLabel index={index} text={seriesName(measure.taskType, id)} />}
                <AppText variant="heading">
                  {latest?.at === latestAt ? valueText(measure, latest.value) : t('chart.noValue')}
                </AppText>
              </Column>
            );
          })}
        </Row>
      )}
      {series.some(({ points }) => within(period, points).length > 0) && (
        <SmallChart trend={trend} period={period} focus={focus} lineAt={centre?.at} height={72} />
      )}
      {children}
    </TappableCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.tight, paddingVertical: SPACE.gap },
  heading: { justifyContent: 'space-between', rowGap: 0 },
  figures: { alignItems: 'flex-start' },
  figure: { flexGrow: 1, flexShrink: 1 },
});
