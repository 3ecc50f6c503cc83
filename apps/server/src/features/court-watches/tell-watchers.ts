import { whenText } from '../../core/club/current-club';
import type { Ctx, Tx } from '../../core/context';
import { anyOf } from '../../core/database/rows';
import { transaction } from '../../core/database/transaction';
import { publish } from '../../core/live/publish';
import { type Notice, notify } from '../notifications/public';
import { bookableDates, withSlots } from './find-slots';

/** Returns the ids whose mark this call changed. With two servers, only the one that changes it tells the member. */
async function mark({ db }: Tx, watches: { id: string }[], offered: boolean): Promise<Set<string>> {
  const changed = await db
    .updateTable('courtWatches')
    .set({ offered })
    .where('offered', '=', !offered)
    .where('id', '=', anyOf(watches.map(({ id }) => id)))
    .returning('id')
    .execute();
  return new Set(changed.map(({ id }) => id));
}

/** It looks at what is free, not at why, so a cancellation, a lifted closure and a released day are all noticed. */
export async function tellWatchers(ctx: Ctx): Promise<void> {
  const watches = await withSlots(
    ctx,
    await ctx.db
      .selectFrom('courtWatches')
      .innerJoin('members', 'members.id', 'memberId')
      .selectAll('courtWatches')
      .where('date', '=', anyOf(bookableDates(ctx)))
      .where('status', '=', 'active')
      .execute(),
  );
  const gone = watches.filter(({ slot, offered }) => offered && !slot);
  const freed = watches.flatMap(({ slot, offered, ...watch }) => (slot && !offered ? { ...watch, slot } : []));
  if (gone.length + freed.length === 0) return;
  await transaction(ctx, async (tx) => {
    await mark(tx, gone, false);
    const marked = await mark(tx, freed, true);
    const notices = freed
      .filter(({ id }) => marked.has(id))
      .map(
        ({ id, memberId, sport, slot }): Notice => ({
          memberId,
          id,
          topic: 'bookings',
          type: 'court_free',
          title: 'A court is free',
          body: `${slot.courtName}, ${whenText(tx, slot.startsAt)}. The first to book gets it.`,
          link: `/find-court?sport=${sport}`,
        }),
      );
    await notify(tx, notices);
    await publish(
      tx,
      ['/api/court-watches'],
      notices.map(({ memberId }) => memberId),
    );
  });
}
