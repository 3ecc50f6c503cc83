import { randomUUID } from 'node:crypto';
import { addDays } from '@club/domain/time/plain-date';
import { newWorkouts } from '@club/domain/tracking/rules';
import type { WorkoutInput } from '@club/domain/tracking/schemas';
import type { Call, Tx } from '../../core/context';
import { anyOf, insertRows } from '../../core/database/rows';
import { keysOf } from './records';

export type Imported = WorkoutInput & { sourceId: string; sourceType: string; startedAt: Date };

/** Those that the member does not have already, and has not deleted. */
export async function unknownAmong({ db, actor }: Call, arrivals: Imported[]): Promise<Imported[]> {
  const [first] = arrivals.map(({ date }) => date).sort();
  if (!first) return [];
  const known = await db
    .selectFrom('workoutLogs')
    .select(['sourceType', 'startedAt', 'sourceId'])
    .where('memberId', '=', actor.id)
    .where('sourceId', 'is not', null)
    .$narrowType<{ sourceType: string; startedAt: Date }>()
    .where((eb) =>
      eb('date', '>=', addDays(first, -1)).or('sourceId', '=', anyOf(arrivals.map(({ sourceId }) => sourceId))),
    )
    .execute();
  const ids = new Set(known.map(({ sourceId }) => sourceId));
  return newWorkouts(
    known,
    arrivals.filter(({ sourceId }) => !ids.has(sourceId)),
  );
}

export async function addImported(tx: Tx<Call>, source: 'device' | 'file', workouts: Imported[]): Promise<void> {
  if (workouts.length === 0) return;
  const rows = workouts.map((workout) => ({
    ...workout,
    source,
    id: randomUUID(),
    memberId: tx.actor.id,
    exerciseKeys: keysOf(workout),
    createdAt: tx.now,
    changedAt: tx.now,
  }));
  await insertRows(tx.db, 'workoutLogs', rows)
    .onConflict((existing) => existing.doNothing())
    .execute();
}
