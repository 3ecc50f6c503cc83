import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { addClass, bookingsOf } from '../../apps/server/test/steps';
import { storedFiles } from '../../apps/server/test/stored';
import { logsOf } from '../../apps/server/test/training';
import { press, see } from '../support/actions';
import { openSite } from '../support/browser';

test('after ten seconds with no reply the app offers a retry, assumes nothing, and ends with one booking', async () => {
  const { club, visit } = await openSite();
  const [member, session] = [await club.person(), await addClass(club)];
  const phone = await visit(member, `/classes/${session.id}`);
  await phone.route('**/registrations', () => undefined, { times: 1 });
  await press(phone, 'Register');
  await see(phone, 'did not answer');
  expect(await phone.getByText('You’re booked').count()).toBe(0);
  await press(phone, 'Retry');
  await see(phone, 'You’re booked. See you there.');
  expect(await bookingsOf(member)).toHaveLength(1);
});

test('an app that is too old for the server says so', async () => {
  const { club, visit } = await openSite();
  const phone = await visit(await club.person(), '/api/health');
  await phone.route('**/api/club', async (route) =>
    route.fulfill({ json: { ...(await (await route.fetch()).json()), oldestApp: 999 } }),
  );
  await phone.goto('/');
  await see(phone, 'This app is too old for the club’s server');
});

test('markup in a name stays text on the page', async () => {
  const { club, visit } = await openSite();
  const member = await club.person('member', { firstName: '<img src=x onerror=alert(1)>' });
  const office = await visit(club.manager, `/manage/members/${member.id}`);
  await see(office, '<img src=x onerror=alert(1)>');
  expect(await office.locator('img[src="x"]').count()).toBe(0);
});

test.each(storedFiles('offline-queue.json'))('%s is sent whole', async (file) => {
  const stored = Object.entries(JSON.parse(readFileSync(file, 'utf8')));
  const entries = stored.map(([, json]) => JSON.parse(json));
  const { club, visit } = await openSite({ now: `${entries[0].body.date}T23:00` });
  const member = await club.person();
  const phone = await visit(member, '/api/health');
  for (const [key, json] of stored)
    await phone.evaluate((item) => localStorage.setItem(...item), [key.replace(/[\da-f-]{36}/, member.id), json]);
  await phone.goto('/');
  for (const { kind, id, body } of entries)
    await expect.poll(() => logsOf(member, kind)).toMatchObject([{ ...body, id }]);
});
