import type { AnnouncementInput, AnnouncementView } from '@club/domain/announcements/schemas';
import { id } from '@club/domain/common/schemas';
import { belongsTo } from '@club/domain/members/roles';
import { toInstant } from '@club/domain/time/zone';
import { z } from 'zod';
import type { Call, Ctx } from '../../core/context';
import { PAGE_SIZE, type Page, readCursor, toPage } from '../../core/database/page';
import { transaction } from '../../core/database/transaction';
import { invalid, notFound } from '../../core/errors';
import { publish } from '../../core/live/publish';
import { withdrawAnnouncement } from '../notifications/public';
import { pushJob } from './push';
import type { AnnouncementRow } from './tables';

function toView({ now }: Ctx, row: AnnouncementRow): AnnouncementView {
  return {
    ...row,
    state: row.publishedAt > now ? 'scheduled' : row.expiresAt && row.expiresAt <= now ? 'expired' : 'live',
  };
}

/** Newest first. Members see the live ones. */
export async function listAnnouncements(
  ctx: Ctx,
  which: 'live' | 'all',
  cursor: string | undefined,
): Promise<Page<AnnouncementView>> {
  const before = readCursor(cursor, [z.coerce.date(), id]);
  let query = ctx.db
    .selectFrom('announcements')
    .selectAll()
    .orderBy('publishedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_SIZE + 1);
  if (which === 'live')
    query = query
      .where('publishedAt', '<=', ctx.now)
      .where((eb) => eb('expiresAt', 'is', null).or('expiresAt', '>', ctx.now));
  if (before) query = query.where((eb) => eb(eb.refTuple('publishedAt', 'id'), '<', eb.tuple(...before)));
  return toPage(
    (await query.execute()).map((row) => toView(ctx, row)),
    (row) => [row.publishedAt, row.id],
  );
}

/** An expired one can still be opened from its notice. */
export async function viewAnnouncement(call: Call, announcementId: string): Promise<AnnouncementView> {
  const row = await call.db.selectFrom('announcements').selectAll().where('id', '=', announcementId).executeTakeFirst();
  if (!row || (row.publishedAt > call.now && !belongsTo('manager', call.actor))) throw notFound('announcement');
  return toView(call, row);
}

export function saveAnnouncement(
  ctx: Ctx,
  input: AnnouncementInput,
  announcementId?: string,
): Promise<AnnouncementView> {
  const instantOf = (text: string | null | undefined): Date | null =>
    text ? toInstant(text, ctx.club.timeZone) : null;
  const columns = {
    ...input,
    publishedAt: instantOf(input.publishedAt) ?? ctx.now,
    expiresAt: instantOf(input.expiresAt),
  };
  if (columns.expiresAt && columns.expiresAt < columns.publishedAt)
    throw invalid('expiresAt', 'Expire after it is published.');
  return transaction(ctx, async (tx) => {
    const row = announcementId
      ? await tx.db
          .updateTable('announcements')
          .set(columns)
          .where('id', '=', announcementId)
          .returningAll()
          .executeTakeFirstOrThrow(() => notFound('announcement'))
      : await tx.db.insertInto('announcements').values(columns).returningAll().executeTakeFirstOrThrow();
    await pushJob.queue(tx, null);
    await publish(tx, ['/api/announcements']);
    return toView(tx, row);
  });
}

export function deleteAnnouncement(ctx: Ctx, announcementId: string): Promise<void> {
  return transaction(ctx, async (tx) => {
    await tx.db.deleteFrom('announcements').where('id', '=', announcementId).execute();
    await withdrawAnnouncement(tx, announcementId);
    await publish(tx, ['/api/announcements']);
  });
}
