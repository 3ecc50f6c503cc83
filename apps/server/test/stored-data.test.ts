import { createHash } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { unzipSync } from 'fflate';
import { expect, onTestFinished, test } from 'vitest';
import { restoreBackup } from '../src/core/backup/restore-backup';
import { contextOf } from '../src/core/club/current-club';
import { createDb } from '../src/core/database/database';
import { openEmbedded } from '../src/core/database/embedded';
import { withClient } from '../src/core/database/engine';
import { migrate } from '../src/core/database/migrate';
import { operationsOf } from './access-cast';
import { must, openClub } from './club';
import { newDatabase, scratchFolder } from './database';
import { STORED_PASSWORD, storedFiles } from './stored';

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
async function expectWhole(engine, dataDir, backup) {
  const lines = gunzipSync(readFileSync(backup))
    .toString()
    .split('\n')
    .filter((line) => /^\w+\t/.test(line));
  expect(lines.length).toBeGreaterThan(15);
  await migrate(createDb(engine));
  for (const line of lines) {
    const [table, rows] = [line.slice(0, line.indexOf('\t')), line.slice(line.indexOf('\t') + 1)];
    const columns = Object.keys(JSON.parse(rows)[0])
      // The club's secret may have moved to its file.
      .filter((name) => `${table}.${name}` !== 'club.secret')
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
  const club = await openClub({ database: { engine }, dataDir, setUp: false });
  expect(lines.find((line) => line.startsWith('club\t'))).toContain(`"${(await contextOf(club.app)).club.secret}"`);
  const signIn = async (login) =>
    club.as(
      await must(club.anonymous.post('/api/sessions', { email: `${login}@demo.example`, password: STORED_PASSWORD })),
    );
  const [manager, member] = [await signIn('manager'), await signIn('member')];
  for (const route of Object.keys(await operationsOf(club)).filter((name) => /^GET [^{]+$/.test(name)))
    for (const caller of [manager, member]) expect((await caller.get(route.slice(4))).status, route).toBeLessThan(500);
  expect((await must(manager.post('/api/check-ins', { memberNumber: '10000001' }))).result).toBe('allowed');
  await club.close();
}

test.each(storedFiles('club.backup'))('%s restores whole', async (backup) => {
  const [engine, dataDir] = [await newDatabase(), scratchFolder()];
  await restoreBackup(engine, { dataDir }, backup, () => undefined);
  await expectWhole(engine, dataDir, backup);
});

test.each(storedFiles('data.zip.br'))('%s opens whole as a data folder', async (packed) => {
  const dataDir = scratchFolder();
  for (const [name, content] of Object.entries(unzipSync(brotliDecompressSync(readFileSync(packed))))) {
    if (name.endsWith('/')) mkdirSync(join(dataDir, name), { recursive: true, mode: 0o700 });
    else writeFileSync(join(dataDir, name), content);
  }
  const engine = await openEmbedded(dataDir);
  onTestFinished(() => engine.close());
  await expectWhole(engine, dataDir, join(packed, '../club.backup'));
});
