import { z } from 'zod';
import { onBehalf } from '../bookings/schemas';
import {
  blankable,
  clockTime,
  id,
  instant,
  instantInput,
  line,
  plainDate,
  requiredLine,
  wholeNumber,
} from '../common/schemas';
import { personView } from '../members/schemas';
import { minutesOf } from '../time/plain-date';
import { SLOT_MINUTES, SPORTS } from './sports';

const halfHour = clockTime.refine((time) => minutesOf(time) % SLOT_MINUTES === 0, 'Use the hour or the half hour');
const hours = { opensAt: halfHour, closesAt: halfHour };

const courtDetails = z.object({
  name: requiredLine(60),
  sports: z.array(z.enum(SPORTS)).min(1, 'Choose a sport').max(SPORTS.length),
  ...hours,
  /** Days whose hours differ. One that opens and closes at the same time is closed. */
  weekdayHours: z
    .array(
      z
        .object({ weekday: wholeNumber(1, 7), ...hours })
        .refine((day) => day.opensAt <= day.closesAt, { path: ['closesAt'], error: 'Close after opening' }),
    )
    .max(7)
    .default([]),
  linedOnId: blankable(id).default(null),
});

export const courtInput = courtDetails.refine((court) => court.opensAt < court.closesAt, {
  path: ['closesAt'],
  error: 'Close after opening',
});
export type CourtInput = z.infer<typeof courtInput>;

export const courtView = courtDetails.extend({ id, linedOnId: id.nullable() }).meta({ id: 'Court' });
export type Court = z.infer<typeof courtView>;

export const guestsInput = z.object({ guestMemberNumbers: z.array(line(20)).max(20).default([]) });
export const slotInput = z.object({ courtId: id, startsAt: instantInput, durationMin: wholeNumber(1, 1440) });
export const reservationInput = slotInput.extend({
  id,
  sport: z.enum(SPORTS).optional(),
  ...guestsInput.shape,
  ...onBehalf.shape,
});
export const moveInput = slotInput.extend({ overrideReason: onBehalf.shape.overrideReason });

export const reservationReply = z.object({
  ok: z.literal(true),
  id,
  status: z.enum(['confirmed', 'cancelled']),
  late: z.boolean(),
});
export type ReservationReply = z.infer<typeof reservationReply>;

export const partnerView = personView.extend({ memberNumber: z.string() });

export const reservationView = reservationReply
  .omit({ ok: true })
  .extend({
    courtId: id,
    courtName: z.string(),
    sport: z.enum(SPORTS),
    startsAt: instant,
    endsAt: instant,
    freeCancelUntil: instant,
    /** What cancelling would cost now. */
    lateFeeCents: z.int(),
    host: personView,
    /** Only the host and staff see the guests' numbers. */
    guests: z.array(personView.extend({ memberNumber: z.string().nullable() })),
  })
  .meta({ id: 'Reservation' });

export const gridQuery = z.object({ date: plainDate.optional(), sport: z.enum(SPORTS).optional() });

const gridBlock = z.object({
  startsAt: instant,
  endsAt: instant,
  kind: z.enum(['mine', 'taken', 'closed']),
  label: z.string(),
  reservationId: id.nullable(),
});
export type GridBlock = z.infer<typeof gridBlock>;

export const gridView = z
  .object({
    date: z.string(),
    /** When this day opens for booking. */
    opensAt: instant,
    /** Every sport that the club has a court for, and the one shown, unless all are. */
    sports: z.array(z.enum(SPORTS)),
    sport: z.enum(SPORTS).nullable(),
    times: z.array(instant),
    courts: z.array(
      z.object({
        id,
        name: z.string(),
        blocks: z.array(gridBlock),
        free: z.array(z.object({ startsAt: instant, lengths: z.array(z.int()) })),
      }),
    ),
  })
  .meta({ id: 'CourtGrid' });
