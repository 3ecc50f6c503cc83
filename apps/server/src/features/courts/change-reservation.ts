import { clashOf, denyClash } from '@club/domain/bookings/rules';
import { denyGuests } from '@club/domain/courts/rules';
import type { moveInput } from '@club/domain/courts/schemas';
import { fullName, type Named } from '@club/domain/format/names';
import { spanFrom } from '@club/domain/time/span';
import { toInstant } from '@club/domain/time/zone';
import type { z } from 'zod';
import { audit } from '../../core/audit';
import { actingFor } from '../../core/auth/acting-for';
import { whenText } from '../../core/club/current-club';
import type { Call, Tx } from '../../core/context';
import { transaction } from '../../core/database/transaction';
import { forbidden, invalid, refusalOf } from '../../core/errors';
import { type AgendaEntry, bookingNotice, loadCommitments, onBehalfEntries } from '../bookings/public';
import { notify } from '../notifications/public';
import { loadFloorPlan } from './floor-plan';
import { guestNotice, loadPlayers, memberIdsByNumber, playerIdsOf } from './players';
import { checkChangeable, lockReservation, saveReservation } from './reservation-store';
import { denyCourtTime } from './reserve';
import type { ReservationRow } from './tables';

/** Tells the other players, and returns the host's entry. */
export async function removeGuest(tx: Tx, reservation: ReservationRow, guestId: string): Promise<AgendaEntry> {
  const entries = await saveReservation(tx, reservation, {
    guestIds: reservation.guestIds.filter((id) => id !== guestId),
  });
  const hostEntry = entries[0] as AgendaEntry;
  const guest = (await loadPlayers(tx, [guestId])).get(guestId) as Named;
  await notify(
    tx,
    entries
      .filter(({ state }) => state === 'booked')
      .map((entry) => bookingNotice(tx, entry, 'guest_left', `${fullName(guest)} dropped out`)),
  );
  return hostEntry;
}

export function dropOut(call: Call, reservationId: string, guestId: string): Promise<void> {
  return transaction(call, async (tx) => {
    const reservation = await lockReservation(tx, reservationId);
    if (!reservation.guestIds.includes(guestId)) throw forbidden('You are not a guest in this reservation.');
    checkChangeable(tx, reservation);
    await removeGuest(tx, reservation, guestId);
  });
}

export function replaceGuests(call: Call, reservationId: string, numbers: string[]): Promise<void> {
  return transaction(call, async (tx) => {
    const idOf = await memberIdsByNumber(tx, numbers);
    const guestIds = numbers.map((number) => idOf(number) ?? '');
    const reservation = await lockReservation(tx, reservationId, guestIds.filter(Boolean));
    const hostId = actingFor(tx, reservation.memberId);
    checkChangeable(tx, reservation);
    const players = await loadPlayers(tx, [hostId, ...guestIds.filter(Boolean)]);
    const denial = denyGuests(
      hostId,
      guestIds.map((id) => players.get(id)),
      reservation,
      tx.club.settings.courtGuestLimit,
    );
    if (denial) throw refusalOf(denial);

    const entries = await saveReservation(tx, reservation, { guestIds });
    const notices = entries.slice(1).flatMap((entry) => {
      if (entry.state === 'cancelled')
        return bookingNotice(tx, entry, 'guest_removed', 'You are no longer in this game');
      if (!reservation.guestIds.includes(entry.memberId)) return guestNotice(tx, entry, players.get(hostId) as Named);
      const same = [...guestIds].sort().join() === [...reservation.guestIds].sort().join();
      return same ? [] : bookingNotice(tx, entry, 'players_changed', 'The players of your game have changed');
    });
    await notify(
      tx,
      notices.map((notice) => (notice.type === 'guest_removed' ? { ...notice, link: '/bookings' } : notice)),
    );
    await audit(tx, onBehalfEntries(tx, 'Changed the guests of', entries[0] as AgendaEntry));
  });
}

export function moveReservation(
  call: Call,
  reservationId: string,
  { courtId, startsAt, durationMin, overrideReason }: z.infer<typeof moveInput>,
): Promise<void> {
  return transaction(call, async (tx) => {
    const reservation = await lockReservation(tx, reservationId);
    checkChangeable(tx, reservation);
    const wanted = { id: reservationId, ...spanFrom(toInstant(startsAt, tx.club.timeZone), durationMin) };
    const plan = await loadFloorPlan(tx, wanted);
    const court = plan.courts.find(({ id }) => id === courtId);
    if (!court?.sports.includes(reservation.sport))
      throw invalid('courtId', `Choose a court for ${reservation.sport}.`);
    const commitments = await loadCommitments(tx, playerIdsOf(reservation));
    const denial =
      denyCourtTime(tx, plan, court, wanted, overrideReason !== undefined) ??
      denyClash(clashOf([...commitments.values()].flat(), wanted));
    if (denial) throw refusalOf(denial);

    const entries = await saveReservation(tx, reservation, { ...wanted, courtId });
    await notify(
      tx,
      entries.map((entry) =>
        bookingNotice(tx, entry, 'court_moved', 'Your game was moved', `It was ${whenText(tx, reservation.startsAt)}.`),
      ),
    );
    await audit(tx, onBehalfEntries(tx, 'Moved', entries[0] as AgendaEntry, tx.actor.id, overrideReason));
  });
}
