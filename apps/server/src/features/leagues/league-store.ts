import { byId } from '@club/domain/common/collections';
import { SIDES, type Side } from '@club/domain/leagues/schemas';
import type { MatchFormat } from '@club/domain/leagues/scoring';
import { sql } from 'kysely';
import type { Ctx, Tx } from '../../core/context';
import { lockRows } from '../../core/database/lock';
import type { Tables } from '../../core/database/tables';
import { notFound } from '../../core/errors';
import { publish } from '../../core/live/publish';
import type { AgendaEntry } from '../bookings/public';
import type { MatchRow } from './tables';

export type Team = Tables['leagueTeams'] & { name: string };

export interface League extends MatchFormat {
  id: string;
  title: string;
  teams: Map<string, Team>;
  matches: MatchRow[];
}

export async function loadLeague({ db }: Ctx, leagueId: string): Promise<League> {
  const league = await db
    .selectFrom('leagues')
    .innerJoin('programs', 'programs.id', 'leagues.id')
    .selectAll('leagues')
    .select('title')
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
  await lockRows(tx, 'programs', [leagueId]);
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

export const teamOn = ({ teams }: League, match: MatchRow, side: Side): Team | undefined =>
  teams.get(match[`${side}Id`] ?? '');
export const otherSide = (side: Side): Side => (side === 'home' ? 'away' : 'home');
export const isOpen = ({ state }: MatchRow): boolean => ['scheduled', 'reported', 'disputed'].includes(state);

export function sideOf(league: League, match: MatchRow, memberId: string): Side | null {
  return SIDES.find((side) => teamOn(league, match, side)?.memberIds.includes(memberId)) ?? null;
}

/** The match on each of its players' agendas. A bye is on nobody's. */
export function matchEntries(league: League, match: MatchRow): AgendaEntry[] {
  const { id, place, startsAt, endsAt, state } = match;
  return SIDES.flatMap((side) => {
    const opponent = teamOn(league, match, otherSide(side));
    if (!opponent) return [];
    return (teamOn(league, match, side)?.memberIds ?? []).map(
      (memberId): AgendaEntry => ({
        targetId: id,
        memberId,
        kind: 'match',
        state: state === 'walkover' ? 'cancelled' : 'booked',
        title: `${league.title}, round ${match.round}`,
        place,
        startsAt,
        endsAt,
      }),
    );
  });
}
