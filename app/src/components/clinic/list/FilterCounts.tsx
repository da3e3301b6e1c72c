import { PATIENT_FILTERS, SILENT_AFTER_DAYS } from '@ms-monitoring/core/api/clinic';
import { useTranslation } from 'react-i18next';
import { RADIUS, SPACE } from '../../../constants/metrics';
import { themedStyles } from '../../../contexts/AppearanceContext';
import { useDesk } from '../../../contexts/DeskContext';
import { useAtDesk } from '../../../hooks/useAtDesk';
import { formatNumber } from '../../../utils/format';
import { AppText } from '../../common/AppText';
import { TappableCard } from '../../common/Card';
import { Row } from '../../common/Layout';
import { useCellStyle } from '../../common/Stat';

const UNKNOWN = '–';

export function FilterCounts() {
  const { t } = useTranslation();
  const styles = useStyles();
  const atDesk = useAtDesk();
  const cell = useCellStyle(90);
  const { overview, view, showOnly } = useDesk();
  return (
    <Row role="radiogroup" aria-label={t('desk.show')} gap="small" wrap style={styles.group}>
      {[...PATIENT_FILTERS, undefined].map((filter) => {
        const name = filter ?? 'all';
        const count = overview?.counts[name];
        const chosen = filter === view.only;
        const calls = filter === 'attention' && Boolean(count);
        return (
          <TappableCard
            key={name}
            role="radio"
            aria-checked={chosen}
            onPress={() => showOnly(filter)}
            style={[cell, styles.tile, atDesk && styles.wide, chosen && styles.chosen]}
          >
            <AppText
              variant={atDesk ? 'number' : 'heading'}
              tone={chosen ? 'onGold' : calls ? 'bad' : 'text'}
              style={styles.count}
            >
              {count === undefined ? UNKNOWN : formatNumber(count)}
            </AppText>
            <AppText variant="badge" tone={chosen ? 'onGold' : 'muted'}>
              {t(`desk.filters.${name}`, { days: SILENT_AFTER_DAYS })}
            </AppText>
          </TappableCard>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { alignItems: 'stretch' },
  tile: { gap: 0, padding: SPACE.small, borderRadius: RADIUS.button, justifyContent: 'flex-start' },
  wide: { flexDirection: 'row', alignItems: 'center', gap: SPACE.gap, paddingHorizontal: SPACE.gap },
  chosen: { backgroundColor: colors.gold, borderColor: colors.accent },
  count: { flexShrink: 0 },
}));
