import type { WatchInput } from '@club/domain/court-watches/schemas';
import type { Generated } from 'kysely';

declare module '../../core/database/tables' {
  interface Tables {
    courtWatches: Omit<WatchInput, 'memberId'> & { id: Generated<string>; memberId: string; offered: boolean };
  }
}
