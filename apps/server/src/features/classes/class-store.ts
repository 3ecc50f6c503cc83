import type { BookingState } from '@club/domain/bookings/kinds';
import type { Booker } from '@club/domain/classes/rules';
import { groupOf } from '@club/domain/common/collections';
import type { RawBuilder } from 'kysely';
import { sql } from 'kysely';
import { today } from '../../core/club/current-club';
import type { Ctx, Tx } from '../../core/context';
import { lockWithMembers } from '../../core/database/lock';
import { anyOf } from '../../core/database/rows';
import { notFound } from '../../core/errors';
import { publish } from '../../core/live/publish';
import { type AgendaEntry, loadCommitments, putAgenda } from '../bookings/public';
import type { ClassRow, RegistrationRow } from './tables';

/** The place in the waitlist of the `class_registrations` row in scope, or null. */
export const waitlistPosition: RawBuilder<number | null> =
  sql`case when class_registrations.status = 'waitlisted' then (
  select count(*) from class_registrations ahead
  where ahead.class_id = class_registrations.class_id and ahead.status = 'waitlisted' and ahead.seq <= class_registrations.seq
) end`;

export function classEntry(
  { id, title, room, startsAt, endsAt }: ClassRow,
  memberId: string,
  state: BookingState,
): AgendaEntry {
  return { targetId: id, memberId, kind: 'class', state, title, place: room, startsAt, endsAt };
}

export function loadClasses({ db }: Ctx, ids: string[]): Promise<ClassRow[]> {
  return db.selectFrom('classes').selectAll().where('id', '=', anyOf(ids)).orderBy('startsAt').execute();
}

export async function loadClass(ctx: Ctx, classId: string): Promise<ClassRow> {
  const [session] = await loadClasses(ctx, [classId]);
  if (!session) throw notFound('class');
  return session;
}

/** Everyone who has not cancelled, in the order that they came. */
export function loadRegistrations({ db }: Ctx, classIds: string[]): Promise<RegistrationRow[]> {
  return db
    .selectFrom('classRegistrations')
    .selectAll()
    .where('classId', '=', anyOf(classIds))
    .where('status', '<>', 'cancelled')
    .orderBy('seq')
    .execute();
}

/** Locks these classes and everyone in them. */
export async function lockClasses(tx: Tx, classIds: string[]): Promise<void> {
  await lockWithMembers(tx, 'classes', classIds, async () =>
    (await loadRegistrations(tx, classIds)).map(({ memberId }) => memberId),
  );
}

/** The day on which the `members` row in scope can book again, or null if it can now. */
export function blockedUntil(ctx: Ctx): RawBuilder<string | null> {
  return sql`(select until from class_blocks where member_id = members.id and until > ${today(ctx)})`;
}

export async function loadBookers(ctx: Ctx, memberIds: string[]): Promise<Map<string, Booker>> {
  const [rows, commitments] = await Promise.all([
    ctx.db
      .selectFrom('members')
      .select(['id', 'status', blockedUntil(ctx).as('until')])
      .where('id', '=', anyOf(memberIds))
      .execute(),
    loadCommitments(ctx, memberIds),
  ]);
  return new Map(
    rows.map(({ id, status, until }) => [id, { status, blockedUntil: until, commitments: groupOf(commitments, id) }]),
  );
}

/** Sets the counters from the rows, and tells open apps. */
export async function recount(tx: Tx, classIds: string[]): Promise<void> {
  await sql`update classes set (booked_count, waitlist_count) = (
    select count(*) filter (where status not in ('waitlisted', 'cancelled')), count(*) filter (where status = 'waitlisted')
    from class_registrations where class_id = classes.id
  ) where id = any(${classIds})`.execute(tx.db);
  await publish(tx, ['/api/classes']);
}

/** Changes registrations of one class and their agenda entries, which it returns. */
export async function updateRegistrations(
  tx: Tx,
  session: ClassRow,
  registrations: RegistrationRow[],
  changes: Partial<Pick<RegistrationRow, 'status' | 'late' | 'excused'>>,
): Promise<AgendaEntry[]> {
  if (registrations.length === 0) return [];
  await tx.db
    .updateTable('classRegistrations')
    .set(changes)
    .where('id', '=', anyOf(registrations.map(({ id }) => id)))
    .execute();
  const entries = registrations.map(({ memberId, status }) => classEntry(session, memberId, changes.status ?? status));
  await putAgenda(tx, entries);
  return entries;
}
