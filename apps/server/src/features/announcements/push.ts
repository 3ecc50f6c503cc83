import type { audienceView } from '@club/domain/announcements/schemas';
import { CHANNELS, type Topic } from '@club/domain/notifications/topics';
import { sql } from 'kysely';
import type { z } from 'zod';
import type { Ctx, Tx } from '../../core/context';
import { transaction } from '../../core/database/transaction';
import { inTurns } from '../../core/jobs/in-turns';
import { defineJob } from '../../core/jobs/job';
import { publish } from '../../core/live/publish';
import { addressesOf, loadRecipients, notify, wants } from '../notifications/public';

const AT_A_TIME = 200;
const BEFORE_EVERY_ID = '00000000-0000-0000-0000-000000000000';

const topicOf = (marketing: boolean): Topic => (marketing ? 'marketing' : 'announcements');

/** The audience is everyone who can sign in, and so can choose what they get, except former members. */
async function audienceAfter({ db }: Ctx, memberId: string | null, count: number): Promise<string[]> {
  const rows = await db
    .selectFrom('logins')
    .select('memberId')
    .where('memberId', '>', memberId ?? BEFORE_EVERY_ID)
    .where(sql<boolean>`(select status from members where id = member_id) <> 'expired'`)
    .orderBy('memberId')
    .limit(count)
    .execute();
  return rows.map((row) => row.memberId);
}

export async function countAudience(ctx: Ctx, marketing: boolean): Promise<z.infer<typeof audienceView>> {
  const counts = { inbox: 0, push: 0, email: 0, sms: 0 };
  for (
    let ids = await audienceAfter(ctx, null, 1000);
    ids.length > 0;
    ids = await audienceAfter(ctx, ids.at(-1) ?? null, 1000)
  ) {
    counts.inbox += ids.length;
    for (const recipient of (await loadRecipients(ctx, ids)).values()) {
      for (const channel of CHANNELS) {
        if (
          wants(recipient, topicOf(marketing), channel) &&
          (channel === 'push' || addressesOf(ctx, recipient, channel).length > 0)
        )
          counts[channel]++;
      }
    }
  }
  return counts;
}

/** Tells the next few members, and records how far it got in the same transaction, so each is told once. */
async function tellSome(tx: Tx): Promise<boolean> {
  const due = await tx.db
    .selectFrom('announcements')
    .selectAll()
    .where(sql<boolean>`push and not push_sent`)
    .where('publishedAt', '<=', tx.now)
    .where((eb) => eb('expiresAt', 'is', null).or('expiresAt', '>', tx.now))
    .limit(1)
    .forUpdate()
    .skipLocked()
    .executeTakeFirst();
  if (!due) return false;
  const { id, title, body, marketing } = due;
  const memberIds = await audienceAfter(tx, due.toldThrough, AT_A_TIME);
  await notify(
    tx,
    memberIds.map((memberId) => ({
      memberId,
      topic: topicOf(marketing),
      type: 'announcement',
      id,
      title,
      body,
      link: `/announcements/${id}`,
    })),
  );
  const pushSent = memberIds.length < AT_A_TIME;
  await tx.db
    .updateTable('announcements')
    .set({ toldThrough: memberIds.at(-1), pushSent })
    .where('id', '=', id)
    .execute();
  if (pushSent) await publish(tx, ['/api/announcements']);
  return true;
}

export async function pushDueAnnouncements(ctx: Ctx): Promise<void> {
  await inTurns(ctx.app, () => transaction(ctx, tellSome));
}

export const pushJob = defineJob<null>('announcements.push');
