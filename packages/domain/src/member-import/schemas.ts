import { z } from 'zod';
import { id, line } from '../common/schemas';
import { MEMBER_STATUSES } from '../members/roles';
import { DATE_ORDERS } from '../time/typed-date';
import { DATE_FIELDS, IMPORT_FIELDS } from './fields';

/** What staff have corrected. Whatever is left out is worked out from the file. */
export const importOptions = z.object({
  /** One for each column; null ignores it. */
  columns: z.array(z.enum(IMPORT_FIELDS).nullable()).max(500).optional(),
  statuses: z
    .array(z.object({ word: line(200), status: z.enum(MEMBER_STATUSES).nullable() }))
    .max(200)
    .optional(),
  dateOrders: z.partialRecord(z.enum(DATE_FIELDS), z.enum(DATE_ORDERS)).optional(),
});
export type ImportOptions = z.infer<typeof importOptions>;

const rejection = z.object({ line: z.int(), reason: z.string() });
export type Rejection = z.infer<typeof rejection>;

export const importReport = z.object({
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  rejected: z.array(rejection),
});
export type ImportReport = z.infer<typeof importReport>;

export const importPreview = importReport
  .extend({
    columns: z.array(z.object({ header: z.string(), example: z.string(), field: z.enum(IMPORT_FIELDS).nullable() })),
    statuses: z.array(z.object({ word: z.string(), count: z.int(), status: z.enum(MEMBER_STATUSES).nullable() })),
    /** Date columns that cannot tell day from month by themselves, and the order that staff chose, if they have. */
    dates: z.array(
      z.object({
        field: z.enum(DATE_FIELDS),
        header: z.string(),
        example: z.string(),
        order: z.enum(DATE_ORDERS).nullable(),
      }),
    ),
    /** Why nothing can be imported yet. */
    problem: z.string().nullable(),
  })
  .meta({ id: 'ImportPreview' });
export type ImportPreview = z.infer<typeof importPreview>;

export const importProgress = z.object({
  id,
  state: z.enum(['uploaded', 'running', 'done']),
  progress: z.number(),
  report: importReport.nullable(),
});
