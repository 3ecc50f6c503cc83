import { formatMoney } from '@club/domain/format/money';
import { countOf } from '@club/domain/format/names';
import { formatNumber } from '@club/domain/format/numbers';
import { formatDate } from '@club/domain/format/time';
import { formatPhone } from '@club/domain/members/format-phone';
import type { ReportName } from '@club/domain/reports/schemas';
import DownloadIcon from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import type { Schemas } from '@/core/api/client';
import { clubUrl } from '@/platform/host';
import { openPage } from '@/platform/outside-page';
import { Button } from '@/ui/button';
import { Chart } from '@/ui/chart/chart';
import { Card, Column, Row } from '@/ui/layout';
import { ProgressBar } from '@/ui/progress-bar';
import { Table } from '@/ui/table';
import { Text } from '@/ui/text';
import { REPORTS } from './report-list';

type Report = Schemas['Report'];

function show(value: string | number | null, kind: Report['columns'][number]['kind'] | undefined): string {
  if (value === null) return '';
  if (typeof value === 'string')
    return kind === 'date' ? formatDate(value) : kind === 'phone' ? formatPhone(value) : value;
  return kind === 'money'
    ? formatMoney(Math.round(value * 100))
    : formatNumber(value) + (kind === 'percent' ? '%' : '');
}

function Bars({ kind, points }: NonNullable<Report['bars']>): ReactElement | null {
  const most = Math.max(...points.map(({ value }) => value));
  if (most <= 0) return null;
  return (
    <Column gap={12}>
      {points.map(({ label, value }) => (
        <Column key={label} gap={4}>
          <Row style={{ justifyContent: 'space-between' }}>
            <Text kind="detail">{label}</Text>
            <Text kind="label" digits style={{ flexShrink: 0 }}>
              {show(value, kind)}
            </Text>
          </Row>
          <Column aria-hidden>
            <ProgressBar
              label={label}
              fraction={Math.max(0, value) / (kind === 'percent' ? Math.max(100, most) : most)}
            />
          </Column>
        </Column>
      ))}
    </Column>
  );
}

function ReportTable({ title, report }: { title: string; report: Report }): ReactElement {
  const { columns, heat, totals, memberIds } = report;
  const rows = totals ? [...report.rows, totals] : report.rows;
  const most = Math.max(...rows.flat().map((value) => (typeof value === 'number' ? value : 0)));
  const lettersIn = ({ title, kind }: Report['columns'][number], index: number): number =>
    Math.min(32, Math.max(title.length, ...rows.map((row) => show(row[index] ?? null, kind).length)));
  return (
    <Table
      label={title}
      columns={columns.map((column, index) => ({
        title: column.title,
        numeric: ['number', 'money', 'percent'].includes(column.kind),
        width: heat && index > 0 ? 50 : 28 + 9 * lettersIn(column, index),
      }))}
      rows={rows.map((row, position) =>
        row.map((value, index) => ({
          text: heat && value === 0 ? '' : show(value, columns[index]?.kind),
          shade: heat && typeof value === 'number' ? value / most : undefined,
          strong: row === totals,
          href: memberIds && index === 0 ? `/manage/members/${memberIds[position]}` : undefined,
        })),
      )}
    />
  );
}

export function ReportView({ name, report }: { name: ReportName; report: Report }): ReactElement {
  const { summary, chart = [], bars, rows, rowCount, csvUrl } = report;
  return (
    <Column gap={12}>
      <Card>
        <Chart kind="bar" summary={summary} points={chart.map(({ label, value }) => [label, value])} />
        {bars && <Bars {...bars} />}
        <Row wrap gap={12} style={{ justifyContent: 'space-between' }}>
          <Text kind="detail" tone="muted">
            {REPORTS[name].about}
          </Text>
          <Button label="Export as CSV" icon={DownloadIcon} onPress={() => openPage(clubUrl + csvUrl)} />
        </Row>
      </Card>
      {rows.length > 0 && report.columns.length > 1 && <ReportTable title={REPORTS[name].title} report={report} />}
      {rowCount > rows.length && (
        <Text kind="detail" tone="muted">
          These are the first {rows.length} of {countOf(rowCount, 'row')}. The export has them all.
        </Text>
      )}
    </Column>
  );
}
