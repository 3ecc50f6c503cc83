import type { ImportOptions, ImportReport } from '@club/domain/member-import/schemas';
import type { ColumnType, Generated } from 'kysely';

declare module '../../core/database/tables' {
  interface Tables {
    memberImports: {
      id: Generated<string>;
      /** A `Sheet`, written and read as JSON text. */
      sheet: ColumnType<unknown, string, null>;
      options: ImportOptions | null;
      state: Generated<'uploaded' | 'running' | 'done'>;
      progress: Generated<number>;
      report: ImportReport | null;
      createdAt: Date;
    };
  }
}
