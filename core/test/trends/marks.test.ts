import { expect, test } from 'vitest';
import { markSchema } from '../../src/api/marks';
import { checkAgainOf } from '../../src/trends/checkAgain';
import { around, atWeek, iso, onDay, read, times, weekly, ZONE } from './histories';

const STEADY = around(50);
const unable = { status: 'aborted', reason: 'unsafe' };

test.each([
  ['cognition', STEADY, []],
  ['cognition', [...STEADY, 30], ['largeDrop']],
  ['cognition', [...STEADY, 30, 31], ['confirmedChange']],
  ['walk', [200, unable, 200, unable], []],
  ['walk', [200, unable, 25], ['repeatedlyUnable']],
  ['walk', [200, { score: 190, conditions: { aid: 'oneStick' } }], ['newAid']],
  ['vision', [{ status: 'aborted', reason: 'unwell' }], ['unwell']],
  ['moodQ', [[10, 10]], []],
  ['moodQ', [[2, 11]], ['highMood']],
])('for %s results %j are %j', (task, results, kinds) => {
  const { marks } = read(weekly(task, results));
  expect(marks.map((mark) => markSchema.parse(mark).kind)).toEqual(kinds);
});

test('a normal retest on a later day retires a single drop, unless that was twice the meaningful size', () => {
  const dropped = (score) => weekly('cognition', [...STEADY, score]);
  expect(read([...dropped(38), onDay(84.1, 'cognition', 50)]).kinds).toEqual(['largeDrop']);
  expect(read([...dropped(38), onDay(85, 'cognition', 42)]).kinds).toEqual(['largeDrop']);
  expect(read([...dropped(38), onDay(85, 'cognition', 50)]).kinds).toEqual([]);
  const ended = { kind: 'largeDrop', now: 10, since: iso(atWeek(12)), endedAt: iso(atWeek(14)) };
  expect(read(weekly('cognition', [...STEADY, 10, 42, 50])).marks).toMatchObject([ended]);
});

test('a second drop like a recent one asks for a retest, and is marked if that is low too', () => {
  const after = (...scores) => read(weekly('walk', [...around(210, 30), 140, ...around(210, 3), ...scores]));
  expect(after(140)).toMatchObject({ finding: { kind: 'drop' }, marks: [] });
  expect(after(140, 140).marks).toHaveLength(1);
  expect(after(100).kinds).toEqual(['largeDrop']);
});

test('a suspect result asks for a retest from the next day, for a week or until it is settled', () => {
  const asked = (today, ...retests) => {
    const sessions = [
      ...weekly('cognition', [...STEADY, 41]),
      ...retests.map((score, day) => onDay(85 + day, 'cognition', score)),
    ];
    return checkAgainOf(read(sessions).course, today, ZONE);
  };
  expect(asked('2026-03-30')).toMatchObject({ firstDay: '2026-03-31', lastDay: '2026-04-06' });
  expect(asked('2026-03-31', 41)).toMatchObject({ firstDay: '2026-04-01' });
  expect([asked('2026-04-07'), asked('2026-03-31', 50), asked('2026-04-01', 41, 41)]).toEqual([null, null, null]);
});

test('a lasting change stays until it has been reviewed, and comes back only if it deepens', () => {
  const lasting = [...STEADY, ...around(35, 40)];
  expect(read(weekly('cognition', lasting), 12).kinds).toEqual(['confirmedChange']);
  expect(read(weekly('cognition', lasting), 15).kinds).toEqual([]);
  const deepened = read(weekly('cognition', [...lasting, 26, 26, 26]), 15);
  expect(deepened.marks).toMatchObject([{ kind: 'confirmedChange', from: 50, now: 26, since: iso(atWeek(12)) }]);
});

test('mood and losses that go on come before one that has recovered, and good news last', () => {
  const { marks } = read([
    ...weekly('walk', [...around(150), ...around(220)]),
    ...weekly('cognition', [...STEADY, ...around(20, 4), ...STEADY]),
    ...weekly('dexterity', [...times(12, [24, 20]), ...times(6, [14, 20])]),
    ...weekly('moodQ', [12, 9]),
  ]);
  expect(marks.map(({ taskType }) => taskType)).toEqual(['moodQ', 'dexterity', 'cognition', 'walk']);
});

test.each([
  [1, []],
  [2, ['repeatedlyUnable']],
  [9, ['repeatedlyUnable']],
])('after a reviewed streak of attempts and %i more are %j', (more, kinds) => {
  expect(read(weekly('walk', [200, ...times(2 + more, unable)]), 3).kinds).toEqual(kinds);
});

test('count a result that arrives after a review as new, though it was taken before', () => {
  expect(read([onDay(28, 'moodQ', 3), onDay(0, 'moodQ', 15)], 1).kinds).toEqual(['highMood']);
});

test('a late result brings back no reviewed mark, but one that it helps to raise is new', () => {
  const withLate = (sessions, index) => read([...sessions.toSpliced(index, 1), sessions[index]], sessions.length - 1);
  expect(withLate(weekly('cognition', [...STEADY, ...times(6, 35)]), 6).marks).toEqual([]);
  expect(withLate(weekly('cognition', [...STEADY, 41, 41, 41]), 12).marks).toMatchObject([
    { kind: 'confirmedChange', position: 15 },
  ]);
});
