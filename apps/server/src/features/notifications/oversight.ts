import { randomUUID } from 'node:crypto';
import type { channelsView, failureView } from '@club/domain/notifications/schemas';
import type { Channel } from '@club/domain/notifications/topics';
import { z } from 'zod';
import type { Call, Ctx } from '../../core/context';
import { PAGE_SIZE, type Page, readCursor, toPage } from '../../core/database/page';
import { transaction } from '../../core/database/transaction';
import { conflict } from '../../core/errors';
import { notify } from './notify';
import { loadRecipient } from './preferences';
import { addressesOf } from './recipients';
import type { Notice } from './tables';

export function describeChannels({ app }: Ctx): z.infer<typeof channelsView> {
  const { mail, sms, push } = app.services;
  return {
    email: mail.kind,
    sms: sms !== undefined,
    expoPush: push.expo !== undefined,
    webPush: push.web !== undefined,
  };
}

/** Goes to the manager's own address or devices, by the same path as any notice. */
export async function sendTest(call: Call, channel: Channel): Promise<void> {
  if (channel !== 'push' && addressesOf(call, await loadRecipient(call, call.actor.id), channel).length === 0) {
    throw conflict('no_address', 'This channel is off, or your own member record has no address for it.');
  }
  const notice: Notice = {
    memberId: call.actor.id,
    topic: 'bookings',
    type: 'test',
    id: randomUUID(),
    title: 'Test message',
    body: 'This channel works.',
    link: '/inbox',
  };
  await transaction(call, (tx) => notify(tx, [notice], channel));
}

export async function listFailures(
  { db }: Ctx,
  cursor: string | undefined,
): Promise<Page<z.infer<typeof failureView>>> {
  const [before] = readCursor(cursor, [z.int()]) ?? [Number.MAX_SAFE_INTEGER];
  const rows = await db
    .selectFrom('deliveries')
    .innerJoin('notifications', 'seq', 'notificationSeq')
    .innerJoin('members', 'members.id', 'memberId')
    .select([
      'deliveries.id',
      'channel',
      'title',
      'error',
      'attempts',
      'failedAt',
      'dueAt as retryAt',
      'firstName',
      'lastName',
    ])
    .where('error', 'is not', null)
    .$narrowType<{ error: string; failedAt: Date }>()
    .where('deliveries.id', '<', before)
    .orderBy('deliveries.id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return toPage(rows, ({ id }) => [id]);
}
