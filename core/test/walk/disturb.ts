import type { Random } from '../../src/random';
import type { MotionSample } from '../../src/walk/motion';

/** The same movement with the phone lying in a random other way. */
export function rotated(samples: MotionSample[], random: Random): MotionSample[] {
  const turn = (angle: number) => {
    const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
    // Turns about z, then renames the axes so that the next turn is about another one.
    const turned = (x = NaN, y = NaN, z = NaN) => [z, x * cos - y * sin, x * sin + y * cos] as const;
    return (sample: MotionSample) => {
      const [ax, ay, az] = turned(sample.ax, sample.ay, sample.az);
      const [gx, gy, gz] = turned(sample.gx, sample.gy, sample.gz);
      return { tMs: sample.tMs, ax, ay, az, gx, gy, gz };
    };
  };
  const randomTurn = () => turn(2 * Math.PI * random());
  return samples.map(randomTurn()).map(randomTurn()).map(randomTurn());
}

/** iOS and Android report acceleration with opposite signs. */
export const flipped = (samples: MotionSample[]): MotionSample[] =>
  samples.map((sample) => ({ ...sample, ax: -sample.ax, ay: -sample.ay, az: -sample.az }));

/** What a slower sensor would give: intervals from half to one and a half of the mean, and no smoothing. */
export function thinned(samples: MotionSample[], rateHz: number, random: Random): MotionSample[] {
  const kept: MotionSample[] = [];
  let tMs = samples[0]?.tMs ?? 0;
  samples.slice(1).forEach((after, i) => {
    const before = samples[i]!;
    for (; tMs < after.tMs; tMs += (1000 / rateHz) * (0.5 + random())) {
      kept.push({ ...(tMs - before.tMs < after.tMs - tMs ? before : after), tMs });
    }
  });
  return kept;
}
