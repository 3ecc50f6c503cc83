import { HOUR_MS } from '@club/domain/time/plain-date';
import { plusMinutes } from '@club/domain/time/span';
import type Stripe from 'stripe';
import type { Ctx } from '../../core/context';
import { idempotencyKey, type PaymentGateway, type Settlement } from './payment-gateway';

declare module '../../core/context' {
  interface Services {
    stripe: StripeGateway | undefined;
  }
}

export interface StripeGateway extends PaymentGateway {
  createCustomer(memberId: string): Promise<string>;
  /** The address of a hosted page that saves a card. Its session id is the token. */
  startCardSetup(ctx: Ctx, customerId: string, returnTo: string | undefined): Promise<string>;
  detachCard(cardId: string): Promise<void>;
  /** Throws unless the signature is Stripe's. An event is only a hint of what to fetch again. */
  readWebhook(
    ctx: Ctx,
    body: Buffer,
    signature: string,
  ): Promise<{ transactionId?: string | undefined; cardToken?: string | undefined; customerId?: string | undefined }>;
}

// The app gives up after ten seconds, and the sweep repeats whatever is left unknown.
const TIMEOUT_MS = 8000;
// Stripe's shortest session is 30 minutes. A place is held for this long.
const CHECKOUT_MINUTES = 35;
const CARD_ONLY = { currency: 'usd', allowed_payment_method_types: ['card' as const] };

function fromIntent({ id, status, last_payment_error: error }: Stripe.PaymentIntent): Settlement {
  if (status === 'succeeded') return { status: 'paid', providerId: id };
  // An intent that is found while its request is still running has neither succeeded nor an error yet.
  return status !== 'canceled' && !error
    ? { status: 'pending', providerId: id }
    : { status: 'failed', code: error?.decline_code ?? error?.code ?? 'not_completed' };
}

function fromSession({ id, status, payment_status, payment_intent, url }: Stripe.Checkout.Session): Settlement {
  if (payment_status === 'paid') return { status: 'paid', providerId: String(payment_intent) };
  return status === 'expired'
    ? { status: 'failed', code: 'not_completed' }
    : { status: 'pending', providerId: id, checkoutUrl: url };
}

function fromRefund({ id, status }: Stripe.Refund): Settlement {
  if (status === 'failed' || status === 'canceled') return { status: 'failed', code: 'refund_failed' };
  return { status: status === 'succeeded' ? 'paid' : 'pending', providerId: id };
}

/** Only a decline or a refused request is known not to have moved money. */
function refusedAs(code: string): (error: Stripe.errors.StripeError) => Settlement {
  return (error) => {
    if (error.type === 'StripeCardError') return { status: 'failed', code: error.decline_code || error.code || code };
    if (error.type === 'StripeInvalidRequestError') return { status: 'failed', code };
    throw error;
  };
}

async function withTransaction<Item extends { metadata: Stripe.Metadata | null }>(
  items: AsyncIterable<Item>,
  transactionId: string,
): Promise<Item | undefined> {
  for await (const item of items) if (item.metadata?.transactionId === transactionId) return item;
  return undefined;
}

