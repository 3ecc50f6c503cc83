import { randomUUID } from 'node:crypto';
import { cpSync } from 'node:fs';
import { join } from 'node:path';
import pg from 'pg';
import { inject, onTestFinished } from 'vitest';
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
  const url = await createPostgres(name, prefix);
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

/** One with no tables, of this project's kind. */
export async function newDatabase() {
  const name = `${inject('template').prefix}_${randomUUID().slice(0, 8)}`;
  const engine = await (inject('database') === 'embedded'
    ? openEmbedded(scratchFolder())
    : createPostgres(name).then(openPostgres));
  onTestFinished(() => engine.close());
  return engine;
}

async function createPostgres(name, template = 'template0') {
  const admin = new pg.Client(process.env.TEST_DATABASE_URL);
  await admin.connect();
  await admin.query(`create database ${name} template ${template}`);
  await admin.end();
  return new URL(name, process.env.TEST_DATABASE_URL).href;
}
