import { randomUUID } from 'node:crypto';
import { combineImpacts, NO_IMPACT } from '@club/domain/bookings/rules';
import type { savedWithImpact } from '@club/domain/bookings/schemas';
import type { ClosureInput, closureView } from '@club/domain/closures/schemas';
import { byId } from '@club/domain/common/collections';
import { occupies } from '@club/domain/courts/rules';
import { countOf } from '@club/domain/format/names';
import { addDays, daysBetween } from '@club/domain/time/plain-date';
import { overlaps, type Span } from '@club/domain/time/span';
import { atClubTime, clubDate, clubTime, toInstant } from '@club/domain/time/zone';
import type { z } from 'zod';
import { audit } from '../../core/audit';
import { whenText } from '../../core/club/current-club';
import { repeatDates } from '../../core/club/repeat-dates';
import type { Ctx, Tx } from '../../core/context';
import { insertRows } from '../../core/database/rows';
import { invalid, notFound } from '../../core/errors';
import { publish } from '../../core/live/publish';
import { cancelClassesDuring } from '../classes/public';
import { cancelReservationsWhere, loadCourts } from '../courts/public';

/** Each week's period has the first one's wall times. */
function periodsOf({ club }: Ctx, first: Span, repeat: ClosureInput['repeat']): Span[] {
  if (!repeat) return [first];
  const zone = club.timeZone;
  const days = daysBetween(clubDate(first.startsAt, zone), clubDate(first.endsAt, zone));
  return repeatDates(clubDate(first.startsAt, zone), repeat)
    .map((date) => ({
      startsAt: atClubTime(date, clubTime(first.startsAt, zone), zone),
      endsAt: atClubTime(addDays(date, days), clubTime(first.endsAt, zone), zone),
    }))
    .filter(({ startsAt, endsAt }) => endsAt > startsAt);
}

export async function removeClosure(tx: Tx, closureId: string): Promise<void> {
  const { reason } = await tx.db
    .deleteFrom('closures')
    .where('id', '=', closureId)
    .returning('reason')
    .executeTakeFirstOrThrow(() => notFound('closure'));
  await audit(tx, [{ area: 'bookings', summary: 'Removed a closure', reason }]);
  await publish(tx, ['/api/court', '/api/closures']);
}

/** Closes, and cancels what is in the way. With `replacing`, that closure gives way to this one; what it cancelled stays cancelled. */
export async function close(
  tx: Tx,
  { courtIds, repeat, reason, ...times }: ClosureInput,
  replacing?: string,
): Promise<z.infer<typeof savedWithImpact>> {
  const first = {
    startsAt: toInstant(times.startsAt, tx.club.timeZone),
    endsAt: toInstant(times.endsAt, tx.club.timeZone),
  };
  if (first.endsAt <= first.startsAt) throw invalid('endsAt', 'End after the start.');
  const periods = periodsOf(tx, first, repeat);
  if (!periods.some(({ endsAt }) => endsAt > tx.now)) throw invalid('endsAt', 'This time has passed.');
  const known = byId(await loadCourts(tx));
  if (courtIds?.some((courtId) => !known.has(courtId))) throw invalid('courtIds', 'Choose from the club’s courts.');

  const why = `Closed: ${reason}`;
  const classes = courtIds ? NO_IMPACT : await cancelClassesDuring(tx, periods, why);
  const reservations = await cancelReservationsWhere(
    tx,
    (reservation, courts) =>
      periods.some((period) => overlaps(period, reservation)) &&
      courts.some((court) => court.id === reservation.courtId && occupies({ courtIds }, court, courts)),
    why,
  );
  if (replacing) await removeClosure(tx, replacing);
  const id = replacing ?? randomUUID();
  await tx.db
    .insertInto('closures')
    .values({ id, courtIds, repeat, reason, ...first })
    .execute();
  await insertRows(
    tx.db,
    'closurePeriods',
    periods.map((period) => ({ closureId: id, ...period })),
  ).execute();
  await audit(tx, [
    {
      area: 'bookings',
      summary: `Closed ${courtIds ? countOf(courtIds.length, 'court') : 'the club'} from ${whenText(tx, first.startsAt)}`,
      reason,
    },
  ]);
  await publish(tx, ['/api/court', '/api/closures']);
  return { id, impact: combineImpacts(classes, reservations) };
}

/** Those that are not over. */
export function listClosures({ db, now }: Ctx): Promise<z.infer<typeof closureView>[]> {
  return db
    .selectFrom('closures')
    .selectAll()
    .where('id', 'in', (eb) =>
      eb.selectFrom('closurePeriods').select('closureId').where('closurePeriods.endsAt', '>', now),
    )
    .orderBy('startsAt')
    .execute();
}
