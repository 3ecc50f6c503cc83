import { ID_REUSED } from '@club/domain/bookings/rules';
import { sessionsOf } from '@club/domain/coaching/rules';
import type { clientView, coachingView, ResultInput, resultParams } from '@club/domain/coaching/schemas';
import type { workoutView } from '@club/domain/tracking/schemas';
import { sql } from 'kysely';
import type { z } from 'zod';
import { today } from '../../core/club/current-club';
import type { Call } from '../../core/context';
import { type Page, wholeList } from '../../core/database/page';
import { anyOf } from '../../core/database/rows';
import { invalid, refusalOf } from '../../core/errors';
import { latestWeight, listLogs, loadProfile } from '../tracking/public';
import { asTrainerOf, loadPair } from './pair';

const MOST_RESULTS = 200;

export async function listClients({ db, actor }: Call): Promise<z.infer<typeof clientView>[]> {
  const { rows } = await sql<z.infer<typeof clientView>>`
    select id, first_name, last_name,
      (select max(at) from check_ins where member_id = members.id and counted) as last_check_in,
      (select count(*) from messages where member_id = members.id and trainer_id = ${actor.id} and sender_id = member_id and read_at is null) as unread,
      (select coalesce(sum(pack.sessions - (select count(*) from lessons where registration_id = pack.id and status <> 'returned')), 0)
        from program_registrations pack join programs on programs.id = program_id
        where member_id = members.id and pack.status = 'booked' and programs.trainer_id = ${actor.id}) as sessions_left,
      (select json_build_object('title', title, 'sessions', cardinality(ids), 'done',
          (select (select count(distinct plan_session_id) from workout_logs where plan_session_id = any(ids) and member_id = members.id and not deleted)
            from tracking_profiles where member_id = members.id and share_with_trainer))
        from training_plans, lateral (select array(select (jsonb_path_query(weeks, '$[*].sessions[*].id') #>> '{}')::uuid) as ids) planned
        where member_id = members.id) as plan
    from members where trainer_id = ${actor.id} order by unread desc, sort_name`.execute(db);
  return rows;
}

export async function viewCoaching(call: Call, memberId: string): Promise<z.infer<typeof coachingView>> {
  const { db } = call;
  const pair = await loadPair(call, memberId);
  const [{ unit, shareWithTrainer }, plan, results] = await Promise.all([
    loadProfile(call, memberId),
    db.selectFrom('trainingPlans').selectAll().where('memberId', '=', memberId).executeTakeFirst(),
    db
      .selectFrom('progressResults')
      .selectAll()
      .where('memberId', '=', memberId)
      .orderBy('date', 'desc')
      .limit(MOST_RESULTS)
      .execute(),
  ]);
  const view = {
    ...pair,
    unit,
    results,
    sharesLogs: shareWithTrainer,
    plan: plan ?? null,
    performed: [],
    latestWeight: null,
  };
  if (!shareWithTrainer && memberId !== call.actor.id) return view;
  const sessionIds = sessionsOf(plan).map(({ id }) => id);
  const performed = await db
    .selectFrom('workoutLogs')
    .select(({ fn }) => ['planSessionId', fn.max('date').as('date')])
    .where('planSessionId', '=', anyOf(sessionIds))
    .$narrowType<{ planSessionId: string }>()
    .where('memberId', '=', memberId)
    .where('deleted', '=', false)
    .groupBy('planSessionId')
    .execute();
  return { ...view, performed, latestWeight: (await latestWeight(call, memberId)) ?? null };
}

export async function listClientWorkouts(
  call: Call,
  memberId: string,
  cursor: string | undefined,
): Promise<Page<z.infer<typeof workoutView>>> {
  await loadPair(call, memberId);
  if (!(await loadProfile(call, memberId)).shareWithTrainer) return wholeList([]);
  return listLogs(call, 'workout', memberId, { cursor });
}

export function saveResult(
  call: Call,
  { id: memberId, resultId }: z.infer<typeof resultParams>,
  result: ResultInput,
): Promise<void> {
  return asTrainerOf(call, memberId, async ({ db }) => {
    if (result.date > today(call)) throw invalid('date', 'This day has not come yet.');
    await db
      .insertInto('progressResults')
      .values({ ...result, id: resultId, memberId })
      .onConflict((existing) =>
        existing.column('id').doUpdateSet(result).where('progressResults.memberId', '=', memberId),
      )
      .returning('id')
      .executeTakeFirstOrThrow(() => refusalOf(ID_REUSED));
  });
}

export function removeResult(call: Call, { id: memberId, resultId }: z.infer<typeof resultParams>): Promise<void> {
  return asTrainerOf(
    call,
    memberId,
    async ({ db }) =>
      void (await db
        .deleteFrom('progressResults')
        .where('id', '=', resultId)
        .where('memberId', '=', memberId)
        .execute()),
  );
}
