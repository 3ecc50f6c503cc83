import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { ADDRESS, clubPortal, request, startDemo, temporaryFolder } from '../support/command';

test('a running club is backed up and restored elsewhere, where a locked-out operator recovers a manager', async () => {
  const [data, elsewhere] = [temporaryFolder(), temporaryFolder()];
  const file = join(temporaryFolder(), 'club.backup');
  const { server, url, token } = await startDemo(data);
  await request(`${url}/api/members`, token, { firstName: 'Just', lastName: 'Added' });
  expect(await clubPortal(['backup', file, '--data', data]).ended).toMatchObject({
    code: 0,
    stderr: expect.stringContaining('Saving members'),
  });
  expect([(await request(`${url}/api/dashboard`, token)).lastBackupAt, readdirSync(join(data, 'snapshots'))]).toEqual([
    expect.any(String),
    [],
  ]);
  await server.stop('SIGTERM');

  const truncated = `${file}.cut`;
  writeFileSync(truncated, readFileSync(file).subarray(0, -20));
  for (const [command, cause] of [
    [['restore', truncated, '--data', elsewhere], 'not a whole'],
    [['backup', file, '--data', elsewhere], 'no club'],
    [['restore', file, '--data', data], 'already in use'],
  ])
    expect(await clubPortal(command).ended).toMatchObject({ code: 1, stderr: expect.stringContaining(cause) });
  expect(readdirSync(elsewhere)).toEqual([]);

  expect((await clubPortal(['restore', file, '--data', elsewhere]).ended).code).toBe(0);
  const { stdout } = await clubPortal(['recover-manager', 'Desk@demo.example', '--data', elsewhere]).ended;
  const restored = await clubPortal(['serve', '--data', elsewhere, '--port', '0']).printed(ADDRESS);
  const password = 'a drop shot wins';
  await fetch(`${restored}/api/password`, {
    method: 'PUT',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ token: /token=(\S+)/.exec(stdout)[1], password }),
  });
  const desk = await request(`${restored}/api/sessions`, undefined, { email: 'desk@demo.example', password });
  expect([
    await request(`${restored}/api/me`, desk.token),
    await request(`${restored}/api/members?q=added`, desk.token),
  ]).toMatchObject([{ staffLevel: 'manager' }, { items: [{ firstName: 'Just' }] }]);

  // The MP4 reader is loaded on demand, which can break in the bundle alone.
  const upload = await fetch(`${restored}/api/video-uploads?title=A&category=core`, {
    method: 'POST',
    headers: { authorization: `Bearer ${desk.token}`, 'content-type': 'video/mp4' },
    body: readFileSync('apps/server/assets/clips/plank.mp4'),
  });
  expect(await upload.json()).toMatchObject({ durationSec: 12 });
});
