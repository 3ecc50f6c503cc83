import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { must, openClub } from './club';

export const GOOD_CARD = '4242 4242 4242 4242';
export const DECLINING_CARD = '4000 0000 0000 9995';

export async function openPayingClub(options = {}) {
  const club = await openClub(options);
  await club.settings({ testPayments: true });
  return club;
}

export async function giveCard(who, number = GOOD_CARD) {
  await must(
    who.put(
      '/api/me/payment-method',
      await must(who.post('/api/test-gateway/tokens', { number, expMonth: 12, expYear: 2035, cvc: '123' })),
    ),
  );
  return who;
}

export const payer = async (club, number = GOOD_CARD, columns = {}) =>
  giveCard(await club.person('member', columns), number);

export function addProgram(club, details = {}) {
  return must(
    club.manager.post('/api/programs', {
      kind: 'league',
      title: 'League',
      description: '',
      startsAt: '2027-03-20T18:00',
      endsAt: '2027-05-20T21:00',
      priceCents: 12_000,
      capacity: 10,
      ...details,
    }),
  );
}

export const buy = (who, { id, priceCents }, more = {}) =>
  who.post(`/api/programs/${id}/registrations`, { id: randomUUID(), priceCents, ...more });
export const ledgerOf = async (who) =>
  (await must(who.get('/api/me/transactions'))).items
    .reverse()
    .map(({ amountCents, status }) => `${amountCents} ${status}`);
export const accountOf = (who) => must(who.get('/api/billing'));

/** Our books and the test gateway's agree to the cent, and a place is taken exactly when it is paid for. */
export async function expectBooksToAgree(club) {
  const ours = `select id, amount_cents from transactions where method = 'test' and status in ('paid', 'refunded')`;
  const theirs = 'select transaction_id, amount_cents from test_gateway_payments where decline_code is null';
  expect(await club.rows(`(${ours} except all ${theirs}) union all (${theirs} except all ${ours})`)).toEqual([]);
  expect(await club.rows(`select from transactions where status = 'pending' and method = 'test'`)).toEqual([]);
  expect(
    await club.rows(`select t.id from transactions t left join program_registrations r using (id)
    where kind = 'program' and (t.status <> 'failed') <> (coalesce(r.status, 'held') <> 'held')`),
  ).toEqual([]);
}
