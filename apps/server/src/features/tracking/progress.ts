import { addDays, datesFrom, weekdayOf } from '@club/domain/time/plain-date';
import type { GoalMetric } from '@club/domain/tracking/kinds';
import { measureGoal } from '@club/domain/tracking/progress';
import { type Day, GOAL_TARGETS, type goalInput, type goalView } from '@club/domain/tracking/schemas';
import { sql } from 'kysely';
import type { z } from 'zod';
import { today } from '../../core/club/current-club';
import type { Call, Ctx } from '../../core/context';
import { conflict, invalid } from '../../core/errors';
import type { LogRow } from './tables';

/** One row for each day, with or without logs. */
export async function loadDailyTotals(call: Call, days: number, from = addDays(today(call), 1 - days)): Promise<Day[]> {
  const ofDay = sql`member_id = ${call.actor.id} and date = day.date`;
  const { rows } = await sql<Day>`
    select day.date, workouts, minutes,
      (select sum(calories) from nutrition_logs where ${ofDay}) as calories,
      (select weight_kg from weight_logs where ${ofDay} order by created_at desc limit 1) as weight_kg,
      (select steps from daily_steps where ${ofDay}) as steps
    from unnest(${datesFrom(from, days)}::date[]) as day (date),
      lateral (select count(*) as workouts, coalesce(sum(duration_min), 0) as minutes from workout_logs where ${ofDay} and not deleted) trained
    order by 1`.execute(call.db);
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
  const facts = {
    today: date,
    days: await loadDailyTotals(call, weekdayOf(date)),
    weightKg: (await latestWeight(call, memberId))?.weightKg,
  };
  return goals.map((goal) => ({ ...goal, ...measureGoal(goal, facts) }));
}

/** Correcting the weight that a goal began from corrects the goal. If that one is deleted, the nearest takes its place. */
export async function followWeight({ db, actor }: Call, logId: string, date: string): Promise<void> {
  await sql`
    update goals set (start, start_log_id) = (
      select weight_kg, id from weight_logs where member_id = ${actor.id}
      order by id = ${logId} desc, abs(date - ${date}::date), created_at desc limit 1)
    where member_id = ${actor.id} and metric = 'weight_kg'
      and exists (select from weight_logs where member_id = ${actor.id})
      and (start_log_id = ${logId} or not exists (select from weight_logs where id = start_log_id))`.execute(db);
}

/** Changing a goal keeps its starting value. */
export async function saveGoal(call: Call, metric: GoalMetric, changes: z.infer<typeof goalInput>): Promise<void> {
  if (changes.deadline < today(call)) throw invalid('deadline', 'Choose today or a later day.');
  const [issue] = GOAL_TARGETS[metric].safeParse(changes.target).error?.issues ?? [];
  if (issue) throw invalid('target', issue.message);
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
