import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readDecimal } from '../format/numbers';
import { goalFraction, withHeldLogs } from './progress';
import { describeSet } from './rules';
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

test('a device’s own logs replace the totals of the days that it holds, and no others', () => {
  const days = ['2027-03-06', '2027-03-07', '2027-03-08'].map((date) => ({ date, calories: 900, workouts: 1 }));
  const items = [300, 75].map((calories) => ({ date: '2027-03-08', calories }));
  expect(withHeldLogs(days, { nutrition: { since: '2027-03-07', items } })).toMatchObject(
    [900, null, 375].map((calories) => ({ calories, workouts: 1 })),
  );
});

test('a distance is in miles beside pounds, and in kilometres beside kilograms', () => {
  expect(UNITS.map((unit) => describeSet({ distanceKm: 5, seconds: 1500 }, unit))).toEqual([
    '3.11 mi in 25:00',
    '5 km in 25:00',
  ]);
});
