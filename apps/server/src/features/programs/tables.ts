import type { Attendance, ProgramInput } from '@club/domain/programs/schemas';
import type { Span } from '@club/domain/time/span';
import type { Generated, Selectable } from 'kysely';
import type { Tables } from '../../core/database/tables';

declare module '../../core/database/tables' {
  interface Tables {
    programs: Span &
      Pick<ProgramInput, 'kind' | 'title' | 'description' | 'priceCents' | 'capacity'> & {
        id: Generated<string>;
        refundUntil: Date | null;
        sessions: number | null;
        trainerId: string | null;
        closureId: string | null;
        cancelled: Generated<boolean>;
      };
    programRegistrations: Enrolment;
    lessons: LessonRow;
  }
}

export type ProgramRow = Selectable<Tables['programs']>;

export interface Enrolment {
  id: string;
  programId: string;
  memberId: string;
  status: 'held' | 'booked' | 'cancelled';
  sessions: number | null;
  attendance: Attendance;
  createdAt: Date;
}

export interface LessonRow extends Span {
  id: string;
  registrationId: string;
  place: string;
  closureId: string | null;
  status: 'booked' | 'returned' | 'forfeited';
}
