import { exerciseKey, recordsOf } from '@club/domain/tracking/rules';
import type { ExerciseRecord, WorkoutInput } from '@club/domain/tracking/schemas';
import { sql } from 'kysely';
import type { Call, Tx } from '../../core/context';
import { anyOf, insertRows } from '../../core/database/rows';

export const keysOf = ({ exercises }: Pick<WorkoutInput, 'exercises'>): string[] =>
  exercises.map(({ name }) => exerciseKey(name));

/** Works these exercises' records out again from the workouts. The caller holds the member's lock. */
export async function refreshRecords({ db }: Tx, memberId: string, exerciseKeys: string[]): Promise<void> {
  const keys = [...new Set(exerciseKeys)];
  if (keys.length === 0) return;
  const workouts = await db
    .selectFrom('workoutLogs')
    .select(['date', 'exercises'])
    .where('memberId', '=', memberId)
    .where('deleted', '=', false)
    .where(sql<boolean>`exercise_keys && ${keys}`)
    .orderBy('date')
    .orderBy('createdAt')
    .execute();
  await db.deleteFrom('exerciseRecords').where('memberId', '=', memberId).where('key', '=', anyOf(keys)).execute();
  const wanted = new Set(keys);
  const rows = [...recordsOf(workouts)]
    .filter(([key]) => wanted.has(key))
    .map(([key, record]) => ({ memberId, key, record }));
  if (rows.length > 0) await insertRows(db, 'exerciseRecords', rows).execute();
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
