import { z } from 'zod';
import { id, instant } from '../common/schemas';
import { personView } from '../members/schemas';
import { CHANNELS, TOPICS } from './topics';

/** `id` is the thing that the notice is about, and `link` is its screen. */
export const noticeView = z
  .object({
    seq: z.int(),
    topic: z.enum(TOPICS),
    type: z.string(),
    id,
    title: z.string(),
    body: z.string(),
    link: z.string(),
    createdAt: instant,
    readAt: instant.nullable(),
  })
  .meta({ id: 'Notice' });

export const unreadView = z.object({ unread: z.int() });
export const readInput = z.object({ through: z.int().min(0) });

export const preferenceInput = z.object({ topic: z.enum(TOPICS), channel: z.enum(CHANNELS), enabled: z.boolean() });
export const preferencesView = z.object({
  items: z.array(preferenceInput.extend({ locked: z.boolean() })),
  sms: z.enum(['ready', 'not_configured', 'no_phone', 'stopped']),
  /** Null when the club has not turned Web Push on. */
  webPushKey: z.string().nullable(),
  expoPush: z.boolean(),
});

const pushKey = z
  .string()
  .max(200)
  .regex(/^[\w=-]+$/);
export const deviceInput = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('expo'),
    address: z
      .string()
      .max(200)
      .regex(/^Expo(nent)?PushToken\[[\w-]+\]$/, 'This is not an Expo push token'),
  }),
  z.object({ kind: z.literal('web'), address: z.url().max(2000), keys: z.object({ p256dh: pushKey, auth: pushKey }) }),
]);
export type PushDevice = z.infer<typeof deviceInput>;

export const channelsView = z.object({
  email: z.enum(['smtp', 'folder']),
  sms: z.boolean(),
  expoPush: z.boolean(),
  webPush: z.boolean(),
});
export const testInput = z.object({ channel: z.enum(CHANNELS) });
export const failureView = personView.extend({
  id: z.int(),
  channel: z.enum(CHANNELS),
  title: z.string(),
  error: z.string(),
  attempts: z.int(),
  failedAt: instant,
  retryAt: instant.nullable(),
});
