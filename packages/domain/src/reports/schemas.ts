import { z } from 'zod';
import { id, instant, pageQuery, plainDate } from '../common/schemas';
import { daysBetween } from '../time/plain-date';

export const REPORT_NAMES = ['visits', 'classes', 'courts', 'revenue', 'owed', 'joins', 'absent', 'members'] as const;
export type ReportName = (typeof REPORT_NAMES)[number];

const LONGEST_RANGE_DAYS = 1100;

export const reportParams = z.object({ name: z.enum(REPORT_NAMES) });

/** Both days are included. */
export const dateRange = z
  .object({ from: plainDate, to: plainDate })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'End on or after the first day' })
  .refine(({ from, to }) => !(daysBetween(from, to) > LONGEST_RANGE_DAYS), {
    path: ['to'],
    error: 'Choose at most three years',
  });
export type DateRange = z.infer<typeof dateRange>;

const cell = z.union([z.string(), z.number(), z.null()]);
const kind = z.enum(['text', 'date', 'phone', 'number', 'money', 'percent']);
const points = z.array(z.object({ label: z.string(), value: z.number() }));

export const reportTable = z.object({
  summary: z.string(),
  /** Money is in dollars here, as a spreadsheet wants it. */
  columns: z.array(z.object({ title: z.string(), kind })),
  rows: z.array(z.array(cell)),
  /** Shown under the rows, and left out of the export so that a spreadsheet can sum its columns. */
  totals: z.array(cell).optional(),
  /** Shade each number by its size. */
  heat: z.boolean().optional(),
  /** Values over time. */
  chart: points.optional(),
  /** Values side by side. */
  bars: z.object({ kind, points }).optional(),
  /** Where each row is a member: their ids, in the order of the rows. */
  memberIds: z.array(id).optional(),
});
export type ReportTable = z.infer<typeof reportTable>;
export const reportPage = reportTable.extend({ rowCount: z.int(), csvUrl: z.string() }).meta({ id: 'Report' });

export const dashboardView = z.object({
  activeMembers: z.int(),
  visitsToday: z.int(),
  owedCents: z.int(),
  waitingRequests: z.int(),
  lastBackupAt: instant.nullable(),
});

export const AUDIT_AREAS = ['money', 'status', 'roles', 'accounts', 'settings', 'bookings'] as const;
export type AuditArea = (typeof AUDIT_AREAS)[number];
export const auditQuery = pageQuery.extend({ area: z.enum(AUDIT_AREAS).optional(), personId: id.optional() });
