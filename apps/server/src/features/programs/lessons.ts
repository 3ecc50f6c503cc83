import { clashOf, denyClash, denyInactive, freeCancelUntil, ID_REUSED } from '@club/domain/bookings/rules';
import { groupBy, groupOf } from '@club/domain/common/collections';
import type { lessonInput, packView } from '@club/domain/programs/schemas';
import { type Span, spanFrom } from '@club/domain/time/span';
import { toInstant } from '@club/domain/time/zone';
import type { z } from 'zod';
import { audit } from '../../core/audit';
import { actingFor } from '../../core/auth/acting-for';
import type { Call, Tx } from '../../core/context';
import { lockRows } from '../../core/database/lock';
import { conflict, forbidden, invalid, notFound, refusalOf } from '../../core/errors';
import { publish } from '../../core/live/publish';
import { type AgendaEntry, bookingNotice, loadCommitments, onBehalfEntries, putAgenda } from '../bookings/public';
import { close, removeClosure } from '../closures/public';
import { lockFreeCourt } from '../courts/public';
import { lockMember } from '../members/public';
import { notify } from '../notifications/public';
import { findEnrolment, isReturnable, loadLessons, loadProgram, lockEnrolment } from './program-store';
import type { Enrolment, LessonRow, ProgramRow } from './tables';

function lessonEntry(
  { title }: ProgramRow,
  { memberId }: Enrolment,
  { id, place, startsAt, endsAt, status }: LessonRow,
): AgendaEntry {
  return {
    targetId: id,
    memberId,
    kind: 'lesson',
    state: status === 'booked' ? 'booked' : 'cancelled',
    title,
    place,
    startsAt,
    endsAt,
  };
}

/** The packs of one member, or with none named the caller's own and, for a trainer, their clients'. Used-up ones drop out. */
export async function listPacks(call: Call, memberId: string | undefined): Promise<z.infer<typeof packView>[]> {
  const all = call.db
    .selectFrom('programRegistrations as pack')
    .innerJoin('programs', 'programs.id', 'programId')
    .innerJoin('members', 'members.id', 'pack.memberId')
    .select(['pack.id', 'programId', 'memberId', 'title', 'pack.sessions', 'firstName', 'lastName'])
    .where('pack.sessions', 'is not', null)
    .$narrowType<{ sessions: number }>()
    .where('pack.status', '=', 'booked')
    .orderBy('pack.createdAt');
  const ownerId = actingFor(call, memberId);
  const packs = await (memberId || call.actor.role !== 'trainer'
    ? all.where('memberId', '=', ownerId)
    : all.where((eb) => eb('memberId', '=', ownerId).or('programs.trainerId', '=', ownerId))
  ).execute();
  const lessons = groupBy(
    await loadLessons(
      call,
      packs.map(({ id }) => id),
    ),
    ({ registrationId }) => registrationId,
  );
  return packs
    .map((pack) => ({
      ...pack,
      member: { ...pack, id: pack.memberId },
      left: pack.sessions - groupOf(lessons, pack.id).length,
      lessons: groupOf(lessons, pack.id)
        .filter(({ status, endsAt }) => status === 'booked' && endsAt > call.now)
        .map((lesson) => ({
          ...lesson,
          freeCancelUntil: freeCancelUntil(lesson.startsAt, call.club.settings.lessonCancelHours),
        })),
    }))
    .filter((pack) => pack.left > 0 || pack.lessons.length > 0);
}

async function lockPack(tx: Tx, packId: string): Promise<{ enrolment: Enrolment; program: ProgramRow }> {
  const found = await findEnrolment(tx, packId);
  const enrolment = found && (await lockEnrolment(tx, found));
  if (!enrolment?.sessions || enrolment.status !== 'booked') throw notFound('pack');
  return { enrolment, program: await loadProgram(tx, enrolment.programId) };
}

