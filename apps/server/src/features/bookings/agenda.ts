import type { BookingKind } from '@club/domain/bookings/kinds';
import { bookingLink } from '@club/domain/bookings/kinds';
import type { Commitment } from '@club/domain/bookings/rules';
import { groupBy } from '@club/domain/common/collections';
import { plusMinutes } from '@club/domain/time/span';
import { sql } from 'kysely';
import type { AuditEntry } from '../../core/audit';
import { whenText } from '../../core/club/current-club';
import type { Ctx, Tx } from '../../core/context';
import { anyOf, insertRows } from '../../core/database/rows';
import { publish } from '../../core/live/publish';
import type { Notice } from '../notifications/public';
import type { AgendaEntry } from './tables';

/** A notice about one booking, which always says what, when and where. */
export function bookingNotice(ctx: Ctx, entry: AgendaEntry, type: string, title: string, detail = ''): Notice {
  const body = `${entry.title}, ${whenText(ctx, entry.startsAt)}, ${entry.place}. ${detail}`.trim();
  return {
    memberId: entry.memberId,
    topic: 'bookings',
    type,
    id: entry.targetId,
    title,
    body,
    link: bookingLink(entry.kind, entry.targetId),
  };
}

/** Records bookings as they now stand. My bookings, the clash rule, reminders and the calendar all read this. */
export async function putAgenda(tx: Tx, entries: AgendaEntry[]): Promise<void> {
  if (entries.length === 0) return;
  // Someone who books at short notice has just been told.
  const soon = plusMinutes(tx.now, tx.club.settings.reminderMinutes);
  const rows = entries.map((entry) => ({
    ...entry,
    reminderDue: entry.state === 'booked' && entry.startsAt > soon,
    updatedAt: tx.now,
  }));
  const revised = ['state', 'title', 'place', 'startsAt', 'endsAt'] as const;
  const tuple = (table: string) => sql`(${sql.join(revised.map((column) => sql.ref(`${table}.${column}`)))})`;
  await insertRows(tx.db, 'agendaEntries', rows)
    .onConflict((existing) =>
      existing
        .columns(['targetId', 'memberId'])
        .doUpdateSet((eb) => ({
          ...Object.fromEntries(
            [...revised, 'reminderDue', 'updatedAt'].map((column) => [column, sql.ref(`excluded.${column}`)]),
          ),
          sequence: eb('agendaEntries.sequence', '+', 1),
        }))
        .where(sql<boolean>`${tuple('agendaEntries')} <> ${tuple('excluded')}`),
    )
    .execute();
  await publish(
    tx,
    ['/api/bookings'],
    entries.map(({ memberId }) => memberId),
  );
}

/** What each of these members is booked into from now on, by member. */
export async function loadCommitments({ db, now }: Ctx, memberIds: string[]): Promise<Map<string, Commitment[]>> {
  const rows = await db
    .selectFrom('agendaEntries')
    .select(['targetId', 'memberId', 'title', 'startsAt', 'endsAt'])
    .where('memberId', '=', anyOf(memberIds))
    .where('endsAt', '>', now)
    .where('state', 'in', ['booked', 'attended'])
    // A program runs for weeks without filling them.
    .where('kind', '<>', 'program')
    .execute();
  return groupBy(rows, ({ memberId }) => memberId);
}

/** The ids of a member's classes or reservations that have not started, and that start before `until` if given. */
export async function upcomingTargets(
  { db, now }: Ctx,
  memberId: string,
  kind: BookingKind,
  until?: Date,
): Promise<string[]> {
  const rows = await db
    .selectFrom('agendaEntries')
    .select(['targetId', 'startsAt'])
    .where('memberId', '=', memberId)
    .where('endsAt', '>', now)
    .where('kind', '=', kind)
    .where('state', 'in', ['booked', 'waitlisted'])
    .execute();
  return rows.filter(({ startsAt }) => startsAt > now && (!until || startsAt < until)).map(({ targetId }) => targetId);
}

/** Staff acting on someone else's booking are recorded, with their reason for any override. */
export function onBehalfEntries(
  ctx: Ctx,
  verb: string,
  entry: AgendaEntry,
  actorId = ctx.actor?.id,
  reason?: string,
): AuditEntry[] {
  if (actorId === entry.memberId && !reason) return [];
  return [
    {
      area: 'bookings',
      summary: `${verb} ${entry.title}, ${whenText(ctx, entry.startsAt)}`,
      memberId: entry.memberId,
      actorId,
      reason,
    },
  ];
}
