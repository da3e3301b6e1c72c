import { defineTask } from '../task/definition';
import { behaviourNote, technicalFault } from '../task/flagRule';
import { hasRepeats, wholeUpTo } from '../task/rows';
import { dexterityConditionsSchema, dexterityResultSchema, HAND_DURATION_S, HANDS } from './schema';

const TYPICAL_PINCHES = 22;
const OTHER_HAND_SHARE = 0.85;

export const dexterity = defineTask({
  exportName: 'Pinch-and-drag test',
  methodVersion: 1,
  defaultEveryDays: 7,
  conditionsSchema: dexterityConditionsSchema,
  resultSchema: dexterityResultSchema,
  maxRows: HANDS.length,
  flags: {
    handSkipped: behaviourNote,
    noMultiTouch: technicalFault,
    noTouch: behaviourNote,
    handCarriedOver: behaviourNote,
  },
  series: { dominant: 'dominant hand', nonDominant: 'non-dominant hand' },
  measures: {
    pinches: {
      exportName: 'Pinches in 30 seconds',
      unit: 'pinches',
      ucum: '{pinches}',
      decimals: 0,
      better: 'higher',
      rule: { size: { points: 4, fraction: 0.3 }, source: 'ours', noise: 0.58, dropFrom: 1.6, practice: 0.6 },
      minChartSpan: 16,
      read: (rows, hand) => rows.find((row) => row.hand === hand)?.pinches,
    },
    pinchTime: {
      exportName: 'Mean time per pinch',
      unit: 'ms',
      ucum: 'ms',
      decimals: 0,
      better: 'lower',
      rule: { size: { points: 100, fraction: 0.3 }, source: 'none', noise: 0.5, dropFrom: 1, practice: 0.3 },
      minChartSpan: 800,
      read: (rows, hand) => rows.find((row) => row.hand === hand)?.meanMs,
    },
  },
  seriesOnSide: (side, conditions) => (side === (conditions?.dominantHand ?? 'right') ? 'dominant' : 'nonDominant'),
  learningResults: 4,
  setup: ({ deviceModel, conditions }) => ({ phone: deviceModel, hand: conditions?.dominantHand }),
  problemOf: (rows) => {
    if (hasRepeats(rows.map((row) => row.hand))) return 'each hand may have one row';
    return rows.some((row) => row.pinches > 0 !== (row.meanMs !== undefined))
      ? 'meanMs is given exactly when there are pinches'
      : null;
  },
  example: {
    conditions: { dominantHand: 'right', pointsPerMm: 6.1 },
    scores: [TYPICAL_PINCHES, TYPICAL_PINCHES * OTHER_HAND_SHARE],
    noiseSd: [1.3, 1.3],
    rows: ([dominant = TYPICAL_PINCHES, nonDominant = dominant * OTHER_HAND_SHARE]) =>
      HANDS.map((hand) => {
        const pinches = wholeUpTo(hand === 'dominant' ? dominant : nonDominant, 100);
        const timing = pinches > 0 && { meanMs: Math.round((HAND_DURATION_S * 1000) / (pinches + 0.5) - 250) };
        return { hand, pinches, attempts: pinches + 2, drops: 1, medianFingerLagMs: 45, ...timing };
      }),
  },
});
