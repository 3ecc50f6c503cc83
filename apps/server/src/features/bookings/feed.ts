import { randomUUID } from 'node:crypto';
import type { feedView } from '@club/domain/bookings/schemas';
import type { z } from 'zod';
import { isSigned, sign } from '../../core/auth/tokens';
import type { Call, Ctx } from '../../core/context';
import { notFound } from '../../core/errors';

export async function loadFeed({ app, db, club, actor }: Call): Promise<z.infer<typeof feedView>> {
  const feed = await db.selectFrom('calendarFeeds').select('id').where('memberId', '=', actor.id).executeTakeFirst();
  return {
    url: feed
      ? `${app.config.publicUrl}/api/calendar-feeds/${feed.id}/${sign(club, 'feed', feed.id)}/bookings.ics`
      : null,
  };
}

/** A new address ends the old one. */
export async function renewFeed(call: Call): Promise<z.infer<typeof feedView>> {
  const feed = { memberId: call.actor.id, id: randomUUID() };
  await call.db
    .insertInto('calendarFeeds')
    .values(feed)
    .onConflict((existing) => existing.column('memberId').doUpdateSet(feed))
    .execute();
  return loadFeed(call);
}

export async function revokeFeed({ db, actor }: Call): Promise<void> {
  await db.deleteFrom('calendarFeeds').where('memberId', '=', actor.id).execute();
}

export async function feedOwner({ db, club }: Ctx, feedId: string, signature: string): Promise<string> {
  const feed = await db.selectFrom('calendarFeeds').select('memberId').where('id', '=', feedId).executeTakeFirst();
  if (!feed || !isSigned(club, 'feed', feedId, signature)) throw notFound('calendar');
  return feed.memberId;
}
