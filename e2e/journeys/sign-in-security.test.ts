import { expect, test } from 'vitest';
import { must, PASSWORD } from '../../apps/server/test/club';
import { codeAt, turnOnSecondFactor } from '../../apps/server/test/second-factor';
import { fill, press, see, seeNoMore, signInThroughScreen } from '../support/actions';
import { accessibilityViolations, openSite } from '../support/browser';

test('staff who must turn on two-step sign-in do so, sign in with a code and a recovery code, and turn it off', async () => {
  const { club, visit } = await openSite();
  await turnOnSecondFactor(club, club.manager);
  await club.settings({ staffSecondFactor: true });
  const desk = await club.person('desk');
  const page = await visit(desk, '/', { permissions: ['clipboard-read', 'clipboard-write'] });
  async function copy(what, confirmation) {
    await press(page, `Copy ${what}`);
    await see(page, confirmation);
    expect(await accessibilityViolations(page)).toEqual([]);
    return page.evaluate(() => navigator.clipboard.readText());
  }
  async function withPassword(opener, submit) {
    await press(page, opener);
    await fill(page, { 'Current password': PASSWORD });
    await press(page, submit);
  }
  await press(page, 'Set it up');
  await withPassword('Turn on', 'Continue');
  const key = await copy('key', 'Key copied');
  await fill(page, { 'The 6-digit code that it shows': codeAt(club, key) });
  await press(page, 'Turn it on');
  await press(page, 'I have saved them');
  await seeNoMore(page, 'Staff need two-step sign-in');
  await withPassword('Replace', 'Make new codes');
  const [recoveryCode] = (await copy('codes', 'Codes copied')).split('\n');
  await press(page, 'I have saved them');

  club.advance(1);
  for (const [label, code] of Object.entries({ Code: codeAt(club, key), 'Recovery code': recoveryCode })) {
    const other = await visit(undefined, '/sign-in?next=/account/security');
    await signInThroughScreen(other, desk.email);
    if (code === recoveryCode) await press(other, 'Use a recovery code');
    await fill(other, { [label]: code });
    await press(other, 'Sign in');
    await see(other, code === recoveryCode ? '9 codes left' : '10 codes left');
  }
  await withPassword('Turn off', 'Turn it off');
  await see(page, 'Off, and required for staff');
});

test('a member changes the address that they sign in with, and signs out all other devices', async () => {
  const { club, visit } = await openSite();
  const member = await club.person();
  const signIn = async (email) =>
    club.as(await must(club.anonymous.post('/api/sessions', { email, password: PASSWORD })));
  const others = [await signIn(member.email), await signIn(member.email)];
  const page = await visit(member, '/account/security');
  await press(page, 'Change e-mail');
  await fill(page, { 'New e-mail': 'new@example.com', 'Current password': PASSWORD });
  await press(page, 'Save e-mail');
  await see(page, 'You now sign in with new@example.com.');
  others.push(await signIn('new@example.com'));
  await press(page, 'Sign out all other devices');
  await press(page, 'Sign them out');
  await see(page, 'Your other devices are signed out.');
  const statuses = await Promise.all([member, ...others].map(async (who) => (await who.get('/api/me')).status));
  expect(statuses).toEqual([200, 401, 401, 401]);
});
