import { DAILY_MAIL_FROM_HOUR } from '@ms-monitoring/core/api/clinic';
import { WEB_PREFIX } from '@ms-monitoring/core/api/web';
import { dayIn } from '@ms-monitoring/core/calendar';
import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { and, eq, ne, notExists, or } from 'drizzle-orm';
import { languageOfUser } from '../account/language';
import { isFollowUpDue, needsAttention } from '../clinic/filters';
import { refreshFacility } from '../marks/refresh';
import type { Tx } from '../db/queries';
import { facilities, mailChoices, patients, users } from '../db/schema';
import type { Job } from '../job';
import type { Services } from '../services';
import { MINUTE_MS } from '../time';
import { mailIn } from '../words';
import { sendOncePerDay, wasMailed, type Occasion } from './oncePerDay';

const subscribers = (tx: Tx) =>
  tx
    .select({ userId: users.id, email: users.authSubject, facilityId: facilities.id, zone: facilities.timezone })
    .from(mailChoices)
    .innerJoin(users, eq(users.id, mailChoices.userId))
    .innerJoin(facilities, eq(facilities.id, users.facilityId))
    .where(and(eq(mailChoices.kind, 'worklist'), eq(users.role, 'clinician')));

type Subscriber = Awaited<ReturnType<typeof subscribers>>[number];

/** A patient waits for every clinician, unless one of their colleagues has been assigned. */
async function isAnyoneWaiting(tx: Tx, facilityId: string, { userId, day }: Occasion): Promise<boolean> {
  const colleague = tx
    .select()
    .from(users)
    .where(and(eq(users.id, patients.assigneeId), eq(users.facilityId, facilityId), ne(users.id, userId)));
  const waiting = or(needsAttention, isFollowUpDue(day));
  const theirs = and(eq(patients.facilityId, facilityId), patients.sharing, notExists(colleague));
  return (await tx.$count(patients, and(theirs, waiting))) > 0;
}

async function mailIfNeeded(services: Services, { userId, email, facilityId, zone }: Subscriber): Promise<void> {
  const { db, now, publicUrl } = services;
  const occasion = { userId, kind: 'worklist', day: dayIn(zone, now()) } as const;
  if (Number(formatInTimeZone(now(), zone, 'H')) < DAILY_MAIL_FROM_HOUR) return;
  if (await db.direct((tx) => wasMailed(tx, occasion))) return;
  await refreshFacility(services, facilityId, Infinity);
  if (!(await db.direct((tx) => isAnyoneWaiting(tx, facilityId, occasion)))) return;
  const language = await db.direct((tx) => languageOfUser(tx, userId));
  const words = mailIn(language, 'worklist', { link: `${publicUrl}/${WEB_PREFIX}/patients` });
  await sendOncePerDay(services, occasion, { to: email, ...words });
}

export const worklistMailJob: Job = {
  name: 'worklistMail',
  everyMs: 5 * MINUTE_MS,
  async run(services) {
    const failures: unknown[] = [];
    for (const subscriber of await services.db.direct(subscribers)) {
      // One refused address must not keep the others from their mail.
      await mailIfNeeded(services, subscriber).catch((error: unknown) => failures.push(error));
    }
    if (failures.length > 0) throw failures[0];
  },
};
