import { clashOf, denyClash, denyEarly, denyInactive, ID_REUSED } from '@club/domain/bookings/rules';
import { byId } from '@club/domain/common/collections';
import type { Denial } from '@club/domain/common/denial';
import { denyGuests, denyLimit, denySlot } from '@club/domain/courts/rules';
import type { Court, ReservationReply, reservationInput } from '@club/domain/courts/schemas';
import { SLOT_MINUTES } from '@club/domain/courts/sports';
import { minutesIn, plusMinutes, type Span, spanFrom } from '@club/domain/time/span';
import { clubDate, toInstant } from '@club/domain/time/zone';
import type { z } from 'zod';
import { type AuditEntry, audit } from '../../core/audit';
import { inClubTime } from '../../core/club/current-club';
import type { Ctx, Tx } from '../../core/context';
import { batchedWrite } from '../../core/database/batched-write';
import { lockRows } from '../../core/database/lock';
import { anyOf, insertRows } from '../../core/database/rows';
import { invalid, notFound, type Refusal, refusalOf } from '../../core/errors';
import { publish } from '../../core/live/publish';
import { type AgendaEntry, bookingNotice, onBehalfEntries, opensAtFor, putAgenda } from '../bookings/public';
import { type Notice, notify } from '../notifications/public';
import { type FloorPlan, loadFloorPlan } from './floor-plan';
import { courtEntry, guestNotice, loadPlayers, memberIdsByNumber, playerIdsOf } from './players';
import { awaitingDraw, denyUndrawn } from './prime-time';
import type { ReservationRow } from './tables';

type Request = z.infer<typeof reservationInput> & { memberId: string };

/** Whether this time on this court is free and released. A reservation that is being moved is not in its own way. */
export function denyCourtTime(
  ctx: Ctx,
  plan: FloorPlan,
  court: Court,
  wanted: Span & { id: string },
  override: boolean,
): Denial | undefined {
  const { timeZone, settings } = ctx.club;
  const hours = plan.hoursOf(court, clubDate(wanted.startsAt, timeZone));
  const others = plan.blocking(court).filter(({ reservationId }) => reservationId !== wanted.id);
  const opensAt = inClubTime(ctx, opensAtFor(ctx, wanted.startsAt, settings.courtDaysAhead));
  return (
    denySlot(wanted, hours, others, settings.courtLengths, ctx.now) ??
    (override ? undefined : denyEarly(opensAt, ctx.now))
  );
}

function isSameBooking(earlier: ReservationRow, wanted: Omit<Request, 'startsAt'> & Span): boolean {
  return (
    earlier.memberId === wanted.memberId &&
    earlier.courtId === wanted.courtId &&
    earlier.startsAt.getTime() === wanted.startsAt.getTime() &&
    minutesIn(earlier) === wanted.durationMin
  );
}

/** Decides requests in order, keeping them out of `held` time. A club has few courts and they may share floors, so it locks them all. */
export async function reserveAll(
  tx: Tx,
  asked: (Request & { actor: { id: string } })[],
  held: Span[],
): Promise<(ReservationReply | Refusal)[]> {
  const { settings, timeZone } = tx.club;
  const idOf = await memberIdsByNumber(
    tx,
    asked.flatMap(({ guestMemberNumbers }) => guestMemberNumbers),
  );
  const requests = asked.map((request) => ({
    ...request,
    ...spanFrom(toInstant(request.startsAt, timeZone), request.durationMin),
    guestIds: request.guestMemberNumbers.map((number) => idOf(number) ?? ''),
  }));
  const memberIds = requests.flatMap(({ memberId, guestIds }) => [memberId, ...guestIds.filter(Boolean)]);

  const times = requests.flatMap(({ startsAt, endsAt }) => [startsAt.getTime(), endsAt.getTime()]);
  // Nothing earlier than the half hour now running can be booked, so history is never loaded.
  const from = Math.max(Math.min(...times), plusMinutes(tx.now, -SLOT_MINUTES).getTime());
  const [, , plan, players, known] = await Promise.all([
    lockRows(tx, 'members', memberIds),
    lockRows(tx, 'courts', 'all'),
    loadFloorPlan(tx, { startsAt: new Date(from), endsAt: new Date(Math.max(...times)) }),
    loadPlayers(tx, memberIds),
    tx.db
      .selectFrom('courtReservations')
      .selectAll()
      .where('id', '=', anyOf(requests.map(({ id }) => id)))
      .execute()
      .then(byId),
  ]);

  const made: ReservationRow[] = [];
  const entries: AgendaEntry[] = [];
  const notices: Notice[] = [];
  const audited: AuditEntry[] = [];
  const replies = requests.map((request): ReservationReply | Refusal => {
    const { id, courtId, memberId, guestIds, startsAt, endsAt, overrideReason, actor } = request;
    const earlier = known.get(id);
    if (earlier) return isSameBooking(earlier, request) ? { ok: true, ...earlier } : refusalOf(ID_REUSED);
    const court = plan.courts.find((candidate) => candidate.id === courtId);
    const host = players.get(memberId);
    if (!court || !host) return notFound(court ? 'member' : 'court');
    const sport = court.sports.find((offered) => offered === (request.sport ?? offered));
    if (!sport) return invalid('sport', 'This court is not for that sport.');

    const denial =
      denyInactive(host.status) ??
      denyCourtTime(tx, plan, court, request, overrideReason !== undefined) ??
      (overrideReason ? undefined : (denyUndrawn(held, request) ?? denyLimit(host, settings.courtReservationLimit))) ??
      denyClash(clashOf(host.commitments, request)) ??
      denyGuests(
        memberId,
        guestIds.map((guestId) => players.get(guestId)),
        request,
        settings.courtGuestLimit,
      );
    if (denial) return refusalOf(denial);

    const reservation: ReservationRow = {
      id,
      courtId,
      memberId,
      sport,
      guestIds,
      startsAt,
      endsAt,
      status: 'confirmed',
      late: false,
      createdAt: tx.now,
    };
    made.push(reservation);
    known.set(id, reservation);
    plan.add(reservation);
    host.hosting++;
    for (const playerId of playerIdsOf(reservation)) {
      const entry = courtEntry(reservation, court.name, playerId);
      players.get(playerId)?.commitments.push(entry);
      entries.push(entry);
      notices.push(
        playerId === memberId
          ? bookingNotice(tx, entry, 'court_booked', 'Your court is booked')
          : guestNotice(tx, entry, host),
      );
    }
    audited.push(
      ...onBehalfEntries(tx, 'Booked', courtEntry(reservation, court.name, memberId), actor.id, overrideReason),
    );
    return { ok: true, ...reservation };
  });
  if (made.length === 0) return replies;

  await Promise.all([
    notify(tx, notices),
    insertRows(tx.db, 'courtReservations', made).execute(),
    putAgenda(tx, entries),
    audit(tx, audited),
    publish(tx, ['/api/court']),
  ]);
  return replies;
}

export const reserve = batchedWrite<Request, ReservationReply>(async (tx, asked) =>
  reserveAll(tx, asked, await awaitingDraw(tx)),
);
