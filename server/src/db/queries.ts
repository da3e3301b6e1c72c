import type { NodePgDatabase } from 'drizzle-orm/node-postgres';

/** One connection, for the length of one piece of work. */
export type Tx = Omit<NodePgDatabase, 'transaction'>;

/** Builds a prepared query once for each connection: `const byId = prepared((tx) => tx.select()...prepare('name'))`. */
export function prepared<Query>(build: (tx: Tx) => Query): (tx: Tx) => Query {
  const built = new WeakMap<Tx, Query>();
  return (tx) => {
    const query = built.get(tx) ?? build(tx);
    built.set(tx, query);
    return query;
  };
}

export class RowMissing extends Error {}

/** The row of a query that always has one. */
export function one<Row>([row]: Row[]): Row {
  if (row === undefined) throw new RowMissing();
  return row;
}
