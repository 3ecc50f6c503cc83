import type { resetInput } from '@club/domain/accounts/schemas';
import type { z } from 'zod';
import { hashToken } from '../../core/auth/tokens';
import type { Ctx } from '../../core/context';
import { transaction } from '../../core/database/transaction';
import { hourlyLimit } from '../../core/hourly-limit';
import { defineJob } from '../../core/jobs/job';
import { issueLink, linkOwner, spendLink } from './links';
import { accountMailJob, loadLogin } from './logins';
import { hashNewPassword } from './passwords';
import { endSessions } from './sessions';
import { forgetAttempts } from './throttle';

const MOST_LIVE_LINKS = 3;
// A whole club shares its Wi-Fi's address.
const countRequest = hourlyLimit(300);

/** The account is looked up in the job, so that the request's reply and timing are the same for any address. */
const resetJob = defineJob<{ email: string }>('accounts.reset');

export async function askForReset(ctx: Ctx, email: string, address: string): Promise<void> {
  countRequest(ctx, address);
  await transaction(ctx, (tx) => resetJob.queue(tx, { email }));
}

export const sendResetLink = resetJob.handledBy(async (ctx, { email }) => {
  const login = await ctx.db.selectFrom('logins').select('memberId').where('email', '=', email).executeTakeFirst();
  if (!login) return;
  const live = await ctx.db
    .selectFrom('accountLinks')
    .select('tokenHash')
    .where('memberId', '=', login.memberId)
    .where('expiresAt', '>', ctx.now)
    .execute();
  if (live.length >= MOST_LIVE_LINKS) return;
  const { url, token } = await issueLink(ctx, 'reset-password', login.memberId);
  const body =
    'This link works once, for 30 minutes. If you did not ask for it, your password is unchanged and you can ignore this.';
  await ctx.app.services.mail
    .send(email, {
      clubName: ctx.club.name,
      subject: 'Reset your password',
      body,
      action: { label: 'Choose a new password', url },
    })
    .catch(async (error) => {
      // A link that nobody received must not use up the limit before the job's next try.
      await ctx.db.deleteFrom('accountLinks').where('tokenHash', '=', hashToken(token)).execute();
      throw error;
    });
});

/** Signs every device out, and signs nobody in. */
export async function resetPassword(ctx: Ctx, { token, password }: z.infer<typeof resetInput>): Promise<void> {
  const { email } = await loadLogin(ctx, await linkOwner(ctx, 'reset-password', token));
  const passwordHash = await hashNewPassword(password, [ctx.club.name, email]);
  await transaction(ctx, async (tx) => {
    const member = await spendLink(tx, 'reset-password', token);
    await tx.db.updateTable('logins').set({ passwordHash }).where('memberId', '=', member.id).execute();
    await endSessions(tx, member.id);
    await forgetAttempts(tx, email);
    const body = 'Every device was signed out. If this was not you, tell the front desk now.';
    await accountMailJob.queue(tx, { to: email, subject: 'Your password was changed', body });
  });
}
