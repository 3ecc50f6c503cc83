import { guardianIdOn, paidForBy } from '../../core/auth/family';
import { today } from '../../core/club/current-club';
import type { Call, Ctx } from '../../core/context';
import { lockRows } from '../../core/database/lock';
import { anyOf } from '../../core/database/rows';
import type { Tables } from '../../core/database/tables';
import { transaction } from '../../core/database/transaction';
import { conflict, invalid, Refusal } from '../../core/errors';
import { hourlyLimit } from '../../core/hourly-limit';
import { publish } from '../../core/live/publish';
import type { PaymentGateway } from '../../services/payments/payment-gateway';
import type { StripeGateway } from '../../services/payments/stripe';
import { testGateway } from '../../services/payments/test-gateway';

// Thieves try stolen numbers on any form that will check them.
const countCardSetup = hourlyLimit(10);

// The demo's invented members never reach a real gateway.
export const stripeOf = ({ app, club }: Ctx): StripeGateway | undefined =>
  club.demo ? undefined : app.services.stripe;

/** Stripe if it is configured; otherwise the test gateway, but only where a manager has turned it on. */
export function activeGateway(ctx: Ctx): PaymentGateway | undefined {
  return stripeOf(ctx) ?? (ctx.club.settings.testPayments ? testGateway : undefined);
}

/** For a call that moves no money, and so can simply be made again. */
export function answerOf<Answer>({ app }: Ctx, call: Promise<Answer>): Promise<Answer> {
  return call.catch((err) => {
    app.log.error({ err }, 'the card gateway failed');
    throw new Refusal(502, 'gateway_failed', 'The card service did not answer. Try again in a moment.');
  });
}

export function requireGateway(ctx: Ctx): PaymentGateway {
  const gateway = activeGateway(ctx);
  if (!gateway) throw conflict('pay_at_desk', 'Pay at the desk: this club does not take cards in the app.');
  return gateway;
}

/** What these members have on file with the active gateway, by member. */
async function loadWallets(ctx: Ctx, memberIds: string[]): Promise<Map<string, Tables['paymentMethods']>> {
  const kind = activeGateway(ctx)?.kind;
  const rows = kind
    ? await ctx.db
        .selectFrom('paymentMethods')
        .selectAll()
        .where('memberId', '=', anyOf(memberIds))
        .where('gateway', '=', kind)
        .execute()
    : [];
  return new Map(rows.map((row) => [row.memberId, row]));
}

export async function loadWallet(ctx: Ctx, memberId: string): Promise<Tables['paymentMethods'] | undefined> {
  return (await loadWallets(ctx, [memberId])).get(memberId);
}

async function storeWallet({ db }: Ctx, wallet: Tables['paymentMethods']): Promise<void> {
  await db
    .insertInto('paymentMethods')
    .values(wallet)
    .onConflict((existing) => existing.column('memberId').doUpdateSet(wallet))
    .execute();
}

export async function startCardSetup(call: Call, returnTo: string | undefined): Promise<{ url: string }> {
  const stripe = stripeOf(call);
  if (!stripe) throw conflict('no_hosted_form', 'This club does not save cards with Stripe.');
  const memberId = call.actor.id;
  countCardSetup(call, memberId);
  const made =
    (await loadWallet(call, memberId))?.customerId ?? (await answerOf(call, stripe.createCustomer(memberId)));
  const customerId = await transaction(call, async (tx) => {
    await lockRows(tx, 'members', [memberId]);
    const wallet = await loadWallet(tx, memberId);
    if (!wallet) await storeWallet(tx, { memberId, gateway: 'stripe', customerId: made, card: null, enteredAt: null });
    return wallet?.customerId ?? made;
  });
  return { url: await answerOf(call, stripe.startCardSetup(call, customerId, returnTo)) };
}

/** Safe to repeat, and in any order. Whatever failed on the old card is tried on the new one. */
export async function saveCard(ctx: Ctx, memberId: string, token: string): Promise<void> {
  const gateway = requireGateway(ctx);
  const customerId = (await loadWallet(ctx, memberId))?.customerId;
  const saved = await answerOf(ctx, gateway.tokenizeCard(ctx, token, customerId));
  if (!saved) throw invalid('token', 'This card was not saved. Try again.');
  const replaced = await transaction(ctx, async (tx) => {
    await lockRows(tx, 'members', [memberId]);
    const current = await loadWallet(tx, memberId);
    if (current?.card?.id === saved.card.id || (current?.enteredAt && current.enteredAt > saved.enteredAt))
      return undefined;
    await storeWallet(tx, { memberId, gateway: gateway.kind, customerId: customerId ?? memberId, ...saved });
    await tx.db
      .updateTable('bills')
      .set({ chargeOn: today(tx) })
      .where('memberId', '=', anyOf([...(await paidForBy(tx, memberId)).keys()]))
      .where('status', '=', 'open')
      .where('failedOn', 'is not', null)
      .execute();
    await publish(tx, ['/api/billing'], [memberId]);
    return current?.card;
  });
  if (replaced) await detachCard(ctx, replaced.id);
}

/** Detaching cannot be undone, so it comes last, and a failure only leaves an unused card at Stripe. */
export async function detachCard(ctx: Ctx, cardId: string): Promise<void> {
  await stripeOf(ctx)
    ?.detachCard(cardId)
    .catch((err) => ctx.app.log.warn({ err }, 'an old card was not detached'));
}

/** The card that each of these members is charged on: for a dependant, their household's payer's. */
export async function loadPayingWallets(
  ctx: Ctx,
  memberIds: string[],
): Promise<Map<string, Tables['paymentMethods'] | undefined>> {
  const members = await ctx.db
    .selectFrom('members')
    .select(['id', guardianIdOn(today(ctx)).as('payerId')])
    .where('id', '=', anyOf(memberIds))
    .execute();
  const wallets = await loadWallets(
    ctx,
    members.map(({ id, payerId }) => payerId ?? id),
  );
  return new Map(members.map(({ id, payerId }) => [id, wallets.get(payerId ?? id)]));
}
