import {
  BOARD_MM,
  GOAL_RADIUS_MM,
  OPEN_RADIUS_MM,
  TARGET_RADIUS_MM,
  type Point,
} from '@ms-monitoring/core/dexterity/geometry';
import type { Scene } from '@ms-monitoring/core/dexterity/scene';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { themedStyles } from '../../contexts/AppearanceContext';
import { Icon } from '../common/Icon';

function placed(centre: Point | undefined, pointsPerMm: number) {
  'worklet';
  return {
    opacity: centre ? 1 : 0,
    transform: [{ translateX: (centre?.x ?? 0) * pointsPerMm }, { translateY: (centre?.y ?? 0) * pointsPerMm }],
  };
}

/** Draws the scene at its true size. It moves by transforms alone, with no React render. */
export function PinchBoard({ scene, pointsPerMm }: { scene: SharedValue<Scene | null>; pointsPerMm: number }) {
  const styles = useStyles();
  const goal = useAnimatedStyle(() => placed(scene.get()?.shown?.goal, pointsPerMm));
  const target = useAnimatedStyle(() => placed(scene.get()?.shown?.target, pointsPerMm));
  const ring = useAnimatedStyle(() => {
    const shown = scene.get()?.shown;
    return placed(shown?.held ? undefined : shown?.target, pointsPerMm);
  });

  const disc = (radiusMm: number) => {
    const radius = radiusMm * pointsPerMm;
    return { left: -radius, top: -radius, width: 2 * radius, height: 2 * radius, borderRadius: radius };
  };

  return (
    <View style={[styles.board, { width: BOARD_MM.width * pointsPerMm, height: BOARD_MM.height * pointsPerMm }]}>
      <Animated.View testID="pinch-goal" style={[styles.piece, styles.goal, disc(GOAL_RADIUS_MM), goal]}>
        <Icon name="flag" tone="text" size={GOAL_RADIUS_MM * pointsPerMm * 0.6} />
      </Animated.View>
      <Animated.View style={[styles.piece, styles.ring, disc(OPEN_RADIUS_MM), ring]} />
      <Animated.View testID="pinch-target" style={[styles.piece, styles.target, disc(TARGET_RADIUS_MM), target]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  board: { pointerEvents: 'none' },
  piece: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  goal: { borderWidth: 4, borderColor: colors.text, backgroundColor: colors.raised },
  ring: { borderWidth: 2, borderStyle: 'dashed', borderColor: colors.accent },
  target: { borderWidth: 3, borderColor: colors.accent, backgroundColor: colors.gold },
}));
