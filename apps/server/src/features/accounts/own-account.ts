import type { deviceView, emailChange, passwordChange } from '@club/domain/accounts/schemas';
import type { z } from 'zod';
import type { Call } from '../../core/context';
import { lockRows } from '../../core/database/lock';
import { transaction } from '../../core/database/transaction';
import { invalid, notFound } from '../../core/errors';
import { setMemberColumns } from '../members/public';
import { revokeLinks } from './links';
import { accountMailJob, changeLoginEmail, loadLogin } from './logins';
import { hashNewPassword, isPassword } from './passwords';
import { endOtherSessions, endSessions } from './sessions';
import { countAttempt, forgetAttempts } from './throttle';

/** Guesses made here are throttled as they are at sign-in. Returns the address that the caller signs in with. */
export async function provePassword(call: Call, password: string): Promise<string> {
  const { email, passwordHash } = await loadLogin(call, call.actor.id);
  await countAttempt(call, email, call.actor.sessionId);
  if (!(await isPassword(passwordHash, password))) throw invalid('current', 'This is not your password.');
  await transaction(call, (tx) => forgetAttempts(tx, email, call.actor.sessionId));
  return email;
}

/** Signs every other device out. */
export async function changePassword(call: Call, { current, password }: z.infer<typeof passwordChange>): Promise<void> {
  const email = await provePassword(call, current);
  const passwordHash = await hashNewPassword(password, [call.club.name, email]);
  await transaction(call, async (tx) => {
    const { id } = tx.actor;
    await lockRows(tx, 'members', [id]);
    await tx.db.updateTable('logins').set({ passwordHash }).where('memberId', '=', id).execute();
    await endOtherSessions(tx);
    await revokeLinks(tx, id);
    await accountMailJob.queue(tx, {
      to: email,
      subject: 'Your password was changed',
      body: 'Your other devices were signed out. If this was not you, tell the front desk now.',
    });
  });
}

export async function changeOwnEmail(call: Call, { current, email }: z.infer<typeof emailChange>): Promise<void> {
  if ((await provePassword(call, current)) === email) return;
  await transaction(call, async (tx) => {
    await setMemberColumns(tx, tx.actor.id, { email });
    await changeLoginEmail(tx, tx.actor.id, email);
  });
}

export async function listDevices({ db, actor }: Call): Promise<z.infer<typeof deviceView>[]> {
  const rows = await db
    .selectFrom('sessions')
    .selectAll()
    .where('memberId', '=', actor.id)
    .orderBy('lastSeenAt', 'desc')
    .limit(100)
    .execute();
  return rows.map((row) => ({ ...row, current: row.id === actor.sessionId }));
}

export function signOutDevice(call: Call, sessionId: string): Promise<void> {
  return transaction(call, async (tx) => {
    await tx.db
      .selectFrom('sessions')
      .select('id')
      .where('id', '=', sessionId)
      .where('memberId', '=', tx.actor.id)
      .executeTakeFirstOrThrow(() => notFound('device'));
    await endSessions(tx, tx.actor.id, sessionId);
  });
}
