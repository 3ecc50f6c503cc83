import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { type Migration, Migrator, sql } from 'kysely';
import { OperatorError } from '../errors';
import { packagePath } from '../package-path';
import type { Db } from './database';

async function readMigrations(): Promise<Record<string, Migration>> {
  const directory = packagePath('apps/server/migrations');
  const migrations: Record<string, Migration> = {};
  for (const file of await readdir(directory)) {
    migrations[file.replace(/\.sql$/, '')] = {
      up: async (db) => void (await sql.raw(await readFile(join(directory, file), 'utf8')).execute(db)),
    };
  }
  return migrations;
}

/** Applies every pending migration, or those up to `last`, in one transaction, under a lock that other servers wait for. */
export async function migrate(db: Db, last?: string): Promise<void> {
  const migrator = new Migrator({ db: db.withoutPlugins(), provider: { getMigrations: readMigrations } });
  const { error } = await (last ? migrator.migrateTo(last) : migrator.migrateToLatest());
  if (error instanceof Error && /migration .* (is missing|doesn't exist)/.test(error.message)) {
    throw new OperatorError('This club was stored by a newer version of club-portal; upgrade this server.');
  }
  if (error) throw error;
}
