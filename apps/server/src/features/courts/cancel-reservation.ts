import { randomUUID } from 'node:crypto';
import { combineImpacts, freeCancelUntil, NO_IMPACT } from '@club/domain/bookings/rules';
import type { Impact } from '@club/domain/bookings/schemas';
import { lateFee } from '@club/domain/courts/rules';
import type { ReservationReply } from '@club/domain/courts/schemas';
import { formatMoney } from '@club/domain/format/money';
import { audit } from '../../core/audit';
import { actingFor } from '../../core/auth/acting-for';
import { whenText } from '../../core/club/current-club';
import type { Call, Tx } from '../../core/context';
import { transaction } from '../../core/database/transaction';
import { forbidden } from '../../core/errors';
import { addFee } from '../billing/public';
import { bookingNotice, onBehalfEntries, upcomingTargets } from '../bookings/public';
import { notify } from '../notifications/public';
import { removeGuest } from './change-reservation';
import { loadReservationsFrom } from './floor-plan';
import { playerIdsOf } from './players';
import { checkChangeable, lockReservation, lockReservations, saveReservation } from './reservation-store';
import type { ReservationRow } from './tables';

/** Cancelling twice gives the same answer. */
export function cancelReservation(call: Call, reservationId: string, waiveFee = false): Promise<ReservationReply> {
  return transaction(call, async (tx) => {
    const reservation = await lockReservation(tx, reservationId);
    actingFor(tx, reservation.memberId);
    if (reservation.status === 'cancelled') return { ok: true, ...reservation };
    checkChangeable(tx, reservation);
    const changes = {
      status: 'cancelled',
      late: tx.now > freeCancelUntil(reservation.startsAt, tx.club.settings.courtLateCancelHours),
    } as const;
    const entries = await saveReservation(tx, reservation, changes);
    if (waiveFee && tx.actor.role !== 'staff') throw forbidden('Only staff can waive a fee.');
    const amountCents = lateFee(reservation, tx.club.settings, tx.now);
    const description = `Late cancellation, ${whenText(tx, reservation.startsAt)}`;
    if (amountCents > 0 && waiveFee)
      await audit(tx, [
        {
          area: 'money',
          summary: `Waived ${formatMoney(amountCents)} for ${description}`,
          memberId: reservation.memberId,
        },
      ]);
    else if (amountCents > 0)
      await addFee(tx, reservation.memberId, { id: randomUUID(), description, amountCents }, true);
    const others = entries.filter(({ memberId }) => memberId !== tx.actor.id);
    await notify(
      tx,
      others.map((entry) => bookingNotice(tx, entry, 'court_cancelled', 'Your game was cancelled')),
    );
    await audit(
      tx,
      entries.slice(0, 1).flatMap((entry) => onBehalfEntries(tx, 'Cancelled', entry)),
    );
    return { ok: true, id: reservationId, ...changes };
  });
}

/** The club cancels, without penalty, the unfinished reservations that `covers` picks. Every player is told. */
export async function cancelReservationsWhere(
  tx: Tx,
  covers: (reservation: ReservationRow) => boolean,
  why: string,
): Promise<Impact> {
  const reservations = await lockReservations(tx, async () => (await loadReservationsFrom(tx, tx.now)).filter(covers));
  const impacts: Impact[] = [];
  for (const reservation of reservations) {
    const entries = await saveReservation(tx, reservation, { status: 'cancelled' });
    await notify(
      tx,
      entries.map((entry) => bookingNotice(tx, entry, 'court_cancelled', 'The club cancelled your game', why)),
    );
    const cancelled = [{ ...reservation, kind: 'court' as const, title: entries[0]?.place ?? '' }];
    impacts.push({ cancelled, notified: playerIdsOf(reservation), warnings: [] });
  }
  return combineImpacts(...impacts);
}

/** Cancels what a member hosts before `until`, and takes them out of others' games. Guests are not told why. */
export async function releaseCourtsOf(tx: Tx, memberId: string, until?: Date): Promise<Impact> {
  const ids = await upcomingTargets(tx, memberId, 'court', until);
  if (ids.length === 0) return NO_IMPACT;
  const impacts = [
    await cancelReservationsWhere(
      tx,
      (reservation) => ids.includes(reservation.id) && reservation.memberId === memberId,
      '',
    ),
  ];
  for (const reservationId of ids) {
    const reservation = await lockReservation(tx, reservationId);
    if (!reservation.guestIds.includes(memberId)) continue;
    const { place } = await removeGuest(tx, reservation, memberId);
    impacts.push({
      cancelled: [{ ...reservation, kind: 'court', title: `${place}, as a guest` }],
      notified: [reservation.memberId],
      warnings: [],
    });
  }
  return combineImpacts(...impacts);
}
