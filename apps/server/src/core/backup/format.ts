import type pg from 'pg';
import { z } from 'zod';

// A backup is gzipped lines: a header, then `table <tab> JSON array of rows`, then `upload/name <tab> base64` for each
// piece of an uploaded file, then END. It holds values, not database files, so it opens in either kind of database and
// in any later version of them.

export const UPLOAD = 'upload/';

export const END = 'end';

export const backupHeader = z.object({ format: z.literal('club-portal backup 1'), migration: z.string() });

/** The club's tables, each with the columns that can be written. */
export async function listTables(client: pg.ClientBase): Promise<Map<string, string>> {
  const { rows } = await client.query(`
    select relname as name, string_agg(quote_ident(attname), ', ' order by attnum) as columns
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = 'public'::regnamespace and relkind = 'r' and relname not like 'kysely%'
      and attnum > 0 and not attisdropped and attgenerated = ''
    group by 1 order by 1`);
  return new Map(rows.map(({ name, columns }) => [name, columns]));
}

export async function lastMigration(client: pg.ClientBase): Promise<string | undefined> {
  const { rows } = await client.query(`select to_regclass('kysely_migration') as found`);
  if (!rows[0].found) return undefined;
  return (await client.query('select max(name) as name from kysely_migration')).rows[0].name ?? undefined;
}
