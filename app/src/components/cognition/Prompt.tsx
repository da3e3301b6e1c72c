import type { Digit } from '@ms-monitoring/core/cognition/keypad';
import type { SymbolKey } from '@ms-monitoring/core/cognition/plan';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { RADIUS } from '../../constants/metrics';
import { themedStyles } from '../../contexts/AppearanceContext';
import { DigitGlyph, SymbolGlyph } from './Glyph';

interface PromptProps {
  digit: Digit;
  /** Without a key, the digit itself is shown. */
  symbols?: SymbolKey;
  size?: number;
}

export function Prompt({ digit, symbols, size }: PromptProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const side = size ?? Math.min(168, Math.round(height / 5));
  const symbol = symbols?.[digit - 1];
  return (
    <View
      accessible
      role="img"
      aria-label={t('cognition.prompt', { name: symbol ? t(`cognition.symbols.${symbol}`) : digit })}
      style={[styles.tile, { width: side, height: side }]}
    >
      {symbol ? <SymbolGlyph symbol={symbol} size={side * 0.64} /> : <DigitGlyph digit={digit} size={side * 0.7} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.card,
  },
}));
