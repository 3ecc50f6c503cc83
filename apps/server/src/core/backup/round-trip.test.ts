import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { must, openClub, PASSWORD } from '../../../test/club';
import { scratchFolder } from '../../../test/database';
import { MP4, uploadVideo } from '../../../test/training';
import { prepareDemo } from '../../demo-club';
import { readSecret } from '../club/secret';
import { openEmbedded } from '../database/embedded';
import { withClient } from '../database/engine';
import { uploadsFolder } from '../files/uploads';
import { listTables } from './format';
import { restoreBackup } from './restore-backup';
import { writeBackup } from './write-backup';

const SIZE = Number(process.env.BACKUP_MEMBERS ?? 60);
const WEEKS_OF_VISITS = 26;

const quietly = () => undefined;

/** For each table, its rows counted and a digest of all their values, in whatever order they are stored. */
function digestsOf({ engine, config }) {
  return withClient(engine, async (client) => {
    await client.query(`set timezone = 'UTC'`);
    const digests = {};
    for (const table of (await listTables(client)).keys()) {
      const { rows } = await client.query(`select count(*), md5(string_agg(hash, '' order by hash collate "C"))
        from (select md5(t::text) as hash from ${table} t) hashes`);
      digests[table] = rows[0];
    }
    if (!digests.club) return digests;
    // The embedded database names the file that holds the secret, and PostgreSQL holds the secret itself.
    const [club] = (await client.query('table club')).rows;
    return { ...digests, club: { ...club, count: 1, secret: await readSecret(config, club.secret) } };
  });
}

async function newEmbedded() {
  const engine = await openEmbedded(scratchFolder());
  onTestFinished(() => engine.close());
  return engine;
}

test(`a club of ${SIZE} members goes from the embedded database to this one and back with every table equal`, {
  timeout: 240_000 + SIZE * 60,
}, async () => {
  const club = await openClub({ setUp: false, database: { engine: await newEmbedded() } });
  await prepareDemo(club.app, SIZE, PASSWORD);
  await club.rows(`insert into check_ins (member_id, at, method, result, counted)
    select id, created_at - week * interval '7 days', 'qr', 'allowed', true from members, generate_series(1, ${WEEKS_OF_VISITS}) week`);
  const manager = await club.person('manager', { lastName: 'Tab\tand\u2028line "quote" \\ 🎾' });
  await must(manager.put(`/api/members/${manager.id}/photo`, Buffer.from('ffd8ffe0000a0d', 'hex')));
  const video = await must(uploadVideo(manager));
  const original = await digestsOf(club.app);

  const figures = {
    tables: Object.keys(original).length,
    rows: Object.values(original).reduce((sum, { count }) => sum + count, 0),
  };
  async function move(from, to) {
    const [file, began] = [scratchFolder(), performance.now()];
    await writeBackup(from.engine, from.config, file, quietly);
    const saved = performance.now();
    await restoreBackup(to.engine, to.config, file, quietly);
    figures[`seconds to back up ${from.engine.kind}`] = Math.round((saved - began) / 1000);
    figures[`seconds to restore ${to.engine.kind}`] = Math.round((performance.now() - saved) / 1000);
    figures.megabytes = Math.round(statSync(file).size / 1e6);
    expect([await digestsOf(to), statSync(file).mode & 0o077]).toEqual([original, 0]);
    return file;
  }

  const grown = (await openClub({ setUp: false })).app;
  const file = await move(club.app, grown);
  await expect(restoreBackup(grown.engine, grown.config, file, quietly)).rejects.toThrow('already in use');

  const back = { engine: await newEmbedded(), config: { dataDir: scratchFolder() } };
  writeFileSync(file, readFileSync(file).subarray(0, -200));
  await expect(restoreBackup(back.engine, back.config, file, quietly)).rejects.toThrow('not a whole');
  expect(await digestsOf(back)).toEqual({});

  await move(grown, back);
  expect(readFileSync(join(uploadsFolder(back.config), `${video.id}.mp4`))).toEqual(MP4);
  const reopened = await openClub({ setUp: false, database: back });
  const scan = await must(reopened.as(manager).post('/api/check-ins', { memberNumber: manager.memberNumber }));
  expect(scan.result).toBe('allowed');
  if (process.env.BACKUP_MEMBERS) console.table(figures);
});
