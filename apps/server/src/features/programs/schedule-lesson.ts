import { randomUUID } from 'node:crypto';
import { clashOf, denyClash, denyInactive, ID_REUSED } from '@club/domain/bookings/rules';
import { groupOf } from '@club/domain/common/collections';
import type { lessonInput } from '@club/domain/programs/schemas';
import { DAY_MS } from '@club/domain/time/plain-date';
import { overlaps, type Span, spanFrom } from '@club/domain/time/span';
import { toInstant } from '@club/domain/time/zone';
import type { z } from 'zod';
import type { Call, Tx } from '../../core/context';
import { lockRows } from '../../core/database/lock';
import { conflict, forbidden, invalid, notFound, refusalOf } from '../../core/errors';
import { loadCommitments } from '../bookings/public';
import { blockOn, holdCourts, loadBlockedPeriods, lockFreeCourt } from '../courts/public';
import { lockMember } from '../members/public';
import { announceLesson, lockPack } from './packs';
import { loadLessons } from './program-store';
import type { LessonRow, ProgramRow } from './tables';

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
  const teaching = await tx.db
    .selectFrom('classes')
    .select('title')
    .where('instructorId', '=', trainerId)
    .where('cancelled', '=', false)
    .where('startsAt', '>', new Date(startsAt.getTime() - DAY_MS))
    .where('startsAt', '<', endsAt)
    .where('endsAt', '>', startsAt)
    .executeTakeFirst();
  if (teaching) throw conflict('time_clash', `The trainer is teaching ${teaching.title} then.`);
}

async function takePlace(
  tx: Tx,
  wanted: Span,
  courtId?: string | null,
): Promise<Pick<LessonRow, 'place' | 'closureId'>> {
  // A closure locks the courts too, so it either sees this lesson or is seen here.
  await lockRows(tx, 'courts', 'all');
  const closed = (await loadBlockedPeriods(tx)).find((period) => !period.courtIds && overlaps(period, wanted));
  if (closed) throw conflict('club_closed', `The club is closed then: ${closed.reason}`);
  if (!courtId) return { place: 'At the club', closureId: null };
  const [place, closureId] = [await lockFreeCourt(tx, courtId, wanted), randomUUID()];
  await holdCourts(tx, [blockOn(closureId, courtId, wanted, 'Lesson')]);
  return { place, closureId };
}

/** Takes one session. A court is held for it if that court is open and free. */
export async function scheduleLesson(
  tx: Tx<Call>,
  packId: string,
  { id, startsAt, durationMin, courtId }: z.infer<typeof lessonInput>,
): Promise<void> {
  const { enrolment, program } = await lockPack(tx, packId);
  if (enrolment.status !== 'booked') throw notFound('pack');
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
  const lesson: LessonRow = {
    ...wanted,
    ...(await takePlace(tx, wanted, courtId)),
    registrationId: packId,
    status: 'booked',
  };
  await tx.db.insertInto('lessons').values(lesson).execute();
  await announceLesson(tx, { program, enrolment }, lesson, 'is booked');
}
