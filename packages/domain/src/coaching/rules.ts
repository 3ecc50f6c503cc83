import { countOf } from '../format/names';
import { exerciseKey } from '../tracking/rules';
import type { LoggedExercise, WorkoutInput, WorkoutSet } from '../tracking/schemas';
import { formatWeight, type Unit } from '../tracking/units';
import type { PlannedExercise, PlannedSession, PlannedWeek } from './schemas';

const MEASURES = ['reps', 'seconds', 'weightKg'] as const;
// A load that was planned in one unit and typed in the other differs by its rounding.
const TOLERANCE = 0.05;

/** Where a member's chat opens, for the member or for their trainer. */
export function chatLink(memberId: string, readerId: string): string {
  return readerId === memberId ? `/chat/${memberId}` : `/clients/${memberId}?view=chat`;
}

export function sessionsOf(plan: { weeks: PlannedWeek[] } | null | undefined): PlannedSession[] {
  return plan?.weeks.flatMap(({ sessions }) => sessions) ?? [];
}

/** The first session that is not done. Once a later week is begun, a missed session no longer holds up the plan. */
export function nextSession(
  { weeks }: { weeks: PlannedWeek[] },
  done: { has(sessionId: string): boolean },
): { session: PlannedSession; week: number } | undefined {
  const all = weeks.flatMap(({ sessions }, week) => sessions.map((session) => ({ session, week })));
  const reached = all.filter(({ session }) => done.has(session.id)).at(-1)?.week ?? 0;
  return all.find(({ session, week }) => week >= reached && !done.has(session.id));
}

/** A copy's sessions have ids of their own, so that doing one does not tick off the other. */
export function copyWeek({ sessions }: PlannedWeek, newId: () => string): PlannedWeek {
  return { sessions: sessions.map((session) => ({ ...session, id: newId() })) };
}

/** "3 × 8 at 135 lb", "3 × 45 s", "2 sets" */
export function describePlanned({ sets, reps, seconds, weightKg }: PlannedExercise, unit: Unit): string {
  const each = [reps, seconds && `${seconds} s`].filter(Boolean).join(' × ');
  return (each ? `${sets} × ${each}` : countOf(sets, 'set')) + (weightKg ? ` at ${formatWeight(weightKg, unit)}` : '');
}

/** The log of a session that is done exactly as planned. */
export function workoutOf(session: PlannedSession): Pick<WorkoutInput, 'title' | 'planSessionId' | 'exercises'> {
  return {
    title: session.name,
    planSessionId: session.id,
    exercises: session.exercises.map(({ name, notes, sets, reps, seconds, weightKg }) => ({
      name,
      note: notes,
      sets: Array.from({ length: sets }, () => ({ reps, seconds, weightKg })),
    })),
  };
}

export interface Comparison {
  name: string;
  planned?: PlannedExercise;
  sets: WorkoutSet[];
  outcome: 'met' | 'short' | 'skipped' | 'added';
}

const reaches = (set: WorkoutSet, planned: PlannedExercise): boolean =>
  !set.warmUp && MEASURES.every((measure) => (set[measure] ?? 0) >= (planned[measure] ?? 0) - TOLERANCE);

/** Each planned exercise beside its log, and then whatever else was logged. Repeats are paired in order. */
export function compareWithPlan(plan: PlannedExercise[], logged: LoggedExercise[]): Comparison[] {
  const unpaired = [...logged];
  const paired = plan.map((planned): Comparison => {
    const at = unpaired.findIndex(({ name }) => exerciseKey(name) === exerciseKey(planned.name));
    const sets = at < 0 ? [] : unpaired.splice(at, 1).flatMap((exercise) => exercise.sets);
    const effort = sets.filter((set) => reaches(set, planned)).length >= planned.sets ? 'met' : 'short';
    return { name: planned.name, planned, sets, outcome: sets.length === 0 ? 'skipped' : effort };
  });
  return [...paired, ...unpaired.map(({ name, sets }): Comparison => ({ name, sets, outcome: 'added' }))];
}
