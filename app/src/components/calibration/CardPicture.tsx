import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useAppearance } from '../../contexts/AppearanceContext';

export function CardPicture() {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  return (
    <View accessible role="img" aria-label={t('calibration.picture')}>
      <Svg width="100%" height={150} viewBox="0 0 200 150">
        <Rect x={62} y={2} width={76} height={146} rx={12} fill={colors.card} stroke={colors.outline} strokeWidth={3} />
        <Rect
          x={46}
          y={24}
          width={108}
          height={68}
          rx={6}
          fill={colors.raised}
          stroke={colors.text}
          strokeWidth={1.5}
        />
        <Rect x={58} y={46} width={17} height={13} rx={3} fill={colors.gold} />
        <Path d="M58 74h18m6 0h18m6 0h18" stroke={colors.muted} strokeWidth={4} strokeLinecap="round" />
        <Path d="M64 21h72M64 95h72" stroke={colors.accent} strokeWidth={4} />
        <Path d="M100 106v26m-7-19 7-7 7 7m-14 12 7 7 7-7" stroke={colors.accent} strokeWidth={2.5} fill="none" />
      </Svg>
    </View>
  );
}
