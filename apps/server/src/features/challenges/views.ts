import { challengeRules, challengeState, lastDayOf } from '@club/domain/challenges/rules';
import type { ChallengeView, challengeDetail, challengesQuery, leaderView } from '@club/domain/challenges/schemas';
import { id, line } from '@club/domain/common/schemas';
import { fullName, shortName } from '@club/domain/format/names';
import { belongsTo } from '@club/domain/members/roles';
import { sql } from 'kysely';
import { z } from 'zod';
import { today } from '../../core/club/current-club';
import type { Call, Ctx } from '../../core/context';
import { PAGE_SIZE, type Page, readCursor, toPage } from '../../core/database/page';
import { anyOf } from '../../core/database/rows';
import { notFound } from '../../core/errors';
import type { ChallengeRow } from './tables';

export function loadChallenge({ db }: Ctx, challengeId: string): Promise<ChallengeRow> {
  return db
    .selectFrom('challenges')
    .selectAll()
    .where('id', '=', challengeId)
    .where('cancelled', '=', false)
    .executeTakeFirstOrThrow(() => notFound('challenge'));
}

export const stateOf = (ctx: Ctx, challenge: ChallengeRow): ChallengeView['state'] =>
  challengeState(challenge, today(ctx), ctx.club.settings);

async function withOwnEntries(call: Call, challenges: ChallengeRow[]) {
  const own = await call.db
    .selectFrom('challengeEntries')
    .selectAll()
    .where('memberId', '=', call.actor.id)
    .where('challengeId', '=', anyOf(challenges.map(({ id }) => id)))
    .execute();
  return challenges.map((challenge) => ({
    ...challenge,
    state: stateOf(call, challenge),
    lastDay: lastDayOf(challenge.month),
    mine: own.find(({ challengeId }) => challengeId === challenge.id) ?? null,
  }));
}

/** This month's and later ones, or earlier ones with the latest first. */
export async function listChallenges(
  call: Call,
  { when, cursor }: z.infer<typeof challengesQuery>,
): Promise<Page<ChallengeView>> {
  const past = when === 'past';
  const from = readCursor(cursor, [line(7), id]);
  let query = call.db
    .selectFrom('challenges')
    .selectAll()
    .where('cancelled', '=', false)
    .where('month', past ? '<' : '>=', today(call).slice(0, 7))
    .orderBy('month', past ? 'desc' : 'asc')
    .orderBy('id', past ? 'desc' : 'asc')
    .limit(PAGE_SIZE + 1);
  if (from) query = query.where((eb) => eb(eb.refTuple('month', 'id'), past ? '<' : '>', eb.tuple(...from)));
  return toPage(await withOwnEntries(call, await query.execute()), (row) => [row.month, row.id]);
}

export async function viewChallenge(call: Call, challengeId: string): Promise<z.infer<typeof challengeDetail>> {
  const [view] = await withOwnEntries(call, [await loadChallenge(call, challengeId)]);
  if (!view) throw notFound('challenge');
  const { mine } = view;
  const ahead =
    mine && mine.standing !== null
      ? await call.db
          .selectFrom('challengeEntries')
          .select(({ fn }) => fn.countAll<number>().as('count'))
          .where('challengeId', '=', challengeId)
          .where(sql<boolean>`(standing, seq) < (${mine.standing}, ${mine.seq})`)
          .executeTakeFirstOrThrow()
      : undefined;
  return {
    ...view,
    rules: challengeRules(view, call.club.name, call.club.settings),
    myRank: ahead ? ahead.count + 1 : null,
  };
}

export async function loadLeaderboard(
  call: Call,
  challengeId: string,
  cursor: string | undefined,
): Promise<Page<z.infer<typeof leaderView>>> {
  const [standing, seq, passed] = readCursor(cursor, [z.int(), z.int(), z.int()]) ?? [Number.MIN_SAFE_INTEGER, 0, 0];
  const manager = belongsTo('manager', call.actor);
  const rows = await call.db
    .selectFrom('challengeEntries')
    .innerJoin('members', 'members.id', 'memberId')
    .select(['memberId', 'firstName', 'lastName', 'anonymous', 'progress', 'completedAt', 'won', 'standing', 'seq'])
    .where('challengeId', '=', challengeId)
    .where(sql<boolean>`(standing, seq) > (${standing}, ${seq})`)
    .orderBy('standing')
    .orderBy('seq')
    .limit(PAGE_SIZE + 1)
    .execute();
  const leaders = rows.map((row, index) => ({
    ...row,
    rank: passed + index + 1,
    name: manager ? fullName(row) : row.anonymous ? 'Anonymous' : shortName(row),
    me: row.memberId === call.actor.id,
    memberId: manager ? row.memberId : null,
  }));
  return toPage(leaders, (row) => [row.standing ?? 0, row.seq, row.rank]);
}
