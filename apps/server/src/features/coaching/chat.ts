import { ID_REUSED } from '@club/domain/bookings/rules';
import { chatLink } from '@club/domain/coaching/rules';
import type { chatView, messageInput, unreadMessages } from '@club/domain/coaching/schemas';
import { plusMinutes } from '@club/domain/time/span';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Call, Tx } from '../../core/context';
import { lockRows } from '../../core/database/lock';
import { PAGE_SIZE, readCursor, toPage } from '../../core/database/page';
import { transaction } from '../../core/database/transaction';
import { conflict, Refusal, refusalOf } from '../../core/errors';
import { publish } from '../../core/live/publish';
import { markNoticesRead, notify } from '../notifications/public';
import { loadPair } from './pair';

const MOST_A_MINUTE = 30;
// A burst of messages is announced once.
const QUIET_MINUTES = 15;

async function openChat(call: Call, memberId: string) {
  const { member, trainer } = await loadPair(call, memberId);
  if (!trainer) throw conflict('no_trainer', 'No trainer is assigned.');
  const [me, other] = member.id === call.actor.id ? [member, trainer] : [trainer, member];
  const chat = { memberId, trainerId: trainer.id };
  const blocks = await call.db
    .selectFrom('chatBlocks')
    .select('blockerId')
    .where('blockerId', 'in', [me.id, other.id])
    .where('blockedId', 'in', [me.id, other.id])
    .execute();
  const blocked =
    blocks.length === 0
      ? null
      : blocks.some(({ blockerId }) => blockerId === me.id)
        ? ('by_me' as const)
        : ('by_them' as const);
  return {
    me,
    other,
    chat,
    blocked,
    messages: call.db
      .selectFrom('messages')
      .selectAll()
      .where((eb) => eb.and(chat))
      .orderBy('seq', 'desc'),
  };
}

const announce = (tx: Tx, { memberId, trainerId }: { memberId: string; trainerId: string }): Promise<void> =>
  publish(tx, ['/api/chats', '/api/clients'], [memberId, trainerId]);

/** Newest first. */
export async function listMessages(
  call: Call,
  memberId: string,
  cursor: string | undefined,
): Promise<z.infer<typeof chatView>> {
  const [before] = readCursor(cursor, [z.int()]) ?? [Number.MAX_SAFE_INTEGER];
  const { other, blocked, messages } = await openChat(call, memberId);
  const rows = await messages
    .where('seq', '<', before)
    .limit(PAGE_SIZE + 1)
    .execute();
  return {
    ...toPage(
      rows.map((row) => ({ ...row, mine: row.senderId === call.actor.id })),
      ({ seq }) => [seq],
    ),
    with: other,
    blocked,
  };
}

export function sendMessage(call: Call, memberId: string, { id, body }: z.infer<typeof messageInput>): Promise<void> {
  return transaction(call, async (tx) => {
    await lockRows(tx, 'members', [memberId]);
    const { me, other, chat, blocked, messages } = await openChat(tx, memberId);
    const earlier = await tx.db.selectFrom('messages').selectAll().where('id', '=', id).executeTakeFirst();
    if (earlier?.senderId === me.id && earlier.memberId === memberId && earlier.body === body) return;
    if (earlier) throw refusalOf(ID_REUSED);
    if (blocked) throw conflict('chat_blocked', 'This chat is blocked.');
    const recent = (await messages.limit(2 * MOST_A_MINUTE).execute()).filter(({ senderId }) => senderId === me.id);
    if (recent.filter(({ sentAt }) => sentAt > plusMinutes(tx.now, -1)).length >= MOST_A_MINUTE)
      throw new Refusal(429, 'too_fast', 'That is a lot of messages. Wait a minute.');
    await tx.db
      .insertInto('messages')
      .values({ ...chat, id, body, senderId: me.id, sentAt: tx.now })
      .execute();
    await announce(tx, chat);
    if (recent.some(({ readAt, sentAt }) => !readAt && sentAt > plusMinutes(tx.now, -QUIET_MINUTES))) return;
    await notify(tx, [
      {
        memberId: other.id,
        topic: 'trainer',
        type: 'message',
        id,
        title: me.id === memberId ? 'New message from a client' : 'New message from your trainer',
        body: 'Open the app to read it.',
        link: chatLink(memberId, other.id),
      },
    ]);
  });
}

export function markMessagesRead(call: Call, memberId: string, through: number): Promise<void> {
  return transaction(call, async (tx) => {
    const { other, chat } = await openChat(tx, memberId);
    const read = await tx.db
      .updateTable('messages')
      .set({ readAt: tx.now })
      .where((eb) => eb.and({ ...chat, senderId: other.id }))
      .where('readAt', 'is', null)
      .where('seq', '<=', through)
      .returning('id')
      .execute();
    if (read.length === 0) return;
    await markNoticesRead(tx, tx.actor.id, 'message', chatLink(memberId, tx.actor.id));
    await announce(tx, chat);
  });
}

export function setBlocked(call: Call, memberId: string, blocked: boolean): Promise<void> {
  return transaction(call, async (tx) => {
    const { me, other, chat } = await openChat(tx, memberId);
    const block = { blockerId: me.id, blockedId: other.id };
    await (blocked
      ? tx.db
          .insertInto('chatBlocks')
          .values(block)
          .onConflict((existing) => existing.doNothing())
      : tx.db.deleteFrom('chatBlocks').where((eb) => eb.and(block))
    ).execute();
    await announce(tx, chat);
  });
}

/** Only current chats count. */
export async function countUnreadMessages({ db, actor: { id } }: Call): Promise<z.infer<typeof unreadMessages>> {
  const unread = sql`select count(*) from members join messages on member_id = members.id and messages.trainer_id = members.trainer_id where read_at is null and sender_id <> ${id}`;
  return db
    .selectNoFrom([
      sql<number>`(${unread} and members.id = ${id})`.as('fromTrainer'),
      sql<number>`(${unread} and members.trainer_id = ${id})`.as('fromClients'),
    ])
    .executeTakeFirstOrThrow();
}
