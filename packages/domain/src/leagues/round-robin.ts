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
