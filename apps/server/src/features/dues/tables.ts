import type { Plan } from '@club/domain/dues/schemas';
import type { Generated, Insertable } from 'kysely';
import type { Tables } from '../../core/database/tables';

export type DuesBill = Insertable<Tables['bills']> & { periodOn: string; periodUntil: string };

declare module '../../core/database/tables' {
  interface Tables {
    plans: Omit<Plan, 'id'> & { id: Generated<string> };
    duesRuns: { billedThrough: string };
  }
}
