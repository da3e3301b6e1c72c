import { defineTask } from '../task/definition';
import { behaviourNote, technicalNote } from '../task/flagRule';
import { hasRepeats, wholeUpTo } from '../task/rows';
import {
  CHARTS,
  LETTERS_PER_LINE,
  LINE_COUNT,
  visionConditionsSchema,
  visionResultSchema,
  type Contrast,
  type Eye,
  type VisionResult,
} from './schema';

const ALL_LETTERS = LINE_COUNT * LETTERS_PER_LINE;
const TYPICAL_LETTERS = [51, 32, 22, 51, 32, 22];

const lettersAt = (contrast: Contrast) =>
  ({
    exportName: `Letters read at ${contrast * 100}% contrast`,
    unit: 'letters',
    ucum: '{letters}',
    decimals: 0,
    better: 'higher',
    highest: ALL_LETTERS,
    rule: { size: { points: 7 }, source: 'published', noise: 0.36, dropFrom: 1.1 },
    minChartSpan: 30,
    absentAs: 'notTested',
    read: (rows: VisionResult[], eye: Eye) =>
      rows.find((row) => row.eye === eye && row.contrast === contrast)?.correctLetters,
  }) as const;

export const vision = defineTask({
  exportName: 'Low-contrast vision test',
  methodVersion: 2,
  defaultEveryDays: 28,
  conditionsSchema: visionConditionsSchema,
  resultSchema: visionResultSchema,
  maxRows: CHARTS.length,
  flags: {
    brightnessNotForced: technicalNote,
    screenLimitReached: technicalNote,
    eyeSkipped: behaviourNote,
    chartsCarriedOver: behaviourNote,
  },
  series: { right: 'right eye', left: 'left eye' },
  measures: { lettersFull: lettersAt(1), lettersLow: lettersAt(0.025), lettersFaint: lettersAt(0.0125) },
  leadMeasure: 'lettersLow',
  learningResults: 1,
  setup: ({ deviceModel }) => ({ phone: deviceModel }),
  problemOf: (rows) =>
    hasRepeats(rows.map((row) => `${row.eye} ${row.contrast}`)) ? 'each eye and contrast may have one row' : null,
  example: {
    conditions: { answeredBy: 'keypad', pointsPerMm: 6.1, linesShown: 11 },
    scores: TYPICAL_LETTERS,
    noiseSd: [1.2, 2, 2, 1.2, 2, 2],
    rows: (scores) =>
      CHARTS.map((chart, index) => ({
        ...chart,
        correctLetters: wholeUpTo(scores[index] ?? TYPICAL_LETTERS[index] ?? 0, ALL_LETTERS),
      })),
  },
});
