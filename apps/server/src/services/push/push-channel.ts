import type { PushDevice } from '@club/domain/notifications/schemas';
import type { Club } from '../../core/club/club';
import type { SendResult } from '../send-failure';

declare module '../../core/context' {
  interface Services {
    /** The remote channels that are turned on. The local one, a queue that open apps fetch, needs no service. */
    push: { expo?: PushChannel; web?: PushChannel };
  }
}

export interface PushMessage {
  device: PushDevice;
  title: string;
  body: string;
  data: { type: string; id: string; link: string };
}

export interface PushChannel {
  /** One result for each message, in order. */
  send(club: Club, messages: PushMessage[]): Promise<SendResult[]>;
  /** One result for each ticket, in order. */
  receipts?(tickets: string[]): Promise<SendResult[]>;
}

/** How long a service keeps a push for a device that is off. */
export const PUSH_TTL_SECONDS = 6 * 60 * 60;
