import { createHmac, randomBytes } from 'node:crypto';
import type { Database } from './db/database';
import { serverSecrets } from './db/schema';
import { one } from './db/queries';
import { createMailer, type SendMail } from './mail';
import type { Settings } from './settings';

/** What routes, jobs and commands work with. */
export interface Services {
  settings: Settings;
  db: Database;
  sendMail: SendMail;
  now: () => Date;
  /** The origin that people open. With PORT=0 it is known only once the server listens, so read it when needed. */
  publicUrl: string;
  /** The same in every process that shares the database. */
  keyedHash: (text: string) => string;
}

/** The first process to start makes the secret, and every other one reads it. */
async function sharedSecret(db: Database): Promise<string> {
  const rows = await db.direct((tx) =>
    tx
      .insert(serverSecrets)
      .values({ name: 'keyedHash', value: randomBytes(32).toString('base64url') })
      .onConflictDoUpdate({ target: serverSecrets.name, set: { name: 'keyedHash' } })
      .returning(),
  );
  return one(rows).value;
}

export async function createServices(settings: Settings, db: Database): Promise<Services> {
  const secret = settings.SECRET ?? (await sharedSecret(db));
  return {
    settings,
    db,
    sendMail: createMailer(settings),
    now: () => new Date(),
    publicUrl: settings.PUBLIC_URL ?? `http://localhost:${settings.PORT}`,
    keyedHash: (text) => createHmac('sha256', secret).update(text).digest('base64url'),
  };
}
