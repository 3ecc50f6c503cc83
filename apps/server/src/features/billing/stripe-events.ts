import { id } from '@club/domain/common/schemas';
import { formatMoney } from '@club/domain/format/money';
import { sql } from 'kysely';
import { audit } from '../../core/audit';
import type { Ctx, Tx } from '../../core/context';
import { lockRows } from '../../core/database/lock';
import { transaction } from '../../core/database/transaction';
import { overloaded, Refusal } from '../../core/errors';
import type { Hint, Outflow } from '../../services/payments/stripe-replies';
import { notifyManagers } from '../notifications/public';
import { answerOf, saveCard, stripeOf } from './cards';
import { beginRefund } from './refunds';
import { loadTransactions, settle } from './settle';
import type { TransactionRow } from './tables';

// Neither caller is trusted: the card is fetched from Stripe, and must be that customer's.
export async function saveCustomersCard(
  ctx: Ctx,
  customerId: string | undefined,
  token: string | undefined,
): Promise<void> {
  if (!customerId || !token) return;
  const wallet = await ctx.db
    .selectFrom('paymentMethods')
    .select('memberId')
    .where('gateway', '=', 'stripe')
    .where('customerId', '=', customerId)
    .executeTakeFirst();
  if (wallet)
    await saveCard(ctx, wallet.memberId, token).catch((error) =>
      error instanceof Refusal && error.status < 500 ? undefined : Promise.reject(error),
    );
}

/** The issuer renewed the card, or someone removed it in Stripe's dashboard. */
async function refreshCard(ctx: Ctx, cardId: string): Promise<void> {
  const stripe = stripeOf(ctx);
  if (!stripe) return;
  const card = (await answerOf(ctx, stripe.readCard(cardId))) ?? null;
  await ctx.db.updateTable('paymentMethods').set({ card }).where(sql<boolean>`card ->> 'id' = ${cardId}`).execute();
}

/** Undefined for a charge that the club made outside the app. */
async function lockCharge(tx: Tx, providerId: string): Promise<TransactionRow | undefined> {
  const found = await tx.db
    .selectFrom('transactions')
    .select(['id', 'memberId'])
    .where('providerId', '=', providerId)
    .executeTakeFirst();
  if (!found) return undefined;
  await lockRows(tx, 'members', [found.memberId]);
  return (await loadTransactions(tx, [found.id]))[0];
}

/** Puts a refund made in Stripe's dashboard in the ledger, once, and returns its transaction. */
async function adoptRefund(
  tx: Tx,
  { providerId, chargeProviderId, amountCents }: Outflow,
): Promise<string | undefined> {
  const charge = await lockCharge(tx, chargeProviderId);
  if (!charge) return undefined;
  const known = await tx.db
    .selectFrom('transactions')
    .select('id')
    .where((eb) => eb.and({ refundOf: charge.id, providerId }))
    .executeTakeFirst();
  if (known) return known.id;
  const refundId = await beginRefund(tx, charge, amountCents);
  await tx.db.updateTable('transactions').set({ providerId }).where('id', '=', refundId).execute();
  return refundId;
}

async function reportDispute(tx: Tx, { providerId, chargeProviderId, amountCents }: Outflow): Promise<void> {
  const charge = await lockCharge(tx, chargeProviderId);
  if (!charge) return;
  const summary = `The cardholder disputed ${formatMoney(amountCents)} of ${charge.description} (${providerId})`;
  const entry = { area: 'money', summary, memberId: charge.memberId } as const;
  if (
    await tx.db
      .selectFrom('auditEntries')
      .select('id')
      .where((eb) => eb.and(entry))
      .executeTakeFirst()
  )
    return;
  await audit(tx, [entry]);
  await notifyManagers(tx, {
    topic: 'billing',
    type: 'payment_disputed',
    id: charge.id,
    title: 'A payment was disputed',
    body: `${summary}. Answer it in Stripe’s dashboard.`,
    link: `/transactions/${charge.id}`,
  });
}

// Stripe sends the event again unless we have its outcome, since nothing else would ask about a paid refund.
async function settleNow(ctx: Ctx, transactionId: string | undefined): Promise<void> {
  if (transactionId && !(await settle(ctx, [transactionId]))) throw overloaded();
}

export async function followHint(ctx: Ctx, hint: Hint): Promise<void> {
  switch (hint.about) {
    case 'payment':
      return settleNow(ctx, id.safeParse(hint.transactionId).data);
    case 'new-card':
      return saveCustomersCard(ctx, hint.customerId, hint.token);
    case 'stored-card':
      return refreshCard(ctx, hint.cardId);
    case 'outside-refund':
      return settleNow(ctx, await transaction(ctx, (tx) => adoptRefund(tx, hint)));
    case 'dispute':
      return transaction(ctx, (tx) => reportDispute(tx, hint));
  }
}
