import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { needsAttention } from '../../src/api/marks';
import { isConcern } from '../../src/trends/findings';
import { continued, openMarks, rebuilt } from '../../src/trends/marks/keep';
import { emptyMarkedTask } from '../../src/trends/marks/raise';
import { oriented } from '../../src/trends/verdict';
import { around, every, letters, onDay, read, weekly, ZONE } from './histories';
import { confirmedInYearPct, declining, ORDINARY, percentOf, practising, stepFoundPct, withStep } from './simulation';

const TOPS = { cognition: 110, walk: 300, dexterity: 60, fatigueQ: 84, moodQ: 21 };

/** Stretches at any level, with strays, repeats, breaks, attempts and other phones. */
const anyHistory = fc.constantFrom(...Object.keys(TOPS)).chain((task) => {
  const result = fc.record({ off: fc.integer({ min: -8, max: 8 }), gap: fc.constantFrom(0.01, 1, 7, 7, 7, 28, 200) });
  const details = fc.constantFrom({}, {}, {}, {}, { methodVersion: 9 }, { status: 'aborted', reason: 'unsafe' });
  const stretch = fc.record({ level: fc.nat(100), details, results: fc.array(result, { minLength: 1, maxLength: 9 }) });
  return fc.array(stretch, { minLength: 2, maxLength: 6 }).map((stretches) => {
    let day = 0;
    return stretches.flatMap(({ level, details, results }) =>
      results.map(({ off, gap }) =>
        onDay((day += gap), task, { ...details, score: ((level + off) * TOPS[task]) / 108 }),
      ),
    );
  });
});
const forAnyHistory = (check, numRuns = 150) => fc.assert(fc.property(anyHistory, check), { numRuns });
const positioned = (sessions) => sessions.map((session, index) => ({ ...session, position: index + 1 }));

test("only a day's first completed result is charted, by the facility's calendar", () => {
  const sessions = [
    [-0.01, 25],
    [0, 200],
    [0.5, 150],
    [0.56, 190],
    [2, { status: 'aborted' }],
  ];
  const { series } = read(sessions.map(([day, details]) => onDay(day, 'walk', details)));
  expect(series.points.map(({ value }) => value)).toEqual([200, 190]);
});

test('a verdict depends neither on later results nor on the order of arrival', () => {
  forAnyHistory((sessions) => {
    const earlier = read(sessions.slice(0, Math.ceil(sessions.length / 2))).series.points;
    expect(read(sessions.toReversed()).series.points.slice(0, earlier.length)).toEqual(earlier);
  });
});

test('every finding and mark is true of the results beside it', () => {
  forAnyHistory((sessions) => {
    const { course, series, marks } = read(sessions);
    const { measure } = course.measures[0];
    const gain = ({ from, now }) => Math.sign(oriented(measure, now - from));
    for (const { standing, range, value, fall } of series.points) {
      if (range) expect(0 <= range.low && range.low <= range.high).toBe(true);
      const nearest = range && Math.min(range.high, Math.max(range.low, value));
      const side = { usual: 0, worse: -1, better: 1 }[standing];
      if (side !== undefined) expect(gain({ from: nearest, now: value })).toBe(side);
      if (fall) expect([fall.now, gain(fall)]).toEqual([value, -1]);
    }
    const { kind, shift, episode, latest } = series.finding ?? {};
    const side = { changedWorse: -1, belowBaseline: -1, changedBetter: 1 }[kind];
    if (side) expect(gain(shift)).toBe(side);
    if (episode?.direction === 'worse' && !episode.recoveredAt) expect(isConcern(series.finding)).toBe(true);
    if (kind === 'needsHelp') expect(latest.value).toBeGreaterThanOrEqual(11);
    for (const { since, confirmedAt, recoveredAt } of series.episodes) {
      expect(since <= confirmedAt && since < (recoveredAt ?? Infinity)).toBe(true);
    }
    for (const mark of marks.filter(({ from }) => from !== null))
      expect(gain(mark)).toBe(needsAttention(mark) ? -1 : 1);
  }, 400);
});

