import { belongsTo } from '@club/domain/members/roles';
import {
  type DateRange,
  dashboardView,
  dateRange,
  type ReportName,
  type ReportTable,
  reportPage,
  reportParams,
} from '@club/domain/reports/schemas';
import { daysBetween } from '@club/domain/time/plain-date';
import { sql } from 'kysely';
import type { z } from 'zod';
import { mediaUrl } from '../../core/auth/media-url';
import { lastBackupAt } from '../../core/backup/last-backup';
import { clubDays, today } from '../../core/club/current-club';
import type { Ctx } from '../../core/context';
import { forbidden } from '../../core/errors';
import type { Feature } from '../../core/feature';
import { sendCsv } from '../../core/files/csv';
import type { Api } from '../../core/http/api';
import { owedReport, revenueReport } from './money';
import { absentReport, joinsReport, membersReport } from './people';
import type { Report } from './table';
import { classesReport, courtsReport, visitsReport } from './usage';

const REPORTS: Record<ReportName, Report> = {
  visits: visitsReport,
  classes: classesReport,
  courts: courtsReport,
  revenue: revenueReport,
  owed: owedReport,
  joins: joinsReport,
  absent: absentReport,
  members: membersReport,
};
const MOST_ROWS_SHOWN = 100;

const runReport = (ctx: Ctx, name: ReportName, range: DateRange): Promise<ReportTable> =>
  REPORTS[name](ctx, { ...range, ...clubDays(ctx, range.from, daysBetween(range.from, range.to) + 1) });

async function loadDashboard(ctx: Ctx): Promise<z.infer<typeof dashboardView>> {
  const counts = await ctx.db
    .selectNoFrom([
      sql<number>`(select count(*) from members where status = 'active' and role = 'member')`.as('activeMembers'),
      sql<number>`(select count(*) from check_ins where counted and at >= ${clubDays(ctx, today(ctx)).startsAt})`.as(
        'visitsToday',
      ),
      sql<number>`(select coalesce(sum(amount_cents), 0) from bills where status = 'open')`.as('owedCents'),
      sql<number>`(select count(*) from membership_requests where state = 'pending')`.as('waitingRequests'),
    ])
    .executeTakeFirstOrThrow();
  return { ...counts, lastBackupAt: await lastBackupAt(ctx.app.config) };
}

function routes(api: Api): void {
  api.get(
    '/api/dashboard',
    { summary: 'The club’s headline figures', access: 'manager', reply: dashboardView },
    loadDashboard,
  );
  api.get(
    '/api/reports/:name',
    { summary: 'A report’s first rows', access: 'manager', params: reportParams, query: dateRange, reply: reportPage },
    async (call, { params, query }) => {
      const { rows, memberIds, ...report } = await runReport(call, params.name, query);
      const csvUrl = `${mediaUrl(call, `/api/reports/${params.name}/export.csv`)}&from=${query.from}&to=${query.to}`;
      return {
        ...report,
        rows: rows.slice(0, MOST_ROWS_SHOWN),
        memberIds: memberIds?.slice(0, MOST_ROWS_SHOWN),
        rowCount: rows.length,
        csvUrl,
      };
    },
  );
  api.get(
    '/api/reports/:name/export.csv',
    {
      summary: 'The whole report, at its `csvUrl`; for managers',
      access: 'signed-url',
      params: reportParams,
      query: dateRange,
    },
    async (call, { params, query, reply }) => {
      if (!belongsTo('manager', call.actor)) throw forbidden();
      const { columns, rows } = await runReport(call, params.name, query);
      return sendCsv(reply, `${params.name}-${query.to}`, [
        columns.map(({ title, kind }) => (kind === 'percent' ? `${title} (%)` : title)),
        ...rows,
      ]);
    },
  );
}

export const reportsFeature: Feature = { name: 'reports', routes };
