import { z } from 'zod';
import { paymentInput } from '../billing/schemas';
import { closureView } from '../closures/schemas';
import { forMember, id, instant, instantInput, price, prose, requiredLine, wholeNumber } from '../common/schemas';
import { personView } from '../members/schemas';

export const PROGRAM_KINDS = ['lesson', 'training', 'event', 'league', 'program'] as const;

export const programInput = z.object({
  kind: z.enum(PROGRAM_KINDS, 'Choose a kind'),
  title: requiredLine(100),
  description: prose(2000).default(''),
  startsAt: instantInput,
  endsAt: instantInput,
  priceCents: price,
  capacity: wholeNumber(1, 5000),
  /** Left out, its start. */
  refundUntil: instantInput.nullish(),
  pack: z.object({ sessions: wholeNumber(1, 200), trainerId: id }).nullish(),
});
export type ProgramInput = z.infer<typeof programInput>;

export const programView = programInput
  .extend({
    id,
    startsAt: instant,
    endsAt: instant,
    refundUntil: instant,
    registeredCount: z.int(),
    cancelled: z.boolean(),
    /** The courts that it holds, and when. */
    hold: closureView.nullable(),
    /** A league whose fixtures are out takes no more players. */
    hasFixtures: z.boolean(),
    trainerName: z.string().nullable(),
    mine: z.object({ id, status: z.enum(['held', 'booked']), refundCents: z.int() }).nullable(),
  })
  .meta({ id: 'Program' });
export type ProgramView = z.infer<typeof programView>;

export const programsQuery = forMember.extend({ ended: z.stringbool().optional() });

/** `priceCents` is the price that was shown. */
export const enrolmentInput = paymentInput.extend({ priceCents: z.int().default(0), ...forMember.shape });
export const enrolmentView = z.object({
  ok: z.literal(true),
  id,
  status: z.enum(['pending', 'booked', 'cancelled']),
  position: z.null(),
  checkoutUrl: z.string().nullable(),
});

export const attendanceInput = z.object({ attendance: z.enum(['attended', 'no_show']).nullable() });
export type Attendance = z.infer<typeof attendanceInput>['attendance'];
export const participantView = personView.extend({ registrationId: id, ...attendanceInput.shape });

export const lessonInput = z.object({
  id,
  startsAt: instantInput,
  durationMin: wholeNumber(15, 240),
  courtId: id.nullish(),
});

/** Staff can give the session back although the deadline has passed. */
export const lessonCancellation = z.object({ returnSession: z.stringbool().optional() });

export const packView = z
  .object({
    id,
    programId: id,
    title: z.string(),
    member: personView,
    trainerName: z.string().nullable(),
    sessions: z.int(),
    left: z.int(),
    lessons: z.array(z.object({ id, place: z.string(), startsAt: instant, freeCancelUntil: instant })),
  })
  .meta({ id: 'Pack' });
