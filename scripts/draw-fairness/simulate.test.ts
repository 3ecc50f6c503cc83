import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { fairnessTable } from './simulate';

test('in the draw being quick gains nothing and wins are spread evenly, and the docs show these very figures', () => {
  const table = fairnessTable();
  const figures = table.slice(table.indexOf('This draw')).match(/[\d.]+/g) ?? [];
  const [quickest = NaN, slowest = NaN, fewest = NaN, most = NaN] = figures.map(Number);
  expect(Math.abs(quickest - slowest)).toBeLessThan(0.5);
  expect(most - fewest).toBeLessThanOrEqual(3);
  const docs = readFileSync(new URL('../../docs/racquet-play.md', import.meta.url), 'utf8');
  expect(docs.replace(/ +/g, ' ').replace(/-{3,}/g, '---')).toContain(table);
});
