import { randomUUID } from 'node:crypto';
import { clashOf } from '@club/domain/bookings/rules';
import { denyLimit, type Player } from '@club/domain/courts/rules';
import { drawOrder, type Entrant, LOSS_MEMORY_DAYS, lossesIn } from '@club/domain/draw/rules';
import type { DrawOutcome, Wish } from '@club/domain/draw/schemas';
import { formatDay } from '@club/domain/format/time';
import { addDays } from '@club/domain/time/plain-date';
import { spanFrom } from '@club/domain/time/span';
import { atClubTime } from '@club/domain/time/zone';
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
import { callOffDraws, drawTimeOf } from './entries';

type Entered = Entrant & { wishes: Wish[] };

async function loadEntrants({ db }: Tx, date: string): Promise<Entered[]> {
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

type Result = Entered & { outcome: DrawOutcome; reservationId: string | null };

/** Each entrant in turn gets their best wish that is still free, by the path and the limits of any reservation. */
async function grantWishes(tx: Tx, date: string, inOrder: Entered[]): Promise<Result[]> {
  const courts = await loadCourts(tx);
  const entrants = inOrder.map((entrant) => ({ ...entrant, id: randomUUID() }));
  // One id for all of an entrant's requests: once one is accepted, the rest are refused as repeats.
  const requests = entrants.flatMap(({ id, memberId, wishes }) =>
    wishes.flatMap(({ time, ...wish }) =>
      courts
        .filter(({ sports }) => sports.includes(wish.sport))
        .map((court) => ({
          ...wish,
          id,
          memberId,
          courtId: court.id,
          startsAt: `${date}T${time}`,
          guestMemberNumbers: [],
          actor: { id: memberId },
        })),
    ),
  );
  const replies = requests.length > 0 ? await reserveAll(tx, requests, []) : [];
  const won = new Set(replies.flatMap((reply) => (reply instanceof Refusal ? [] : reply.id)));
  const players = await loadPlayers(
    tx,
    entrants.map(({ memberId }) => memberId),
  );
  return entrants.map(({ id, ...entrant }) => {
    if (won.has(id)) return { ...entrant, outcome: 'won', reservationId: id };
    // Someone who could not have taken a court anyway earns no priority.
    const player = players.get(entrant.memberId) as Player;
    const isFree = ({ time, durationMin }: Wish): boolean =>
      !clashOf(player.commitments, { id, ...spanFrom(atClubTime(date, time, tx.club.timeZone), durationMin) });
    const able = player.status === 'active' && !denyLimit(player, tx.club.settings.courtReservationLimit);
    return { ...entrant, outcome: able && entrant.wishes.some(isFree) ? 'lost' : 'ineligible', reservationId: null };
  });
}

/** The seed is made only now, so nobody can know it sooner. Winners are told as for any reservation. */
async function runDraw(tx: Tx, date: string): Promise<void> {
  await lockWithMembers(tx, 'courts', 'all', async () =>
    (await loadEntrants(tx, date)).map(({ memberId }) => memberId),
  );
  const [entrants, seed] = [await loadEntrants(tx, date), newToken()];
  // Another server has just made this draw.
  if (entrants.length === 0) return;
  await tx.db.insertInto('draws').values({ date, seed, drawnAt: tx.now }).execute();
  const results = await grantWishes(tx, date, drawOrder(entrants, seed));
  await tx.db.deleteFrom('drawEntries').where('date', '=', date).execute();
  await insertRows(
    tx.db,
    'drawEntries',
    results.map((result, place) => ({ ...result, date, position: place + 1 })),
  ).execute();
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
            : 'You were at your limit, booked elsewhere then, or not able to book.',
      })),
  );
  await publish(tx, ['/api/draw', '/api/court']);
}

export async function runDueDraws(ctx: Ctx): Promise<void> {
  const waiting = await ctx.db
    .selectFrom('drawEntries')
    .select('date')
    .distinct()
    .where('outcome', 'is', null)
    .orderBy('date')
    .execute();
  if (waiting.length > 0 && !ctx.club.settings.drawOn) return callOffDraws(ctx);
  for (const { date } of waiting)
    if (drawTimeOf(ctx, date) <= ctx.now) await transaction(ctx, (tx) => runDraw(tx, date));
}
