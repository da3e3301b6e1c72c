import fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { isPartial, readKnownPart } from '../src/api/knownPart';
import { ROUTES } from '../src/api/routes';
import { BUILT_IN_INSTRUMENTS } from '../src/questionnaire/builtIn';
import { syntheticSession } from '../src/synthetic/session';
import { TASK_TYPES } from '../src/tasks';

const received = (taskType) => ({ ...syntheticSession(taskType, {}), receivedAt: '2026-03-02T10:00:00.000Z' });
const pageOf = (sessions) => ({ sessions, cursor: '9', countToCursor: 9, more: false });
const read = (json) => readKnownPart(ROUTES.listSessions.reply, json);

const NEWER = {
  nothing: { isKept: true, change: () => ({}) },
  flag: { isKept: true, change: ({ flags }) => ({ flags: ['fromTheFuture', ...flags] }) },
  tag: { isKept: true, change: ({ context }) => ({ context: [...context, 'jetLag'] }) },
  task: { isKept: false, change: () => ({ taskType: 'balance' }) },
  reason: { isKept: false, change: () => ({ status: 'aborted', reason: 'dizzy' }) },
  row: { isKept: false, change: ({ results }) => ({ results: [{ sway: 3 }, ...results.slice(1)] }) },
};

test('whatever is unknown in a page of sessions, the rest loads, and no session loses a result row', () => {
  const anySession = fc.tuple(fc.constantFrom(...TASK_TYPES).map(received), fc.constantFrom(...Object.values(NEWER)));
  fc.assert(
    fc.property(fc.array(anySession), (sessions) => {
      const page = read(pageOf(sessions.map(([session, { change }]) => ({ ...session, ...change(session) }))));
      expect(page).toEqual(pageOf(sessions.filter(([, { isKept }]) => isKept).map(([session]) => session)));
      expect(isPartial(page)).toBe(sessions.some(([, newer]) => newer !== NEWER.nothing));
    }),
  );
});

test('an unknown mark costs neither the patient nor their other marks', () => {
  const mark = z.object({ kind: z.enum(['drop']), taskType: z.enum(['walk']) });
  const schema = z.object({ patients: z.array(z.object({ id: z.string(), attention: z.array(mark) })) });
  const known = { kind: 'drop', taskType: 'walk' };
  const attention = [{ kind: 'fall', taskType: 'balance' }, known, { kind: 'drop', taskType: 'balance' }];
  expect(readKnownPart(schema, { patients: [{ id: 'a', attention }] })).toEqual({
    patients: [{ id: 'a', attention: [known] }],
  });
  // From an older server.
  expect(readKnownPart(schema, { patients: [{ id: 'a' }] })).toBeUndefined();
});

test('a questionnaire with an unknown kind of item is left out whole', () => {
  const { mood, fatigue } = BUILT_IN_INSTRUMENTS;
  const items = mood.items.map((item) => ({
    ...item,
    options: [...item.options, { ...item.options[0], score: 'n/a' }],
  }));
  const reply = readKnownPart(ROUTES.listInstruments.reply, { instruments: [{ ...mood, items }, fatigue] });
  expect(reply).toEqual({ instruments: [fatigue] });
});

test('outside a list, the nearest field that may be empty gives way', () => {
  const task = z.enum(['walk']);
  const schema = z.object({
    asked: z.object({ task }).nullable(),
    next: z.object({ task }).optional(),
    counts: z.partialRecord(task, z.int()),
  });
  const json = { asked: { task: 'balance' }, next: { task: 'balance' }, counts: { walk: 1, balance: 2 } };
  expect(readKnownPart(schema, json)).toEqual({ asked: null, counts: { walk: 1 } });
});

test('JSON from someone else is no reply at all', () => {
  fc.assert(fc.property(fc.jsonValue(), (json) => read(json) === undefined));
  expect(read({ ...pageOf([]), cursor: 9 })).toBeUndefined();
});
