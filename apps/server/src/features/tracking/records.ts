import { beats, exerciseKey, recordsOf } from '@club/domain/tracking/rules';
import type { ExerciseRecord, WorkoutInput } from '@club/domain/tracking/schemas';
import { sql } from 'kysely';
import type { Call, Tx } from '../../core/context';
import { anyOf, insertRows } from '../../core/database/rows';

type Records = Map<string, ExerciseRecord>;
type Best = ExerciseRecord['best'] | undefined;

export const keysOf = ({ exercises }: Pick<WorkoutInput, 'exercises'>): string[] =>
  exercises.map(({ name }) => exerciseKey(name));

async function workOut({ db, actor }: Call, keys: string[], dates?: string[]): Promise<Records> {
  const workouts = await db
    .selectFrom('workoutLogs')
    .select(['date', 'exercises'])
    .where('memberId', '=', actor.id)
    .where('deleted', '=', false)
    .where(sql<boolean>`exercise_keys && ${keys}`)
    .$if(dates !== undefined, (query) => query.where('date', '=', anyOf(dates ?? [])))
    .orderBy('date')
    .orderBy('createdAt')
    .orderBy('startedAt')
    .orderBy('id')
    .execute();
  return recordsOf(workouts);
}

async function store({ db, actor }: Call, keys: string[], records: Records): Promise<void> {
  await db.deleteFrom('exerciseRecords').where('memberId', '=', actor.id).where('key', '=', anyOf(keys)).execute();
  const rows = keys.flatMap((key) => {
    const record = records.get(key);
    return record ? { memberId: actor.id, key, record } : [];
  });
  if (rows.length > 0) await insertRows(db, 'exerciseRecords', rows).execute();
}

/** Works these exercises' records out again from every workout. The caller holds the member's lock. */
export async function rebuildRecords(tx: Tx<Call>, exerciseKeys: string[]): Promise<void> {
  const keys = [...new Set(exerciseKeys)];
  if (keys.length > 0) await store(tx, keys, await workOut(tx, keys));
}

function isUpheld(before: Best, after: Best): boolean {
  if (!before || !after) return !before;
  return beats(after, before) || (!beats(before, after) && after.date <= before.date);
}

/**
 * The same result after a change to one workout, now on `date`. It reads only that day, each record's day and each
 * exercise's last day, unless the change took a record away.
 */
export async function refreshRecords(tx: Tx<Call>, exerciseKeys: string[], date: string): Promise<void> {
  const keys = [...new Set(exerciseKeys)];
  if (keys.length === 0) return;
  const { rows } = await sql<{ key: string; best: Best; lastDate: string | null }>`
    select wanted.key,
      (select record->'best' from exercise_records where member_id = ${tx.actor.id} and key = wanted.key) as best,
      (select date from (
        select date, exercise_keys from workout_logs where member_id = ${tx.actor.id} and not deleted order by date desc offset 0
      ) newest_first where wanted.key = any(exercise_keys) order by date desc limit 1) as last_date
    from unnest(${keys}::text[]) as wanted (key)`.execute(tx.db);
  const dates = rows.flatMap(({ best, lastDate }) => [best?.date ?? date, lastDate ?? date]);
  const records = await workOut(tx, keys, [date, ...dates]);
  await store(tx, keys, records);
  await rebuildRecords(
    tx,
    rows.flatMap(({ key, best }) => (isUpheld(best, records.get(key)?.best) ? [] : key)),
  );
}

const MOST_LISTED = 500;

/** The most recently trained first. */
export async function listRecords({ db, actor }: Call): Promise<ExerciseRecord[]> {
  const rows = await db
    .selectFrom('exerciseRecords')
    .select('record')
    .where('memberId', '=', actor.id)
    .orderBy(sql`record->>'lastDate'`, 'desc')
    .orderBy('key')
    .limit(MOST_LISTED)
    .execute();
  return rows.map(({ record }) => record);
}
