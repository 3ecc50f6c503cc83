import { expect, test } from 'vitest';
import { must } from '../../apps/server/test/club';
import { fixture } from '../../apps/server/test/steps';
import { log, logsOf } from '../../apps/server/test/training';
import { follow, logMeal, press, see, seeNoMore, signInThroughScreen } from '../support/actions';
import { openSite } from '../support/browser';

const MEALS = '/progress?view=meals';
const namesOf = async (who) => (await logsOf(who, 'nutrition')).map(({ name }) => name).sort();

test('two tabs share one queue, and each entry is sent once', async () => {
  const { club, visit } = await openSite();
  const member = await club.person();
  const first = await visit(member, MEALS);
  const second = await first.context().newPage();
  await second.goto(MEALS);
  for (const tab of [first, second]) await see(tab, 'No meals yet');
  const sent = [];
  await first.context().setOffline(true);
  await logMeal(first, 'Soup');
  await logMeal(second, 'Salad');
  await see(first, 'Salad');
  first.context().on('response', (response) => response.request().method() === 'PUT' && sent.push(response.url()));
  await first.context().setOffline(false);
  for (const tab of [first, second]) await seeNoMore(tab, 'Pending');
  expect([await namesOf(member), sent.length]).toEqual([['Salad', 'Soup'], 2]);
});

test('three queued logs outlive an expired sign-in, never reach another member, and sync when their owner returns', async () => {
  const { club, visit } = await openSite();
  const [member, other] = await club.people(2);
  const phone = await visit(member, MEALS);
  await see(phone, 'No meals yet');
  await follow(phone, 'Account');
  await see(phone, 'Sign out');
  await follow(phone, 'Progress');
  await phone.context().setOffline(true);
  await press(phone, 'Meals', 'tab');
  for (const name of ['A', 'B', 'C']) await logMeal(phone, name);
  await follow(phone, 'Account');
  await press(phone, 'Sign out');
  await see(phone, '3 log entries on this device did not reach the club');
  await press(phone, 'Go back');
  await must(member.delete('/api/sessions/current'));
  await phone.context().setOffline(false);
  await signInThroughScreen(phone, other.email);
  await follow(phone, 'Account');
  await phone.goto(MEALS);
  await see(phone, 'No meals yet');
  await follow(phone, 'Account');
  await press(phone, 'Sign out');
  await signInThroughScreen(phone, member.email);
  await expect
    .poll(() => club.rows('select member_id from nutrition_logs'))
    .toEqual(Array(3).fill({ memberId: member.id }));
});

test('a refused entry waits with Edit and Discard, and does not hold up the rest', async () => {
  const { club, visit } = await openSite();
  const member = await club.person();
  const phone = await visit(member, MEALS);
  await phone.route(
    '**/nutrition-logs/*',
    (route) => route.fulfill({ status: 409, json: { error: 'too_many_logs', message: 'That day is full.' } }),
    { times: 1 },
  );
  await logMeal(phone, 'Soup');
  await logMeal(phone, 'Salad');
  await see(phone, 'That day is full.');
  await expect.poll(() => namesOf(member)).toEqual(['Salad']);
  await press(phone, 'Discard');
  await seeNoMore(phone, 'Soup');
});

test('a queue stored in format 1 is sent whole', async () => {
  const { club, visit } = await openSite();
  const member = await club.person();
  const entries = Object.values(JSON.parse(fixture('log-queue-1.json')));
  await log(member, 'weight', { weightKg: 99 }, entries.find(({ body }) => !body).id);
  const phone = await visit(member, '/api/health');
  for (const entry of entries)
    await phone.evaluate(
      ([key, json]) => localStorage.setItem(key, json),
      [`account ${member.id} log-queue-1 ${entry.id}`, JSON.stringify(entry)],
    );
  await phone.goto('/');
  for (const { kind, id, body } of entries.filter((entry) => entry.body))
    await expect.poll(() => logsOf(member, kind)).toMatchObject([{ ...body, id }]);
});
