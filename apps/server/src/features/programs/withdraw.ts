import type { RegistrationView } from '@club/domain/classes/schemas';
import { audit } from '../../core/audit';
import { actingFor } from '../../core/auth/acting-for';
import type { Call, Tx } from '../../core/context';
import { transaction } from '../../core/database/transaction';
import { conflict } from '../../core/errors';
import { defineJob } from '../../core/jobs/job';
import { beginRefund, settle, settleSoon } from '../billing/public';
import { bookingNotice, onBehalfEntries } from '../bookings/public';
import { cancelRegistration } from '../classes/public';
import { notify } from '../notifications/public';
import { endLesson } from './end-lessons';
import {
  findEnrolment,
  loadLessons,
  loadProgram,
  lockEnrolment,
  programEntry,
  refundDue,
  setEnrolmentStatus,
} from './program-store';
import type { Enrolment, ProgramRow } from './tables';

/** Queued when a registration for a league is cancelled. */
export const leagueLeftJob = defineJob<{ programId: string; memberId: string }>('programs.league-left');

/** Cancels a registration with its lessons to come, and begins any refund, whose id it returns. The caller holds the locks. */
export async function withdraw(tx: Tx, program: ProgramRow, enrolment: Enrolment, byClub: boolean): Promise<string[]> {
  const { charge, cents } = await refundDue(tx, program, enrolment, byClub);
  for (const lesson of await loadLessons(tx, [enrolment.id]))
    if (lesson.status === 'booked' && lesson.endsAt > tx.now)
      await endLesson(tx, { program, enrolment }, lesson, byClub);
  await setEnrolmentStatus(tx, program, enrolment, 'cancelled');
  await audit(tx, onBehalfEntries(tx, 'Cancelled', programEntry(program, enrolment.memberId, 'cancelled')));
  if (program.kind === 'league') await leagueLeftJob.queue(tx, { programId: program.id, memberId: enrolment.memberId });
  if (tx.actor?.id !== enrolment.memberId || byClub) {
    await notify(tx, [
      bookingNotice(
        tx,
        programEntry(program, enrolment.memberId, 'cancelled'),
        'program_cancelled',
        'Your registration was cancelled',
        cents > 0 ? 'A refund is on its way.' : '',
      ),
    ]);
  }
  return charge && cents > 0 ? [await beginRefund(tx, charge, cents)] : [];
}

/** A pack outlasts the time in which it was on sale. */
const isLive = ({ now }: Tx, { endsAt }: ProgramRow, { sessions }: Enrolment): boolean =>
  endsAt > now || sessions !== null;

/** Class and program registrations share this address. Cancelling twice gives the same answer. */
export async function cancelAnyRegistration(call: Call, id: string): Promise<RegistrationView> {
  const found = await findEnrolment(call, id);
  if (!found) return cancelRegistration(call, id);
  actingFor(call, found.memberId);
  const refundIds = await transaction(call, async (tx) => {
    const enrolment = await lockEnrolment(tx, found);
    if (enrolment?.status === 'held')
      throw conflict('payment_pending', 'Your payment is still being checked. Try again in a moment.');
    if (enrolment?.status !== 'booked') return [];
    const program = await loadProgram(tx, enrolment.programId);
    if (!isLive(tx, program, enrolment)) throw conflict('program_closed', 'This is over, so it cannot be cancelled.');
    return withdraw(tx, program, enrolment, false);
  });
  await settle(call, refundIds);
  return { ok: true, id, status: 'cancelled', position: null, late: false };
}

/** Cancels whatever a member holds that has not ended, with the refunds that they would get by cancelling themselves. */
export async function releaseProgramsOf(tx: Tx, memberId: string): Promise<void> {
  const own = await tx.db
    .selectFrom('programRegistrations')
    .selectAll()
    .where('memberId', '=', memberId)
    .where('status', '<>', 'cancelled')
    .orderBy('programId')
    .execute();
  if (own.some(({ status }) => status === 'held'))
    throw conflict('payment_pending', 'A payment is still being checked. Try again in a moment.');
  for (const enrolment of own) {
    await lockEnrolment(tx, enrolment);
    const program = await loadProgram(tx, enrolment.programId);
    if (isLive(tx, program, enrolment)) await settleSoon(tx, await withdraw(tx, program, enrolment, false));
  }
}
