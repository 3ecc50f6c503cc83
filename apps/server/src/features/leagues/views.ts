import type { LeagueRow, leagueDetail, leagueView, matchDetail, matchView } from '@club/domain/leagues/schemas';
import { standingsOf } from '@club/domain/leagues/standings';
import { DAYS_LISTED_AFTER_END } from '@club/domain/programs/rules';
import { DAY_MS } from '@club/domain/time/plain-date';
import { type RawBuilder, sql } from 'kysely';
import type { z } from 'zod';
import { isOwnFamily } from '../../core/auth/acting-for';
import type { Call } from '../../core/context';
import { type League, leagueIdOf, loadLeague } from './league-store';
import { sideOf, teamOn } from './match-store';
import type { MatchRow } from './tables';

type LeagueView = z.infer<typeof leagueView>;

function toMatchView(call: Call, league: League, match: MatchRow): z.infer<typeof matchView> {
  return {
    ...match,
    home: teamOn(league, match, 'home')?.name ?? '',
    away: teamOn(league, match, 'away')?.name ?? null,
    mySide: sideOf(call, league, match),
  };
}

async function summariesWhere({ db, actor }: Call, condition: RawBuilder<unknown>): Promise<LeagueView[]> {
  const { rows } = await sql<LeagueView>`
    select id, title, sport, finished, for_staff,
      exists (select from league_teams where league_id = leagues.id and member_ids && ${[actor.id, ...actor.dependantIds]}) as playing
    from leagues join programs using (id), lateral (
      select max(starts_at) as last, bool_and(state in ('confirmed', 'walkover', 'bye')) as finished,
        count(*) filter (where state in ('disputed', 'postponed')) as for_staff
      from matches where league_id = leagues.id
    ) season
    where ${condition} order by finished, playing desc, last desc, title`.execute(db);
  return rows;
}

/** Those under way, and those that ended lately. */
export function listLeagues(call: Call): Promise<LeagueView[]> {
  const since = new Date(call.now.getTime() - DAYS_LISTED_AFTER_END * DAY_MS);
  return summariesWhere(
    call,
    sql`not cancelled and id = any(array(select league_id from matches where ends_at > ${since}))`,
  );
}

export async function viewLeague(call: Call, leagueId: string): Promise<z.infer<typeof leagueDetail>> {
  const league = await loadLeague(call, leagueId);
  const [summary] = await summariesWhere(call, sql`id = ${leagueId}`);
  return {
    ...league,
    ...(summary as LeagueView),
    matches: league.matches.map((match) => toMatchView(call, league, match)),
  };
}

export async function viewMatch(call: Call, matchId: string): Promise<z.infer<typeof matchDetail>> {
  const league = await loadLeague(call, await leagueIdOf(call, 'matches', matchId));
  return { ...league, ...toMatchView(call, league, league.matches.find(({ id }) => id === matchId) as MatchRow) };
}

export async function loadTable(call: Call, leagueId: string): Promise<LeagueRow[]> {
  const { sport, teams, matches } = await loadLeague(call, leagueId);
  const marked = [...teams.values()].map((team) => ({
    ...team,
    mine: team.memberIds.some((id) => isOwnFamily(call, id)),
  }));
  return standingsOf(sport, marked, matches);
}
