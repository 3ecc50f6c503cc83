import type { Impact } from '@club/domain/bookings/schemas';
import { canHost } from '@club/domain/courts/rules';
import type { Court, CourtInput } from '@club/domain/courts/schemas';
import { overlaps } from '@club/domain/time/span';
import { sql } from 'kysely';
import type { Ctx, Tx } from '../../core/context';
import { jsonb } from '../../core/database/rows';
import { transaction } from '../../core/database/transaction';
import { invalid, notFound } from '../../core/errors';
import { publish } from '../../core/live/publish';
import { putAgenda } from '../bookings/public';
import { cancelReservationsWhere } from './cancel-reservation';
import { loadCourts, loadReservationsFrom } from './floor-plan';
import { courtEntry, playerIdsOf } from './players';
import { lockReservations } from './reservation-store';
import type { ReservationRow } from './tables';

function checkCourt({ name, linedOnId }: CourtInput, courts: Court[], courtId?: string): void {
  const others = courts.filter(({ id }) => id !== courtId);
  if (others.some((other) => other.name.toLowerCase() === name.toLowerCase()))
    throw invalid('name', 'Another court has this name.');
  if (!linedOnId) return;
  if (
    others.find(({ id }) => id === linedOnId)?.linedOnId !== null ||
    others.some((other) => other.linedOnId === courtId)
  ) {
    throw invalid('linedOnId', 'Line a court on one that has a floor of its own, and that is not lined on this one.');
  }
}

export function createCourt(ctx: Ctx, input: CourtInput): Promise<Court> {
  return transaction(ctx, async (tx) => {
    checkCourt(input, await loadCourts(tx));
    await publish(tx, ['/api/court']);
    return tx.db
      .insertInto('courts')
      .values({ ...input, weekdayHours: jsonb(input.weekdayHours) })
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}

async function lockCourt(tx: Tx, courtId: string): Promise<{ courts: Court[]; coming: ReservationRow[] }> {
  await lockReservations(tx, async () =>
    (await loadReservationsFrom(tx, tx.now)).filter((reservation) => reservation.courtId === courtId),
  );
  const courts = await loadCourts(tx);
  if (!courts.some(({ id }) => id === courtId)) throw notFound('court');
  return { courts, coming: await loadReservationsFrom(tx, tx.now) };
}

/** Reservations that no longer fit the court's hours, sports or floor are cancelled. */
export async function changeCourt(
  tx: Tx,
  courtId: string,
  input: CourtInput,
  why: string,
): Promise<{ before: Court; impact: Impact }> {
  const { courts, coming } = await lockCourt(tx, courtId);
  checkCourt(input, courts, courtId);
  await tx.db
    .updateTable('courts')
    .set({ ...input, weekdayHours: jsonb(input.weekdayHours) })
    .where('id', '=', courtId)
    .execute();
  const fits = (reservation: ReservationRow): boolean =>
    canHost({ ...input, id: courtId }, reservation, tx.club.timeZone) &&
    !coming.some((other) => other.courtId === input.linedOnId && overlaps(other, reservation));
  const own = coming.filter((reservation) => reservation.courtId === courtId);
  await putAgenda(
    tx,
    own
      .filter(fits)
      .flatMap((reservation) =>
        playerIdsOf(reservation).map((memberId) => courtEntry(reservation, input.name, memberId)),
      ),
  );
  await publish(tx, ['/api/court']);
  const impact = await cancelReservationsWhere(
    tx,
    (reservation) => reservation.courtId === courtId && !fits(reservation),
    why,
  );
  return { before: courts.find(({ id }) => id === courtId) as Court, impact };
}

/** A court that was never booked or held is deleted; any other is archived. */
export async function removeCourt(tx: Tx, courtId: string, why: string): Promise<Impact> {
  await lockCourt(tx, courtId);
  const outcome = await cancelReservationsWhere(tx, (reservation) => reservation.courtId === courtId, why);
  await tx.db.updateTable('courts').set({ linedOnId: null }).where('linedOnId', '=', courtId).execute();
  await tx.db.updateTable('courts').set({ archived: true }).where('id', '=', courtId).execute();
  await tx.db
    .deleteFrom('courts')
    .where('id', '=', courtId)
    .where(sql<boolean>`not exists (select from court_reservations where court_id = courts.id)`)
    .where(sql<boolean>`not exists (select from closures where held and courts.id = any(court_ids))`)
    .execute();
  await publish(tx, ['/api/court']);
  return outcome;
}
