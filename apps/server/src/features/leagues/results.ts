import { type answerInput, type rulingInput, type Score, SIDES, type Side } from '@club/domain/leagues/schemas';
import { describeScore, judgeScore } from '@club/domain/leagues/scoring';
import { sql } from 'kysely';
import type { z } from 'zod';
import { audit } from '../../core/audit';
import type { Call, Ctx, Tx } from '../../core/context';
import { jsonb } from '../../core/database/rows';
import { transaction } from '../../core/database/transaction';
import { conflict, forbidden, Refusal } from '../../core/errors';
import { bookingNotice, putAgenda } from '../bookings/public';
import { notify, notifyManagers } from '../notifications/public';
import { type League, leagueIdOf, lockLeague, matchEntries, sideOf, type Team, teamOn } from './league-store';
import type { MatchRow } from './tables';

async function lockMatch(tx: Tx, matchId: string): Promise<{ league: League; match: MatchRow }> {
  const league = await lockLeague(tx, await leagueIdOf(tx, 'matches', matchId));
  const match = league.matches.find(({ id }) => id === matchId) as MatchRow;
  if (match.state === 'bye') throw conflict('bye', 'A bye has no result.');
  return { league, match };
}

/** Stores a change, and tells every player but the one who made it. */
async function saveMatch(
  tx: Tx,
  league: League,
  match: MatchRow,
  changes: Partial<MatchRow>,
  title: string,
): Promise<void> {
  const after = Object.assign(match, changes);
  await tx.db
    .updateTable('matches')
    .set({ ...changes, score: jsonb(after.score) })
    .where('id', '=', match.id)
    .execute();
  const entries = matchEntries(league, after);
  await putAgenda(tx, entries);
  await notify(
    tx,
    entries
      .filter(({ memberId }) => memberId !== tx.actor?.id)
      .map((entry) => bookingNotice(tx, entry, `match_${after.state}`, title, describeScore(after.score))),
  );
}

function winnerOf(league: League, parts: Score): Side {
  const verdict = judgeScore(league, parts);
  if ('problem' in verdict) throw new Refusal(400, 'bad_score', verdict.problem);
  return verdict.winner;
}

function ownSide({ actor }: Call, league: League, match: MatchRow): Side {
  const side = sideOf(league, match, actor.id);
  if (!side) throw forbidden('You are not playing in this match.');
  return side;
}

/** The side that entered a score can correct it until the other answers. */
export function reportScore(call: Call, matchId: string, parts: Score): Promise<void> {
  return transaction(call, async (tx) => {
    const { league, match } = await lockMatch(tx, matchId);
    const reporter = ownSide(tx, league, match);
    if (match.startsAt > tx.now) throw conflict('not_played', 'This match has not begun.');
    if (match.state !== 'scheduled' && !(match.state === 'reported' && match.reporter === reporter))
      throw conflict('has_result', 'A result has been entered for this match.');
    winnerOf(league, parts);
    await saveMatch(tx, league, match, { state: 'reported', score: parts, reporter }, 'Confirm your match’s score');
  });
}

export function answerScore(
  call: Call,
  matchId: string,
  { agree, score: shown }: z.infer<typeof answerInput>,
): Promise<void> {
  return transaction(call, async (tx) => {
    const { league, match } = await lockMatch(tx, matchId);
    if (ownSide(tx, league, match) === match.reporter) throw forbidden('The other side confirms the score.');
    if (match.state === (agree ? 'confirmed' : 'disputed')) return;
    if (match.state !== 'reported' || describeScore(shown) !== describeScore(match.score))
      throw conflict('score_changed', 'The score has just changed. Look at it again.');
    if (agree)
      return saveMatch(
        tx,
        league,
        match,
        { state: 'confirmed', winner: winnerOf(league, match.score) },
        'Your result is confirmed',
      );
    await saveMatch(tx, league, match, { state: 'disputed' }, 'Your score is disputed, and staff will settle it');
    await notifyManagers(tx, {
      topic: 'bookings',
      type: 'match_disputed',
      id: matchId,
      title: 'A league score is disputed',
      body: `${league.title}, round ${match.round}.`,
      link: `/matches/${matchId}`,
    });
  });
}

/** Staff set any match's result, whatever it was. */
export function settleMatch(
  ctx: Ctx,
  matchId: string,
  { score: parts, walkover }: z.infer<typeof rulingInput>,
): Promise<void> {
  return transaction(ctx, async (tx) => {
    const { league, match } = await lockMatch(tx, matchId);
    const result: Partial<MatchRow> = walkover
      ? { state: 'walkover', score: [], winner: walkover === 'neither' ? null : walkover }
      : { state: 'confirmed', score: parts, winner: winnerOf(league, parts) };
    await saveMatch(tx, league, match, result, walkover ? 'Your match is a walkover' : 'Staff set your match’s result');
    await audit(tx, [
      {
        area: 'bookings',
        summary: `Set a result in ${league.title}, round ${match.round}: ${walkover ? 'walkover' : describeScore(parts)}`,
      },
    ]);
  });
}

/** Results that stand stay, and a score that was entered is left for the opponent or staff. Every unplayed match is a walkover. */
export function withdrawTeam(ctx: Ctx, teamId: string): Promise<void> {
  return transaction(ctx, async (tx) => {
    const league = await lockLeague(tx, await leagueIdOf(tx, 'leagueTeams', teamId));
    const team = league.teams.get(teamId) as Team;
    if (team.withdrawn) return;
    team.withdrawn = true;
    await tx.db.updateTable('leagueTeams').set({ withdrawn: true }).where('id', '=', teamId).execute();
    for (const match of league.matches) {
      const unplayed = match.state === 'scheduled' || (match.state === 'walkover' && match.startsAt > tx.now);
      if (!unplayed || ![match.homeId, match.awayId].includes(teamId)) continue;
      const winner = SIDES.find((side) => !teamOn(league, match, side)?.withdrawn) ?? null;
      await saveMatch(tx, league, match, { state: 'walkover', winner }, 'A withdrawal makes your match a walkover');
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
