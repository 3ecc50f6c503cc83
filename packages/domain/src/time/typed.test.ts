import { expect, test } from 'vitest';
import { orderOf, readDate } from './typed-date';
import { readTime } from './typed-time';

test.each([
  '2021-03-25',
  '2021/3/25',
  '20210325',
  '3/25/21',
  '03-25-2021 14:30',
  '25 Mar 2021',
  '25-MAR-21',
  'March 25th, 2021',
  'Thu, Mar 25, 2021',
  '44280',
  '2021-03-25T00:00:00Z',
])('%s is 25 March 2021', (text) => {
  expect(readDate(text, 'month-first', 2027)).toBe('2021-03-25');
});

test.each(['2022-02-30', '13/13/2020', 'March 2021', 'soon', '0021-03-25'])('%s is no date', (text) => {
  expect(readDate(text, 'month-first', 2027)).toBeUndefined();
});

test('a two-digit year is never after the latest', () => {
  expect(['1/2/27', '1/2/28'].map((text) => readDate(text, 'day-first', 2027))).toEqual(['2027-02-01', '1928-02-01']);
});

test('a column’s order is known only when a value proves it and none contradicts it', () => {
  expect(
    [['03/04/2022', '25/04/2022'], ['03/04/2022'], ['25/04/2022', '04/25/2022'], ['04/04/2022']].map(orderOf),
  ).toEqual(['day-first', 'unclear', 'unclear', 'month-first']);
});

test('times are read as people type them', () => {
  expect(['6:30 PM', '6pm', '12:00 pm', '12 a.m.', '1830', '630', '24:00', '13pm', '6:75'].map(readTime)).toEqual([
    '18:30',
    '18:00',
    '12:00',
    '00:00',
    '18:30',
    '06:30',
    '24:00',
    undefined,
    undefined,
  ]);
});
