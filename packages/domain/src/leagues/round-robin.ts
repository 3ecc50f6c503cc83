import { addDays } from '../time/plain-date';

/** Everyone meets everyone once, by the circle method. With an odd number, one team in each round has null: a bye. */
export function roundRobin<Team>(teams: Team[]): [home: Team, away: Team | null][][] {
  const circle: (Team | null)[] = teams.length % 2 ? [null, ...teams] : teams;
  const [pivot = null, ...others] = circle;
  return others.map((_, round) => {
    const seats = [pivot, ...others.slice(round), ...others.slice(0, round)];
    return seats.slice(0, seats.length / 2).map((one, seat): [Team, Team | null] => {
      const other = seats[seats.length - 1 - seat] as Team;
      return one === null || (seat === 0 ? round : seat) % 2 ? [other, one] : [one, other];
    });
  });
}

export interface Fixture<Team, Court> {
  round: number;
  date: string;
  home: Team;
  /** Null for a bye, which has no court. */
  away: Team | null;
  court: Court | null;
  /** How many matches are on that court before it that night. */
  turn: number;
}

/** One round a week. With more matches than courts they follow each other, and the late turns go to those who have had fewest. */
export function planSeason<Team, Court>(
  teams: Team[],
  courts: Court[],
  firstDate: string,
  skipDates: string[],
): Fixture<Team, Court>[] {
  const rounds = roundRobin(teams);
  const dates = Array.from({ length: rounds.length + skipDates.length }, (_, week) =>
    addDays(firstDate, 7 * week),
  ).filter((date) => !skipDates.includes(date));
  const waited = new Map<Team | null, number>();
  const longestWait = (pair: (Team | null)[]): number => Math.max(...pair.map((team) => waited.get(team) ?? 0));
  return rounds.flatMap((pairs, index) => {
    const night = { round: index + 1, date: dates[index] as string };
    const played = pairs
      .filter(([, away]) => away !== null)
      .sort((a, b) => longestWait(b) - longestWait(a))
      .map(([home, away], order) => {
        const turn = Math.floor(order / courts.length);
        for (const team of [home, away]) waited.set(team, (waited.get(team) ?? 0) + turn);
        return { ...night, home, away, turn, court: courts[order % courts.length] as Court };
      });
    const byes = pairs.filter(([, away]) => away === null);
    return [...played, ...byes.map(([home]) => ({ ...night, home, away: null, turn: 0, court: null }))];
  });
}
