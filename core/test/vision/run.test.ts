import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { sessionSchema } from '../../src/session/schema';
import { chartStep, startLine } from '../../src/vision/chart';
import { chartsToCarry, earlierCharts, keepCharts } from '../../src/vision/earlier';
import { drawLetters, emptyEntry, pressKey } from '../../src/vision/line';
import { beginRun, currentChart, stepRun, visionOutcome } from '../../src/vision/run';
import { CHARTS } from '../../src/vision/schema';
import { syntheticSession } from '../../src/synthetic/session';
import { planOf, takeTest } from './observers';

/** Reads a chart on which each line would get the given number right. */
function readChart(correct, start, linesShown = 11) {
  const scores = {};
  const order = [];
  for (;;) {
    const step = chartStep(scores, start, linesShown);
    if (!('line' in step)) return { ...step, order };
    order.push(step.line);
    scores[step.line] = correct[step.line] ?? 0;
  }
}

const readsFirst = (letters) => (_chart, line, position) => line * 5 + position < letters;

describe('a chart', () => {
  test('goes on after a line with 2 correct and stops after one with 1', () => {
    expect(readChart([5, 4, 2, 1, 5], 0)).toMatchObject({ correctLetters: 12, order: [0, 1, 2, 3] });
  });

  test('starts at the top the first time, and later two lines above the last score', () => {
    expect([undefined, 0, 9, 30, 32, 33, 55].map((score) => startLine(score, 11))).toEqual([0, 0, 0, 4, 4, 5, 9]);
    expect(startLine(55, 6)).toBe(5);
  });

  test('moves up until a line has 4 correct, credits those above, and shows no line twice', () => {
    expect(readChart([0, 0, 4, 3, 2, 1], 4)).toMatchObject({ correctLetters: 20, order: [4, 3, 2, 5] });
  });

  test('shows an eye that has fallen from 46 to 6 only two lines that it cannot see', () => {
    expect(readChart([5, 1], startLine(46, 11))).toMatchObject({ correctLetters: 6, order: [7, 4, 1, 0] });
  });

  test('does not count lucky letters below the line where it would have stopped', () => {
    expect(readChart([5, 5, 1, 3], 3).correctLetters).toBe(11);
  });

  test('always ends, within the lines shown, and never scores below a reading from the top', () => {
    const lines = fc.array(fc.nat(5), { minLength: 1, maxLength: 11 });
    fc.assert(
      fc.property(lines, fc.nat(55), (correct, lastScore) => {
        const { correctLetters, order } = readChart(correct, startLine(lastScore, correct.length), correct.length);
        expect(new Set(order).size).toBe(order.length);
        expect(Math.max(...order)).toBeLessThan(correct.length);
        expect(correctLetters).toBeLessThanOrEqual(correct.length * 5);
        expect(correctLetters).toBeGreaterThanOrEqual(readChart(correct, 0, correct.length).correctLetters);
      }),
    );
  });
});

describe('a line', () => {
  const enter = (...presses) =>
    presses.reduce((entry, [key, atMs]) => pressKey(entry, { key, atMs, by: 'keypad' }), emptyEntry(0));
  const typed = (entry) => entry.answers.map(({ answer }) => answer).join(' ');
  const slowly = (keys) => keys.split(' ').map((key, index) => [key, (index + 1) * 1000]);

  test('has five different letters, and every letter is as likely in every place', () => {
    const lines = Array.from({ length: 10_000 }, (_, seed) => drawLetters(seed));
    expect(lines.every((letters) => new Set(letters).size === 5)).toBe(true);
    const counts = new Map();
    for (const key of lines.flatMap((letters) => letters.map((letter, place) => letter + place))) {
      counts.set(key, (counts.get(key) ?? 0) + 1);
    }
    expect(counts.size).toBe(50);
    for (const count of counts.values()) expect(Math.abs(count - 1000)).toBeLessThan(120);
  });

  test('lets the fifth answer be undone, and is handed in only when full', () => {
    expect(enter(...slowly('undo C D next')).handedIn).toBe(false);
    const entry = enter(...slowly('C D H K N Z undo cannotSee next undo'));
    expect([typed(entry), entry.handedIn]).toEqual(['C D H K cannotSee', true]);
  });

  test('is answered by one "I can\'t see any", which one Undo takes back', () => {
    expect(enter(...slowly('cannotSeeAny next')).handedIn).toBe(true);
    expect(typed(enter(...slowly('C cannotSeeAny undo')))).toBe('C');
    expect(enter(['cannotSeeAny', 1000], ['undo', 1300]).answers).toHaveLength(5);
  });

  test('takes a shaking finger for one touch', () => {
    expect(typed(enter(['V', 300], ['C', 1000], ['D', 1150], ['C', 1300], ['H', 1310], ['H', 1700]))).toBe('C H H');
    expect(enter(...slowly('C D H K cannotSee'), ['next', 5300]).handedIn).toBe(false);
  });
});

