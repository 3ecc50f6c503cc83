import { test } from 'vitest';
import { addClass, registerAll } from '../../apps/server/test/steps';
import { follow, openMyBookings, press, see } from '../support/actions';
import { openSite } from '../support/browser';

test('with 10 of 10 booked, registering waitlists the member at position 1', async () => {
  const { club, visit } = await openSite();
  const session = await addClass(club);
  await registerAll(await club.people(10), session);
  const phone = await visit(await club.person(), `/classes/${session.id}`);
  await press(phone, 'Join waitlist');
  await see(phone, 'Waitlisted at position 1');
  await follow(phone, 'Home');
  await phone.getByRole('link', { name: /Spin.*Waitlisted/ }).waitFor();
  await openMyBookings(phone);
  await see(phone, 'Waitlisted: Spin');
});
