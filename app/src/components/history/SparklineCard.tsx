import { within, type Period } from '@ms-monitoring/core/trends/period';
import type { MeasureTrend } from '@ms-monitoring/core/trends/trend';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/metrics';
import { valueText } from '../../utils/wording';
import { SeriesLabel } from '../charts/ChartKey';
import { SmallChart } from '../charts/SmallChart';
import { findingText } from '../charts/wording';
import { AppText } from '../common/AppText';
import { TappableCard } from '../common/Card';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';

export function SparklineCard({
  trend,
  period,
  onPress,
}: {
  trend: MeasureTrend;
  period: Period;
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const { measure, series } = trend;
  return (
    <TappableCard accessibilityHint={t('history.openChart')} onPress={onPress} style={styles.card}>
      <Row>
        <AppText variant="overline" tone="accent" style={styles.title}>
          {t(`measures.${measure.id}`)}
        </AppText>
        <Icon name="chevron-forward" tone="muted" size={20} />
      </Row>
      <Row wrap style={styles.figures}>
        {series.map(({ id, points }, index) => {
          const latest = within(period, points).at(-1);
          return (
            <Column key={id} gap="hair" style={styles.figure}>
              {series.length > 1 && <SeriesLabel index={index} text={t(`series.${id}`)} />}
              <AppText variant="heading">{latest ? valueText(measure, latest.value) : t('result.noValue')}</AppText>
              {latest && (
                <AppText variant="caption" tone="muted">
                  {findingText(latest)}
                </AppText>
              )}
            </Column>
          );
        })}
      </Row>
      <SmallChart trend={trend} period={period} height={76} />
    </TappableCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.tight, paddingBottom: SPACE.small },
  title: { flex: 1 },
  figures: { alignItems: 'flex-start' },
  figure: { flexGrow: 1, flexShrink: 1 },
});
