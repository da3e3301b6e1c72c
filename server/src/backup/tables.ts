import { getTableName, sql } from 'drizzle-orm';
import type { Tx } from '../db/queries';
import { passkeyChallenges, passkeyLinks, rateLimits, serverSecrets, signInCodes } from '../db/schema';

/** Codes, challenges, links and limits last a day at most, and so does anything that the secret has hashed. */
const LEFT_OUT: string[] = [signInCodes, passkeyChallenges, passkeyLinks, rateLimits, serverSecrets].map(getTableName);

/** The tables that a backup holds, each after those that it refers to. The catalogue is asked, so none is forgotten. */
export async function backedUpTables(tx: Tx): Promise<string[]> {
  const { rows } = await tx.execute<{ name: string; parents: string[] }>(sql`
    select tablename as name, array(
      select confrelid::regclass::text from pg_constraint where contype = 'f' and conrelid = tablename::text::regclass
    ) as parents
    from pg_tables where schemaname = 'public' order by tablename`);
  const parentsOf = new Map(rows.map(({ name, parents }) => [name, parents.filter((parent) => parent !== name)]));
  const withParentsFirst = (name: string): string[] => [...(parentsOf.get(name) ?? []).flatMap(withParentsFirst), name];
  return [...new Set([...parentsOf.keys()].flatMap(withParentsFirst))].filter((name) => !LEFT_OUT.includes(name));
}
