import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../../src/calendar';
import { attentionMarks } from '../../src/trends/attention';
import { headlineOf } from '../../src/trends/finding';
import { baselineShift, taskTrends } from '../../src/trends/trend';
import { syntheticSession } from '../../src/synthetic/session';
import { confirmedInYearPct, declining, dropFoundPct, practising, steady } from './simulation';

const ZONE = 'Europe/Paris';
const START_MS = Date.parse('2026-01-05T10:00:00Z');
const STEADY = [50, 52, 49, 51, 50, 48, 52, 50, 51, 49, 50, 51];

function onDay(day, task, details) {
  const endedAt = new Date(START_MS + day * DAY_MS).toISOString();
  const overrides = typeof details === 'number' ? { score: details } : details;
  return { ...syntheticSession(task, { endedAt, ...overrides }), receivedAt: endedAt };
}
const weekly = (task, scores) => scores.map((score, week) => onDay(7 * week, task, score));
const trendsOf = (sessions) => taskTrends(sessions[0].taskType, sessions, ZONE);
const seriesOf = (sessions) => trendsOf(sessions)[0].series[0];
const findingAfter = (...scores) => headlineOf(trendsOf(weekly('cognition', [...STEADY, ...scores]))).finding;
const marksOf = (sessions, reviewedCount = 0) => attentionMarks(sessions, reviewedCount, ZONE).map(({ kind }) => kind);

describe('after twelve steady weeks', () => {
  test.each([
    [[51], 'usual'],
    [[44], 'worse'],
    [[30], 'largeDrop'],
    [[10, 50, 50], 'usual'],
    [[39, 38], 'changedWorse'],
    [[39, 38, 40, 39, 38, 39, 40, 38], 'changedWorse'],
    [[39, 38, 50], 'returning'],
    [[39, 38, 50, 51, 50], 'recovered'],
  ])('%j reads as %s', (scores, finding) => expect(findingAfter(...scores)).toBe(finding));

  test('a gain in a test that rises with practice is never a confirmed change', () => {
    expect(seriesOf(weekly('cognition', [...STEADY, ...Array(12).fill(70)])).changes).toEqual([]);
  });

  test('the baseline leaves out the learning period', () => {
    const { points } = seriesOf(weekly('cognition', [20, 30, 40, 45, ...Array(8).fill(50), ...Array(8).fill(46)]));
    expect(baselineShift(points)).toMatchObject({ baseline: 50, recent: 46 });
  });
});

test("only a day's first completed result is charted, by the facility's calendar", () => {
  const sessions = [
    onDay(-0.01, 'walk', 25),
    onDay(0, 'walk', 200),
    onDay(0.5, 'walk', 150),
    onDay(0.56, 'walk', 190),
    onDay(2, 'walk', { status: 'aborted' }),
  ];
  expect(seriesOf(sessions).points.map(({ value }) => value)).toEqual([200, 190]);
});

test.each([
  ['walk', 200, { score: 100, conditions: { aid: 'frame' } }, 'aid'],
  ['vision', 50, { score: 30, deviceModel: 'Another phone' }, 'phone'],
  ['dexterity', 24, { score: 10, deviceModel: 'Another phone' }, 'phone'],
  ['fatigueQ', 20, { score: 70, conditions: { instrumentId: 'licensed@1' } }, 'instrument'],
])('a new setup breaks the %s line and restarts its reference', (task, usual, changed, kind) => {
  const { points, changes } = seriesOf(weekly(task, [...Array(10).fill(usual), changed, changed, changed]));
  expect(points[10]).toMatchObject({ breakBefore: kind, standing: 'building', range: null });
  expect(changes).toEqual([]);
});

test('a measure with no published size of change shows a range, and confirms nothing', () => {
  const { points, changes } = seriesOf(weekly('dexterity', [...Array(10).fill(24), 8, 8, 8, 8]));
  expect([points[10].standing, changes]).toEqual(['worse', []]);
});

