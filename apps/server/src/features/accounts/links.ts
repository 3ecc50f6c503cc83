import { DAY_MS, MINUTE_MS } from '@club/domain/time/plain-date';
import { hashToken, newToken } from '../../core/auth/tokens';
import type { Ctx, Tx } from '../../core/context';
import { Refusal } from '../../core/errors';
import { lockMember, type MemberRow } from '../members/public';
import type { LinkPurpose } from './tables';

const LINK_LIFETIME_MS: Record<LinkPurpose, number> = {
  'set-up': 7 * DAY_MS,
  activate: 7 * DAY_MS,
  'reset-password': 30 * MINUTE_MS,
};

export interface Link {
  token: string;
  url: string;
  expiresAt: Date;
}

/** The purpose is also the app's screen for it. The address comes from configuration, never from a request. */
export async function issueLink({ app, db, now }: Ctx, purpose: LinkPurpose, memberId: string | null): Promise<Link> {
  const token = newToken();
  const expiresAt = new Date(now.getTime() + LINK_LIFETIME_MS[purpose]);
  await db
    .insertInto('accountLinks')
    .values({ tokenHash: hashToken(token), purpose, memberId, expiresAt })
    .execute();
  return { token, expiresAt, url: `${app.config.publicUrl}/${purpose}?token=${token}` };
}

/** The member whose live link this is: null for the set-up link. */
export async function linkOwner({ db, now }: Ctx, purpose: LinkPurpose, token: string): Promise<string | null> {
  const link = await db
    .selectFrom('accountLinks')
    .select('memberId')
    .where('tokenHash', '=', hashToken(token))
    .where('purpose', '=', purpose)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  if (!link) throw new Refusal(410, 'link_expired', 'This link has expired or was already used. Ask for a new one.');
  return link.memberId;
}

export async function revokeLinks({ db }: Tx, memberId: string | null): Promise<void> {
  await db
    .deleteFrom('accountLinks')
    .where('memberId', memberId === null ? 'is' : '=', memberId)
    .execute();
}

/** Uses up this link and the member's others. Of two requests with one link, the second finds it gone. */
export async function spendLink(tx: Tx, purpose: LinkPurpose, token: string): Promise<MemberRow> {
  const member = await lockMember(tx, (await linkOwner(tx, purpose, token)) as string);
  await linkOwner(tx, purpose, token);
  await revokeLinks(tx, member.id);
  return member;
}
