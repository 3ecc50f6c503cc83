import { cardSetupInput } from '@club/domain/billing/schemas';
import { line, ok } from '@club/domain/common/schemas';
import { z } from 'zod';
import { Refusal } from '../../core/errors';
import type { Feature } from '../../core/feature';
import { BUTTON_STYLE, stationery } from '../../services/mail/letter';
import { followHint, saveCustomersCard } from './stripe-events';

const returnQuery = z.object({
  returnTo: z.string().max(200).optional(),
  token: line(300).optional(),
  customer: line(300).optional(),
});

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
        await followHint(ctx, hint);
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
