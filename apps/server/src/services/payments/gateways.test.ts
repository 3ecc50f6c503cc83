import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { errorOf, must } from '../../../test/club';
import { withStripe } from '../../../test/fake-stripe';
import {
  accountOf,
  addProgram,
  buy,
  DECLINING_CARD,
  GOOD_CARD,
  ledgerOf,
  openPayingClub,
  payer,
} from '../../../test/money';
import { contextOf } from '../../core/club/current-club';
import { loadWallet } from '../../features/billing/cards';
import { testGateway } from './test-gateway';

async function withTestGateway() {
  const club = await openPayingClub();
  return { club, gateway: testGateway, buyer: (decline?) => payer(club, decline ? DECLINING_CARD : GOOD_CARD) };
}

describe.each([
  ['the test gateway', withTestGateway],
  ['Stripe', withStripe],
])('%s', (_name, open) => {
  async function paymentBy(decline?) {
    const { club, gateway, buyer } = await open();
    const ctx = () => contextOf(club.app);
    const { id } = await buyer(decline);
    const { customerId, card } = await loadWallet(await ctx(), id);
    return {
      club,
      gateway,
      ctx,
      payment: {
        id: randomUUID(),
        amountCents: 5000,
        customerId,
        card,
        description: 'Clinic',
        hosted: false,
        createdAt: club.clock.now(),
        providerId: null,
      },
    };
  }

  test('a key replays its answer, refuses other arguments, and is forgotten after a day', async () => {
    const { club, gateway, ctx, payment } = await paymentBy();
    expect(await gateway.find(await ctx(), payment)).toBeUndefined();
    const first = await gateway.charge(await ctx(), payment);
    expect([
      first.status,
      await gateway.charge(await ctx(), payment),
      await gateway.find(await ctx(), payment),
    ]).toEqual(['paid', first, first]);
    await expect(gateway.charge(await ctx(), { ...payment, amountCents: 6000 })).rejects.toThrow();
    club.advance(1440);
    expect((await gateway.charge(await ctx(), payment)).providerId).not.toBe(first.providerId);
  });

  test('a decline carries its code, and is replayed', async () => {
    const { gateway, ctx, payment } = await paymentBy('insufficient_funds');
    for (const _try of [1, 2])
      expect(await gateway.charge(await ctx(), payment)).toEqual({ status: 'failed', code: 'insufficient_funds' });
  });

  test('refunds go in parts until nothing is left', async () => {
    const { gateway, ctx, payment } = await paymentBy();
    const { providerId } = await gateway.charge(await ctx(), payment);
    const statuses = [];
    for (const amountCents of [-2000, -3001, -3000])
      statuses.push(
        (await gateway.refund(await ctx(), { ...payment, id: randomUUID(), amountCents }, providerId)).status,
      );
    expect(statuses).toEqual(['paid', 'failed', 'paid']);
  });
});

test('a card is saved by the return or the webhook, in any order, and only for its own member', async () => {
  const { club, stripe } = await withStripe();
  const [member, other] = await club.people(2);
  const older = await stripe.enterCard(member, undefined, '1111');
  expect(await errorOf(other.put('/api/me/payment-method', { token: older.id }))).toBe('invalid_input');
  expect(await errorOf(stripe.send('checkout.session.completed', older, 'whsec_wrong'))).toBe('bad_signature');
  await must(stripe.send('checkout.session.completed', older));
  club.advance(1);
  const newer = await stripe.enterCard(member, undefined, '2222');
  const { pathname, search } = new URL(newer.success_url.replace('{CHECKOUT_SESSION_ID}', newer.id));
  expect((await club.anonymous.get(pathname + search)).headers.location).toBe('/programs/one');
  for (const session of [newer, older, newer]) await must(stripe.send('checkout.session.completed', session));
  expect([(await accountOf(member)).card.last4, stripe.all('pm').map(({ customer }) => customer)]).toEqual([
    '2222',
    [null, newer.customer],
  ]);
});

test.each([
  ['lose-reply', 2, 'booked', 1],
  ['down', 2, 'booked', 1],
  ['lose-reply', 3000, 'booked', 1],
  ['down', 3000, undefined, 0],
])('Stripe: %s, swept %i minutes later, ends %s with %i charges', async (trouble, minutes, status, charges) => {
  const { club, stripe, buyer } = await withStripe();
  const [member, program] = [await buyer(), await addProgram(club)];
  stripe.trouble = trouble;
  expect((await must(buy(member, program))).status).toBe('pending');
  stripe.trouble = undefined;
  club.advance(minutes);
  await club.catchUp();
  expect([(await must(member.get(`/api/programs/${program.id}`))).mine?.status, stripe.all('pi').length]).toEqual([
    status,
    charges,
  ]);
});

test.each([
  ['paid', 'booked'],
  ['expired', undefined],
])('a card that needs authentication is sent to Stripe’s page; %s there, it is %s', async (outcome, status) => {
  const { club, stripe, buyer } = await withStripe();
  const [member, program] = [await buyer('authentication_required'), await addProgram(club)];
  expect(await errorOf(buy(member, program))).toBe('authentication_required');
  expect(await must(buy(member, program, { hosted: true }))).toMatchObject({
    status: 'pending',
    checkoutUrl: 'https://checkout.example/pay',
  });
  const session = Object.assign(
    stripe.all('cs').at(-1),
    outcome === 'paid' ? { payment_status: 'paid', payment_intent: 'pi_hosted' } : { status: 'expired' },
  );
  for (const _repeat of [1, 2]) await must(stripe.send('checkout.session.completed', session));
  await club.catchUp();
  expect((await must(member.get(`/api/programs/${program.id}`))).mine?.status).toBe(status);
});

test('a refund that settles later and then fails is listed for staff, who repay it in cash once', async () => {
  const { club, stripe, buyer } = await withStripe();
  const member = await buyer();
  const { id } = await must(buy(member, await addProgram(club)));
  stripe.refundStatus = 'pending';
  await must(member.delete(`/api/registrations/${id}`));
  const [refund] = stripe.all('re');
  for (const [status, ledger] of [
    ['succeeded', ['12000 refunded', '-12000 paid']],
    ['failed', ['12000 paid', '-12000 failed']],
  ]) {
    refund.status = status;
    await must(stripe.send('refund.updated', { ...refund, status: 'pending' }));
    expect(await ledgerOf(member)).toEqual(ledger);
  }
  const [problem] = (await must(club.manager.get('/api/billing/problems'))).items;
  await must(club.manager.post(`/api/transactions/${problem.id}/handover`));
  expect(await errorOf(club.manager.post(`/api/transactions/${problem.id}/handover`))).toBe('not_owed');
  expect([await ledgerOf(member), (await must(club.manager.get('/api/billing/problems'))).items]).toEqual([
    ['12000 refunded', '-12000 failed', '-12000 paid'],
    [],
  ]);
});
