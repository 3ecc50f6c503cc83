import type { BookingState } from '@club/domain/bookings/kinds';
import type { ClassKind } from '@club/domain/classes/kinds';
import type { Generated, Selectable } from 'kysely';
import type { Tables } from '../../core/database/tables';

declare module '../../core/database/tables' {
  interface Tables {
    classes: {
      id: Generated<string>;
      seriesId: string | null;
      title: string;
      description: string;
      kind: ClassKind;
      instructorId: string;
      room: string;
      startsAt: Date;
      endsAt: Date;
      capacity: number;
      bookedCount: Generated<number>;
      waitlistCount: Generated<number>;
      cancelled: Generated<boolean>;
      rosterTakenAt: Date | null;
    };
    classRegistrations: {
      id: string;
      seq: Generated<number>;
      classId: string;
      memberId: string;
      status: BookingState;
      late: Generated<boolean>;
      excused: Generated<boolean>;
      spent: Generated<boolean>;
      createdAt: Date;
    };
    classBlocks: { memberId: string; until: string; registrationIds: string[] };
  }
}

export type ClassRow = Selectable<Tables['classes']>;
export type RegistrationRow = Selectable<Tables['classRegistrations']>;
