import type { Impact } from '@club/domain/bookings/schemas';
import { formatMoney } from '@club/domain/format/money';
import { countOf } from '@club/domain/format/names';
import type { Attendance, ProgramInput, ProgramView } from '@club/domain/programs/schemas';
import { toInstant } from '@club/domain/time/zone';
import { sql } from 'kysely';
import { audit } from '../../core/audit';
import type { Call, Tx } from '../../core/context';
import { lockWithMembers } from '../../core/database/lock';
import { conflict, invalid, notFound } from '../../core/errors';
import { publish } from '../../core/live/publish';
import { loadTransactions, settleSoon } from '../billing/public';
import { bookingNotice, putAgenda } from '../bookings/public';
import { removeBlocks } from '../courts/public';
import { notify } from '../notifications/public';
import { viewProgram } from './catalogue';
import {
  findEnrolment,
  hasFixtures,
  isTrainer,
  loadEnrolments,
  loadProgram,
  lockEnrolment,
  programEntry,
} from './program-store';
import type { Enrolment, ProgramRow } from './tables';
import { withdraw } from './withdraw';

export async function lockProgram(tx: Tx, programId: string): Promise<{ program: ProgramRow; booked: Enrolment[] }> {
  await lockWithMembers(tx, 'programs', [programId], async () =>
    (await loadEnrolments(tx, programId)).map(({ memberId }) => memberId),
  );
  return {
    program: await loadProgram(tx, programId),
    booked: (await loadEnrolments(tx, programId)).filter(({ status }) => status === 'booked'),
  };
}

/** A change of price or of sessions is for later buyers. */
export async function saveProgram(
  tx: Tx<Call>,
  { pack, refundUntil, startsAt, endsAt, ...details }: ProgramInput,
  programId?: string,
): Promise<ProgramView> {
  const zone = tx.club.timeZone;
  const columns = {
    ...details,
    startsAt: toInstant(startsAt, zone),
    endsAt: toInstant(endsAt, zone),
    refundUntil: refundUntil ? toInstant(refundUntil, zone) : null,
    sessions: pack?.sessions ?? null,
    trainerId: pack?.trainerId ?? null,
  };
  if (columns.endsAt <= columns.startsAt) throw invalid('endsAt', 'End after the start.');
  if (pack && !(await isTrainer(tx, pack.trainerId)))
    throw invalid('pack.trainerId', 'Choose one of the club’s trainers.');
  await publish(tx, ['/api/programs']);
  const auditPrice = () =>
    audit(tx, [{ area: 'money', summary: `Priced ${details.title} at ${formatMoney(details.priceCents)}` }]);
  if (!programId) {
    await auditPrice();
    return viewProgram(
      tx,
      (await tx.db.insertInto('programs').values(columns).returning('id').executeTakeFirstOrThrow()).id,
    );
  }

  const { program, booked } = await lockProgram(tx, programId);
  if (booked.length > 0 && Boolean(pack) !== Boolean(program.sessions))
    throw conflict('program_in_use', 'Members have bought this, so it cannot become, or stop being, a pack.');
  if (program.priceCents !== details.priceCents) await auditPrice();
  if (details.kind !== 'league' && (await hasFixtures(tx, programId)))
    throw invalid('kind', 'This has fixtures, so it stays a league.');
  await tx.db.updateTable('programs').set(columns).where('id', '=', programId).execute();
  const entries = pack
    ? []
    : booked.map(({ memberId, attendance }) =>
        programEntry({ ...program, ...columns }, memberId, attendance ?? 'booked'),
      );
  await putAgenda(tx, entries);
  if (program.startsAt.getTime() !== columns.startsAt.getTime())
    await notify(
      tx,
      entries.map((entry) => bookingNotice(tx, entry, 'program_changed', 'Your program has moved')),
    );
  return viewProgram(tx, programId);
}

/** Everyone is refunded in full, by the sweep. One that nobody ever registered for is deleted. */
export async function cancelProgram(tx: Tx, programId: string): Promise<Impact> {
  const { program, booked } = await lockProgram(tx, programId);
  const refundIds: string[] = [];
  for (const enrolment of booked) refundIds.push(...(await withdraw(tx, program, enrolment, true)));
  await tx.db.updateTable('programs').set({ cancelled: true }).where('id', '=', programId).execute();
  if (program.closureId) await removeBlocks(tx, [program.closureId]);
  await tx.db
    .deleteFrom('programs')
    .where('id', '=', programId)
    .where(sql<boolean>`not exists (select from program_registrations where program_id = programs.id)`)
    .execute();
  await publish(tx, ['/api/programs']);
  const total = (await loadTransactions(tx, refundIds)).reduce((sum, { amountCents }) => sum - amountCents, 0);
  await settleSoon(tx, refundIds);
  return {
    cancelled: [],
    notified: booked.map(({ memberId }) => memberId),
    warnings: total > 0 ? [`${formatMoney(total)} is refunded, in ${countOf(refundIds.length, 'refund')}.`] : [],
  };
}

/** A record only: it changes no payment and leads to no block. */
export async function markAttendance(tx: Tx, registrationId: string, attendance: Attendance): Promise<void> {
  const found = await findEnrolment(tx, registrationId);
  const enrolment = found && (await lockEnrolment(tx, found));
  if (enrolment?.status !== 'booked') throw notFound('registration');
  await tx.db.updateTable('programRegistrations').set({ attendance }).where('id', '=', registrationId).execute();
  await publish(tx, ['/api/programs']);
  if (!enrolment.sessions)
    await putAgenda(tx, [
      programEntry(await loadProgram(tx, enrolment.programId), enrolment.memberId, attendance ?? 'booked'),
    ]);
}
