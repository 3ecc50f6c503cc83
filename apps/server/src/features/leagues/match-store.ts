import { SIDES, type Side } from '@club/domain/leagues/schemas';
import { describeScore } from '@club/domain/leagues/scoring';
import type { Call, Tx } from '../../core/context';
import { jsonb } from '../../core/database/rows';
import { conflict } from '../../core/errors';
import { type AgendaEntry, bookingNotice, putAgenda } from '../bookings/public';
import { removeBlocks } from '../courts/public';
import { notify } from '../notifications/public';
import { type League, leagueIdOf, lockLeague, type Team } from './league-store';
import type { MatchRow } from './tables';

export const teamOn = ({ teams }: League, match: MatchRow, side: Side): Team | undefined =>
  teams.get(match[`${side}Id`] ?? '');

/** The side that the caller plays on, or else that one of their dependants does. */
export function sideOf({ actor }: Call, league: League, match: MatchRow): Side | null {
  const sidesOf = (memberId: string): Side[] =>
    SIDES.filter((side) => teamOn(league, match, side)?.memberIds.includes(memberId));
  return [actor.id, ...actor.dependantIds].flatMap(sidesOf)[0] ?? null;
}

/** The match on each of its players' agendas, where it stands while it holds a court. A bye is on nobody's. */
export function matchEntries(league: League, match: MatchRow): AgendaEntry[] {
  const { id, awayId, courtId, round, place, startsAt, endsAt } = match;
  const playerIds = awayId ? SIDES.flatMap((side) => teamOn(league, match, side)?.memberIds ?? []) : [];
  return playerIds.map((memberId) => ({
    targetId: id,
    memberId,
    kind: 'match',
    state: courtId ? 'booked' : 'cancelled',
    title: `${league.title}, round ${round}`,
    place,
    startsAt,
    endsAt,
  }));
}

export async function lockMatch(tx: Tx, matchId: string): Promise<{ league: League; match: MatchRow }> {
  const league = await lockLeague(tx, await leagueIdOf(tx, 'matches', matchId));
  const match = league.matches.find(({ id }) => id === matchId) as MatchRow;
  if (league.cancelled) throw conflict('program_closed', 'This league was cancelled.');
  if (match.state === 'bye') throw conflict('bye', 'A bye is not played.');
  return { league, match };
}

/** Stores a change, in `league` too. A `courtId` of null frees the match's court. */
export async function saveMatch(tx: Tx, league: League, match: MatchRow, changes: Partial<MatchRow>): Promise<void> {
  if (changes.courtId === null) await removeBlocks(tx, [match.id]);
  Object.assign(match, changes);
  await tx.db
    .updateTable('matches')
    .set({ ...changes, score: jsonb(match.score) })
    .where('id', '=', match.id)
    .execute();
  await putAgenda(tx, matchEntries(league, match));
}

/** Tells every player but the one who acts, and returns them. */
export async function tellPlayers(
  tx: Tx,
  league: League,
  match: MatchRow,
  title: string,
  detail = describeScore(match.score),
): Promise<string[]> {
  const others = matchEntries(league, match).filter(({ memberId }) => memberId !== tx.actor?.id);
  await notify(
    tx,
    others.map((entry) => bookingNotice(tx, entry, `match_${match.state}`, title, detail)),
  );
  return others.map(({ memberId }) => memberId);
}
