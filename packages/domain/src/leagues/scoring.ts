import type { Sport } from '../courts/sports';
import { capitalise, countOf } from '../format/names';
import { type Score, SIDES, type Side } from './schemas';

type Valid = (high: number, low: number, deciding: boolean) => boolean;

const byTwo = (target: number, high: number, low: number): boolean =>
  high === target ? low <= target - 2 : high > target && high - low === 2;
const toEleven: Valid = (high, low) => byTwo(11, high, low);
const firstTo =
  (target: number): Valid =>
  (high, low, deciding) =>
    high === (deciding ? 11 : target) && low < high;

const FORMATS: Record<Sport, { part: 'set' | 'game'; rule: string; valid: Valid }> = {
  tennis: {
    part: 'set',
    rule: 'to 6 games by two, or 7–6; a deciding set may be a tie-break to 10 by two',
    valid: (high, low, deciding) =>
      (high === 6 && low <= 4) || (high === 7 && (low === 5 || low === 6)) || (deciding && byTwo(10, high, low)),
  },
  pickleball: { part: 'game', rule: 'to 11, by two', valid: toEleven },
  squash: { part: 'game', rule: 'to 11, by two', valid: toEleven },
  racquetball: { part: 'game', rule: 'to 15, and a deciding game to 11', valid: firstTo(15) },
  handball: { part: 'game', rule: 'to 21, and a deciding game to 11', valid: firstTo(21) },
};

export interface MatchFormat {
  sport: Sport;
  bestOf: number;
}

export const otherSide = (side: Side): Side => (side === 'home' ? 'away' : 'home');

export const partName = (sport: Sport): string => capitalise(FORMATS[sport].part);

export function describeFormat({ sport, bestOf }: MatchFormat): string {
  const { part, rule } = FORMATS[sport];
  return `${bestOf === 1 ? `One ${part}` : `Best of ${bestOf} ${part}s`}, ${rule}.`;
}

/** Who won, or why this is not a whole match in this format. */
export function judgeScore({ sport, bestOf }: MatchFormat, parts: Score): { winner: Side } | { problem: string } {
  const { part, rule, valid } = FORMATS[sport];
  const needed = (bestOf + 1) / 2;
  const won = { home: 0, away: 0 };
  for (const [index, { home, away }] of parts.entries()) {
    if (Math.max(won.home, won.away) === needed)
      return { problem: `The match was already won before ${part} ${index + 1}.` };
    if (!valid(Math.max(home, away), Math.min(home, away), bestOf > 1 && index === bestOf - 1))
      return { problem: `${home}–${away} is not a finished ${part}: play is ${rule}.` };
    won[home > away ? 'home' : 'away']++;
  }
  const winner = SIDES.find((side) => won[side] === needed);
  return winner ? { winner } : { problem: `The winner needs ${countOf(needed, part)}.` };
}

export const describeScore = (parts: Score): string => parts.map(({ home, away }) => `${home}–${away}`).join(', ');
