import { clubDate, toInstant } from '@club/domain/time/zone';
import { believableMinutes, exerciseKey } from '@club/domain/tracking/rules';
import type { SyncInput } from '@club/domain/tracking/schemas';
import { sql } from 'kysely';
import { today } from '../../core/club/current-club';
import type { Call, Tx } from '../../core/context';
import { lockRows } from '../../core/database/lock';
import { insertRows } from '../../core/database/rows';
import { transaction } from '../../core/database/transaction';
import { conflict } from '../../core/errors';
import { publish } from '../../core/live/publish';
import { addImported, type Imported, unknownAmong } from './imported-workouts';
import { announceLogs } from './logs';
import { loadProfile, saveProfile } from './profile';

/** Returns how many days changed. */
async function putSteps(tx: Tx<Call>, days: SyncInput['steps'], from: string): Promise<number> {
  const totals = new Map(
    days
      .filter(({ date, steps }) => steps > 0 && date >= from && date <= today(tx))
      .map(({ date, steps }) => [date, steps]),
  );
  if (totals.size === 0) return 0;
  const rows = [...totals].map(([date, steps]) => ({
    memberId: tx.actor.id,
    date,
    steps,
    device: tx.actor.sessionId,
    changedAt: tx.now,
  }));
  const changed = await insertRows(tx.db, 'dailySteps', rows)
    .onConflict((existing) =>
      existing
        .columns(['memberId', 'date'])
        .doUpdateSet(({ ref }) => ({ steps: ref('excluded.steps'), device: ref('excluded.device'), changedAt: tx.now }))
        .where(
          sql<boolean>`excluded.steps > daily_steps.steps or (excluded.steps < daily_steps.steps and excluded.device = daily_steps.device)`,
        ),
    )
    .returning('date')
    .execute();
  return changed.length;
}

/**
 * Applies the store's deletions and corrections to the workouts that the member has left as they came. A deletion
 * leaves no trace, because trackers edit a workout by deleting it and adding it again under another id.
 */
async function followStore({ db, actor, now }: Tx<Call>, arrivals: Imported[], deletedIds: string[]): Promise<number> {
  const untouched = sql`member_id = ${actor.id} and source = 'device' and not deleted and not edited`;
  const removed =
    await sql`delete from workout_logs where ${untouched} and source_id = any(${deletedIds}) returning id`.execute(db);
  const [ids, minutes] = [arrivals.map(({ sourceId }) => sourceId), arrivals.map(({ durationMin }) => durationMin)];
  const corrected = await sql`
    update workout_logs set duration_min = fresh.minutes, changed_at = ${now}
    from unnest(${ids}::text[], ${minutes}::int[]) as fresh (store_id, minutes)
    where ${untouched} and source_id = fresh.store_id and duration_min is distinct from fresh.minutes
    returning id`.execute(db);
  return removed.rows.length + corrected.rows.length;
}

/** What a phone read from its health store. Safe to repeat, and an empty read erases nothing. */
export function syncHealth(call: Call, { workouts, deletedIds, steps }: SyncInput): Promise<void> {
  return transaction(call, async (tx) => {
    const { actor, club } = tx;
    await lockRows(tx, 'members', [actor.id]);
    const { link, stepsFrom } = await loadProfile(tx);
    if (link === 'not_linked') throw conflict('not_linked', 'Link the health store first.');
    const arrivals = workouts
      .filter(({ sourceId }) => !deletedIds.includes(sourceId))
      .map(({ sourceId, activity, start, durationMin }) => {
        const startedAt = toInstant(start, club.timeZone);
        return {
          sourceId,
          sourceType: exerciseKey(activity),
          startedAt,
          title: activity,
          date: clubDate(startedAt, club.timeZone),
          durationMin: believableMinutes(durationMin),
          notes: '',
          exercises: [],
          planSessionId: null,
        };
      });
    const followed = await followStore(tx, arrivals, deletedIds);
    const fresh = await unknownAmong(tx, arrivals);
    await addImported(tx, 'device', fresh);
    const stepDays = stepsFrom ? await putSteps(tx, steps, stepsFrom) : 0;
    await saveProfile(tx, {
      lastSyncAt: tx.now,
      foundData: link === 'linked' || workouts.length > 0 || steps.some((day) => day.steps > 0),
    });
    if (followed + fresh.length + stepDays > 0) await announceLogs(tx, actor.id, true);
    else await publish(tx, ['/api/me/progress/profile'], [actor.id]);
  });
}
