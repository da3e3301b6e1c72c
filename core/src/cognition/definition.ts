import { sum } from '../statistics';
import { defineTask, ONE_SERIES } from '../task/definition';
import { behaviourFault, behaviourNote } from '../task/flagRule';
import { splitEvenly, wholeUpTo } from '../task/rows';
import { COGNITION_DURATION_S, cognitionConditionsSchema, cognitionResultSchema, MAX_VALID_CORRECT } from './schema';

const TYPICAL = { correct: 50, errors: 2 };

export const cognition = defineTask({
  exportName: 'Symbol-digit test',
  methodVersion: 1,
  defaultEveryDays: 7,
  conditionsSchema: cognitionConditionsSchema,
  resultSchema: cognitionResultSchema,
  maxRows: 1,
  flags: { scoreTooHigh: behaviourFault, lowAccuracy: behaviourNote, longPause: behaviourNote },
  series: ONE_SERIES,
  measures: {
    correct: {
      exportName: 'Correct symbol-digit pairs in 90 seconds',
      unit: 'answers',
      ucum: '{answers}',
      decimals: 0,
      better: 'higher',
      rule: { size: { points: 8 }, source: 'published', noise: 0.42, dropFrom: 1.25, practice: 0.3 },
      minChartSpan: 30,
      read: ([row]) => row?.correct,
    },
    errors: {
      exportName: 'Wrong symbol-digit pairs in 90 seconds',
      unit: 'answers',
      ucum: '{answers}',
      decimals: 0,
      better: 'lower',
      rule: { size: { points: 4 }, source: 'none', noise: 0.4, dropFrom: 1 },
      minChartSpan: 10,
      read: ([row]) => row?.errors,
    },
  },
  learningResults: 4,
  setup: ({ conditions }) => ({ input: conditions?.input }),
  flagsOf: ({ correct }) => (correct > MAX_VALID_CORRECT ? ['scoreTooHigh'] : []),
  problemOf: (rows) =>
    rows.some((row) => sum(row.correctPer30s) !== row.correct) ? 'correctPer30s must add up to correct' : null,
  example: {
    conditions: { input: 'touch' },
    scores: [TYPICAL.correct, TYPICAL.errors],
    noiseSd: [2.5, 1.2],
    rows: ([correctScore = TYPICAL.correct, errorScore = TYPICAL.errors]) => {
      const correct = wholeUpTo(correctScore, 500);
      const errors = wholeUpTo(errorScore, 500);
      const medianResponseMs = Math.round(85_000 / (correct + errors + 1));
      const baseline = { baselineCorrect: 24, baselineMedianResponseMs: 790 };
      const counts = { correct, errors, correctPer30s: splitEvenly(correct, 3) };
      return [{ ...counts, durationS: COGNITION_DURATION_S, medianResponseMs, ...baseline }];
    },
  },
});
