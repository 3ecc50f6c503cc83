import { freeCancelUntil } from '@club/domain/bookings/rules';
import { groupBy, groupOf } from '@club/domain/common/collections';
import { fullName } from '@club/domain/format/names';
import type { packView } from '@club/domain/programs/schemas';
import type { z } from 'zod';
import { audit } from '../../core/audit';
import { actingFor } from '../../core/auth/acting-for';
import type { Call, Tx } from '../../core/context';
import { nameOf } from '../../core/database/rows';
import { notFound } from '../../core/errors';
import { publish } from '../../core/live/publish';
import { type AgendaEntry, bookingNotice, onBehalfEntries, putAgenda } from '../bookings/public';
import { lockMember } from '../members/public';
import { notify } from '../notifications/public';
import { findEnrolment, isTrainer, loadLessons, loadProgram, lockEnrolment } from './program-store';
import type { Enrolment, LessonRow, ProgramRow } from './tables';

export interface Pack {
  enrolment: Enrolment;
  program: ProgramRow;
}

/** The packs of one member, or with none named the caller's own and, for a trainer, their clients'. Used-up ones drop out. */
export async function listPacks(call: Call, memberId: string | undefined): Promise<z.infer<typeof packView>[]> {
  const all = call.db
    .selectFrom('programRegistrations as pack')
    .innerJoin('programs', 'programs.id', 'programId')
    .innerJoin('members', 'members.id', 'pack.memberId')
    .select(['pack.id', 'programId', 'memberId', 'title', 'pack.sessions', 'firstName', 'lastName'])
    .select(nameOf('programs.trainerId').as('trainerName'))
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

export async function lockPack(tx: Tx, packId: string): Promise<Pack> {
  const found = await findEnrolment(tx, packId);
  const enrolment = found && (await lockEnrolment(tx, found));
  if (!enrolment?.sessions) throw notFound('pack');
  return { enrolment, program: await loadProgram(tx, enrolment.programId) };
}

/** Records the lesson as it now stands, and tells the member and, unless it was their doing, the trainer. Returns who was told. */
export async function announceLesson(
  tx: Tx,
  { program: { title, trainerId }, enrolment: { memberId } }: Pack,
  { id, place, startsAt, endsAt, status }: LessonRow,
  news: string,
  detail = '',
): Promise<string[]> {
  const state = status === 'booked' ? 'booked' : 'cancelled';
  const entry: AgendaEntry = { targetId: id, memberId, kind: 'lesson', state, title, place, startsAt, endsAt };
  const notices = [bookingNotice(tx, entry, `lesson_${state}`, `Your lesson ${news}`, detail)];
  if (trainerId !== tx.actor?.id && trainerId && (await isTrainer(tx, trainerId))) {
    const heading = `Your lesson with ${fullName(await lockMember(tx, memberId))} ${news}`;
    notices.push(bookingNotice(tx, { ...entry, memberId: trainerId }, `lesson_${state}`, heading, detail));
  }
  await putAgenda(tx, [entry]);
  await audit(tx, onBehalfEntries(tx, state === 'booked' ? 'Booked' : 'Cancelled', entry));
  await notify(tx, notices);
  await publish(tx, ['/api/packs']);
  return notices.map((notice) => notice.memberId);
}
