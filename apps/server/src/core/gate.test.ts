import { expect, onTestFinished, test, vi } from 'vitest';
import { createGate } from './gate';

test('work that has waited eight seconds is refused and never begun, and its place is not lost', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => vi.useRealTimers());
  const gate = createGate(1);
  const slow = gate(() => new Promise((resolve) => setTimeout(resolve, 9000)));
  const work = vi.fn(async () => 'done');
  const refused = gate(work).catch(({ code }) => code);
  await vi.advanceTimersByTimeAsync(9000);
  await slow;
  expect([await refused, work.mock.calls.length]).toEqual(['overloaded', 0]);
  expect(await gate(work)).toBe('done');
});
