import type { Plan } from '@club/domain/dues/schemas';
import type { Generated } from 'kysely';

declare module '../../core/database/tables' {
  interface Tables {
    plans: Omit<Plan, 'id'> & { id: Generated<string> };
    duesRuns: { billedThrough: string };
  }
}
