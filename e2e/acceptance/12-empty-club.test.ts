import { fullName } from '@club/domain/format/names';
import { expect, test } from 'vitest';
import { bookingsOf } from '../../apps/server/test/steps';
import { addClassThroughScreen, addCourtThroughScreen, bookClassAndCourt, follow, press } from '../support/actions';
import { openSite } from '../support/browser';

test('in a new club, staff create a court and a class from the checklist, and a member books both', async () => {
  const { club, visit } = await openSite();
  const office = await visit(club.manager);
  await follow(office, /Add a court/);
  await addCourtThroughScreen(office, 'Glass Court');
  await press(office, 'Back');
  await follow(office, /Add a class/);
  await addClassThroughScreen(office, 'Yoga', fullName(club.manager));

  const member = await club.person();
  await bookClassAndCourt(await visit(member), 'Yoga', 'Glass Court');
  expect(await bookingsOf(member)).toHaveLength(2);
});
