import { once } from 'node:events';
import { rmSync, statSync, writeFileSync } from 'node:fs';
import { request as openRequest } from 'node:http';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { ADDRESS, clubPortal, request, startDemo, temporaryFolder } from '../support/command';

const KILLS = process.env.FAULTS === 'long' ? 100 : 3;
const note = (url, token, id, body) => request(`${url}/api/members/${id}/notes`, token, { body });

test(`the embedded database loses no acknowledged write to ${KILLS} kills`, { timeout: 3_600_000 }, async () => {
  const data = temporaryFolder();
  let { server, url, token } = await startDemo(data);
  const acknowledged = [];
  for (let round = 0; round < KILLS; round++) {
    const writers = Array.from({ length: 4 }, async () => {
      for (let count = 0; count < 1000; count++) {
        const { id } = await request(`${url}/api/members`, token, {
          firstName: 'Kill',
          lastName: `Round ${round}`,
        }).catch(() => ({}));
        if (!id) return;
        acknowledged.push(id);
      }
    });
    await setTimeout(150 + ((round * 137) % 400));
    await server.stop('SIGKILL');
    await Promise.all(writers);
    // It would clear itself in five seconds, which another test waits for.
    rmSync(join(data, 'database.lock'), { recursive: true });
    server = clubPortal(['serve', '--data', data, '--port', '0']);
    url = await server.printed(ADDRESS);
  }
  console.log({ kills: KILLS, acknowledged: acknowledged.length });
  expect(acknowledged.length).toBeGreaterThan(KILLS);
  for (const id of acknowledged) expect((await request(`${url}/api/members/${id}`, token)).id).toBe(id);
  expect(statSync(join(data, 'database')).mode & 0o077).toBe(0);
});

test('SIGTERM lets a request that is under way finish', async () => {
  const { server, url, token } = await startDemo(temporaryFolder());
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json', expect: '100-continue' };
  const slow = openRequest(`${url}/api/members`, { method: 'POST', headers, agent: false });
  await once(slow, 'continue');
  const ended = server.stop('SIGTERM');
  await expect
    .poll(() =>
      fetch(`${url}/api/health`).then(
        ({ ok }) => ok,
        () => false,
      ),
    )
    .toBe(false);
  slow.end(JSON.stringify({ firstName: 'Last', lastName: 'In' }));
  const [reply] = await once(slow, 'response');
  reply.resume();
  expect([reply.statusCode, (await ended).code]).toEqual([200, 0]);
});

test('on a full disk, writes get a clear refusal while reads go on, and they resume when there is room', async () => {
  const folder = temporaryFolder();
  const [flag, preload] = [join(folder, 'full'), join(folder, 'full-disk.cjs')];
  writeFileSync(
    preload,
    `const fs = require('node:fs'); const { statfs } = fs.promises;
    fs.promises.statfs = async (path) => ({ ...(await statfs(path)), ...(fs.existsSync(${JSON.stringify(flag)}) && { bavail: 0 }) });
    require('node:module').syncBuiltinESMExports();`,
  );
  const { url, token } = await startDemo(join(folder, 'data'), { NODE_OPTIONS: `--require ${preload}` });
  const { id } = await request(`${url}/api/me`, token);
  const outcome = () => expect.poll(async () => (await note(url, token, id, 'Note')).error, { timeout: 20_000 });
  writeFileSync(flag, '');
  await outcome().toBe('storage_full');
  expect((await request(`${url}/api/me`, token)).id).toBe(id);
  rmSync(flag);
  await outcome().toBe(undefined);
});
