import { plusMinutes } from '@club/domain/time/span';
import type Stripe from 'stripe';
import type { Ctx } from '../../core/context';
import { type Card, idempotencyKey, type PaymentGateway } from './payment-gateway';
import { findAtStripe } from './stripe-find';
import { fromEvent, fromIntent, fromMethod, fromRefund, fromSession, type Hint, refusedAs } from './stripe-replies';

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
  /** The card as it is now, or undefined if it can no longer be charged. */
  readCard(cardId: string): Promise<Card | undefined>;
  /** Throws unless the signature is Stripe's. */
  readWebhook(ctx: Ctx, body: Buffer, signature: string): Promise<Hint>;
}

// The app gives up after ten seconds, and the sweep repeats whatever is left unknown.
const TIMEOUT_MS = 8000;
// Stripe's shortest session is 30 minutes. A place is held for this long.
const CHECKOUT_MINUTES = 35;
const CARD_ONLY = { currency: 'usd', allowed_payment_method_types: ['card' as const] };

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
        client_reference_id: ctx.actor?.id,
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
      const card = method && fromMethod(method);
      if (!session || session.customer !== customerId || intent?.status !== 'succeeded' || !card) return undefined;
      return { card, enteredAt: new Date(session.created * 1000) };
    },
    async readCard(cardId) {
      const method = await (await connect()).paymentMethods.retrieve(cardId);
      return method.customer ? fromMethod(method) : undefined;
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
          {
            ...shared,
            ...CARD_ONLY,
            mode: 'payment',
            line_items: [item],
            expires_at,
            success_url: returnUrl(ctx),
            cancel_url: returnUrl(ctx),
          },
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
    find: async (ctx, payment, chargeId) => findAtStripe(await connect(), ctx.now, payment, chargeId),
    async readWebhook({ now }, body, signature) {
      const event = (await connect()).webhooks.constructEvent(
        body,
        signature,
        webhookSecret,
        undefined,
        undefined,
        now.getTime(),
      );
      return fromEvent(event);
    },
  };
}
