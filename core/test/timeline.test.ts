import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../src/calendar';
import { entriesWithin, lastVisitDay, openQuestions, timelineEntries } from '../src/reports/timeline';
import { syntheticEvent, syntheticReport } from '../src/synthetic/reports';
import { syntheticSession } from '../src/synthetic/session';
import { periodUpTo } from '../src/trends/period';

const [TODAY, ZONE] = ['2026-09-10', 'Europe/Paris'];
let entered = 0;
const event = (day, fields = {}) => ({
  ...syntheticEvent({ day, ...fields }),
  authorName: 'Dr Synthetic',
  receivedAt: new Date(Date.parse(TODAY) + entered++).toISOString(),
});
const start = (day, name) => event(day, { kind: 'treatmentStarted', name });
const stop = (day, name) => event(day, { kind: 'treatmentStopped', name });
const entriesOf = (story, sessions = []) =>
  timelineEntries({ reports: [], events: [], ...story }, sessions, TODAY, ZONE);
const told = (entries) => entries.map(({ day, kind }) => `${day} ${kind}`);

test('reports, events and each context tag stand by date, without what was taken back or corrected', () => {
  const report = syntheticReport({ madeAt: '2026-03-09T10:00:00Z', since: '2026-03-07' });
  const mistake = syntheticReport({ madeAt: '2026-03-10T10:00:00Z' });
  const reports = [syntheticReport({ kind: 'takenBack', reportId: mistake.id }), mistake, report];
  const first = event('2026-03-08', { kind: 'episode', judgement: 'relapse' });
  const events = [first, event('2026-03-08', { kind: 'episode', judgement: 'pseudoRelapse', corrects: first.id })];
  const sessions = [
    syntheticSession('walk', { endedAt: '2026-03-01T23:30:00Z', context: ['infection', 'poorSleep'] }),
    syntheticSession('cognition', { endedAt: '2026-03-02T09:00:00Z', context: ['infection'] }),
  ];
  expect(told(entriesOf({ reports, events }, sessions))).toEqual([
    '2026-03-02 infection',
    '2026-03-02 poorSleep',
    '2026-03-07 report',
    '2026-03-08 pseudoRelapse',
  ]);
});

test('a report from a clock that ran ahead stands on the day that it arrived', () => {
  const report = { ...syntheticReport({ madeAt: '2031-01-01T10:00:00Z' }), receivedAt: '2026-09-01T10:00:00Z' };
  expect(told(entriesOf({ reports: [report] }))).toEqual(['2026-09-01 report']);
});

test('a treatment spans from its start to the next stop of that name, and shows in every period that it touches', () => {
  const entries = entriesOf({
    events: [
      stop('2025-02-01', 'interferon beta 1a'),
      start('2024-01-05', 'Interféron bêta-1a'),
      start('2025-03-01', 'Ocrelizumab'),
      start('2025-09-01', 'ocrelizumab'),
      stop('2026-08-01', 'Baclofen'),
    ],
  });
  const spans = entries.filter(({ until }) => until).map(({ day, lastDay }) => [day, lastDay]);
  expect(spans).toEqual([
    ['2024-01-05', '2025-02-01'],
    ['2025-03-01', null],
  ]);
  expect(told(entriesWithin(periodUpTo(TODAY, 3, ZONE), entries))).toEqual([
    '2025-03-01 treatmentStarted',
    '2026-08-01 treatmentStopped',
  ]);
});

test('spans of one treatment never overlap or run backwards, in whatever order its events are held', () => {
  const steps = fc.array(fc.tuple(fc.constantFrom(start, stop), fc.integer({ min: -30, max: 0 })), { maxLength: 12 });
  fc.assert(
    fc.property(steps, (all) => {
      const events = all.map(([make, offset]) => make(addDays(TODAY, offset), 'A'));
      const entries = entriesOf({ events });
      const edges = entries.flatMap(({ at, until }) => (until ? [at, until] : []));
      expect(edges).toEqual(edges.toSorted((a, b) => a - b));
      expect(entriesOf({ events: events.toReversed() })).toEqual(entries);
    }),
  );
});

test('a question stays until the day after the next visit', () => {
  const ask = (day, text) => syntheticReport({ kind: 'question', madeAt: `${day}T10:00:00Z`, text });
  const story = {
    reports: [ask('2026-08-01', 'Later'), ask('2026-05-01', 'Answered'), ask('2026-06-01', 'On the way home')],
    events: [event('2026-06-01'), event(TODAY)],
  };
  expect(lastVisitDay(story, TODAY)).toBe('2026-06-01');
  expect(openQuestions(story, TODAY, ZONE).map(({ text }) => text)).toEqual(['On the way home', 'Later']);
  expect(openQuestions(story, addDays(TODAY, 1), ZONE)).toEqual([]);
});
