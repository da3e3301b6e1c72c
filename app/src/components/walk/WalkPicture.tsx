import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { useAppearance } from '../../contexts/AppearanceContext';

const FOOTPRINTS = [26, 54, 82, 110];

export function WalkPicture() {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  return (
    <View accessible role="img" aria-label={t('walk.how.picture')}>
      <Svg width="100%" height={150} viewBox="0 0 300 150">
        <Circle cx={164} cy={74} r={70} fill={colors.accentWash} />
        <Path d="M8 139H292" stroke={colors.outline} strokeWidth={2} strokeLinecap="round" />
        {FOOTPRINTS.map((x, index) => (
          <Ellipse
            key={x}
            cx={x}
            cy={index % 2 ? 124 : 131}
            rx={7}
            ry={2.8}
            fill={colors.accent}
            opacity={0.3 + index * 0.2}
          />
        ))}
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d="M163 82l-8 27-18 22M166 46l13 18 16 6" stroke={colors.muted} strokeWidth={9} />
          <Path d="M167 45l-4 36" stroke={colors.text} strokeWidth={17} />
          <Path d="M163 82l17 23 7 27h8" stroke={colors.text} strokeWidth={11} />
          <Path d="M165 46l-17 14-6 17" stroke={colors.text} strokeWidth={8} />
          <Path d="M187 80q5 6 4 13M194 75q8 9 6 20" stroke={colors.accent} strokeWidth={2.5} />
          <Path d="M262 138V92" stroke={colors.outline} strokeWidth={3} />
        </G>
        <Path d="M263 92l24 9-24 9z" fill={colors.accent} />
        <Circle cx={170} cy={22} r={11} fill={colors.text} />
        <Rect
          x={162}
          y={80}
          width={13}
          height={21}
          rx={3}
          fill={colors.gold}
          stroke={colors.card}
          strokeWidth={2}
          transform="rotate(-34 168.5 90.5)"
        />
      </Svg>
    </View>
  );
}
