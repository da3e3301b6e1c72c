import type { Digit } from '@ms-monitoring/core/cognition/keypad';
import type { SymbolKey } from '@ms-monitoring/core/cognition/plan';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/metrics';
import { themedStyles } from '../../contexts/AppearanceContext';
import { DigitGlyph, SymbolGlyph } from './Glyph';

const LARGEST_SYMBOL = 44;

interface KeyStripProps {
  symbols: SymbolKey;
  marked?: Digit;
  /** Leaves the symbols out, so that the key cannot be studied before the clock runs. */
  blank?: boolean;
}

export const KeyStrip = memo(function KeyStrip({ symbols, marked, blank }: KeyStripProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const size = Math.min(LARGEST_SYMBOL, Math.floor(useWindowDimensions().width / 12.5));
  return (
    <View role="group" aria-label={t('cognition.key')} style={styles.strip}>
      {symbols.map((symbol, index) => {
        const digit = index + 1;
        const isMarked = digit === marked;
        const label = t('common.labelled', { label: t(`cognition.symbols.${symbol}`), value: digit });
        return (
          <View
            key={digit}
            {...(!blank && { accessible: true, role: 'img', 'aria-label': label })}
            style={[styles.pair, index > 0 && styles.divided, isMarked && styles.marked]}
          >
            <View style={{ height: size }}>
              {!blank && <SymbolGlyph symbol={symbol} size={size} tone={isMarked ? 'onGold' : 'text'} />}
            </View>
            <DigitGlyph digit={digit} size={size * 0.9} tone={isMarked ? 'onGold' : 'accent'} />
          </View>
        );
      })}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  strip: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  pair: { flex: 1, alignItems: 'center', gap: SPACE.small, paddingTop: SPACE.gap, paddingBottom: SPACE.small },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.track },
  marked: { backgroundColor: colors.gold },
}));
