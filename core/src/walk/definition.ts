import type { ChangeRule } from '../task/changeRule';
import { defineTask, ONE_SERIES } from '../task/definition';
import { behaviourFault, behaviourNote, technicalFault } from '../task/flagRule';
import { splitEvenly, wholeUpTo } from '../task/rows';
import { walkFlags, walkPace, walkProblem, walkTurning } from './rules';
import { WALK_DURATION_S, walkConditionsSchema, walkResultSchema } from './schema';

const TYPICAL_STEPS = 210;
const STEPS_RULE: ChangeRule = {
  size: { points: 8, fraction: 0.2 },
  source: 'published',
  noise: 0.4,
  dropFrom: 1.5,
  sameDropDays: 90,
};

export const walk = defineTask({
  exportName: 'Two-minute walking test',
  methodVersion: 1,
  defaultEveryDays: 7,
  conditionsSchema: walkConditionsSchema,
  resultSchema: walkResultSchema,
  maxRows: 1,
  flags: {
    noMotionData: technicalFault,
    lowSampleRate: technicalFault,
    motionGap: technicalFault,
    tooFewSteps: { ...behaviourFault, meansUnable: true },
    longRest: behaviourNote,
  },
  series: ONE_SERIES,
  measures: {
    steps: {
      exportName: 'Steps in 2 minutes',
      unit: 'steps',
      ucum: '{steps}',
      decimals: 0,
      better: 'higher',
      rule: STEPS_RULE,
      minChartSpan: 100,
      read: ([row]) => row?.steps,
    },
    cadence: {
      exportName: 'Cadence',
      unit: 'stepsPerMin',
      ucum: '{steps}/min',
      decimals: 1,
      better: 'higher',
      rule: { ...STEPS_RULE, size: { points: 4, fraction: 0.2 }, source: 'none' },
      minChartSpan: 50,
      repeatsLead: true,
      read: ([row]) => row?.cadence,
    },
    speed: {
      exportName: 'Estimated walking speed',
      unit: 'metresPerS',
      ucum: 'm/s',
      decimals: 2,
      better: 'higher',
      rule: { ...STEPS_RULE, size: { points: 0.05, fraction: 0.2 }, source: 'none' },
      minChartSpan: 0.6,
      repeatsLead: true,
      read: ([row]) => row?.speedMs,
    },
    turnSpeed: {
      exportName: 'Median U-turn speed (not validated)',
      unit: 'degreesPerS',
      ucum: 'deg/s',
      decimals: 0,
      better: 'higher',
      rule: { ...STEPS_RULE, size: { points: 5, fraction: 0.2 }, source: 'none' },
      minChartSpan: 60,
      absentAs: 'notMeasured',
      read: ([row]) => row?.turnDegPerS,
    },
  },
  learningResults: 1,
  setup: ({ conditions }) => ({ aid: conditions?.aid }),
  derive: ({ steps }, conditions) => walkPace(steps, conditions?.heightCm ?? null),
  flagsOf: walkFlags,
  problemOf: ([row]) => (row ? walkProblem(row) : null),
  example: {
    conditions: { aid: 'none', carriedIn: 'frontPocket', heightCm: 170 },
    scores: [TYPICAL_STEPS],
    noiseSd: [7],
    rows: ([score = TYPICAL_STEPS]) => {
      const steps = wholeUpTo(score, 600);
      const gait = { restS: wholeUpTo((110 - steps) / 2, 100), regularity: wholeUpTo(40 + steps / 5, 95) / 100 };
      const turning = walkTurning(Array<number>(Math.floor(steps / 22)).fill(25 + steps / 3 + ((steps * 7) % 11)));
      return [
        {
          steps,
          ...walkPace(steps, null),
          durationS: WALK_DURATION_S,
          stepsPer30s: splitEvenly(steps, 4),
          ...gait,
          ...turning,
        },
      ];
    },
  },
});
