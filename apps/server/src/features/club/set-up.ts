import type { setUpInput } from '@club/domain/club/schemas';
import type { z } from 'zod';
import { updateClub } from '../../core/club/current-club';
import type { Ctx } from '../../core/context';
import { transaction } from '../../core/database/transaction';
import { createLogin, hashNewPassword, linkOwner, revokeLinks, startSession } from '../accounts/public';
import { createMember, lockDirectory } from '../members/public';
import { checkedTimeZone } from './settings';

/** Creates the club and its first manager, and returns the token of that manager's session. */
export async function setUpClub(
  ctx: Ctx,
  { token, name, timeZone, password, ...manager }: z.infer<typeof setUpInput>,
): Promise<string> {
  await linkOwner(ctx, 'set-up', token);
  const passwordHash = await hashNewPassword(password, [name, manager.email]);
  const identity = { name, timeZone: checkedTimeZone(timeZone) };
  return transaction({ ...ctx, club: { ...ctx.club, ...identity } }, async (tx) => {
    await lockDirectory(tx);
    await linkOwner(tx, 'set-up', token);
    await revokeLinks(tx, null);
    await updateClub(tx.db, { ...identity, setUpAt: tx.now });
    const memberId = await createMember(tx, { ...manager, role: 'staff', staffLevel: 'manager' });
    await createLogin(tx, memberId, manager.email, passwordHash);
    return startSession(tx, memberId);
  });
}
