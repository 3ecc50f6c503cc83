import { createECDH } from 'node:crypto';
import type { Agent } from 'node:https';
import { sign } from '../../core/auth/tokens';
import type { Club } from '../../core/club/club';
import { asSendFailure, SEND_TIMEOUT_MS, SendFailure } from '../send-failure';
import { PUSH_TTL_SECONDS, type PushChannel } from './push-channel';

const PUSH_SERVICES =
  /^https:\/\/(fcm\.googleapis\.com|updates\.push\.services\.mozilla\.com|[a-z\d-]+\.push\.apple\.com|[a-z\d-]+\.notify\.windows\.com)\//;

/** The browser names the address that the server will call, so only the browsers' own push services are allowed. */
export function isPushService(endpoint: string): boolean {
  return PUSH_SERVICES.test(endpoint);
}

/** The library would refuse other lengths at every send. */
export function areUsableKeys({ p256dh, auth }: { p256dh: string; auth: string }): boolean {
  return Buffer.from(p256dh, 'base64url').length === 65 && Buffer.from(auth, 'base64url').length >= 16;
}

/** Subscriptions are tied to these keys. They follow from the club's secret, so every server has the same. */
export function vapidKeys(club: Club): { publicKey: string; privateKey: string } {
  const privateKey = sign(club, 'web-push', '');
  const curve = createECDH('prime256v1');
  curve.setPrivateKey(privateKey, 'base64url');
  return { publicKey: curve.getPublicKey('base64url'), privateKey };
}

function failureOf(error: Error & { statusCode?: number }): SendFailure {
  const status = error.statusCode;
  if (status === undefined) return asSendFailure(error);
  const verdict =
    status === 404 || status === 410 ? 'unreachable' : status === 429 || status >= 500 ? 'retry' : 'give-up';
  return new SendFailure(verdict, `Web Push: the browser’s service answered ${status}`);
}

/** `contact` is whom the push services can write to. `agent` carries the requests, through a proxy for example. */
export function webPush(contact: string, agent?: Agent): PushChannel {
  return {
    async send(club, messages) {
      const { sendNotification } = await import('web-push');
      const options = {
        vapidDetails: { subject: `mailto:${contact}`, ...vapidKeys(club) },
        TTL: PUSH_TTL_SECONDS,
        timeout: SEND_TIMEOUT_MS,
        agent,
      };
      return Promise.all(
        messages.map(async ({ device, ...content }) => {
          if (device.kind !== 'web') return new SendFailure('unreachable', 'This is not a browser’s subscription.');
          return sendNotification(
            { endpoint: device.address, keys: device.keys },
            JSON.stringify(content),
            options,
          ).then(() => undefined, failureOf);
        }),
      );
    },
  };
}
