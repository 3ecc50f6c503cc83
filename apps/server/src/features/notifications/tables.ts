import type { PushDevice } from '@club/domain/notifications/schemas';
import type { Channel, Topic } from '@club/domain/notifications/topics';
import type { Generated } from 'kysely';

declare module '../../core/database/tables' {
  interface Tables {
    notifications: Omit<Notice, 'id'> & {
      seq: Generated<number>;
      subjectId: string;
      pushQueued: boolean;
      createdAt: Date;
      readAt: Date | null;
    };
    preferences: {
      memberId: string;
      topic: Topic;
      channel: Channel;
      enabled: boolean;
      consentPhone: string | null;
      consentWording: string | null;
      changedAt: Date;
    };
    stoppedPhones: { phone: string };
    pushDevices: {
      sessionId: string;
      memberId: string;
      kind: PushDevice['kind'];
      address: string;
      keys: { p256dh: string; auth: string } | null;
    };
    deliveries: {
      id: Generated<number>;
      notificationSeq: number;
      channel: Channel;
      sessionId: string | null;
      bulk: boolean;
      attempts: Generated<number>;
      dueAt: Date | null;
      ticket: string | null;
      error: string | null;
      failedAt: Date | null;
    };
  }
}

export interface Notice {
  memberId: string;
  topic: Topic;
  type: string;
  /** The thing that it is about. */
  id: string;
  title: string;
  body: string;
  /** The app's screen for that thing. */
  link: string;
}
