import { PERIOD_LENGTHS } from '@ms-monitoring/core/trends/period';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { RADIUS, SPACE } from '../../constants/metrics';
import { themedStyles } from '../../contexts/AppearanceContext';
import { formatDay } from '../../utils/format';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { Row } from '../common/Layout';
import { Tappable } from '../common/Tappable';
import { entryText } from '../timeline/wording';
import type { PeriodChoice } from './usePeriodChoice';

/** On a narrow phone the four choices fit one row only in smaller text. */
const NARROW_UNDER = 360;
const TEXT = { narrow: ['badge', 'caption'], wide: ['strong', 'body'] } as const;

export function PeriodPicker({ choice }: { choice: PeriodChoice }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { centre } = choice;
  const [chosenText, otherText] = TEXT[useWindowDimensions().width < NARROW_UNDER ? 'narrow' : 'wide'];
  return (
    <>
      <Row role="radiogroup" aria-label={t('history.period')} gap="hair" wrap style={styles.track}>
        {PERIOD_LENGTHS.map((length) => (
          <Tappable
            key={length}
            role="radio"
            aria-checked={length === choice.length}
            onPress={() => choice.setLength(length)}
            style={[styles.segment, length === choice.length && styles.chosen]}
          >
            <AppText
              variant={length === choice.length ? chosenText : otherText}
              tone={length === choice.length ? 'accent' : 'text'}
              centred
            >
              {length === 'all' ? t('history.all') : t('history.months', { count: length })}
            </AppText>
          </Tappable>
        ))}
      </Row>
      {centre && (
        <Row gap="tight" wrap style={styles.centred}>
          <AppText role="status" variant="caption">
            {t('history.centred', { event: entryText(centre), date: formatDay(centre.day) })}
          </AppText>
          <ActionButton kind="quiet" label={t('history.backToToday')} onPress={() => choice.centreOn()} />
        </Row>
      )}
    </>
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
  centred: { justifyContent: 'space-between' },
  chosen: { borderColor: colors.accent, backgroundColor: colors.card },
}));
