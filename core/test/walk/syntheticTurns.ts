import { normal, seededRandom } from '../../src/random';
import { sum } from '../../src/statistics';
import type { MotionSample } from '../../src/walk/motion';

interface PlannedTurn {
  atS: number;
  seconds: number;
  degrees: number;
}

/** Up and down a hall, turning the same way each time. */
export const hallTurns = (count: number, seconds = 3, everyS = 12): PlannedTurn[] =>
  Array.from({ length: count }, (_, i) => ({ atS: 10 + i * everyS, seconds, degrees: 180 }));

/** Gives an upright phone a gyroscope. Each turn has an even pace; sway is the hip's twist, once a stride. */
export function withTurns(
  samples: MotionSample[],
  turns: PlannedTurn[],
  { swayDegrees = 6, strideS = 1.1, driftDegPerS = 0 } = {},
): MotionSample[] {
  const random = seededRandom(1);
  return samples.map(({ tMs, ax, ay, az }) => {
    const nowS = (tMs - samples[0]!.tMs) / 1000;
    const turning = turns.filter(({ atS, seconds }) => nowS >= atS && nowS < atS + seconds);
    const sway = ((2 * Math.PI * swayDegrees) / strideS) * Math.cos((2 * Math.PI * nowS) / strideS);
    const degPerS = sum(turning.map(({ degrees, seconds }) => degrees / seconds)) + sway + driftDegPerS;
    const noisy = (radPerS: number) => normal(random, radPerS, 0.02);
    return { tMs, ax, ay, az, gx: noisy(0), gy: noisy((degPerS * Math.PI) / 180), gz: noisy(0) };
  });
}
