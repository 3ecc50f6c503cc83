import { CHANNELS, type Channel, type Topic } from '@club/domain/notifications/topics';
import { sql } from 'kysely';
import type { Tx } from '../../core/context';
import { insertRows } from '../../core/database/rows';
import { publish } from '../../core/live/publish';
import { deliverJob } from './deliver';
import { addressesOf, loadRecipients, type Recipient, wants } from './recipients';
import type { Notice } from './tables';

const BULK_TOPICS: Topic[] = ['announcements', 'marketing'];

/** A payer hears of their dependants' bookings and bills. */
function guardianCopy(notice: Notice, { guardianId, firstName }: Recipient): Notice[] {
  if (!guardianId || !['bookings', 'billing'].includes(notice.topic)) return [];
  return [
    {
      ...notice,
      memberId: guardianId,
      title: `For ${firstName}: ${notice.title}`,
      link: `${notice.link}${notice.link.includes('?') ? '&' : '?'}for=${notice.memberId}`,
    },
  ];
}

/**
 * The one way to tell members anything. In the caller's transaction it writes each notice to the inbox and queues a
 * delivery on every channel that the member has on, or on `only` that channel.
 */
export async function notify(tx: Tx, notices: Notice[], only?: Channel): Promise<void> {
  if (notices.length === 0) return;
  const memberIds = notices.map(({ memberId }) => memberId);
  const recipients = await loadRecipients(tx, memberIds);
  await notify(
    tx,
    notices.flatMap((notice) => guardianCopy(notice, recipients.get(notice.memberId) as Recipient)),
  );
  const channelsOf = ({ memberId, topic }: Pick<Notice, 'memberId' | 'topic'>): Channel[] =>
    only
      ? [only]
      : CHANNELS.filter((channel) => !tx.inboxOnly && wants(recipients.get(memberId) as Recipient, topic, channel));

  const rows = notices.map(({ id, ...notice }) => ({
    ...notice,
    subjectId: id,
    pushQueued: channelsOf(notice).includes('push'),
    createdAt: tx.now,
  }));
  const [stored] = await Promise.all([
    insertRows(tx.db, 'notifications', rows).returning(['seq', 'memberId', 'topic']).execute(),
    publish(tx, ['/api/me/notifications'], memberIds),
  ]);
  const deliveries = stored.flatMap((notice) =>
    channelsOf(notice).flatMap((channel) =>
      addressesOf(tx, recipients.get(notice.memberId) as Recipient, channel).map((sessionId) => ({
        notificationSeq: notice.seq,
        channel,
        sessionId,
        bulk: BULK_TOPICS.includes(notice.topic),
        dueAt: tx.now,
      })),
    ),
  );
  if (deliveries.length > 0)
    await Promise.all([insertRows(tx.db, 'deliveries', deliveries).execute(), deliverJob.queue(tx, null)]);
}

/** Takes an announcement out of every inbox, with whatever has not yet been sent. */
export async function withdrawAnnouncement(tx: Tx, announcementId: string): Promise<void> {
  await tx.db
    .deleteFrom('notifications')
    .where('subjectId', '=', announcementId)
    .where(sql<boolean>`type = 'announcement'`)
    .execute();
  await publish(tx, ['/api/me/notifications']);
}

export async function notifyManagers(tx: Tx, notice: Omit<Notice, 'memberId'>): Promise<void> {
  const managers = await tx.db
    .selectFrom('members')
    .select('id')
    .where(sql<boolean>`role = 'staff' and staff_level = 'manager'`)
    .execute();
  await notify(
    tx,
    managers.map(({ id }) => ({ ...notice, memberId: id })),
  );
}

/** For notices whose subject the member has now seen for themselves. */
export async function markNoticesRead(tx: Tx, memberId: string, type: string, link: string): Promise<void> {
  const { numUpdatedRows } = await tx.db
    .updateTable('notifications')
    .set({ readAt: tx.now, pushQueued: false })
    .where((eb) => eb.and({ memberId, type, link }))
    .where('readAt', 'is', null)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) await publish(tx, ['/api/me/notifications'], [memberId]);
}
