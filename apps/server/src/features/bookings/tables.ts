import type { BookingKind, BookingState } from '@club/domain/bookings/kinds';
import type { Commitment } from '@club/domain/bookings/rules';
import type { Generated } from 'kysely';

declare module '../../core/database/tables' {
  interface Tables {
    agendaEntries: AgendaEntry & { sequence: Generated<number>; reminderDue: boolean; updatedAt: Date };
    calendarFeeds: { memberId: string; id: string };
  }
}

export interface AgendaEntry extends Commitment {
  kind: BookingKind;
  state: BookingState;
  place: string;
}
