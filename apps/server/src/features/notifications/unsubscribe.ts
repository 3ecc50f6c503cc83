import type { Api } from '../../core/http/api';
import { BUTTON_STYLE, stationery } from '../../services/mail/letter';
import { setPreference } from './preferences';
import { checkUnsubscribeUrl, unsubscribeParams } from './unsubscribe-url';

const URL_PATTERN = '/api/unsubscribe/:id/:topic/:signature';
const HTML = 'text/html; charset=utf-8';

/** RFC 8058: the POST needs no sign-in and never redirects. The GET only asks, because link scanners follow it. */
export function unsubscribeRoutes(api: Api): void {
  api.server.addContentTypeParser(
    ['application/x-www-form-urlencoded', 'multipart/form-data'],
    { parseAs: 'buffer' },
    (_request, _body, done) => done(null),
  );

  api.get(
    URL_PATTERN,
    { summary: 'The page behind an e-mail’s Unsubscribe link', access: 'public', params: unsubscribeParams },
    async (ctx, { params, reply }) => {
      checkUnsubscribeUrl(ctx, params);
      const form = `<form method="post"><button style="${BUTTON_STYLE}">Unsubscribe</button></form>`;
      return reply.type(HTML).send(stationery(ctx.club.name, `Stop ${params.topic} e-mail?`, form));
    },
  );
  api.post(
    URL_PATTERN,
    { summary: 'One-click unsubscribe', access: 'public', params: unsubscribeParams },
    async (ctx, { params, reply }) => {
      checkUnsubscribeUrl(ctx, params);
      await setPreference(ctx, params.id, { topic: params.topic, channel: 'email', enabled: false });
      return reply
        .type(HTML)
        .send(
          stationery(
            ctx.club.name,
            'You are unsubscribed',
            '<p>You can turn it on again in the app, under Account.</p>',
          ),
        );
    },
  );
}
