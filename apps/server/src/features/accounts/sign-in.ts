import type { signInInput } from '@club/domain/accounts/schemas';
import type { z } from 'zod';
import { newToken } from '../../core/auth/tokens';
import type { Ctx } from '../../core/context';
import { lockRows } from '../../core/database/lock';
import { transaction } from '../../core/database/transaction';
import { Refusal } from '../../core/errors';
import { hashPassword, isPassword } from './passwords';
import { checkSecondFactor } from './second-factor';
import { startSession } from './sessions';
import { countAttempt, forgetAttempts } from './throttle';

// Checked in place of a missing account's hash, so that an unknown address takes as long as a wrong password.
let decoyHash: Promise<string> | undefined;

export async function signIn(
  ctx: Ctx,
  { email, password, code }: z.infer<typeof signInInput>,
  address: string,
): Promise<string> {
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
  return transaction(ctx, async (tx) => {
    // A reset that finished while the hash was being checked must not be outlived by this session.
    await lockRows(tx, 'members', [login.memberId]);
    if ((await findLogin(tx))?.passwordHash !== login.passwordHash) throw refusal;
    await checkSecondFactor(tx, login.memberId, code);
    await forgetAttempts(tx, email, address);
    return startSession(tx, login.memberId);
  });
}
