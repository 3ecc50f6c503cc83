import { renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { ADDRESS, clubPortal, temporaryFolder } from '../../../e2e/support/command';
import { freePort, startCluster } from '../../../scripts/machine';
import { openPostgres } from '../src/core/database/postgres';
import { createDice } from '../src/core/demo';
import { must, START } from './club';
import { fillWorld, NOTICE_FAULTS, nextRequest, WEEK } from './fault-life';
import { expectInvariants } from './invariants';
import { expectBooksToAgree, openPayingClub } from './money';

const LONG = process.env.FAULTS === 'long';
const SEED = Number(process.env.FAULT_SEED ?? 1);
const [MEMBERS, ROUNDS_A_DAY] = LONG ? [120, 8] : [24, 1];
const STEPS = 6;
const BACK_OFF_MS = 150;

/** Two server processes on the club's database, which share its clock through a file. */
async function serverPair(club, dice) {
  const CLOCK_FILE = join(temporaryFolder(), 'now');
  const [ports, running] = [[await freePort(), await freePort()], []];
  const pair = {
    ports,
    log: '',
    setTime(time) {
      club.setTime(time);
      writeFileSync(`${CLOCK_FILE}.new`, club.clock.now().toISOString());
      renameSync(`${CLOCK_FILE}.new`, CLOCK_FILE);
    },
    start(index) {
      running[index] = clubPortal(['tsx', 'apps/server/test/faulty-server.ts'], {
        program: '--import',
        env: { CLOCK_FILE, DATABASE_URL: club.databaseUrl, PORT: ports[index], FAULT_SEED: dice.between(1, 1e6) },
      });
      return running[index].printed(ADDRESS);
    },
    async kill(index) {
      const { stderr, code } = await running[index].stop('SIGKILL');
      pair.log += stderr;
      expect(code, `It had stopped by itself: ${stderr.slice(-2000)}`).toBeNull();
    },
  };
  pair.setTime(START);
  await Promise.all([0, 1].map(pair.start));
  return pair;
}

test('a week of club life through two servers survives kills, database restarts and timeouts', {
  timeout: LONG ? 3_600_000 : 300_000,
}, async () => {
  const cluster = await startCluster({ fsync: LONG });
  onTestFinished(() => cluster.remove());
  const engine = await openPostgres(cluster.url);
  const club = await openPayingClub({ database: { engine, url: cluster.url }, env: { CLUB_LOG_LEVEL: 'silent' } });
  club.closers.unshift(() => engine.close());
  club.app.services.mail = { kind: 'smtp', send: async () => undefined };
  const dice = createDice(SEED);
  const world = await fillWorld(club, MEMBERS);
  const servers = await serverPair(club, dice);

  const [proofs, serverErrors] = [[], []];
  const tally = { kills: 0, restarts: 0, acknowledged: 0, refused: 0, unanswered: 0 };
  async function send(member, chance, { as = member, method, path, body, proof }) {
    const headers = { authorization: `Bearer ${as.token}`, 'content-type': 'application/json' };
    const first = chance.between(0, 1);
    // Like the app, it sends the same request again; like a member, it sometimes gives up.
    for (let tries = chance.pick([1, 8, 8]); tries > 0; tries--) {
      const reply = await fetch(`http://127.0.0.1:${servers.ports[(first + tries) % 2]}${path}`, {
        method,
        headers,
        body: JSON.stringify(body),
      })
        .then(async (response) => ({ code: response.status, ...(await response.json()) }))
        .catch(() => ({ code: 503 }));
      if (reply.code === 500) return serverErrors.push(`${method} ${path}`);
      if (reply.code !== 503 && reply.status !== 'pending') {
        tally[reply.code === 200 ? 'acknowledged' : 'refused']++;
        return reply.code === 200 && proofs.push(proof(reply));
      }
      tally.unanswered++;
      await setTimeout(BACK_OFF_MS);
    }
  }

  for (const [day, date] of WEEK.entries()) {
    for (let round = 0; round < ROUNDS_A_DAY; round++) {
      servers.setTime(`${date}T${10 + round}:00`);
      if (round === 0) await must(club.manager.post('/api/announcements', { title: date, body: 'News', push: true }));
      const [victim, restarting] = [dice.between(0, 1), (day + round) % 3 === 2];
      tally[restarting ? 'restarts' : 'kills']++;
      // The fault is set off by a request, so that however fast the machine is, others are under way.
      let [fuse, fault] = [dice.between(MEMBERS + 1, MEMBERS * (STEPS - 1))];
      await Promise.all(
        world.members.map(async (member) => {
          const chance = createDice(dice.between(1, 2e9));
          for (let step = 0; step < STEPS; step++) {
            if (--fuse === 0)
              fault = restarting ? cluster.crash() : servers.kill(victim).then(() => servers.start(victim));
            const request = nextRequest(world, chance, date, member);
            if (request) await send(member, chance, request);
          }
        }),
      );
      await fault;
    }
  }
  await Promise.all([0, 1].map(servers.kill));
  for (const _pass of [1, 2]) {
    club.advance(90);
    await club.catchUp();
  }

  const counted =
    'select (select count(*) from test_gateway_payments) as payments, (select count(*) from notifications) as notices';
  console.log({ seed: SEED, ...tally, ...(await club.rows(counted))[0] });
  const causes = new Set(servers.log.match(/"message":.*"request failed"/g)?.map((line) => line.slice(0, 200)));
  expect(serverErrors, [...causes].join('\n')).toEqual([]);
  expect(tally.acknowledged).toBeGreaterThan(MEMBERS * 7);
  expect(tally.unanswered).toBeGreaterThan(0);
  for (const proof of proofs) expect(await club.rows(proof), proof).not.toEqual([]);
  await expectInvariants(club);
  await expectBooksToAgree(club);
  expect(await club.rows(NOTICE_FAULTS)).toEqual([]);
  expect(await club.rows(`select count(*) from bills where kind = 'dues'`)).toEqual([{ count: MEMBERS }]);
  expect(servers.log).toContain('timed out');
  for (const secret of [...world.members.map(({ token }) => token), 'porridge', '@example.com', 'ExponentPushToken'])
    expect(servers.log.includes(secret), secret).toBe(false);
});
