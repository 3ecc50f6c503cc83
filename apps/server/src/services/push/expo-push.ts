import { setTimeout } from 'node:timers/promises';
import { groupBy } from '@club/domain/common/collections';
import type { Expo, ExpoPushErrorReceipt, ExpoPushMessage } from 'expo-server-sdk';
import { asSendFailure, SEND_TIMEOUT_MS, SendFailure, type SendResult, type Verdict } from '../send-failure';
import { PUSH_TTL_SECONDS, type PushChannel } from './push-channel';

// Expo takes 600 messages a second from a project.
const MS_PER_MESSAGE = 2;

const VERDICTS: Record<string, Verdict> = {
  DeviceNotRegistered: 'unreachable',
  MessageRateExceeded: 'retry',
  ExpoError: 'retry',
  ProviderError: 'retry',
};

// Expo's message quotes the device's token, so only the name of the error is kept.
function failureOf({ details }: ExpoPushErrorReceipt): SendFailure {
  const name = details?.error ?? 'ExpoError';
  return new SendFailure(VERDICTS[name] ?? 'give-up', `Expo push: ${name}`);
}

// The SDK sets no timeout of its own.
function inTime<T>(request: Promise<T>): Promise<T> {
  return Promise.race([
    request,
    setTimeout(SEND_TIMEOUT_MS, null, { ref: false }).then(() =>
      Promise.reject(new Error('Expo push did not answer.')),
    ),
  ]);
}

interface RequestError extends Error {
  code?: string;
  /** For tokens of several projects, each project's. */
  details?: Record<string, string[]>;
}

async function sendChunk(expo: Expo, chunk: ExpoPushMessage[]): Promise<SendResult[]> {
  try {
    const tickets = await inTime(expo.sendPushNotificationsAsync(chunk));
    return tickets.map((ticket) => (ticket.status === 'ok' ? { ticket: ticket.id } : failureOf(ticket)));
  } catch (error) {
    const { code, details = {} } = error as RequestError;
    // One token from another build of the app fails the whole request.
    const projects = code === 'PUSH_TOO_MANY_EXPERIENCE_IDS' ? Object.values(details) : [];
    const groups = [
      ...groupBy(chunk, ({ to }) => projects.findIndex((tokens) => tokens.includes(String(to)))).values(),
    ];
    if (groups.length < 2)
      return chunk.map(() => (code ? new SendFailure('retry', `Expo push: ${code}`) : asSendFailure(error)));
    const [sent, results] = [groups.flat(), (await Promise.all(groups.map((group) => sendChunk(expo, group)))).flat()];
    return chunk.map((message) => results[sent.indexOf(message)]);
  }
}

export function expoPush(accessToken: string | undefined): PushChannel {
  const connect = async () => new (await import('expo-server-sdk')).Expo({ accessToken });
  return {
    async send(_club, messages) {
      const expo = await connect();
      const results: SendResult[] = [];
      const outgoing = messages.map(({ device, ...content }) => ({
        ...content,
        to: device.address,
        sound: 'default',
        channelId: 'default',
        ttl: PUSH_TTL_SECONDS,
      }));
      for (const chunk of expo.chunkPushNotifications(outgoing)) {
        const [answers] = await Promise.all([sendChunk(expo, chunk), setTimeout(chunk.length * MS_PER_MESSAGE)]);
        results.push(...answers);
      }
      return results;
    },
    async receipts(tickets) {
      const expo = await connect();
      const results: SendResult[] = [];
      for (const chunk of expo.chunkPushNotificationReceiptIds(tickets)) {
        const receipts = await inTime(expo.getPushNotificationReceiptsAsync(chunk));
        results.push(
          ...chunk
            .map((ticket) => receipts[ticket])
            .map((receipt) => (receipt?.status === 'error' ? failureOf(receipt) : undefined)),
        );
      }
      return results;
    },
  };
}
