import { readFileSync } from 'node:fs';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { standInForFile } from '../support/suite';

const { db } = (await standInForFile()).services;
const page = readFileSync(new URL('../../../docs/data-inventory.md', import.meta.url), 'utf8');

const listed = page.split('\n').flatMap((line) => {
  const [, , , where = '', howLong] = line.split('|').map((cell) => cell.trim());
  return [...where.matchAll(/`([a-z_]+)` \((\d+)\)/g)].map(([, name, columns]) => ({
    name,
    columns: +columns,
    howLong,
  }));
});

const { rows: tables } = await db.direct((tx) =>
  tx.execute(sql`
    select relname as name,
      (select count(*)::int from pg_attribute where attrelid = t.oid and attnum > 0 and not attisdropped) as columns,
      exists (select from pg_constraint where conrelid = t.oid and confrelid = 'users'::regclass and confdeltype = 'c')
        or relname = 'users' as "goesWithUser"
    from pg_class t where relnamespace = 'public'::regnamespace and relkind = 'r'`),
);

test('the inventory of data lists every table once, and a new column makes someone read its row again', () => {
  const named = (list) => list.map(({ name, columns }) => `${name} (${columns})`).sort();
  expect(named(listed)).toEqual(named(tables));
});

test('the inventory says "until erasure" of exactly the lasting tables that an erasure empties', () => {
  for (const { name, howLong } of listed.filter((row) => row.howLong !== 'A day at most')) {
    expect(howLong.startsWith('Until erasure'), name).toBe(tables.find((table) => table.name === name).goesWithUser);
  }
});
