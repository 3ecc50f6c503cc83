import { z } from 'zod';
import { id, instant, instantInput, prose, requiredLine } from '../common/schemas';

export const announcementInput = z.object({
  title: requiredLine(120),
  body: prose(5000).min(1, 'This is required'),
  push: z.boolean().default(false),
  /** A promotion goes only to those who opted in to marketing. */
  marketing: z.boolean().default(false),
  /** Left out, now. */
  publishedAt: instantInput.nullish(),
  expiresAt: instantInput.nullish(),
});
export type AnnouncementInput = z.infer<typeof announcementInput>;

export const announcementView = z
  .object({
    id,
    title: z.string(),
    body: z.string(),
    push: z.boolean(),
    pushSent: z.boolean(),
    marketing: z.boolean(),
    publishedAt: instant,
    expiresAt: instant.nullable(),
    state: z.enum(['scheduled', 'live', 'expired']),
  })
  .meta({ id: 'Announcement' });
export type AnnouncementView = z.infer<typeof announcementView>;

export const audienceQuery = z.object({ marketing: z.stringbool().default(false) });
export const audienceView = z.object({ inbox: z.int(), push: z.int(), email: z.int(), sms: z.int() });
