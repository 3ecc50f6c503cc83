import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { batched } from './batch';
import { forbidden } from './errors';
import { RUSH_SIZE } from './rush';

test('requests that arrive together are one batch, and a bad one fails alone', async () => {
  const batches = [];
  const double = batched(async (_app, numbers) => {
    batches.push(numbers);
    if (numbers.includes(13)) throw new Error('unlucky');
    return numbers.map((n) => (n < 0 ? forbidden() : n * 2));
  });
  const app = {};
  const outcomes = await Promise.allSettled([1, 13, -1, 2].map((n) => double(app, n)));
  expect(outcomes.map((outcome) => outcome.value ?? outcome.reason.code ?? outcome.reason.message)).toEqual([
    2,
    'unlucky',
    'forbidden',
    4,
  ]);
  expect(batches[0]).toEqual([1, 13, -1, 2]);
});

test('past the length of its queue it sheds requests, and then recovers', async () => {
  const echo = batched(async (_app, requests) => requests);
  const app = {};
  const outcomes = await Promise.allSettled(Array.from({ length: 10_005 }, (_, n) => echo(app, n)));
  expect(outcomes.filter(({ reason }) => reason?.status === 503)).toHaveLength(5);
  expect(await echo(app, 'again')).toBe('again');
});

test('a second batch runs beside the first only in a rush, and never a third', async () => {
  const [batches, app] = [[], {}];
  const slow = batched((_app, requests) => new Promise((done) => batches.push(() => done(requests))), 2);
  const answers = [];
  const running = async (more) => {
    for (let count = 0; count < more; count++) answers.push(slow(app, answers.length));
    await setImmediate();
    return batches.length;
  };
  expect([await running(1), await running(1), await running(RUSH_SIZE), await running(RUSH_SIZE)]).toEqual([
    1, 1, 2, 2,
  ]);
  await running(1);
  while (await running(0)) batches.shift()();
  expect(await Promise.all(answers)).toEqual([...answers.keys()]);
});
