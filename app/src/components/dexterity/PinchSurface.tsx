import type { Round, RoundPlan } from '@ms-monitoring/core/dexterity/round';
import type { Cue, Scene } from '@ms-monitoring/core/dexterity/scene';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { feelTap } from '../../services/device/haptics';
import { AppText } from '../common/AppText';
import { PinchBoard } from './PinchBoard';
import { usePinchRound } from './usePinchRound';

interface PinchSurfaceProps {
  /** Keep it the same object for the whole round. */
  plan: RoundPlan;
  pointsPerMm: number;
  /** The cues to put into words. */
  cues: readonly Cue[];
  /** Stops the clock, hides the target and ignores touches. */
  paused?: boolean;
  /** Called as the first target shows, when the count, cue or second changes, and once when the round is over. */
  onProgress: (scene: Scene, round: Round) => void;
}

function LiveRound({
  plan,
  pointsPerMm,
  cues,
  paused = false,
  onProgress,
  area,
}: PinchSurfaceProps & { area: LayoutRectangle }) {
  const { t } = useTranslation();
  const { gesture, scene, report } = usePinchRound(plan, { ...area, pointsPerMm }, paused);
  const cue = cues.find((wanted) => wanted === report?.scene.cue);
  const pinches = report?.scene.pinches ?? 0;

  const tell = useEffectEvent(onProgress);
  useEffect(() => {
    if (report) tell(report.scene, report.round);
  }, [report]);
  useEffect(() => {
    if (pinches > 0) feelTap();
  }, [pinches]);

  return (
    <GestureDetector gesture={gesture} touchAction="none">
      <View collapsable={false} accessible role="img" aria-label={t('dexterity.board')} style={styles.surface}>
        <View style={styles.cue}>
          {cue && !paused && (
            <AppText variant="strong" centred maxFontSizeMultiplier={1.5}>
              {t(`dexterity.cues.${cue}`)}
            </AppText>
          )}
        </View>
        {!paused && <PinchBoard scene={scene} pointsPerMm={pointsPerMm} />}
      </View>
    </GestureDetector>
  );
}

/** Fills the free space. The round starts once that has been measured. */
export function PinchSurface(props: PinchSurfaceProps) {
  const [area, setArea] = useState<LayoutRectangle>();
  return (
    <View testID="pinch-surface" style={styles.fill} onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}>
      <GestureHandlerRootView>{area && <LiveRound {...props} area={area} />}</GestureHandlerRootView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  surface: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  cue: { ...StyleSheet.absoluteFill, alignItems: 'center', pointerEvents: 'none' },
});
