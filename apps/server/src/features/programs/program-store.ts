import type { BookingState } from '@club/domain/bookings/kinds';
import { freeCancelUntil } from '@club/domain/bookings/rules';
import { capitalise } from '@club/domain/format/names';
import { refundFor } from '@club/domain/programs/rules';
import type { Ctx, Tx } from '../../core/context';
import { lockRows } from '../../core/database/lock';
import { anyOf } from '../../core/database/rows';
import { notFound } from '../../core/errors';
import { publish } from '../../core/live/publish';
import { loadTransactions, refundableCents, type TransactionRow } from '../billing/public';
import { type AgendaEntry, putAgenda } from '../bookings/public';
import type { Enrolment, LessonRow, ProgramRow } from './tables';

export function loadProgram({ db }: Ctx, programId: string): Promise<ProgramRow> {
  return db
    .selectFrom('programs')
    .selectAll()
    .where('id', '=', programId)
    .executeTakeFirstOrThrow(() => notFound('program'));
}

export async function hasFixtures({ db }: Ctx, programId: string): Promise<boolean> {
  return Boolean(await db.selectFrom('leagues').select('id').where('id', '=', programId).executeTakeFirst());
}

/** A pack may name someone who has since stopped being a trainer. */
export async function isTrainer({ db }: Ctx, memberId: string): Promise<boolean> {
  const person = await db.selectFrom('members').select('role').where('id', '=', memberId).executeTakeFirst();
  return person?.role === 'trainer';
}

export function findEnrolment({ db }: Ctx, id: string): Promise<Enrolment | undefined> {
  return db.selectFrom('programRegistrations').selectAll().where('id', '=', id).executeTakeFirst();
}

/** Held and booked. */
export function loadEnrolments({ db }: Ctx, programId: string): Promise<Enrolment[]> {
  return db
    .selectFrom('programRegistrations')
    .selectAll()
    .where('programId', '=', programId)
    .where('status', '<>', 'cancelled')
    .execute();
}

export function loadLessons({ db }: Ctx, registrationIds: string[]): Promise<LessonRow[]> {
  return db
    .selectFrom('lessons')
    .selectAll()
    .where('registrationId', '=', anyOf(registrationIds))
    .where('status', '<>', 'returned')
    .orderBy('startsAt')
    .execute();
}

export async function lockEnrolment(
  tx: Tx,
  { id, memberId, programId }: Pick<Enrolment, 'id' | 'memberId' | 'programId'>,
): Promise<Enrolment | undefined> {
  await lockRows(tx, 'members', [memberId]);
  await lockRows(tx, 'programs', [programId]);
  return findEnrolment(tx, id);
}

export function programEntry(
  { id, title, kind, startsAt, endsAt }: ProgramRow,
  memberId: string,
  state: BookingState,
): AgendaEntry {
  return { targetId: id, memberId, kind: 'program', state, title, place: capitalise(kind), startsAt, endsAt };
}

/** A pack has no time of its own: its lessons are on the agenda instead. */
export async function setEnrolmentStatus(
  tx: Tx,
  program: ProgramRow,
  { id, memberId, sessions }: Enrolment,
  status: 'booked' | 'cancelled',
): Promise<void> {
  await tx.db.updateTable('programRegistrations').set({ status }).where('id', '=', id).execute();
  if (!sessions) await putAgenda(tx, [programEntry(program, memberId, status)]);
  await publish(tx, ['/api/programs', '/api/packs']);
}

/** Whether cancelling a lesson now gives its session back. The club's own cancellation always does. */
export function isReturnable({ now, club }: Ctx, { status, startsAt, endsAt }: LessonRow, byClub = false): boolean {
  return (
    status === 'booked' && (byClub ? now < endsAt : now <= freeCancelUntil(startsAt, club.settings.lessonCancelHours))
  );
}

/** What cancelling would give back now. */
export async function refundDue(
  ctx: Ctx,
  program: ProgramRow,
  { id, sessions }: Enrolment,
  byClub: boolean,
): Promise<{ charge: TransactionRow | undefined; cents: number }> {
  // The app chooses ids, so a free registration's could also be that of some other payment.
  const charge = (await loadTransactions(ctx, [id])).find(({ kind }) => kind === 'program');
  if (!charge || (!byClub && ctx.now >= (program.refundUntil ?? program.startsAt))) return { charge, cents: 0 };
  const usedSessions = (await loadLessons(ctx, [id])).filter((lesson) => !isReturnable(ctx, lesson, byClub)).length;
  return {
    charge,
    cents: refundFor({
      paidCents: charge.amountCents,
      refundableCents: await refundableCents(ctx, charge),
      sessions,
      usedSessions,
    }),
  };
}
