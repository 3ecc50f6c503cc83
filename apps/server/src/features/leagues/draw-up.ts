import { randomUUID } from 'node:crypto';
import { clashOf, combineImpacts } from '@club/domain/bookings/rules';
import type { Impact } from '@club/domain/bookings/schemas';
import { groupOf } from '@club/domain/common/collections';
import { fitsIn, sharesFloor } from '@club/domain/courts/rules';
import type { Court } from '@club/domain/courts/schemas';
import { countOf } from '@club/domain/format/names';
import { formatDay } from '@club/domain/format/time';
import { roundRobin } from '@club/domain/leagues/round-robin';
import type { LeagueInput } from '@club/domain/leagues/schemas';
import { addDays, weekdayOf } from '@club/domain/time/plain-date';
import { plusMinutes, type Span, spanFrom } from '@club/domain/time/span';
import { atClubTime, clubDate, clubTime, toInstant } from '@club/domain/time/zone';
import { whenText } from '../../core/club/current-club';
import type { Tx } from '../../core/context';
import { insertRows } from '../../core/database/rows';
import { conflict, invalid } from '../../core/errors';
import { loadCommitments, putAgenda } from '../bookings/public';
import { loadCourts, loadFloorPlan } from '../courts/public';
import { notify } from '../notifications/public';
import { holdCourts, loadProgram, lockProgram } from '../programs/public';
import { lockLeague, matchEntries } from './league-store';
import type { MatchRow } from './tables';

const MOST_TEAMS = 24;

async function teamsOf(tx: Tx, programId: string, pairs: LeagueInput['pairs']): Promise<string[][]> {
  const { program, booked } = await lockProgram(tx, programId);
  if (program.kind !== 'league' || program.cancelled)
    throw conflict('not_a_league', 'Only a league program has fixtures.');
  if (await tx.db.selectFrom('leagues').select('id').where('id', '=', programId).executeTakeFirst())
    throw conflict('already_drawn', 'This league has its fixtures.');
  const players = [...new Set(booked.map(({ memberId }) => memberId))].sort();
  if (pairs && pairs.flat().sort().join() !== players.join())
    throw invalid('pairs', 'Put every registered player in exactly one pair.');
  const teams = pairs ?? players.map((memberId) => [memberId]);
  if (teams.length < 2 || teams.length > MOST_TEAMS)
    throw conflict(
      'league_size',
      `A round robin needs from 2 to ${MOST_TEAMS} players or pairs. Split a larger league into divisions.`,
    );
  return teams;
}

/** The league's own hold is the only thing that may be on its courts on these nights. */
async function checkNights(tx: Tx, courts: Court[], nights: Span[]): Promise<void> {
  for (const night of nights) {
    const plan = await loadFloorPlan(tx, night);
    const date = clubDate(night.startsAt, tx.club.timeZone);
    const blocked = courts.find(
      (court) => !fitsIn(night, plan.hoursOf(court, date)) || plan.blocking(court).length > 1,
    );
    if (blocked)
      throw conflict(
        'court_closed',
        `${blocked.name} is not open for all of ${formatDay(date)}’s matches. Skip that date, start earlier or add a court.`,
      );
  }
}

/** A round robin with one round a week. It holds its courts as any program does, so reservations in the way are cancelled. */
export async function drawUpLeague(
  tx: Tx,
  leagueId: string,
  { sport, bestOf, courtIds, matchMinutes, skipDates, pairs, ...input }: LeagueInput,
): Promise<Impact> {
  const zone = tx.club.timeZone;
  const teams = (await teamsOf(tx, leagueId, pairs)).map((memberIds) => ({
    id: randomUUID(),
    leagueId,
    memberIds,
    withdrawn: false,
  }));
  const courts = (await loadCourts(tx)).filter(({ id }) => courtIds.includes(id));
  if (
    courts.length === 0 ||
    courts.some(
      (court) => !court.sports.includes(sport) || courts.some((other) => other !== court && sharesFloor(court, other)),
    )
  )
    throw invalid('courtIds', `Choose ${sport} courts that do not share a floor.`);
  const start = toInstant(input.startsAt, zone);
  if (start < tx.now) throw invalid('startsAt', 'This time has passed.');
  const rounds = roundRobin(teams.map(({ id }) => id));
  const dates = Array.from({ length: rounds.length + skipDates.length }, (_, week) =>
    addDays(clubDate(start, zone), 7 * week),
  )
    .filter((date) => !skipDates.includes(date))
    .slice(0, rounds.length);
  const turns = Math.ceil(Math.floor(teams.length / 2) / courts.length);
  const nights = dates.map((date) => spanFrom(atClubTime(date, clubTime(start, zone), zone), turns * matchMinutes));
  const repeat = { weekdays: [weekdayOf(clubDate(start, zone))], until: dates.at(-1) ?? '', skipDates };
  const { title } = await loadProgram(tx, leagueId);
  const { impact } = await holdCourts(tx, leagueId, {
    courtIds,
    repeat,
    reason: title,
    startsAt: start.toISOString(),
    endsAt: plusMinutes(start, turns * matchMinutes).toISOString(),
  });
  await checkNights(tx, courts, nights);

  const matches = rounds.flatMap((round, index) =>
    [...round]
      .sort(([, a], [, b]) => Number(!a) - Number(!b))
      .map(
        ([homeId, awayId], order): MatchRow => ({
          id: randomUUID(),
          leagueId,
          round: index + 1,
          homeId,
          awayId,
          score: [],
          reporter: null,
          winner: null,
          state: awayId ? 'scheduled' : 'bye',
          place: awayId ? (courts[order % courts.length] as Court).name : '',
          ...spanFrom(
            plusMinutes(
              (nights[index] as Span).startsAt,
              awayId ? Math.floor(order / courts.length) * matchMinutes : 0,
            ),
            matchMinutes,
          ),
        }),
      ),
  );
  await tx.db.insertInto('leagues').values({ id: leagueId, sport, bestOf }).execute();
  await insertRows(tx.db, 'leagueTeams', teams).execute();
  await insertRows(tx.db, 'matches', matches).execute();

  const league = await lockLeague(tx, leagueId);
  const playerIds = teams.flatMap(({ memberIds }) => memberIds);
  const [entries, commitments] = [
    matches.flatMap((match) => matchEntries(league, match)),
    await loadCommitments(tx, playerIds),
  ];
  const clash = entries.find((entry) =>
    clashOf(groupOf(commitments, entry.memberId), { ...entry, id: entry.targetId }),
  );
  if (clash)
    throw conflict(
      'time_clash',
      `${[...league.teams.values()].find(({ memberIds }) => memberIds.includes(clash.memberId))?.name} has another booking on ${whenText(tx, clash.startsAt)}. Cancel it, or start on a later night.`,
    );
  await putAgenda(tx, entries);
  await notify(
    tx,
    playerIds.map((memberId) => ({
      memberId,
      id: leagueId,
      topic: 'bookings',
      type: 'fixtures_ready',
      title: `The fixtures of ${title} are out`,
      body: 'Your matches are in My bookings.',
      link: `/leagues/${leagueId}`,
    })),
  );
  return combineImpacts(impact, {
    cancelled: [],
    notified: playerIds,
    warnings: [`${countOf(rounds.length, 'round')}, the last on ${formatDay(dates.at(-1) ?? '')}.`],
  });
}
