import { plusMinutes } from '@club/domain/time/span';
import type Stripe from 'stripe';
import type { Payment, Settlement } from './payment-gateway';
import { fromIntent, fromRefund, fromSession } from './stripe-replies';

// Longer than any request runs, or than our clock and Stripe's can differ.
const MARGIN_MINUTES = 60;

async function withTransaction<Item extends { metadata: Stripe.Metadata | null }>(
  items: AsyncIterable<Item>,
  transactionId: string,
): Promise<Item | undefined> {
  for await (const item of items) if (item.metadata?.transactionId === transactionId) return item;
  return undefined;
}

/** Lists, not search: search lags, so it cannot prove that something was not charged. */
export async function findAtStripe(
  { refunds, checkout: { sessions }, paymentIntents }: Stripe,
  now: Date,
  { id, providerId, customerId, hosted, createdAt }: Payment & { providerId: string | null },
  payment_intent: string | undefined,
): Promise<Settlement | undefined> {
  if (payment_intent) {
    const refund = await (providerId
      ? refunds.retrieve(providerId)
      : withTransaction(refunds.list({ payment_intent, limit: 100 }), id));
    return refund && fromRefund(refund);
  }
  const since = {
    customer: customerId ?? undefined,
    created: { gte: Math.floor(plusMinutes(createdAt, -MARGIN_MINUTES).getTime() / 1000) },
    limit: 100,
  };
  if (hosted) {
    const session = await (providerId ? sessions.retrieve(providerId) : withTransaction(sessions.list(since), id));
    return session && fromSession(session);
  }
  const intent = await (providerId
    ? paymentIntents.retrieve(providerId)
    : withTransaction(paymentIntents.list(since), id));
  if (!intent) return undefined;
  // A server error can leave an intent made and never confirmed, which would hold its place for ever.
  const stuck =
    fromIntent(intent).status === 'pending' &&
    intent.status !== 'processing' &&
    now > plusMinutes(createdAt, MARGIN_MINUTES);
  return fromIntent(stuck ? await paymentIntents.cancel(intent.id) : intent);
}
