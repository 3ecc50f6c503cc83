import { byId } from '@club/domain/common/collections';
import type { MatchFormat } from '@club/domain/leagues/scoring';
import { sql } from 'kysely';
import type { Ctx, Tx } from '../../core/context';
import { lockWithMembers } from '../../core/database/lock';
import type { Tables } from '../../core/database/tables';
import { notFound } from '../../core/errors';
import { publish } from '../../core/live/publish';
import type { MatchRow } from './tables';

export type Team = Tables['leagueTeams'] & { name: string };

export interface League extends MatchFormat {
  id: string;
  title: string;
  cancelled: boolean;
  teams: Map<string, Team>;
  matches: MatchRow[];
}

export async function loadLeague({ db }: Ctx, leagueId: string): Promise<League> {
  const league = await db
    .selectFrom('leagues')
    .innerJoin('programs', 'programs.id', 'leagues.id')
    .selectAll('leagues')
    .select(['title', 'cancelled'])
    .where('leagues.id', '=', leagueId)
    .executeTakeFirstOrThrow(() => notFound('league'));
  const teams = await db
    .selectFrom('leagueTeams')
    .selectAll()
    .select(
      sql<string>`(select string_agg(trim(first_name || ' ' || last_name), ' and ' order by sort_name) from members where id = any(member_ids))`.as(
        'name',
      ),
    )
    .where('leagueId', '=', leagueId)
    .execute();
  const matches = await db
    .selectFrom('matches')
    .selectAll()
    .where('leagueId', '=', leagueId)
    .orderBy('round')
    .orderBy(sql`away_id is null`)
    .orderBy('startsAt')
    .orderBy('place')
    .execute();
  return { ...league, teams: byId(teams), matches };
}

export async function lockLeague(tx: Tx, leagueId: string): Promise<League> {
  const teams = tx.db.selectFrom('leagueTeams').select('memberIds').where('leagueId', '=', leagueId);
  await lockWithMembers(tx, 'programs', [leagueId], async () =>
    (await teams.execute()).flatMap(({ memberIds }) => memberIds),
  );
  await publish(tx, ['/api/leagues', '/api/matches']);
  return loadLeague(tx, leagueId);
}

export async function leagueIdOf({ db }: Ctx, table: 'matches' | 'leagueTeams', id: string): Promise<string> {
  return (
    await db
      .selectFrom(table)
      .select('leagueId')
      .where('id', '=', id)
      .executeTakeFirstOrThrow(() => notFound(table === 'matches' ? 'match' : 'team'))
  ).leagueId;
}
