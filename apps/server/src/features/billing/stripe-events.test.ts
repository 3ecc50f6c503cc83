import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { errorOf, must } from '../../../test/club';
import { withStripe } from '../../../test/fake-stripe';
import { accountOf, addProgram, buy, ledgerOf } from '../../../test/money';
import { noticeTypes } from '../../../test/steps';
import { updateClub } from '../../core/club/current-club';

async function afterPurchase() {
  const { club, stripe, buyer } = await withStripe();
  const member = await buyer();
  const { id } = await must(buy(member, await addProgram(club)));
  const refund = (amountCents) =>
    club.manager.post(`/api/transactions/${id}/refunds`, { id: randomUUID(), amountCents });
  return { club, stripe, member, refund, payment_intent: stripe.all('pi')[0].id };
}

test('a refund made in Stripe’s dashboard enters the ledger once, and counts against what is left', async () => {
  const { stripe, member, refund, payment_intent } = await afterPurchase();
  const made = stripe.make('re', { payment_intent, amount: 2000, status: 'succeeded', metadata: {} });
  for (const type of ['refund.updated', 'refund.created']) await must(stripe.send(type, made));
  await must(stripe.send('refund.created', { ...made, id: 're_shop', payment_intent: 'pi_shop' }));
  expect([await ledgerOf(member), await errorOf(refund(10_001))]).toEqual([
    ['12000 paid', '-2000 paid'],
    'refund_too_large',
  ]);
  expect(stripe.all('re')).toEqual([made]);
});

test('a failed refund that a manager makes again is not also paid at the desk', async () => {
  const { club, stripe, refund } = await afterPurchase();
  stripe.refundStatus = 'failed';
  const failed = await must(refund(2000));
  stripe.refundStatus = 'succeeded';
  await must(refund(2000));
  expect(await errorOf(club.manager.post(`/api/transactions/${failed.id}/handover`))).toBe('not_owed');
});

test('managers hear of a dispute once', async () => {
  const { club, stripe, payment_intent } = await afterPurchase();
  for (const _repeat of [1, 2])
    await must(stripe.send('charge.dispute.created', { id: 'dp_1', payment_intent, amount: 12_000 }));
  expect(await noticeTypes(club.manager)).toEqual(['payment_disputed']);
});

test('the card on file follows its issuer’s renewal and its removal at Stripe', async () => {
  const { stripe, member } = await afterPurchase();
  const [method] = stripe.all('pm');
  method.card.exp_year = 2040;
  await must(stripe.send('payment_method.automatically_updated', { id: method.id }));
  expect((await accountOf(member)).card.expYear).toBe(2040);
  method.customer = null;
  await must(stripe.send('payment_method.detached', { id: method.id }));
  expect((await accountOf(member)).card).toBeNull();
});

test('an intent that Stripe made and never confirmed is cancelled after an hour, and its place freed', async () => {
  const { club, stripe, buyer } = await withStripe();
  const member = await buyer();
  stripe.trouble = 'lose-reply';
  await must(buy(member, await addProgram(club)));
  stripe.trouble = undefined;
  const intent = Object.assign(stripe.all('pi')[0], { status: 'requires_confirmation' });
  const after = async (minutes) => {
    club.advance(minutes);
    await club.catchUp();
    return [intent.status, ...(await ledgerOf(member))];
  };
  expect(await after(5)).toEqual(['requires_confirmation', '12000 pending']);
  expect(await after(60)).toEqual(['canceled', '12000 failed']);
  expect(await club.rows('select from program_registrations')).toEqual([]);
});

test('saving a card says so when Stripe is down, is limited, and from a demo never reaches Stripe', async () => {
  const { club, stripe } = await withStripe();
  const start = (who) => errorOf(who.post('/api/me/payment-method/setup', {}));
  club.app.log.level = 'silent';
  stripe.trouble = 'down';
  for (let tries = 0; tries < 10; tries++) expect(await start(club.manager)).toBe('gateway_failed');
  expect(await start(club.manager)).toBe('too_many_attempts');
  await updateClub(club.db, { demo: true });
  expect(await start(await club.person())).toBe('no_hosted_form');
});
