import { expect, test } from 'vitest';
import { sessionProblem } from '../../src/session/consistency';
import { sessionSchema } from '../../src/session/schema';
import { STORIES, syntheticHistory } from '../../src/synthetic/history';

const now = '2026-06-01T12:00:00Z';

test.each(STORIES)('every session of the story "%s" is one that the server accepts', (story) => {
  const sessions = syntheticHistory(story, { now });
  expect(new Set(sessions.map(({ taskType }) => taskType)).size).toBe(6);
  expect(new Set(sessions.map(({ id }) => id)).size).toBe(sessions.length);
  for (const session of sessions) {
    expect(sessionSchema.parse(session)).toEqual(session);
    expect(sessionProblem(session)).toBeNull();
    expect(Date.parse(session.endedAt)).toBeLessThan(Date.parse(now));
  }
});
