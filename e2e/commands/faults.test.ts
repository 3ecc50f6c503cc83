import { once } from 'node:events';
import { rmSync, statSync, writeFileSync } from 'node:fs';
import { request as openRequest } from 'node:http';
import { join, resolve } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { ADDRESS, clubPortal, request, startDemo, temporaryFolder } from '../support/command';

const KILLS = process.env.FAULTS === 'long' ? 100 : 3;
const addMember = (url, token) => request(`${url}/api/members`, token, { firstName: 'Just', lastName: 'Added' });

/** Four writers, who set off `fault` at a given acknowledgement, so that others are under way. Gives the ids acknowledged. */
async function writeUntilStopped(url, token, faultAt, fault) {
  const acknowledged = [];
  const writers = Array.from({ length: 4 }, async () => {
    while (acknowledged.length < 1000) {
      const { id } = await addMember(url, token).catch(() => ({}));
      if (!id) return;
      if (acknowledged.push(id) === faultAt) await fault();
    }
  });
  await Promise.all(writers);
  expect(acknowledged.length).toBeGreaterThanOrEqual(faultAt);
  return acknowledged;
}

async function restart(data) {
  // It would clear itself in five seconds, which another test waits for.
  rmSync(join(data, 'database.lock'), { recursive: true, force: true });
  const server = clubPortal(['serve', '--data', data, '--port', '0']);
  return { server, url: await server.printed(ADDRESS) };
}

async function expectMembers(url, token, ids) {
  for (const id of ids)
    expect(await request(`${url}/api/members/${id}`, token)).toMatchObject({ id, firstName: 'Just' });
}

test(`the embedded database loses no acknowledged write to ${KILLS} kills`, { timeout: 3_600_000 }, async () => {
  const data = temporaryFolder();
  let { server, url, token } = await startDemo(data);
  const acknowledged = [];
  for (let round = 0; round < KILLS; round++) {
    const kill = () => setTimeout(round % 13).then(() => server.stop('SIGKILL'));
    acknowledged.push(...(await writeUntilStopped(url, token, 5 + ((round * 37) % 40), kill)));
    ({ server, url } = await restart(data));
  }
  console.log({ kills: KILLS, acknowledged: acknowledged.length });
  await expectMembers(url, token, acknowledged);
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

/** A demo whose disk is full while the file `flag` exists. With `suddenly` it gets no warning, and its writes just fail. */
async function demoOnSmallDisk({ suddenly }) {
  const folder = temporaryFolder();
  const [data, flag] = [join(folder, 'data'), join(folder, 'full')];
  const env = {
    NODE_OPTIONS: `--require ${resolve('e2e/support/full-disk.cjs')}`,
    [suddenly ? 'FAIL_WRITES_WHILE' : 'NO_ROOM_WHILE']: flag,
  };
  return { data, flag, ...(await startDemo(data, env)) };
}

test('on a full disk, writes get a clear refusal while reads go on, and they resume when there is room', async () => {
  const { url, token, flag } = await demoOnSmallDisk({ suddenly: false });
  const outcome = () => expect.poll(async () => (await addMember(url, token)).error, { timeout: 20_000 });
  writeFileSync(flag, '');
  await outcome().toBe('storage_full');
  expect((await request(`${url}/api/me`, token)).role).toBe('staff');
  rmSync(flag);
  await outcome().toBe(undefined);
});

test('a disk that fills in the middle of a write stops the server with the cause, and nothing is lost', async () => {
  const { server, url, token, data, flag } = await demoOnSmallDisk({ suddenly: true });
  const acknowledged = await writeUntilStopped(url, token, 20, () => writeFileSync(flag, ''));
  expect(await server.ended).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/No space left.*If the disk is full/),
  });
  const restarted = await restart(data);
  await expectMembers(restarted.url, token, [...acknowledged, (await addMember(restarted.url, token)).id]);
});
