import type { Twilio } from 'twilio';
import { SEND_TIMEOUT_MS, SendFailure, type SendResult } from '../send-failure';

declare module '../../core/context' {
  interface Services {
    sms: SmsChannel | undefined;
  }
}

export interface SmsChannel {
  /** Throws a SendFailure, which is `unreachable` when the person has replied STOP. */
  send(to: string, text: string): Promise<SendResult>;
  /** A text that was accepted can still fail on its way, as every one does from an unregistered sender. */
  receipt(ticket: string): Promise<SendResult>;
}

export interface TwilioAccount {
  accountSid: string;
  authToken: string;
  /** A phone number, or the id of a messaging service. */
  from: string;
}

const REPLIED_STOP = 21610;

// A request that timed out may have been sent, and Twilio takes no idempotency key, so only a clear "not sent" is retried.
function failureOf({ status, code }: { status?: number; code?: number | string }): SendFailure {
  if (code === REPLIED_STOP) return new SendFailure('unreachable', 'This number replied STOP.');
  const notSent =
    status === 429 ||
    status === 401 ||
    status === 503 ||
    ['ECONNREFUSED', 'ENOTFOUND', 'EAI_AGAIN'].includes(String(code));
  return new SendFailure(notSent ? 'retry' : 'give-up', `Twilio error ${code ?? status}`);
}

export async function connectTwilio({ accountSid, authToken }: TwilioAccount): Promise<Twilio> {
  const { default: twilio } = await import('twilio');
  return twilio(accountSid, authToken, { timeout: SEND_TIMEOUT_MS });
}

export function twilioSms(account: TwilioAccount, connect = connectTwilio): SmsChannel {
  const sender = account.from.startsWith('MG') ? { messagingServiceSid: account.from } : { from: account.from };
  let client: Promise<Twilio> | undefined;
  return {
    async send(to, body) {
      client ??= connect(account);
      const { sid } = await (await client).messages
        .create({ to, body, ...sender })
        .catch((error) => Promise.reject(failureOf(error)));
      return { ticket: sid };
    },
    async receipt(sid) {
      client ??= connect(account);
      const { status, errorCode } = await (await client).messages(sid).fetch();
      return status === 'failed' || status === 'undelivered' ? failureOf({ code: errorCode ?? status }) : undefined;
    },
  };
}
