import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import type pg from 'pg';
import type { Config } from '../config';
import { createDb } from '../database/database';
import { type Engine, withClient } from '../database/engine';
import { migrate } from '../database/migrate';
import { OperatorError } from '../errors';
import { backupHeader, END, lastMigration, listTables, UPLOAD } from './format';
import { restorePiece } from './uploads';

function linesIn(file: string): AsyncIterable<string> {
  // pipeline hands a failure of the file on to the last stream, where the reader sees it.
  return createInterface({ input: pipeline(createReadStream(file), createGunzip(), () => undefined) });
}

/** Reads the whole file before anything is changed, and returns the migration that it was made at. */
async function verify(file: string): Promise<string> {
  let [first, last] = ['', ''];
  try {
    for await (last of linesIn(file)) first ||= last;
    if (last === END) return backupHeader.parse(JSON.parse(first)).migration;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).syscall) throw error;
  }
  throw new OperatorError(`${file} is not a whole club-portal backup, so nothing was changed.`);
}

async function checkEmpty(client: pg.ClientBase, migration: string): Promise<void> {
  const current = await lastMigration(client);
  if (current && (current > migration || (await client.query('select from members limit 1')).rowCount)) {
    throw new OperatorError('This database is already in use by a club; restore into a new data folder or database.');
  }
}

async function load(
  client: pg.ClientBase,
  config: Config,
  file: string,
  onTable: (name: string) => void,
): Promise<void> {
  const tables = await listTables(client);
  // Rows arrive in no helpful order, so foreign keys are taken off and then put back, which checks them all.
  const { rows: keys } = await client.query(`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
    from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`);
  await client.query([...keys.map(({ drop }) => drop), `truncate ${[...tables.keys()].join()}`].join(';'));

  let previous = '';
  for await (const line of linesIn(file)) {
    const tab = line.indexOf('\t');
    if (tab < 0) continue;
    const table = line.slice(0, tab);
    const first = table !== previous;
    if (first) onTable(table);
    previous = table;
    if (table.startsWith(UPLOAD)) {
      await restorePiece(config, table.slice(UPLOAD.length), line.slice(tab + 1), first);
      continue;
    }
    const columns = tables.get(table);
    if (!columns) throw new OperatorError(`${file} holds a table that this version does not have.`);
    await client.query(
      `insert into ${table} (${columns}) select ${columns} from json_populate_recordset(null::${table}, $1)`,
      [line.slice(tab + 1)],
    );
  }

  const { rows: counters } = await client.query(`
    select format('select setval(pg_get_serial_sequence(%L, %L), max(%2$I)) from %1$I', table_name, column_name) as reset
    from information_schema.columns where table_schema = 'public' and is_identity = 'YES'`);
  await client.query([...keys.map(({ add }) => add), ...counters.map(({ reset }) => reset), 'analyze'].join(';'));
}

/** The rows go into the schema that they were saved from, in one transaction, and are then migrated like any others. */
export async function restoreBackup(
  engine: Engine,
  config: Config,
  file: string,
  onTable: (name: string) => void,
): Promise<void> {
  const migration = await verify(file);
  const db = createDb(engine);
  await withClient(engine, (client) => checkEmpty(client, migration));
  await migrate(db, migration);
  await withClient(engine, async (client) => {
    await client.query('begin');
    try {
      await load(client, config, file, onTable);
      await client.query('commit');
    } catch (error) {
      await client.query('rollback');
      throw error;
    }
  });
  await migrate(db);
}
