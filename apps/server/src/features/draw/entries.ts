import { denyInactive } from '@club/domain/bookings/rules';
import { canHost } from '@club/domain/courts/rules';
import { isPrimeDay, primeStarts } from '@club/domain/draw/rules';
import type { drawDay, wishesInput } from '@club/domain/draw/schemas';
import { formatDay, formatTime } from '@club/domain/format/time';
import { datesFrom } from '@club/domain/time/plain-date';
import { spanFrom } from '@club/domain/time/span';
import { atClubTime } from '@club/domain/time/zone';
import { sql } from 'kysely';
import type { z } from 'zod';
import { actingFor } from '../../core/auth/acting-for';
import { clubDays, today, whenText } from '../../core/club/current-club';
import type { Call, Ctx } from '../../core/context';
import { lockRows } from '../../core/database/lock';
import { jsonb } from '../../core/database/rows';
import { transaction } from '../../core/database/transaction';
import { conflict, invalid, refusalOf } from '../../core/errors';
import { opensAtFor } from '../bookings/public';
import { loadCourts } from '../courts/public';
import { lockMember } from '../members/public';
import { notify } from '../notifications/public';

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
export async function listDrawDays(call: Call, memberId?: string): Promise<z.infer<typeof drawDay>[]> {
  const entries = await call.db
    .selectFrom('drawEntries as own')
    .leftJoin('draws', 'draws.date', 'own.date')
    .selectAll('own')
    .select(['seed', sql<number>`(select count(*) from draw_entries where date = draws.date)`.as('entrants')])
    .where('memberId', '=', actingFor(call, memberId))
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

export function saveWishes(call: Call, date: string, { wishes, ...who }: z.infer<typeof wishesInput>): Promise<void> {
  return transaction(call, async (tx) => {
    const [{ db, club }, memberId] = [tx, actingFor(tx, who.memberId)];
    const inactive = denyInactive((await lockMember(tx, memberId)).status);
    // The draw locks the courts, so an entry at the last instant is either in it or refused.
    await lockRows(tx, 'courts', 'all');
    const drawn = await db.selectFrom('draws').select('date').where('date', '=', date).executeTakeFirst();
    if (drawn || !openDates(tx).includes(date)) throw conflict('draw_closed', 'This day is not open for wishes.');
    await db.deleteFrom('drawEntries').where('memberId', '=', memberId).where('date', '=', date).execute();
    if (wishes.length === 0) return;
    if (inactive) throw refusalOf(inactive);
    const courts = await loadCourts(tx);
    for (const [index, { sport, time, durationMin }] of wishes.entries()) {
      if (!primeStarts(club.settings).includes(time))
        throw invalid(`wishes.${index}.time`, 'Choose a start in prime time.');
      if (!club.settings.courtLengths.includes(durationMin))
        throw invalid(`wishes.${index}.durationMin`, 'Choose one of the club’s lengths.');
      const use = { sport, ...spanFrom(atClubTime(date, time, club.timeZone), durationMin) };
      if (!courts.some((court) => canHost(court, use, club.timeZone)))
        throw invalid(
          `wishes.${index}.time`,
          `No ${sport} court is open for ${durationMin} minutes from ${formatTime(time)}.`,
        );
    }
    await db
      .insertInto('drawEntries')
      .values({ date, memberId, wishes: jsonb(wishes) })
      .execute();
  });
}

/** For a club that has turned the draw off: whoever was waiting for one is told to book as usual. */
export function callOffDraws(ctx: Ctx): Promise<void> {
  return transaction(ctx, async (tx) => {
    const waiting = await tx.db.deleteFrom('drawEntries').where('outcome', 'is', null).returningAll().execute();
    await notify(
      tx,
      waiting.map(({ memberId, date }) => ({
        memberId,
        id: memberId,
        topic: 'bookings',
        type: 'draw_off',
        title: `There is no draw for ${formatDay(date)}`,
        body: `Its courts open to everyone on ${whenText(tx, drawTimeOf(tx, date))}.`,
        link: `/book?what=courts&day=${date}`,
      })),
    );
  });
}
