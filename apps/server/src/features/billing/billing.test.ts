import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { must } from '../../../test/club';
import { accountOf, ledgerOf, openPayingClub, payer } from '../../../test/money';
import { addCourt, reserve } from '../../../test/steps';

test('a late court fee is shown, spared for ten minutes, charged once, and after a refund nothing is owed', async () => {
  const club = await openPayingClub();
  await club.settings({ courtLateFeeCents: 1000 });
  const [member, court] = [await payer(club), await addCourt(club)];
  async function cancelAfter(minutes, who = member, query = '') {
    const path = `/api/court-reservations/${(await must(reserve(member, court, '2027-03-08T15:00'))).id}`;
    club.advance(minutes);
    const { lateFeeCents } = await must(member.get(path));
    for (const _repeat of [1, 2]) await must(who.delete(path + query)).then(club.catchUp);
    return lateFeeCents;
  }
  expect([
    await cancelAfter(10),
    await cancelAfter(11, club.manager, '?waiveFee=true'),
    await cancelAfter(11),
    await ledgerOf(member),
  ]).toEqual([0, 1000, 1000, ['1000 paid']]);

  const [{ id }] = (await must(member.get('/api/me/transactions'))).items;
  expect(await must(club.anonymous.get((await must(member.get(`/api/transactions/${id}`))).receiptUrl))).toMatch(
    /Receipt \d+.*\$10\.00/s,
  );
  await must(club.manager.post(`/api/transactions/${id}/refunds`, { id: randomUUID(), amountCents: 1000 }));
  club.advance(10 * 1440);
  await club.catchUp();
  expect([(await accountOf(member)).balanceCents, await ledgerOf(member)]).toEqual([
    0,
    ['1000 refunded', '-1000 paid'],
  ]);
});

test('a bill is paid once, however many devices tap Pay now, and a waived one cannot be paid', async () => {
  const club = await openPayingClub();
  const member = await payer(club);
  const [owed, waived] = [randomUUID(), randomUUID()];
  for (const id of [owed, owed, waived])
    await must(club.manager.post(`/api/members/${member.id}/fees`, { id, description: 'Restring', amountCents: 2800 }));
  await must(club.manager.delete(`/api/bills/${waived}`));
  const replies = await Promise.all(
    [owed, owed, owed, waived].map((bill) => member.post(`/api/bills/${bill}/payments`, { id: randomUUID() })),
  );
  expect([
    replies.filter(({ status }) => status === 200).length,
    await ledgerOf(member),
    (await accountOf(member)).bills,
  ]).toEqual([1, ['2800 paid'], []]);
});
