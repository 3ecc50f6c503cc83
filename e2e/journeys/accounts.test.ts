import { fullName } from '@club/domain/format/names';
import { expect, test } from 'vitest';
import { must } from '../../apps/server/test/club';
import { addCourt, reserve, tokenIn } from '../../apps/server/test/steps';
import { chooseFile, fill, follow, press, see, signInThroughScreen } from '../support/actions';
import { openSite } from '../support/browser';

test('a failed sign-in says what to do, a reset works, and the link that was followed opens afterwards', async () => {
  const { club, visit } = await openSite();
  const member = await club.person();
  const phone = await visit(undefined, '/bookings');
  await signInThroughScreen(phone, member.email, 'not my password');
  await see(phone, 'Ask the front desk to activate your membership.');
  await press(phone, 'Forgot your password?');
  await fill(phone, { 'E-mail': member.email });
  await press(phone, 'Send the link');
  await see(phone, 'a link is on its way');

  await phone.goto(`/reset-password?token=${tokenIn((await club.mail(member.email))[0].text)}`);
  await fill(phone, { Password: 'a fresh backhand' });
  await press(phone, 'Change password');
  await see(phone, 'Password changed');
  await phone.goto('/bookings');
  await signInThroughScreen(phone, member.email, 'a fresh backhand');
  await see(phone, 'No bookings yet — find a class');
});

test('after A signs out and B signs in, nothing of A’s is shown or stored, and a member cannot open Manage', async () => {
  const { club, visit } = await openSite();
  const [a, b] = await club.people(2);
  await must(reserve(a, await addCourt(club, { name: 'Hidden Court' })));
  const phone = await visit(a);
  await see(phone, 'Hidden Court');
  await follow(phone, 'Account');
  await press(phone, 'Sign out');
  await signInThroughScreen(phone, b.email);
  await see(phone, 'No bookings yet');
  expect(await phone.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    new RegExp(`Hidden Court|${a.memberNumber}`),
  );
  await phone.goto('/manage/members');
  await see(phone, 'Hello, Member');
  expect(await phone.getByRole('link', { name: /Manage|Desk/ }).count()).toBe(0);
});

test('a session revoked elsewhere is signed out of an open app', async () => {
  const { club, visit } = await openSite();
  const member = await club.person();
  const phone = await visit(member);
  await see(phone, 'Hello, Member');
  await must(member.delete('/api/sessions/current'));
  await see(phone, 'Forgot your password?');
});

test('staff add a member, with a photo and a trainer, and a manager changes the rules', async () => {
  const { club, visit } = await openSite();
  const trainer = await club.person('trainer');
  const office = await visit(undefined, '/', { size: 'desktop' });
  await signInThroughScreen(office, club.manager.email);
  await see(office, 'Ready for the next member');
  await follow(office, 'Members');
  await press(office, 'Add member');
  await fill(office, { 'First name': 'Zoë', 'E-mail': 'not an address', 'Date of birth': '3/25/1990' });
  await press(office, fullName(trainer), 'radio');
  await press(office, 'Add member');
  await see(office, 'Enter a valid e-mail address');
  await press(office, 'Close');
  await press(office, 'Keep editing');
  await fill(office, { 'Last name': '<b>Duval</b>', 'E-mail': '' });
  await press(office, 'Add member');
  for (const text of ['Zoë <b>Duval</b>', 'Mar 25, 1990', fullName(trainer)]) await see(office, text);

  await press(office, 'Photo');
  await chooseFile(office, 'Choose a photo', 'apps/client/assets/icon.png');
  await office.getByRole('img', { name: /Photo of Zoë/ }).waitFor();

  await follow(office, 'Settings');
  await fill(office, { 'Release time': '7am', 'Upcoming reservations per member': '4' });
  await press(office, 'Save settings');
  await see(office, 'Settings saved');
  expect((await must(club.anonymous.get('/api/club'))).settings).toMatchObject({
    releaseTime: '07:00',
    courtReservationLimit: 4,
  });
});
