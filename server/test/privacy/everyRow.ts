import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { TASK_TYPES } from '@ms-monitoring/core/tasks';
import { syntheticEvent, syntheticReport } from '@ms-monitoring/core/synthetic/reports';
import { syntheticSession } from '@ms-monitoring/core/synthetic/session';
import { softwarePasskey } from '../passkeys/authenticator';

/** Each row of each table as `table {json}`, sorted. */
export function everyRow(db): Promise<string[]> {
  return db.direct(async (tx) => {
    const tables = await tx.execute(sql`select tablename from pg_tables where schemaname = 'public'`);
    const found = [];
    for (const { tablename } of tables.rows) {
      const { rows } = await tx.execute(sql`select to_jsonb(t) as row from ${sql.identifier(tablename)} t`);
      // Times come back in the zone of each database.
      const inUtc = (_key, value) => (/^\d{4}-.*T.*[+-]\d\d:\d\d$/.test(value) ? new Date(value).toISOString() : value);
      found.push(...rows.map(({ row }) => `${tablename} ${JSON.stringify(row, inUtc)}`));
    }
    return found.sort();
  });
}

/** A patient who has used every feature that stores something. */
export async function addBusyPatient(server, facility, clinician, name = 'Zoë Synthetic') {
  const patient = await server.addPatient(facility, { name });
  for (const task of TASK_TYPES) {
    await patient.ok('uploadSession', { body: syntheticSession(task, { patientId: patient.id }) });
  }
  await patient.ok('uploadReport', { body: syntheticReport({ patientId: patient.id, note: name }) });
  await clinician.ok('addEvent', { body: syntheticEvent({ patientId: patient.id }) });
  await patient.ok('changeDetails', { body: { height: { cm: 172 } } });
  await patient.ok('putReminderMail', { body: { enabled: true, timeLocal: '09:00', timeZone: 'Europe/Paris' } });
  await patient.ok('registerDevice', { body: { installationId: randomUUID(), platform: 'ios' } });
  const { options } = await patient.ok('newPasskeyOptions');
  await patient.ok('addPasskey', { body: { response: softwarePasskey(server.services.publicUrl).create(options) } });
  await patient.ok('newPasskeyOptions');
  await server.nobody.ok('requestCode', { body: { email: patient.email } });
  await clinician.ok('setRecordNumber', { params: { id: patient.id }, body: { recordNumber: 'REC-4711' } });
  await clinician.ok('markReviewed', { params: { id: patient.id }, body: { cursor: '1', note: `About ${name}` } });
  const entries = [{ taskType: 'walk', everyDays: 3, paused: false }];
  await clinician.ok('putSchedule', { body: { patientId: patient.id, revision: 0, entries } });
  return patient;
}
