import { BOARD_MM } from '@ms-monitoring/core/dexterity/geometry';
import {
  applyTouches,
  noteAlive,
  notePaused,
  startRound,
  type Round,
  type RoundPlan,
} from '@ms-monitoring/core/dexterity/round';
import { sceneAt, type Scene } from '@ms-monitoring/core/dexterity/scene';
import { useCallback, useLayoutEffect, useMemo, useState } from 'react';
import { Gesture, type TouchData } from 'react-native-gesture-handler';
import { useFrameCallback, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { touchTimeMs } from './touchClock';

/** The area that feels touches, in points. The board lies at its centre. */
interface Surface {
  width: number;
  height: number;
  pointsPerMm: number;
}

/**
 * Runs one round on the UI thread, from the first frame drawn: touches are scored and the scene is updated there.
 * React hears only of what it shows, so however late it renders, no score changes.
 */
export function usePinchRound(plan: RoundPlan, { width, height, pointsPerMm }: Surface, isPaused: boolean) {
  const round = useSharedValue<Round | null>(null);
  const scene = useSharedValue<Scene | null>(null);
  const [report, setReport] = useState<{ scene: Scene; round: Round } | null>(null);
  const paused = useSharedValue(isPaused);
  useLayoutEffect(() => paused.set(isPaused), [paused, isPaused]);

  const draw = useCallback(() => {
    'worklet';
    const previous = scene.get();
    if (previous?.over) return;
    const nowMs = performance.now();
    const before = round.get();
    if (paused.get()) {
      if (before) round.set(notePaused(before, nowMs));
      scene.set(null);
      return;
    }
    const latest = noteAlive(before ?? startRound(plan, nowMs), nowMs);
    const next = sceneAt(plan, latest, nowMs);
    round.set(latest);
    scene.set(next);
    const unchanged =
      next.cue === previous?.cue && next.pinches === previous.pinches && next.secondsLeft === previous.secondsLeft;
    if (next.over || !unchanged) scheduleOnRN(setReport, { scene: next, round: latest });
  }, [plan, round, scene, paused]);
  useFrameCallback(draw);

  const gesture = useMemo(() => {
    const left = width / 2 - (BOARD_MM.width / 2) * pointsPerMm;
    const top = height / 2 - (BOARD_MM.height / 2) * pointsPerMm;
    const feel = (down: TouchData[], cancelled: boolean) => {
      'worklet';
      const latest = round.get();
      if (!latest || paused.get()) return;
      const touches = down.map(({ id, x, y }) => ({ id, x: (x - left) / pointsPerMm, y: (y - top) / pointsPerMm }));
      const atMs = touchTimeMs();
      round.set(applyTouches(plan, noteAlive(latest, atMs), { atMs, touches, cancelled }));
    };
    return Gesture.Manual()
      .withTestId('pinch')
      .onTouchesDown(({ allTouches }) => {
        'worklet';
        feel(allTouches, false);
      })
      .onTouchesMove(({ allTouches }) => {
        'worklet';
        feel(allTouches, false);
      })
      .onTouchesUp(({ allTouches, changedTouches }, manager) => {
        'worklet';
        // On every platform `allTouches` still lists the touches that have just lifted.
        const down = allTouches.filter(({ id }) => !changedTouches.some((lifted) => lifted.id === id));
        feel(down, false);
        if (down.length === 0) manager.end();
      })
      .onTouchesCancelled(() => {
        'worklet';
        feel([], true);
      });
  }, [plan, round, paused, width, height, pointsPerMm]);

  return { gesture, scene, report };
}
