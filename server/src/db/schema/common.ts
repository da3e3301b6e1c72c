import type { Role } from '@ms-monitoring/core/api/account';
import { sql, type SQL } from 'drizzle-orm';
import { pgPolicy, timestamp } from 'drizzle-orm/pg-core';

export const instant = (name: string) => timestamp(name, { withTimezone: true, precision: 3 });

// Policies bind the role that `act_as` switches to; see the first migration. A table with none is closed to it.
// As sub-selects, these are worked out once for a query and not once for a row.
export const isCaller = (column: string): SQL => sql.raw(`${column} = (select caller_id())`);
export const isCallersFacility = (column: string): SQL => sql.raw(`${column} = (select caller_facility())`);
export const callerIs = (role: Role): SQL => sql.raw(`(select caller_role() = '${role}')`);

/** The policy of `patients` decides. As a scalar sub-select this is one index probe, however large the facility. */
export const isVisiblePatient = (column: string): SQL =>
  sql.raw(`(select true from patients visible where visible.user_id = ${column})`);

export const mayRead = (rows: SQL) => pgPolicy('read', { for: 'select', using: rows });
export const mayInsert = (rows: SQL) => pgPolicy('insert', { for: 'insert', withCheck: rows });
export const mayUpdate = (rows: SQL) => pgPolicy('update', { for: 'update', using: rows });
export const mayDoAll = (rows: SQL) => pgPolicy('all', { for: 'all', using: rows });
