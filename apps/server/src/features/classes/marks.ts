import { noShowWindowStart } from '@club/domain/classes/rules';
import type { marksView } from '@club/domain/classes/schemas';
import { countOf } from '@club/domain/format/names';
import { formatDay } from '@club/domain/format/time';
import { addDays } from '@club/domain/time/plain-date';
import { sql } from 'kysely';
import type { z } from 'zod';
import { audit } from '../../core/audit';
import { clubDays, today, whenText } from '../../core/club/current-club';
import type { Call, Ctx, Tx } from '../../core/context';
import { lockRows } from '../../core/database/lock';
import { anyOf } from '../../core/database/rows';
import { transaction } from '../../core/database/transaction';
import { conflict, notFound } from '../../core/errors';
import { publish } from '../../core/live/publish';
import { type AgendaEntry, bookingNotice } from '../bookings/public';
import { notify } from '../notifications/public';
import { classEntry, loadClass } from './class-store';

/** A member's late cancellations and no-shows within the window, and their block if one is in force. */
export async function loadMarks(ctx: Ctx, memberId: string): Promise<z.infer<typeof marksView>> {
  const block = await ctx.db
    .selectFrom('classBlocks')
    .selectAll()
    .where('memberId', '=', memberId)
    .where('until', '>', today(ctx))
    .executeTakeFirst();
  const since = clubDays(ctx, noShowWindowStart(today(ctx), ctx.club.settings)).startsAt;
  const rows = await ctx.db
    .selectFrom('classRegistrations as registration')
    .innerJoin('classes', 'classes.id', 'classId')
    .select(['registration.id', 'title', 'startsAt', 'late', 'spent'])
    .where('memberId', '=', memberId)
    .where(sql<boolean>`(status = 'no_show' or late) and not excused`)
    .where((eb) => eb('startsAt', '>=', since).or('registration.id', '=', anyOf(block?.registrationIds ?? [])))
    .orderBy('startsAt', 'desc')
    .execute();
  const items = rows.map((row) => ({
    ...row,
    mark: row.late ? ('late' as const) : ('no_show' as const),
    counts: !row.late && !row.spent,
  }));
  return { blockedUntil: block?.until ?? null, items };
}

async function setSpent({ db }: Tx, registrationIds: string[], spent: boolean): Promise<void> {
  await db.updateTable('classRegistrations').set({ spent }).where('id', '=', anyOf(registrationIds)).execute();
}

/** Tells the member where a new no-show leaves them, and blocks them at the limit. The caller holds their lock. */
export async function countNoShow(tx: Tx, entry: AgendaEntry): Promise<void> {
  const { noShowLimit, noShowWindowDays, noShowBlockDays } = tx.club.settings;
  const registrationIds = (await loadMarks(tx, entry.memberId)).items
    .filter(({ counts }) => counts)
    .map(({ id }) => id);
  const tally = `That is ${countOf(registrationIds.length, 'no-show')} in ${noShowWindowDays} days.`;
  if (registrationIds.length < noShowLimit) {
    const detail = `${tally} At ${noShowLimit}, class booking pauses for ${noShowBlockDays} days.`;
    return notify(tx, [bookingNotice(tx, entry, 'no_show', 'We missed you', detail)]);
  }
  const block = { memberId: entry.memberId, until: addDays(today(tx), noShowBlockDays), registrationIds };
  await tx.db
    .insertInto('classBlocks')
    .values(block)
    .onConflict((existing) => existing.column('memberId').doUpdateSet(block))
    .execute();
  await setSpent(tx, registrationIds, true);
  const detail = `${tally} You can book classes again on ${formatDay(block.until)}. Your existing bookings stay.`;
  await notify(tx, [bookingNotice(tx, entry, 'booking_blocked', 'Class booking is paused', detail)]);
}

/** A block that rests on a withdrawn no-show ends, and its other no-shows count again. */
export async function undoBlockFrom(tx: Tx, registrationId: string): Promise<void> {
  const block = await tx.db
    .deleteFrom('classBlocks')
    .where(sql<boolean>`${registrationId} = any(registration_ids)`)
    .where('until', '>', today(tx))
    .returningAll()
    .executeTakeFirst();
  if (block) await setSpent(tx, block.registrationIds, false);
}

export function forgive(call: Call, registrationId: string): Promise<void> {
  return transaction(call, async (tx) => {
    const found = await tx.db
      .selectFrom('classRegistrations')
      .selectAll()
      .where('id', '=', registrationId)
      .executeTakeFirstOrThrow(() => notFound('booking'));
    await lockRows(tx, 'members', [found.memberId]);
    if (found.status !== 'no_show' && !found.late) throw conflict('no_mark', 'This booking has no mark to forgive.');
    await tx.db.updateTable('classRegistrations').set({ excused: true }).where('id', '=', registrationId).execute();
    await undoBlockFrom(tx, registrationId);
    const entry = classEntry(await loadClass(tx, found.classId), found.memberId, found.status);
    await audit(tx, [
      {
        area: 'bookings',
        summary: `Forgave the mark for ${entry.title}, ${whenText(tx, entry.startsAt)}`,
        memberId: found.memberId,
      },
    ]);
    await publish(tx, ['/api/class'], [found.memberId]);
  });
}
