import { randomUUID } from 'node:crypto';
import { DEFAULT_SETTINGS } from '@club/domain/club/settings';
import { formatWhen } from '@club/domain/format/time';
import { addDays } from '@club/domain/time/plain-date';
import type { Span } from '@club/domain/time/span';
import { atClubTime, clubDate, clubIso } from '@club/domain/time/zone';
import type { Updateable } from 'kysely';
import { newToken } from '../auth/tokens';
import { type App, type Ctx, perApp } from '../context';
import type { Db } from '../database/database';
import type { Tables } from '../database/tables';
import type { Club } from './club';
import { readSecret } from './secret';

const lastRead = perApp((): { club?: Club } => ({}));

export async function ensureClub(db: Db): Promise<void> {
  await db
    .insertInto('club')
    .values({ secret: newToken() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** A context for this moment. The club is read afresh unless the caller has just seen that it has not changed. */
export async function contextOf(app: App, seenRevision?: string): Promise<Ctx> {
  const cache = lastRead(app);
  let { club } = cache;
  if (!club || club.revision !== seenRevision) {
    const row = await app.db.selectFrom('club').selectAll().executeTakeFirstOrThrow();
    const secret = await readSecret(app.config, row.secret, club?.secret);
    club = { ...row, secret, settings: { ...DEFAULT_SETTINGS, ...row.settings } };
    cache.club = club;
  }
  return { app, db: app.db, club, now: app.clock.now() };
}

/** `settings` replaces what is stored; a setting left out of it has its default. */
export async function updateClub(db: Db, changes: Updateable<Tables['club']>): Promise<void> {
  await db
    .updateTable('club')
    .set({ ...changes, revision: randomUUID() })
    .execute();
}

export function today({ now, club }: Ctx): string {
  return clubDate(now, club.timeZone);
}

/** An instant as the text that `@club/domain/format/time` reads, for a message or an export. */
export function inClubTime({ club }: Ctx, instant: Date): string {
  return clubIso(instant, club.timeZone);
}

/** "Sun, Mar 14, 6:30 pm". A message is read later, so it never says "today". */
export function whenText(ctx: Ctx, instant: Date): string {
  return formatWhen(inClubTime(ctx, instant));
}

/** Whole club days, however long the clocks make them. */
export function clubDays({ club }: Ctx, first: string, count = 1): Span {
  return {
    startsAt: atClubTime(first, '00:00', club.timeZone),
    endsAt: atClubTime(addDays(first, count), '00:00', club.timeZone),
  };
}
