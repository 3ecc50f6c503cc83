import { expect, test } from 'vitest';
import { batched } from './batch';
import { forbidden } from './errors';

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
