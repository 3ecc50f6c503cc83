import { randomUUID } from 'node:crypto';
import { makeCode, windowAt } from '@club/domain/check-in/card-code';
import { expect, test } from 'vitest';
import { errorOf, must } from '../../../test/club';
import { addFamily } from '../../../test/family';
import {
  accountOf,
  addProgram,
  buy,
  DECLINING_CARD,
  expectBooksToAgree,
  giveCard,
  ledgerOf,
  openPayingClub,
} from '../../../test/money';
import { addClass, noticesOf, register } from '../../../test/steps';
import { itemsAt } from '../../../test/training';

test('either adult buys for the child, and the payer is charged, told and shown the payment', async () => {
  const club = await openPayingClub();
  const { parent, partner, child } = await addFamily(club);
  await must(buy(partner, await addProgram(club), { memberId: child.id }));
  expect([await itemsAt(parent, '/api/me/transactions'), await ledgerOf(partner)]).toMatchObject([
    [{ description: 'League (Sam)', status: 'paid', card: { last4: '4242' } }],
    [],
  ]);
  expect((await noticesOf(parent)).map(({ title }) => title)).toEqual([
    'For Sam: You’re registered',
    'For Sam: Your receipt',
  ]);
  await expectBooksToAgree(club);
});

test('a child’s failed fee is owed by the payer, and is retried on the payer’s new card', async () => {
  const club = await openPayingClub();
  const { parent, child } = await addFamily(club, DECLINING_CARD);
  const fee = { id: randomUUID(), description: 'Strings', amountCents: 900 };
  await must(club.manager.post(`/api/members/${child.id}/fees`, fee));
  expect([
    await errorOf(parent.post(`/api/bills/${fee.id}/payments`, { id: randomUUID() })),
    (await accountOf(parent)).balanceCents,
  ]).toEqual(['card_declined', 900]);
  await giveCard(parent);
  await club.catchUp();
  expect(await ledgerOf(parent)).toEqual(['900 failed', '900 paid']);
});

test('adults act for dependants only, and a child’s card on their phone ends on the 18th birthday', async () => {
  const club = await openPayingClub();
  const { parent, partner, child } = await addFamily(club);
  const session = await addClass(club);
  await must(register(parent, session, { memberId: child.id }));
  for (const refused of [
    register(parent, session, { memberId: partner.id }),
    register(child, session, { memberId: parent.id }),
    parent.get(`/api/coaching/${child.id}`),
    club.manager.get(`/api/me/card?memberId=${child.id}`),
  ])
    expect(await errorOf(refused)).toBe('forbidden');
  const { key, device } = await must(parent.get(`/api/me/card?memberId=${child.id}`));
  async function scanAt(time) {
    club.setTime(time);
    const code = makeCode(key, {
      memberNumber: child.memberNumber,
      device,
      window: windowAt(club.clock.now().getTime()),
      offline: false,
    });
    return (await must(club.manager.post('/api/check-ins', { code }))).result;
  }
  expect([await scanAt('2027-03-09T23:59'), await scanAt('2027-03-10T00:00')]).toEqual(['allowed', 'denied']);
});

test('when the payer leaves, another adult pays, and never a child', async () => {
  const club = await openPayingClub();
  const { parent, partner, child } = await addFamily(club);
  expect(await errorOf(club.manager.put(`/api/members/${child.id}/household`, { place: 'payer' }))).toBe('under_age');
  await must(club.manager.delete(`/api/members/${parent.id}/household`));
  expect(await itemsAt(child, '/api/household')).toMatchObject([
    { id: partner.id, payer: true },
    { id: child.id, dependant: true },
  ]);
});
