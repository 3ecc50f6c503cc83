import { expect, test } from 'vitest';
import { errorOf, must, openClub, PASSWORD } from '../../../test/club';
import { expectInvariants } from '../../../test/invariants';
import { addProgram, buy, GOOD_CARD, openPayingClub, payer } from '../../../test/money';
import { addClass, addCourt, classFor, noticesOf, registerAll, reserve, TOMORROW } from '../../../test/steps';
import { log, say, TODAY } from '../../../test/training';

test('deleting a member frees their court and class, leaves no trace of them, and keeps the ledger’s totals', async () => {
  const club = await openPayingClub();
  const [trainer, waiting] = [await club.person('trainer'), await club.person()];
  const member = await payer(club, GOOD_CARD, {
    firstName: 'Zebedee',
    email: 'zebedee@example.com',
    emergencyContact: 'Zebedee’s aunt',
    trainerId: trainer.id,
  });
  const [session, court] = [await addClass(club, { capacity: 1 }), await addCourt(club)];
  await must(buy(member, await addProgram(club, { refundUntil: `${TODAY}T00:00` })));
  await registerAll([member, waiting], session);
  await must(reserve(member, court, `${TOMORROW}T10:00`));
  await log(member, 'nutrition', { name: 'Zebedee’s soup', calories: 1 });
  await say(member, member, 'Zebedee here');
  const download = await must(member.get((await must(member.get('/api/me/data'))).url));
  expect(download).toMatchObject({
    nutrition_logs: [{ calories: 1 }],
    messages: [{ body: 'Zebedee here' }],
    transactions: [{ amount_cents: 12_000 }],
    members: [{ first_name: 'Zebedee' }],
  });
  expect(JSON.stringify(download)).not.toMatch(/argon2|_hash/);
  const ledger = () => club.rows('select sum(amount_cents), count(*) from transactions');
  const before = await ledger();

  expect(await errorOf(member.post('/api/me/deletion', { current: 'wrong' }))).toBe('invalid_input');
  await must(member.post('/api/me/deletion', { current: PASSWORD }));
  expect([
    await ledger(),
    (await classFor(waiting, session)).mine.status,
    (await member.get('/api/me')).status,
  ]).toEqual([before, 'booked', 401]);
  await must(reserve(waiting, court, `${TOMORROW}T10:00`));
  for (const { tablename } of await club.rows(`select tablename from pg_tables where schemaname = 'public'`))
    expect(await club.rows(`select t::text from ${tablename} t where t::text ilike '%zebedee%'`), tablename).toEqual(
      [],
    );
  expect((await noticesOf(club.manager))[0].title).toBe('A member deleted their account');
  await expectInvariants(club);
});

test('the last manager cannot delete their account', async () => {
  expect(await errorOf((await openClub()).manager.post('/api/me/deletion', { current: PASSWORD }))).toBe(
    'last_manager',
  );
});
