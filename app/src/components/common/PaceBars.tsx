import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SPACE } from '../../constants/metrics';
import { themedStyles } from '../../contexts/AppearanceContext';
import { formatNumber } from '../../utils/format';
import { AppText } from './AppText';
import { Column, Row } from './Layout';

const PERIOD_S = 30;
const TALLEST = 72;

/** A count for each 30 s of a test, as bars from zero. */
export function PaceBars({ counts }: { counts: readonly number[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const most = Math.max(1, ...counts);
  const periodOf = (index: number) => t('common.secondsRange', { from: index * PERIOD_S, to: (index + 1) * PERIOD_S });
  return (
    <Row gap="small" style={styles.bars}>
      {counts.map((count, index) => (
        <Column
          key={index}
          accessible
          role="img"
          aria-label={t('common.labelled', { label: periodOf(index), value: formatNumber(count) })}
          gap="tight"
          grow
        >
          <View style={styles.plot}>
            <AppText variant="strong" maxFontSizeMultiplier={1.4} style={styles.count}>
              {formatNumber(count)}
            </AppText>
            <View style={[styles.bar, { height: Math.max(2, (TALLEST * count) / most) }]} />
          </View>
          <AppText variant="caption" tone="muted" centred>
            {periodOf(index)}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  bars: { alignItems: 'flex-start' },
  plot: { height: TALLEST + SPACE.section, alignItems: 'center', justifyContent: 'flex-end' },
  count: { flexShrink: 0 },
  bar: { width: '70%', maxWidth: 56, backgroundColor: colors.accent, borderTopLeftRadius: 6, borderTopRightRadius: 6 },
}));
