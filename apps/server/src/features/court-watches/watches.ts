import { byId, groupOf } from '@club/domain/common/collections';
import type { FreeSlot, WatchInput, watchView } from '@club/domain/court-watches/schemas';
import { daysBetween } from '@club/domain/time/plain-date';
import type { z } from 'zod';
import { today, whenText } from '../../core/club/current-club';
import type { Call, Ctx } from '../../core/context';
import { lockRows } from '../../core/database/lock';
import { anyOf } from '../../core/database/rows';
import { transaction } from '../../core/database/transaction';
import { conflict, invalid, notFound } from '../../core/errors';
import { loadCommitments } from '../bookings/public';
import { notify } from '../notifications/public';
import { slotFinder } from './find-slots';

const MOST_WATCHES = 10;
const MOST_DAYS_AHEAD = 60;

const current = (ctx: Ctx) =>
  ctx.db.selectFrom('courtWatches').selectAll('courtWatches').where('date', '>=', today(ctx));

async function withSlots<Watch extends WatchInput & { memberId: string }>(
  ctx: Ctx,
  watches: Watch[],
): Promise<(Watch & { slot: FreeSlot | null })[]> {
  if (watches.length === 0) return [];
  const [find, commitments] = [
    await slotFinder(ctx),
    await loadCommitments(
      ctx,
      watches.map(({ memberId }) => memberId),
    ),
  ];
  return watches.map((watch) => ({ ...watch, slot: find(watch, groupOf(commitments, watch.memberId))[0] ?? null }));
}

export async function listWatches(call: Call): Promise<z.infer<typeof watchView>[]> {
  return withSlots(
    call,
    await current(call).where('memberId', '=', call.actor.id).orderBy('date').orderBy('earliest').execute(),
  );
}

export function addWatch(call: Call, input: WatchInput): Promise<{ id: string }> {
  return transaction(call, async (tx) => {
    const memberId = tx.actor.id;
    const ahead = daysBetween(today(tx), input.date);
    if (ahead < 0 || ahead > MOST_DAYS_AHEAD) throw invalid('date', `Choose a day within the next ${MOST_DAYS_AHEAD}.`);
    if (!tx.club.settings.courtLengths.includes(input.durationMin))
      throw invalid('durationMin', 'Choose one of the club’s lengths.');
    await lockRows(tx, 'members', [memberId]);
    if ((await current(tx).where('memberId', '=', memberId).execute()).length >= MOST_WATCHES)
      throw conflict('too_many_watches', `Watch at most ${MOST_WATCHES} times at once.`);
    const offered = (await withSlots(tx, [{ ...input, memberId }]))[0]?.slot !== null;
    return tx.db
      .insertInto('courtWatches')
      .values({ ...input, memberId, offered })
      .onConflict((existing) =>
        existing.columns(['memberId', 'date', 'sport', 'earliest', 'latest', 'durationMin']).doUpdateSet({ offered }),
      )
      .returning('id')
      .executeTakeFirstOrThrow();
  });
}

export async function removeWatch({ db, actor }: Call, watchId: string): Promise<void> {
  await db
    .deleteFrom('courtWatches')
    .where('id', '=', watchId)
    .where('memberId', '=', actor.id)
    .returning('id')
    .executeTakeFirstOrThrow(() => notFound('watch'));
}

/** It looks at what is free, not at why, so a cancellation, a lifted closure and a released day are all noticed. */
export async function tellWatchers(ctx: Ctx): Promise<void> {
  const watches = await current(ctx)
    .innerJoin('members', 'members.id', 'memberId')
    .where('status', '=', 'active')
    .execute();
  const changed = byId((await withSlots(ctx, watches)).filter(({ slot, offered }) => offered !== (slot !== null)));
  if (changed.size === 0) return;
  await transaction(ctx, async (tx) => {
    // Only the server that flips the mark tells the member.
    const flip = (offered: boolean) =>
      tx.db
        .updateTable('courtWatches')
        .set({ offered })
        .where('offered', '=', !offered)
        .where('id', '=', anyOf([...changed.values()].filter((watch) => watch.offered !== offered).map(({ id }) => id)))
        .returning(['id', 'memberId'])
        .execute();
    await flip(false);
    await notify(
      tx,
      (await flip(true)).map(({ id, memberId }) => {
        const { courtName, startsAt } = changed.get(id)?.slot as FreeSlot;
        return {
          memberId,
          id,
          topic: 'bookings',
          type: 'court_free',
          title: 'A court is free',
          body: `${courtName}, ${whenText(tx, startsAt)}. The first to book gets it.`,
          link: '/find-court',
        };
      }),
    );
  });
}

export async function forgetPastWatches(ctx: Ctx): Promise<void> {
  await ctx.db.deleteFrom('courtWatches').where('date', '<', today(ctx)).execute();
}
