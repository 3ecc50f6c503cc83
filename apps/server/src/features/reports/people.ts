import { countOf } from '@club/domain/format/names';
import { formatNumber } from '@club/domain/format/numbers';
import { formatDate } from '@club/domain/format/time';
import { sql } from 'kysely';
import { cellsOf, chartOf, columnsOf, type Report, sumOf } from './table';

export const joinsReport: Report = async (ctx, { from, to }) => {
  const rows = await cellsOf(
    ctx,
    sql`
    select to_char(date_trunc('month', day), 'Mon YYYY') as month, sum(joined) as joined, sum(1 - joined) as gone, sum(2 * joined - 1) as net
    from members, lateral (values (joined_on, 1), (left_on, 0)) event (day, joined)
    where role = 'member' and day between ${from} and ${to} group by date_trunc('month', day) order by date_trunc('month', day)`,
  );
  return {
    summary: `${formatNumber(sumOf(rows, 1))} joined and ${formatNumber(sumOf(rows, 2))} left`,
    columns: columnsOf({ Month: 'text', Joined: 'number', Left: 'number', Net: 'number' }),
    rows,
    chart: chartOf(rows, 3),
  };
};

/** Active members who had joined by the first day and have not come since. Those who stopped most recently are first. */
export const absentReport: Report = async (ctx, { from, startsAt }) => {
  const rows = await cellsOf(
    ctx,
    sql`
    select first_name || ' ' || last_name as name, member_number, (last at time zone ${ctx.club.timeZone})::date as last_visit, email, phone
    from members, lateral (select max(at) as last from check_ins where member_id = members.id and counted) visit
    where status = 'active' and role = 'member' and coalesce(joined_on <= ${from}, true) and coalesce(last < ${startsAt}, true) order by last desc nulls last, sort_name`,
  );
  return {
    summary: `${countOf(rows.length, 'active member')} with no visit since ${formatDate(from)}`,
    columns: columnsOf({ Member: 'text', Number: 'text', 'Last visit': 'text', 'E-mail': 'text', Phone: 'text' }),
    rows,
  };
};

const MEMBER_HEADERS = [
  'Member number',
  'First name',
  'Last name',
  'E-mail',
  'Phone',
  'Status',
  'Membership',
  'Joined',
  'Date of birth',
  'Next payment',
  'Household',
  'Key tag',
];

/** In the columns that the importer reads. */
export const membersReport: Report = async (ctx) => {
  const rows = await cellsOf(
    ctx,
    sql`
    select member_number, first_name, last_name, email, phone, status, membership_type, joined_on, birth_date, next_payment_on, external_id, key_tag, opening_balance_cents / 100.0 as opening
    from members left join households on households.id = household_id where deleted_at is null order by member_number`,
  );
  return {
    summary: `${countOf(rows.length, 'person', 'people')} in the directory`,
    columns: columnsOf({
      ...Object.fromEntries(MEMBER_HEADERS.map((title) => [title, 'text'])),
      'Opening balance': 'money',
    }),
    rows,
  };
};
