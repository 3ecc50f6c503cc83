import { countOf } from '@club/domain/format/names';
import { formatNumber } from '@club/domain/format/numbers';
import { formatDate } from '@club/domain/format/time';
import { sql } from 'kysely';
import { today } from '../../core/club/current-club';
import { byAge, cellsOf, chartOf, columnsOf, memberRowsOf, type Report, sumOf } from './table';

export const joinsReport: Report = async (ctx, { from, to }) => {
  const rows = await cellsOf(
    ctx,
    sql`
    with events as (
      select date_trunc('month', day::timestamp) as month, change
      from members, lateral (values (joined_on, 1), (left_on, -1)) event (day, change)
      where role = 'member' and day between ${from} and ${to}
    )
    select to_char(month, 'Mon YYYY') as label, count(*) filter (where change > 0) as joined,
      count(*) filter (where change < 0) as gone, coalesce(sum(change), 0) as net
    from generate_series(date_trunc('month', ${from}::timestamp), ${to}::timestamp, '1 month') month
      left join events using (month)
    group by month order by month`,
  );
  return {
    summary: `${formatNumber(sumOf(rows, 1))} joined and ${formatNumber(sumOf(rows, 2))} left`,
    columns: columnsOf({ Month: 'text', Joined: 'number', Left: 'number', Net: 'number' }),
    rows,
    totals: ['Total', ...[1, 2, 3].map((column) => sumOf(rows, column))],
    chart: chartOf(rows, 3),
    bars: {
      kind: 'number',
      points: [
        { label: 'Joined', value: sumOf(rows, 1) },
        { label: 'Left', value: sumOf(rows, 2) },
      ],
    },
  };
};

/** Active members who had joined by the first day and have not come since. Those who stopped most recently are first. */
export const absentReport: Report = async (ctx, { from, startsAt }) => {
  const { rows, memberIds } = await memberRowsOf(
    ctx,
    sql`
    select id, first_name || ' ' || last_name as name, (last at time zone ${ctx.club.timeZone})::date as last_visit,
      member_number, email, phone
    from members, lateral (select max(at) as last from check_ins where member_id = members.id and counted) visit
    where status = 'active' and role = 'member' and coalesce(joined_on <= ${from}, true) and coalesce(last < ${startsAt}, true)
    order by last desc nulls last, sort_name`,
  );
  const visited = rows.flatMap(([, lastVisit]) => (lastVisit ? [[lastVisit, 1]] : []));
  return {
    summary: `${countOf(rows.length, 'active member')} with no visit since ${formatDate(from)}`,
    columns: columnsOf({ Member: 'text', 'Last visit': 'date', Number: 'text', 'E-mail': 'text', Phone: 'phone' }),
    rows,
    memberIds,
    bars: {
      kind: 'number',
      points: [...byAge(visited, today(ctx)), { label: 'Never', value: rows.length - visited.length }],
    },
  };
};

/** In the columns that the importer reads. */
export const membersReport: Report = async (ctx) => {
  const { rows, memberIds } = await memberRowsOf(
    ctx,
    sql`
    select members.id, member_number, first_name, last_name, email, phone, status, membership_type, joined_on, birth_date,
      next_payment_on, external_id, key_tag, emergency_contact, opening_balance_cents / 100.0 as opening
    from members left join households on households.id = household_id where deleted_at is null order by member_number`,
  );
  return {
    summary: `${countOf(rows.length, 'person', 'people')} in the directory`,
    columns: columnsOf({
      'Member number': 'text',
      'First name': 'text',
      'Last name': 'text',
      'E-mail': 'text',
      Phone: 'phone',
      Status: 'text',
      Membership: 'text',
      Joined: 'date',
      'Date of birth': 'date',
      'Next payment': 'date',
      Household: 'text',
      'Key tag': 'text',
      'Emergency contact': 'text',
      'Opening balance': 'money',
    }),
    rows,
    memberIds,
  };
};
