import type { reportView } from '@club/domain/coaching/schemas';
import { z } from 'zod';
import { audit } from '../../core/audit';
import type { Call, Ctx } from '../../core/context';
import { PAGE_SIZE, type Page, readCursor, toPage } from '../../core/database/page';
import { nameOf } from '../../core/database/rows';
import { transaction } from '../../core/database/transaction';
import { notFound } from '../../core/errors';
import { publish } from '../../core/live/publish';
import { notify, notifyManagers } from '../notifications/public';

/** Whoever received a message can report it. That one message then becomes visible to managers. */
export function reportMessage(call: Call, messageId: string, reason: string): Promise<void> {
  return transaction(call, async (tx) => {
    const { db, actor } = tx;
    await db
      .selectFrom('messages')
      .select('id')
      .where('id', '=', messageId)
      .where('senderId', '<>', actor.id)
      .where((eb) => eb.or({ memberId: actor.id, trainerId: actor.id }))
      .executeTakeFirstOrThrow(() => notFound('message'));
    const fresh = await db
      .insertInto('messageReports')
      .values({ id: messageId, reporterId: actor.id, reason, reportedAt: tx.now })
      .onConflict((existing) => existing.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (fresh)
      await notifyManagers(tx, {
        topic: 'trainer',
        type: 'message_reported',
        id: messageId,
        title: 'A message was reported',
        body: 'It is waiting for a manager.',
        link: '/manage/reported',
      });
  });
}

export async function listReports({ db }: Ctx, cursor: string | undefined): Promise<Page<z.infer<typeof reportView>>> {
  const [after] = readCursor(cursor, [z.int()]) ?? [0];
  const rows = await db
    .selectFrom('messageReports')
    .innerJoin('messages', 'messages.id', 'messageReports.id')
    .select([
      'messages.id',
      'seq',
      'reason',
      'body',
      'sentAt',
      'senderId',
      nameOf('senderId').as('sender'),
      nameOf('reporterId').as('reporter'),
    ])
    .where('seq', '>', after)
    .orderBy('seq')
    .limit(PAGE_SIZE + 1)
    .execute();
  return toPage(rows, ({ seq }) => [seq]);
}

export function settleReport(call: Call, messageId: string, removeMessage: boolean): Promise<void> {
  return transaction(call, async (tx) => {
    const { reporterId } = await tx.db
      .deleteFrom('messageReports')
      .where('id', '=', messageId)
      .returning('reporterId')
      .executeTakeFirstOrThrow(() => notFound('report'));
    const removed = removeMessage
      ? await tx.db.deleteFrom('messages').where('id', '=', messageId).returning('senderId').executeTakeFirst()
      : undefined;
    if (removed)
      await audit(tx, [{ area: 'accounts', summary: 'Removed a reported message', memberId: removed.senderId }]);
    await publish(tx, ['/api/chats', '/api/clients'], [reporterId, ...(removed ? [removed.senderId] : [])]);
    await notify(tx, [
      {
        memberId: reporterId,
        topic: 'trainer',
        type: 'report_settled',
        id: messageId,
        title: 'A manager has read your report',
        body: removed ? 'The message was removed.' : 'The message stays. You can still block the chat.',
        link: '/inbox',
      },
    ]);
  });
}
