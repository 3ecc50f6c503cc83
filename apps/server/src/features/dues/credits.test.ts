import { expect, test } from 'vitest';
import { must } from '../../../test/club';
import { turnDuesOn } from '../../../test/family';
import { accountOf, GOOD_CARD, ledgerOf, openPayingClub, payer } from '../../../test/money';

async function openWithCredit(creditCents) {
  const club = await openPayingClub();
  const columns = { membershipType: 'Adult', joinedOn: '2026-01-10', openingBalanceCents: -creditCents };
  const member = await payer(club, GOOD_CARD, columns);
  await turnDuesOn(club);
  async function creditOn(date) {
    club.setTime(`${date}T09:00`);
    await club.catchUp();
    return (await must(member.get('/api/membership'))).creditCents;
  }
  return { club, member, creditOn };
}

test.each([
  ['covers a whole period, then part of the next', 7000, ['3000 paid', '5000 paid']],
  ['never leaves less than a card can be charged', 4980, ['50 paid', '4970 paid', '5000 paid']],
])('an imported credit %s', async (_name, creditCents, ledger) => {
  const { member, creditOn } = await openWithCredit(creditCents);
  expect([await creditOn('2027-03-09'), await creditOn('2027-04-10'), await creditOn('2027-05-10')]).toEqual([
    creditCents,
    0,
    0,
  ]);
  expect([(await ledgerOf(member)).sort(), (await accountOf(member)).balanceCents]).toEqual([ledger.toSorted(), 0]);
});

test('a credit comes back when the dues that it paid are dropped', async () => {
  const { club, member, creditOn } = await openWithCredit(7000);
  const { id } = await must(member.put('/api/membership/request', { kind: 'freeze', effectiveOn: '2027-03-09' }));
  expect(await creditOn('2027-03-10')).toBe(2000);
  await must(club.manager.put(`/api/membership-requests/${id}`, { confirm: true }));
  expect(await creditOn('2027-03-11')).toBe(7000);
});
