import { describe, expect, test } from 'vitest';
import { needsAttention } from '../../src/api/marks';
import { syntheticHistory } from '../../src/synthetic/history';
import { checkAgainOf } from '../../src/trends/checkAgain';
import { around, atDay, atWeek, every, iso, letters, onDay, read, times, weekly, ZONE } from './histories';

const about = (value, within = 1) => expect.toSatisfy((found) => Math.abs(found - value) <= within);

/** The finding, and the mark that tells the same size and date. */
function told(sessions) {
  const { finding, marks } = read(sessions);
  const { from, now, percent, since } = finding.shift;
  const subject = { measureId: finding.measure.id, seriesId: finding.seriesId };
  expect(marks[0]).toMatchObject({ ...subject, from, now, percent, since: iso(since), endedAt: null });
  return {
    ...finding,
    ...finding.shift,
    mark: marks[0].kind,
    unvalidated: finding.unvalidated && marks[0].unvalidated,
  };
}

describe('a real loss is told', () => {
  test.each([
    ['vision', [45, 46, 6].map((count) => letters(count)), { from: about(45), now: 6, since: atWeek(2) }],
    ['vision', [45, 6].map((count) => letters(count)), { from: 45, now: 6, since: atWeek(1) }],
    ['walk', [210, 210, 90], { from: 210, now: 90, percent: 57, since: atWeek(2) }],
    ['cognition', [52, 55, 20], { from: about(54), now: 20, since: atWeek(2) }],
  ])('a large early %s drop is marked at once', (task, results, shift) => {
    expect(told(weekly(task, results))).toMatchObject({ kind: 'drop', mark: 'largeDrop', ...shift });
  });

  test('a large drop while learning is confirmed by the next result', () => {
    expect(told(weekly('cognition', [52, 55, 20, 21]))).toMatchObject({
      mark: 'confirmedChange',
      now: 21,
      since: atWeek(2),
    });
  });

  test.each([
    [12, 10],
    [0, 6],
  ])('a hand at 24 pinches, then %i for %i weeks, is a dated, confirmed change', (now, weeks) => {
    const sessions = weekly(
      'dexterity',
      [...around(24), ...times(weeks, now)].map((right) => [right, 20]),
    );
    const loss = { kind: 'changedWorse', mark: 'confirmedChange', seriesId: 'right', unvalidated: true };
    expect(told(sessions)).toMatchObject({ ...loss, from: about(24), now, since: atWeek(12) });
  });

  test.each([[[]], [times(6, 25)]])('fatigue from 25 to 60 over five months is named, as unvalidated', (before) => {
    const rise = told(every(28, 'fatigueQ', [...before, 25, 32, 39, 46, 53, 60]));
    expect(rise).toMatchObject({ mark: 'confirmedChange', direction: 'worse', unvalidated: true });
    expect(rise).toMatchObject({ from: about(28, 4), now: 60 });
  });

  test('a change of setup never excuses a large step', () => {
    const withStick = { score: 110, conditions: { aid: 'oneStick' } };
    const onNewPhone = letters(6, { deviceModel: 'Another phone' });
    for (const results of [1, 2, 3, 8]) {
      const loss = { mark: results === 1 ? 'largeDrop' : 'confirmedChange', acrossSetup: true };
      const walks = weekly('walk', [...around(210, 44), ...times(results, withStick)]);
      expect(told(walks)).toMatchObject({ ...loss, from: about(210, 2), now: 110, since: atWeek(44) });
      const charts = every(28, 'vision', [...times(6, letters(45)), ...times(results, onNewPhone)]);
      expect(told(charts)).toMatchObject({ ...loss, from: 45, now: 6 });
    }
    const methods = [...times(6, letters(32, { methodVersion: 1 })), letters(15, { methodVersion: 2 })];
    expect(told(every(28, 'vision', methods))).toMatchObject({ mark: 'largeDrop', from: 32, now: 15 });
  });

  test('a change of setup does not excuse a hand that goes from a few pinches to none', () => {
    const sessions = weekly('dexterity', [...times(6, { score: [5, 20] }), { score: [0, 20], deviceModel: 'Another' }]);
    expect(read(sessions).finding).toMatchObject({ kind: 'suspect', shift: { from: 5, now: 0, acrossSetup: true } });
  });

  test('a slow decline is told by its size against the first baseline', () => {
    const walks = syntheticHistory('slowDecline', { now: atWeek(52) })
      .filter(({ taskType }) => taskType === 'walk')
      .map((session) => ({ ...session, receivedAt: session.endedAt }));
    const decline = told(walks);
    expect(decline).toMatchObject({ kind: 'changedWorse', pace: 'gradual', from: about(182, 5), now: about(132, 6) });
    expect(decline.from).toBe(read(walks).series.baseline.level);
  });

  test.each([
    [1, 200],
    [28, 12],
    [90, 12],
  ])('with a test every %i days, a steady decline of 15 answers in %i results is confirmed', (days, results) => {
    const scores = Array.from({ length: results }, (_, index) => 55 - (15 * index) / (results - 1));
    expect(told(every(days, 'cognition', scores))).toMatchObject({
      mark: 'confirmedChange',
      from: about(54, 2),
      now: 40,
    });
  });

  test('a loss is never measured from a level that was only expected', () => {
    expect([1, 3].map((lows) => told(weekly('cognition', [...times(5, 34), ...times(lows, 22)])).from)).toEqual([
      34, 34,
    ]);
  });

  test('a drop in the evening is marked, though only the morning is charted', () => {
    const sessions = [...every(28, 'vision', times(5, letters(45))), onDay(4 * 28 + 0.4, 'vision', letters(6))];
    expect(told(sessions)).toMatchObject({ kind: 'drop', mark: 'largeDrop', now: 6, latest: { isRepeat: true } });
    expect(read(sessions).series.points.map(({ value }) => value)).toEqual(times(5, 45));
  });

  test('the size of a loss follows the results, in one episode', () => {
    const sessions = weekly('cognition', [...around(55), 46, 44, 41, ...times(7, 38)]);
    expect(told(sessions)).toMatchObject({ from: about(55), now: 38, since: atWeek(12) });
    expect(read(sessions).series.episodes).toHaveLength(1);
  });

  test('a loss from long ago is still in force, and its range has followed it down', () => {
    const sessions = weekly('cognition', [...around(55), ...around(41, 100)]);
    expect(told(sessions)).toMatchObject({ kind: 'changedWorse', recoveredAt: null, since: atWeek(12) });
    const highs = read(sessions).series.points.map(({ range }) => range?.high);
    expect(Math.max(...highs.slice(12))).toBeLessThanOrEqual(highs[12]);
  });

  test.each([
    ['dexterity', [{}], 'left'],
    ['vision', [{}, {}, {}], 'left'],
  ])(
    'a side that used to be tested in %s and is now skipped is marked; one never tested is not',
    (task, results, side) => {
      const { finding, marks } = read(weekly(task, [...times(6, {}), ...times(3, { results })]));
      expect(finding).toMatchObject({ kind: 'skipped', seriesId: side, run: { since: atWeek(6), count: 3 } });
      expect(marks).toMatchObject([{ kind: 'sideSkipped', seriesId: side, since: iso(atWeek(6)), count: 3 }]);
      expect(read(weekly(task, times(9, { results })))).toMatchObject({ finding: { kind: 'usual' }, marks: [] });
    },
  );

  test('a hand that is given up for good is marked at once, and in time is no longer news', () => {
    const oneHanded = { results: [{}], conditions: { untestable: ['left'] } };
    const after = (weeks) => read(weekly('dexterity', [...times(6, {}), ...times(weeks, oneHanded)]));
    expect(after(1)).toMatchObject({ finding: { kind: 'skipped' }, kinds: ['sideSkipped'] });
    expect(after(20).course.findings).toMatchObject([{ kind: 'usual', seriesId: 'right' }]);
  });

  test.each([[[5, 6, 5, 21]], [times(8, 18)]])('mood at %j offers help', (scores) => {
    const { finding, marks } = read(every(28, 'moodQ', scores));
    expect([finding.kind, marks[0].kind, marks[0].now]).toEqual(['needsHelp', 'highMood', scores.at(-1)]);
  });

  test('a lower mood score later the same day does not take back the help', () => {
    const { finding, marks } = read([onDay(0, 'moodQ', 18), onDay(0.1, 'moodQ', 3)]);
    expect([finding.kind, finding.latest.value, marks[0].now]).toEqual(['needsHelp', 18, 18]);
  });
});

