import type { Denial } from '../common/denial';
import { formatWhen } from '../format/time';
import type { MemberStatus } from '../members/roles';
import { overlaps, plusMinutes, type Span } from '../time/span';
import type { Impact } from './schemas';

export const NO_IMPACT: Impact = { cancelled: [], notified: [], warnings: [] };

export function combineImpacts(...impacts: Impact[]): Impact {
  return {
    cancelled: impacts.flatMap(({ cancelled }) => cancelled),
    notified: [...new Set(impacts.flatMap(({ notified }) => notified))],
    warnings: impacts.flatMap(({ warnings }) => warnings),
  };
}

/** Something that a member is booked into. */
export interface Commitment extends Span {
  targetId: string;
  memberId: string;
  title: string;
}

/** What else, among one member's commitments, is at the time of `wanted`. */
export function clashOf(commitments: Commitment[], wanted: Span & { id: string }): Commitment | undefined {
  return commitments.find((other) => other.targetId !== wanted.id && overlaps(other, wanted));
}

export function denyClash(clash: Commitment | undefined): Denial | undefined {
  return clash && { code: 'time_clash', message: `This is at the same time as another booking: ${clash.title}.` };
}

export function denyInactive(status: MemberStatus): Denial | undefined {
  if (status === 'active') return undefined;
  return {
    code: 'membership_inactive',
    message: `This membership is ${status}, so it cannot book. Ask the front desk.`,
  };
}

export const ID_REUSED: Denial = { code: 'id_reused', message: 'This id belongs to another booking.' };

/** The last moment at which cancelling is not late. Hours are real hours, whatever the clocks do. */
export function freeCancelUntil(startsAt: Date, hours: number): Date {
  return plusMinutes(startsAt, -hours * 60);
}

/** `opensAt` is in club time, as it is shown. */
export function denyEarly(opensAt: string, now: Date): Denial | undefined {
  return now.getTime() < Date.parse(opensAt)
    ? { code: 'not_open_yet', message: `Booking for that day opens ${formatWhen(opensAt)}.` }
    : undefined;
}
