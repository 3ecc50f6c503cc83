import type { Court } from '@club/domain/courts/schemas';
import type { Sport } from '@club/domain/courts/sports';
import type { Span } from '@club/domain/time/span';
import type { Weekly } from '@club/domain/time/weekly';
import type { Generated } from 'kysely';

declare module '../../core/database/tables' {
  interface Tables {
    courts: Omit<Court, 'id'> & { id: Generated<string>; archived: Generated<boolean> };
    courtReservations: ReservationRow;
    closures: BlockRow;
    closurePeriods: Span & { closureId: string };
  }
}

export interface ReservationRow extends Span {
  id: string;
  courtId: string;
  memberId: string;
  sport: Sport;
  guestIds: string[];
  status: 'confirmed' | 'cancelled';
  late: boolean;
  createdAt: Date;
}

/** Its own times are those of its first period. */
export interface BlockRow extends Span {
  id: string;
  /** Null for the whole club. */
  courtIds: string[] | null;
  repeat: Weekly | null;
  reason: string;
  held: boolean;
}
