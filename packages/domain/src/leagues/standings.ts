import type { Sport } from '../courts/sports';
import type { LeagueRow, Score, Side } from './schemas';

export const TIE_BREAKS =
  'Ties go to wins among those who are tied, then to the difference in sets or games (+/−), then in points, then to the name.';

interface Result {
  homeId: string;
  awayId: string | null;
  winner: Side | null;
  score: Score;
}

/** The home side's margin. A tennis match tie-break counts as one game, not as its points. */
function marginOf(sport: Sport, { home, away }: Score[number]): number {
  return sport === 'tennis' && Math.max(home, away) >= 10 ? Math.sign(home - away) : home - away;
}

/** One team's record. A match has a `winner` only once its result stands. */
function recordOf(sport: Sport, teamId: string, matches: Result[]) {
  const own = matches
    .filter(({ homeId, awayId, winner }) => winner && [homeId, awayId].includes(teamId))
    .map(({ homeId, awayId, winner, score }) => {
      const atHome = homeId === teamId;
      return {
        opponentId: atHome ? awayId : homeId,
        won: atHome === (winner === 'home'),
        margins: score.map((part) => (atHome ? 1 : -1) * marginOf(sport, part)),
      };
    });
  const beat = own.filter(({ won }) => won).map(({ opponentId }) => opponentId);
  const margins = own.flatMap((match) => match.margins);
  return {
    beat,
    played: own.length,
    won: beat.length,
    lost: own.length - beat.length,
    setDifference: margins.reduce((sum, margin) => sum + Math.sign(margin), 0),
    pointDifference: margins.reduce((sum, margin) => sum + margin, 0),
  };
}

export function standingsOf(
  sport: Sport,
  teams: Pick<LeagueRow, 'id' | 'name' | 'withdrawn' | 'mine'>[],
  matches: Result[],
): LeagueRow[] {
  const rows = teams.map((team) => ({ ...team, ...recordOf(sport, team.id, matches) }));
  const amongTied = ({ beat, won }: (typeof rows)[number]): number =>
    rows.filter((other) => other.won === won && beat.includes(other.id)).length;
  return [...rows].sort(
    (a, b) =>
      b.won - a.won ||
      amongTied(b) - amongTied(a) ||
      b.setDifference - a.setDifference ||
      b.pointDifference - a.pointDifference ||
      a.name.localeCompare(b.name),
  );
}