export function stripeGateway(
  secretKey: string,
  webhookSecret: string,
  options: Stripe.StripeConfig = {},
): StripeGateway {
  let client: Promise<Stripe> | undefined;
  function connect(): Promise<Stripe> {
    client ??= import('stripe').then(
      ({ default: Client }) =>
        new Client(secretKey, { timeout: TIMEOUT_MS, maxNetworkRetries: 0, telemetry: false, ...options }),
    );
    return client;
  }
  const returnUrl = ({ app }: Ctx, query = ''): string => `${app.config.publicUrl}/api/stripe/return${query}`;

  return {
    kind: 'stripe',
    createCustomer: async (memberId) => (await (await connect()).customers.create({ metadata: { memberId } })).id,
    async startCardSetup(ctx, customer, returnTo = '') {
      const back = returnUrl(ctx, `?returnTo=${returnTo}`);
      const session = await (await connect()).checkout.sessions.create({
        mode: 'setup',
        customer,
        ...CARD_ONLY,
        success_url: `${back}&token={CHECKOUT_SESSION_ID}&customer=${customer}`,
        cancel_url: back,
      });
      return session.url ?? back;
    },
    async tokenizeCard(_ctx, token, customerId) {
      const session = await (await connect()).checkout.sessions
        .retrieve(token, { expand: ['setup_intent.payment_method'] })
        .catch((error) => (error.type === 'StripeInvalidRequestError' ? undefined : Promise.reject(error)));
      const intent = session?.setup_intent as Stripe.SetupIntent | null | undefined;
      const method = intent?.payment_method as Stripe.PaymentMethod | null | undefined;
      if (!session || session.customer !== customerId || intent?.status !== 'succeeded' || !method?.card)
        return undefined;
      const { brand, last4, exp_month: expMonth, exp_year: expYear } = method.card;
      return { card: { id: method.id, brand, last4, expMonth, expYear }, enteredAt: new Date(session.created * 1000) };
    },
    detachCard: async (cardId) => void (await (await connect()).paymentMethods.detach(cardId)),
    async charge(ctx, payment) {
      const { id: transactionId, amountCents: amount, description, card } = payment;
      const shared = { customer: payment.customerId ?? undefined, metadata: { transactionId } };
      const once = { idempotencyKey: idempotencyKey(payment) };
      const stripe = await connect();
      if (!payment.hosted) {
        return stripe.paymentIntents
          .create(
            {
              ...shared,
              ...CARD_ONLY,
              amount,
              description,
              payment_method: card?.id,
              confirm: true,
              off_session: true,
            },
            once,
          )
          .then(fromIntent, refusedAs('generic_decline'));
      }
      const item = {
        quantity: 1,
        price_data: { currency: 'usd', unit_amount: amount, product_data: { name: description } },
      };
      const expires_at = Math.floor(plusMinutes(payment.createdAt, CHECKOUT_MINUTES).getTime() / 1000);
      return stripe.checkout.sessions
        .create(
          { ...shared, ...CARD_ONLY, mode: 'payment', line_items: [item], expires_at, success_url: returnUrl(ctx) },
          once,
        )
        .then(fromSession, refusedAs('not_completed'));
    },
    async refund(_ctx, payment, payment_intent) {
      const request = { payment_intent, amount: -payment.amountCents, metadata: { transactionId: payment.id } };
      return (await connect()).refunds
        .create(request, { idempotencyKey: idempotencyKey(payment) })
        .then(fromRefund, refusedAs('refund_failed'));
    },
    // Lists, not search: search lags, so it cannot prove that something was not charged.
    async find(_ctx, { id, providerId, customerId, hosted, createdAt }, payment_intent) {
      const { refunds, checkout, paymentIntents } = await connect();
      if (payment_intent) {
        const refund = await withTransaction(refunds.list({ payment_intent, limit: 100 }), id);
        return refund && fromRefund(refund);
      }
      if (providerId)
        return hosted
          ? fromSession(await checkout.sessions.retrieve(providerId))
          : fromIntent(await paymentIntents.retrieve(providerId));
      const since = {
        customer: customerId ?? undefined,
        created: { gte: Math.floor((createdAt.getTime() - HOUR_MS) / 1000) },
        limit: 100,
      };
      if (hosted)
        return withTransaction(checkout.sessions.list(since), id).then((session) => session && fromSession(session));
      return withTransaction(paymentIntents.list(since), id).then((intent) => intent && fromIntent(intent));
    },
    async readWebhook({ now }, body, signature) {
      const event = (await connect()).webhooks.constructEvent(
        body,
        signature,
        webhookSecret,
        undefined,
        undefined,
        now.getTime(),
      );
      const object = event.data.object as { id: string; mode?: string; customer?: string; metadata?: Stripe.Metadata };
      const savedCard = event.type === 'checkout.session.completed' && object.mode === 'setup';
      return {
        transactionId: object.metadata?.transactionId,
        cardToken: savedCard ? object.id : undefined,
        customerId: object.customer,
      };
    },
  };
}
