import { randomUUID } from 'node:crypto';
import { groupBy, groupOf } from '@club/domain/common/collections';
import { denyLimit, type Player } from '@club/domain/courts/rules';
import { drawOrder, type Entrant, LOSS_MEMORY_DAYS, lossesIn } from '@club/domain/draw/rules';
import type { DrawOutcome, Wish } from '@club/domain/draw/schemas';
import { formatDay } from '@club/domain/format/time';
import { addDays } from '@club/domain/time/plain-date';
import { sql } from 'kysely';
import { newToken } from '../../core/auth/tokens';
import type { Ctx, Tx } from '../../core/context';
import { lockWithMembers } from '../../core/database/lock';
import { insertRows } from '../../core/database/rows';
import { transaction } from '../../core/database/transaction';
import { Refusal } from '../../core/errors';
import { publish } from '../../core/live/publish';
import { loadCourts, loadPlayers, reserveAll } from '../courts/public';
import { notify } from '../notifications/public';
import { drawTimeOf } from './entries';

async function loadEntrants({ db }: Tx, date: string): Promise<(Entrant & { wishes: Wish[] })[]> {
  const rows = await db
    .selectFrom('drawEntries as entry')
    .select(['memberId', 'wishes'])
    .select(
      sql<
        DrawOutcome[]
      >`array(select outcome from draw_entries where member_id = entry.member_id and outcome is not null and date >= ${addDays(date, -LOSS_MEMORY_DAYS)} order by date desc)`.as(
        'outcomes',
      ),
    )
    .where('date', '=', date)
    .where('outcome', 'is', null)
    .execute();
  return rows.map(({ outcomes, ...entrant }) => ({ ...entrant, losses: lossesIn(outcomes) }));
}

/** Each entrant in turn gets their best wish that is still free. The seed is made only now, so nobody can know it sooner. */
async function runDraw(tx: Tx, date: string): Promise<void> {
  await lockWithMembers(tx, 'courts', 'all', async () =>
    (await loadEntrants(tx, date)).map(({ memberId }) => memberId),
  );
  const { seed } = await tx.db
    .insertInto('draws')
    .values({ date, seed: newToken(), drawnAt: tx.now })
    .onConflict((existing) => existing.column('date').doUpdateSet({ date }))
    .returning('seed')
    .executeTakeFirstOrThrow();
  const entrants = drawOrder(await loadEntrants(tx, date), seed).map((entrant) => ({ ...entrant, id: randomUUID() }));
  const courts = await loadCourts(tx);
  // One id for all of an entrant's requests: once one is accepted, the rest are refused as repeats.
  const requests = entrants.flatMap(({ id, memberId, wishes }) =>
    wishes.flatMap(({ sport, time, durationMin }) =>
      courts
        .filter(({ sports }) => sports.includes(sport))
        .map((court) => ({
          id,
          memberId,
          sport,
          durationMin,
          courtId: court.id,
          startsAt: `${date}T${time}`,
          guestMemberNumbers: [],
          actor: { id: memberId },
        })),
    ),
  );
  const replies = requests.length > 0 ? await reserveAll(tx, requests, []) : [];
  const atLimit = await loadPlayers(
    tx,
    entrants.map(({ memberId }) => memberId),
  );
  const codes = groupBy(replies.entries(), ([index]) => requests[index]?.id);
  const results = entrants.map(({ id, memberId, wishes, losses }, place) => {
    const own = groupOf(codes, id).map(([, reply]) => (reply instanceof Refusal ? reply.code : 'won'));
    // Someone who could not have booked anyway, being at their limit say, earns no priority.
    const outcome: DrawOutcome = own.includes('won')
      ? 'won'
      : own.includes('slot_taken') &&
          !denyLimit(atLimit.get(memberId) as Player, tx.club.settings.courtReservationLimit)
        ? 'lost'
        : 'ineligible';
    return {
      date,
      memberId,
      wishes,
      losses,
      outcome,
      position: place + 1,
      reservationId: outcome === 'won' ? id : null,
    };
  });
  if (results.length === 0) return;
  await insertRows(tx.db, 'drawEntries', results)
    .onConflict((existing) =>
      existing.columns(['memberId', 'date']).doUpdateSet(({ ref }) => ({
        losses: ref('excluded.losses'),
        outcome: ref('excluded.outcome'),
        position: ref('excluded.position'),
        reservationId: ref('excluded.reservationId'),
      })),
    )
    .execute();
  await notify(
    tx,
    results
      .filter(({ outcome }) => outcome !== 'won')
      .map(({ memberId, outcome }) => ({
        memberId,
        id: memberId,
        topic: 'bookings',
        type: 'draw_lost',
        title: `No court in the draw for ${formatDay(date)}`,
        link: '/draw',
        body:
          outcome === 'lost'
            ? 'You move up in the next draw. What is left is open to all now.'
            : 'Your wishes could not be booked: the courts were closed, or you were at your limit or busy.',
      })),
  );
  await publish(tx, ['/api/draws', '/api/court']);
}

export async function runDueDraws(ctx: Ctx): Promise<void> {
  for (const { date } of await ctx.db
    .selectFrom('drawEntries')
    .select('date')
    .distinct()
    .where('outcome', 'is', null)
    .orderBy('date')
    .execute())
    if (drawTimeOf(ctx, date) <= ctx.now) await transaction(ctx, (tx) => runDraw(tx, date));
}
