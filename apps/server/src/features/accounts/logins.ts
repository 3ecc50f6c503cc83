import { belongsTo } from '@club/domain/members/roles';
import { audit } from '../../core/audit';
import type { Call, Ctx, Tx } from '../../core/context';
import { brokenConstraint } from '../../core/database/rows';
import type { Tables } from '../../core/database/tables';
import { forbidden, invalid, Refusal } from '../../core/errors';
import { defineJob } from '../../core/jobs/job';
import { setMemberColumns } from '../members/public';
import { revokeLinks } from './links';

/** Mail about the account itself, which no preference turns off. */
export const accountMailJob = defineJob<{ to: string; subject: string; body: string }>('accounts.mail');

export const sendAccountMail = accountMailJob.handledBy(({ app, club }, { to, ...letter }) =>
  app.services.mail.send(to, { clubName: club.name, ...letter }),
);

export function loadLogin({ db }: Ctx, memberId: string | null): Promise<Tables['logins']> {
  return db.selectFrom('logins').selectAll().where('memberId', '=', memberId).executeTakeFirstOrThrow();
}

function explainTakenEmail(error: unknown): never {
  if (brokenConstraint(error) !== 'logins_email_key') throw error;
  const message = 'Someone already signs in with this e-mail address. Use one of your own.';
  throw new Refusal(409, 'email_taken', message, { email: message });
}

export async function createLogin(tx: Tx, memberId: string, email: string, passwordHash: string): Promise<void> {
  await tx.db
    .insertInto('logins')
    .values({ memberId, email, passwordHash, createdAt: tx.now })
    .execute()
    .catch(explainTakenEmail);
  await setMemberColumns(tx, memberId, { email });
}

/** Follows a change of the member's e-mail address. Links sent to the old one stop working. */
export async function changeLoginEmail(tx: Tx<Call>, memberId: string, email: string | null): Promise<void> {
  await revokeLinks(tx, memberId);
  const login = await tx.db.selectFrom('logins').select('email').where('memberId', '=', memberId).executeTakeFirst();
  if (!login) return;
  if (memberId !== tx.actor.id && !belongsTo('manager', tx.actor))
    throw forbidden('Only a manager can change the e-mail address that someone signs in with.');
  if (!email) throw invalid('email', 'This member signs in with their e-mail address, so it cannot be empty.');
  await tx.db.updateTable('logins').set({ email }).where('memberId', '=', memberId).execute().catch(explainTakenEmail);
  await audit(tx, [{ area: 'accounts', summary: 'Changed the sign-in e-mail address', memberId }]);
  const body = `You now sign in with ${email}. If you did not ask for this, tell the front desk.`;
  await accountMailJob.queue(tx, { to: login.email, subject: 'Your e-mail address was changed', body });
}
