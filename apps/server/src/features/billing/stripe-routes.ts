import { cardSetupInput } from '@club/domain/billing/schemas';
import { id, line, ok } from '@club/domain/common/schemas';
import { z } from 'zod';
import type { Ctx } from '../../core/context';
import { overloaded, Refusal } from '../../core/errors';
import type { Feature } from '../../core/feature';
import { BUTTON_STYLE, stationery } from '../../services/mail/letter';
import { saveCard } from './cards';
import { settle } from './settle';

const returnQuery = z.object({
  returnTo: z.string().max(200).optional(),
  token: line(300).optional(),
  customer: line(300).optional(),
});

// Neither caller is trusted: the card is fetched from Stripe, and must be that customer's.
async function saveCustomersCard(ctx: Ctx, customerId: string | undefined, token: string | undefined): Promise<void> {
  if (!customerId || !token) return;
  const wallet = await ctx.db
    .selectFrom('paymentMethods')
    .select('memberId')
    .where('gateway', '=', 'stripe')
    .where('customerId', '=', customerId)
    .executeTakeFirst();
  if (wallet)
    await saveCard(ctx, wallet.memberId, token).catch((error) =>
      error instanceof Refusal ? undefined : Promise.reject(error),
    );
}

export const stripeFeature: Feature = {
  name: 'stripe',
  routes(api) {
    // The signature is over the exact bytes.
    api.server.removeContentTypeParser('application/json');
    api.server.addContentTypeParser('application/json', { parseAs: 'buffer' }, (_request, body, done) =>
      done(null, body),
    );

    api.post(
      '/api/stripe/webhook',
      { summary: 'Stripe’s signed events, which may repeat or come in any order', access: 'public', reply: ok },
      async (ctx, { request }) => {
        const hint = await ctx.app.services.stripe
          ?.readWebhook(ctx, request.body as Buffer, String(request.headers['stripe-signature']))
          .catch(() => undefined);
        if (!hint) throw new Refusal(400, 'bad_signature', 'This event is not signed by Stripe.');
        await saveCustomersCard(ctx, hint.customerId, hint.cardToken);
        const transactionId = id.safeParse(hint.transactionId).data;
        // Stripe sends the event again unless we have its outcome, since nothing else would ask about a paid refund.
        if (transactionId && !(await settle(ctx, [transactionId]))) throw overloaded();
      },
    );
    api.get(
      '/api/stripe/return',
      { summary: 'Where Stripe’s pages send the member afterwards', access: 'public', query: returnQuery },
      async (ctx, { query, reply }) => {
        await saveCustomersCard(ctx, query.customer, query.token);
        const { returnTo } = cardSetupInput.safeParse(query).data ?? {};
        if (returnTo) return reply.redirect(returnTo);
        const links = `<p><a href="clubportal://" style="${BUTTON_STYLE}">Open the phone app</a></p><p><a href="/account/billing">Continue in this browser</a></p>`;
        return reply.type('text/html; charset=utf-8').send(stationery(ctx.club.name, 'Back to the club', links));
      },
    );
  },
};
