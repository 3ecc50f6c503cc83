import type { MatchState, Side } from './schemas';

export const isUnplayed = ({ state }: { state: MatchState }): boolean => state === 'scheduled' || state === 'postponed';

/** The side that entered a score can correct it until the other answers. */
export const mayEnterScore = (match: { state: MatchState; reporter: Side | null }, side: Side): boolean =>
  isUnplayed(match) || (match.state === 'reported' && match.reporter === side);