test.each([
  ['dexterity', [24, 23, 25, 24], [8, 11, 7, 10]],
  ['fatigueQ', [10, 10, 10, 10], [46, 52, 44, 50]],
])('a run of stray %s results does not narrow the range, which comes to hold the new level', (task, before, after) => {
  const { points } = seriesOf(weekly(task, [...Array(3).fill(before), ...Array(14).fill(after)].flat()));
  const widthAt = (index) => points[index].range.high - points[index].range.low;
  expect(widthAt(24)).toBeGreaterThan(widthAt(12));
  expect(points.slice(-4).map(({ standing }) => standing)).toEqual(Array(4).fill('usual'));
});

test('a verdict depends neither on later results nor on the order of arrival', () => {
  const verdicts = (sessions) => seriesOf(sessions).points.map(({ standing, range }) => ({ standing, range }));
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 0, max: 110 }), { minLength: 2, maxLength: 40, size: 'max' }), (scores) => {
      const sessions = weekly('cognition', scores);
      const all = verdicts(sessions.toReversed());
      expect(verdicts(sessions.slice(0, -1))).toEqual(all.slice(0, -1));
      expect(all.filter(({ range }) => range && !(range.low >= 0 && range.low < range.high))).toEqual([]);
    }),
  );
});

describe("a clinician's marks", () => {
  const unable = { status: 'aborted', reason: 'unsafe' };

  test.each([
    ['cognition', STEADY, []],
    ['cognition', [...STEADY, 30], ['largeDrop']],
    ['cognition', [...STEADY, 30, 31], ['confirmedChange']],
    ['walk', [200, unable, 200, unable], []],
    ['walk', [200, unable, 25], ['repeatedlyUnable']],
    ['walk', [200, { score: 190, conditions: { aid: 'oneStick' } }], ['newAid']],
    ['moodQ', [{ score: [10, 10] }], []],
    ['moodQ', [{ score: [2, 11] }], ['highMood']],
  ])('for %s results %j are %j', (task, scores, kinds) => expect(marksOf(weekly(task, scores))).toEqual(kinds));

  test('keep a lasting change until it has been reviewed, however long ago it began', () => {
    const sessions = weekly('cognition', [...STEADY, ...Array(40).fill(35)]);
    expect([marksOf(sessions, STEADY.length), marksOf(sessions, STEADY.length + 3)]).toEqual([['confirmedChange'], []]);
  });

  test.each([
    [1, []],
    [2, ['repeatedlyUnable']],
    [9, ['repeatedlyUnable']],
  ])('after a reviewed streak of attempts and %i more are %j', (more, kinds) => {
    expect(marksOf(weekly('walk', [200, ...Array(2 + more).fill(unable)]), 3)).toEqual(kinds);
  });

  test('count a result that arrives after a review as new, though it was taken before', () => {
    const late = { ...onDay(0, 'moodQ', { score: [15, 3] }), receivedAt: '2026-06-01T00:00:00Z' };
    expect(marksOf([late, onDay(28, 'moodQ', { score: [3, 3] })], 1)).toEqual(['highMood']);
  });
});

describe('in simulation', () => {
  test.each([
    [3, 1, 95],
    [4, 6, 90],
  ])('at noise SD %i, at most %i in 100 get a false alarm, and %i a drop confirmed', (noiseSd, falsePct, foundPct) => {
    const cohort = { course: steady, noiseSd, seed: 1 };
    expect(confirmedInYearPct(cohort)).toBeLessThanOrEqual(falsePct);
    expect(dropFoundPct(cohort)).toBeGreaterThanOrEqual(foundPct);
  });

  test('practice raises no alarm, and a slow decline is found', () => {
    const cohort = { noiseSd: 3, seed: 1, patients: 300 };
    expect(confirmedInYearPct({ ...cohort, course: practising })).toBeLessThanOrEqual(1);
    expect(confirmedInYearPct({ ...cohort, course: declining })).toBeGreaterThanOrEqual(80);
  });
});
