import {
  activationInput,
  activationLink,
  activationRequest,
  activationView,
  linkToken,
  resetInput,
  resetRequest,
  sessionView,
  signInInput,
} from '@club/domain/accounts/schemas';
import { idParams, ok } from '@club/domain/common/schemas';
import { clearSessionCookie } from '../../core/auth/session-cookie';
import { transaction } from '../../core/database/transaction';
import type { Feature } from '../../core/feature';
import type { Api } from '../../core/http/api';
import { activate, describeActivation, issueActivation } from './activation';
import { sendAccountMail } from './logins';
import { resetJob, resetPassword, sendResetLink } from './password-reset';
import { endSessions, forgetExpired, handOverSession, signIn } from './sessions';

function routes(api: Api): void {
  api.post(
    '/api/sessions',
    { summary: 'Sign in', access: 'public', body: signInInput, reply: sessionView },
    async (ctx, { body, request, reply }) => handOverSession(ctx, reply, await signIn(ctx, body, request.ip)),
  );
  api.delete(
    '/api/sessions/current',
    { summary: 'Sign out', access: 'signed-in', reply: ok },
    async (call, { reply }) => {
      await transaction(call, (tx) => endSessions(tx, call.actor.id, call.actor.sessionId));
      clearSessionCookie(call.app.config, reply);
    },
  );

  api.post(
    '/api/members/:id/activation',
    {
      summary: 'Make an activation link, and e-mail it if asked',
      access: 'staff',
      params: idParams,
      body: activationRequest,
      reply: activationLink,
    },
    (call, { params, body }) => issueActivation(call, params.id, body?.send),
  );
  api.get(
    '/api/activations',
    { summary: 'Whose activation link this is', access: 'public', query: linkToken, reply: activationView },
    (ctx, { query }) => describeActivation(ctx, query.token),
  );
  api.post(
    '/api/activations',
    { summary: 'Choose a password and sign in', access: 'public', body: activationInput, reply: sessionView },
    async (ctx, { body, reply }) => handOverSession(ctx, reply, await activate(ctx, body)),
  );

  api.post(
    '/api/password-resets',
    { summary: 'Ask for a reset link', access: 'public', body: resetRequest, reply: ok },
    (ctx, { body }) => transaction(ctx, (tx) => resetJob.queue(tx, body)),
  );
  api.put(
    '/api/password',
    { summary: 'Choose a new password with a reset link', access: 'public', body: resetInput, reply: ok },
    (ctx, { body }) => resetPassword(ctx, body),
  );
}

export const accountsFeature: Feature = {
  name: 'accounts',
  routes,
  jobs: [sendAccountMail, sendResetLink],
  daily: { forgetExpired },
};
