import fc from 'fast-check';
import { expect, test } from 'vitest';
import { atClubTime, clubIso, releaseOf, toInstant } from './zone';

const chicago = 'America/Chicago';

test('wall time is kept across the change to daylight saving', () => {
  const sundays = ['2027-03-07', '2027-03-14', '2027-03-21'].map((date) => atClubTime(date, '15:00', chicago));
  expect(sundays.map((at) => at.toISOString().slice(11, 16))).toEqual(['21:00', '20:00', '20:00']);
  expect(sundays.map((at) => clubIso(at, chicago).slice(11))).toEqual([
    '15:00:00-06:00',
    '15:00:00-05:00',
    '15:00:00-05:00',
  ]);
});

test('24:00 is the next midnight', () => {
  expect(atClubTime('2027-11-07', '24:00', chicago)).toEqual(new Date('2027-11-08T06:00Z'));
});

test('an instant without an offset is club time', () => {
  expect(toInstant('2027-11-08T09:00', chicago)).toEqual(new Date('2027-11-08T15:00Z'));
  expect(toInstant('2027-11-08T09:00:00+09:00', chicago)).toEqual(new Date('2027-11-08T00:00Z'));
});

test('a day is released calendar days ahead, whatever their length', () => {
  expect(clubIso(releaseOf('2027-03-16', 3, '07:00', chicago), chicago)).toBe('2027-03-13T07:00:00-06:00');
});

test('club time names the same instant in any zone', () => {
  const instants = fc.date({ min: new Date('2000-01-01'), max: new Date('2060-01-01'), noInvalidDate: true });
  const zones = fc.constantFrom(chicago, 'UTC', 'Asia/Kathmandu', 'Australia/Lord_Howe', 'America/St_Johns');
  fc.assert(
    fc.property(instants, zones, (at, zone) => void expect(new Date(clubIso(at, zone))).toEqual(at)),
    { seed: 1 },
  );
});
