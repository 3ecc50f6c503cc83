import { randomUUID } from 'node:crypto';
import { combineImpacts } from '@club/domain/bookings/rules';
import type { Impact } from '@club/domain/bookings/schemas';
import { canHost, sharesFloor } from '@club/domain/courts/rules';
import type { Court } from '@club/domain/courts/schemas';
import { countOf } from '@club/domain/format/names';
import { formatDay } from '@club/domain/format/time';
import { planSeason } from '@club/domain/leagues/round-robin';
import type { LeagueInput } from '@club/domain/leagues/schemas';
import { plusMinutes, spanFrom } from '@club/domain/time/span';
import { atClubTime, clubDate, clubTime, toInstant } from '@club/domain/time/zone';
import type { Tx } from '../../core/context';
import { insertRows } from '../../core/database/rows';
import { conflict, invalid } from '../../core/errors';
import { putAgenda } from '../bookings/public';
import { blockOn, displacedBy, holdCourts, loadBlockedPeriods, loadCourts, loadPlayers } from '../courts/public';
import { notify } from '../notifications/public';
import { hasFixtures, loadEnrolments, releaseHold } from '../programs/public';
import { type League, lockLeague } from './league-store';
import { matchEntries } from './match-store';
import { postpone, whyUnplayable } from './reschedule';
import type { MatchRow } from './tables';

const MOST_TEAMS = 24;

async function teamsOf(tx: Tx, programId: string, pairs: LeagueInput['pairs']): Promise<string[][]> {
  const enrolments = await loadEnrolments(tx, programId);
  if (enrolments.some(({ status }) => status === 'held'))
    throw conflict('payment_pending', 'Someone is paying for a place right now. Try again when that is settled.');
  const players = [...new Set(enrolments.map(({ memberId }) => memberId))].sort();
  if (pairs && pairs.flat().sort().join() !== players.join())
    throw invalid('pairs', 'Put every registered player in exactly one pair.');
  const teams = pairs ?? players.map((memberId) => [memberId]);
  if (teams.length < 2) throw conflict('league_size', 'A round robin needs at least two players or pairs.');
  if (teams.length > MOST_TEAMS)
    throw conflict('league_size', `A round robin has at most ${MOST_TEAMS} players or pairs. Split it into divisions.`);
  return teams;
}

/** Every match with its court and time. It refuses a night on which a court that it needs is not open. */
async function placeMatches(tx: Tx, leagueId: string, teamIds: string[], input: LeagueInput): Promise<MatchRow[]> {
  const { sport, courtIds, matchMinutes, skipDates } = input;
  const [zone, allCourts] = [tx.club.timeZone, await loadCourts(tx)];
  const courts = allCourts.filter(({ id }) => courtIds.includes(id));
  const unfit = (court: Court): boolean =>
    !court.sports.includes(sport) || courts.some((other) => other !== court && sharesFloor(court, other));
  if (courts.length === 0 || courts.some(unfit))
    throw invalid('courtIds', `Choose ${sport} courts that do not share a floor.`);
  const start = toInstant(input.startsAt, zone);
  if (start < tx.now) throw invalid('startsAt', 'This time has passed.');
  const closures = (await loadBlockedPeriods(tx)).filter(({ held }) => !held);
  const isClosed = displacedBy(
    closures.map((period) => ({ ...period, periods: [period] })),
    allCourts,
  );
  return planSeason(teamIds, courts, clubDate(start, zone), skipDates).map(
    ({ round, date, home, away, court, turn }) => {
      const times = spanFrom(
        plusMinutes(atClubTime(date, clubTime(start, zone), zone), turn * matchMinutes),
        matchMinutes,
      );
      if (court && (!canHost(court, times, zone) || isClosed({ ...times, courtId: court.id })))
        throw conflict(
          'court_closed',
          `${court.name} is not open for all of ${formatDay(date)}’s matches. Skip that date, start earlier or add a court.`,
        );
      return {
        ...times,
        id: randomUUID(),
        leagueId,
        round,
        homeId: home,
        awayId: away,
        courtId: court?.id ?? null,
        place: court?.name ?? '',
        state: away ? 'scheduled' : 'bye',
        score: [],
        reporter: null,
        winner: null,
      };
    },
  );
}

/** Puts the matches on the players' agendas. One that a player cannot make is postponed, not the whole league. */
async function announce(tx: Tx, league: League): Promise<Impact> {
  const playerIds = [...league.teams.values()].flatMap(({ memberIds }) => memberIds);
  const players = await loadPlayers(tx, playerIds);
  const unplayable = league.matches.filter((match) => whyUnplayable(league, match, players));
  await putAgenda(
    tx,
    league.matches.flatMap((match) => matchEntries(league, match)),
  );
  await notify(
    tx,
    playerIds.map((memberId) => ({
      memberId,
      id: league.id,
      topic: 'bookings',
      type: 'fixtures_ready',
      title: `The fixtures of ${league.title} are out`,
      body: 'Your matches are in My bookings.',
      link: `/leagues/${league.id}`,
    })),
  );
  const { round, startsAt } = league.matches.at(-1) as MatchRow;
  const warnings = [
    `${countOf(round, 'round')}, the last on ${formatDay(clubDate(startsAt, tx.club.timeZone))}.`,
    ...unplayable.map((match) => `Round ${match.round}: ${whyUnplayable(league, match, players)}`),
  ];
  return combineImpacts(
    { cancelled: [], notified: playerIds, warnings },
    await postpone(tx, league, unplayable, 'A player is not available.'),
  );
}

/** A round robin with one round a week. Each match holds its court in place of the program, and of any reservation. */
export async function drawUpLeague(tx: Tx, leagueId: string, input: LeagueInput): Promise<Impact> {
  const { kind, title, cancelled } = await releaseHold(tx, leagueId);
  if (kind !== 'league' || cancelled) throw conflict('not_a_league', 'Only a league program has fixtures.');
  if (await hasFixtures(tx, leagueId)) throw conflict('already_drawn', 'This league has its fixtures.');
  const teams = (await teamsOf(tx, leagueId, input.pairs)).map((memberIds) => ({
    id: randomUUID(),
    leagueId,
    memberIds,
    withdrawn: false,
  }));
  const teamIds = teams.map(({ id }) => id);
  const matches = await placeMatches(tx, leagueId, teamIds, input);
  const held = await holdCourts(
    tx,
    matches.flatMap((match) => (match.courtId ? blockOn(match.id, match.courtId, match, title) : [])),
  );
  await tx.db.insertInto('leagues').values({ id: leagueId, sport: input.sport, bestOf: input.bestOf }).execute();
  await insertRows(tx.db, 'leagueTeams', teams).execute();
  await insertRows(tx.db, 'matches', matches).execute();
  return combineImpacts(await announce(tx, await lockLeague(tx, leagueId)), held);
}
