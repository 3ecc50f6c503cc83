import { addDays, datesFrom } from '@club/domain/time/plain-date';
import { expect, test } from 'vitest';
import { errorOf, must } from '../../../test/club';
import {
  DECLINING_CARD,
  expectBooksToAgree,
  GOOD_CARD,
  giveCard,
  ledgerOf,
  openPayingClub,
  payer,
} from '../../../test/money';
import { TOMORROW } from '../../../test/steps';
import { contextOf } from '../../core/club/current-club';
import { createDice } from '../../core/demo';
import { billDues } from './dues';

const MONTHLY = { name: 'Individual', priceCents: 8000, periodMonths: 1, perHousehold: false };

async function turnOn(club, plan = MONTHLY) {
  await must(club.manager.put('/api/plans', plan));
  await must(
    club.manager.put('/api/dues', {
      on: true,
      firstRunCents: (await must(club.manager.get('/api/dues'))).firstRun.totalCents,
    }),
  );
}

async function runOn(club, ...dates) {
  for (const date of dates) {
    club.setTime(`${date}T01:00`);
    await club.catchUp();
  }
}

const periods = async (club) =>
  (await club.rows(`select period_on from bills where kind = 'dues' order by 1`)).map(({ periodOn }) => periodOn);

test.each([
  [
    'the 31st falls on a short month’s last day and returns',
    '2027-01-31',
    { joinedOn: '2027-01-31' },
    '2027-05-01',
    ['2027-01-31', '2027-02-28', '2027-03-31', '2027-04-30'],
  ],
  [
    'none comes after the end date',
    '2027-06-01',
    { joinedOn: '2027-01-21', endsOn: '2027-07-20' },
    '2027-07-25',
    ['2027-06-21'],
  ],
  [
    'December is followed by January',
    '2027-12-15',
    { joinedOn: '2027-01-15' },
    '2028-01-20',
    ['2027-12-15', '2028-01-15'],
  ],
  ['none comes before the start date', '2026-12-19', { joinedOn: '2027-01-01' }, '2026-12-31', []],
  [
    'an imported next payment date is respected',
    '2027-01-06',
    { joinedOn: '2020-01-10', nextPaymentOn: '2027-02-21' },
    '2027-03-01',
    ['2027-02-21'],
  ],
  [
    'a dated freeze skips what it covers, even if the server slept through it',
    '2027-01-06',
    { joinedOn: '2020-01-10', frozenFrom: '2027-02-01', frozenUntil: '2027-03-10' },
    '2027-03-12',
    ['2027-01-10', '2027-03-10'],
  ],
])('%s', async (_name, start, columns, end, expected) => {
  const club = await openPayingClub({ now: `${start}T09:00` });
  await payer(club, GOOD_CARD, { membershipType: 'individual', ...columns });
  await turnOn(club);
  await runOn(club, end);
  await billDues(await contextOf(club.app));
  expect([await periods(club), (await club.rows(`select from transactions where status = 'paid'`)).length]).toEqual([
    expected,
    expected.length,
  ]);
});

test('dues go on only at the previewed total; an imported family pays once; an opening balance is only shown', async () => {
  const club = await openPayingClub();
  const rows = [
    'No,First,Last,Plan,Next payment,Family ID,DOB,Balance',
    '1,Kid,Reed,Family,2027-03-08,A,2015-01-01,',
    '2,Mum,Reed,Family,2027-03-08,A,1980-01-01,$45.00',
  ];
  await must(
    club.manager.post(
      `/api/member-imports/${(await must(club.manager.post('/api/member-imports', Buffer.from(rows.join('\n'))))).id}/run`,
      {},
    ),
  );
  await club.catchUp();
  await must(club.manager.put('/api/plans', { ...MONTHLY, name: 'Family', perHousehold: true }));
  expect([await errorOf(club.manager.put('/api/dues', { on: true })), await periods(club)]).toEqual([
    'preview_changed',
    [],
  ]);
  await must(club.manager.put('/api/dues', { on: true, firstRunCents: 8000 }));
  expect(
    await club.rows(
      'select first_name, kind, amount_cents, charge_on from bills join members on members.id = member_id order by kind',
    ),
  ).toEqual([
    { firstName: 'Mum', kind: 'dues', amountCents: 8000, chargeOn: '2027-03-08' },
    { firstName: 'Mum', kind: 'opening', amountCents: 4500, chargeOn: null },
  ]);
});

test('failed dues are retried after 3 and 7 days and on a new card, with an e-mail and a flag at the desk', async () => {
  const club = await openPayingClub();
  const member = await payer(club, DECLINING_CARD, { membershipType: 'Individual', joinedOn: '2027-03-09' });
  await turnOn(club);
  await runOn(club, ...datesFrom(TOMORROW, 12));
  const flagged = async () =>
    (await must(club.manager.post('/api/check-ins', { memberNumber: member.memberNumber }))).paymentOverdue;
  expect((await must(member.get('/api/me/transactions'))).items.map(({ createdAt }) => createdAt.slice(8, 10))).toEqual(
    ['16', '12', '09'],
  );
  expect([(await club.mail(member.email))[0].text, await flagged()]).toEqual([
    expect.stringContaining('Pay now'),
    true,
  ]);
  await giveCard(member).then(club.catchUp);
  expect([(await ledgerOf(member)).at(-1), await flagged()]).toEqual(['8000 paid', false]);
});

const SIZE = Number(process.env.DUES_MEMBERS ?? 60);

test(`14 months of dues for ${SIZE} members, with freezes, declines and downtime, bill each period once`, {
  timeout: 120_000 + SIZE * 200,
}, async () => {
  const club = await openPayingClub({ now: '2027-01-01T09:00' });
  const [good, bad] = [await payer(club), await payer(club, DECLINING_CARD)];
  // Every 7th member is frozen through April and May, and every 11th has a card that declines.
  await club.rows(`with added as (
    insert into members (member_number, first_name, last_name, membership_type, joined_on, frozen_from, frozen_until, created_at)
    select 30000000 + n, 'A', n, 'Individual', date '2020-01-01' + n % 31, case when n % 7 = 0 then date '2027-04-01' end, case when n % 7 = 0 then date '2027-06-01' end, now()
    from generate_series(1, ${SIZE}) n returning id, last_name::int as n
  ) insert into payment_methods select added.id, gateway, added.id, card from added
    join payment_methods on member_id = case when n % 11 = 0 then '${bad.id}'::uuid else '${good.id}' end`);
  await turnOn(club);
  const dice = createDice(5);
  for (let date = '2027-01-01'; date < '2028-02-29'; date = addDays(date, dice.between(1, 9))) await runOn(club, date);
  await runOn(club, '2028-02-29');

  const tallies =
    await club.rows(`select last_name::int as n, count(*) as bills, count(distinct date_trunc('month', period_on)) as months,
    count(*) filter (where bills.status = 'paid') as paid from bills join members on members.id = member_id group by 1 order by 1`);
  expect(tallies).toEqual(
    Array.from({ length: SIZE }, (_, index) => index + 1).map((n) => ({
      n,
      bills: n % 7 ? 14 : 12,
      months: n % 7 ? 14 : 12,
      paid: n % 11 ? (n % 7 ? 14 : 12) : 0,
    })),
  );
  await expectBooksToAgree(club);
});
