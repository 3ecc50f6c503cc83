import { z } from 'zod';
import { clockTime, forMember, id, instant, plainDate } from '../common/schemas';
import { SPORTS } from '../courts/sports';

export const slotWish = forMember.extend({
  sport: z.enum(SPORTS, 'Choose a sport'),
  earliest: clockTime,
  latest: clockTime,
  durationMin: z.coerce.number<number | string>().int().min(30).max(240),
});
export type SlotWish = z.infer<typeof slotWish>;

/** A start from `earliest` to `latest`, both included. */
export const watchInput = slotWish
  .extend({ date: plainDate })
  .refine(({ earliest, latest }) => earliest <= latest, { path: ['latest'], error: 'Choose a later time' });
export type WatchInput = z.infer<typeof watchInput>;

export const freeSlot = z
  .object({ courtId: id, courtName: z.string(), sport: z.enum(SPORTS), startsAt: instant, durationMin: z.int() })
  .meta({ id: 'FreeSlot' });
export type FreeSlot = z.infer<typeof freeSlot>;

export const watchView = z.object({
  id,
  sport: z.enum(SPORTS),
  date: z.string(),
  earliest: z.string(),
  latest: z.string(),
  durationMin: z.int(),
  slot: freeSlot.nullable(),
});
