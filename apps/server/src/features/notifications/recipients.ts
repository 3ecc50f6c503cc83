import { byId } from '@club/domain/common/collections';
import type { PushDevice, preferencesView } from '@club/domain/notifications/schemas';
import { type Channel, isEnabled, type Topic } from '@club/domain/notifications/topics';
import { sql } from 'kysely';
import type { z } from 'zod';
import { guardianIdOn } from '../../core/auth/family';
import { today } from '../../core/club/current-club';
import type { Ctx } from '../../core/context';

export interface Recipient {
  id: string;
  email: string | null;
  phone: string | null;
  firstName: string;
  /** For a dependant, their household's payer. */
  guardianId: string | null;
  stopped: boolean;
  /** By `topic channel`. */
  choices: Record<string, boolean> | null;
  devices: { session: string; kind: PushDevice['kind'] }[] | null;
}

export async function loadRecipients(ctx: Ctx, memberIds: string[]): Promise<Map<string, Recipient>> {
  const { rows } = await sql<Recipient>`
    select id, email, phone, first_name, ${guardianIdOn(today(ctx))} as guardian_id,
      exists (select from stopped_phones where phone = members.phone) as stopped,
      (select json_object_agg(topic || ' ' || channel, enabled) from preferences
        where member_id = members.id and (channel <> 'sms' or consent_phone = members.phone)) as choices,
      (select json_agg(json_build_object('session', session_id, 'kind', kind)) from push_devices
        where member_id = members.id) as devices
    from members where id = any(${memberIds})`.execute(ctx.db);
  return byId(rows);
}

export function wants({ choices }: Recipient, topic: Topic, channel: Channel): boolean {
  return isEnabled(topic, channel, choices?.[`${topic} ${channel}`]);
}

export function smsState({ app }: Ctx, { phone, stopped }: Recipient): z.infer<typeof preferencesView>['sms'] {
  if (!app.services.sms) return 'not_configured';
  if (!phone || !/^\+\d+$/.test(phone)) return 'no_phone';
  return stopped ? 'stopped' : 'ready';
}

/** Every place at which a channel can reach this member, whatever their preferences: each device, or null for their one address. */
export function addressesOf(ctx: Ctx, recipient: Recipient, channel: Channel): (string | null)[] {
  if (channel === 'push')
    return (recipient.devices ?? []).filter(({ kind }) => ctx.app.services.push[kind]).map(({ session }) => session);
  return (channel === 'email' ? recipient.email : smsState(ctx, recipient) === 'ready') ? [null] : [];
}
