import { type Commitment, clashOf, freeCancelUntil } from '../bookings/rules';
import type { ClubSettings } from '../club/settings';
import type { Denial } from '../common/denial';
import { countOf } from '../format/names';
import type { MemberStatus } from '../members/roles';
import { weekdayOf } from '../time/plain-date';
import { minutesIn, overlaps, plusMinutes, type Span } from '../time/span';
import { atClubTime, clubDate } from '../time/zone';
import type { Court } from './schemas';
import { SLOT_MINUTES, type Sport } from './sports';

/** Time in which courts cannot be booked: a reservation on one, or a closure of some or (null) all. */
export interface Occupied extends Span {
  courtIds: string[] | null;
  reservationId: string | null;
  reason: string;
  /** For a lesson, a program or a league match. */
  held?: boolean;
}

type Floor = Pick<Court, 'id' | 'linedOnId'>;

/** A court and one lined on it block each other. Two lined side by side on one floor do not. */
export function sharesFloor(a: Floor, b: Floor): boolean {
  return a.id === b.id || a.linedOnId === b.id || b.linedOnId === a.id;
}

export function occupies({ courtIds }: Pick<Occupied, 'courtIds'>, court: Floor, courts: Floor[]): boolean {
  return courtIds === null || courts.some((other) => courtIds.includes(other.id) && sharesFloor(court, other));
}

export function openHours(court: Court, date: string, zone: string): Span {
  const { opensAt, closesAt } = court.weekdayHours.find(({ weekday }) => weekday === weekdayOf(date)) ?? court;
  return { startsAt: atClubTime(date, opensAt, zone), endsAt: atClubTime(date, closesAt, zone) };
}

export function fitsIn(slot: Span, hours: Span): boolean {
  return slot.startsAt >= hours.startsAt && slot.endsAt <= hours.endsAt;
}

/** Whether a court's hours, and its sports if the use has one, allow it. */
export function canHost(court: Court, use: Span & { sport?: Sport }, zone: string): boolean {
  return (
    (!use.sport || court.sports.includes(use.sport)) &&
    fitsIn(use, openHours(court, clubDate(use.startsAt, zone), zone))
  );
}

/** Whether this time on a court can be booked by anyone. `occupied` is what blocks that court. */
export function denySlot(
  slot: Span,
  hours: Span,
  occupied: Occupied[],
  lengths: number[],
  now: Date,
): Denial | undefined {
  if (minutesIn({ startsAt: hours.startsAt, endsAt: slot.startsAt }) % SLOT_MINUTES !== 0)
    return { code: 'bad_start', message: 'Reservations start on the hour or the half hour.' };
  if (!lengths.includes(minutesIn(slot)))
    return { code: 'bad_length', message: `A reservation lasts ${lengths.join(' or ')} minutes.` };
  if (!fitsIn(slot, hours)) return { code: 'outside_hours', message: 'This is outside the court’s hours.' };
  if (plusMinutes(slot.startsAt, SLOT_MINUTES) <= now) return { code: 'slot_passed', message: 'This time has passed.' };
  const inTheWay = occupied.find((other) => overlaps(other, slot));
  if (!inTheWay) return undefined;
  return inTheWay.reservationId
    ? { code: 'slot_taken', message: 'Slot just taken' }
    : { code: 'court_closed', message: `This court is closed then: ${inTheWay.reason}` };
}

export interface Player {
  id: string;
  status: MemberStatus;
  /** Reservations that they host and that have not ended. */
  hosting: number;
  commitments: Commitment[];
}

export function denyLimit({ hosting }: Player, limit: number): Denial | undefined {
  if (hosting < limit) return undefined;
  return {
    code: 'reservation_limit',
    message: `You have reached the limit of ${countOf(limit, 'upcoming court reservation')}. Play or cancel one first.`,
  };
}

/** One answer covers every reason that concerns the guest, so that a number reveals nothing about its owner. */
export function denyGuests(
  hostId: string,
  guests: (Player | undefined)[],
  wanted: Span & { id: string },
  limit: number,
): Denial | undefined {
  if (guests.length > limit) return { code: 'too_many_guests', message: `Bring at most ${countOf(limit, 'guest')}.` };
  const bad = guests.findIndex(
    (guest, index) =>
      guest?.status !== 'active' ||
      guest.id === hostId ||
      guests.indexOf(guest) !== index ||
      clashOf(guest.commitments, wanted),
  );
  return bad < 0
    ? undefined
    : { code: 'guest_unavailable', message: `Guest ${bad + 1} cannot be added. Check the member number with them.` };
}

/** What cancelling costs now. A slip that is undone within minutes of booking is free. */
export function lateFee(
  { startsAt, createdAt }: { startsAt: Date; createdAt: Date },
  settings: ClubSettings,
  now: Date,
): number {
  const late = now > freeCancelUntil(startsAt, settings.courtLateCancelHours);
  return late && now > plusMinutes(createdAt, settings.courtFeeGraceMinutes) ? settings.courtLateFeeCents : 0;
}
