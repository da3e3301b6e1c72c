import type { Measure } from '@ms-monitoring/core/measures';
import { roundTo } from '@ms-monitoring/core/statistics';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { valueText } from '../../utils/wording';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';

const ARROWS = { higher: 'arrow-up', lower: 'arrow-down', same: 'arrow-forward' } as const;

/** Neutral in colour: one result against the last is mostly noise. */
export function ChangeLine({ measure, value, before }: { measure: Measure; value: number; before?: number }) {
  const { t } = useTranslation();
  if (before === undefined) return <AppText tone="muted">{t('result.noEarlier')}</AppText>;
  const change = roundTo(value - before, measure.decimals);
  const direction = change === 0 ? 'same' : change > 0 ? 'higher' : 'lower';
  return (
    <Row gap="tight" style={styles.line}>
      <Icon name={ARROWS[direction]} tone="muted" size={22} />
      <AppText tone="muted">{t(`result.${direction}`, { amount: valueText(measure, Math.abs(change)) })}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ line: { alignItems: 'flex-start' } });
