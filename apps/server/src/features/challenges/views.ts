import { challengeRules, challengeState, lastDayOf, lastDayToJoin } from '@club/domain/challenges/rules';
import type { ChallengeView, challengeDetail, challengesQuery } from '@club/domain/challenges/schemas';
import { id, line } from '@club/domain/common/schemas';
import { belongsTo } from '@club/domain/members/roles';
import { sql } from 'kysely';
import type { z } from 'zod';
import { today } from '../../core/club/current-club';
import type { Call, Ctx } from '../../core/context';
import { PAGE_SIZE, type Page, readCursor, toPage } from '../../core/database/page';
import { anyOf, nameOf } from '../../core/database/rows';
import { notFound } from '../../core/errors';
import type { ChallengeRow, EntryRow } from './tables';

type Detail = z.infer<typeof challengeDetail>;

export function loadChallenge({ db }: Ctx, challengeId: string): Promise<ChallengeRow> {
  return db
    .selectFrom('challenges')
    .selectAll()
    .where('id', '=', challengeId)
    .where('cancelled', '=', false)
    .executeTakeFirstOrThrow(() => notFound('challenge'));
}

const entriesIn = ({ db }: Ctx, challengeId: string) =>
  db.selectFrom('challengeEntries').where('challengeId', '=', challengeId);

export const finishersOf = (ctx: Ctx, challengeId: string) =>
  entriesIn(ctx, challengeId).where('completedAt', 'is not', null).where('standing', 'is not', null);

export function loadEntry(ctx: Ctx, challengeId: string, memberId: string): Promise<EntryRow | undefined> {
  return entriesIn(ctx, challengeId).selectAll().where('memberId', '=', memberId).executeTakeFirst();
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
    joinBy: lastDayToJoin(challenge.month, call.club.settings),
    lastDay: lastDayOf(challenge.month),
    mine: own.find(({ challengeId }) => challengeId === challenge.id) ?? null,
  }));
}

/** The current ones are this month's and later, and for a manager those still to be confirmed. Others come latest first. */
export async function listChallenges(
  call: Call,
  { when, cursor }: z.infer<typeof challengesQuery>,
): Promise<Page<ChallengeView>> {
  const month = today(call).slice(0, 7);
  const wanted = {
    current: sql<boolean>`(month >= ${month} or (confirmed_at is null and entrants > 0 and ${belongsTo('manager', call.actor)}))`,
    past: sql<boolean>`month < ${month}`,
    won: sql<boolean>`id in (select challenge_id from challenge_entries where member_id = ${call.actor.id} and won)`,
  }[when];
  const [direction, after] = when === 'current' ? (['asc', '>'] as const) : (['desc', '<'] as const);
  const from = readCursor(cursor, [line(7), line(100), id]);
  let query = call.db
    .selectFrom('challenges')
    .selectAll()
    .where('cancelled', '=', false)
    .where(wanted)
    .orderBy('month', direction)
    .orderBy('title', direction)
    .orderBy('id', direction)
    .limit(PAGE_SIZE + 1);
  if (from) query = query.where((eb) => eb(eb.refTuple('month', 'title', 'id'), after, eb.tuple(...from)));
  return toPage(await withOwnEntries(call, await query.execute()), (row) => [row.month, row.title, row.id]);
}

async function countRows(entries: ReturnType<typeof entriesIn>): Promise<number> {
  return (await entries.select(({ fn }) => fn.countAll<number>().as('count')).executeTakeFirstOrThrow()).count;
}

function listDisqualified(call: Call, challengeId: string): Promise<Detail['disqualified']> {
  return entriesIn(call, challengeId)
    .select(['memberId', nameOf('memberId').as('name'), 'disqualifiedFor as reason'])
    .where('disqualifiedFor', 'is not', null)
    .$narrowType<{ reason: string }>()
    .orderBy('seq')
    .execute();
}

export async function viewChallenge(call: Call, challengeId: string): Promise<Detail> {
  const [view] = await withOwnEntries(call, [await loadChallenge(call, challengeId)]);
  if (!view) throw notFound('challenge');
  const { mine, state, prizeCount } = view;
  const manager = belongsTo('manager', call.actor);
  const ahead = entriesIn(call, challengeId).where(sql<boolean>`(standing, seq) < (${mine?.standing}, ${mine?.seq})`);
  return {
    ...view,
    rules: challengeRules(view, call.club.name, call.club.settings),
    myRank: mine && mine.standing !== null ? (await countRows(ahead)) + 1 : null,
    winnersToBe:
      manager && state === 'judging'
        ? Math.min(prizeCount ?? Infinity, await countRows(finishersOf(call, challengeId)))
        : null,
    disqualified: manager ? await listDisqualified(call, challengeId) : [],
  };
}
