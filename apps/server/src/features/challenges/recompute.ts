import { type Contribution, lastDayOf, lastDayOfGrace, scoreOf, standingOf } from '@club/domain/challenges/rules';
import { chunks, groupBy, groupOf } from '@club/domain/common/collections';
import { daysBetween } from '@club/domain/time/plain-date';
import { clubDate } from '@club/domain/time/zone';
import { sql } from 'kysely';
import { clubDays, today } from '../../core/club/current-club';
import type { Ctx, Tx } from '../../core/context';
import { anyOf } from '../../core/database/rows';
import { transaction } from '../../core/database/transaction';
import { overloaded } from '../../core/errors';
import { inTurns } from '../../core/jobs/in-turns';
import { defineJob } from '../../core/jobs/job';
import { publish } from '../../core/live/publish';
import type { ChallengeRow } from './tables';

const AT_A_TIME = 250;

type Source = Contribution & { memberId: string };

async function loadContributions(ctx: Ctx, { metric, month }: ChallengeRow, memberIds: string[]): Promise<Source[]> {
  const { db, club } = ctx;
  const [first, last] = [`${month}-01`, lastDayOf(month)];
  if (metric === 'checkins') {
    const { startsAt, endsAt } = clubDays(ctx, first, daysBetween(first, last) + 1);
    const visits = await db
      .selectFrom('checkIns')
      .select(['memberId', 'at'])
      .where('memberId', '=', anyOf(memberIds))
      .$narrowType<{ memberId: string }>()
      .where(sql<boolean>`counted`)
      .where('at', '>=', startsAt)
      .where('at', '<', endsAt)
      .execute();
    return visits.map(({ memberId, at }) => ({
      memberId,
      date: clubDate(at, club.timeZone),
      amount: 1,
      changedAt: at,
    }));
  }
  const closesAt = clubDays(ctx, lastDayOfGrace(month, club.settings)).endsAt;
  const workouts = sql`workout_logs where not deleted and source <> 'file' and created_at < ${closesAt}`;
  const source = {
    steps: sql`steps as amount from daily_steps where true`,
    workouts: sql`1 as amount from ${workouts}`,
    minutes: sql`coalesce(duration_min, 0) as amount from ${workouts}`,
  }[metric];
  const { rows } =
    await sql<Source>`select member_id, date, changed_at, ${source} and member_id = any(${memberIds}) and date between ${first} and ${last}`.execute(
      db,
    );
  // What was logged ahead of its day does not begin to count when that day comes.
  return rows.filter(({ date, changedAt }) => date <= clubDate(changedAt, club.timeZone));
}

/** The one place where progress is worked out, always afresh from the source rows. Frozen entries stay as they are. */
export async function recomputeProgress(tx: Tx, challenge: ChallengeRow, memberIds: string[]): Promise<void> {
  await tx.db
    .selectFrom('challengeEntries')
    .select('seq')
    .where('challengeId', '=', challenge.id)
    .where('memberId', '=', anyOf(memberIds))
    .orderBy('memberId')
    .forNoKeyUpdate()
    .execute();
  const contributions = groupBy(await loadContributions(tx, challenge, memberIds), ({ memberId }) => memberId);
  const scores = memberIds.map((memberId) => {
    const score = scoreOf(challenge, groupOf(contributions, memberId), tx.club.settings);
    return [memberId, score.progress, score.completedAt, standingOf(score)];
  });
  const column = (index: number) => scores.map((score) => score[index]);
  const { rows } = await sql<{ memberId: string }>`
    update challenge_entries entry set progress = fresh.progress, completed_at = fresh.completed_at, standing = fresh.standing
    from unnest(${column(0)}::uuid[], ${column(1)}::int[], ${column(2)}::timestamptz[], ${column(3)}::bigint[]) as fresh (member_id, progress, completed_at, standing)
    where challenge_id = ${challenge.id} and entry.member_id = fresh.member_id and entry.member_id = any(${memberIds}) and live and disqualified_for is null
      and (entry.progress, entry.standing) <> (fresh.progress, fresh.standing)
    returning entry.member_id`.execute(tx.db);
  await publish(
    tx,
    ['/api/challenges'],
    rows.map(({ memberId }) => memberId),
  );
}

/** Every entrant, a few hundred to a transaction. */
export async function recomputeChallenge(ctx: Ctx, challenge: ChallengeRow): Promise<void> {
  const entries = await ctx.db
    .selectFrom('challengeEntries')
    .select('memberId')
    .where('challengeId', '=', challenge.id)
    .orderBy('memberId')
    .execute();
  const parts = chunks(
    entries.map(({ memberId }) => memberId),
    AT_A_TIME,
  );
  await inTurns(ctx.app, async () => {
    const part = parts.shift();
    if (part) await transaction(ctx, (tx) => recomputeProgress(tx, challenge, part));
    return parts.length > 0;
  });
  if (parts.length > 0) throw overloaded();
}

export function liveChallenges(ctx: Ctx): Promise<ChallengeRow[]> {
  return ctx.db
    .selectFrom('challenges')
    .selectAll()
    .where('confirmedAt', 'is', null)
    .where('cancelled', '=', false)
    .where('month', '<=', today(ctx).slice(0, 7))
    .execute();
}

export async function recomputeAll(ctx: Ctx): Promise<void> {
  for (const challenge of await liveChallenges(ctx)) await recomputeChallenge(ctx, challenge);
}

export const recomputeJob = defineJob<{ challengeId: string }>('challenges.recompute');

export async function recomputeEdited(ctx: Ctx, { challengeId }: { challengeId: string }): Promise<void> {
  const challenge = (await liveChallenges(ctx)).find(({ id }) => id === challengeId);
  if (challenge) await recomputeChallenge(ctx, challenge);
}

export async function recomputeMembers(ctx: Ctx, { memberIds }: { memberIds: string[] }): Promise<void> {
  const entries = await ctx.db
    .selectFrom('challengeEntries')
    .select(['challengeId', 'memberId'])
    .where('memberId', '=', anyOf(memberIds))
    .where(sql<boolean>`live`)
    .execute();
  if (entries.length === 0) return;
  const entrants = groupBy(entries, ({ challengeId }) => challengeId);
  for (const challenge of await liveChallenges(ctx)) {
    const own = entrants.get(challenge.id)?.map(({ memberId }) => memberId);
    if (own) await transaction(ctx, (tx) => recomputeProgress(tx, challenge, own));
  }
}
