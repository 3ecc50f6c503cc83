import { createHash } from 'node:crypto';
import { drawOrder, type Entrant, LOSS_MEMORY_DAYS, lossesIn } from '@club/domain/draw/rules';
import { type DrawOutcome, MOST_WISHES } from '@club/domain/draw/schemas';

const [PLAYERS, COURTS, WEEKS, SEASONS] = [60, 5, 26, 100];
/** How much each of an evening's four hours is wanted. */
const POPULARITY = [2, 4, 3, 1];
const GROUP = 10;

type Order = <Drawn extends Entrant>(asEntered: Drawn[], seed: string) => Drawn[];

const METHODS: Record<string, Order> = {
  'First come, first served': (asEntered) => asEntered,
  'Plain lottery': (asEntered, seed) =>
    drawOrder(
      asEntered.map((entrant) => ({ ...entrant, losses: 0 })),
      seed,
    ),
  'This draw': drawOrder,
};

/** Repeatable numbers between 0 and 1. */
function chances(label: string): (index: number) => number {
  const bytes = createHash('sha256').update(label).digest();
  return (index) => (bytes.readUInt32BE(4 * index) + 0.5) / 2 ** 32;
}

/** One week's entries in the order that they arrive. Lower-numbered players are quicker, give or take a third of the field. */
function entriesFor(week: string): { player: number; wishes: number[] }[] {
  return Array.from({ length: PLAYERS }, (_, player) => {
    const chance = chances(`${week} ${player}`);
    const ranked = POPULARITY.map((weight, hour) => ({ hour, key: chance(hour) ** (1 / weight) })).sort(
      (a, b) => b.key - a.key,
    );
    const arrives = player + (chance(POPULARITY.length) * 2 - 1) * (PLAYERS / 3);
    return { player, arrives, wishes: ranked.slice(0, MOST_WISHES).map(({ hour }) => hour) };
  }).sort((a, b) => a.arrives - b.arrives);
}

/** Each player's outcomes, the newest first. */
function playSeason(season: number, order: Order): DrawOutcome[][] {
  const outcomes = Array.from({ length: PLAYERS }, (): DrawOutcome[] => []);
  for (let week = 0; week < WEEKS; week++) {
    const seed = `season ${season} week ${week} `;
    const entrants = entriesFor(seed).map(({ player, wishes }) => {
      const own = outcomes[player] as DrawOutcome[];
      return { own, wishes, memberId: `player ${player}`, losses: lossesIn(own.slice(0, LOSS_MEMORY_DAYS / 7)) };
    });
    const taken: number[] = [];
    for (const { own, wishes } of order(entrants, seed)) {
      const granted = wishes.find((hour) => taken.filter((other) => other === hour).length < COURTS);
      if (granted !== undefined) taken.push(granted);
      own.unshift(granted === undefined ? 'lost' : 'won');
    }
  }
  return outcomes;
}

function figuresFor(order: Order): string[] {
  const seasons = Array.from({ length: SEASONS }, (_, season) => playSeason(season, order));
  const winsIn = (own: DrawOutcome[]): number => own.filter((outcome) => outcome === 'won').length;
  const share = (from: number): string => {
    const entries = seasons.flatMap((players) => players.slice(from, from + GROUP).flat());
    return `${((100 * winsIn(entries)) / entries.length).toFixed(1)}%`;
  };
  const wins = seasons.flat().map(winsIn);
  const longestWaits = seasons.flat().map((own) => Math.max(...own.map((_, week) => lossesIn(own.slice(week)))));
  return [
    share(0),
    share(PLAYERS - GROUP),
    `${Math.min(...wins)} to ${Math.max(...wins)}`,
    `${Math.max(...longestWaits)} weeks`,
  ];
}

/** A Markdown table. Every run gives the same one. */
export function fairnessTable(): string {
  const heads = ['Method', 'Quickest ten win', 'Slowest ten win', 'Wins in a season', 'Longest losing run'];
  const rows = Object.entries(METHODS).map(([name, order]) => [name, ...figuresFor(order)]);
  return [heads, heads.map(() => '---'), ...rows].map((cells) => `| ${cells.join(' | ')} |`).join('\n');
}
