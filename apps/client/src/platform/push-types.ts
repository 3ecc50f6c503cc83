import type { PushDevice } from '@club/domain/notifications/schemas';
import type { Outcome } from './outcome';

export interface PushServices {
  webPushKey: string | null;
  expoPush: boolean;
}

/** `device` is where remote pushes can be sent, if the club has that channel on. */
export interface PushRegistration {
  outcome: Outcome | 'unasked';
  device?: PushDevice;
}

export interface LocalPush {
  title: string;
  body: string;
  link: string;
}
