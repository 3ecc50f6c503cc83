import { randomUUID } from 'node:crypto';
import { plusMinutes } from '@club/domain/time/span';
import pg from 'pg';
import { expect, test } from 'vitest';
import { ADDRESS, clubPortal, request, temporaryFolder } from '../../../e2e/support/command';
import { must } from './club';
import { addProgram, buy, expectBooksToAgree, ledgerOf, openPayingClub, payer } from './money';
import { noticeTypes } from './steps';

// Locking the table that a step writes stops the server exactly there, with no switch in its code.
test.each([
  ['before the gateway has the charge', 'test_gateway_payments'],
  ['after the gateway has charged', 'notifications'],
  ['after the charge is recorded, before the reply', 'agenda_entries'],
])('a server killed %s leaves one charge and one registration', async (_when, table) => {
  const club = await openPayingClub({ now: new Date().toISOString() });
  const at = (days) => plusMinutes(club.clock.now(), days * 1440).toISOString();
  const [member, program, id] = [
    await payer(club),
    await addProgram(club, { startsAt: at(7), endsAt: at(8) }),
    randomUUID(),
  ];
  const server = clubPortal(['serve', '--data', temporaryFolder(), '--port', '0'], {
    env: { DATABASE_URL: club.databaseUrl },
  });
  const url = await server.printed(ADDRESS);

  const blocker = new pg.Client(club.databaseUrl);
  await blocker.connect();
  await blocker.query(`begin; lock table ${table} in exclusive mode`);
  const reply = request(`${url}/api/programs/${program.id}/registrations`, member.token, {
    id,
    priceCents: program.priceCents,
  }).catch(() => 'lost');
  const waiting = `from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  await expect
    .poll(() => club.rows(`select ${waiting} and query like '%insert into "${table}"%'`), { timeout: 30_000 })
    .not.toEqual([]);
  await server.stop('SIGKILL');
  await club.rows(`select pg_terminate_backend(pid, 5000) ${waiting}`);
  await blocker.end();
  expect([await reply, await club.rows('select status from program_registrations')]).toEqual([
    'lost',
    [{ status: 'held' }],
  ]);

  club.advance(10);
  await club.catchUp();
  await expectBooksToAgree(club);
  expect([
    (await must(buy(member, program, { id }))).status,
    await ledgerOf(member),
    await noticeTypes(member),
  ]).toEqual(['booked', ['12000 paid'], ['receipt', 'program_booked']]);
});
