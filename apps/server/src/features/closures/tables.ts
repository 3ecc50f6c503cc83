import type { Span } from '@club/domain/time/span';
import type { Weekly } from '@club/domain/time/weekly';
import type { Generated } from 'kysely';

declare module '../../core/database/tables' {
  interface Tables {
    closures: Span & { id: Generated<string>; courtIds: string[] | null; repeat: Weekly | null; reason: string };
    closurePeriods: Span & { closureId: string };
  }
}
