import { exec } from 'node:child_process';
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { ADDRESS, clubPortal, request, temporaryFolder } from '../support/command';

test('the packed tarball installs without build tools, and serves the demo with its web app and videos, and a new club', async () => {
  const folder = temporaryFolder();
  const { PATH, HOME, ...rest } = process.env;
  const env = { PATH, HOME, ...Object.fromEntries(Object.entries(rest).filter(([name]) => !/^npm_/.test(name))) };
  await promisify(exec)(`npm pack --ignore-scripts --silent --pack-destination "${folder}"`, { env });
  const [tarball] = readdirSync(folder);
  writeFileSync(join(folder, 'package.json'), '{}');
  await promisify(exec)(`npm install --prefer-offline ./${tarball}`, { cwd: folder, env });
  expect(readdirSync(join(folder, 'node_modules')).filter((name) => !name.startsWith('.'))).toEqual([
    '@electric-sql',
    '@napi-rs',
    '@node-rs',
    'err-code',
    'expo-server-sdk',
    'piscina',
    'promise-limit',
    'promise-retry',
    'retry',
    'sports-club-member-portal',
    'undici',
  ]);

  const program = join(folder, 'node_modules/.bin/club-portal');
  const demo = clubPortal(['demo', '--data', join(folder, 'demo'), '--port', '0', '--members', '50'], { program });
  const [url, password] = [await demo.printed(ADDRESS), await demo.printed(/(?<=Password: )\S+/)];
  const { token } = await request(`${url}/api/sessions`, undefined, { email: 'member@demo.example', password });
  expect((await request(`${url}/api/classes`, token)).items.length).toBeGreaterThan(20);

  const page = await fetch(`${url}/book`);
  expect(page.headers.get('content-security-policy')).toContain("default-src 'self'");
  const script = await fetch(url + /src="([^"]+\.js)"/.exec(await page.text())[1]);
  expect([script.status, script.headers.get('cache-control'), script.headers.has('content-encoding')]).toEqual([
    200,
    'public, max-age=31536000, immutable',
    true,
  ]);
  const [video] = (await request(`${url}/api/videos`, token)).items;
  const files = [video.url, video.thumbUrl, '/api/reference/static/swagger-ui.css'].map((path) =>
    fetch(new URL(path, url), { headers: { range: 'bytes=0-9' } }),
  );
  expect((await Promise.all(files)).map(({ status }) => status)).toEqual([206, 206, 206]);
  expect((await demo.stop('SIGTERM')).code).toBe(0);

  const own = clubPortal(['serve', '--data', join(folder, 'own'), '--port', '0'], { program });
  expect(await (await fetch(await own.printed(/http\S+set-up\S+/))).text()).toContain('<div id="root">');
  expect((await own.stop('SIGTERM')).code).toBe(0);
});
