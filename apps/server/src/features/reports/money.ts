import { formatMoney } from '@club/domain/format/money';
import { countOf } from '@club/domain/format/names';
import { sql } from 'kysely';
import { cellsOf, chartOf, columnsOf, type Report, sumOf } from './table';

const dollars = (amount: number): string => formatMoney(Math.round(amount * 100));

/** A refund counts once, on its own day, against the kind of what it refunds. Test payments are not revenue. */
export const revenueReport: Report = async (ctx, { startsAt, endsAt }) => {
  const total = (when: string) => sql`coalesce(sum(entry.amount_cents) filter (where ${sql.raw(when)}), 0) / 100.0`;
  const rows = await cellsOf(
    ctx,
    sql`
    select initcap(coalesce(charge.kind, entry.kind)) as kind,
      ${total("entry.method <> 'test' and entry.amount_cents > 0")} as paid, ${total("entry.method <> 'test' and entry.amount_cents < 0")} as refunded,
      ${total("entry.method <> 'test'")} as net, ${total("entry.method = 'test'")} as test
    from transactions entry left join transactions charge on charge.id = entry.refund_of
    where entry.status in ('paid', 'refunded') and entry.created_at >= ${startsAt} and entry.created_at < ${endsAt} group by 1 order by 1`,
  );
  const test = sumOf(rows, 4);
  return {
    summary: `${dollars(sumOf(rows, 3))} of revenue${test === 0 ? '' : `, and ${dollars(test)} in test payments that moved no money`}`,
    columns: columnsOf({ Kind: 'text', Paid: 'money', Refunded: 'money', Net: 'money', 'Test payments': 'money' }),
    rows,
    chart: chartOf(rows, 3),
  };
};

/** As of now, whatever the range. */
export const owedReport: Report = async (ctx) => {
  const rows = await cellsOf(
    ctx,
    sql`
    select first_name || ' ' || last_name as name, member_number, count(*) as bills, min((bills.created_at at time zone ${ctx.club.timeZone})::date) as since, sum(amount_cents) / 100.0 as owed
    from bills join members on members.id = member_id where bills.status = 'open' group by members.id order by owed desc, sort_name`,
  );
  return {
    summary: `${dollars(sumOf(rows, 4))} owed today, by ${countOf(rows.length, 'member')}`,
    columns: columnsOf({ Member: 'text', Number: 'text', Bills: 'number', Since: 'text', Owed: 'money' }),
    rows,
  };
};
