import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { POLL_MS } from '../../hooks/usePolling';
import { formatInstant } from '../../utils/format';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Layout';
import { ToolButton } from './ToolButton';

const STALE_AFTER_MS = 2.5 * POLL_MS;
const SHOW_DATE_AFTER_MS = 3_600_000;

export interface FreshnessProps {
  query: { dataUpdatedAt: number; isError: boolean };
  /** Offers to sort the list again, in place of a plain refresh. */
  outOfOrder?: boolean;
  /** How many patients' marks are behind what has arrived. */
  updating?: number;
  onRefresh: () => void;
}

export function Freshness({ query: { dataUpdatedAt, isError }, outOfOrder, updating = 0, onRefresh }: FreshnessProps) {
  const { t } = useTranslation();
  const ageMs = useNow().getTime() - dataUpdatedAt;
  const stale = dataUpdatedAt > 0 && (isError || ageMs > STALE_AFTER_MS);
  const time = formatInstant(dataUpdatedAt, ageMs > SHOW_DATE_AFTER_MS ? 'dateTime' : 'timeExact');
  const current = updating > 0 ? t('desk.updating', { count: updating }) : t('clinic.updated', { time });
  return (
    <Row gap="small" style={styles.line}>
      {stale && <Icon name="warning" tone="bad" size={20} />}
      <AppText role={stale ? 'alert' : undefined} variant={stale ? 'badge' : 'caption'} tone={stale ? 'bad' : 'muted'}>
        {dataUpdatedAt > 0 && (stale ? t('clinic.stale', { time }) : current)}
      </AppText>
      {outOfOrder && !stale ? (
        <ToolButton icon="swap-vertical" label={t('clinic.reorder')} onPress={onRefresh} />
      ) : (
        <IconButton icon="refresh" tone="accent" label={t('clinic.refresh')} onPress={onRefresh} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ line: { flexShrink: 1, justifyContent: 'space-between' } });
