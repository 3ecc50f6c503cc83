import { randomUUID } from 'node:crypto';
import { renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { groupOf } from '@club/domain/common/collections';
import { addDays, datesFrom } from '@club/domain/time/plain-date';
import { expect, onTestFinished, test } from 'vitest';
import { ADDRESS, clubPortal, temporaryFolder } from '../../../e2e/support/command';
import { freePort, startCluster } from '../../../scripts/machine';
import { openPostgres } from '../src/core/database/postgres';
import { createDice } from '../src/core/demo';
import { must, START } from './club';
import { turnDuesOn } from './family';
import { expectInvariants } from './invariants';
import { addProgram, DECLINING_CARD, expectBooksToAgree, GOOD_CARD, openPayingClub, payer } from './money';
import { addClass, addCourt } from './steps';
import { TODAY } from './training';

const LONG = process.env.FAULTS === 'long';
const SEED = Number(process.env.FAULT_SEED ?? 1);
const [MEMBERS, ROUNDS_A_DAY] = LONG ? [120, 8] : [24, 1];
const WEEK = datesFrom(TODAY, 7);

/** Each returns a request, and a query that must find a row for ever after if the request is acknowledged. */
function actions({ dice, classes, courts, programs, made, date, desk }) {
  const undo = (table, path) => (member) => {
    const id = made.get(member.id + table)?.pop();
    return (
      id && {
        method: 'DELETE',
        path: `${path}/${id}`,
        proof: `select from ${table} where id = '${id}' and status = 'cancelled'`,
      }
    );
  };
  const make = (table, request) => () => ({ method: 'POST', table, ...request(randomUUID()) });
  return [
    make('class_registrations', (id) => ({
      path: `/api/classes/${dice.pick(classes).id}/registrations`,
      body: { id },
    })),
    make('court_reservations', (id) => ({
      path: '/api/court-reservations',
      body: {
        id,
        courtId: dice.pick(courts).id,
        startsAt: `${addDays(date, dice.between(1, 2))}T${dice.between(10, 20)}:00`,
        durationMin: 60,
      },
    })),
    make('program_registrations', (id) => ({
      path: `/api/programs/${dice.pick(programs).id}/registrations`,
      body: { id, priceCents: 12_000 },
    })),
    undo('class_registrations', '/api/registrations'),
    undo('court_reservations', '/api/court-reservations'),
    undo('program_registrations', '/api/registrations'),
    (_member, id = randomUUID()) => ({
      method: 'PUT',
      path: `/api/me/nutrition-logs/${id}`,
      body: { date, name: 'Private porridge', calories: 1 },
      proof: `select from nutrition_logs where id = '${id}'`,
    }),
    (member) => ({
      as: desk,
      method: 'POST',
      path: '/api/check-ins',
      body: { memberNumber: member.memberNumber },
      proof: `select from check_ins where member_id = '${member.id}' and at >= '${date}'`,
    }),
  ];
}

const NOTICE_FAULTS = `
  with due as (
    select member_id, id as subject_id, 'court_booked' as type from court_reservations
    union all select member_id, id, case kind when 'refund' then 'refund' else 'receipt' end from transactions where status in ('paid', 'refunded')
    union all select member_id, program_id, 'program_booked' from program_registrations
    union all select member_id, class_id, 'class_booked' from class_registrations
  ), given as (
    select member_id, subject_id, replace(type, 'waitlisted', 'booked') from notifications
    where type in ('court_booked', 'refund', 'receipt', 'program_booked', 'class_booked', 'class_waitlisted')
  ) (table due except all table given) union all (table given except all table due)`;

test('a week of club life through two servers survives kills, database restarts and timeouts', {
  timeout: LONG ? 3_600_000 : 300_000,
}, async () => {
  const cluster = await startCluster({ fsync: LONG });
  onTestFinished(() => cluster.remove());
  const engine = await openPostgres(cluster.url);
  const club = await openPayingClub({ database: { engine, url: cluster.url } });
  club.closers.unshift(() => engine.close());
  await club.settings({ courtLateFeeCents: 500, courtLateCancelHours: 48, courtFeeGraceMinutes: 0 });
  const dice = createDice(SEED);
  const members = await Promise.all(
    Array.from({ length: MEMBERS }, (_, index) =>
      payer(club, index % 6 ? GOOD_CARD : DECLINING_CARD, {
        membershipType: 'Adult',
        joinedOn: `2026-03-${10 + (index % 5)}`,
      }),
    ),
  );
  for (const member of members)
    await must(member.put('/api/me/push-device', { kind: 'expo', address: `ExponentPushToken[${member.id}]` }));
  await turnDuesOn(club);
  const world = {
    dice,
    desk: club.manager,
    made: new Map(),
    classes: await Promise.all(
      WEEK.map((date) => addClass(club, { startsAt: `${addDays(date, 1)}T07:00`, capacity: 3 })),
    ),
    courts: [await addCourt(club), await addCourt(club)],
    programs: [await addProgram(club, { capacity: 5 }), await addProgram(club, { capacity: 50 })],
  };

  const CLOCK_FILE = join(temporaryFolder(), 'now');
  function setTime(time) {
    club.setTime(time);
    writeFileSync(`${CLOCK_FILE}.new`, club.clock.now().toISOString());
    renameSync(`${CLOCK_FILE}.new`, CLOCK_FILE);
  }
  const [ports, servers, logs] = [[await freePort(), await freePort()], [], []];
  async function start(index) {
    servers[index] = clubPortal(['tsx', 'apps/server/test/faulty-server.ts'], {
      program: '--import',
      env: { CLOCK_FILE, DATABASE_URL: cluster.url, PORT: ports[index], FAULT_SEED: dice.between(1, 1e6) },
    });
    await servers[index].printed(ADDRESS);
  }
  const kill = async (index) => logs.push((await servers[index].stop('SIGKILL')).stderr);

  const [proofs, tally] = [[], { kills: 0, restarts: 0, acknowledged: 0, refused: 0, unanswered: 0 }];
  async function act(member, { as = member, method, path, body, table, proof }) {
    // Like the app, it sends the same request again; like a member, it sometimes gives up.
    for (let tries = dice.pick([1, 8, 8]); tries > 0; tries--) {
      const headers = { authorization: `Bearer ${as.token}`, 'content-type': 'application/json' };
      const reply = await fetch(`http://127.0.0.1:${dice.pick(ports)}${path}`, {
        method,
        headers,
        body: JSON.stringify(body),
      })
        .then(async (response) => ({ code: response.status, ...(await response.json()) }))
        .catch(() => ({ code: 503 }));
      expect(reply.code, path).not.toBe(500);
      if (reply.code === 503 || reply.status === 'pending') {
        tally.unanswered++;
        await setTimeout(150);
        continue;
      }
      tally[reply.code === 200 ? 'acknowledged' : 'refused']++;
      if (reply.code !== 200) return;
      if (table) groupOf(world.made, member.id + table).push(reply.id);
      return proofs.push(proof ?? `select from ${table} where id = '${reply.id}'`);
    }
  }

  setTime(START);
  await Promise.all([0, 1].map(start));
  for (const [day, date] of WEEK.entries()) {
    for (let round = 0; round < ROUNDS_A_DAY; round++) {
      setTime(`${date}T${10 + round}:00`);
      const life = Promise.all(
        members.map(async (member) => {
          for (let step = 0; step < 6; step++) {
            const request = dice.pick(actions({ ...world, date }))(member);
            if (request) await act(member, request);
          }
        }),
      );
      await setTimeout(dice.between(30, 300));
      const [victim, restarting] = [dice.between(0, 1), (day + round) % 3 === 2];
      tally[restarting ? 'restarts' : 'kills']++;
      await (restarting ? cluster.crash() : kill(victim).then(() => start(victim)));
      await life;
    }
  }
  await Promise.all([0, 1].map(kill));
  for (const _pass of [1, 2]) {
    club.advance(90);
    await club.catchUp();
  }

  console.log(tally);
  expect(tally.acknowledged).toBeGreaterThan(MEMBERS * 7);
  expect(tally.unanswered).toBeGreaterThan(0);
  for (const proof of proofs) expect(await club.rows(proof), proof).not.toEqual([]);
  await expectInvariants(club);
  await expectBooksToAgree(club);
  expect(await club.rows(NOTICE_FAULTS)).toEqual([]);
  expect(await club.rows(`select count(*) from bills where kind = 'dues'`)).toEqual([{ count: MEMBERS }]);
  expect(logs.join('')).toContain('timed out');
  for (const secret of [...members.map(({ token }) => token), 'porridge', '@example.com', 'ExponentPushToken'])
    expect(logs.join('')).not.toContain(secret);
});
