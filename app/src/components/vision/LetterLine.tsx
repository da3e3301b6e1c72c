import { GRID_UNITS, LETTER_PATHS, type Letter } from '@ms-monitoring/core/vision/letters';
import type { Contrast } from '@ms-monitoring/core/vision/schema';
import { GROUND_GREY, letterGrey, type Area, type LineLayout } from '@ms-monitoring/core/vision/stimulus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { grey } from './palette';

interface LetterLineProps {
  letters: readonly Letter[];
  contrast: Contrast;
  layout: LineLayout;
  area: Area;
}

/** The stimulus. Its units are points, with no view box to rescale them, and it is never animated. */
export function LetterLine({ letters, contrast, layout, area }: LetterLineProps) {
  const { t } = useTranslation();
  const unit = layout.letterSize / GRID_UNITS;
  return (
    <View accessible role="img" aria-label={t('vision.lineLabel')} testID="letter-line" style={StyleSheet.absoluteFill}>
      <Svg width={area.width} height={area.height}>
        {/* Edges blended on a clear layer would be rounded twice, and one grey level is half the faintest contrast. */}
        <Rect width={area.width} height={area.height} fill={grey(GROUND_GREY)} />
        {letters.map((letter, index) => (
          <Path
            key={index}
            d={LETTER_PATHS[letter]}
            fill={grey(letterGrey(contrast))}
            transform={`translate(${layout.corners[index]?.x} ${layout.corners[index]?.y}) scale(${unit})`}
          />
        ))}
      </Svg>
    </View>
  );
}
