import type { Role } from '@ms-monitoring/core/api/account';
import type { ErrorCode } from '@ms-monitoring/core/api/errors';
import { ROUTES, type RouteName } from '@ms-monitoring/core/api/routes';
import type { FastifyRequest } from 'fastify';
import type { Actor, Database } from '../db/database';
import { one } from '../db/queries';
import { Refusal } from '../http/refusal';
import { enforcePasskeyRule, type PasskeyRefusal } from '../passkeys/rule';
import { hashToken, isStaff } from './tokens';

export interface Caller extends Actor {
  tokenHash: string;
  passkeyRefusal?: PasskeyRefusal;
}

export function tokenHashOf({ headers }: FastifyRequest): string {
  const token = /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1];
  if (!token) throw new Refusal('unauthenticated');
  return hashToken(token);
}

const IDENTIFY = {
  name: 'identify',
  text: `select refusal, user_id as "userId", user_role as role, facility_id as "facilityId",
    case when user_role <> 'patient' then passkey_refusal($1, $2) end as "passkeyRefusal" from identify($1, $2)`,
};
type Identity = Actor & { refusal: ErrorCode | null; passkeyRefusal: PasskeyRefusal };

const mayEnter = (access: readonly Role[], { role, facilityId }: Actor) =>
  role !== null && access.includes(role) && !(isStaff(role) && facilityId === null);

/** The token's owner, if the route is open to them. Nothing is cached, so removal and revocation act at once. */
export async function admit(db: Database, tokenHash: string, route: RouteName, now: Date): Promise<Caller> {
  const { rows } = await db.direct((_tx, client) =>
    client.query<Identity>({ ...IDENTIFY, values: [tokenHash, now.toISOString()] }),
  );
  const { refusal, passkeyRefusal, ...actor } = one(rows);
  if (refusal) throw new Refusal(refusal);
  enforcePasskeyRule(passkeyRefusal, route);
  const { access } = ROUTES[route];
  if (typeof access !== 'string' && !mayEnter(access, actor)) throw new Refusal('forbidden');
  return { ...actor, tokenHash, passkeyRefusal };
}

export function facilityIdOf({ facilityId }: Actor): string {
  if (facilityId === null) throw new Refusal('forbidden');
  return facilityId;
}
