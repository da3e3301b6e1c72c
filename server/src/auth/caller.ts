import type { Role } from '@ms-monitoring/core/api/account';
import type { ErrorCode } from '@ms-monitoring/core/api/errors';
import type { Access } from '@ms-monitoring/core/api/route';
import type { FastifyRequest } from 'fastify';
import type { Actor, Database } from '../db/database';
import { one } from '../db/queries';
import { Refusal } from '../http/refusal';
import { hashToken, isStaff } from './tokens';

export interface Caller extends Actor {
  tokenHash: string;
}

export function tokenHashOf({ headers }: FastifyRequest): string {
  const token = /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];
  if (!token) throw new Refusal('unauthenticated');
  return hashToken(token);
}

const IDENTIFY = {
  name: 'identify',
  text: 'select refusal, user_id as "userId", user_role as role, facility_id as "facilityId" from identify($1, $2)',
};

const mayEnter = (access: readonly Role[], { role, facilityId }: Actor) =>
  role !== null && access.includes(role) && !(isStaff(role) && facilityId === null);

/** The token's owner, if the route is open to them. Nothing is cached, so removal and revocation act at once. */
export async function admit(db: Database, tokenHash: string, access: Access, now: Date): Promise<Caller> {
  const { rows } = await db.direct((_tx, client) =>
    client.query<Actor & { refusal: ErrorCode | null }>({ ...IDENTIFY, values: [tokenHash, now.toISOString()] }),
  );
  const { refusal, ...actor } = one(rows);
  if (refusal) throw new Refusal(refusal);
  if (typeof access !== 'string' && !mayEnter(access, actor)) throw new Refusal('forbidden');
  return { ...actor, tokenHash };
}

export function facilityIdOf({ facilityId }: Actor): string {
  if (facilityId === null) throw new Refusal('forbidden');
  return facilityId;
}
