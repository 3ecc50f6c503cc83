import { denyInactive } from '@club/domain/bookings/rules';
import { isPrimeDay, primeStarts } from '@club/domain/draw/rules';
import type { drawDay, Wish } from '@club/domain/draw/schemas';
import { datesFrom } from '@club/domain/time/plain-date';
import { sql } from 'kysely';
import type { z } from 'zod';
import { clubDays, today } from '../../core/club/current-club';
import type { Call, Ctx } from '../../core/context';
import { lockRows } from '../../core/database/lock';
import { jsonb } from '../../core/database/rows';
import { transaction } from '../../core/database/transaction';
import { conflict, invalid, refusalOf } from '../../core/errors';
import { opensAtFor } from '../bookings/public';

const DAYS_OPEN_FOR_WISHES = 7;

/** A day is drawn at the moment it is released. */
export const drawTimeOf = (ctx: Ctx, date: string): Date =>
  opensAtFor(ctx, clubDays(ctx, date).startsAt, ctx.club.settings.courtDaysAhead);

function openDates(ctx: Ctx): string[] {
  const { settings } = ctx.club;
  return datesFrom(today(ctx), settings.courtDaysAhead + DAYS_OPEN_FOR_WISHES + 1).filter(
    (date) => isPrimeDay(date, settings) && drawTimeOf(ctx, date) > ctx.now,
  );
}

/** The days to come that the member entered or can enter. */
export async function listDrawDays(call: Call): Promise<z.infer<typeof drawDay>[]> {
  const entries = await call.db
    .selectFrom('drawEntries as own')
    .leftJoin('draws', 'draws.date', 'own.date')
    .selectAll('own')
    .select(['seed', sql<number>`(select count(*) from draw_entries where date = draws.date)`.as('entrants')])
    .where('memberId', '=', call.actor.id)
    .where('own.date', '>=', today(call))
    .execute();
  return [...new Set([...entries.map(({ date }) => date), ...openDates(call)])].sort().map((date) => {
    const entry = entries.find((own) => own.date === date);
    const result = entry?.outcome
      ? { ...entry, outcome: entry.outcome, position: entry.position ?? 0, seed: entry.seed ?? '' }
      : null;
    return { date, drawsAt: drawTimeOf(call, date), wishes: entry?.wishes ?? [], result };
  });
}

export function saveWishes(call: Call, date: string, wishes: Wish[]): Promise<void> {
  return transaction(call, async (tx) => {
    const { db, actor, club } = tx;
    await lockRows(tx, 'members', [actor.id]);
    const drawn = await db.selectFrom('draws').select('date').where('date', '=', date).executeTakeFirst();
    if (drawn || !openDates(tx).includes(date)) throw conflict('draw_closed', 'This day is not open for wishes.');
    const inactive = denyInactive(actor.status);
    if (inactive) throw refusalOf(inactive);
    if (
      wishes.some(
        ({ time, durationMin }) =>
          !primeStarts(club.settings).includes(time) || !club.settings.courtLengths.includes(durationMin),
      )
    )
      throw invalid('wishes', 'Wish for a start in prime time, and one of the club’s lengths.');
    await db.deleteFrom('drawEntries').where('memberId', '=', actor.id).where('date', '=', date).execute();
    if (wishes.length > 0)
      await db
        .insertInto('drawEntries')
        .values({ date, memberId: actor.id, wishes: jsonb(wishes) })
        .execute();
  });
}
