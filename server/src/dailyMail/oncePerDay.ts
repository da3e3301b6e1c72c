import type { Day } from '@ms-monitoring/core/calendar';
import { and, desc, eq, notInArray } from 'drizzle-orm';
import type { Tx } from '../db/queries';
import { mailedDays, type DailyMailKind } from '../db/schema';
import type { Mail } from '../mail';
import type { Services } from '../services';

/** `day` is the recipient's calendar day, so an hour that comes twice in autumn changes nothing. */
export interface Occasion {
  userId: string;
  kind: DailyMailKind;
  day: Day;
}

/** Kept by number and not by age, so that a clock which jumps ahead and back forgets nothing recent. */
const DAYS_KEPT = 60;

const ofRecipient = ({ userId, kind }: Occasion) => and(eq(mailedDays.userId, userId), eq(mailedDays.kind, kind));
const ofOccasion = (occasion: Occasion) => and(ofRecipient(occasion), eq(mailedDays.day, occasion.day));

export const wasMailed = async (tx: Tx, occasion: Occasion): Promise<boolean> =>
  (await tx.$count(mailedDays, ofOccasion(occasion))) > 0;

async function claim(tx: Tx, occasion: Occasion): Promise<boolean> {
  const { rowCount } = await tx.insert(mailedDays).values(occasion).onConflictDoNothing();
  if (!rowCount) return false;
  const { day } = mailedDays;
  const newest = await tx
    .select({ day })
    .from(mailedDays)
    .where(ofRecipient(occasion))
    .orderBy(desc(day))
    .limit(DAYS_KEPT);
  const kept = [occasion.day, ...newest.map((row) => row.day)];
  await tx.delete(mailedDays).where(and(ofRecipient(occasion), notInArray(day, kept)));
  return true;
}

/** What nodemailer adds to its errors. */
type SmtpFailure = NodeJS.ErrnoException & { permanent?: boolean; timeoutType?: string };

/** The mail server said "later", or was never reached. After another failure it has refused for good, or may have the message. */
function mayTryAgain({ permanent, syscall, code, timeoutType = 'SOCKET_TIMEOUT' }: SmtpFailure): boolean {
  const unreached = syscall === 'connect' || timeoutType !== 'SOCKET_TIMEOUT';
  return permanent === false || unreached || code === 'EDNS' || code === 'ETLS' || code === 'EAUTH';
}

/** Sends the mail unless any process has sent, or may have sent, that day's. A failure is thrown. */
export async function sendOncePerDay({ db, sendMail }: Services, occasion: Occasion, mail: Mail): Promise<void> {
  if (!(await db.asSystem((tx) => claim(tx, occasion)))) return;
  try {
    await sendMail(mail);
  } catch (error) {
    if (error instanceof Error && mayTryAgain(error)) {
      await db.direct((tx) => tx.delete(mailedDays).where(ofOccasion(occasion)));
    }
    throw error;
  }
}
