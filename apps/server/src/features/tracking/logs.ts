import { isDeepStrictEqual } from 'node:util';
import { plainDate } from '@club/domain/common/schemas';
import { addDays } from '@club/domain/time/plain-date';
import { LOG_KINDS, type LogKind } from '@club/domain/tracking/kinds';
import type { LogInputs, logsQuery, WorkoutInput } from '@club/domain/tracking/schemas';
import type { z } from 'zod';
import type { Call, Ctx, Tx } from '../../core/context';
import { lockRows } from '../../core/database/lock';
import { PAGE_SIZE, type Page, readCursor, toCursor } from '../../core/database/page';
import { jsonb } from '../../core/database/rows';
import { transaction } from '../../core/database/transaction';
import { conflict, forbidden } from '../../core/errors';
import { defineJob } from '../../core/jobs/job';
import { publish } from '../../core/live/publish';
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

// The three tables share every column that this file names, so one of them stands for all in the types.
const tableOf = (kind: LogKind) => `${kind}Logs` as 'workoutLogs';

function ownLogs({ db }: Ctx, kind: LogKind, memberId: string) {
  const own = db.selectFrom(tableOf(kind)).where('memberId', '=', memberId);
  return kind === 'workout' ? own.where('deleted', '=', false) : own;
}

/** Newest first. A page ends with a whole day, so that its totals are right. */
export async function listLogs<Kind extends LogKind>(
  ctx: Ctx,
  kind: Kind,
  memberId: string,
  { from = '1900-01-01', to = '2200-01-01', cursor }: z.infer<typeof logsQuery>,
): Promise<Page<LogRow<Kind>>> {
  const [last] = readCursor(cursor, [plainDate]) ?? [to];
  const within = ownLogs(ctx, kind, memberId)
    .where('date', '>=', from)
    .where('date', '<=', last)
    .orderBy('date', 'desc');
  const edge = await within.select('date').offset(PAGE_SIZE).limit(1).executeTakeFirst();
  const items = await within
    .selectAll()
    .where('date', '>=', edge?.date ?? from)
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .execute();
  return { items: items as LogRow<Kind>[], next: edge ? toCursor([addDays(edge.date, -1)]) : null };
}

export async function allLogs<Kind extends LogKind>(ctx: Ctx, kind: Kind, memberId: string): Promise<LogRow<Kind>[]> {
  return (await ownLogs(ctx, kind, memberId)
    .selectAll()
    .orderBy('date')
    .orderBy('createdAt')
    .execute()) as LogRow<Kind>[];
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
        ? { exercises: jsonb(input.exercises), exerciseKeys: keysOf(input), deleted: false }
        : undefined;
    const columns = { ...input, ...workout, changedAt: now } as WorkoutInput & {
      exerciseKeys: string[];
      changedAt: Date;
    };
    await (stored
      ? db.updateTable(tableOf(kind)).set(columns).where('id', '=', logId)
      : db.insertInto(tableOf(kind)).values({ ...columns, id: logId, memberId, createdAt: now })
    ).execute();
    if (workout) await refreshRecords(tx, memberId, [...workout.exerciseKeys, ...(stored?.exerciseKeys ?? [])]);
    if ('weightKg' in input)
      await db
        .updateTable('goals')
        .set({ start: input.weightKg })
        .where('memberId', '=', memberId)
        .where('startLogId', '=', logId)
        .execute();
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
          .set({ deleted: true, exercises: jsonb([]), notes: '' })
          .where('id', '=', logId)
      : tx.db.deleteFrom(tableOf(kind)).where('id', '=', logId)
    ).execute();
    if (kind === 'workout') await refreshRecords(tx, stored.memberId, stored.exerciseKeys);
    await announceLogs(tx, stored.memberId, kind === 'workout');
  });
}
