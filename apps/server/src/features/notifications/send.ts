import { groupBy } from '@club/domain/common/collections';
import type { PushDevice } from '@club/domain/notifications/schemas';
import { type Channel, isLocked, pushBody } from '@club/domain/notifications/topics';
import type { Ctx } from '../../core/context';
import { asSendFailure, type SendResult } from '../../services/send-failure';
import type { Notice } from './tables';
import { unsubscribeUrl } from './unsubscribe-url';

const PUSH_BODY_LENGTH = 300;
const SMS_LENGTH = 300;

export interface Outgoing extends Omit<Notice, 'id'> {
  id: number;
  subjectId: string;
  attempts: number;
  ticket: string | null;
  sessionId: string | null;
  email: string | null;
  phone: string | null;
  device: PushDevice | null;
}

const shorten = (text: string, length: number): string =>
  [...text].length > length ? `${[...text].slice(0, length - 3).join('')}...` : text;

async function sendMail(ctx: Ctx, { memberId, topic, email, title, body, link }: Outgoing): Promise<undefined> {
  const action = {
    label: link === '/account/billing' ? 'Pay now' : 'Open in the app',
    url: ctx.app.config.publicUrl + link,
  };
  const unsubscribe = isLocked(topic, 'email') ? undefined : unsubscribeUrl(ctx, memberId, topic);
  await ctx.app.services.mail.send(email ?? '', {
    clubName: ctx.club.name,
    subject: title,
    body,
    action,
    smallPrint:
      topic === 'marketing'
        ? `This is an advertisement from ${[ctx.club.name, ctx.club.settings.postalAddress].filter(Boolean).join(', ')}.`
        : undefined,
    unsubscribeUrl: unsubscribe,
  });
}

// One character outside the GSM alphabet would more than halve what fits in a text.
const plainPunctuation = (text: string): string =>
  text
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[–—−·]/g, '-')
    .replaceAll('…', '...');

async function sendSms({ app, club }: Ctx, { phone, title, body, ticket }: Outgoing): Promise<SendResult> {
  if (ticket) return app.services.sms?.receipt(ticket).catch(() => undefined);
  const text = shorten(plainPunctuation(`${club.name}: ${title}. ${body}`), SMS_LENGTH);
  return app.services.sms?.send(phone ?? '', `${text} Reply STOP to opt out.`);
}

async function sendPushes({ app, club }: Ctx, items: Outgoing[]): Promise<SendResult[]> {
  const results = new Map<Outgoing, SendResult>();
  const record = (group: Outgoing[], answers: SendResult[] = []): void => {
    for (const [index, item] of group.entries()) results.set(item, answers[index]);
  };
  for (const [kind, group] of groupBy(items, ({ device, ticket }) => (ticket ? 'receipt' : device?.kind))) {
    if (kind === 'receipt') {
      const tickets = group.map(({ ticket }) => ticket ?? '');
      // The push has gone; a receipt that cannot be fetched is no reason to send it again.
      record(group, await app.services.push.expo?.receipts?.(tickets).catch(() => []));
    } else if (kind) {
      const messages = group.map(({ device, title, body, topic, type, subjectId, link }) => ({
        device: device as PushDevice,
        title,
        body: shorten(pushBody({ topic, body }), PUSH_BODY_LENGTH),
        data: { type, id: subjectId, link },
      }));
      record(group, await app.services.push[kind]?.send(club, messages));
    }
  }
  return items.map((item) => results.get(item));
}

/** One result for each item, in order. */
export function sendOn(ctx: Ctx, channel: Channel, items: Outgoing[]): Promise<SendResult[]> {
  if (channel === 'push') return sendPushes(ctx, items);
  const send = channel === 'email' ? sendMail : sendSms;
  return Promise.all(items.map((item) => send(ctx, item).catch(asSendFailure)));
}
