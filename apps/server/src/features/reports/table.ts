import { groupBy } from '@club/domain/common/collections';
import { rounded } from '@club/domain/format/numbers';
import { formatTime } from '@club/domain/format/time';
import type { DateRange, ReportTable } from '@club/domain/reports/schemas';
import { daysBetween, timeAt } from '@club/domain/time/plain-date';
import type { Span } from '@club/domain/time/span';
import type { RawBuilder } from 'kysely';
import type { Ctx } from '../../core/context';

export type Report = (ctx: Ctx, range: DateRange & Span) => Promise<ReportTable>;
type Points = NonNullable<ReportTable['chart']>;
type Kind = ReportTable['columns'][number]['kind'];

export const columnsOf = (kinds: Record<string, Kind>): ReportTable['columns'] =>
  Object.entries(kinds).map(([title, kind]) => ({ title, kind }));

/** A query's rows as lists of cells, in the order of its columns. */
export async function cellsOf({ db }: Ctx, query: RawBuilder<unknown>): Promise<ReportTable['rows']> {
  return (await query.execute(db)).rows.map((row) => Object.values(row as object));
}

/** For a query whose first column is a member's id. */
export async function memberRowsOf(
  ctx: Ctx,
  query: RawBuilder<unknown>,
): Promise<Pick<ReportTable, 'rows' | 'memberIds'>> {
  const cells = await cellsOf(ctx, query);
  return { memberIds: cells.map(([id]) => String(id)), rows: cells.map((row) => row.slice(1)) };
}

export const sumOf = (rows: ReportTable['rows'], column: number): number =>
  rounded(
    rows.reduce((total, row) => total + Number(row[column]), 0),
    2,
  );
export const chartOf = (rows: ReportTable['rows'], column: number): Points =>
  rows.map((row) => ({ label: String(row[0]), value: Number(row[column]) }));
export const percent = (part: number, whole: number): number => (whole > 0 ? Math.round((100 * part) / whole) : 0);

const AGES = [
  [30, 'Up to 30 days ago'],
  [60, '31 to 60 days ago'],
  [90, '61 to 90 days ago'],
  [Number.POSITIVE_INFINITY, 'Over 90 days ago'],
] as const;

/** Adds up `[date, value]` cells by how long ago their dates are. */
export function byAge(cells: ReportTable['rows'], today: string): Points {
  const groups = groupBy(cells, ([date]) => AGES.find(([most]) => daysBetween(String(date), today) <= most)?.[1]);
  return AGES.map(([, label]) => ({ label, value: sumOf(groups.get(label) ?? [], 1) }));
}

const hourLabel = (hour: number): string => formatTime(timeAt(hour * 60)).replace(':00', '');

/** A heat map with a column for each hour from the first to the last that has anything. `cells` are `[label, hour, value]`. */
export function byHour(
  heading: string,
  labels: readonly string[],
  cells: ReportTable['rows'],
  kind: Kind,
): Omit<ReportTable, 'summary'> {
  const used = cells.map(([, hour]) => Number(hour));
  const hours = [...Array(24).keys()].filter((hour) => hour >= Math.min(...used) && hour <= Math.max(...used));
  const values = new Map(cells.map(([label, hour, value]) => [`${hour} ${label}`, value]));
  return {
    heat: true,
    columns: [{ title: heading, kind: 'text' }, ...hours.map((hour) => ({ title: hourLabel(hour), kind }))],
    rows: labels.map((label) => [label, ...hours.map((hour) => values.get(`${hour} ${label}`) ?? 0)]),
  };
}
