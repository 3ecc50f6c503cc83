import { formatMoney } from '@club/domain/format/money';
import { countOf } from '@club/domain/format/names';
import { daysBetween } from '@club/domain/time/plain-date';
import { sql } from 'kysely';
import { today } from '../../core/club/current-club';
import { byAge, cellsOf, chartOf, columnsOf, memberRowsOf, type Report, sumOf } from './table';

const MOST_DAYS_CHARTED = 62;

const dollars = (amount: number): string => formatMoney(Math.round(amount * 100));

/** A refund counts once, on its own day, against the kind of what it refunds. Test payments moved no money. */
export const revenueReport: Report = async (ctx, { from, to, startsAt, endsAt }) => {
  const entries = sql`transactions entry left join transactions charge on charge.id = entry.refund_of
    where entry.status in ('paid', 'refunded') and entry.method <> 'test' and charge.method is distinct from 'test'
      and entry.created_at >= ${startsAt} and entry.created_at < ${endsAt}`;
  const rows = await cellsOf(
    ctx,
    sql`
    select initcap(coalesce(charge.kind, entry.kind)) as kind, count(*) filter (where entry.amount_cents > 0) as payments,
      sum(greatest(entry.amount_cents, 0)) / 100.0 as paid, sum(least(entry.amount_cents, 0)) / 100.0 as refunded,
      sum(entry.amount_cents) / 100.0 as net
    from ${entries} group by 1 order by 1`,
  );
  const [step, label] = daysBetween(from, to) < MOST_DAYS_CHARTED ? ['day', 'Mon FMDD'] : ['month', 'Mon YYYY'];
  const overTime = await cellsOf(
    ctx,
    sql`
    select to_char(step, ${label}) as label, coalesce(net, 0) as net
    from generate_series(date_trunc(${step}, ${from}::timestamp), ${to}::timestamp, ${`1 ${step}`}::interval) step left join (
      select date_trunc(${step}, entry.created_at at time zone ${ctx.club.timeZone}) as step, sum(entry.amount_cents) / 100.0 as net
      from ${entries} group by 1
    ) sums using (step) order by step`,
  );
  return {
    summary: `${dollars(sumOf(rows, 4))} of revenue`,
    columns: columnsOf({ Kind: 'text', Payments: 'number', Paid: 'money', Refunded: 'money', Net: 'money' }),
    rows,
    totals: ['Total', ...[1, 2, 3, 4].map((column) => sumOf(rows, column))],
    chart: chartOf(overTime, 1),
    bars: { kind: 'money', points: chartOf(rows, 4) },
  };
};

/** As of now, whatever the range. */
export const owedReport: Report = async (ctx) => {
  const billedOn = sql`(bills.created_at at time zone ${ctx.club.timeZone})::date`;
  const { rows, memberIds } = await memberRowsOf(
    ctx,
    sql`
    select members.id, first_name || ' ' || last_name as name, sum(amount_cents) / 100.0 as owed, count(*) as bills,
      min(${billedOn}) as since, member_number, email, phone
    from bills join members on members.id = member_id where bills.status = 'open'
    group by members.id order by owed desc, sort_name`,
  );
  const days = await cellsOf(
    ctx,
    sql`select ${billedOn} as day, sum(amount_cents) / 100.0 as owed from bills where status = 'open' group by 1`,
  );
  return {
    summary: `${dollars(sumOf(rows, 1))} owed today, by ${countOf(rows.length, 'member')}`,
    columns: columnsOf({
      Member: 'text',
      Owed: 'money',
      Bills: 'number',
      Since: 'date',
      Number: 'text',
      'E-mail': 'text',
      Phone: 'phone',
    }),
    rows,
    memberIds,
    bars: { kind: 'money', points: byAge(days, today(ctx)) },
  };
};
