import { freeCancelUntil } from '@club/domain/bookings/rules';
import { byId } from '@club/domain/common/collections';
import { lateFee } from '@club/domain/courts/rules';
import type { reservationView } from '@club/domain/courts/schemas';
import type { z } from 'zod';
import { isOwnFamily } from '../../core/auth/acting-for';
import type { Call, Ctx, Tx } from '../../core/context';
import { lockWithMembers } from '../../core/database/lock';
import { anyOf } from '../../core/database/rows';
import { conflict, forbidden, notFound } from '../../core/errors';
import { defineJob } from '../../core/jobs/job';
import { publish } from '../../core/live/publish';
import { type AgendaEntry, putAgenda } from '../bookings/public';
import { courtEntry, playerIdsOf } from './players';
import type { ReservationRow } from './tables';

async function loadReservation({ db }: Ctx, reservationId: string): Promise<ReservationRow> {
  return db
    .selectFrom('courtReservations')
    .selectAll()
    .where('id', '=', reservationId)
    .executeTakeFirstOrThrow(() => notFound('reservation'));
}

/** Locks the courts and the players of whatever `read` finds, and returns what it finds under those locks. */
export async function lockReservations(
  tx: Tx,
  read: () => Promise<ReservationRow[]>,
  alsoMemberIds: string[] = [],
): Promise<ReservationRow[]> {
  let found: ReservationRow[] = [];
  await lockWithMembers(tx, 'courts', 'all', async () => {
    found = await read();
    return [...found.flatMap(playerIdsOf), ...alsoMemberIds];
  });
  return found;
}

export async function lockReservation(
  tx: Tx,
  reservationId: string,
  alsoMemberIds?: string[],
): Promise<ReservationRow> {
  const [reservation] = await lockReservations(
    tx,
    async () => [await loadReservation(tx, reservationId)],
    alsoMemberIds,
  );
  return reservation as ReservationRow;
}

export function checkChangeable({ now }: Ctx, { status, endsAt }: ReservationRow): void {
  if (status === 'cancelled' || endsAt <= now)
    throw conflict('reservation_over', 'This reservation is over or cancelled.');
}

/** Queued when a reservation is cancelled or moved. */
export const courtFreedJob = defineJob<null>('courts.freed');

/** Stores a change, and returns the agenda entry of everyone who is or was playing, the host first. */
export async function saveReservation(
  tx: Tx,
  before: ReservationRow,
  changes: Partial<ReservationRow>,
): Promise<AgendaEntry[]> {
  const after = { ...before, ...changes };
  await tx.db.updateTable('courtReservations').set(after).where('id', '=', before.id).execute();
  const { name } = await tx.db
    .selectFrom('courts')
    .select('name')
    .where('id', '=', after.courtId)
    .executeTakeFirstOrThrow();
  const gone = before.guestIds.filter((guestId) => !after.guestIds.includes(guestId));
  const entries = [
    ...playerIdsOf(after).map((memberId) => courtEntry(after, name, memberId)),
    ...gone.map((memberId) => courtEntry({ ...after, status: 'cancelled' }, name, memberId)),
  ];
  await putAgenda(tx, entries);
  await publish(tx, ['/api/court', '/api/open-games']);
  if (changes.status || changes.startsAt) await courtFreedJob.queue(tx, null);
  return entries;
}

export async function viewReservation(call: Call, reservationId: string): Promise<z.infer<typeof reservationView>> {
  const reservation = await loadReservation(call, reservationId);
  const manages = call.actor.role === 'staff' || isOwnFamily(call, reservation.memberId);
  if (!manages && !reservation.guestIds.some((guestId) => isOwnFamily(call, guestId)))
    throw forbidden('You are not playing in this reservation.');
  const people = byId(
    await call.db
      .selectFrom('members')
      .select(['id', 'firstName', 'lastName', 'memberNumber'])
      .where('id', '=', anyOf(playerIdsOf(reservation)))
      .execute(),
  );
  const [host, ...guests] = playerIdsOf(reservation).flatMap((memberId) => people.get(memberId) ?? []);
  const court = await call.db
    .selectFrom('courts')
    .select('name')
    .where('id', '=', reservation.courtId)
    .executeTakeFirstOrThrow();
  return {
    ...reservation,
    courtName: court.name,
    lateFeeCents: lateFee(reservation, call.club.settings, call.now),
    freeCancelUntil: freeCancelUntil(reservation.startsAt, call.club.settings.courtLateCancelHours),
    host: host as NonNullable<typeof host>,
    guests: guests.map((guest) => ({ ...guest, memberNumber: manages ? guest.memberNumber : null })),
  };
}
