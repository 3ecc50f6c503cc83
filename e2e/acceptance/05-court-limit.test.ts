import { expect, test } from 'vitest';
import { must } from '../../apps/server/test/club';
import { addCourt, bookingsOf, reserve, TOMORROW } from '../../apps/server/test/steps';
import { press, see } from '../support/actions';
import { openSite } from '../support/browser';

test('a third upcoming court reservation is blocked with the limit', async () => {
  const { club, visit } = await openSite();
  const [court, member] = [await addCourt(club, { name: 'Squash 1' }), await club.person()];
  for (const time of ['10:00', '12:00']) await must(reserve(member, court, `${TOMORROW}T${time}`));
  const phone = await visit(member, '/book?what=courts');
  await press(phone, 'Squash 1 at 9:00 am');
  await press(phone, 'Confirm');
  await see(phone, 'limit of 2 upcoming court reservations');
  expect(await bookingsOf(member)).toHaveLength(2);
});
