import { groupBy } from '../common/collections';
import { countOf } from '../format/names';
import { formatNumber, rounded } from '../format/numbers';
import { formatDuration, formatMonth, formatMonthDay, formatWeekday } from '../format/time';
import { addDays, addMonths, daysBetween, mondayOf } from '../time/plain-date';
import type { GoalMetric } from './kinds';
import { sumOf } from './progress';
import type { Day } from './schemas';
import { fromKg, type Unit } from './units';

export const MEASURES = ['workouts', 'minutes', 'calories', 'weight', 'steps'] as const;
export const PERIODS = ['week', 'month'] as const;

/** `back` counts periods before the present one. */
export interface ChartChoice {
  measure: (typeof MEASURES)[number];
  period: (typeof PERIODS)[number];
  back: number;
}

// A day has one workout or none, so workouts are charted by period, beside the periods before.
const PERIODS_COMPARED = 6;

const GOALS: Partial<Record<ChartChoice['measure'], GoalMetric>> = {
  workouts: 'workouts_per_week',
  calories: 'calories_per_day',
  weight: 'weight_kg',
  steps: 'steps_per_day',
};

function startOf(period: ChartChoice['period'], date: string, back = 0): string {
  return period === 'week' ? addDays(mondayOf(date), -7 * back) : addMonths(`${date.slice(0, 7)}-01`, -back);
}

/** The days that a chart needs, and what to call them. */
export function chartRange(
  { measure, period, back }: ChartChoice,
  today: string,
): { from: string; days: number; label: string } {
  const start = startOf(period, today, back);
  const from = startOf(period, start, measure === 'workouts' ? PERIODS_COMPARED - 1 : 0);
  const named =
    period === 'week' ? `${formatMonthDay(start)} – ${formatMonthDay(addDays(start, 6))}` : formatMonth(start);
  return { from, days: daysBetween(from, startOf(period, start, -1)), label: back === 0 ? `This ${period}` : named };
}

type Point = [label: string, value: number | null];

function pointsOf({ measure, period }: ChartChoice, days: Day[], unit: Unit): Point[] {
  if (measure === 'workouts')
    return [...groupBy(days, ({ date }) => startOf(period, date))].map(([start, within]) => [
      period === 'week' ? formatMonthDay(start) : formatMonth(start).slice(0, 3),
      sumOf(within.map(({ workouts }) => workouts)),
    ]);
  return days.map((day) => [
    period === 'week' ? formatWeekday(day.date) : String(Number(day.date.slice(8))),
    measure === 'weight' ? day.weightKg && fromKg(day.weightKg, unit) : day[measure],
  ]);
}

function summarise(measure: ChartChoice['measure'], values: number[], goal: number | undefined, unit: Unit): string {
  const [first = 0, last = 0, total] = [values[0], values.at(-1), sumOf(values)];
  if (measure === 'workouts') return goal ? `${last} of ${countOf(goal, 'workout')}` : countOf(last, 'workout');
  if (total === 0) return `No ${measure} logged`;
  const average = formatNumber(Math.round(total / values.length));
  const change = rounded(last - first, 2);
  return {
    minutes: `${formatDuration(total)} of exercise`,
    calories: `${average} kcal a day on average`,
    steps: `${average} steps a day on average`,
    weight: `${formatNumber(last)} ${unit}${change === 0 ? '' : `, ${change < 0 ? 'down' : 'up'} ${formatNumber(Math.abs(change))} ${unit}`}`,
  }[measure];
}

export function chartOf(
  choice: ChartChoice,
  { days, goals, unit }: { days: Day[]; goals: { metric: GoalMetric; target: number }[]; unit: Unit },
): { summary: string; kind: 'bar' | 'line'; points: Point[]; goal: number | undefined } {
  const { measure, period, back } = choice;
  const monthly = measure === 'workouts' && period === 'month';
  const target = monthly ? undefined : goals.find(({ metric }) => metric === GOALS[measure])?.target;
  const goal = target && measure === 'weight' ? fromKg(target, unit) : target;
  const points = pointsOf(choice, days, unit);
  const summary = summarise(
    measure,
    points.flatMap(([, value]) => value ?? []),
    goal,
    unit,
  );
  return {
    summary: back === 0 ? `${summary} this ${period}` : summary,
    kind: measure === 'weight' ? 'line' : 'bar',
    points,
    goal,
  };
}
