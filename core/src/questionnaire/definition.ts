import { defineTask, ONE_SERIES } from '../task/definition';
import { exampleConditions, exampleResponse } from './example';
import { scoreAnswers, type Instrument } from './instrument';
import {
  MOOD_HELP_FROM,
  questionnaireConditionsSchema,
  questionnaireResponseSchema,
  type QuestionnaireConditions,
} from './schema';

const TYPICAL = { fatigue: 30, subA: 5, subB: 4 };

const questionnaire = {
  methodVersion: 1,
  defaultEveryDays: 28,
  conditionsSchema: questionnaireConditionsSchema,
  maxRows: 1,
  flags: {},
  learningResults: 0,
  setup: ({ conditions }: { conditions: QuestionnaireConditions | null }) => ({ instrument: conditions?.instrumentId }),
  derive: ({ answers }: { answers: number[] }, _conditions: unknown, instrument?: Instrument) =>
    instrument ? scoreAnswers(instrument, answers) : {},
};

const points = { unit: 'points', ucum: '{score}', decimals: 0, better: 'lower' } as const;

export const fatigueQ = defineTask({
  ...questionnaire,
  exportName: 'Fatigue questionnaire',
  resultSchema: questionnaireResponseSchema('fatigue'),
  series: ONE_SERIES,
  measures: {
    fatigue: {
      ...points,
      exportName: 'Fatigue total',
      highest: 84,
      rule: { size: { points: 14 }, source: 'ours', noise: 0.36, dropFrom: 1.25 },
      minChartSpan: 40,
      read: ([row]) => row?.total,
    },
  },
  example: {
    conditions: exampleConditions('fatigue'),
    scores: [TYPICAL.fatigue],
    noiseSd: [3.5],
    rows: ([all = TYPICAL.fatigue]) => [exampleResponse('fatigue', { all })],
  },
});

export const moodQ = defineTask({
  ...questionnaire,
  exportName: 'Mood questionnaire',
  resultSchema: questionnaireResponseSchema('mood'),
  series: { subA: 'subscale A: worry', subB: 'subscale B: low mood' },
  measures: {
    mood: {
      ...points,
      exportName: 'Mood subtotal',
      highest: 21,
      rule: { size: { points: 4 }, source: 'ours', noise: 0.4, dropFrom: 1.25, helpFrom: MOOD_HELP_FROM },
      minChartSpan: 21,
      read: ([row], subscale) => row?.[subscale],
    },
  },
  example: {
    conditions: exampleConditions('mood'),
    scores: [TYPICAL.subA, TYPICAL.subB],
    noiseSd: [1.1, 1.1],
    rows: ([subA = TYPICAL.subA, subB = TYPICAL.subB]) => [exampleResponse('mood', { subA, subB })],
  },
});
