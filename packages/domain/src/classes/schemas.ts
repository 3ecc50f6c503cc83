import { z } from 'zod';
import { BOOKING_STATES } from '../bookings/kinds';
import { impact, onBehalf } from '../bookings/schemas';
import {
  forMember,
  id,
  instant,
  instantInput,
  plainDate,
  previewQuery,
  prose,
  requiredLine,
  wholeNumber,
} from '../common/schemas';
import { personView } from '../members/schemas';
import { weekly } from '../time/weekly';
import { CLASS_KINDS, CLASS_STATES } from './kinds';

const classDetails = z.object({
  title: requiredLine(100),
  description: prose(1000),
  kind: z.enum(CLASS_KINDS, 'Choose a type'),
  instructorId: id,
  room: requiredLine(60),
  startsAt: instantInput,
  durationMin: wholeNumber(5, 720),
  capacity: wholeNumber(1, 1000),
});

export const newClass = classDetails.partial({ description: true }).extend({ repeat: weekly.nullish() });

export const seriesScope = z.enum(['one', 'future', 'all']).default('one');
export type SeriesScope = z.infer<typeof seriesScope>;
export const classChanges = classDetails.partial().extend({ scope: seriesScope });
export const classRemoval = previewQuery.extend({ scope: seriesScope });

export const classesQuery = forMember.extend({
  from: plainDate.optional(),
  days: z.coerce.number().int().min(1).max(14).default(8),
});

const standing = z.object({ id, status: z.enum(BOOKING_STATES), position: z.int().nullable() });

export const classView = z
  .object({
    id,
    seriesId: id.nullable(),
    title: z.string(),
    description: z.string(),
    kind: z.enum(CLASS_KINDS),
    instructorId: id,
    instructorName: z.string(),
    room: z.string(),
    startsAt: instant,
    endsAt: instant,
    durationMin: z.int(),
    capacity: z.int(),
    bookedCount: z.int(),
    waitlistCount: z.int(),
    cancelled: z.boolean(),
    state: z.enum(CLASS_STATES),
    opensAt: instant,
    freeCancelUntil: instant,
    blockedUntil: z.string().nullable(),
    mine: standing.extend({ excused: z.boolean() }).nullable(),
  })
  .meta({ id: 'Class' });
export type ClassView = z.infer<typeof classView>;

export const savedClass = classView.extend({ impact, count: z.int() });

export const registrationInput = onBehalf.extend({ id });
export const registrationView = standing.extend({ ok: z.literal(true), late: z.boolean() });
export type RegistrationView = z.infer<typeof registrationView>;

export const rosterView = z.object({
  takenAt: instant.nullable(),
  items: z.array(
    personView.extend({
      registrationId: id,
      status: z.enum(BOOKING_STATES),
      checkedIn: z.boolean(),
      present: z.boolean(),
    }),
  ),
});
export const rosterInput = z.object({ presentIds: z.array(id).max(2000) });

export const marksView = z.object({
  blockedUntil: z.string().nullable(),
  items: z.array(
    z.object({ id, title: z.string(), startsAt: instant, mark: z.enum(['late', 'no_show']), counts: z.boolean() }),
  ),
});
