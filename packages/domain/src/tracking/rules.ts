import { groupOf } from '../common/collections';
import { countOf } from '../format/names';
import { formatClock } from '../format/time';
import { MINUTE_MS } from '../time/plain-date';
import type { ExerciseRecord, LoggedExercise, WorkoutInput, WorkoutSet } from './schemas';
import { formatDistance, formatWeight, type Unit } from './units';

const SAME_WORKOUT_MS = 2 * MINUTE_MS;
const LONGEST_WORKOUT_MINUTES = 12 * 60;

export const exerciseKey = (name: string): string => name.trim().toLowerCase();

/** An imported length beyond belief means that a timer was left running. */
export function believableMinutes(minutes: number): number | null {
  return minutes > 0 && minutes <= LONGEST_WORKOUT_MINUTES ? Math.max(1, Math.round(minutes)) : null;
}

interface Started {
  sourceType: string;
  startedAt: Date;
}

/** The arrivals that are not, by type and start, a known workout or an earlier arrival. */
export function newWorkouts<Arrival extends Started>(known: Started[], arrivals: Arrival[]): Arrival[] {
  const starts = new Map<string, number[]>();
  const near = ({ sourceType, startedAt }: Started, offset = 0): number[] =>
    groupOf(starts, `${Math.floor(startedAt.getTime() / SAME_WORKOUT_MS) + offset} ${sourceType}`);
  for (const workout of known) near(workout).push(workout.startedAt.getTime());
  return arrivals.filter((arrival) => {
    const time = arrival.startedAt.getTime();
    if ([-1, 0, 1].some((offset) => near(arrival, offset).some((other) => Math.abs(other - time) <= SAME_WORKOUT_MS)))
      return false;
    near(arrival).push(time);
    return true;
  });
}

const MEASURED = ['weightKg', 'reps', 'distanceKm', 'seconds'] as const;

export const isBlank = (set: WorkoutSet): boolean => MEASURED.every((part) => (set[part] ?? null) === null) && !set.rpe;

/** Heavier wins, then more repetitions, then longer. A warm-up is never a record. */
export function beats(set: WorkoutSet, best: WorkoutSet | null): boolean {
  if (set.warmUp || set.reps === 0) return false;
  const gaps = MEASURED.map((part) => (set[part] ?? 0) - (best?.[part] ?? 0));
  return (gaps.find((gap) => gap !== 0) ?? 0) > 0;
}

/** Each exercise's last sets and best set, by its key. `workouts` are oldest first, and are added to what is `known`. */
export function recordsOf(
  workouts: Pick<WorkoutInput, 'date' | 'exercises'>[],
  known: ExerciseRecord[] = [],
): Map<string, ExerciseRecord> {
  const records = new Map(known.map((record) => [exerciseKey(record.name), record]));
  for (const { date, exercises } of workouts) {
    for (const { name, sets } of exercises) {
      const before = records.get(exerciseKey(name));
      let best = before?.best ?? null;
      for (const set of sets) if (beats(set, best)) best = { ...set, date };
      const last = before && before.lastDate > date ? before : { name, lastDate: date, lastSets: sets };
      records.set(exerciseKey(name), { ...last, best });
    }
  }
  return records;
}

export function bestOf(sets: WorkoutSet[]): WorkoutSet | null {
  return sets.reduce<WorkoutSet | null>((best, set) => (beats(set, best) ? set : best), null);
}

/** Kilograms times repetitions, warm-ups aside. */
export function volumeOf(exercises: LoggedExercise[]): number {
  return exercises
    .flatMap(({ sets }) => sets)
    .reduce((total, { weightKg, reps, warmUp }) => total + (warmUp ? 0 : (weightKg ?? 0) * (reps ?? 0)), 0);
}

/** "45 s", "2:30" */
const formatSeconds = (seconds: number): string => (seconds < 100 ? `${seconds} s` : formatClock(seconds));

/** "135 lb × 5", "12 reps", "3.1 mi in 25:00" */
export function describeSet({ weightKg, reps, seconds, distanceKm }: WorkoutSet, unit: Unit): string {
  const lifted = weightKg ? formatWeight(weightKg, unit) + (reps ? ` × ${reps}` : '') : reps && countOf(reps, 'rep');
  const covered = [distanceKm && formatDistance(distanceKm, unit), seconds && formatSeconds(seconds)];
  return [lifted, covered.filter(Boolean).join(' in ')].filter(Boolean).join(' for ');
}
