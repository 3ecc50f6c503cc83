import type { activationInput, activationView } from '@club/domain/accounts/schemas';
import { sql } from 'kysely';
import type { z } from 'zod';
import { audit } from '../../core/audit';
import type { Call, Ctx } from '../../core/context';
import { transaction } from '../../core/database/transaction';
import { conflict, invalid, Refusal } from '../../core/errors';
import { checkMayManage, loadMember, lockMember } from '../members/public';
import { issueLink, type Link, linkOwner, revokeLinks, spendLink } from './links';
import { createLogin } from './logins';
import { hashNewPassword } from './passwords';
import { startSession } from './sessions';

/** A new link ends the member's earlier ones. */
export async function issueActivation(call: Call, memberId: string, send = false): Promise<Link> {
  const { member, link } = await transaction(call, async (tx) => {
    if ((await lockMember(tx, memberId)).deletedAt) throw conflict('deleted', 'This account was deleted.');
    const member = await loadMember(tx, memberId);
    checkMayManage(tx, member);
    if (member.activated)
      throw conflict(
        'already_activated',
        'This member can already sign in, and can reset their password from the sign-in screen.',
      );
    if (send && !member.email)
      throw conflict('no_email', 'This member has no e-mail address. Show them the QR code instead.');
    await revokeLinks(tx, memberId);
    // Whoever holds the link can become this member.
    await audit(tx, [{ area: 'accounts', summary: 'Made an activation link', memberId }]);
    return { member, link: await issueLink(tx, 'activate', memberId) };
  });
  if (send && member.email) {
    const clubName = call.club.name;
    const body = `Hello ${member.firstName},\n\nChoose a password to get your membership card and book classes and courts. This link works once, for 7 days.`;
    await call.app.services.mail
      .send(member.email, {
        clubName,
        subject: `Welcome to ${clubName}`,
        body,
        action: { label: 'Activate your account', url: link.url },
      })
      .catch((error: Error) =>
        Promise.reject(new Refusal(502, 'mail_failed', `The mail was not sent: ${error.message}`)),
      );
  }
  return link;
}

export async function describeActivation(ctx: Ctx, token: string): Promise<z.infer<typeof activationView>> {
  const { firstName, email, taken } = await ctx.db
    .selectFrom('members')
    .select(['firstName', 'email', sql<boolean>`exists (select from logins where email = members.email)`.as('taken')])
    .where('id', '=', await linkOwner(ctx, 'activate', token))
    .executeTakeFirstOrThrow();
  return { firstName, email: taken ? null : email };
}

/** Returns the token of the member's first session. */
export async function activate(ctx: Ctx, input: z.infer<typeof activationInput>): Promise<string> {
  const onFile = await describeActivation(ctx, input.token);
  const email = input.email ?? onFile.email;
  if (!email) throw invalid('email', 'Enter an e-mail address of your own to sign in with.');
  const passwordHash = await hashNewPassword(input.password, [ctx.club.name, email]);
  return transaction(ctx, async (tx) => {
    const member = await spendLink(tx, 'activate', input.token);
    await createLogin(tx, member.id, email, passwordHash);
    return startSession(tx, member.id);
  });
}
