import { z } from 'zod';
import { byId } from '../common/collections';
import { id, idParams, instant, pageOf, plainDate, prose, requiredLine, wholeNumber } from '../common/schemas';
import { personView } from '../members/schemas';
import { amount, bodyWeight, weightView } from '../tracking/schemas';
import { UNITS } from '../tracking/units';
import { sessionsOf } from './rules';

export const LONGEST_MESSAGE = 2000;
export const MOST_WEEKS = 52;
export const MOST_SESSIONS = 14;
export const MOST_EXERCISES = 30;

const plannedExercise = z.object({
  name: requiredLine(100),
  sets: wholeNumber(1, 20),
  reps: wholeNumber(1, 1000).nullish(),
  seconds: wholeNumber(1, 86_400).nullish(),
  weightKg: amount(2000).nullish(),
  notes: prose(500).default(''),
  videoId: id.nullish(),
});
export type PlannedExercise = z.infer<typeof plannedExercise>;

const plannedSession = z.object({
  id,
  name: requiredLine(100),
  exercises: z.array(plannedExercise).max(MOST_EXERCISES, `Use at most ${MOST_EXERCISES} exercises`),
});
export type PlannedSession = z.infer<typeof plannedSession>;

const plannedWeek = z.object({
  sessions: z.array(plannedSession).max(MOST_SESSIONS, `Use at most ${MOST_SESSIONS} sessions`),
});
export type PlannedWeek = z.infer<typeof plannedWeek>;

export const planContent = z.object({
  title: requiredLine(100),
  weeks: z
    .array(plannedWeek)
    .min(1)
    .max(MOST_WEEKS, `Use at most ${MOST_WEEKS} weeks`)
    .refine(
      (weeks) => byId(sessionsOf({ weeks })).size === sessionsOf({ weeks }).length,
      'Give each session its own id',
    ),
});
export type PlanContent = z.infer<typeof planContent>;

/** `version` is that of the plan which was edited, or 0 for a first one. */
export const trainingPlan = planContent.extend({ version: wholeNumber(0, 1_000_000_000) });
export type TrainingPlan = z.infer<typeof trainingPlan>;
export const templateView = planContent.extend({ id });

export const resultInput = z
  .object({
    date: plainDate,
    weightKg: bodyWeight.nullable().default(null),
    bodyFatPct: amount(75).nullable().default(null),
    notes: prose(1000).default(''),
  })
  .refine(({ weightKg, bodyFatPct, notes }) => weightKg || bodyFatPct || notes, {
    path: ['notes'],
    error: 'Enter a measurement or a note',
  });
export type ResultInput = z.infer<typeof resultInput>;
export const resultParams = idParams.extend({ resultId: id });
const resultView = z
  .object({
    id,
    date: z.string(),
    weightKg: z.number().nullable(),
    bodyFatPct: z.number().nullable(),
    notes: z.string(),
  })
  .meta({ id: 'Result' });

export const coachingView = z
  .object({
    member: personView,
    trainer: personView.nullable(),
    unit: z.enum(UNITS),
    sharesLogs: z.boolean(),
    plan: trainingPlan.nullable(),
    results: z.array(resultView),
    /** These two are empty for a trainer with whom the member does not share logs. */
    performed: z.array(z.object({ planSessionId: id, date: z.string() })),
    latestWeight: weightView.nullable(),
  })
  .meta({ id: 'Coaching' });

export const clientView = personView
  .extend({
    lastCheckIn: instant.nullable(),
    unread: z.int(),
    sessionsLeft: z.int(),
    /** `done` is null unless the client shares their logs. */
    plan: z.object({ title: z.string(), sessions: z.int(), done: z.int().nullable() }).nullable(),
  })
  .meta({ id: 'Client' });

export const messageInput = z.object({ id, body: prose(LONGEST_MESSAGE).min(1, 'Write a message') });
const messageView = z
  .object({ id, seq: z.int(), mine: z.boolean(), body: z.string(), sentAt: instant, readAt: instant.nullable() })
  .meta({ id: 'Message' });
export const chatView = pageOf(messageView).extend({
  with: personView,
  blocked: z.enum(['by_me', 'by_them']).nullable(),
});
export const unreadMessages = z.object({ fromTrainer: z.int(), fromClients: z.int() });
export const blockInput = z.object({ blocked: z.boolean() });

export const reportInput = z.object({ reason: requiredLine(200) });
export const reportView = reportInput.extend({
  id,
  body: z.string(),
  sentAt: instant,
  senderId: id,
  sender: z.string(),
  reporter: z.string(),
});
export const reportOutcome = z.object({ removeMessage: z.boolean() });