describe('a test', () => {
  test('reads the right eye, then the left, from 100% down, and gives a valid session', () => {
    const scores = [48, 31, 20, 44, 7, 0];
    const { run } = takeTest(beginRun(planOf()), (chart, ...at) =>
      readsFirst(scores[CHARTS.indexOf(chart)])(chart, ...at),
    );
    const outcome = visionOutcome(run);
    expect(outcome.results.map((row) => [row.eye, row.contrast, row.correctLetters])).toEqual([
      ['right', 1, 48],
      ['right', 0.025, 31],
      ['right', 0.0125, 20],
      ['left', 1, 44],
      ['left', 0.025, 7],
      ['left', 0.0125, 0],
    ]);
    expect(outcome.flags).toEqual([]);
    expect(sessionSchema.safeParse(syntheticSession('vision', outcome)).success).toBe(true);
  });

  test('gives a skipped eye no rows', () => {
    const skipped = stepRun(beginRun(planOf()), { type: 'skipEye' });
    expect(visionOutcome(stepRun(skipped, { type: 'skipEye' })).results).toEqual([]);
    const { results, flags } = visionOutcome(takeTest(skipped, readsFirst(10)).run);
    expect([results.map((row) => row.eye), flags]).toEqual([['left', 'left', 'left'], ['eyeSkipped']]);
  });

  test('leaves out an eye that can never be tested, without a flag', () => {
    const saidNow = stepRun(beginRun(planOf()), { type: 'skipEye', always: true });
    for (const start of [saidNow, beginRun(planOf({ untestable: ['right'] }))]) {
      expect(visionOutcome(takeTest(start, readsFirst(10)).run)).toMatchObject({
        conditions: { untestable: ['right'] },
        results: Array(3).fill({ eye: 'left' }),
        flags: [],
      });
    }
  });

  test('gives a reader who slips on one letter a line 36 every time, also after the 41 of method 1', () => {
    const slipping = (_chart, line, position) => line < 9 && position > 0;
    const first = takeTest(beginRun(planOf()), slipping);
    for (const earlier of [[], first.charts, CHARTS.map((chart) => ({ ...chart, correctLetters: 41 }))])
      expect(takeTest(beginRun(planOf({ earlier })), slipping).scores).toEqual(Array(6).fill(36));
  });

  test.each([
    [9, 55, ['screenLimitReached']],
    [9, 41, []],
    [11, 55, []],
  ])('with %i lines and a reader of %i letters flags %j', (linesShown, letters, flags) => {
    expect(visionOutcome(takeTest(beginRun(planOf({ linesShown })), readsFirst(letters)).run).flags).toEqual(flags);
  });

  test('survives any order of events', () => {
    const keys = fc.constantFrom('C', 'D', 'cannotSee', 'undo', 'next');
    const events = fc.array(
      fc.record({ type: fc.constantFrom('key', 'key', 'key', 'showChart', 'skipEye'), key: keys }),
      { size: 'large' },
    );
    fc.assert(
      fc.property(events, (list) => {
        const stamped = list.map((event, index) => ({
          ...event,
          by: 'speech',
          atMs: -1e6 + index * 400,
          brightnessForced: true,
        }));
        const midway = stamped.reduce(stepRun, beginRun(planOf()));
        const { results } = visionOutcome(takeTest({ ...midway, reading: null }, readsFirst(0)).run);
        expect(results.length).toBeGreaterThanOrEqual(6 - 3 * midway.skipped.length);
        expect(new Set(results.map((row) => row.eye + row.contrast)).size).toBe(results.length);
      }),
    );
  });
});

describe('earlier results', () => {
  const NOON = Date.parse('2026-03-02T12:00:00Z');
  const MINUTE = 60_000;
  const screen = { pointsPerMm: 6, linesShown: 11 };
  const finished = takeTest(beginRun(planOf()), readsFirst(20)).run.finished;
  const kept = keepCharts(finished.slice(0, 2), keepCharts(finished.slice(0, 1), [], NOON), NOON + 10 * MINUTE);

  test('carry over for an hour from when each chart was read', () => {
    const counts = [5, 60, 61, 71].map((minutes) => chartsToCarry(kept, [], screen, NOON + minutes * MINUTE).length);
    expect(counts).toEqual([1, 2, 1, 0]);
  });

  test('do not carry over to another screen scale, or into a second completed test', () => {
    const now = NOON + 30 * MINUTE;
    const ended = { startedAt: '2026-03-02T12:15:00Z', endedAt: '2026-03-02T12:20:00Z' };
    expect(chartsToCarry(kept, [], { ...screen, pointsPerMm: 6.2 }, now)).toEqual([]);
    expect(chartsToCarry(kept, [syntheticSession('vision', ended)], screen, now)).toEqual([]);
    expect(chartsToCarry(kept, [syntheticSession('vision', { ...ended, status: 'aborted' })], screen, now)).toEqual(
      kept,
    );
  });

  test('that are carried keep their scores and flags, and are not read again', () => {
    const start = beginRun(planOf({ carried: [{ ...kept[1], brightnessForced: false }] }));
    expect(currentChart(start)).toEqual({ eye: 'right', contrast: 1 });
    const { results, flags } = visionOutcome(takeTest(start, readsFirst(5)).run);
    expect(results.map((row) => row.correctLetters)).toEqual([5, 20, 5, 5, 5, 5]);
    expect(flags).toEqual(['brightnessNotForced', 'chartsCarriedOver']);
  });

  test('give an eye that was skipped last time its older score', () => {
    const older = syntheticSession('vision', { score: [50, 30, 20, 45, 25, 15] });
    const newer = syntheticSession('vision', { score: [40, 20, 10] });
    const earlier = earlierCharts([older, { ...newer, results: newer.results.slice(0, 3) }]);
    const { finished } = takeTest(beginRun(planOf({ earlier })), readsFirst(55)).run;
    expect(finished.map((chart) => chart.creditedLetters + 10)).toEqual([40, 20, 10, 45, 25, 15]);
  });
});
