import { normal, seededRandom } from '@ms-monitoring/core/random';
import { meaningfulSize } from '@ms-monitoring/core/task/changeRule';
import { followedMeasures } from '@ms-monitoring/core/trends/comparable';
import { courseOf } from '@ms-monitoring/core/trends/course';
import { isConcern } from '@ms-monitoring/core/trends/findings';
import fc from 'fast-check';
import { dateText } from '../../components/findings/phrases';
import { pointNotes } from '../../components/findings/pointWording';
import { tell, tellTask } from '../../components/findings/wording';
import { changeLines } from '../../components/summary/changeLines';
import { stopClockInEachTest } from '../support/stillClock';
import { dashboardLines, every, REASSURING } from './histories';

stopClockInEachTest();

const PEOPLE = [
  { task: 'cognition', days: 7, level: 55, sd: () => 3, scores: (value) => value },
  { task: 'vision', days: 28, level: 38, sd: () => 2.5, scores: (value) => [51, value, 22] },
  { task: 'walk', days: 7, level: 210, sd: (level) => 0.07 * level, scores: (value) => value },
  { task: 'dexterity', days: 7, level: 24, sd: (level) => 0.12 * level, scores: (value) => [value, 20] },
  { task: 'fatigueQ', days: 28, level: 25, sd: () => 4, scores: (value) => value },
];

/** `losses` gives each result's true loss, in meaningful sizes. Unbounded noise could hide any loss for a day. */
function historyOf({ task, days, level, sd, scores }, losses, seed) {
  const [{ rule, better }] = followedMeasures(task);
  const random = seededRandom(seed);
  const levels = losses.map((sizes) => level + (better === 'higher' ? -1 : 1) * sizes * meaningfulSize(rule, level));
  return every(
    days,
    task,
    levels.map((now) => scores(now + sd(now) * Math.min(1, Math.max(-1, normal(random, 0, 1))))),
  );
}

const wordsOf = ({ title, facts, advice }) => [title, ...facts, advice].join(' ');

test('after a fall of twice the meaningful size, from the second result on, nothing reassures and a mark exists', () => {
  const count = fc.integer({ min: 1, max: 24 });
  fc.assert(
    fc.property(fc.constantFrom(...PEOPLE), count, count, fc.integer(), (person, before, after, seed) => {
      const sessions = historyOf(person, [...Array(before).fill(0), ...Array(after).fill(2)], seed);
      const course = courseOf(person.task, sessions, 'UTC');
      const [
        {
          measure,
          series: [fallen],
        },
      ] = course.measures;
      const tellings = [undefined, ...course.measures.map((one) => one.measure)].flatMap((of) =>
        tellTask(course, 'UTC', of),
      );
      const underChart = pointNotes(measure, fallen, fallen.points.at(-1), course.findings.some(isConcern));
      expect([...tellings.map(wordsOf), ...underChart].join(' ')).not.toMatch(REASSURING);
      expect(tellings[0].isConcern).toBe(true);
      expect(changeLines(course, 'UTC').map(({ title }) => title)).toContain(tellings[0].title);
      expect(dashboardLines(sessions)).not.toEqual([]);
    }),
    { seed: 1, numRuns: 150 },
  );
});

/** Each claim that a sentence can make, checked against the results alone. */
function checkClaims(text, points) {
  const latest = points.at(-1);
  const sinceDate = (date) =>
    points.slice(points.findIndex(({ at }) => dateText(at, 'UTC') === date)).map(({ value }) => value);
  const expectAmong = (figure, values) =>
    expect([Math.min(...values) <= figure, figure <= Math.max(...values)]).toEqual([true, true]);
  const numbers = (pattern) => text.match(pattern)?.slice(1).map(Number) ?? [];

  const [value, low, high] = numbers(/(\d+) \w+ on [^,.]+, usually (\d+)–(\d+)/);
  if (value !== undefined) {
    expect(value).toBe(latest.value);
    expect(low <= value && value <= high).toBe(/In the usual range/.test(text));
  }
  const [single, before] = numbers(/(\d+) \w+, against about (\d+)/);
  if (single !== undefined) expect(single).toBe(latest.value);

  const [, way, size, unit, date] = text.match(/^[^.]*? (down|up) (\d+)(%| points?) since (\d+ \w+(?: \d{4})?)/) ?? [];
  if (way) {
    const [from, now] = single === undefined ? numbers(/about (\d+)\D+about (\d+)/) : [before, single];
    const distance = Math.abs(now - from);
    expect([way, Number(size)]).toEqual([
      now < from ? 'down' : 'up',
      unit === '%' ? Math.round((100 * distance) / from) : distance,
    ]);
    expect(distance).toBeGreaterThan(0);
    expectAmong(now, sinceDate(date).slice(-3));
  }
  const [, fell, recovered] = text.match(/ was \w+ .* from (.+), recovered on (\d+ \w+(?: \d{4})?)/) ?? [];
  if (recovered) {
    const [from, furthest] = numbers(/about (\d+)\D+about (\d+)/);
    expectAmong(furthest, sinceDate(fell));
    expect(Math.abs(sinceDate(recovered)[0] - furthest)).toBeGreaterThan(Math.abs(from - furthest) / 3);
  }
}

test('every sentence is true of the results beside it', () => {
  const spell = fc.record({
    sizes: fc.constantFrom(-1.5, 0, 0, 0.7, 1.2, 2.5),
    results: fc.integer({ min: 1, max: 9 }),
  });
  const kinds = new Set();
  fc.assert(
    fc.property(
      fc.constantFrom(...PEOPLE),
      fc.array(spell, { minLength: 1, maxLength: 4 }),
      fc.integer(),
      (person, spells, seed) => {
        const sessions = historyOf(
          person,
          spells.flatMap(({ sizes, results }) => Array(results).fill(sizes)),
          seed,
        );
        for (let count = 1; count <= sessions.length; count++) {
          const lead = followedMeasures(person.task).slice(0, 1);
          const [{ finding, points }] = courseOf(person.task, sessions.slice(0, count), 'UTC', lead).measures[0].series;
          const telling = tell(finding, 'UTC');
          kinds.add(telling.kind);
          const text = wordsOf(telling).replace('2.5% contrast', 'low contrast');
          checkClaims(text, points);
        }
      },
    ),
    { seed: 1, numRuns: 60 },
  );
  expect([...kinds]).toEqual(expect.arrayContaining(['drop', 'changedWorse', 'recovered', 'changedBetter', 'usual']));
});
