import type { PushDevice, preferenceInput, preferencesView } from '@club/domain/notifications/schemas';
import { CHANNELS, isLocked, smsConsentWording, TOPICS } from '@club/domain/notifications/topics';
import { sql } from 'kysely';
import type { z } from 'zod';
import type { Call, Ctx } from '../../core/context';
import { transaction } from '../../core/database/transaction';
import { conflict, invalid } from '../../core/errors';
import { areUsableKeys, isPushService, vapidKeys } from '../../services/push/web-push';
import { loadRecipients, type Recipient, smsState, wants } from './recipients';

export async function loadRecipient(ctx: Ctx, memberId: string): Promise<Recipient> {
  return (await loadRecipients(ctx, [memberId])).get(memberId) as Recipient;
}

export async function loadPreferences(call: Call): Promise<z.infer<typeof preferencesView>> {
  const recipient = await loadRecipient(call, call.actor.id);
  const { expo, web } = call.app.services.push;
  return {
    items: TOPICS.flatMap((topic) =>
      CHANNELS.map((channel) => ({
        topic,
        channel,
        enabled: wants(recipient, topic, channel),
        locked: isLocked(topic, channel),
      })),
    ),
    sms: smsState(call, recipient),
    webPushKey: web ? vapidKeys(call.club).publicKey : null,
    expoPush: expo !== undefined,
  };
}

export async function setPreference(
  ctx: Ctx,
  memberId: string,
  { topic, channel, enabled }: z.infer<typeof preferenceInput>,
): Promise<void> {
  if (isLocked(topic, channel) && !enabled) throw conflict('preference_locked', 'Billing e-mail is always sent.');
  const consent = { consentPhone: null as string | null, consentWording: null as string | null };
  if (channel === 'sms' && enabled) {
    const recipient = await loadRecipient(ctx, memberId);
    if (!['ready', 'stopped'].includes(smsState(ctx, recipient)))
      throw conflict('sms_unavailable', 'Texts cannot be sent to you yet.');
    // Twilio goes on refusing a number until it replies START, so asking again is harmless.
    await ctx.db.deleteFrom('stoppedPhones').where('phone', '=', recipient.phone).execute();
    Object.assign(consent, { consentPhone: recipient.phone, consentWording: smsConsentWording(ctx.club.name) });
  }
  const row = { memberId, topic, channel, enabled, ...consent, changedAt: ctx.now };
  await ctx.db
    .insertInto('preferences')
    .values(row)
    .onConflict((existing) => existing.columns(['memberId', 'topic', 'channel']).doUpdateSet(row))
    .execute();
}

/** A device belongs to the sign-in that last named it, and leaves with it. */
export function registerDevice(call: Call, device: PushDevice): Promise<void> {
  if (device.kind === 'web' && !isPushService(device.address))
    throw invalid('address', 'This is not a known push service.');
  if (device.kind === 'web' && !areUsableKeys(device.keys))
    throw invalid('keys', 'Nothing can be encrypted for these keys.');
  const row = { keys: null, ...device, sessionId: call.actor.sessionId, memberId: call.actor.id };
  return transaction(call, async ({ db }) => {
    await db
      .deleteFrom('pushDevices')
      .where('address', '=', row.address)
      .where('sessionId', '<>', row.sessionId)
      .execute();
    // A receipt that is still awaited speaks of the old address.
    await sql`delete from deliveries using push_devices where push_devices.session_id = deliveries.session_id
      and deliveries.session_id = ${row.sessionId} and ticket is not null and address <> ${row.address}`.execute(db);
    await db
      .insertInto('pushDevices')
      .values(row)
      .onConflict((existing) => existing.column('sessionId').doUpdateSet(row))
      .execute();
  });
}
