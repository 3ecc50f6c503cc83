import { clubDate, toInstant } from '@club/domain/time/zone';
import { believableMinutes } from '@club/domain/tracking/rules';
import type { SyncInput } from '@club/domain/tracking/schemas';
import { sql } from 'kysely';
import { today } from '../../core/club/current-club';
import type { Call, Tx } from '../../core/context';
import { lockRows } from '../../core/database/lock';
import { anyOf, insertRows } from '../../core/database/rows';
import { transaction } from '../../core/database/transaction';
import { conflict } from '../../core/errors';
import { addImported, unknownAmong } from './imported-workouts';
import { announceLogs } from './logs';
import { loadProfile, saveProfile } from './profile';
import { refreshRecords } from './records';

async function putSteps(tx: Tx<Call>, days: SyncInput['steps'], from: string): Promise<void> {
  const totals = new Map(
    days
      .filter(({ date, steps }) => steps > 0 && date >= from && date <= today(tx))
      .map(({ date, steps }) => [date, steps]),
  );
  if (totals.size === 0) return;
  const rows = [...totals].map(([date, steps]) => ({
    memberId: tx.actor.id,
    date,
    steps,
    device: tx.actor.sessionId,
    changedAt: tx.now,
  }));
  await insertRows(tx.db, 'dailySteps', rows)
    .onConflict((existing) =>
      existing
        .columns(['memberId', 'date'])
        .doUpdateSet(({ ref }) => ({ steps: ref('excluded.steps'), device: ref('excluded.device'), changedAt: tx.now }))
        .where(
          sql<boolean>`excluded.steps > daily_steps.steps or (excluded.steps < daily_steps.steps and excluded.device = daily_steps.device)`,
        ),
    )
    .execute();
}

/** What a phone read from its health store. Safe to repeat, and an empty read erases nothing. */
export function syncHealth(call: Call, { workouts, deletedIds, steps }: SyncInput): Promise<void> {
  return transaction(call, async (tx) => {
    const { db, actor, club } = tx;
    await lockRows(tx, 'members', [actor.id]);
    const { link, stepsFrom } = await loadProfile(tx);
    if (link === 'not_linked') throw conflict('not_linked', 'Link the health store first.');
    const arrivals = workouts.map(({ sourceId, activity, start, durationMin }) => {
      const startedAt = toInstant(start, club.timeZone);
      return {
        sourceId,
        startedAt,
        title: activity,
        date: clubDate(startedAt, club.timeZone),
        durationMin: believableMinutes(durationMin),
        notes: '',
        exercises: [],
        planSessionId: null,
      };
    });
    const own = db.updateTable('workoutLogs').where('memberId', '=', actor.id).where('source', '=', 'device');
    const removed = await own
      .set({ deleted: true })
      .where('sourceId', '=', anyOf(deletedIds))
      .returning('exerciseKeys')
      .execute();
    await refreshRecords(
      tx,
      actor.id,
      removed.flatMap(({ exerciseKeys }) => exerciseKeys),
    );
    await addImported(tx, 'device', await unknownAmong(tx, arrivals));
    if (stepsFrom) await putSteps(tx, steps, stepsFrom);
    await saveProfile(tx, {
      lastSyncAt: tx.now,
      foundData: link === 'linked' || workouts.length > 0 || steps.some((day) => day.steps > 0),
    });
    await announceLogs(tx, actor.id, true);
  });
}
