import { z } from 'zod';
import { forMember, id, instant, pageQuery, requiredLine } from '../common/schemas';
import { BOOKING_KINDS, BOOKING_STATES } from './kinds';

export const bookingView = z
  .object({
    id,
    kind: z.enum(BOOKING_KINDS),
    state: z.enum(BOOKING_STATES),
    title: z.string(),
    place: z.string(),
    startsAt: instant,
    endsAt: instant,
  })
  .meta({ id: 'Booking' });

export const bookingsQuery = pageQuery.extend({
  when: z.enum(['upcoming', 'past']).default('upcoming'),
  memberId: id.optional(),
});

export const feedView = z.object({ url: z.string().nullable() });

/** What a change by staff does to bookings. */
export const impact = z
  .object({
    cancelled: z.array(z.object({ id, kind: z.enum(BOOKING_KINDS), title: z.string(), startsAt: instant })),
    notified: z.array(id),
    warnings: z.array(z.string()),
  })
  .meta({ id: 'Impact' });
export type Impact = z.infer<typeof impact>;

export const savedWithImpact = z.object({ id, impact });

export const onBehalf = forMember.extend({ overrideReason: requiredLine(200).optional() });
