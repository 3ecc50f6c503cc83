import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { must, PASSWORD } from '../../apps/server/test/club';
import { turnDuesOn } from '../../apps/server/test/family';
import { GOOD_CARD, payer } from '../../apps/server/test/money';
import { itemsAt } from '../../apps/server/test/training';
import { fill, follow, press, see, sheetCloses, signInThroughScreen } from '../support/actions';
import { openSite } from '../support/browser';

test('a member asks for a freeze, the desk confirms it, and they return with the right bills', async () => {
  const { club, visit } = await openSite();
  await club.settings({ testPayments: true });
  const member = await payer(club, GOOD_CARD, { membershipType: 'Adult', joinedOn: '2026-01-10' });
  await turnDuesOn(club);
  const phone = await visit(member, '/account');
  await follow(phone, /My membership/);
  await see(phone, 'Next bill: $50.00 on Mar 10, 2027');
  await press(phone, 'Ask to cancel');
  await press(phone, 'Send request');
  await see(phone, 'Cancel, with Mar 9, 2027 as the last day');
  await press(phone, 'Withdraw the request');
  await press(phone, 'Ask for a freeze');
  await fill(phone, { 'First day': '4/1/2027', 'Back on': '5/1/2027' });
  await press(phone, 'Send request');
  await see(phone, 'Waiting for the desk');
  const desk = await visit(await club.person('desk'), '/manage/requests');
  await press(desk, 'Confirm');
  await see(desk, 'Adult dues from Apr 10, 2027 to May 10, 2027, $50.00: not billed.');
  await press(desk, 'Confirm the request');
  await see(phone, 'Frozen from Apr 1, 2027');
  for (const [date, status] of [
    ['2027-03-10', 'Active'],
    ['2027-04-10', 'Frozen'],
    ['2027-05-10', 'Active'],
  ]) {
    club.setTime(`${date}T09:00`);
    await club.catchUp();
    await phone.reload();
    await phone.getByText(status, { exact: true }).waitFor();
  }
  await see(phone, 'Next bill: $50.00 on Jun 10, 2027');
  await phone.goto('/account/transactions');
  await see(phone, 'Adult dues from May 10');
  expect(
    (await itemsAt(member, '/api/me/transactions')).map(({ description, status }) => `${description} ${status}`),
  ).toEqual(['Adult dues from May 10, 2027 paid', 'Adult dues from Mar 10, 2027 paid']);
});

test('from the privacy policy, before signing in, a member reaches their data, downloads it and deletes the account', async () => {
  const { club, visit } = await openSite();
  const member = await club.person();
  const page = await visit(undefined, '/sign-in');
  await press(page, 'Privacy policy');
  await see(page, 'Test Club keeps your contact details');
  await press(page, 'Download or delete my data');
  await signInThroughScreen(page, member.email);
  const download = page.waitForEvent('download');
  await press(page, /Download everything/);
  expect(JSON.parse(readFileSync(await (await download).path(), 'utf8')).members).toMatchObject([
    { email: member.email },
  ]);
  await press(page, 'Delete my account');
  await fill(page, { 'Current password': PASSWORD });
  await press(page, 'Delete it for good');
  await see(page, 'Your account is deleted.');
  expect(await club.rows('select first_name from members where deleted_at is not null')).toEqual([
    { firstName: 'Deleted' },
  ]);
});

test('a member edits their details, changes their password and signs a device out', async () => {
  const { club, visit } = await openSite();
  const member = await club.person();
  const other = club.as(await must(club.anonymous.post('/api/sessions', { email: member.email, password: PASSWORD })));
  const phone = await visit(member, '/account');
  await press(phone, 'Edit');
  await fill(phone, { 'Emergency contact': 'Jo, 555 0100' });
  await press(phone, 'Save');
  await sheetCloses(phone);
  await see(phone, 'Jo, 555 0100');
  await follow(phone, 'Sign-in and devices');
  await press(phone, 'Sign out Another program');
  await expect.poll(async () => (await other.get('/api/me')).status).toBe(401);
  await press(phone, 'Change password');
  await fill(phone, { 'Current password': PASSWORD, Password: 'a drop shot wins' });
  await press(phone, 'Save password');
  await see(phone, 'Your other devices are signed out');
});
