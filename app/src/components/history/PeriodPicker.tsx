import { PERIOD_MONTHS, type PeriodMonths } from '@ms-monitoring/core/trends/period';
import { useTranslation } from 'react-i18next';
import { RADIUS, SPACE } from '../../constants/metrics';
import { themedStyles } from '../../contexts/AppearanceContext';
import { AppText } from '../common/AppText';
import { Row } from '../common/Layout';
import { Tappable } from '../common/Tappable';

export function PeriodPicker({ value, onChange }: { value: PeriodMonths; onChange: (months: PeriodMonths) => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={t('history.period')} gap="hair" wrap style={styles.track}>
      {PERIOD_MONTHS.map((months) => (
        <Tappable
          key={months}
          role="radio"
          aria-checked={months === value}
          onPress={() => onChange(months)}
          style={[styles.segment, months === value && styles.chosen]}
        >
          <AppText variant={months === value ? 'strong' : 'body'} tone={months === value ? 'accent' : 'text'} centred>
            {t('history.months', { count: months })}
          </AppText>
        </Tappable>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { borderRadius: RADIUS.button, backgroundColor: colors.raised },
  segment: {
    flexGrow: 1,
    paddingHorizontal: SPACE.tight,
    borderRadius: RADIUS.button,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.card },
}));