async function checkTrainerFree(tx: Tx, { trainerId }: ProgramRow, { startsAt, endsAt }: Span): Promise<void> {
  await lockRows(tx, 'members', trainerId ? [trainerId] : []);
  const other = await tx.db
    .selectFrom('lessons')
    .innerJoin('programRegistrations as pack', 'pack.id', 'registrationId')
    .innerJoin('programs', 'programs.id', 'programId')
    .select('lessons.id')
    .where('trainerId', '=', trainerId)
    .where('lessons.status', '=', 'booked')
    .where('lessons.endsAt', '>', startsAt)
    .where('lessons.startsAt', '<', endsAt)
    .executeTakeFirst();
  if (other) throw conflict('time_clash', 'The trainer has another lesson then.');
}

/** Takes one session. A court is held for it if that court is open and free. */
export async function scheduleLesson(
  tx: Tx<Call>,
  packId: string,
  { id, startsAt, durationMin, courtId }: z.infer<typeof lessonInput>,
): Promise<void> {
  const { enrolment, program } = await lockPack(tx, packId);
  if (tx.actor.role !== 'staff' && program.trainerId !== tx.actor.id) throw forbidden();
  const earlier = await tx.db.selectFrom('lessons').select('registrationId').where('id', '=', id).executeTakeFirst();
  if (earlier && earlier.registrationId !== packId) throw refusalOf(ID_REUSED);
  if (earlier) return;
  if ((await loadLessons(tx, [packId])).length >= (enrolment.sessions ?? 0))
    throw conflict('no_sessions_left', 'This pack has no sessions left.');
  const wanted = { id, ...spanFrom(toInstant(startsAt, tx.club.timeZone), durationMin) };
  if (wanted.endsAt <= tx.now) throw invalid('startsAt', 'This time has passed.');
  const denial =
    denyInactive((await lockMember(tx, enrolment.memberId)).status) ??
    denyClash(clashOf(groupOf(await loadCommitments(tx, [enrolment.memberId]), enrolment.memberId), wanted));
  if (denial) throw refusalOf(denial);

  await checkTrainerFree(tx, program, wanted);
  const place = courtId ? await lockFreeCourt(tx, courtId, wanted) : 'At the club';
  const times = { startsAt: wanted.startsAt.toISOString(), endsAt: wanted.endsAt.toISOString() };
  const closureId = courtId ? (await close(tx, { courtIds: [courtId], ...times, reason: 'Lesson' })).id : null;
  const lesson: LessonRow = { ...wanted, registrationId: packId, place, closureId, status: 'booked' };
  await tx.db.insertInto('lessons').values(lesson).execute();
  await announce(tx, lessonEntry(program, enrolment, lesson), 'Your lesson is booked', '');
}

async function announce(tx: Tx, entry: AgendaEntry, title: string, detail: string): Promise<void> {
  await putAgenda(tx, [entry]);
  await audit(tx, onBehalfEntries(tx, entry.state === 'booked' ? 'Booked' : 'Cancelled', entry));
  await notify(tx, [bookingNotice(tx, entry, `lesson_${entry.state}`, title, detail)]);
  await publish(tx, ['/api/packs']);
}

export async function endLesson(
  tx: Tx,
  program: ProgramRow,
  enrolment: Enrolment,
  lesson: LessonRow,
  byClub: boolean,
): Promise<void> {
  const status = isReturnable(tx, lesson, byClub) ? 'returned' : 'forfeited';
  await tx.db.updateTable('lessons').set({ status }).where('id', '=', lesson.id).execute();
  if (lesson.closureId) await removeClosure(tx, lesson.closureId);
  await announce(
    tx,
    lessonEntry(program, enrolment, { ...lesson, status }),
    'Your lesson was cancelled',
    status === 'returned' ? 'The session is back in your pack.' : 'It was too late to get the session back.',
  );
}

/** When the trainer cancels, the member keeps the session. */
export async function cancelLesson(tx: Tx<Call>, lessonId: string): Promise<void> {
  const load = () =>
    tx.db
      .selectFrom('lessons')
      .selectAll()
      .where('id', '=', lessonId)
      .executeTakeFirstOrThrow(() => notFound('lesson'));
  const { enrolment, program } = await lockPack(tx, (await load()).registrationId);
  const byTrainer = program.trainerId === tx.actor.id;
  if (!byTrainer) actingFor(tx, enrolment.memberId);
  const lesson = await load();
  if (lesson.status === 'booked') await endLesson(tx, program, enrolment, lesson, byTrainer);
}
