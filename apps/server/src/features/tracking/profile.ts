import { addDays } from '@club/domain/time/plain-date';
import { SYNC_DAYS } from '@club/domain/tracking/kinds';
import type { profileView } from '@club/domain/tracking/schemas';
import { sql, type Updateable } from 'kysely';
import type { z } from 'zod';
import { mediaUrl } from '../../core/auth/media-url';
import { today } from '../../core/club/current-club';
import type { Call, Ctx } from '../../core/context';
import type { Tables } from '../../core/database/tables';

export const EXPORT_PATH = '/api/me/logs.csv';

/** Steps are read only for a steps goal, or for a steps challenge, which counts from the 1st. */
async function stepsWantedFrom(ctx: Ctx, memberId: string): Promise<string | null> {
  const date = today(ctx);
  const { rows } = await sql<{ first: string | null }>`select least(
    (select ${addDays(date, -SYNC_DAYS)}::date from goals where member_id = ${memberId} and metric = 'steps_per_day'),
    (select min((month || '-01')::date) from challenge_entries join challenges on id = challenge_id
      where member_id = ${memberId} and live and metric = 'steps'
        and month between ${addDays(date, -ctx.club.settings.challengeGraceDays).slice(0, 7)} and ${date.slice(0, 7)})
  ) as first`.execute(ctx.db);
  return rows[0]?.first ?? null;
}

export async function loadProfile(call: Call, memberId = call.actor.id): Promise<z.infer<typeof profileView>> {
  const stored = await call.db
    .selectFrom('trackingProfiles')
    .selectAll()
    .where('memberId', '=', memberId)
    .executeTakeFirst();
  const imported = await call.db
    .selectFrom('workoutLogs')
    .select('id')
    .where('memberId', '=', memberId)
    .where(sql<boolean>`source = 'file'`)
    .limit(1)
    .executeTakeFirst();
  return {
    unit: 'lb',
    shareWithTrainer: false,
    lastSyncAt: null,
    ...stored,
    link: stored?.linkedAt ? (stored.foundData ? 'linked' : 'no_data') : 'not_linked',
    stepsFrom: await stepsWantedFrom(call, memberId),
    hasImports: imported !== undefined,
    exportUrl: mediaUrl(call, EXPORT_PATH),
  };
}

export async function saveProfile({ db, actor }: Call, changes: Updateable<Tables['trackingProfiles']>): Promise<void> {
  const row = { ...changes, memberId: actor.id };
  await db
    .insertInto('trackingProfiles')
    .values(row)
    .onConflict((existing) => existing.column('memberId').doUpdateSet(row))
    .execute();
}
