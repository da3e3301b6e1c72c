import type { Schedule } from '@ms-monitoring/core/api/account';
import type { RequestOf } from '@ms-monitoring/core/api/routes';
import { DEFAULT_SCHEDULE } from '@ms-monitoring/core/schedule';
import { eq, sql } from 'drizzle-orm';
import { prepared, type Tx } from '../db/queries';
import { patients, schedules } from '../db/schema';
import { Refusal } from '../http/refusal';

const MOST_EARLIER_SETTINGS = 200;

const scheduleRows = prepared((tx) =>
  tx
    .select({ revision: patients.scheduleRevision, entry: schedules })
    .from(patients)
    .leftJoin(schedules, eq(schedules.patientId, patients.userId))
    .where(eq(patients.userId, sql.placeholder('patientId')))
    .prepare('schedule'),
);

export async function readSchedule(tx: Tx, patientId: string): Promise<Schedule> {
  const rows = await scheduleRows(tx).execute({ patientId });
  const entries = DEFAULT_SCHEDULE.map((byDefault) => {
    const entry = rows.find((row) => row.entry?.taskType === byDefault.taskType)?.entry;
    const { taskType, everyDays, paused } = entry ?? byDefault;
    const updatedAt = entry?.updatedAt.toISOString() ?? null;
    const history = [...(entry?.earlier ?? []), { from: updatedAt, everyDays, paused }];
    return { taskType, everyDays, paused, lastSetBy: entry?.lastSetBy ?? null, updatedAt, history };
  });
  return { patientId, revision: rows[0]?.revision ?? 0, entries };
}

/** Tasks that the edit leaves out, or leaves as they are, keep their last editor. */
export async function editSchedule(
  tx: Tx,
  { patientId, revision, entries }: RequestOf<'putSchedule'>['body'],
  editorId: string,
  now: Date,
): Promise<void> {
  if (new Set(entries.map(({ taskType }) => taskType)).size < entries.length) {
    throw new Refusal('badRequest', 'entries: each task may appear once');
  }
  const ofPatient = eq(patients.userId, patientId);
  const [locked] = await tx.select({ id: patients.userId }).from(patients).where(ofPatient).for('no key update');
  if (!locked) throw new Refusal('notFound');

  const current = await readSchedule(tx, patientId);
  const changes = entries.filter(({ taskType, everyDays, paused }) =>
    current.entries.some((old) => old.taskType === taskType && (old.everyDays !== everyDays || old.paused !== paused)),
  );
  // An edit that overwrites nothing is no conflict: it may be the repeat of one whose reply was lost.
  if (changes.length === 0) return;
  if (revision !== current.revision) throw new Refusal('editConflict');

  for (const change of changes) {
    const history = current.entries.find(({ taskType }) => taskType === change.taskType)?.history ?? [];
    const set = { ...change, lastSetBy: editorId, updatedAt: now, earlier: history.slice(-MOST_EARLIER_SETTINGS) };
    await tx
      .insert(schedules)
      .values({ patientId, ...set })
      .onConflictDoUpdate({ target: [schedules.patientId, schedules.taskType], set });
  }
  await tx
    .update(patients)
    .set({ scheduleRevision: revision + 1, marksStale: true })
    .where(ofPatient);
}
