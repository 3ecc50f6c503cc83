import { combineImpacts } from '@club/domain/bookings/rules';
import type { Impact } from '@club/domain/bookings/schemas';
import { sql } from 'kysely';
import { actingFor } from '../../core/auth/acting-for';
import type { Call, Ctx, Tx } from '../../core/context';
import { conflict, forbidden, notFound } from '../../core/errors';
import { upcomingTargets } from '../bookings/public';
import { type Displaces, removeBlocks } from '../courts/public';
import { announceLesson, lockPack, type Pack } from './packs';
import { isReturnable } from './program-store';
import type { LessonRow } from './tables';

/** Returns who was told. */
export async function endLesson(tx: Tx, pack: Pack, lesson: LessonRow, byClub: boolean, why = ''): Promise<string[]> {
  const status = isReturnable(tx, lesson, byClub) ? 'returned' : 'forfeited';
  await tx.db.updateTable('lessons').set({ status }).where('id', '=', lesson.id).execute();
  if (lesson.closureId) await removeBlocks(tx, [lesson.closureId]);
  const outcome =
    status === 'returned' ? 'The session is back in the pack.' : 'It was too late to get the session back.';
  return announceLesson(tx, pack, { ...lesson, status }, 'was cancelled', `${why} ${outcome}`.trim());
}

const loadLesson = ({ db }: Ctx, lessonId: string): Promise<LessonRow> =>
  db
    .selectFrom('lessons')
    .selectAll()
    .where('id', '=', lessonId)
    .executeTakeFirstOrThrow(() => notFound('lesson'));

async function lockLesson(tx: Tx, lessonId: string): Promise<[Pack, LessonRow]> {
  return [await lockPack(tx, (await loadLesson(tx, lessonId)).registrationId), await loadLesson(tx, lessonId)];
}

/** When the trainer cancels, the member keeps the session. Staff can give it back too. */
export async function cancelLesson(tx: Tx<Call>, lessonId: string, returnSession = false): Promise<void> {
  const [pack, lesson] = await lockLesson(tx, lessonId);
  const byTrainer = tx.actor.role === 'trainer' && pack.program.trainerId === tx.actor.id;
  if (!byTrainer) actingFor(tx, pack.enrolment.memberId);
  if (returnSession && tx.actor.role !== 'staff') throw forbidden('Only staff can give a session back.');
  if (lesson.status !== 'booked') return;
  if (lesson.endsAt <= tx.now) throw conflict('lesson_over', 'This lesson is over.');
  await endLesson(tx, pack, lesson, byTrainer || returnSession);
}

async function cancelByClub(tx: Tx, lessonIds: string[], why: string): Promise<Impact> {
  const impacts: Impact[] = [];
  for (const lessonId of lessonIds) {
    const [pack, lesson] = await lockLesson(tx, lessonId);
    if (lesson.status !== 'booked') continue;
    impacts.push({
      cancelled: [{ ...lesson, kind: 'lesson', title: pack.program.title }],
      notified: await endLesson(tx, pack, lesson, true, why),
      warnings: [],
    });
  }
  return combineImpacts(...impacts);
}

/** Each session goes back into its pack. */
export async function cancelLessonsWhere(tx: Tx, displaces: Displaces, why: string): Promise<Impact> {
  const coming = await tx.db
    .selectFrom('lessons')
    .leftJoin('closures', 'closures.id', 'closureId')
    .selectAll('lessons')
    .select(sql<string | null>`court_ids[1]`.as('courtId'))
    .where('status', '=', 'booked')
    .where('lessons.endsAt', '>', tx.now)
    .orderBy('lessons.startsAt')
    .execute();
  return cancelByClub(
    tx,
    coming.filter(displaces).map(({ id }) => id),
    why,
  );
}

/** Cancels a member's lessons that start before `until`, and gives the sessions back. */
export async function releaseLessonsOf(tx: Tx, memberId: string, until?: Date): Promise<Impact> {
  return cancelByClub(tx, await upcomingTargets(tx, memberId, 'lesson', until), '');
}
