import type { WatchInput } from '@club/domain/court-watches/schemas';
import type { Generated } from 'kysely';

declare module '../../core/database/tables' {
  interface Tables {
    courtWatches: WatchInput & { id: Generated<string>; memberId: string; offered: boolean };
  }
}
