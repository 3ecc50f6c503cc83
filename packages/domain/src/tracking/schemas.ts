import { z } from 'zod';
import {
  id,
  instant,
  instantInput,
  line,
  pageQuery,
  plainDate,
  previewQuery,
  prose,
  requiredLine,
  wholeNumber,
} from '../common/schemas';
import { ACTIVITIES, GOAL_METRICS, MEALS, MOST_EXERCISES, MOST_SETS, NOTE_LENGTH, WORKOUTS_PER_SYNC } from './kinds';
import { UNITS } from './units';

export function amount(max: number): z.ZodNumber {
  return z.number('Enter a number').min(0, 'Use 0 or more').max(max, 'This is too large');
}

export const bodyWeight = amount(700).positive('Enter a weight');

const workoutSet = z.object({
  reps: wholeNumber(0, 10_000).nullish(),
  weightKg: amount(2000).nullish(),
  seconds: wholeNumber(0, 86_400).nullish(),
  distanceKm: amount(1000).nullish(),
  rpe: amount(10).nullish(),
  warmUp: z.boolean().optional(),
});
export type WorkoutSet = z.infer<typeof workoutSet>;

const loggedExercise = z.object({
  name: requiredLine(100),
  note: prose(NOTE_LENGTH).optional(),
  sets: z.array(workoutSet).max(MOST_SETS, `Log at most ${MOST_SETS} sets`),
});
export type LoggedExercise = z.infer<typeof loggedExercise>;

export const workoutInput = z.object({
  date: plainDate,
  title: requiredLine(100),
  durationMin: wholeNumber(1, 1440).nullable().default(null),
  notes: prose(2000).default(''),
  exercises: z.array(loggedExercise).max(MOST_EXERCISES, `Log at most ${MOST_EXERCISES} exercises`).default([]),
  planSessionId: id.nullable().default(null),
});
export type WorkoutInput = z.infer<typeof workoutInput>;
export const workoutView = workoutInput
  .required()
  .extend({ id, source: z.enum(['manual', 'device', 'file']) })
  .meta({ id: 'Workout' });

/** The form for a match or a run. A distance is kept as the one set of an exercise, so that it can be a record. */
export const quickWorkout = workoutInput
  .extend({ distanceKm: workoutSet.shape.distanceKm })
  .transform(({ distanceKm, ...workout }): WorkoutInput => {
    const set = { distanceKm, seconds: workout.durationMin && workout.durationMin * 60 };
    return distanceKm ? { ...workout, exercises: [{ name: workout.title, sets: [set] }] } : workout;
  });

const grams = amount(5000).nullable().default(null);
export const mealInput = z.object({
  date: plainDate,
  meal: z.enum(MEALS, 'Choose a meal').default('snack'),
  name: line(100).default(''),
  calories: wholeNumber(0, 20_000),
  proteinG: grams,
  carbsG: grams,
  fatG: grams,
});
export type MealInput = z.infer<typeof mealInput>;
export const mealView = mealInput.extend({ id }).meta({ id: 'Meal' });

export const weightInput = z.object({ date: plainDate, weightKg: bodyWeight });
export type WeightInput = z.infer<typeof weightInput>;
export const weightView = weightInput.extend({ id }).meta({ id: 'Weight' });

export interface LogInputs {
  workout: WorkoutInput;
  nutrition: MealInput;
  weight: WeightInput;
}

/** Both days are included. `exercise` picks the workouts that hold it. */
export const logsQuery = pageQuery.extend({
  from: plainDate.optional(),
  to: plainDate.optional(),
  exercise: requiredLine(100).optional(),
});

/** Whose data a device believes it is sending. A browser's cookie can change between storing it and sending it. */
export const ownerQuery = z.object({ owner: id.optional() });

export const exerciseRecord = z
  .object({
    name: z.string(),
    lastDate: z.string(),
    lastSets: z.array(workoutSet),
    best: workoutSet.extend({ date: z.string() }).nullable(),
  })
  .meta({ id: 'ExerciseRecord' });
export type ExerciseRecord = z.infer<typeof exerciseRecord>;

export const goalParams = z.object({ metric: z.enum(GOAL_METRICS) });
export const goalInput = z.object({ target: amount(200_000).positive('Enter a target'), deadline: plainDate });
export const GOAL_TARGETS = {
  workouts_per_week: wholeNumber(1, 50),
  calories_per_day: wholeNumber(1, 20_000),
  weight_kg: bodyWeight,
  steps_per_day: wholeNumber(1, 200_000),
};
export const goalView = goalInput
  .extend({
    ...goalParams.shape,
    start: z.number(),
    startLogId: id.nullable(),
    current: z.number(),
    fraction: z.number(),
  })
  .meta({ id: 'Goal' });

/** With no `from`, the days end with today. */
export const progressQuery = z.object({ from: plainDate.optional(), days: z.coerce.number().int().min(1).max(366) });
export const dayView = z
  .object({
    date: z.string(),
    workouts: z.int(),
    minutes: z.int(),
    calories: z.int().nullable(),
    weightKg: z.number().nullable(),
    steps: z.int().nullable(),
  })
  .meta({ id: 'Day' });
export type Day = z.infer<typeof dayView>;

export const profileInput = z.object({ unit: z.enum(UNITS), shareWithTrainer: z.boolean() });
export const profileView = profileInput
  .extend({
    link: z.enum(['not_linked', 'no_data', 'linked']),
    lastSyncAt: instant.nullable(),
    /** The first day whose steps the club needs, or null while it needs none. */
    stepsFrom: z.string().nullable(),
    hasImports: z.boolean(),
    exportUrl: z.string(),
  })
  .meta({ id: 'TrackingProfile' });

const sourceId = requiredLine(200);
export const syncInput = z.object({
  workouts: z
    .array(
      z.object({ sourceId, activity: z.enum(ACTIVITIES), start: instantInput, durationMin: wholeNumber(0, 1_000_000) }),
    )
    .max(WORKOUTS_PER_SYNC)
    .default([]),
  deletedIds: z.array(sourceId).max(WORKOUTS_PER_SYNC).default([]),
  steps: z
    .array(z.object({ date: plainDate, steps: wholeNumber(0, 1_000_000) }))
    .max(100)
    .default([]),
});
export type SyncInput = z.infer<typeof syncInput>;

export const historyQuery = previewQuery.extend({ unit: z.enum(UNITS).optional() });
export const historyReport = z
  .object({
    /** The file has weights and does not say in what unit, so nothing was imported. */
    needsUnit: z.boolean(),
    added: z.int(),
    known: z.int(),
    sets: z.int(),
    sample: z.array(workoutInput),
    rejectedCount: z.int(),
    /** The first hundred. */
    rejected: z.array(z.object({ line: z.int(), reason: z.string() })),
  })
  .meta({ id: 'HistoryReport' });
