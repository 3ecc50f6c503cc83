import type pg from 'pg';
import { z } from 'zod';

// A backup is gzipped lines: a header, then `table <tab> JSON array of rows`, then `upload/name <tab> base64` for each
// piece of an uploaded file, then END. It holds values, not database files, so it opens in either kind of database and
// in any later version of them.

export const UPLOAD = 'upload/';

export const END = 'end';

export const backupHeader = z.object({ format: z.literal('club-portal backup 1'), migration: z.string() });

export const NO_CLUB = 'There is no club in this database; check --data or DATABASE_URL.';

/** `part` is a table or the uploads, and `fraction` is of the whole work. */
export type OnProgress = (part: string, fraction: number) => void;

interface Table {
  /** Those that can be written, quoted and joined by commas. */
  columns: string;
  /** One row can hold a whole file: a photo, or an uploaded member list. */
  holdsFiles: boolean;
}

export async function listTables(client: pg.ClientBase): Promise<Map<string, Table>> {
  const { rows } = await client.query(`
    select quote_ident(relname) as name, string_agg(quote_ident(attname), ', ' order by attnum) as columns,
      bool_or(atttypid in ('bytea'::regtype, 'json'::regtype)) as "holdsFiles"
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = 'public'::regnamespace and relkind = 'r' and relname not like 'kysely%'
      and attnum > 0 and not attisdropped and attgenerated = ''
    group by 1 order by 1`);
  return new Map(rows.map(({ name, ...table }) => [name, table]));
}

export async function lastMigration(client: pg.ClientBase): Promise<string | undefined> {
  const { rows } = await client.query(`select to_regclass('kysely_migration') as found`);
  if (!rows[0].found) return undefined;
  return (await client.query('select max(name) as name from kysely_migration')).rows[0].name ?? undefined;
}
