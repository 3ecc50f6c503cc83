import { chunks } from '@club/domain/common/collections';
import { toInstant } from '@club/domain/time/zone';
import { exerciseKey } from '@club/domain/tracking/rules';
import type { historyQuery, historyReport } from '@club/domain/tracking/schemas';
import type { z } from 'zod';
import { today } from '../../core/club/current-club';
import type { Call } from '../../core/context';
import { lockRows } from '../../core/database/lock';
import { transaction } from '../../core/database/transaction';
import { unreadable } from '../../core/files/delimited';
import { offThread } from '../../core/files/off-thread';
import { addImported, unknownAmong } from './imported-workouts';
import { announceLogs } from './logs';
import { keysOf, rebuildRecords } from './records';

export const LARGEST_HISTORY_MB = 15;
const SAMPLE = 5;
const MOST_REJECTIONS_LISTED = 100;
const AT_A_TIME = 200;

/** A Strong or Hevy export. Importing it again adds nothing, so an interrupted import is finished by repeating it. */
export async function importHistory(
  call: Call,
  file: Buffer,
  { preview, unit }: z.infer<typeof historyQuery>,
): Promise<z.infer<typeof historyReport>> {
  const thisYear = Number(today(call).slice(0, 4));
  const { workouts, rejected, needsUnit, problem } = await offThread('readHistoryFile', file, unit, thisYear);
  if (problem) throw unreadable(problem);
  const arrivals = workouts.map(({ start, ...workout }) => ({
    ...workout,
    sourceId: `${start} ${exerciseKey(workout.title)}`,
    sourceType: exerciseKey(workout.title),
    startedAt: toInstant(start, call.club.timeZone),
  }));
  const fresh = await unknownAmong(call, arrivals);
  if (!preview && !needsUnit) {
    for (const part of chunks(fresh, AT_A_TIME)) await transaction(call, (tx) => addImported(tx, 'file', part));
    await transaction(call, async (tx) => {
      await lockRows(tx, 'members', [tx.actor.id]);
      await rebuildRecords(tx, arrivals.flatMap(keysOf));
      await announceLogs(tx, tx.actor.id, false);
    });
  }
  return {
    needsUnit,
    added: fresh.length,
    known: arrivals.length - fresh.length,
    sets: fresh.flatMap(({ exercises }) => exercises).reduce((count, { sets }) => count + sets.length, 0),
    sample: fresh.slice(0, SAMPLE),
    rejectedCount: rejected.length,
    rejected: rejected.slice(0, MOST_REJECTIONS_LISTED),
  };
}

/** Removes every workout that came from a file, with no trace, so that a file read in the wrong unit can be imported again. */
export function removeHistory(call: Call): Promise<void> {
  return transaction(call, async (tx) => {
    await lockRows(tx, 'members', [tx.actor.id]);
    const removed = await tx.db
      .deleteFrom('workoutLogs')
      .where('memberId', '=', tx.actor.id)
      .where('source', '=', 'file')
      .returning('exerciseKeys')
      .execute();
    await rebuildRecords(
      tx,
      removed.flatMap(({ exerciseKeys }) => exerciseKeys),
    );
    await announceLogs(tx, tx.actor.id, false);
  });
}
