import { isDeepStrictEqual } from 'node:util';
import { LOG_KINDS, type LogKind } from '@club/domain/tracking/kinds';
import type { LogInputs, WorkoutInput } from '@club/domain/tracking/schemas';
import type { Call, Tx } from '../../core/context';
import { lockRows } from '../../core/database/lock';
import { jsonb } from '../../core/database/rows';
import { transaction } from '../../core/database/transaction';
import { conflict, forbidden } from '../../core/errors';
import { defineJob } from '../../core/jobs/job';
import { publish } from '../../core/live/publish';
import { followWeight } from './progress';
import { ownLogs, tableOf } from './read-logs';
import { keysOf, refreshRecords } from './records';
import type { LogRow } from './tables';

const MOST_PER_DAY = 100;

/** Queued when a member's workouts or steps have changed. */
export const activityJob = defineJob<{ memberIds: string[] }>('tracking.activity');

export async function announceLogs(tx: Tx, memberId: string, activity: boolean): Promise<void> {
  if (activity) await activityJob.queue(tx, { memberIds: [memberId] });
  await publish(
    tx,
    [...LOG_KINDS.map((kind) => `/api/me/${kind}-logs`), '/api/me/progress', '/api/coaching'],
    [memberId],
  );
  const sharing = await tx.db
    .selectFrom('trackingProfiles')
    .innerJoin('members', 'members.id', 'memberId')
    .select('trainerId')
    .where('memberId', '=', memberId)
    .where('shareWithTrainer', '=', true)
    .executeTakeFirst();
  if (sharing?.trainerId) await publish(tx, ['/api/coaching'], [sharing.trainerId]);
}

export function checkOwner({ actor }: Call, owner: string | undefined): void {
  if (owner && owner !== actor.id) throw conflict('other_account', 'Someone else is signed in now.');
}

async function lockLog(tx: Tx<Call>, kind: LogKind, logId: string): Promise<LogRow<'workout'> | undefined> {
  await lockRows(tx, 'members', [tx.actor.id]);
  const stored = await tx.db.selectFrom(tableOf(kind)).selectAll().where('id', '=', logId).executeTakeFirst();
  if (stored && stored.memberId !== tx.actor.id) throw forbidden('This id belongs to someone else’s log.');
  return stored;
}

/** Adds or edits. Sending the same log again changes nothing, not even when it was last changed. */
export function saveLog<Kind extends LogKind>(
  call: Call,
  kind: Kind,
  logId: string,
  input: LogInputs[Kind],
): Promise<void> {
  return transaction(call, async (tx) => {
    const {
      db,
      now,
      actor: { id: memberId },
    } = tx;
    const stored = await lockLog(tx, kind, logId);
    if (stored && !stored.deleted && isDeepStrictEqual(stored, { ...stored, ...input })) return;
    if (
      stored?.date !== input.date &&
      (await ownLogs(tx, kind, memberId).select('id').where('date', '=', input.date).execute()).length >= MOST_PER_DAY
    )
      throw conflict('too_many_logs', `A day holds at most ${MOST_PER_DAY} entries of one kind.`);
    const workout =
      'exercises' in input
        ? {
            exercises: jsonb(input.exercises),
            exerciseKeys: keysOf(input),
            deleted: false,
            edited: stored !== undefined,
          }
        : undefined;
    const columns = { ...input, ...workout, changedAt: now } as WorkoutInput & {
      exerciseKeys: string[];
      changedAt: Date;
    };
    await (stored
      ? db.updateTable(tableOf(kind)).set(columns).where('id', '=', logId)
      : db.insertInto(tableOf(kind)).values({ ...columns, id: logId, memberId, createdAt: now })
    ).execute();
    if (workout) await refreshRecords(tx, [...workout.exerciseKeys, ...(stored?.exerciseKeys ?? [])], input.date);
    if (kind === 'weight') await followWeight(tx, logId, input.date);
    await announceLogs(tx, memberId, kind === 'workout');
  });
}

/** An imported workout leaves its source id behind, so that it is not imported again. */
export function deleteLog(call: Call, kind: LogKind, logId: string): Promise<void> {
  return transaction(call, async (tx) => {
    const stored = await lockLog(tx, kind, logId);
    if (!stored) return;
    await (stored.sourceId
      ? tx.db
          .updateTable('workoutLogs')
          .set({ deleted: true, exercises: jsonb([]), exerciseKeys: [], notes: '' })
          .where('id', '=', logId)
      : tx.db.deleteFrom(tableOf(kind)).where('id', '=', logId)
    ).execute();
    if (kind === 'workout') await refreshRecords(tx, stored.exerciseKeys, stored.date);
    if (kind === 'weight') await followWeight(tx, logId, stored.date);
    await announceLogs(tx, stored.memberId, kind === 'workout');
  });
}
