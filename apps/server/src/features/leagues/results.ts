import { mayEnterScore } from '@club/domain/leagues/match-state';
import type { answerInput, rulingInput, Score, Side } from '@club/domain/leagues/schemas';
import { describeScore, judgeScore } from '@club/domain/leagues/scoring';
import type { z } from 'zod';
import { audit } from '../../core/audit';
import type { Call, Ctx } from '../../core/context';
import { transaction } from '../../core/database/transaction';
import { conflict, forbidden, Refusal } from '../../core/errors';
import { notifyManagers } from '../notifications/public';
import type { League } from './league-store';
import { lockMatch, saveMatch, sideOf, tellPlayers } from './match-store';
import type { MatchRow } from './tables';

function winnerOf(league: League, score: Score): Side {
  const verdict = judgeScore(league, score);
  if ('problem' in verdict) throw new Refusal(400, 'bad_score', verdict.problem);
  return verdict.winner;
}

function ownSide(call: Call, league: League, match: MatchRow): Side {
  const side = sideOf(call, league, match);
  if (!side) throw forbidden('You are not playing in this match.');
  return side;
}

/** The side that entered a score can correct it until the other answers. A postponed match can be played at any time. */
export function reportScore(call: Call, matchId: string, score: Score): Promise<void> {
  return transaction(call, async (tx) => {
    const { league, match } = await lockMatch(tx, matchId);
    const reporter = ownSide(tx, league, match);
    if (match.courtId && match.startsAt > tx.now) throw conflict('not_played', 'This match has not begun.');
    if (!mayEnterScore(match, reporter)) throw conflict('has_result', 'A result has been entered for this match.');
    winnerOf(league, score);
    await saveMatch(tx, league, match, { state: 'reported', score, reporter });
    await tellPlayers(tx, league, match, 'Your match’s score is waiting to be confirmed');
  });
}

export function answerScore(call: Call, matchId: string, { agree, score }: z.infer<typeof answerInput>): Promise<void> {
  return transaction(call, async (tx) => {
    const { league, match } = await lockMatch(tx, matchId);
    if (ownSide(tx, league, match) === match.reporter) throw forbidden('The other side confirms the score.');
    const state = agree ? 'confirmed' : 'disputed';
    if (![state, 'reported'].includes(match.state) || describeScore(score) !== describeScore(match.score))
      throw conflict('score_changed', 'The score has just changed. Look at it again.');
    if (match.state === state) return;
    await saveMatch(tx, league, match, { state, winner: agree ? winnerOf(league, match.score) : null });
    await tellPlayers(
      tx,
      league,
      match,
      agree ? 'Your result is confirmed' : 'The score is disputed, and staff will settle it',
    );
    if (agree) return;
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

/** Staff set any match's result, whatever it was. A court that it no longer needs is freed. */
export function settleMatch(
  ctx: Ctx,
  matchId: string,
  { score, walkover }: z.infer<typeof rulingInput>,
): Promise<void> {
  return transaction(ctx, async (tx) => {
    const { league, match } = await lockMatch(tx, matchId);
    const result: Partial<MatchRow> = walkover
      ? { state: 'walkover', score: [], winner: walkover === 'neither' ? null : walkover }
      : { state: 'confirmed', score, winner: winnerOf(league, score) };
    await saveMatch(tx, league, match, walkover || match.startsAt > tx.now ? { ...result, courtId: null } : result);
    await tellPlayers(tx, league, match, walkover ? 'Your match is a walkover' : 'Staff set your match’s result');
    const summary = `Set a result in ${league.title}, round ${match.round}: ${walkover ? 'walkover' : describeScore(score)}`;
    await audit(tx, [{ area: 'bookings', summary }]);
  });
}
