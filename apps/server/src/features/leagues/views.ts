import type { LeagueRow, leagueDetail, leagueView, matchDetail, matchView } from '@club/domain/leagues/schemas';
import { standingsOf } from '@club/domain/leagues/standings';
import { DAY_MS } from '@club/domain/time/plain-date';
import { sql } from 'kysely';
import type { z } from 'zod';
import type { Call, Ctx } from '../../core/context';
import { isOpen, type League, leagueIdOf, loadLeague, sideOf, teamOn } from './league-store';
import type { MatchRow } from './tables';

const DAYS_LISTED_AFTER_END = 90;

function toMatchView({ actor }: Call, league: League, match: MatchRow): z.infer<typeof matchView> {
  return {
    ...match,
    home: teamOn(league, match, 'home')?.name ?? '',
    away: teamOn(league, match, 'away')?.name ?? null,
    mySide: sideOf(league, match, actor.id),
  };
}

/** Those under way, and those that ended lately. */
export async function listLeagues({ db, actor, now }: Call): Promise<z.infer<typeof leagueView>[]> {
  const { rows } = await sql<z.infer<typeof leagueView>>`
    select id, title, sport, finished, exists (select from league_teams where league_id = leagues.id and ${actor.id} = any(member_ids)) as playing
    from leagues join programs using (id),
      lateral (select max(starts_at) as last, bool_and(state in ('confirmed', 'walkover', 'bye')) as finished from matches where league_id = leagues.id) season
    where not cancelled and last > ${new Date(now.getTime() - DAYS_LISTED_AFTER_END * DAY_MS)} order by finished, playing desc, title`.execute(
    db,
  );
  return rows;
}

export async function viewLeague(call: Call, leagueId: string): Promise<z.infer<typeof leagueDetail>> {
  const league = await loadLeague(call, leagueId);
  const matches = league.matches.map((match) => toMatchView(call, league, match));
  return { ...league, matches, playing: matches.some(({ mySide }) => mySide), finished: !league.matches.some(isOpen) };
}

export async function viewMatch(call: Call, matchId: string): Promise<z.infer<typeof matchDetail>> {
  const league = await loadLeague(call, await leagueIdOf(call, 'matches', matchId));
  return { ...league, ...toMatchView(call, league, league.matches.find(({ id }) => id === matchId) as MatchRow) };
}

export async function loadTable(ctx: Ctx, leagueId: string): Promise<LeagueRow[]> {
  const { teams, matches } = await loadLeague(ctx, leagueId);
  return standingsOf([...teams.values()], matches);
}
