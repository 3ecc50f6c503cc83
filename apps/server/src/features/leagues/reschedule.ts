import { clashOf, combineImpacts } from '@club/domain/bookings/rules';
import type { Impact } from '@club/domain/bookings/schemas';
import { countOf, fullName } from '@club/domain/format/names';
import { isUnplayed } from '@club/domain/leagues/match-state';
import { type matchTimeInput, SIDES } from '@club/domain/leagues/schemas';
import { minutesIn, spanFrom } from '@club/domain/time/span';
import { toInstant } from '@club/domain/time/zone';
import type { z } from 'zod';
import { audit } from '../../core/audit';
import { whenText } from '../../core/club/current-club';
import type { Ctx, Tx } from '../../core/context';
import { transaction } from '../../core/database/transaction';
import { conflict, invalid } from '../../core/errors';
import { upcomingTargets } from '../bookings/public';
import {
  blockOn,
  type Displaces,
  holdCourts,
  loadCourts,
  loadPlayers,
  lockFreeCourt,
  removeBlocks,
} from '../courts/public';
import { notifyManagers } from '../notifications/public';
import { type League, lockLeague } from './league-store';
import { lockMatch, matchEntries, saveMatch, teamOn, tellPlayers } from './match-store';
import type { MatchRow } from './tables';

type Players = Awaited<ReturnType<typeof loadPlayers>>;

/** Why one of a match's players cannot play it at its time. */
export function whyUnplayable(league: League, match: MatchRow, players: Players): string | undefined {
  for (const player of matchEntries(league, match).flatMap(({ memberId }) => players.get(memberId) ?? [])) {
    if (player.status !== 'active') return `${fullName(player)}’s membership is ${player.status}.`;
    if (clashOf(player.commitments, match)) return `${fullName(player)} has another booking then.`;
  }
  return undefined;
}

/** Frees the matches' courts and takes them off the agendas. They wait for a new time, a score or a ruling. */
export async function postpone(tx: Tx, league: League, matches: MatchRow[], why: string): Promise<Impact> {
  const impacts: Impact[] = [];
  for (const match of matches) {
    await saveMatch(tx, league, match, { state: 'postponed', courtId: null });
    const title = SIDES.map((side) => teamOn(league, match, side)?.name).join(' v ');
    impacts.push({
      cancelled: [{ ...match, kind: 'match', title }],
      notified: await tellPlayers(tx, league, match, 'Your match is postponed', why),
      warnings: [],
    });
  }
  if (matches.length > 0)
    await notifyManagers(tx, {
      topic: 'bookings',
      type: 'match_postponed',
      id: league.id,
      title: `${countOf(matches.length, 'league match', 'league matches')} to reschedule`,
      body: `${league.title}. ${why}`,
      link: `/leagues/${league.id}`,
    });
  return combineImpacts(...impacts);
}

export async function postponeMatchesWhere(
  tx: Tx,
  displaces: (match: Parameters<Displaces>[0] & { id: string }) => boolean,
  why: string,
): Promise<Impact> {
  const coming = await tx.db
    .selectFrom('matches')
    .innerJoin('leagues', 'leagues.id', 'leagueId')
    .selectAll('matches')
    .select('sport')
    .where('state', '=', 'scheduled')
    .where('endsAt', '>', tx.now)
    .orderBy('leagueId')
    .execute();
  const impacts: Impact[] = [];
  for (const leagueId of new Set(coming.filter(displaces).map((match) => match.leagueId))) {
    const league = await lockLeague(tx, leagueId);
    const displaced = league.matches.filter(
      (match) => match.state === 'scheduled' && match.endsAt > tx.now && displaces({ ...match, sport: league.sport }),
    );
    impacts.push(await postpone(tx, league, displaced, why));
  }
  return combineImpacts(...impacts);
}

/** Postpones a member's matches that start before `until`. Their opponents are not told why. */
export async function releaseMatchesOf(tx: Tx, memberId: string, until?: Date): Promise<Impact> {
  const ids = await upcomingTargets(tx, memberId, 'match', until);
  return postponeMatchesWhere(tx, ({ id }) => ids.includes(id), 'A player is not available.');
}

/** Gives an unplayed match a court and a time at which that court and every player are free. */
export function moveMatch(
  ctx: Ctx,
  matchId: string,
  { courtId, startsAt }: z.infer<typeof matchTimeInput>,
): Promise<void> {
  return transaction(ctx, async (tx) => {
    const { league, match } = await lockMatch(tx, matchId);
    if (!isUnplayed(match)) throw conflict('has_result', 'A result has been entered for this match.');
    const wanted = spanFrom(toInstant(startsAt, tx.club.timeZone), minutesIn(match));
    if (wanted.endsAt <= tx.now) throw invalid('startsAt', 'This time has passed.');
    if (!(await loadCourts(tx)).some(({ id, sports }) => id === courtId && sports.includes(league.sport)))
      throw invalid('courtId', `Choose a court for ${league.sport}.`);
    const playerIds = matchEntries(league, match).map(({ memberId }) => memberId);
    const problem = whyUnplayable(league, { ...match, ...wanted }, await loadPlayers(tx, playerIds));
    if (problem) throw conflict('player_unavailable', problem);

    await removeBlocks(tx, [matchId]);
    const place = await lockFreeCourt(tx, courtId, wanted);
    await holdCourts(tx, [blockOn(matchId, courtId, wanted, league.title)]);
    const was = `It was ${whenText(tx, match.startsAt)}.`;
    await saveMatch(tx, league, match, { ...wanted, state: 'scheduled', courtId, place });
    await tellPlayers(tx, league, match, 'Your match has moved', was);
    const summary = `Moved a match of ${league.title}, round ${match.round}, to ${whenText(tx, wanted.startsAt)}`;
    await audit(tx, [{ area: 'bookings', summary }]);
  });
}
