import { setTimeout } from 'node:timers/promises';
import type { ExpoPushErrorReceipt } from 'expo-server-sdk';
import { asSendFailure, SEND_TIMEOUT_MS, SendFailure, type Verdict } from '../send-failure';
import { PUSH_TTL_SECONDS, type PushChannel, type SendResult } from './push-channel';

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
        const answers = await inTime(expo.sendPushNotificationsAsync(chunk)).then(
          (tickets) => tickets.map((ticket) => (ticket.status === 'ok' ? { ticket: ticket.id } : failureOf(ticket))),
          (error) => chunk.map(() => asSendFailure(error)),
        );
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
