import type { noticeView, unreadView } from '@club/domain/notifications/schemas';
import { pushBody } from '@club/domain/notifications/topics';
import { DAY_MS } from '@club/domain/time/plain-date';
import { z } from 'zod';
import type { Call, Ctx } from '../../core/context';
import { PAGE_SIZE, type Page, readCursor, toPage, wholeList } from '../../core/database/page';

type NoticeView = z.infer<typeof noticeView>;

const COLUMNS = ['seq', 'topic', 'type', 'subjectId as id', 'title', 'body', 'link', 'createdAt', 'readAt'] as const;
const MOST_UNREAD_COUNTED = 100;
const KEEP_DAYS = 180;

export async function listNotices({ db, actor }: Call, cursor: string | undefined): Promise<Page<NoticeView>> {
  const [before] = readCursor(cursor, [z.int()]) ?? [Number.MAX_SAFE_INTEGER];
  const rows = await db
    .selectFrom('notifications')
    .select(COLUMNS)
    .where('memberId', '=', actor.id)
    .where('seq', '<', before)
    .orderBy('seq', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return toPage(rows, ({ seq }) => [seq]);
}

export async function countUnread({ db, actor }: Call): Promise<z.infer<typeof unreadView>> {
  const rows = await db
    .selectFrom('notifications')
    .select('seq')
    .where('memberId', '=', actor.id)
    .where('readAt', 'is', null)
    .limit(MOST_UNREAD_COUNTED)
    .execute();
  return { unread: rows.length };
}

export async function markRead({ db, actor, now }: Call, through: number): Promise<void> {
  await db
    .updateTable('notifications')
    .set({ readAt: now, pushQueued: false })
    .where('memberId', '=', actor.id)
    .where('readAt', 'is', null)
    .where('seq', '<=', through)
    .execute();
}

/** The local push channel: each queued notice is handed out once, oldest first. */
export async function takePushQueue({ db, actor }: Call): Promise<Page<NoticeView>> {
  const rows = await db
    .updateTable('notifications')
    .set({ pushQueued: false })
    .where('memberId', '=', actor.id)
    .where('readAt', 'is', null)
    .where('pushQueued', '=', true)
    .returning(COLUMNS)
    .execute();
  return wholeList(rows.map((row) => ({ ...row, body: pushBody(row) })).sort((a, b) => a.seq - b.seq));
}

export async function forgetOldNotices({ db, now }: Ctx): Promise<void> {
  await db
    .deleteFrom('notifications')
    .where('createdAt', '<', new Date(now.getTime() - KEEP_DAYS * DAY_MS))
    .execute();
}
