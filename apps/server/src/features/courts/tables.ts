import type { Court } from '@club/domain/courts/schemas';
import type { Sport } from '@club/domain/courts/sports';
import type { Span } from '@club/domain/time/span';
import type { Generated } from 'kysely';

declare module '../../core/database/tables' {
  interface Tables {
    courts: Omit<Court, 'id'> & { id: Generated<string>; archived: Generated<boolean> };
    courtReservations: ReservationRow;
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
