import { groupOf } from '../common/collections';
import { countOf } from '../format/names';
import { formatNumber } from '../format/numbers';
import { MINUTE_MS } from '../time/plain-date';
import type { ExerciseRecord, WorkoutInput, WorkoutSet } from './schemas';
import { formatWeight, type Unit } from './units';

const SAME_WORKOUT_MS = 2 * MINUTE_MS;
const LONGEST_WORKOUT_MINUTES = 12 * 60;

export const exerciseKey = (name: string): string => name.trim().toLowerCase();

/** An imported length beyond belief means that a timer was left running. */
export function believableMinutes(minutes: number | undefined): number | null {
  return minutes && minutes <= LONGEST_WORKOUT_MINUTES ? Math.max(1, Math.round(minutes)) : null;
}

interface Started {
  title: string;
  startedAt: Date;
}

/** The arrivals that are not, by type and start, a known workout or an earlier arrival. */
export function newWorkouts<Arrival extends Started>(known: Started[], arrivals: Arrival[]): Arrival[] {
  const starts = new Map<string, number[]>();
  const near = ({ title, startedAt }: Started, offset = 0): number[] =>
    groupOf(starts, `${Math.floor(startedAt.getTime() / SAME_WORKOUT_MS) + offset} ${exerciseKey(title)}`);
  for (const workout of known) near(workout).push(workout.startedAt.getTime());
  return arrivals.filter((arrival) => {
    const time = arrival.startedAt.getTime();
    if ([-1, 0, 1].some((offset) => near(arrival, offset).some((other) => Math.abs(other - time) <= SAME_WORKOUT_MS)))
      return false;
    near(arrival).push(time);
    return true;
  });
}

/** Heavier wins, then more repetitions, then longer. A warm-up is never a record. */
export function beats(set: WorkoutSet, best: WorkoutSet | null): boolean {
  if (set.warmUp || set.reps === 0) return false;
  const gaps = (['weightKg', 'reps', 'distanceKm', 'seconds'] as const).map(
    (part) => (set[part] ?? 0) - (best?.[part] ?? 0),
  );
  return (gaps.find((gap) => gap !== 0) ?? 0) > 0;
}

/** Each exercise's last sets and best set, by its key. `workouts` are oldest first. */
export function recordsOf(workouts: Pick<WorkoutInput, 'date' | 'exercises'>[]): Map<string, ExerciseRecord> {
  const records = new Map<string, ExerciseRecord>();
  for (const { date, exercises } of workouts) {
    for (const { name, sets } of exercises) {
      let best = records.get(exerciseKey(name))?.best ?? null;
      for (const set of sets) if (beats(set, best)) best = { ...set, date };
      records.set(exerciseKey(name), { name, lastDate: date, lastSets: sets, best });
    }
  }
  return records;
}

/** From 0 to 1, measured from where the goal began, so that it holds for loss and for gain. */
export function goalFraction({ start, target }: { start: number; target: number }, current: number): number {
  return start === target ? Number(current === target) : Math.min(1, Math.max(0, (current - start) / (target - start)));
}

/** "135 lb × 5", "12 reps", "60 s" */
export function describeSet({ weightKg, reps, seconds, distanceKm }: WorkoutSet, unit: Unit): string {
  const lifted = weightKg ? formatWeight(weightKg, unit) + (reps ? ` × ${reps}` : '') : reps && countOf(reps, 'rep');
  return [lifted, distanceKm && `${formatNumber(distanceKm)} km`, seconds && `${seconds} s`].filter(Boolean).join(', ');
}