describe('what is no loss is not told as one', () => {
  test('a return to the earlier level after 14 weeks is a recovery, with its date', () => {
    const after = (weeks) => read(weekly('cognition', [...around(55), ...around(41, 14), ...around(55, weeks)]));
    expect([1, 2, 3, 4].map((weeks) => after(weeks).finding.kind)).toEqual([
      'returning',
      'returning',
      'recovered',
      'usual',
    ]);
    expect(after(9).series.episodes).toMatchObject([{ since: atWeek(12), recoveredAt: atWeek(26) }]);
    expect(after(9).marks).toMatchObject([{ kind: 'confirmedChange', now: about(41), endedAt: iso(atWeek(26)) }]);
  });

  test('a hand that climbs back slowly recovers, and its next loss is a new episode', () => {
    const scores = [...times(20, 23), ...times(6, 14), 16, 17, 18, 19, 21, 22, 21, 22, 14, 14, 14, 14];
    const { series } = read(
      weekly(
        'dexterity',
        scores.map((right) => [right, 20]),
      ),
    );
    expect(series.episodes).toMatchObject([{ from: 23, furthest: 14, recoveredAt: atWeek(30) }, { since: atWeek(34) }]);
  });

  test('one low result does not lift the top of the usual range', () => {
    const highs = read(weekly('walk', [...times(12, 210), 120, ...times(3, 210)])).series.points.map(
      ({ range }) => range?.high,
    );
    expect(Math.max(...highs.slice(12))).toBeLessThanOrEqual(highs[12] + 1);
  });

  test('10 below the practised level after seven months invites a retest, and is confirmed only if it lasts', () => {
    const practised = weekly('cognition', [44, 47, 50, 52, 53, ...around(55, 20)]);
    const after = (scores) =>
      read([...practised, ...scores.map((score, week) => onDay(380 + 7 * week, 'cognition', score))]);
    for (const results of [1, 2, 3]) {
      const lower = { kind: 'afterBreak', shift: { from: about(55), now: 45, since: atDay(380) } };
      expect(after(times(results, 45))).toMatchObject({ finding: lower, marks: [] });
    }
    expect(checkAgainOf(after([45]).course, iso(atDay(381)).slice(0, 10), ZONE)).not.toBeNull();
    expect(after([45, 48, 51, 53, 54, 55])).toMatchObject({ finding: { kind: 'usual' }, marks: [] });
    expect(after(times(7, 45)).marks).toMatchObject([{ kind: 'confirmedChange', now: 45, since: iso(atDay(380)) }]);
    expect(after([35]).kinds).toEqual(['largeDrop']);
  });

  test.each(['touch', 'screenReader'])('cognition from 60 by keyboard to 50 by %s is a change of setup', (input) => {
    const by = (way) => (score) => ({ score, conditions: { input: way } });
    for (const results of [1, 3, 20]) {
      const { series, marks, finding } = read(
        weekly('cognition', [...around(60).map(by('keyboard')), ...around(50, results).map(by(input))]),
      );
      expect(series.points[12]).toMatchObject({ breakBefore: 'input', standing: 'newSetup' });
      expect([series.episodes, marks, finding.kind]).toEqual([[], [], results > 3 ? 'usual' : 'newSetup']);
    }
  });

  test('a stick on some days has its own level, and a fall under both is still found', () => {
    const inTurns = (without, weeks) =>
      times(weeks, [without, { score: without - 35, conditions: { aid: 'oneStick' } }]).flat();
    expect(read(weekly('walk', inTurns(210, 10))).kinds).toEqual(['newAid']);
    expect(read(weekly('walk', [...inTurns(210, 10), ...inTurns(160, 2)])).kinds).toEqual([
      'confirmedChange',
      'newAid',
    ]);
  });

  test('a hand is compared with itself when the other becomes dominant', () => {
    const swapped = { score: [12, 26], conditions: { dominantHand: 'left' } };
    const { series, marks } = read(weekly('dexterity', [...times(8, [26, 12]), ...times(4, swapped)]));
    expect([series.id, series.points.map(({ value }) => value), marks]).toEqual(['right', times(12, 26), []]);
  });

  test('scores of different instruments are never compared', () => {
    const licensed = { score: 70, conditions: { instrumentId: 'licensed@1' } };
    const { series, marks } = read(every(28, 'fatigueQ', [...times(6, 20), ...times(3, licensed)]));
    expect([series.points[6], marks]).toMatchObject([{ breakBefore: 'instrument', standing: 'building' }, []]);
  });

  test('steps that improve from 150 to 220 are good news, which needs no attention', () => {
    const sessions = weekly('walk', [...around(150), ...around(220, 5)]);
    expect(told(sessions)).toMatchObject({ kind: 'changedBetter', mark: 'improved', from: 150, since: atWeek(12) });
    expect(read(sessions).marks.filter(needsAttention)).toEqual([]);
  });

  test('a gain in a test that rises with practice is never a confirmed change', () => {
    expect(read(weekly('cognition', [...around(50), ...around(70)])).series.episodes).toEqual([]);
  });
});
