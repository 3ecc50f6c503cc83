import { denyInactive } from '@club/domain/bookings/rules';
import type { WatchInput, watchView } from '@club/domain/court-watches/schemas';
import { SLOT_MINUTES } from '@club/domain/courts/sports';
import { daysBetween } from '@club/domain/time/plain-date';
import { plusMinutes } from '@club/domain/time/span';
import { atClubTime } from '@club/domain/time/zone';
import type { z } from 'zod';
import { actingFor } from '../../core/auth/acting-for';
import { today } from '../../core/club/current-club';
import type { Call, Ctx } from '../../core/context';
import { transaction } from '../../core/database/transaction';
import { conflict, invalid, notFound, refusalOf } from '../../core/errors';
import { loadCourts } from '../courts/public';
import { lockMember } from '../members/public';
import { withSlots } from './find-slots';

const MOST_WATCHES = 10;
const MOST_DAYS_AHEAD = 60;

const watchesOf = (ctx: Ctx, memberId: string) =>
  ctx.db
    .selectFrom('courtWatches')
    .selectAll()
    .where('memberId', '=', memberId)
    .where('date', '>=', today(ctx))
    .orderBy('date')
    .orderBy('earliest')
    .execute();

export async function listWatches(call: Call, memberId?: string): Promise<z.infer<typeof watchView>[]> {
  return withSlots(call, await watchesOf(call, actingFor(call, memberId)));
}

/** A watch that could never be answered is refused. */
async function checkWatch(ctx: Ctx, { sport, date, latest, durationMin }: WatchInput): Promise<void> {
  const ahead = daysBetween(today(ctx), date);
  if (ahead < 0 || ahead > MOST_DAYS_AHEAD) throw invalid('date', `Choose one of the next ${MOST_DAYS_AHEAD} days.`);
  if (plusMinutes(atClubTime(date, latest, ctx.club.timeZone), SLOT_MINUTES) <= ctx.now)
    throw invalid('latest', 'This time has passed.');
  if (!ctx.club.settings.courtLengths.includes(durationMin))
    throw invalid('durationMin', 'Choose one of the club’s lengths.');
  if (!(await loadCourts(ctx)).some(({ sports }) => sports.includes(sport)))
    throw invalid('sport', `The club has no ${sport} court.`);
}

/** Adding the same watch again gives the same answer. */
export function addWatch(call: Call, input: WatchInput): Promise<{ id: string }> {
  return transaction(call, async (tx) => {
    const watch = { ...input, memberId: actingFor(tx, input.memberId) };
    await checkWatch(tx, watch);
    const inactive = denyInactive((await lockMember(tx, watch.memberId)).status);
    if (inactive) throw refusalOf(inactive);
    const offered = (await withSlots(tx, [watch])).some(({ slot }) => slot);
    const saved = await tx.db
      .insertInto('courtWatches')
      .values({ ...watch, offered })
      .onConflict((existing) =>
        existing.columns(['memberId', 'date', 'sport', 'earliest', 'latest', 'durationMin']).doUpdateSet({ offered }),
      )
      .returning('id')
      .executeTakeFirstOrThrow();
    if ((await watchesOf(tx, watch.memberId)).length > MOST_WATCHES)
      throw conflict('too_many_watches', `Watch at most ${MOST_WATCHES} times at once.`);
    return saved;
  });
}

export async function removeWatch(call: Call, watchId: string): Promise<void> {
  const { memberId } = await call.db
    .selectFrom('courtWatches')
    .select('memberId')
    .where('id', '=', watchId)
    .executeTakeFirstOrThrow(() => notFound('watch'));
  actingFor(call, memberId);
  await call.db.deleteFrom('courtWatches').where('id', '=', watchId).execute();
}

export async function forgetPastWatches(ctx: Ctx): Promise<void> {
  await ctx.db.deleteFrom('courtWatches').where('date', '<', today(ctx)).execute();
}
