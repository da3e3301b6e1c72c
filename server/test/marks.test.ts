import { marksOf } from '@ms-monitoring/core/trends/marks/keep';
import { syntheticHistory } from '@ms-monitoring/core/synthetic/history';
import { DAY_MS } from '@ms-monitoring/core/calendar';
import { seededRandom, shuffled } from '@ms-monitoring/core/random';
import { eq, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { patients, taskWatches } from '../src/db/schema';
import { catchUp } from '../src/marks/catchUp';
import { listEntryOf } from '../src/marks/listEntry';
import { outdateOlderMarks, refreshFacility } from '../src/marks/refresh';
import { stalePatients } from '../src/marks/stalePatients';
import { storeMarks } from '../src/marks/store';
import { NOW, standInForFile, upload } from './support/suite';

const server = await standInForFile();
const { services } = server;
const { db } = services;

async function newPatient(facility?) {
  facility ??= await server.addFacility();
  const [clinician, patient] = [await server.addClinician(facility), await server.addPatient(facility)];
  const isTheirs = eq(patients.userId, patient.id);
  let week = -40;
  return {
    facility,
    clinician,
    patient,
    async sendWeekly(task, scores) {
      for (const score of scores) {
        await upload(patient, task, { score, endedAt: new Date(Date.parse(NOW) + 7 * week++ * DAY_MS).toISOString() });
      }
    },
    marks: async () => (await clinician.ok('getPatient', { params: { id: patient.id } })).attention,
    row: async () => (await db.direct((tx) => tx.select().from(patients).where(isTheirs)))[0],
    setRow: (values) => db.direct((tx) => tx.update(patients).set(values).where(isTheirs)),
    async workOut() {
      const [stale] = await stalePatients(db, [facility.id, patient.id]);
      const { changed, sessionsRead } = await catchUp(db, stale);
      return { patient: stale, changed, sessionsRead, entry: listEntryOf(stale, changed, services.now()) };
    },
  };
}

test('an upload in order reads no earlier session, and a late one reads only its own task', async () => {
  const { patient, sendWeekly, marks, workOut } = await newPatient();
  await sendWeekly('cognition', [50, 50]);
  await sendWeekly('walk', [210, 210, 210]);
  await marks();
  await sendWeekly('walk', [90]);
  expect(await workOut()).toMatchObject({
    sessionsRead: 1,
    entry: { attention: [{ kind: 'largeDrop', from: 210, now: 90, position: 6 }] },
  });
  await marks();
  await upload(patient, 'cognition', { endedAt: '2024-01-01T10:00:00Z' });
  expect((await workOut()).sessionsRead).toBe(1 + 3);
});

test('the marks are the same in whatever order the sessions arrive, and however often they are read', async () => {
  const { patient, marks } = await newPatient();
  const history = syntheticHistory('relapse', { patientId: patient.id, now: NOW, weeks: 20 });
  for (const [index, body] of shuffled(history, seededRandom(1)).entries()) {
    await patient.ok('uploadSession', { body });
    if (index % 9 === 0) await marks();
  }
  const inOrder = marksOf(
    history.map((session) => ({ ...session, receivedAt: NOW })),
    0,
    'Europe/Paris',
  );
  expect(inOrder).not.toEqual([]);
  expect(await marks()).toEqual(
    inOrder.map((mark) => ({ ...mark, position: expect.any(Number), raisedAt: expect.any(String) })),
  );
});

test('an upgrade brings back nothing that was reviewed, and keeps what was not', async () => {
  const { patient, sendWeekly, marks, setRow, row } = await newPatient();
  await sendWeekly('dexterity', [24, 24, 24, 24, 8, 8, 8]);
  await sendWeekly('moodQ', [15]);
  await sendWeekly('dexterity', [8]);
  await sendWeekly('walk', [210, 90]);
  await setRow({ reviewedCount: 8 });
  const unreviewed = await marks();
  expect(unreviewed).toMatchObject([{ kind: 'largeDrop', taskType: 'walk' }]);

  await setRow({ watchedBy: -1 });
  await db.direct((tx) => tx.update(taskWatches).set({ state: '{}' }).where(eq(taskWatches.patientId, patient.id)));
  await outdateOlderMarks(services);
  expect(await row()).toMatchObject({ marksStale: true });
  await sendWeekly('dexterity', [8]);
  expect(await marks()).toEqual(unreviewed);
});

test.each(['\\u0000', '\\ud800'])("%s in a phone's model, as 1.0.0 stored it, holds up nobody's marks", async (bad) => {
  const { facility, clinician, patient } = await newPatient();
  const other = await newPatient(facility);
  await other.sendWeekly('walk', [210, 90]);
  await upload(patient, 'dexterity', { deviceModel: 'Phone@' });
  await db.direct((tx) =>
    tx.execute(sql`update sessions set document = replace(document, '@', ${bad}) where patient_id = ${patient.id}`),
  );
  expect(await clinician.ok('listPatients')).toMatchObject({
    updating: 0,
    patients: [{ id: other.patient.id, attention: [{ kind: 'largeDrop' }] }, { id: patient.id }],
  });
});

test('a refresh does bounded work, and leaves the rest noted as stale', async () => {
  const first = await newPatient();
  const both = [first, await newPatient(first.facility)];
  for (const { sendWeekly } of both) await sendWeekly('walk', [210, 90]);
  await refreshFacility(services, first.facility.id, 1);
  const rows = [await both[0].row(), await both[1].row()];
  expect(rows.map(({ marksStale, attention }) => [marksStale, attention.length]).sort()).toEqual([
    [false, 1],
    [true, 0],
  ]);
});

test('an upload during a refresh is not missed, and a slow refresh does not overwrite a later one', async () => {
  const { sendWeekly, marks, row, workOut } = await newPatient();
  await sendWeekly('walk', [210, 210]);
  const slow = await workOut();
  await sendWeekly('walk', [90]);
  expect(await storeMarks(db, [slow])).toBe(true);
  expect(await row()).toMatchObject({ marksStale: true, watchedCount: 2 });
  expect(await marks()).toHaveLength(1);
  await sendWeekly('cognition', [50]);
  expect(await storeMarks(db, [slow])).toBe(false);
  expect(await marks()).toHaveLength(1);
});

test('no caller can read a stored state', async () => {
  const { facility, clinician, patient, sendWeekly, marks } = await newPatient();
  await sendWeekly('walk', [210]);
  await marks();
  for (const [{ id: userId }, role] of [
    [clinician, 'clinician'],
    [patient, 'patient'],
  ]) {
    expect(await db.as({ userId, role, facilityId: facility.id }, (tx) => tx.select().from(taskWatches))).toEqual([]);
  }
});
