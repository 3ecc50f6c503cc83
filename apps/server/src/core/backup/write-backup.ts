import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import type pg from 'pg';
import type { z } from 'zod';
import type { Config } from '../config';
import { type Engine, withClient } from '../database/engine';
import { OperatorError } from '../errors';
import { type backupHeader, END, lastMigration, listTables } from './format';
import { noteBackup } from './last-backup';
import { uploadLines } from './uploads';

const ROWS_PER_LINE = 500;

// Newer versions of Node's readline also end a line at these two.
const keepOnOneLine = (json: string): string => json.replaceAll('\u2028', '\\u2028').replaceAll('\u2029', '\\u2029');

async function* linesOf(
  client: pg.ClientBase,
  config: Config,
  onTable: (name: string) => void,
): AsyncGenerator<string> {
  const migration = await lastMigration(client);
  if (!migration) throw new OperatorError('There is no club in this database; check --data or DATABASE_URL.');
  const header: z.infer<typeof backupHeader> = { format: 'club-portal backup 1', migration };
  yield `${JSON.stringify(header)}\n`;
  for (const [table, columns] of await listTables(client)) {
    onTable(table);
    await client.query(
      `declare reader cursor for select row_to_json(t)::text as json from (select ${columns} from ${table}) t`,
    );
    for (;;) {
      const { rows } = await client.query(`fetch ${ROWS_PER_LINE} from reader`);
      if (rows.length === 0) break;
      yield `${table}\t[${keepOnOneLine(rows.map(({ json }) => json).join())}]\n`;
    }
    await client.query('close reader');
  }
  onTable('uploads');
  yield* uploadLines(config);
  yield `${END}\n`;
}

/** One consistent moment of the whole club, in a file that only its owner can read and that is named only when whole. */
export function writeBackup(
  engine: Engine,
  config: Config,
  file: string,
  onTable: (name: string) => void,
): Promise<void> {
  const draft = `${file}.${randomUUID()}.part`;
  return withClient(engine, async (client) => {
    await client.query('begin isolation level repeatable read read only');
    try {
      await pipeline(
        linesOf(client, config, onTable),
        createGzip({ level: 3 }),
        createWriteStream(draft, { mode: 0o600, flush: true }),
      );
      await rename(draft, file);
      await noteBackup(config);
    } finally {
      await client.query('rollback');
      await rm(draft, { force: true });
    }
  });
}
