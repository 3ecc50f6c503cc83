import { datesFrom, mondayOf, weekdayOf } from '@club/domain/time/plain-date';
import type { GoalMetric } from '@club/domain/tracking/kinds';
import { goalFraction } from '@club/domain/tracking/rules';
import type { dayView, goalInput, goalView } from '@club/domain/tracking/schemas';
import { sql } from 'kysely';
import type { z } from 'zod';
import { today } from '../../core/club/current-club';
import type { Call, Ctx } from '../../core/context';
import { conflict, invalid } from '../../core/errors';
import type { LogRow } from './tables';

type Day = z.infer<typeof dayView>;

/** One row for each day, with or without logs. */
export async function loadDailyTotals({ db }: Ctx, memberId: string, from: string, days: number): Promise<Day[]> {
  const ofDay = sql`member_id = ${memberId} and date = day.date`;
  const { rows } = await sql<Day>`
    select day.date, workouts, minutes,
      (select sum(calories) from nutrition_logs where ${ofDay}) as calories,
      (select weight_kg from weight_logs where ${ofDay} order by created_at desc limit 1) as weight_kg,
      (select steps from daily_steps where ${ofDay}) as steps
    from unnest(${datesFrom(from, days)}::date[]) as day (date),
      lateral (select count(*) as workouts, coalesce(sum(duration_min), 0) as minutes from workout_logs where ${ofDay} and not deleted) trained
    order by 1`.execute(db);
  return rows;
}

export function latestWeight(ctx: Ctx, memberId: string): Promise<LogRow<'weight'> | undefined> {
  return ctx.db
    .selectFrom('weightLogs')
    .selectAll()
    .where('memberId', '=', memberId)
    .where('date', '<=', today(ctx))
    .orderBy('date', 'desc')
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
}

export async function listGoals(call: Call): Promise<z.infer<typeof goalView>[]> {
  const [memberId, date] = [call.actor.id, today(call)];
  const goals = await call.db
    .selectFrom('goals')
    .selectAll()
    .where('memberId', '=', memberId)
    .orderBy('metric', 'desc')
    .execute();
  if (goals.length === 0) return [];
  const week = await loadDailyTotals(call, memberId, mondayOf(date), weekdayOf(date));
  const currents: Record<GoalMetric, number | null | undefined> = {
    weight_kg: (await latestWeight(call, memberId))?.weightKg,
    workouts_per_week: week.reduce((count, { workouts }) => count + workouts, 0),
    steps_per_day: week.at(-1)?.steps,
    calories_per_day: week.at(-1)?.calories,
  };
  return goals.map((goal) => {
    const current = currents[goal.metric] ?? goal.start;
    return { ...goal, current, fraction: goalFraction(goal, current) };
  });
}

/** Changing a goal keeps its starting value. */
export async function saveGoal(call: Call, metric: GoalMetric, changes: z.infer<typeof goalInput>): Promise<void> {
  if (changes.deadline < today(call)) throw invalid('deadline', 'Choose today or a later day.');
  const weight = metric === 'weight_kg' ? await latestWeight(call, call.actor.id) : undefined;
  if (metric === 'weight_kg' && !weight)
    throw conflict('no_weight', 'Log your weight first, so that the goal has a starting point.');
  await call.db
    .insertInto('goals')
    .values({ ...changes, metric, memberId: call.actor.id, start: weight?.weightKg ?? 0, startLogId: weight?.id })
    .onConflict((existing) => existing.columns(['memberId', 'metric']).doUpdateSet(changes))
    .execute();
}

export async function removeGoal({ db, actor }: Call, metric: GoalMetric): Promise<void> {
  await db.deleteFrom('goals').where('memberId', '=', actor.id).where('metric', '=', metric).execute();
}
