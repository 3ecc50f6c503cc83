import { plainDate } from '@club/domain/common/schemas';
import { formatMoney } from '@club/domain/format/money';
import { countOf } from '@club/domain/format/names';
import { formatNumber } from '@club/domain/format/numbers';
import { formatDate } from '@club/domain/format/time';
import DownloadIcon from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import type { Schemas } from '@/core/api/client';
import { clubUrl } from '@/platform/host';
import { openPage } from '@/platform/outside-page';
import { Button } from '@/ui/button';
import { Chart } from '@/ui/chart/chart';
import { Card, Column, Row } from '@/ui/layout';
import { Table } from '@/ui/table';
import { Text } from '@/ui/text';

type Report = Schemas['Report'];

function show(value: string | number | null, kind: Report['columns'][number]['kind'] | undefined): string {
  if (typeof value !== 'number') return plainDate.safeParse(value).success ? formatDate(value ?? '') : (value ?? '');
  return kind === 'money'
    ? formatMoney(Math.round(value * 100))
    : formatNumber(value) + (kind === 'percent' ? '%' : '');
}

export function ReportView({
  title,
  report: { summary, chart = [], columns, rows, heat, rowCount, csvUrl },
}: {
  title: string;
  report: Report;
}): ReactElement {
  const most = Math.max(...rows.flat().map((value) => (typeof value === 'number' ? value : 0)));
  const widthOf = (index: number): number =>
    20 +
    8.5 *
      Math.min(
        28,
        Math.max(
          columns[index]?.title.length ?? 0,
          ...rows.map((row) => show(row[index] ?? null, columns[index]?.kind).length),
        ),
      );
  return (
    <Column gap={12}>
      <Card>
        <Chart kind="bar" summary={summary} points={chart.map(({ label, value }) => [label, value])} />
      </Card>
      {rows.length > 0 && (
        <Table
          label={title}
          columns={columns.map((column, index) => ({
            title: column.title,
            numeric: column.kind !== 'text',
            width: heat && index > 0 ? 50 : widthOf(index),
          }))}
          rows={rows.map((row) =>
            row.map((value, index) => ({
              text: heat && value === 0 ? '' : show(value, columns[index]?.kind),
              shade: heat && typeof value === 'number' ? value / most : undefined,
            })),
          )}
        />
      )}
      <Row wrap gap={12}>
        <Button label="Export as CSV" icon={DownloadIcon} onPress={() => openPage(clubUrl + csvUrl)} />
        {rowCount > rows.length && (
          <Text kind="detail" tone="muted">
            These are the first {rows.length} of {countOf(rowCount, 'row')}. The export has them all.
          </Text>
        )}
      </Row>
    </Column>
  );
}
