import { z } from 'zod';
import { instant, pageQuery, plainDate } from '../common/schemas';
import { daysBetween } from '../time/plain-date';

export const REPORT_NAMES = ['visits', 'classes', 'courts', 'revenue', 'owed', 'joins', 'absent', 'members'] as const;
export type ReportName = (typeof REPORT_NAMES)[number];

export const LONGEST_RANGE_DAYS = 1100;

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

export const reportTable = z.object({
  summary: z.string(),
  /** Money is in dollars here, as a spreadsheet wants it. */
  columns: z.array(z.object({ title: z.string(), kind: z.enum(['text', 'number', 'money', 'percent']) })),
  rows: z.array(z.array(z.union([z.string(), z.number(), z.null()]))),
  /** Shade each number by its size. */
  heat: z.boolean().optional(),
  chart: z.array(z.object({ label: z.string(), value: z.number() })).optional(),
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
export const auditQuery = pageQuery.extend({ area: z.enum(AUDIT_AREAS).optional() });
