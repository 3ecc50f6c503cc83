import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readDecimal } from '../format/numbers';
import { goalFraction } from './rules';
import { fromKg, toKg, UNITS } from './units';

test('any weight typed with up to three decimals reads back as typed', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 2_000_000 }), fc.constantFrom(...UNITS), (thousandths, unit) => {
      expect(fromKg(toKg(thousandths / 1000, unit), unit)).toBe(thousandths / 1000);
    }),
    { seed: 1 },
  );
});

test('a decimal may be typed with a point or a comma, but 1,000 is not guessed at', () => {
  expect(['30.5', '30,5', '.5', '1,000', '3 0', ''].map(readDecimal)).toEqual([
    30.5,
    30.5,
    0.5,
    undefined,
    undefined,
    undefined,
  ]);
});

test('a goal shows true progress for loss and for gain', () => {
  expect([
    goalFraction({ start: 90, target: 80 }, 85),
    goalFraction({ start: 60, target: 70 }, 62),
    goalFraction({ start: 90, target: 80 }, 95),
  ]).toEqual([0.5, 0.2, 0]);
});
