import { expect, test } from 'vitest';
import { must } from '../../apps/server/test/club';
import { addCourt, bookingsOf, reserve } from '../../apps/server/test/steps';
import { keptOffline, openMyBookings, press, scanWithCamera, see, seeNoMore } from '../support/actions';
import { openSite } from '../support/browser';

test('the installed app reloads offline, with a card that scans and the bookings, and refuses to cancel', async () => {
  const { club, visit } = await openSite();
  const member = await club.person();
  await must(reserve(member, await addCourt(club, { name: 'Squash 1' })));
  await must(member.delete('/api/me/push-queue'));
  const phone = await visit(member, '/', { serviceWorkers: 'allow' });
  await see(phone, 'Squash 1');
  await keptOffline(phone, '/api/me/card');
  const devtools = await phone.context().newCDPSession(phone);
  const { installabilityErrors } = await devtools.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

  await phone.context().setOffline(true);
  await phone.goto('/card');
  await phone.getByText('offline', { exact: true }).waitFor();
  club.advance(9);
  const desk = await visit(club.manager, '/desk');
  await scanWithCamera(desk, phone);
  await see(desk, 'Allowed');

  await openMyBookings(phone);
  await see(phone, 'Not up to date');
  await press(phone, 'Cancel Squash');
  await phone
    .getByRole('alert')
    .filter({ hasText: /You're offline|did not answer/ })
    .waitFor();
  await phone.context().setOffline(false);
  await seeNoMore(phone, 'Not up to date');
  expect(await bookingsOf(member)).toHaveLength(1);
});
