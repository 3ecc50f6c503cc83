import {
  codeInput,
  deviceView,
  emailChange,
  passwordChange,
  passwordProof,
  recoveryCodes,
  secondFactorSetup,
  secondFactorView,
} from '@club/domain/accounts/schemas';
import { idParams, ok, pageOf } from '@club/domain/common/schemas';
import { wholeList } from '../../core/database/page';
import { transaction } from '../../core/database/transaction';
import type { Api } from '../../core/http/api';
import { changeOwnEmail, changePassword, listDevices, provePassword, signOutDevice } from './own-account';
import {
  beginSecondFactor,
  confirmSecondFactor,
  describeSecondFactor,
  removeSecondFactor,
  renewRecoveryCodes,
} from './second-factor';
import { endOtherSessions } from './sessions';

export function ownAccountRoutes(api: Api): void {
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
    '/api/me/second-factor/recovery-codes',
    { summary: 'Replace my recovery codes', access: 'signed-in', body: passwordProof, reply: recoveryCodes },
    (call, { body }) => provePassword(call, body.current).then(() => renewRecoveryCodes(call)),
  );
  api.post(
    '/api/me/second-factor/removal',
    { summary: 'Turn it off', access: 'signed-in', body: passwordProof, reply: ok },
    (call, { body }) => provePassword(call, body.current).then(() => removeSecondFactor(call, call.actor.id)),
  );
  api.get(
    '/api/me/sessions',
    { summary: 'My signed-in devices', access: 'signed-in', reply: pageOf(deviceView) },
    async (call) => wholeList(await listDevices(call)),
  );
  api.delete('/api/me/sessions', { summary: 'Sign out all but this one', access: 'signed-in', reply: ok }, (call) =>
    transaction(call, endOtherSessions),
  );
  api.delete(
    '/api/me/sessions/:id',
    { summary: 'Sign one of them out', access: 'signed-in', params: idParams, reply: ok },
    (call, { params }) => signOutDevice(call, params.id),
  );
}
