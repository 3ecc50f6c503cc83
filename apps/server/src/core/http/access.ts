import { type Audience, belongsTo } from '@club/domain/members/roles';
import type { FastifyRequest } from 'fastify';
import { callByToken } from '../auth/callers';
import { callByMediaUrl } from '../auth/media-url';
import { tokenOf } from '../auth/session-cookie';
import { contextOf } from '../club/current-club';
import type { App, Ctx } from '../context';
import { forbidden, Refusal } from '../errors';

export type Access = 'public' | 'signed-url' | Audience;

export async function admit(app: App, access: Access, request: FastifyRequest): Promise<Ctx> {
  if (access === 'public') return contextOf(app);
  const token = access === 'signed-url' ? undefined : tokenOf(app.config, request);
  const call =
    access === 'signed-url' ? await callByMediaUrl(app, request.url) : token && (await callByToken(app, token));
  if (!call) throw new Refusal(401, 'signed_out', 'Sign in to continue.');
  if (access === 'signed-url' || belongsTo(access, call.actor)) return call;
  throw call.actor.heldBack
    ? new Refusal(403, 'second_factor_required', 'Turn on two-step sign-in first, under Account.')
    : forbidden();
}
