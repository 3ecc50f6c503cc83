import type pg from 'pg';
import type { Config } from '../config';
import { createDb } from '../database/database';
import { type Engine, withClient } from '../database/engine';
import { migrate } from '../database/migrate';
import { OperatorError } from '../errors';
import { lastMigration, listTables, type OnProgress, UPLOAD } from './format';
import { type CheckedBackup, checkBackup, linesIn } from './read-backup';
import { restorePiece } from './uploads';

/** What a server writes by itself before anyone has set up the club. A restore may replace only these. */
const FILLED_BY_A_FIRST_START = ['account_links', 'club', 'daily_runs', 'sign_in_failures', 'videos'];

async function checkEmpty(client: pg.ClientBase, migration: string): Promise<void> {
  const refusal = (why: string): OperatorError =>
    new OperatorError(`This database ${why}; restore into a new data folder or database.`);
  const current = await lastMigration(client);
  for (const table of (await listTables(client)).keys()) {
    const replaceable = current && FILLED_BY_A_FIRST_START.includes(table);
    if (!replaceable && (await client.query(`select from ${table} limit 1`)).rowCount)
      throw refusal('is already in use');
  }
  if (current && current > migration) throw refusal('was made by a later version than the backup');
}

async function load(
  client: pg.ClientBase,
  config: Config,
  { file, lineCount }: CheckedBackup,
  onProgress: OnProgress,
): Promise<void> {
  const tables = await listTables(client);
  // Rows arrive in no helpful order, so foreign keys are taken off and then put back, which checks them all.
  const { rows: keys } = await client.query(`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
    from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`);
  await client.query([...keys.map(({ drop }) => drop), `truncate ${[...tables.keys()].join()}`].join(';'));

  let [previous, read] = ['', 0];
  for await (const line of linesIn(file)) {
    read++;
    const tab = line.indexOf('\t');
    if (tab < 0) continue;
    const table = line.slice(0, tab);
    const first = table !== previous;
    previous = table;
    onProgress(table.startsWith(UPLOAD) ? 'uploads' : table, read / lineCount);
    if (table.startsWith(UPLOAD)) {
      await restorePiece(config, table.slice(UPLOAD.length), line.slice(tab + 1), first);
      continue;
    }
    const columns = tables.get(table)?.columns;
    if (!columns) throw new OperatorError(`${file} holds a table that this version does not have.`);
    await client.query(
      `insert into ${table} (${columns}) select ${columns} from json_populate_recordset(null::${table}, $1)`,
      [line.slice(tab + 1)],
    );
  }

  onProgress('the links between tables', 1);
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
  onProgress: OnProgress,
): Promise<void> {
  const backup = await checkBackup(file);
  const { migration } = backup;
  const db = createDb(engine);
  await withClient(engine, (client) => checkEmpty(client, migration));
  await migrate(db, migration);
  await withClient(engine, async (client) => {
    await client.query('begin');
    try {
      await load(client, config, backup, onProgress);
      await client.query('commit');
    } catch (error) {
      await client.query('rollback');
      throw error;
    }
  });
  await migrate(db);
}
