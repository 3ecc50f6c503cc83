import { expect, test } from 'vitest';
import { PASSWORD } from '../../apps/server/test/club';
import { codeAt } from '../../apps/server/test/second-factor';
import { addClass, bookingsOf } from '../../apps/server/test/steps';
import { fill, press, see, signInThroughScreen } from '../support/actions';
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

test('a manager turns on two-step sign-in and then needs a code', async () => {
  const { club, visit } = await openSite();
  const page = await visit(club.manager, '/account/security');
  await press(page, /Two-step sign-in/);
  await fill(page, { 'Current password': PASSWORD });
  await press(page, 'Continue');
  const secret = await page.getByLabel('Key', { exact: true }).inputValue();
  await fill(page, { 'The code that it shows': codeAt(club, secret) });
  await press(page, 'Turn it on');
  await press(page, 'I have saved them');
  await see(page, 'On, with 10 recovery codes left');
  const other = await visit(undefined, '/sign-in');
  await signInThroughScreen(other, club.manager.email);
  club.advance(1);
  await fill(other, { Code: codeAt(club, secret) });
  await press(other, 'Sign in');
  await see(other, 'Hello, Manager');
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
