import { denyInactive, ID_REUSED } from '@club/domain/bookings/rules';
import { formatMoney } from '@club/domain/format/money';
import type { enrolmentInput, enrolmentView } from '@club/domain/programs/schemas';
import { sql } from 'kysely';
import type { z } from 'zod';
import { audit } from '../../core/audit';
import { actingFor } from '../../core/auth/acting-for';
import type { Call, Ctx, Tx } from '../../core/context';
import { transaction } from '../../core/database/transaction';
import { conflict, refusalOf } from '../../core/errors';
import { publish } from '../../core/live/publish';
import { beginCharge, earlierCharge, finishCharge, throwIfDeclined } from '../billing/public';
import { bookingNotice, onBehalfEntries } from '../bookings/public';
import { lockMember, setMemberColumns } from '../members/public';
import { notify } from '../notifications/public';
import {
  findEnrolment,
  hasFixtures,
  isTrainer,
  loadEnrolments,
  loadProgram,
  lockEnrolment,
  programEntry,
  setEnrolmentStatus,
} from './program-store';
import type { Enrolment, ProgramRow } from './tables';
import { withdraw } from './withdraw';

type Reply = z.infer<typeof enrolmentView>;

async function confirm(tx: Tx, program: ProgramRow, enrolment: Enrolment): Promise<void> {
  await setEnrolmentStatus(tx, program, enrolment, 'booked');
  const [{ trainerId }, { memberId }] = [program, enrolment];
  if (trainerId && trainerId !== memberId && (await isTrainer(tx, trainerId))) {
    if (!(await lockMember(tx, memberId)).trainerId) await setMemberColumns(tx, memberId, { trainerId });
    await publish(tx, ['/api/coaching', '/api/clients'], [memberId, trainerId]);
  }
  await notify(tx, [
    bookingNotice(tx, programEntry(program, enrolment.memberId, 'booked'), 'program_booked', 'You’re registered'),
  ]);
}

/** Registers whoever has paid and frees the place of whoever has not. If the program was cancelled meanwhile, refunds. */
export async function finishHeld(ctx: Ctx, only?: string): Promise<void> {
  const held = ctx.db
    .selectFrom('programRegistrations as held')
    .innerJoin('transactions', 'transactions.id', 'held.id')
    .selectAll('held')
    .select('transactions.status as payment')
    .where(sql<boolean>`held.status = 'held'`)
    .where('transactions.status', '<>', 'pending');
  for (const found of await (only ? held.where('held.id', '=', only) : held).execute()) {
    await transaction(ctx, async (tx) => {
      const enrolment = await lockEnrolment(tx, found);
      if (enrolment?.status !== 'held') return;
      const program = await loadProgram(tx, enrolment.programId);
      if (found.payment !== 'failed')
        return void (await (program.cancelled
          ? withdraw(tx, program, enrolment, true)
          : confirm(tx, program, enrolment)));
      await tx.db.deleteFrom('programRegistrations').where('id', '=', enrolment.id).execute();
      await publish(tx, ['/api/programs']);
    });
  }
}

/** Holds a place and begins its payment. Returns the id of the registration to answer with, which may be an earlier one. */
async function holdPlace(
  tx: Tx<Call>,
  programId: string,
  memberId: string,
  input: z.infer<typeof enrolmentInput>,
): Promise<string> {
  const earlier = await lockEnrolment(tx, { id: input.id, memberId, programId });
  if (earlier && (earlier.memberId !== memberId || earlier.programId !== programId)) throw refusalOf(ID_REUSED);
  if (
    earlier ||
    (await earlierCharge(tx, input.id, memberId, ({ kind, status }) => kind === 'program' && status === 'failed'))
  )
    return input.id;

  const program = await loadProgram(tx, programId);
  const enrolments = await loadEnrolments(tx, programId);
  const own = enrolments.find((other) => other.memberId === memberId && (!program.sessions || other.status === 'held'));
  if (own) return own.id;
  const inactive = denyInactive((await lockMember(tx, memberId)).status);
  if (inactive) throw refusalOf(inactive);
  if (program.cancelled || program.endsAt <= tx.now) throw conflict('program_closed', 'This is no longer open.');
  if (await hasFixtures(tx, programId))
    throw conflict(
      'program_closed',
      'This league’s fixtures are out, so it takes no more players. You were not charged.',
    );
  if (new Set(enrolments.map((other) => other.memberId)).add(memberId).size > program.capacity)
    throw conflict('program_full', 'This is full. You were not charged.');
  if (input.priceCents !== program.priceCents)
    throw conflict('price_changed', `The price is now ${formatMoney(program.priceCents)}. You were not charged.`);

  const enrolment: Enrolment = {
    id: input.id,
    programId,
    memberId,
    status: 'held',
    sessions: program.sessions,
    attendance: null,
    createdAt: tx.now,
  };
  await tx.db.insertInto('programRegistrations').values(enrolment).execute();
  if (program.priceCents === 0) {
    await confirm(tx, program, enrolment);
    // A paid one is recorded with its payment.
    await audit(tx, onBehalfEntries(tx, 'Booked', programEntry(program, memberId, 'booked')));
  } else
    await beginCharge(tx, input, {
      memberId,
      amountCents: program.priceCents,
      kind: 'program',
      description: program.title,
      billId: null,
    });
  return input.id;
}

export async function enrol(call: Call, programId: string, input: z.infer<typeof enrolmentInput>): Promise<Reply> {
  const id = await transaction(call, (tx) => holdPlace(tx, programId, actingFor(call, input.memberId), input));
  const payment = await finishCharge(call, id);
  await finishHeld(call, id);
  throwIfDeclined(payment);
  const status = (await findEnrolment(call, id))?.status ?? 'held';
  return {
    ok: true,
    id,
    position: null,
    status: status === 'held' ? 'pending' : status,
    checkoutUrl: payment?.checkoutUrl ?? null,
  };
}
