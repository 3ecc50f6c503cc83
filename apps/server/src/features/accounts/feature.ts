import {
  activationInput,
  activationLink,
  activationRequest,
  activationView,
  codeInput,
  deviceView,
  emailChange,
  linkToken,
  passwordChange,
  passwordProof,
  recoveryCodes,
  resetInput,
  resetRequest,
  secondFactorSetup,
  secondFactorView,
  sessionView,
  signInInput,
} from '@club/domain/accounts/schemas';
import { idParams, ok, pageOf } from '@club/domain/common/schemas';
import { clearSessionCookie } from '../../core/auth/session-cookie';
import { wholeList } from '../../core/database/page';
import { transaction } from '../../core/database/transaction';
import type { Feature } from '../../core/feature';
import type { Api } from '../../core/http/api';
import { activate, describeActivation, issueActivation } from './activation';
import { sendAccountMail } from './logins';
import { changeOwnEmail, changePassword, listDevices, provePassword, signOutDevice } from './own-account';
import { resetJob, resetPassword, sendResetLink } from './password-reset';
import {
  beginSecondFactor,
  confirmSecondFactor,
  describeSecondFactor,
  removeSecondFactor,
  resetSignIn,
} from './second-factor';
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

function ownAccountRoutes(api: Api): void {
  api.put(
    '/api/me/password',
    {
      summary: 'Change my password, and sign my other devices out',
      access: 'signed-in',
      body: passwordChange,
      reply: ok,
    },
    (call, { body }) => changePassword(call, body),
  );
  api.put(
    '/api/me/email',
    { summary: 'Change the address that I sign in with', access: 'signed-in', body: emailChange, reply: ok },
    (call, { body }) => changeOwnEmail(call, body),
  );
  api.get(
    '/api/me/second-factor',
    { summary: 'Whether my two-step sign-in is on', access: 'signed-in', reply: secondFactorView },
    describeSecondFactor,
  );
  api.post(
    '/api/me/second-factor',
    {
      summary: 'Get a secret for an authenticator app',
      access: 'signed-in',
      body: passwordProof,
      reply: secondFactorSetup,
    },
    (call, { body }) => beginSecondFactor(call, body.current),
  );
  api.put(
    '/api/me/second-factor',
    {
      summary: 'Turn it on with a code, and get the recovery codes',
      access: 'signed-in',
      body: codeInput,
      reply: recoveryCodes,
    },
    (call, { body }) => confirmSecondFactor(call, body.code),
  );
  api.post(
    '/api/me/second-factor/removal',
    { summary: 'Turn it off', access: 'signed-in', body: passwordProof, reply: ok },
    (call, { body }) => provePassword(call, body.current).then(() => removeSecondFactor(call, call.actor.id)),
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
  api.get(
    '/api/me/sessions',
    { summary: 'My signed-in devices', access: 'signed-in', reply: pageOf(deviceView) },
    async (call) => wholeList(await listDevices(call)),
  );
  api.delete(
    '/api/me/sessions/:id',
    { summary: 'Sign one of them out', access: 'signed-in', params: idParams, reply: ok },
    (call, { params }) => signOutDevice(call, params.id),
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
