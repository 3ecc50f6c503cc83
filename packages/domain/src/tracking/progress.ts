import { groupBy, groupOf } from '../common/collections';
import { mondayOf } from '../time/plain-date';
import type { GoalMetric, LogKind } from './kinds';
import type { Day, LogInputs } from './schemas';

export const sumOf = (values: (number | null | undefined)[]): number =>
  values.reduce<number>((total, value) => total + (value ?? 0), 0);

/** From 0 to 1, measured from where the goal began, so that it holds for loss and for gain. */
export function goalFraction({ start, target }: { start: number; target: number }, current: number): number {
  return start === target ? Number(current === target) : Math.min(1, Math.max(0, (current - start) / (target - start)));
}

/** Where a goal stands. `days` take in this week so far. */
export function measureGoal(
  goal: { metric: GoalMetric; start: number; target: number },
  { days, today, weightKg }: { days: Day[]; today: string; weightKg: number | undefined },
): { current: number; fraction: number } {
  const week = days.filter(({ date }) => date >= mondayOf(today) && date <= today);
  const now = week.find(({ date }) => date === today);
  const current =
    {
      weight_kg: weightKg,
      workouts_per_week: sumOf(week.map(({ workouts }) => workouts)),
      steps_per_day: now?.steps,
      calories_per_day: now?.calories,
    }[goal.metric] ?? goal.start;
  return { current, fraction: goalFraction(goal, current) };
}

/** Logs of one kind that a device holds, newest first. From the day `since` on, they are all that there are. */
export interface HeldLogs<Kind extends LogKind> {
  since: string;
  items: LogInputs[Kind][];
}

function totalsFrom<Log extends { date: string }>(
  held: { since: string; items: Log[] } | undefined,
  total: (logs: Log[]) => Partial<Day>,
): (date: string) => Partial<Day> {
  const byDate = groupBy(held?.items ?? [], ({ date }) => date);
  return (date) => (held && date >= held.since ? total(groupOf(byDate, date)) : {});
}

/** The club's totals, worked out again wherever the device holds logs that the club has not seen. */
export function withHeldLogs(days: Day[], held: { [Kind in LogKind]?: HeldLogs<Kind> | undefined }): Day[] {
  const trained = totalsFrom(held.workout, (logs) => ({
    workouts: logs.length,
    minutes: sumOf(logs.map(({ durationMin }) => durationMin)),
  }));
  const eaten = totalsFrom(held.nutrition, (logs) => ({
    calories: logs.length > 0 ? sumOf(logs.map(({ calories }) => calories)) : null,
  }));
  const weighed = totalsFrom(held.weight, ([last]) => ({ weightKg: last?.weightKg ?? null }));
  return days.map((day) => ({ ...day, ...trained(day.date), ...eaten(day.date), ...weighed(day.date) }));
}
