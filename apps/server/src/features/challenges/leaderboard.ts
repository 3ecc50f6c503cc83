import type { leaderView } from '@club/domain/challenges/schemas';
import { fullName, shortName } from '@club/domain/format/names';
import { belongsTo } from '@club/domain/members/roles';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Call } from '../../core/context';
import { PAGE_SIZE, type Page, readCursor, toPage } from '../../core/database/page';
import { loadChallenge } from './views';

export async function loadLeaderboard(
  call: Call,
  challengeId: string,
  cursor: string | undefined,
): Promise<Page<z.infer<typeof leaderView>>> {
  const [standing, seq, passed] = readCursor(cursor, [z.int(), z.int(), z.int()]) ?? [Number.MIN_SAFE_INTEGER, 0, 0];
  await loadChallenge(call, challengeId);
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
