import { MINUTE_MS } from '../time/plain-date';
import { EXERCISES } from '../videos/exercises';
import { beats, believableMinutes, bestOf, exerciseKey, isBlank } from './rules';
import type { ExerciseRecord, LoggedExercise, WorkoutInput, WorkoutSet } from './schemas';

export const SET_PARTS = ['weightKg', 'reps', 'distanceKm', 'seconds', 'rpe'] as const;
export type SetPart = (typeof SET_PARTS)[number];

export type OpenSet = WorkoutSet & { done?: boolean };

/** An exercise while it is being logged. `parts` are its columns. */
export interface OpenExercise extends LoggedExercise {
  key: string;
  parts: SetPart[];
  sets: OpenSet[];
}

const COVERS_GROUND = /\b(run(ning)?|treadmill|bike|cycl(e|ing)|rowing|swim(ming)?|walk|elliptical)\b/i;
const IS_HELD = /\b(plank$|hold|wall sit|carry|stretch|rope|ropes|boxing)/i;

export const coversGround = (name: string): boolean => COVERS_GROUND.test(name);

function usualParts(name: string): SetPart[] {
  if (coversGround(name)) return ['distanceKm', 'seconds'];
  const known = EXERCISES.some((exercise) => exerciseKey(exercise.name) === exerciseKey(name));
  return ['weightKg', known && IS_HELD.test(name) ? 'seconds' : 'reps'];
}

/** Every part that has a number, and the one that usually goes with it. */
export function partsOf({ name, sets }: LoggedExercise): SetPart[] {
  const used = SET_PARTS.filter((part) => sets.some((set) => set[part]));
  if (used.length === 0) return usualParts(name);
  const beside: SetPart[] = used.includes('distanceKm')
    ? ['seconds']
    : ['weightKg', used.includes('seconds') ? 'seconds' : 'reps'];
  return SET_PARTS.filter((part) => used.includes(part) || beside.includes(part));
}

/** A column that is taken away takes its numbers with it, so that nothing unseen is saved. */
export function withParts(exercise: OpenExercise, parts: SetPart[]): OpenExercise {
  const gone = Object.fromEntries(SET_PARTS.filter((part) => !parts.includes(part)).map((part) => [part, undefined]));
  return { ...exercise, parts, sets: exercise.sets.map((set) => ({ ...set, ...gone })) };
}

/** A set to do again. How hard it felt is not known yet. */
export const afresh = ({ rpe: _rpe, done: _done, ...set }: OpenSet): WorkoutSet => set;

/** The later sets, still to be done, that have this one's weight and so change with it. */
export function followersOf(sets: OpenSet[], at: number): number[] {
  const { weightKg, warmUp } = sets[at] ?? {};
  return sets.flatMap((set, index) =>
    index > at && !warmUp && !set.warmUp && !set.done && (set.weightKg ?? 0) === (weightKg ?? 0) ? index : [],
  );
}

/** The set that breaks a standing record, if one does. */
export function newRecordIn(sets: WorkoutSet[], record: ExerciseRecord | undefined): WorkoutSet | undefined {
  const best = bestOf(sets);
  return best && record?.best && beats(best, record.best) ? best : undefined;
}

export function tickedOnly(exercises: OpenExercise[]): OpenExercise[] {
  return exercises
    .map((exercise) => ({ ...exercise, sets: exercise.sets.filter(({ done }) => done) }))
    .filter(({ sets }) => sets.length > 0);
}

/** Drops empty sets. A workout that was ticked off as it went, for `elapsedMs`, knows its own length. */
export function finishWorkout(workout: WorkoutInput, elapsedMs: number): WorkoutInput {
  return {
    ...workout,
    durationMin: workout.durationMin ?? believableMinutes(Math.floor(elapsedMs / MINUTE_MS)),
    exercises: workout.exercises.map((exercise) => ({
      ...exercise,
      sets: exercise.sets.filter((set) => !isBlank(set)),
    })),
  };
}
