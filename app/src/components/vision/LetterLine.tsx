import type { Letter } from '@ms-monitoring/core/vision/letters';
import type { Contrast } from '@ms-monitoring/core/vision/schema';
import { shadeLetter } from '@ms-monitoring/core/vision/shading';
import { GROUND_GREY, type Area, type LineLayout } from '@ms-monitoring/core/vision/stimulus';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { grey } from './palette';

const ShadedLetter = memo(function ShadedLetter(props: { letter: Letter; sizePx: number; contrast: Contrast }) {
  return shadeLetter(props.letter, props.sizePx, props.contrast).map((shade) => (
    <Path key={shade.grey} d={shade.path} fill={grey(shade.grey)} />
  ));
});

interface LetterLineProps {
  letters: readonly Letter[];
  contrast: Contrast;
  layout: LineLayout;
  area: Area;
  pixelRatio: number;
}

/** The stimulus, drawn in whole device pixels. It has no view box to rescale them, and is never animated. */
export function LetterLine({ letters, contrast, layout: { corners, letterSize }, area, pixelRatio }: LetterLineProps) {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t('vision.lineLabel')} testID="letter-line" style={StyleSheet.absoluteFill}>
      <Svg width={area.width} height={area.height} {...UNSMOOTHED}>
        <Rect width={area.width} height={area.height} fill={grey(GROUND_GREY)} />
        {letters.map((letter, index) => (
          <G
            key={letter}
            testID={`shown-${letter}`}
            transform={`translate(${corners[index]?.x} ${corners[index]?.y}) scale(${1 / pixelRatio})`}
          >
            <ShadedLetter letter={letter} sizePx={letterSize * pixelRatio} contrast={contrast} />
          </G>
        ))}
      </Svg>
    </View>
  );
}

/** Phones put every view on a whole pixel. A browser may not, and would then blend the shades. */
const UNSMOOTHED = { shapeRendering: 'crispEdges' };
