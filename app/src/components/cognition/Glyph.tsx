import { SYMBOL_GRID, SYMBOL_PATHS, type SymbolId } from '@ms-monitoring/core/cognition/symbols';
import { Text } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Tone } from '../../constants/palette';
import { FONT } from '../../constants/type';
import { useAppearance } from '../../contexts/AppearanceContext';
import { formatNumber } from '../../utils/format';

interface GlyphProps {
  size: number;
  tone?: Tone;
}

export function SymbolGlyph({ symbol, size, tone = 'text' }: GlyphProps & { symbol: SymbolId }) {
  const { colors } = useAppearance();
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${SYMBOL_GRID} ${SYMBOL_GRID}`}>
      <Path d={SYMBOL_PATHS[symbol]} fill={colors[tone]} fillRule="evenodd" />
    </Svg>
  );
}

/** Keeps its size at any text scale, so that the board is the same in every session. */
export function DigitGlyph({ digit, size, tone = 'text' }: GlyphProps & { digit: number }) {
  const { colors } = useAppearance();
  return (
    <Text
      allowFontScaling={false}
      style={{ color: colors[tone], fontFamily: FONT.bold, fontSize: size, lineHeight: size * 1.2 }}
    >
      {formatNumber(digit)}
    </Text>
  );
}
