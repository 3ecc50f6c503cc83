import { audit } from '../../core/audit';
import type { Ctx } from '../../core/context';
import { transaction } from '../../core/database/transaction';
import { OperatorError } from '../../core/errors';
import { lockDirectory, lockMember, updateDetails } from '../members/public';
import { issueLink, type Link } from './links';
import { resetSignIn } from './second-factor';

/** For an operator who is locked out: makes this login a manager, and gives a link that sets its password. */
export function recoverManager(ctx: Ctx, email: string): Promise<Link> {
  return transaction(ctx, async (tx) => {
    const { memberId } = await tx.db
      .selectFrom('logins')
      .select('memberId')
      .where('email', '=', email.trim().toLowerCase())
      .executeTakeFirstOrThrow(() => new OperatorError(`Nobody signs in with ${email}.`));
    await lockDirectory(tx);
    await updateDetails(tx, await lockMember(tx, memberId), { role: 'staff', staffLevel: 'manager' });
    await resetSignIn(tx, memberId);
    await audit(tx, [{ area: 'accounts', summary: 'Recovered from the command line', memberId }]);
    return issueLink(tx, 'reset-password', memberId);
  });
}
