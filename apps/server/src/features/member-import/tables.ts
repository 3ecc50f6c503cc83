import type { Sheet } from '@club/domain/common/sheet';
import type {} from '@club/domain/member-import/columns';
import type { ImportOptions, ImportReport } from '@club/domain/member-import/schemas';
import type { Generated } from 'kysely';

declare module '../../core/database/tables' {
  interface Tables {
    memberImports: {
      id: Generated<string>;
      sheet: Sheet | null;
      options: ImportOptions | null;
      state: Generated<'uploaded' | 'running' | 'done'>;
      progress: Generated<number>;
      report: ImportReport | null;
      createdAt: Date;
    };
  }
}
