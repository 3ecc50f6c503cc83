import { countOf } from '@club/domain/format/names';
import { WEEKDAYS } from '@club/domain/format/time';
import { daysBetween } from '@club/domain/time/plain-date';
import { sql } from 'kysely';
import { loadCourts } from '../courts/public';
import { byHour, cellsOf, chartOf, columnsOf, percent, type Report, sumOf } from './table';

const MOST_BARS = 12;

export const visitsReport: Report = async (ctx, { startsAt, endsAt }) => {
  const cells = await cellsOf(
    ctx,
    sql`
    select to_char(wall, 'FMDay') as weekday, extract(hour from wall) as hour, count(*) as visits
    from check_ins, lateral (select at at time zone ${ctx.club.timeZone} as wall) club
    where counted and at >= ${startsAt} and at < ${endsAt} group by 1, 2`,
  );
  const chart = WEEKDAYS.map((day) => ({
    label: day.slice(0, 3),
    value: sumOf(
      cells.filter(([label]) => label === day),
      2,
    ),
  }));
  return { ...byHour('Day', WEEKDAYS, cells, 'number'), chart, summary: countOf(sumOf(cells, 2), 'visit') };
};

export const classesReport: Report = async (ctx, { startsAt, endsAt }) => {
  const rows = await cellsOf(
    ctx,
    sql`
    select title, count(*) as held, sum(capacity) as places, sum(booked_count) as booked, round(100.0 * sum(booked_count) / sum(capacity)) as fill,
      sum((select count(*) from class_registrations where class_id = classes.id and status = 'no_show')) as no_shows
    from classes where not cancelled and starts_at >= ${startsAt} and starts_at < ${endsAt} group by 1 order by fill desc, 1`,
  );
  const fill = percent(sumOf(rows, 3), sumOf(rows, 2));
  return {
    summary: `${fill}% of places booked, with ${countOf(sumOf(rows, 5), 'no-show')}`,
    columns: columnsOf({
      Class: 'text',
      Sessions: 'number',
      Places: 'number',
      Booked: 'number',
      Fill: 'percent',
      'No-shows': 'number',
    }),
    rows,
    totals: ['Total', ...[1, 2, 3].map((column) => sumOf(rows, column)), fill, sumOf(rows, 5)],
    bars: { kind: 'percent', points: chartOf(rows.slice(0, MOST_BARS), 4) },
  };
};

/** Each cell is the share of that hour, over all the days of the range, for which members had the court. */
export const courtsReport: Report = async (ctx, { from, to, startsAt, endsAt }) => {
  const cells = await cellsOf(
    ctx,
    sql`
    select name, extract(hour from slot at time zone ${ctx.club.timeZone}) as hour, count(*) / 2.0 as hours
    from court_reservations join courts on courts.id = court_id, generate_series(starts_at, ends_at - interval '30 minutes', '30 minutes') slot
    where status = 'confirmed' and starts_at >= ${startsAt} and starts_at < ${endsAt} group by 1, 2`,
  );
  const names = new Set([...(await loadCourts(ctx)).map(({ name }) => name), ...cells.map(([name]) => String(name))]);
  const shares = cells.map(([name = null, hour = null, hours]) => [
    name,
    hour,
    percent(Number(hours), daysBetween(from, to) + 1),
  ]);
  return {
    ...byHour('Court', [...names], shares, 'percent'),
    summary: `${countOf(sumOf(cells, 2), 'court hour')} booked`,
  };
};
