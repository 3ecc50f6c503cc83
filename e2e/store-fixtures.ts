import { mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, constants } from 'node:zlib';
import { zipSync } from 'fflate';
import { chromium } from 'playwright-core';
import { expect, onTestFinished, test } from 'vitest';
import { STORED, STORED_PASSWORD } from '../apps/server/test/stored';
import { fill, logMeal, press, see, sheetCloses, signInThroughScreen } from './support/actions';
import { clubPortal, startDemo, temporaryFolder } from './support/command';

/** What the built app stores for logs that it cannot send. */
async function queueOffline(url) {
  const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
  onTestFinished(() => browser.close());
  const page = await browser.newPage({ baseURL: url, serviceWorkers: 'block' });
  await page.route('**/api/me/*-logs/*', (route) => route.abort());
  await page.goto('/sign-in');
  await signInThroughScreen(page, 'member@demo.example', STORED_PASSWORD);
  await see(page, 'Hello');
  await page.goto('/progress?view=meals');
  await logMeal(page, 'Crème brûlée');
  await page.goto('/progress?view=workouts');
  await press(page, 'Match or run');
  await press(page, 'Save workout');
  await sheetCloses(page);
  await page.goto('/progress?view=weight');
  await press(page, 'Log weight');
  await fill(page, { 'Weight (lb)': '155.5' });
  await press(page, 'Save weight');
  await sheetCloses(page);
  const queue = (await page.evaluate(() => Object.entries(localStorage))).filter(([key]) => key.includes('log-queue'));
  expect(queue).toHaveLength(3);
  return Object.fromEntries(queue);
}

// Zipped without compression first, so that Brotli finds what PostgreSQL's template databases repeat.
function pack(folder) {
  const entries = readdirSync(folder, { recursive: true })
    .filter((name) => /^(database|secrets)(\/|$)/.test(name))
    .map((name) =>
      statSync(join(folder, name)).isDirectory() ? [name, {}] : [name, readFileSync(join(folder, name))],
    );
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9, [constants.BROTLI_PARAM_LGWIN]: 24 };
  return brotliCompressSync(zipSync(Object.fromEntries(entries), { level: 0 }), { params });
}

test('a small club is stored in today’s formats, under the name of the last migration', async () => {
  const [data, version] = [temporaryFolder(), readdirSync('apps/server/migrations').at(-1).split('-')[0]];
  const { server, url } = await startDemo(data, { CLUB_DEMO_PASSWORD: STORED_PASSWORD });
  const queue = await queueOffline(url);
  expect((await server.stop('SIGTERM')).code).toBe(0);
  const file = (name) => join(STORED, version, name);
  mkdirSync(file(''), { recursive: true });
  expect((await clubPortal(['backup', file('club.backup'), '--data', data]).ended).code).toBe(0);
  writeFileSync(file('data.zip.br'), pack(data));
  writeFileSync(file('offline-queue.json'), `${JSON.stringify(queue, null, 2)}\n`);
});
