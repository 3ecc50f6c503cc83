import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readCents } from '../format/money';
import { statusOf } from './cell-values';

test('any amount reads back to the cent from American and German spreadsheets', () => {
  const written = (cents, locale) => (cents / 100).toLocaleString(locale, { style: 'currency', currency: 'USD' });
  fc.assert(
    fc.property(
      fc.integer({ min: -99_999_999, max: 99_999_999 }),
      fc.constantFrom('en-US', 'de-DE'),
      (cents, locale) => void expect(readCents(written(cents, locale))).toBe(cents),
    ),
    { seed: 1 },
  );
});

test('brackets are a credit, and words or another currency are no amount', () => {
  expect(['(12.5)', '1,204', 'lots', '€5'].map(readCents)).toEqual([-1250, 120_400, undefined, undefined]);
});

test('an unknown status word never becomes active', () => {
  expect(['Currently Active', 'on-hold', 'Terminated', 'Not active', 'Maybe', ''].map(statusOf)).toEqual([
    'active',
    'frozen',
    'expired',
    null,
    null,
    null,
  ]);
});
