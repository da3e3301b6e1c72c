import { normal, seededRandom } from '../../src/random';
import type { MotionSample } from '../../src/walk/motion';

interface WalkOptions {
  seconds?: number;
  cadenceSpm?: number;
  rateHz?: number;
  seed?: number;
  /** The first sample's timestamp. */
  startMs?: number;
  /** Stretches of standing, in seconds from the start. */
  rests?: { fromS: number; toS: number }[];
  /** The person stands still after this many steps. */
  maxSteps?: number;
  /** The rise and fall of the body, once a step. */
  bounceG?: number;
  /** The swing of the leg that carries the phone, once a stride. */
  swingG?: number;
  /** The heel strike of that leg. The other leg's is a third of it. */
  impactG?: number;
  /** The standard deviation of a step's length, as a share of it. */
  variability?: number;
  noiseG?: number;
  /** How far a timestamp may stray, as a share of the interval between samples (under 0.5). */
  jitter?: number;
}

/** A synthetic walk with the phone upright in a trouser pocket. Each step lands in the middle of its own time. */
export function syntheticWalk({
  seconds = 120,
  cadenceSpm = 108,
  rateHz = 100,
  seed = 1,
  startMs = 0,
  rests = [],
  maxSteps = Infinity,
  bounceG = 0.25,
  swingG = 0.2,
  impactG = 0.3,
  variability = 0.02,
  noiseG = 0.01,
  jitter = 0.1,
}: WalkOptions = {}): { samples: MotionSample[]; trueSteps: number } {
  const random = seededRandom(seed);
  const steps: { fromS: number; toS: number }[] = [];
  for (let fromS = 0; fromS < seconds && steps.length < maxSteps;) {
    const toS = fromS + (60 / cadenceSpm) * normal(random, 1, variability);
    const rest = rests.find((candidate) => toS > candidate.fromS && fromS < candidate.toS);
    if (!rest) steps.push({ fromS, toS });
    fromS = rest?.toS ?? toS;
  }

  let index = 0;
  const samples = Array.from({ length: Math.floor(seconds * rateHz) + 1 }, (_, i) => {
    const atS = (i + (i > 0 ? jitter * (2 * random() - 1) : 0)) / rateHz;
    while (atS >= (steps[index]?.toS ?? Infinity)) index++;
    const step = steps[index];
    const phase = step && atS >= step.fromS ? (atS - step.fromS) / (step.toS - step.fromS) : null;
    const nearLeg = index % 2 === 0;
    const bounce = phase === null ? 0 : -bounceG * Math.cos(2 * Math.PI * phase);
    const swing = phase === null ? 0 : (nearLeg ? swingG : -swingG) * Math.sin(Math.PI * phase);
    const impact = phase === null ? 0 : (nearLeg ? impactG : impactG / 3) * Math.exp(-(((phase - 0.45) / 0.06) ** 2));
    return {
      tMs: startMs + atS * 1000,
      ax: normal(random, 0.4 * swing, noiseG),
      ay: normal(random, 1 + bounce + 0.3 * swing + impact, noiseG),
      az: normal(random, swing - 0.5 * impact, noiseG),
    };
  });
  return { samples, trueSteps: steps.filter(({ fromS, toS }) => (fromS + toS) / 2 < seconds).length };
}
