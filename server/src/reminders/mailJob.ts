import type { Language } from '@ms-monitoring/core/locales/languages';
import { WEB_PREFIX } from '@ms-monitoring/core/api/web';
import { planMails } from '@ms-monitoring/core/reminderMail';
import { and, eq } from 'drizzle-orm';
import { languageOfUser } from '../account/language';
import { sendOncePerDay } from '../dailyMail/oncePerDay';
import { patients, reminderMails } from '../db/schema';
import type { Job } from '../job';
import type { Mail } from '../mail';
import { refreshPatient } from '../marks/refresh';
import type { Services } from '../services';
import { HOUR_MS, MINUTE_MS, plusMs } from '../time';
import { mailIn } from '../words';
import { stopPath } from './stopLink';
import { readSubscriber, rowVersion, waitingSubscribers } from './subscribers';

const PATIENTS_PER_RUN = 200;
/** A mail server that is down makes each try wait for its time-out. */
const FAILURES_PER_RUN = 3;
const RETRY_AFTER_MS = 5 * MINUTE_MS;
/** After a longer outage the mail is left out, and the next one comes at its own time. */
const MOST_LATE_MS = 12 * HOUR_MS;

function reminderMail(language: Language, to: string, publicUrl: string, stopSecret: string): Mail {
  const stopUrl = publicUrl + stopPath(stopSecret);
  return { to, stopUrl, ...mailIn(language, 'reminder', { link: `${publicUrl}/${WEB_PREFIX}`, stopUrl }) };
}

async function takeInNewResults(services: Services, patientId: string): Promise<void> {
  const { userId, facilityId, marksStale } = patients;
  const isStale = and(eq(userId, patientId), marksStale);
  const [stale] = await services.db.direct((tx) => tx.select({ facilityId }).from(patients).where(isStale));
  if (stale?.facilityId) await refreshPatient(services, stale.facilityId, patientId);
}

/** Sends the mail whose time has come, if its reason still stands, and notes when the next is due. */
async function attendTo(services: Services, patientId: string): Promise<void> {
  const { db, publicUrl } = services;
  await takeInNewResults(services, patientId);
  const subscriber = await db.direct((tx) => readSubscriber(tx, patientId));
  if (!subscriber) return;
  const { recipient, nextAt, stopSecret, version } = subscriber;
  const now = services.now();
  const isUnchanged = and(eq(reminderMails.patientId, patientId), eq(rowVersion, version));
  const waitUntil = (at: Date | null) =>
    db.direct((tx) => tx.update(reminderMails).set({ nextAt: at, plannedAt: now }).where(isUnchanged));

  const mails = recipient ? planMails(recipient.facts, subscriber, now) : [];
  const owed = mails.findLast(({ at }) => at <= now && now <= plusMs(at, MOST_LATE_MS));
  if (recipient && owed && nextAt && nextAt <= now) {
    const language = await db.direct((tx) => languageOfUser(tx, patientId));
    const mail = reminderMail(language, recipient.address, publicUrl, stopSecret);
    try {
      await sendOncePerDay(services, { userId: patientId, kind: 'reminder', day: owed.day }, mail);
    } catch (error) {
      await waitUntil(plusMs(now, RETRY_AFTER_MS));
      throw error;
    }
  }
  await waitUntil(mails.find(({ at }) => at > now)?.at ?? null);
}

export const reminderMailJob: Job = {
  name: 'reminderMail',
  everyMs: 10_000,
  async run(services) {
    const failures: unknown[] = [];
    const waiting = await services.db.direct((tx) => waitingSubscribers(tx, services.now(), PATIENTS_PER_RUN));
    for (const { patientId } of waiting) {
      await attendTo(services, patientId).catch((error: unknown) => failures.push(error));
      if (failures.length === FAILURES_PER_RUN) break;
      // The embedded database answers without yielding, which would starve every request.
      await new Promise(setImmediate);
    }
    if (failures.length > 0) throw failures[0];
  },
};
