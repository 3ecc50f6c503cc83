import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { must, openClub, PASSWORD } from '../../../test/club';
import { scratchFolder } from '../../../test/database';
import { prepareDemo } from '../../demo-club';
import { openEmbedded } from '../database/embedded';
import { withClient } from '../database/engine';
import { listTables } from './format';
import { restoreBackup } from './restore-backup';
import { writeBackup } from './write-backup';

const quietly = () => undefined;

function contentsOf(engine) {
  return withClient(engine, async (client) => {
    await client.query(`set timezone = 'UTC'`);
    const contents = {};
    for (const table of (await listTables(client)).keys())
      contents[table] = (await client.query(`select t::text as row from ${table} t`)).rows.map(({ row }) => row).sort();
    return contents;
  });
}

test('a club goes to a new embedded database and back with every table equal, and then takes new rows', async () => {
  const club = await openClub({ setUp: false });
  await prepareDemo(club.app, 60, PASSWORD);
  const manager = await club.person('manager', { lastName: 'Tab\tand\u2028line "quote" \\ 🎾' });
  await must(manager.put(`/api/members/${manager.id}/photo`, Buffer.from('ffd8ffe0000a0d', 'hex')));
  const original = await contentsOf(club.app.engine);
  const [there, back] = [scratchFolder(), scratchFolder()];
  await writeBackup(club.app.engine, there, quietly);
  expect(statSync(there).mode & 0o077).toBe(0);
  await expect(restoreBackup(club.app.engine, there, quietly)).rejects.toThrow('already in use');

  const embedded = await openEmbedded(scratchFolder());
  onTestFinished(() => embedded.close());
  await restoreBackup(embedded, there, quietly);
  await writeBackup(embedded, back, quietly);

  await club.close();
  const empty = await openClub({ setUp: false });
  const before = await contentsOf(empty.app.engine);
  writeFileSync(there, readFileSync(back).subarray(0, -200));
  await expect(restoreBackup(empty.app.engine, there, quietly)).rejects.toThrow('not a whole');
  expect(await contentsOf(empty.app.engine)).toEqual(before);

  await restoreBackup(empty.app.engine, back, quietly);
  expect(await contentsOf(empty.app.engine)).toEqual(original);
  expect((await must(empty.as(manager).post('/api/check-ins', { memberNumber: manager.memberNumber }))).result).toBe(
    'allowed',
  );
});
