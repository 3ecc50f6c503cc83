import { expect, test } from 'vitest';
import { formatTime, formatTimeRange, formatWhen } from './time';

test('noon, midnight and evening read as people say them', () => {
  expect(['12:00', '00:00', '24:00', '2027-03-14T18:30:00-05:00'].map(formatTime)).toEqual([
    '12:00 pm',
    '12:00 am',
    '12:00 am',
    '6:30 pm',
  ]);
  expect(formatTimeRange('11:30', '12:30')).toBe('11:30 am – 12:30 pm');
  expect(formatTimeRange('18:00', '19:00')).toBe('6:00 – 7:00 pm');
});

test('a day is named from the club’s date, not from UTC’s', () => {
  const lateEvening = '2027-03-14T23:30:00-05:00';
  expect(formatWhen(lateEvening, '2027-03-14')).toBe('Today 11:30 pm');
  expect(formatWhen(lateEvening)).toBe('Sun, Mar 14, 11:30 pm');
  expect(formatWhen(lateEvening, '2028-01-01')).toBe('Sun, Mar 14, 2027, 11:30 pm');
});
