import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { unzipSync } from 'fflate';
import { describe, expect, inject, onTestFinished, test } from 'vitest';
import { restoreBackup } from '../src/core/backup/restore-backup';
import { createDb } from '../src/core/database/database';
import { openEmbedded } from '../src/core/database/embedded';
import { withClient } from '../src/core/database/engine';
import { migrate } from '../src/core/database/migrate';
import { must, openClub } from './club';
import { newDatabase, scratchFolder } from './database';

const STORED = 'apps/server/test/fixtures/stored';

test('no migration has been changed, removed or slipped in ahead of another', () => {
  const folder = 'apps/server/migrations';
  const lines = readdirSync(folder).map(
    (name) =>
      `${createHash('sha256')
        .update(readFileSync(join(folder, name)))
        .digest('hex')}  ${name}\n`,
  );
  expect(lines.join(''), 'Add a migration that sorts last, and append its line to migrations.sha256').toBe(
    readFileSync('apps/server/migrations.sha256', 'utf8'),
  );
});

/** Every value of every row in the backup is in the database, which this version can then serve and write to. */
async function expectWhole(engine, backup) {
  const lines = gunzipSync(readFileSync(backup))
    .toString()
    .split('\n')
    .filter((line) => /^\w+\t/.test(line));
  expect(lines.length).toBeGreaterThan(15);
  await migrate(createDb(engine));
  for (const line of lines) {
    const [table, rows] = [line.slice(0, line.indexOf('\t')), line.slice(line.indexOf('\t') + 1)];
    const columns = Object.keys(JSON.parse(rows)[0])
      .map((name) => `"${name}"::text`)
      .join();
    const lost = await withClient(engine, (client) =>
      client.query(
        `select ${columns} from json_populate_recordset(null::${table}, $1) except all select ${columns} from ${table}`,
        [rows],
      ),
    );
    expect(lost.rows, table).toEqual([]);
  }
  const club = await openClub({ database: { engine }, setUp: false });
  const manager = club.as(
    await must(club.anonymous.post('/api/sessions', { email: 'manager@demo.example', password: 'stored password' })),
  );
  expect((await must(manager.post('/api/check-ins', { memberNumber: '10000001' }))).result).toBe('allowed');
  await club.close();
}

describe.each(readdirSync(STORED))('what was stored at %s', (version) => {
  const backup = join(STORED, version, 'club.backup');

  test('its backup restores whole', async () => {
    const engine = await newDatabase();
    await restoreBackup(engine, { dataDir: scratchFolder() }, backup, () => undefined);
    await expectWhole(engine, backup);
  });

  test.runIf(inject('database') === 'embedded' && existsSync(join(STORED, version, 'database.zip')))(
    'its data folder opens whole',
    async () => {
      const folder = scratchFolder();
      for (const [name, content] of Object.entries(unzipSync(readFileSync(join(STORED, version, 'database.zip'))))) {
        if (name.endsWith('/')) mkdirSync(join(folder, name), { recursive: true, mode: 0o700 });
        else writeFileSync(join(folder, name), content);
      }
      const engine = await openEmbedded(folder);
      onTestFinished(() => engine.close());
      await expectWhole(engine, backup);
    },
  );
});
