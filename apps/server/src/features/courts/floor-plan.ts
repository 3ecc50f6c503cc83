import { groupOf, remember } from '@club/domain/common/collections';
import { fitsIn, type Occupied, occupies, openHours } from '@club/domain/courts/rules';
import type { Court } from '@club/domain/courts/schemas';
import { DAY_MS } from '@club/domain/time/plain-date';
import type { Span } from '@club/domain/time/span';
import { clubDate } from '@club/domain/time/zone';
import { sql } from 'kysely';
import type { Ctx, Tx } from '../../core/context';
import { lockRows } from '../../core/database/lock';
import { conflict, notFound } from '../../core/errors';
import type { ReservationRow } from './tables';

/** The courts, and what occupies them during some stretch of time. */
export interface FloorPlan {
  courts: Court[];
  reservations: ReservationRow[];
  hoursOf(court: Court, date: string): Span;
  blocking(court: Court): Occupied[];
  add(reservation: ReservationRow): void;
}

const byName = new Intl.Collator('en', { numeric: true });

export async function loadCourts({ db }: Ctx): Promise<Court[]> {
  const courts = await db.selectFrom('courts').selectAll().where('archived', '=', false).execute();
  return courts.sort((a, b) => byName.compare(a.name, b.name));
}

/** Confirmed reservations that end after `from` and, if given, start before `until`. */
export function loadReservationsFrom({ db }: Ctx, from: Date, until?: Date): Promise<ReservationRow[]> {
  const query = db
    .selectFrom('courtReservations')
    .selectAll()
    .where('status', '=', 'confirmed')
    .where('startsAt', '>', new Date(from.getTime() - DAY_MS))
    .where('endsAt', '>', from)
    .orderBy('startsAt');
  return (until ? query.where('startsAt', '<', until) : query).execute();
}

const asOccupied = ({ id, courtId, startsAt, endsAt }: ReservationRow): Occupied => ({
  startsAt,
  endsAt,
  courtIds: [courtId],
  reservationId: id,
  reason: '',
});

export async function loadFloorPlan(ctx: Ctx, { startsAt, endsAt }: Span): Promise<FloorPlan> {
  const courts = await loadCourts(ctx);
  const reservations = await loadReservationsFrom(ctx, startsAt, endsAt);
  const closed = await ctx.db
    .selectFrom('closurePeriods as period')
    .innerJoin('closures', 'closures.id', 'closureId')
    .select(['period.startsAt', 'period.endsAt', 'courtIds', 'reason', 'held', sql<null>`null`.as('reservationId')])
    .where('period.endsAt', '>', startsAt)
    .where('period.startsAt', '<', endsAt)
    .execute();

  const blocking = new Map<string, Occupied[]>();
  const occupy = (occupied: Occupied): void => {
    for (const court of courts) if (occupies(occupied, court, courts)) groupOf(blocking, court.id).push(occupied);
  };
  for (const occupied of [...closed, ...reservations.map(asOccupied)]) occupy(occupied);
  const hours = new Map<string, Span>();
  return {
    courts,
    reservations,
    hoursOf: (court, date) => remember(hours, court.id + date, () => openHours(court, date, ctx.club.timeZone)),
    blocking: (court) => groupOf(blocking, court.id),
    add: (reservation) => occupy(asOccupied(reservation)),
  };
}

/** Locks the courts, and returns this one's name if it is open and nothing occupies it then. */
export async function lockFreeCourt(tx: Tx, courtId: string, wanted: Span): Promise<string> {
  await lockRows(tx, 'courts', 'all');
  const plan = await loadFloorPlan(tx, wanted);
  const court = plan.courts.find(({ id }) => id === courtId);
  if (!court) throw notFound('court');
  if (
    !fitsIn(wanted, plan.hoursOf(court, clubDate(wanted.startsAt, tx.club.timeZone))) ||
    plan.blocking(court).length > 0
  )
    throw conflict('slot_taken', 'That court is not free then.');
  return court.name;
}
