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
import { ownAccountRoutes } from './own-account-routes';
import { askForReset, resetPassword, sendResetLink } from './password-reset';
import { resetSignIn } from './second-factor';
import { endSessions, forgetExpired, handOverSession } from './sessions';
import { signIn } from './sign-in';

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
  api.delete(
    '/api/members/:id/sessions',
    {
      summary: 'Sign someone out everywhere, and turn off their two-step sign-in',
      access: 'manager',
      params: idParams,
      reply: ok,
    },
    (call, { params }) => resetSignIn(call, params.id),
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
    (ctx, { body, request }) => askForReset(ctx, body.email, request.ip),
  );
  api.put(
    '/api/password',
    { summary: 'Choose a new password with a reset link', access: 'public', body: resetInput, reply: ok },
    (ctx, { body }) => resetPassword(ctx, body),
  );
}

export const accountsFeature: Feature = {
  name: 'accounts',
  routes(api) {
    routes(api);
    ownAccountRoutes(api);
  },
  jobs: [sendAccountMail, sendResetLink],
  daily: { forgetExpired },
};
