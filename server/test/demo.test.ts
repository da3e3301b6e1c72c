import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { EVENT_KINDS, JUDGEMENTS } from '@ms-monitoring/core/reports/event';
import { STORIES } from '@ms-monitoring/core/synthetic/history';
import { afterAll, expect, test } from 'vitest';
import { clientOf } from './support/client';
import { spawnServer } from './support/cliProcess';
import { standInForFile } from './support/suite';

const path = (relative) => fileURLToPath(new URL(relative, import.meta.url));
const realSettings = { DATA_DIR: path('never-made'), DATABASE_URL: 'not a URL', HOST: 'not a host' };
const demo = await spawnServer(realSettings, ['--import', 'tsx', path('../demo/main.ts')]);
afterAll(() => demo.stop());
const ordinary = await standInForFile();

async function enter(who) {
  const { token, path } = await (await fetch(`${demo.url}/demo/enter/${who}`, { method: 'POST' })).json();
  return { path, ...clientOf(demo.url, token) };
}

test('the entry page offers every story, a new patient and both kinds of staff', async () => {
  const page = await (await fetch(demo.url)).text();
  const doors = [...page.matchAll(/data-who="(\w+)"/g)].map(([, who]) => who);
  expect(doors).toEqual(['clinician', 'admin', ...STORIES, 'newPatient']);
});

test('the clinician sees 60 synthetic patients, with some under each count', async () => {
  const clinician = await enter('clinician');
  expect((await clinician.ok('getAccount')).facility.name).toMatch(/synthetic/i);
  const { patients, next, counts } = await clinician.ok('listPatients', { query: { query: 'synthetic' } });
  const rest = await clinician.ok('listPatients', { query: { query: 'synthetic', after: next } });
  expect([patients.length + rest.patients.length, counts.all]).toEqual([60, 60]);
  expect(Object.values(counts)).not.toContain(0);
  expect((await (await enter('admin')).ok('getFacility')).staff).toHaveLength(3);
});

test('a patient has a year of results, each received when it was taken', async () => {
  const patient = await enter('stable');
  const { sessions } = await patient.ok('listSessions');
  expect(sessions.filter(({ taskType, status }) => taskType === 'walk' && status === 'completed')).toHaveLength(52);
  expect(sessions[0].receivedAt).toBe(sessions[0].endedAt);
  expect((await patient.ok('getAccount')).firstConsentAt < sessions[0].startedAt).toBe(true);
});

test('the stories use every kind of report and event', async () => {
  const kinds = new Set();
  for (const story of STORIES) {
    const patient = await enter(story);
    const entries = [...(await patient.ok('listReports')).reports, ...(await patient.ok('listEvents')).events];
    for (const { kind, judgement } of entries) kinds.add(kind).add(judgement ?? kind);
  }
  expect(kinds).toEqual(new Set(['change', 'question', 'takenBack', ...EVENT_KINDS, ...JUDGEMENTS]));
});

test('a new patient starts at enrolment, with a code that works', async () => {
  const newcomer = await enter('newPatient');
  expect((await newcomer.ok('enrol', { body: { code: newcomer.path.split('/').at(-1) } })).consentNeeded).toBe(true);
});

test("the demo ignores a real server's settings, and a real server has no demo entry", async () => {
  expect(existsSync(realSettings.DATA_DIR)).toBe(false);
  expect((await fetch(`${ordinary.url}/demo/enter/admin`, { method: 'POST' })).status).toBe(404);
});