test('a state that is stored after each session ends as one that has read them all', () => {
  forAnyHistory((sessions) => {
    const all = positioned(sessions);
    const stored = all.reduce(
      (task, next) => JSON.parse(JSON.stringify(continued(task, [next], ZONE))),
      emptyMarkedTask(),
    );
    const { raised, ...state } = rebuilt(all, { position: 0, raised: [] }, ZONE);
    expect(stored).toMatchObject(JSON.parse(JSON.stringify(state)));
    for (const { position } of all)
      expect(openMarks(stored.raised, position - 1)).toEqual(openMarks(raised, position - 1));
  });
});

test('the state after ten eventful years is hardly larger than after one', () => {
  const year = [...around(50, 20), 30, ...around(50, 10), ...around(36, 8), ...around(50, 13)];
  const sizeAfter = (years) => {
    const sessions = positioned(weekly('cognition', Array(years).fill(year).flat()));
    return JSON.stringify(continued(emptyMarkedTask(), sessions, ZONE)).length;
  };
  expect(sizeAfter(10)).toBeLessThan(Math.min(3000, 1.2 * sizeAfter(1)));
});

describe.each([
  ['correct', 'cognition', 16, (score) => score],
  ['steps', 'walk', 80, (score) => score],
  ['pinches', 'dexterity', 14.4, (score) => [score, 20]],
  ['lettersLow', 'vision', 14, (score) => letters(score)],
])(
  'after a fall in %s of twice the meaningful size, at any position from the second result',
  (measureId, task, fall, asResult) => {
    const { level, sdAt, everyDays } = ORDINARY[measureId];

    test('nothing reassures and a mark exists, wherever the results lie within the noise SD', () => {
      const noises = (maxLength) =>
        fc.array(fc.integer({ min: -10, max: 10 }), { minLength: 1, maxLength, size: 'max' });
      const results = (truth, tenths) => tenths.map((tenth) => asResult(truth + (tenth * sdAt(truth)) / 10));
      fc.assert(
        fc.property(fc.oneof(noises(4), noises(30)), fc.oneof(noises(2), noises(20)), (before, after) => {
          const { finding, marks } = read(
            every(everyDays, task, [...results(level, before), ...results(level - fall, after)]),
          );
          expect(finding.kind).toMatch(/^(drop|suspect|changedWorse)$/);
          expect(marks.filter(needsAttention)).not.toEqual([]);
        }),
      );
    });

    test('with normal noise, it is marked at once in 93 of 100 people, and by its fourth result in 99', () => {
      const markedPct = (results) =>
        [1, 2, 3, 5, 8, 13, 21, 34].reduce((total, onset) => {
          const cohort = withStep({ measureId, seed: onset, patients: 200 }, -fall, onset, results);
          return total + percentOf(cohort, (verdicts) => verdicts.slice(onset).some(({ marked }) => marked)) / 8;
        }, 0);
      expect(markedPct(1)).toBeGreaterThanOrEqual(93);
      expect(markedPct(4)).toBeGreaterThanOrEqual(99);
    });
  },
);

describe('in simulation', () => {
  const cohort = { measureId: 'correct', seed: 1 };

  test('at noise SD 3, at most 2 in 100 get a false alarm in a year, and 95 a drop confirmed', () => {
    expect(confirmedInYearPct(cohort)).toBeLessThanOrEqual(2);
    expect(stepFoundPct(cohort, -10)).toBeGreaterThanOrEqual(95);
  });

  test('practice raises no alarm, and a slow decline is found', () => {
    expect(confirmedInYearPct({ ...cohort, patients: 300, course: practising })).toBeLessThanOrEqual(1);
    expect(confirmedInYearPct({ ...cohort, patients: 300, course: declining })).toBeGreaterThanOrEqual(80);
  });
});
