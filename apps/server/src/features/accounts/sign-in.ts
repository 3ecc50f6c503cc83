import type { signInInput } from '@club/domain/accounts/schemas';
import type { z } from 'zod';
import { newToken } from '../../core/auth/tokens';
import { type Ctx, perApp } from '../../core/context';
import { lockRows } from '../../core/database/lock';
import { transaction } from '../../core/database/transaction';
import { Refusal } from '../../core/errors';
import { createGate } from '../../core/gate';
import { hashPassword, isPassword } from './passwords';
import { checkSecondFactor } from './second-factor';
import { startSession } from './sessions';
import { countAttempt, forgetAttempts } from './throttle';

type Input = z.infer<typeof signInInput>;

// Each check takes a thread and 19 MiB. Those who wait are not yet counted as failures, so a crowd locks nobody out.
const AT_A_TIME = 8;
const gateOf = perApp(() => createGate(AT_A_TIME));

// Checked in place of a missing account's hash, so that an unknown address takes as long as a wrong password.
let decoyHash: Promise<string> | undefined;

async function attempt(ctx: Ctx, { email, password, code }: Input, address: string): Promise<string> {
  await countAttempt(ctx, email, address);
  const findLogin = ({ db }: Ctx) => db.selectFrom('logins').selectAll().where('email', '=', email).executeTakeFirst();
  const login = await findLogin(ctx);
  decoyHash ??= hashPassword(newToken());
  const refusal = new Refusal(
    401,
    'sign_in_failed',
    'That e-mail and password do not match. New here? Ask the front desk to activate your membership.',
  );
  if (!(await isPassword(login?.passwordHash ?? (await decoyHash), password)) || !login) throw refusal;
  const { memberId } = login;
  // Only someone with the password gets this far, so codes are counted by member, from whatever address they come.
  if (code) await countAttempt(ctx, memberId, memberId);
  return transaction(ctx, async (tx) => {
    // A reset that finished while the hash was being checked must not be outlived by this session.
    await lockRows(tx, 'members', [memberId]);
    if ((await findLogin(tx))?.passwordHash !== login.passwordHash) throw refusal;
    await checkSecondFactor(tx, memberId, code);
    await forgetAttempts(tx, email, address);
    if (code) await forgetAttempts(tx, memberId);
    return startSession(tx, memberId);
  });
}

export function signIn(ctx: Ctx, input: Input, address: string): Promise<string> {
  return gateOf(ctx.app)(() => attempt(ctx, input, address));
}
