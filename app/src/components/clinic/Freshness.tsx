import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/metrics';
import { useNow } from '../../hooks/useNow';
import { POLL_MS } from '../../hooks/usePolling';
import { formatInstant } from '../../utils/format';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Layout';

const STALE_AFTER_MS = 2.5 * POLL_MS;
const SHOW_DATE_AFTER_MS = 3_600_000;

interface FreshnessProps {
  query: { dataUpdatedAt: number; isError: boolean };
  /** Offers to sort the list again, in place of a plain refresh. */
  outOfOrder?: boolean;
  onRefresh: () => void;
}

export function Freshness({ query: { dataUpdatedAt, isError }, outOfOrder, onRefresh }: FreshnessProps) {
  const { t } = useTranslation();
  const ageMs = useNow().getTime() - dataUpdatedAt;
  const stale = dataUpdatedAt > 0 && (isError || ageMs > STALE_AFTER_MS);
  const time = formatInstant(dataUpdatedAt, ageMs > SHOW_DATE_AFTER_MS ? 'dateTime' : 'timeExact');
  return (
    <Row gap="small" style={styles.line}>
      {stale && <Icon name="warning" tone="bad" size={20} />}
      <AppText
        role={stale ? 'alert' : undefined}
        variant={stale ? 'badge' : 'caption'}
        tone={stale ? 'bad' : 'muted'}
        style={styles.text}
      >
        {dataUpdatedAt > 0 && t(stale ? 'clinic.stale' : 'clinic.updated', { time })}
      </AppText>
      {outOfOrder && !stale ? (
        <ActionButton
          kind="quiet"
          icon="swap-vertical"
          label={t('clinic.reorder')}
          onPress={onRefresh}
          style={styles.sort}
        />
      ) : (
        <IconButton icon="refresh" tone="accent" label={t('clinic.refresh')} onPress={onRefresh} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { paddingLeft: SPACE.page, paddingRight: SPACE.tight },
  text: { flex: 1 },
  sort: { flexShrink: 1 },
});
