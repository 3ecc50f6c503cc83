import { plusMinutes } from '@club/domain/time/span';
import { sql } from 'kysely';
import type { Ctx } from '../../core/context';
import { transaction } from '../../core/database/transaction';
import { notify } from '../notifications/public';
import { bookingNotice } from './agenda';
import type { AgendaEntry } from './tables';

const AT_A_TIME = 500;

/** Marking the entry and writing the notice are one transaction, so each reminder is given once. */
export async function sendReminders(ctx: Ctx): Promise<void> {
  const soon = plusMinutes(ctx.now, ctx.club.settings.reminderMinutes);
  const taken = await transaction(ctx, async (tx) => {
    const { rows } =
      await sql<AgendaEntry>`update agenda_entries set reminder_due = false where (target_id, member_id) in (
      select target_id, member_id from agenda_entries where reminder_due and starts_at <= ${soon}
      limit ${AT_A_TIME} for update skip locked
    ) returning *`.execute(tx.db);
    const stillAhead = rows.filter(({ startsAt }) => startsAt > tx.now);
    await notify(
      tx,
      stillAhead.map((entry) => bookingNotice(tx, entry, 'booking_reminder', 'Coming up')),
    );
    return rows.length;
  });
  if (taken === AT_A_TIME) await sendReminders(ctx);
}
