import { CHANNELS, type Channel } from '@club/domain/notifications/topics';
import { addDays } from '@club/domain/time/plain-date';
import { plusMinutes } from '@club/domain/time/span';
import { atClubTime, clubTime } from '@club/domain/time/zone';
import { sql, type Updateable } from 'kysely';
import { today } from '../../core/club/current-club';
import { type Ctx, perApp } from '../../core/context';
import { anyOf } from '../../core/database/rows';
import type { Tables } from '../../core/database/tables';
import { inTurns } from '../../core/jobs/in-turns';
import { defineJob } from '../../core/jobs/job';
import { SendFailure } from '../../services/send-failure';
import { addressesOf, loadRecipients, type Recipient, wants } from './recipients';
import { type Outgoing, sendOn } from './send';

const AT_A_TIME: Record<Channel, number> = { push: 100, email: 5, sms: 5 };
// A server that dies while sending leaves its deliveries to another after this time.
const LEASE_MINUTES = 3;
const RECEIPT_AFTER_MINUTES = 15;
const RETRY_AFTER_MINUTES = [1, 5, 15, 60, 180, 720];
// Marketing texts keep to the hours that every US state allows.
const MARKETING_SMS_HOURS = { from: '09:00', until: '20:00' };

async function claim({ db, now }: Ctx, channel: Channel): Promise<Outgoing[]> {
  const { rows } = await sql<Outgoing>`
    with due as (
      select id from deliveries where channel = ${channel} and due_at <= ${now}
      order by bulk, due_at limit ${AT_A_TIME[channel]} for update skip locked
    ), claimed as (
      update deliveries set due_at = ${plusMinutes(now, LEASE_MINUTES)} where id = any(array(select id from due)) returning *
    )
    select claimed.id, attempts, ticket, session_id, member_id, topic, type, subject_id, title, body, link, email, phone,
      (select json_build_object('kind', kind, 'address', address, 'keys', keys) from push_devices
        where session_id = claimed.session_id) as device
    from claimed join notifications on seq = notification_seq join members on members.id = member_id`.execute(db);
  return rows;
}

async function recordFailure(
  { app, db, now }: Ctx,
  channel: Channel,
  item: Outgoing,
  { verdict, message }: SendFailure,
): Promise<void> {
  app.log.warn({ channel, verdict, delivery: item.id }, 'a message was not delivered');
  const wait = verdict === 'retry' ? RETRY_AFTER_MINUTES[item.attempts] : undefined;
  const failure = {
    attempts: item.attempts + 1,
    error: message.slice(0, 300),
    failedAt: now,
    ticket: null,
    dueAt: wait ? plusMinutes(now, wait) : null,
  };
  await db.updateTable('deliveries').set(failure).where('id', '=', item.id).execute();
  if (verdict !== 'unreachable') return;
  if (item.device) await db.deleteFrom('pushDevices').where('address', '=', item.device.address).execute();
  else if (channel === 'sms' && item.phone)
    await db
      .insertInto('stoppedPhones')
      .values({ phone: item.phone })
      .onConflict((existing) => existing.doNothing())
      .execute();
}

function nextMarketingHour(ctx: Ctx): Date | undefined {
  const time = clubTime(ctx.now, ctx.club.timeZone);
  if (time >= MARKETING_SMS_HOURS.from && time < MARKETING_SMS_HOURS.until) return undefined;
  return atClubTime(
    addDays(today(ctx), time < MARKETING_SMS_HOURS.from ? 0 : 1),
    MARKETING_SMS_HOURS.from,
    ctx.club.timeZone,
  );
}

/** Sends one batch, and returns whether there was any. */
async function deliverSome(ctx: Ctx, channel: Channel): Promise<boolean> {
  const claimed = await claim(ctx, channel);
  if (claimed.length === 0) return false;
  const reschedule = (id: number, changes: Updateable<Tables['deliveries']>) =>
    ctx.db.updateTable('deliveries').set(changes).where('id', '=', id).execute();
  const recipients = await loadRecipients(
    ctx,
    claimed.map(({ memberId }) => memberId),
  );
  const finished: number[] = [];
  const ready: Outgoing[] = [];
  for (const item of claimed) {
    // The member may have opted out, or changed their number, since this was queued.
    const recipient = recipients.get(item.memberId) as Recipient;
    const wanted =
      (item.type === 'test' || wants(recipient, item.topic, channel)) &&
      addressesOf(ctx, recipient, channel).length > 0;
    const dueAt = channel === 'sms' && item.topic === 'marketing' ? nextMarketingHour(ctx) : undefined;
    if (!wanted) finished.push(item.id);
    else if (dueAt) await reschedule(item.id, { dueAt });
    else ready.push(item);
  }

  const results = await sendOn(ctx, channel, ready);
  for (const [index, item] of ready.entries()) {
    const result = results[index];
    if (result instanceof SendFailure) await recordFailure(ctx, channel, item, result);
    else if (result)
      await reschedule(item.id, { ...result, error: null, dueAt: plusMinutes(ctx.now, RECEIPT_AFTER_MINUTES) });
    else finished.push(item.id);
  }
  await ctx.db.deleteFrom('deliveries').where('id', '=', anyOf(finished)).execute();
  return true;
}

const sending = perApp(() => new Set<Channel>());

/** One sender per channel and server, so that a large announcement takes a steady small share of the machine. */
export async function deliverDue(ctx: Ctx): Promise<void> {
  const { app } = ctx;
  const busy = sending(app);
  const idle = CHANNELS.filter((channel) => !busy.has(channel));
  await Promise.all(
    idle.map(async (channel) => {
      busy.add(channel);
      try {
        await inTurns(app, () => deliverSome({ ...ctx, now: app.clock.now() }, channel));
      } finally {
        busy.delete(channel);
      }
    }),
  );
}

export const deliverJob = defineJob<null>('notifications.deliver');
