import type { MatchState, Score, Side } from '@club/domain/leagues/schemas';
import type { MatchFormat } from '@club/domain/leagues/scoring';
import type { Span } from '@club/domain/time/span';

declare module '../../core/database/tables' {
  interface Tables {
    leagues: MatchFormat & { id: string };
    leagueTeams: { id: string; leagueId: string; memberIds: string[]; withdrawn: boolean };
    matches: MatchRow;
  }
}

export interface MatchRow extends Span {
  id: string;
  leagueId: string;
  round: number;
  homeId: string;
  awayId: string | null;
  /** Null unless it holds a court. */
  courtId: string | null;
  place: string;
  state: MatchState;
  score: Score;
  reporter: Side | null;
  winner: Side | null;
}
