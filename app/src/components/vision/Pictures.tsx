import { LETTER_PATHS, type Letter } from '@ms-monitoring/core/vision/letters';
import type { Eye } from '@ms-monitoring/core/vision/schema';
import { GROUND_GREY } from '@ms-monitoring/core/vision/stimulus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect, Text } from 'react-native-svg';
import { FONT } from '../../constants/type';
import { useAppearance } from '../../contexts/AppearanceContext';
import { grey } from './palette';

const OUTLINE = { fill: 'none', strokeWidth: 3, strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

/** Far stronger than the test's own greys: this only explains. */
const EXAMPLE_LINES: { letters: Letter[]; level: number; unit: number; y: number }[] = [
  { letters: ['H', 'V', 'Z', 'D', 'S'], level: 0, unit: 4.4, y: 22 },
  { letters: ['N', 'C', 'K', 'R', 'O'], level: 120, unit: 3.4, y: 68 },
  { letters: ['D', 'S', 'O', 'H', 'K'], level: 155, unit: 2.6, y: 108 },
];

function Picture({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width="100%" height={170} viewBox="0 0 260 144">
        {children}
      </Svg>
    </View>
  );
}

export function ChartPicture() {
  const { t } = useTranslation();
  return (
    <Picture label={t('vision.chartPicture')}>
      <Rect width={260} height={144} rx={14} fill={grey(GROUND_GREY)} />
      {EXAMPLE_LINES.flatMap(({ letters, level, unit, y }) =>
        letters.map((letter, index) => (
          <Path
            key={`${y} ${letter}`}
            d={LETTER_PATHS[letter]}
            fill={grey(level)}
            transform={`translate(${130 + (index * 10 - 22.5) * unit} ${y}) scale(${unit})`}
          />
        )),
      )}
    </Picture>
  );
}

export function DistancePicture() {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  return (
    <Picture label={t('vision.distancePicture')}>
      <G {...OUTLINE} stroke={colors.text}>
        <Path d="M36 84V74C20 66 16 50 20 36C25 18 44 12 58 18C68 22 72 32 71 42L78 55L71 58V66Q70 74 58 73V84" />
        <Path d="M14 140V112Q14 90 36 84H58Q70 88 78 98L128 118L202 82M58 112L126 138L212 96" />
        <Path d="M202 82Q204 70 212 68M212 96Q232 88 228 66" />
        <Rect x={212} y={16} width={10} height={62} rx={4} fill={colors.raised} />
      </G>
      <Circle cx={60} cy={41} r={3} fill={colors.text} />
      <Path d="M84 41H204M92 34L84 41L92 48M196 34L204 41L196 48" {...OUTLINE} stroke={colors.accent} />
      <Text x={144} y={30} textAnchor="middle" fontSize={20} fontFamily={FONT.bold} fill={colors.accent}>
        {t('vision.distance')}
      </Text>
    </Picture>
  );
}

/** Drawn as in a mirror, so that the covered eye is on the side where the patient's own is. */
export function CoverPicture({ reading }: { reading: Eye }) {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  return (
    <Picture label={t(`vision.cover.${reading}`)}>
      <G transform={reading === 'right' ? undefined : 'translate(260 0) scale(-1 1)'}>
        <G {...OUTLINE} stroke={colors.text}>
          <Ellipse cx={130} cy={68} rx={50} ry={62} />
          <Path d="M138 58Q152 46 166 58Q152 68 138 58ZM140 42Q152 36 164 42M131 66L135 84H129M122 104Q134 110 146 102" />
        </G>
        <Circle cx={152} cy={57} r={4} fill={colors.text} />
        <G {...OUTLINE} stroke={colors.accent}>
          <Path
            d="M84 141V112Q70 100 66 82Q65 72 73 75L82 86V44a5 5 0 0 1 10 0V36a5 5 0 0 1 10 0V32a5 5 0 0 1 10 0V40a5 5 0 0 1 10 0V88Q122 104 112 114V141"
            fill={colors.raised}
          />
          <Path d="M92 44V66M102 36V64M112 40V66" strokeWidth={2} />
        </G>
      </G>
    </Picture>
  );
}
