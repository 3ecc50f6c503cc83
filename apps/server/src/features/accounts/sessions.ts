import { FAILURE_WINDOW_MS } from '@club/domain/accounts/rules';
import type { signInInput } from '@club/domain/accounts/schemas';
import { DAY_MS } from '@club/domain/time/plain-date';
import { verify } from '@node-rs/argon2';
import type { FastifyReply } from 'fastify';
import type { z } from 'zod';
import { SESSION_IDLE_MS } from '../../core/auth/callers';
import { setSessionCookie } from '../../core/auth/session-cookie';
import { hashToken, newToken } from '../../core/auth/tokens';
import type { Ctx, Tx } from '../../core/context';
import { lockRows } from '../../core/database/lock';
import { transaction } from '../../core/database/transaction';
import { Refusal } from '../../core/errors';
import { publishSessionsEnded } from '../../core/live/publish';
import { deviceName } from './device-name';
import { hashPassword } from './passwords';
import { countAttempt, forgetAttempts } from './throttle';

export const SESSION_LIFETIME_MS = 365 * DAY_MS;

// Checked in place of a missing account's hash, so that an unknown address takes as long as a wrong password.
let decoyHash: Promise<string> | undefined;

export async function startSession({ db, now }: Ctx, memberId: string): Promise<string> {
  const token = newToken();
  const expiresAt = new Date(now.getTime() + SESSION_LIFETIME_MS);
  await db
    .insertInto('sessions')
    .values({ memberId, tokenHash: hashToken(token), createdAt: now, lastSeenAt: now, expiresAt })
    .execute();
  return token;
}

/** Ends one of a member's sessions, or all. Its card key, socket and push address end with it. */
export async function endSessions(tx: Tx, memberId: string, sessionId?: string): Promise<void> {
  const own = tx.db.deleteFrom('sessions').where('memberId', '=', memberId);
  await (sessionId ? own.where('id', '=', sessionId) : own).execute();
  await publishSessionsEnded(tx, [memberId]);
}

export async function signIn(
  ctx: Ctx,
  { email, password }: z.infer<typeof signInInput>,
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
  if (!(await verify(login?.passwordHash ?? (await decoyHash), password)) || !login) throw refusal;
  return transaction(ctx, async (tx) => {
    // A reset that finished while the hash was being checked must not be outlived by this session.
    await lockRows(tx, 'members', [login.memberId]);
    if ((await findLogin(tx))?.passwordHash !== login.passwordHash) throw refusal;
    await forgetAttempts(tx, email, address);
    return startSession(tx, login.memberId);
  });
}

export async function forgetExpired({ db, now }: Ctx): Promise<void> {
  const idleSince = new Date(now.getTime() - SESSION_IDLE_MS);
  await db
    .deleteFrom('sessions')
    .where((eb) => eb('expiresAt', '<', now).or('lastSeenAt', '<', idleSince))
    .execute();
  await db.deleteFrom('accountLinks').where('expiresAt', '<', now).execute();
  await db
    .deleteFrom('signInFailures')
    .where('at', '<', new Date(now.getTime() - FAILURE_WINDOW_MS))
    .execute();
}

/** A phone keeps the token from the reply; a browser keeps the cookie. */
export async function handOverSession(
  { app, db }: Ctx,
  reply: FastifyReply,
  token: string,
): Promise<{ token: string }> {
  await db
    .updateTable('sessions')
    .set({ device: deviceName(reply.request.headers['user-agent']) })
    .where('tokenHash', '=', hashToken(token))
    .execute();
  setSessionCookie(app.config, reply, token, SESSION_LIFETIME_MS);
  return { token };
}
