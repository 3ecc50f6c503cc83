import { FAILURE_WINDOW_MS } from '@club/domain/accounts/rules';
import { DAY_MS } from '@club/domain/time/plain-date';
import type { FastifyReply } from 'fastify';
import { SESSION_IDLE_MS } from '../../core/auth/callers';
import { setSessionCookie } from '../../core/auth/session-cookie';
import { hashToken, newToken } from '../../core/auth/tokens';
import type { Call, Ctx, Tx } from '../../core/context';
import { publishSessionsEnded } from '../../core/live/publish';
import { deviceName } from './device-name';

const SESSION_LIFETIME_MS = 365 * DAY_MS;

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

export async function endOtherSessions(tx: Tx<Call>): Promise<void> {
  await tx.db
    .deleteFrom('sessions')
    .where('memberId', '=', tx.actor.id)
    .where('id', '<>', tx.actor.sessionId)
    .execute();
  await publishSessionsEnded(tx, [tx.actor.id]);
}
