import type { DrawOutcome, Wish } from '@club/domain/draw/schemas';

declare module '../../core/database/tables' {
  interface Tables {
    draws: { date: string; seed: string; drawnAt: Date };
    drawEntries: {
      date: string;
      memberId: string;
      wishes: Wish[];
      losses: number | null;
      position: number | null;
      outcome: DrawOutcome | null;
      reservationId: string | null;
    };
  }
}
