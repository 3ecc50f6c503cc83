import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import excel from 'exceljs';
import { expect, test } from 'vitest';
import { localService } from '../../apps/server/test/local-services';
import { ADDRESS, clubPortal, request, temporaryFolder } from '../support/command';

// These libraries are loaded on first use, and bundling can break them in ways that the source's tests never see.

test.each([
  ['twilio', 'default'],
  ['web-push', 'sendNotification'],
  ['stripe', 'default'],
])('the bundle’s %s loads, with its %s', async (library, name) => {
  const folder = resolve('dist/server');
  const chunks = readdirSync(folder).filter(
    (file) =>
      /^(?!chunk-).*\.js$/.test(file) && readFileSync(join(folder, file), 'utf8').includes(`node_modules/${library}/`),
  );
  const check = join(temporaryFolder(), 'check.mjs');
  writeFileSync(check, `console.log(typeof (await import(${JSON.stringify(join(folder, chunks[0]))})).${name})`);
  expect(await clubPortal([], { program: check }).ended).toMatchObject({ stdout: 'function\n' });
});

test('the built server reads a workbook, writes mail and pushes through Expo', async () => {
  const pushed = [];
  const expo = await localService((_request, body) => {
    pushed.push(...JSON.parse(body));
    return [200, { data: [{ status: 'ok', id: 'ticket' }] }];
  });
  const data = temporaryFolder();
  const demo = clubPortal(['demo', '--data', data, '--port', '0', '--members', '10'], {
    env: { CLUB_DEMO_PASSWORD: 'pw', EXPO_PUSH: 'on', EXPO_BASE_URL: expo.url },
  });
  const url = await demo.printed(ADDRESS);
  const { token } = await request(`${url}/api/sessions`, undefined, { email: 'manager@demo.example', password: 'pw' });
  const send = async (method, path, type, body) =>
    (await fetch(url + path, { method, body, headers: { authorization: `Bearer ${token}`, 'content-type': type } }))
      .status;

  const workbook = new excel.Workbook();
  workbook.addWorksheet('Members').addRows([
    ['First name', 'Last name'],
    ['Ana', 'Reed'],
  ]);
  expect(await send('POST', '/api/member-imports', 'application/octet-stream', await workbook.xlsx.writeBuffer())).toBe(
    200,
  );

  await send('PUT', '/api/me/push-device', 'application/json', '{"kind":"expo","address":"ExponentPushToken[a]"}');
  for (const channel of ['push', 'email']) await request(`${url}/api/channels/tests`, token, { channel });
  await expect.poll(() => pushed, { timeout: 30_000 }).toMatchObject([{ title: 'Test message' }]);
  await expect.poll(() => readdirSync(join(data, 'mail')).length, { timeout: 30_000 }).toBeGreaterThan(0);
  expect((await request(`${url}/api/channels/failures`, token)).items).toEqual([]);
  await demo.stop('SIGTERM');
});
