import { isUnplayed } from '@club/domain/leagues/match-state';
import { SIDES } from '@club/domain/leagues/schemas';
import { sql } from 'kysely';
import { audit } from '../../core/audit';
import type { Ctx } from '../../core/context';
import { transaction } from '../../core/database/transaction';
import { leagueIdOf, lockLeague, type Team } from './league-store';
import { saveMatch, teamOn, tellPlayers } from './match-store';

/** Results that stand stay, and a score that was entered is left for the opponent or staff. Every unplayed match is a walkover. */
export function withdrawTeam(ctx: Ctx, teamId: string): Promise<void> {
  return transaction(ctx, async (tx) => {
    const league = await lockLeague(tx, await leagueIdOf(tx, 'leagueTeams', teamId));
    const team = league.teams.get(teamId) as Team;
    const own = league.matches.filter(({ homeId, awayId }) => [homeId, awayId].includes(teamId));
    if (league.cancelled) {
      // Everyone has been told that the whole league is off, and nobody wins by it.
      for (const match of own.filter(isUnplayed))
        await saveMatch(tx, league, match, { state: 'walkover', courtId: null });
      return;
    }
    if (team.withdrawn) return;
    team.withdrawn = true;
    await tx.db.updateTable('leagueTeams').set({ withdrawn: true }).where('id', '=', teamId).execute();
    for (const match of own) {
      if (!isUnplayed(match) && !(match.state === 'walkover' && match.startsAt > tx.now)) continue;
      const winner = SIDES.find((side) => !teamOn(league, match, side)?.withdrawn) ?? null;
      await saveMatch(tx, league, match, { state: 'walkover', winner, courtId: null });
      if (winner) await tellPlayers(tx, league, match, 'A withdrawal makes your match a walkover');
    }
    await audit(
      tx,
      team.memberIds.map((memberId) => ({ area: 'bookings', summary: `Withdrew from ${league.title}`, memberId })),
    );
  });
}

/** Leaving the program is leaving its league. */
export async function withdrawLeaver(
  ctx: Ctx,
  { programId, memberId }: { programId: string; memberId: string },
): Promise<void> {
  const team = await ctx.db
    .selectFrom('leagueTeams')
    .select('id')
    .where('leagueId', '=', programId)
    .where(sql<boolean>`${memberId} = any(member_ids)`)
    .executeTakeFirst();
  if (team) await withdrawTeam(ctx, team.id);
}
