import { byId } from '../common/collections';
import type { LeagueRow, Score, Side } from './schemas';

export const TIE_BREAKS =
  'The order is by wins; then by wins among those who are tied; then by difference in sets or games won; then by difference in points; then by name. A walkover is a win and a loss with no score. A bye or a double walkover is neither.';

interface Result {
  homeId: string;
  awayId: string | null;
  winner: Side | null;
  score: Score;
}

/** A match has a `winner` only once its result stands. */
export function standingsOf(teams: Pick<LeagueRow, 'id' | 'name' | 'withdrawn'>[], matches: Result[]): LeagueRow[] {
  const rows = byId(
    teams.map((team) => ({
      ...team,
      played: 0,
      won: 0,
      lost: 0,
      setDifference: 0,
      pointDifference: 0,
      beat: [] as string[],
    })),
  );
  for (const { homeId, awayId, winner, score: parts } of matches) {
    if (!winner || !awayId) continue;
    for (const [side, ownId, otherId, sign] of [
      ['home', homeId, awayId, 1],
      ['away', awayId, homeId, -1],
    ] as const) {
      const row = rows.get(ownId);
      if (!row) continue;
      row.played++;
      row[winner === side ? 'won' : 'lost']++;
      if (winner === side) row.beat.push(otherId);
      for (const { home, away } of parts) {
        row.setDifference += sign * Math.sign(home - away);
        // A tennis match tie-break counts as one game.
        row.pointDifference +=
          sign *
          (Math.max(home, away) >= 10 && parts.some((part) => Math.max(part.home, part.away) <= 7)
            ? Math.sign(home - away)
            : home - away);
      }
    }
  }
  const amongTied = ({ beat, won }: { beat: string[]; won: number }): number =>
    beat.filter((id) => rows.get(id)?.won === won).length;
  return [...rows.values()].sort(
    (a, b) =>
      b.won - a.won ||
      amongTied(b) - amongTied(a) ||
      b.setDifference - a.setDifference ||
      b.pointDifference - a.pointDifference ||
      a.name.localeCompare(b.name),
  );
}
