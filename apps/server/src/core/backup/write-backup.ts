import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import type pg from 'pg';
import type { z } from 'zod';
import { withSecretIn } from '../club/secret';
import type { Config } from '../config';
import { type Engine, withClient } from '../database/engine';
import { OperatorError } from '../errors';
import { type backupHeader, END, lastMigration, listTables, NO_CLUB, type OnProgress } from './format';
import { noteBackup } from './last-backup';
import { uploadLines } from './uploads';

const ROWS_PER_LINE = 500;
// Hundreds of photos would make a line longer than a string can be.
const FILES_PER_LINE = 8;

// Newer versions of Node's readline also end a line at these two.
const keepOnOneLine = (json: string): string => json.replaceAll('\u2028', '\\u2028').replaceAll('\u2029', '\\u2029');

async function* linesOf(client: pg.ClientBase, config: Config, onProgress: OnProgress): AsyncGenerator<string> {
  const migration = await lastMigration(client);
  if (!migration) throw new OperatorError(NO_CLUB);
  const header: z.infer<typeof backupHeader> = { format: 'club-portal backup 1', migration };
  yield `${JSON.stringify(header)}\n`;

  const tables = await listTables(client);
  const counts = [...tables.keys()].map((table) => `(select count(*) from ${table})`);
  const { total } = (await client.query(`select ${counts.join(' + ')} as total`)).rows[0];
  let saved = 0;
  for (const [table, { columns, holdsFiles }] of tables) {
    await client.query(
      `declare reader cursor for select row_to_json(t)::text as json from (select ${columns} from ${table}) t`,
    );
    for (;;) {
      const { rows } = await client.query(`fetch ${holdsFiles ? FILES_PER_LINE : ROWS_PER_LINE} from reader`);
      if (rows.length === 0) break;
      saved += rows.length;
      onProgress(table, saved / total);
      const values = table === 'club' ? await withSecretIn(config, rows[0].json) : rows.map(({ json }) => json).join();
      yield `${table}\t[${keepOnOneLine(values)}]\n`;
    }
    await client.query('close reader');
  }
  onProgress('uploads', 1);
  yield* uploadLines(config);
  yield `${END}\n`;
}

/** One consistent moment of the whole club, in a file that only its owner can read and that is named only when whole. */
export function writeBackup(engine: Engine, config: Config, file: string, onProgress: OnProgress): Promise<void> {
  const draft = `${file}.${randomUUID()}.part`;
  return withClient(engine, async (client) => {
    await client.query('begin isolation level repeatable read read only');
    try {
      await pipeline(
        linesOf(client, config, onProgress),
        createGzip({ level: 3 }),
        createWriteStream(draft, { mode: 0o600, flush: true }),
      );
      await rename(draft, file);
      await noteBackup(config);
    } finally {
      await rm(draft, { force: true });
      await client.query('rollback');
    }
  });
}
