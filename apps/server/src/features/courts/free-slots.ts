import { denySlot } from '@club/domain/courts/rules';
import type { Court } from '@club/domain/courts/schemas';
import { SLOT_MINUTES } from '@club/domain/courts/sports';
import { minutesIn, plusMinutes, type Span, spanFrom } from '@club/domain/time/span';
import type { Ctx } from '../../core/context';
import type { FloorPlan } from './floor-plan';

/** The starts on this court and day at which a reservation of some length would be accepted. */
export function freeStarts(
  ctx: Ctx,
  plan: FloorPlan,
  court: Court,
  date: string,
): { startsAt: Date; lengths: number[] }[] {
  const { courtLengths } = ctx.club.settings;
  const [hours, blocking] = [plan.hoursOf(court, date), plan.blocking(court)];
  return halfHoursIn(hours)
    .map((startsAt) => ({
      startsAt,
      lengths: courtLengths.filter(
        (length) => !denySlot(spanFrom(startsAt, length), hours, blocking, courtLengths, ctx.now),
      ),
    }))
    .filter(({ lengths }) => lengths.length > 0);
}

export function halfHoursIn(hours: Span): Date[] {
  return Array.from({ length: minutesIn(hours) / SLOT_MINUTES }, (_, index) =>
    plusMinutes(hours.startsAt, index * SLOT_MINUTES),
  );
}
