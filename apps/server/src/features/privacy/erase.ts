import { formatMoney } from '@club/domain/format/money';
import { formatMemberNumber } from '@club/domain/format/names';
import { sql } from 'kysely';
import { audit } from '../../core/audit';
import type { Call, Tx } from '../../core/context';
import { transaction } from '../../core/database/transaction';
import { publishSessionsEnded } from '../../core/live/publish';
import { detachCard } from '../billing/public';
import { leaveHousehold } from '../households/public';
import { lockDirectory, lockMember, type MemberRow, setMemberColumns, updateDetails } from '../members/public';
import { changeStatus } from '../memberships/public';
import { notifyManagers } from '../notifications/public';
import { releaseProgramsOf } from '../programs/public';
import { eraseMentions } from './mentions';
import { matching, PERSONAL_DATA } from './personal-data';

async function endMembership(tx: Tx, member: MemberRow): Promise<void> {
  // Leaving is the member's own right, whatever their role, so no role check applies.
  const own = { ...tx, actor: undefined };
  await updateDetails(own, member, { role: 'member', trainerId: null });
  await changeStatus(own, member, { status: 'expired' });
  await releaseProgramsOf(own, member.id);
  if (member.householdId) await leaveHousehold(own, member.id);
}

async function eraseRecords(tx: Tx, memberId: string): Promise<void> {
  const { db } = tx;
  await sql`update challenges set entrants = entrants - 1
    where id in (select challenge_id from challenge_entries where member_id = ${memberId})`.execute(db);
  for (const [table, { erase }] of Object.entries(PERSONAL_DATA))
    if (erase) await sql`delete from ${sql.table(table)} using ${matching(erase, memberId)}`.execute(db);
  await db.updateTable('bills').set({ chargeOn: null }).where('memberId', '=', memberId).execute();
  await db
    .updateTable('transactions')
    .set({ card: null })
    .where('memberId', '=', memberId)
    .where('status', '<>', 'pending')
    .execute();
  await db.updateTable('auditEntries').set({ reason: null }).where('memberId', '=', memberId).execute();
  await setMemberColumns(tx, memberId, {
    firstName: 'Deleted',
    lastName: 'member',
    email: null,
    phone: null,
    birthDate: null,
    keyTag: null,
    emergencyContact: null,
    photoVersion: null,
    deletedAt: tx.now,
  });
}

/** Nobody confirms a deletion, so without this the club would lose a member, and perhaps a debt, unawares. */
async function tellManagers(tx: Tx, { id, memberNumber }: MemberRow): Promise<void> {
  const { owedCents } = await tx.db
    .selectFrom('bills')
    .select(({ fn }) => fn.sum<number | null>('amountCents').as('owedCents'))
    .where('memberId', '=', id)
    .where('status', '=', 'open')
    .executeTakeFirstOrThrow();
  await notifyManagers(tx, {
    topic: 'billing',
    type: 'account_deleted',
    id,
    title: 'A member deleted their account',
    body: `Membership ${formatMemberNumber(memberNumber)} has ended${owedCents ? `, with ${formatMoney(owedCents)} owed` : ''}.`,
    link: `/manage/members/${id}`,
  });
}

/** Frees the member's bookings and removes their details, logs and chats. The ledger keeps every amount. */
export async function eraseMember(call: Call, memberId: string): Promise<void> {
  const card = await transaction(call, async (tx) => {
    await lockDirectory(tx);
    const member = await lockMember(tx, memberId);
    const wallet = await tx.db
      .selectFrom('paymentMethods')
      .selectAll()
      .where('memberId', '=', memberId)
      .executeTakeFirst();
    await endMembership(tx, member);
    await eraseMentions(tx, member);
    await eraseRecords(tx, memberId);
    await audit(tx, [{ area: 'accounts', summary: 'Deleted the account', memberId }]);
    if (memberId === call.actor.id) await tellManagers(tx, member);
    await publishSessionsEnded(tx, [memberId]);
    return wallet?.gateway === 'stripe' ? wallet.card : null;
  });
  if (card) await detachCard(call, card.id);
}
