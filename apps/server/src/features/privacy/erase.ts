import { sql } from 'kysely';
import { audit } from '../../core/audit';
import type { Call } from '../../core/context';
import { transaction } from '../../core/database/transaction';
import { notFound } from '../../core/errors';
import { publishSessionsEnded } from '../../core/live/publish';
import { detachCard } from '../billing/public';
import { leaveHousehold } from '../households/public';
import { lockDirectory, lockMember, setMemberColumns, updateDetails } from '../members/public';
import { changeStatus } from '../memberships/public';
import { releaseProgramsOf } from '../programs/public';
import { PERSONAL_DATA, rowsOf } from './personal-data';

/** Frees the member's bookings and removes their details, logs and chats. The ledger keeps every amount. */
export async function eraseMember(call: Call, memberId: string): Promise<void> {
  const card = await transaction(call, async (tx) => {
    const { db } = tx;
    await lockDirectory(tx);
    const member = await lockMember(tx, memberId);
    if (member.deletedAt) throw notFound('member');
    // Leaving is the member's own right, whatever their role, so no role check applies from here on.
    const own = { ...tx, actor: undefined };
    await updateDetails(own, member, { role: 'member', trainerId: null });
    await changeStatus(own, member, { status: 'expired' });
    await releaseProgramsOf(own, memberId);
    if (member.householdId) await leaveHousehold(own, memberId);
    const wallet = await db
      .selectFrom('paymentMethods')
      .selectAll()
      .where('memberId', '=', memberId)
      .executeTakeFirst();
    await sql`update challenges set entrants = entrants - 1 where id in (select challenge_id from challenge_entries where member_id = ${memberId})`.execute(
      db,
    );
    await db.deleteFrom('messages').where('trainerId', '=', memberId).execute();
    for (const [table, { erase }] of Object.entries(PERSONAL_DATA))
      if (erase) await sql`delete from ${rowsOf(table, memberId)}`.execute(db);
    // Copies of this member's notices went to their guardian.
    await db.deleteFrom('notifications').where('link', 'like', `%for=${memberId}`).execute();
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
    await audit(tx, [{ area: 'accounts', summary: 'Deleted the account', memberId }]);
    await publishSessionsEnded(tx, [memberId]);
    return wallet?.gateway === 'stripe' ? wallet.card : null;
  });
  if (card) await detachCard(call, card.id);
}
