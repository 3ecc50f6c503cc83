import { expect, test } from 'vitest';
import { errorOf, must } from '../../../test/club';
import { addFamily, turnDuesOn } from '../../../test/family';
import { openPayingClub } from '../../../test/money';
import { itemsAt } from '../../../test/training';

const APRIL = { kind: 'freeze', effectiveOn: '2027-04-01', until: '2027-05-01' };

async function openFamilyClub() {
  const club = await openPayingClub();
  const family = await addFamily(club);
  for (const { id } of Object.values(family))
    await must(club.manager.patch(`/api/members/${id}`, { membershipType: 'Family', joinedOn: '2026-01-15' }));
  await turnDuesOn(club, { name: 'Family', priceCents: 16_900, perHousehold: true });
  return {
    ...family,
    club,
    async confirm(who, request) {
      const { id } = await must(who.put('/api/membership/request', request));
      return (await must(club.manager.put(`/api/membership-requests/${id}`, { confirm: true }))).impact.warnings;
    },
    async statusesOn(date) {
      club.setTime(`${date}T09:00`);
      await club.catchUp();
      return (await itemsAt(family.parent, '/api/household')).map(({ status }) => status);
    },
    billed: async () => (await club.rows('select period_on from bills order by 1')).map(({ periodOn }) => periodOn),
  };
}

test('when one person on a household plan freezes, the household’s dues go on, and staff are told so', async () => {
  const { club, parent, partner, confirm, statusesOn, billed } = await openFamilyClub();
  const goOn = 'The household’s Family dues go on in full, for Member and Sam.';
  expect(await confirm(partner, APRIL)).toEqual([goOn]);
  const preview = await must(club.manager.patch(`/api/members/${parent.id}?preview=true`, { status: 'frozen' }));
  expect([preview.impact.warnings, await statusesOn('2027-04-15'), await billed()]).toEqual([
    [goOn],
    ['active', 'frozen', 'active'],
    ['2027-03-15', '2027-04-15'],
  ]);
});

test('the payer’s freeze covers everyone on the plan, and its period is not billed', async () => {
  const { parent, confirm, statusesOn, billed } = await openFamilyClub();
  expect(await confirm(parent, APRIL)).toContain('Family dues from Apr 15, 2027 to May 15, 2027, $169.00: not billed.');
  expect(await statusesOn('2027-04-15')).toEqual(['frozen', 'frozen', 'frozen']);
  expect(await errorOf(parent.put('/api/membership/request', { kind: 'freeze', effectiveOn: '2027-06-01' }))).toBe(
    'already_frozen',
  );
  expect([await statusesOn('2027-05-15'), await billed()]).toEqual([
    ['active', 'active', 'active'],
    ['2027-03-15', '2027-05-15'],
  ]);
});

test('the payer’s cancellation ends the plan for everyone', async () => {
  const { parent, confirm, statusesOn, billed } = await openFamilyClub();
  await confirm(parent, { kind: 'cancel', effectiveOn: '2027-04-14' });
  expect([await statusesOn('2027-04-15'), await billed()]).toEqual([['expired', 'expired', 'expired'], ['2027-03-15']]);
});
