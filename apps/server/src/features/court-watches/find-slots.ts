import { groupOf, remember } from '@club/domain/common/collections';
import type { FreeSlot, SlotWish, WatchInput } from '@club/domain/court-watches/schemas';
import { datesFrom } from '@club/domain/time/plain-date';
import { overlaps, type Span, spanFrom } from '@club/domain/time/span';
import { clubTime } from '@club/domain/time/zone';
import { actingFor } from '../../core/auth/acting-for';
import { clubDays, today } from '../../core/club/current-club';
import type { Call, Ctx } from '../../core/context';
import { loadCommitments, opensAtFor } from '../bookings/public';
import { awaitingDraw, denyUndrawn, freeStarts, loadFloorPlan } from '../courts/public';

const SHOWN_EACH_DAY = 2;

export const bookableDates = (ctx: Ctx): string[] =>
  datesFrom(today(ctx), ctx.club.settings.courtDaysAhead + 1).filter(
    (date) => opensAtFor(ctx, clubDays(ctx, date).startsAt, ctx.club.settings.courtDaysAhead) <= ctx.now,
  );

/** Reads the bookable days once, and returns a search of them: the slots that fit a wish, earliest first, one for each start. */
async function slotFinder(ctx: Ctx): Promise<(wish: WatchInput, busy: Span[]) => FreeSlot[]> {
  const dates = bookableDates(ctx);
  const [plan, held] = [await loadFloorPlan(ctx, clubDays(ctx, today(ctx), dates.length)), await awaitingDraw(ctx)];
  const known = new Map<string, (FreeSlot & Span & { time: string })[]>();
  const allFree = ({ sport, date, durationMin }: WatchInput) =>
    plan.courts
      .filter(({ sports }) => sports.includes(sport) && dates.includes(date))
      .flatMap((court) =>
        freeStarts(ctx, plan, court, date)
          .filter(({ lengths }) => lengths.includes(durationMin))
          .map(({ startsAt }) => ({
            ...spanFrom(startsAt, durationMin),
            time: clubTime(startsAt, ctx.club.timeZone),
            courtId: court.id,
            courtName: court.name,
            sport,
            durationMin,
          })),
      )
      .sort((a, b) => a.startsAt.getTime() - b.startsAt.getTime())
      .filter((slot, index, all) => slot.time !== all[index - 1]?.time && !denyUndrawn(held, slot));
  return (wish, busy) =>
    remember(known, `${wish.sport} ${wish.date} ${wish.durationMin}`, () => allFree(wish)).filter(
      (slot) => slot.time >= wish.earliest && slot.time <= wish.latest && !busy.some((other) => overlaps(other, slot)),
    );
}

export async function nextFreeCourts(call: Call, wish: SlotWish): Promise<FreeSlot[]> {
  const memberId = actingFor(call, wish.memberId);
  const [find, commitments] = [await slotFinder(call), await loadCommitments(call, [memberId])];
  return bookableDates(call).flatMap((date) =>
    find({ ...wish, date }, groupOf(commitments, memberId)).slice(0, SHOWN_EACH_DAY),
  );
}

/** Each watch with the earliest slot that fits it and that its member is free for. */
export async function withSlots<Watch extends WatchInput & { memberId: string }>(
  ctx: Ctx,
  watches: Watch[],
): Promise<(Watch & { slot: FreeSlot | null })[]> {
  if (watches.length === 0) return [];
  const find = await slotFinder(ctx);
  // Most watches are for times with nothing free, and their members' bookings need not be read.
  const hopeful = watches.filter((watch) => find(watch, []).length > 0).map(({ memberId }) => memberId);
  const commitments = await loadCommitments(ctx, hopeful);
  return watches.map((watch) => ({ ...watch, slot: find(watch, groupOf(commitments, watch.memberId))[0] ?? null }));
}
