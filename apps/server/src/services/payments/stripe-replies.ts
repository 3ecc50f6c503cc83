import type Stripe from 'stripe';
import type { Card, Settlement } from './payment-gateway';

export function fromIntent({ id, status, last_payment_error: error }: Stripe.PaymentIntent): Settlement {
  if (status === 'succeeded') return { status: 'paid', providerId: id };
  // An intent that is found while its request is still running has neither succeeded nor an error yet.
  return status !== 'canceled' && !error
    ? { status: 'pending', providerId: id }
    : { status: 'failed', code: error?.decline_code ?? error?.code ?? 'not_completed' };
}

export function fromSession({ id, status, payment_status, payment_intent, url }: Stripe.Checkout.Session): Settlement {
  if (payment_status === 'paid') return { status: 'paid', providerId: String(payment_intent) };
  return status === 'expired'
    ? { status: 'failed', code: 'not_completed' }
    : { status: 'pending', providerId: id, checkoutUrl: url };
}

export function fromRefund({ id, status }: Stripe.Refund): Settlement {
  if (status === 'failed' || status === 'canceled') return { status: 'failed', code: 'refund_failed' };
  return { status: status === 'succeeded' ? 'paid' : 'pending', providerId: id };
}

/** Only a decline or a refused request is known not to have moved money. */
export function refusedAs(code: string): (error: Stripe.errors.StripeError) => Settlement {
  return (error) => {
    if (error.type === 'StripeCardError') return { status: 'failed', code: error.decline_code || error.code || code };
    if (error.type === 'StripeInvalidRequestError') return { status: 'failed', code };
    throw error;
  };
}

export function fromMethod({ id, card }: Stripe.PaymentMethod): Card | undefined {
  return card && { id, brand: card.brand, last4: card.last4, expMonth: card.exp_month, expYear: card.exp_year };
}

/** Money that left one of our charges without the app having asked. */
export interface Outflow {
  providerId: string;
  chargeProviderId: string;
  amountCents: number;
}

/** Events repeat and come in any order, so one says only what to look at, and never what state it is in. */
export type Hint =
  | { about: 'payment'; transactionId: string | undefined }
  | { about: 'new-card'; customerId: string; token: string }
  | { about: 'stored-card'; cardId: string }
  | ({ about: 'outside-refund' | 'dispute' } & Outflow);

function outflowOf({ id, payment_intent, amount }: Stripe.Refund | Stripe.Dispute): Outflow {
  return { providerId: id, chargeProviderId: String(payment_intent), amountCents: amount };
}

export function fromEvent(event: Stripe.Event): Hint {
  const transactionId = (event.data.object as { metadata?: Stripe.Metadata }).metadata?.transactionId;
  if (event.type === 'checkout.session.completed' && event.data.object.mode === 'setup')
    return { about: 'new-card', customerId: String(event.data.object.customer), token: event.data.object.id };
  if (event.type === 'payment_method.automatically_updated' || event.type === 'payment_method.detached')
    return { about: 'stored-card', cardId: event.data.object.id };
  if (event.type === 'charge.dispute.created') return { about: 'dispute', ...outflowOf(event.data.object) };
  if (event.type.startsWith('refund.') && !transactionId)
    return { about: 'outside-refund', ...outflowOf(event.data.object as Stripe.Refund) };
  return { about: 'payment', transactionId };
}
