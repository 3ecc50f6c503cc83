import type { BookingState } from '../bookings/kinds';
import { type Commitment, clashOf, denyClash, denyEarly, denyInactive } from '../bookings/rules';
import type { ClubSettings } from '../club/settings';
import type { Denial } from '../common/denial';
import { formatDay } from '../format/time';
import type { MemberStatus } from '../members/roles';
import { addDays } from '../time/plain-date';
import type { Span } from '../time/span';
import type { ClassState } from './kinds';

const FEW_PLACES = 3;

export interface ClassFacts extends Span {
  id: string;
  capacity: number;
  bookedCount: number;
  cancelled: boolean;
}

export interface Booker {
  status: MemberStatus;
  /** Null unless a block is in force. */
  blockedUntil: string | null;
  commitments: Commitment[];
}

/** Why this member cannot have a place. It holds for a promotion as for a new registration. */
export function denyPlace(session: ClassFacts, booker: Booker, override = false): Denial | undefined {
  const blocked =
    booker.blockedUntil && !override
      ? {
          code: 'blocked',
          message: `After repeated no-shows, class booking is paused until ${formatDay(booker.blockedUntil)}.`,
        }
      : undefined;
  return denyInactive(booker.status) ?? denyClash(clashOf(booker.commitments, session)) ?? blocked;
}

/** `opensAt` is in club time. With `override`, staff may seat a latecomer, book early, or pass a block. */
export function denyRegistration(
  session: ClassFacts,
  opensAt: string,
  booker: Booker,
  now: Date,
  override: boolean,
): Denial | undefined {
  if (session.cancelled) return { code: 'class_cancelled', message: 'This class was cancelled.' };
  if (now >= session.endsAt) return { code: 'class_ended', message: 'This class is over.' };
  if (now >= session.startsAt && !override)
    return { code: 'class_started', message: 'This class has already started.' };
  return denyPlace(session, booker, override) ?? (override ? undefined : denyEarly(opensAt, now));
}

export function classState(
  session: ClassFacts,
  opensAt: Date,
  booker: Omit<Booker, 'commitments'>,
  mine: BookingState | null,
  now: Date,
): ClassState {
  if (session.cancelled) return 'cancelled';
  if (now >= session.startsAt) return 'started';
  if (mine === 'booked' || mine === 'waitlisted') return mine;
  if (booker.status !== 'active') return 'inactive';
  if (booker.blockedUntil) return 'blocked';
  if (now < opensAt) return 'opens_later';
  const left = session.capacity - session.bookedCount;
  if (left <= 0) return 'full';
  return left <= FEW_PLACES ? 'few_left' : 'open';
}

/** Walks the waitlist in order while a place is free. Whoever can no longer book is passed over, with the reason. */
export function planPromotions<Entry>(
  freePlaces: number,
  waitlist: Entry[],
  deny: (entry: Entry) => Denial | undefined,
): { promoted: Entry[]; skipped: [Entry, Denial][] } {
  const promoted: Entry[] = [];
  const skipped: [Entry, Denial][] = [];
  for (const entry of waitlist) {
    if (promoted.length >= freePlaces) break;
    const denial = deny(entry);
    if (denial) skipped.push([entry, denial]);
    else promoted.push(entry);
  }
  return { promoted, skipped };
}

/** The first club date whose no-shows still count today. */
export function noShowWindowStart(today: string, { noShowWindowDays }: ClubSettings): string {
  return addDays(today, 1 - noShowWindowDays);
}
