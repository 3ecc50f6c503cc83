import { randomUUID } from 'node:crypto';
import { cpSync } from 'node:fs';
import { join } from 'node:path';
import pg from 'pg';
import { inject } from 'vitest';
import { openEmbedded } from '../src/core/database/embedded';
import { withClient } from '../src/core/database/engine';
import { openPostgres } from '../src/core/database/postgres';

let cloned: ReturnType<typeof cloneTemplate> | undefined;

async function cloneTemplate() {
  const { scratch, prefix } = inject('template');
  const name = `${prefix}_${randomUUID().slice(0, 8)}`;
  if (inject('database') === 'embedded') {
    cpSync(join(scratch, 'template'), join(scratch, name), { recursive: true });
    return { engine: await openEmbedded(join(scratch, name)), url: undefined };
  }
  const admin = new pg.Client(process.env.TEST_DATABASE_URL);
  await admin.connect();
  await admin.query(`create database ${name} template ${prefix}`);
  await admin.end();
  const url = new URL(name, process.env.TEST_DATABASE_URL).href;
  return { engine: await openPostgres(url), url };
}

/** This worker's database, emptied. */
export async function emptyDatabase() {
  cloned ??= cloneTemplate();
  const database = await cloned;
  await withClient(database.engine, async (client) => {
    const { rows } = await client.query(
      `select tablename from pg_tables where schemaname = 'public' and tablename not like 'kysely%'`,
    );
    const deletes = rows.map(({ tablename }) => `delete from ${tablename};`).join('');
    await client.query(
      `begin; set local session_replication_role = replica; ${deletes} delete from pgboss.job; commit`,
    );
  });
  return database;
}

export function scratchFolder() {
  return join(inject('template').scratch, randomUUID());
}
