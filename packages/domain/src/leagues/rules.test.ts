import { expect, test } from 'vitest';
import { roundRobin } from './round-robin';
import { judgeScore } from './scoring';
import { standingsOf } from './standings';

const parts = (text) =>
  text.split(' ').map((part) => ({ home: Number(part.split('-')[0]), away: Number(part.split('-')[1]) }));

test('in a round robin of any size everyone meets everyone once, and plays at most once a round', () => {
  for (let size = 2; size <= 21; size++) {
    const rounds = roundRobin([...Array(size).keys()]);
    for (const round of rounds)
      expect(
        round
          .flat()
          .filter((team) => team !== null)
          .sort((a, b) => a - b),
      ).toEqual([...Array(size).keys()]);
    const meetings = rounds
      .flat()
      .filter(([, away]) => away !== null)
      .map((pair) => pair.sort().join());
    expect([meetings.length, new Set(meetings).size]).toEqual(Array(2).fill((size * (size - 1)) / 2));
  }
});

test.each([
  ['tennis', '6-4 6-7 10-8', 'home'],
  ['tennis', '6-5 6-0', undefined],
  ['tennis', '10-8 6-0', undefined],
  ['tennis', '6-0', undefined],
  ['tennis', '6-0 6-0 6-0', undefined],
  ['squash', '9-11 14-16', 'away'],
  ['squash', '11-10 11-0', undefined],
  ['pickleball', '13-9 11-0', undefined],
  ['racquetball', '15-14 3-15 11-10', 'home'],
  ['handball', '21-20 0-21 21-3', undefined],
])('%s %s is won by %s', (sport, text, winner) => {
  expect(judgeScore({ sport, bestOf: 3 }, parts(text)).winner).toBe(winner);
});

test('a tie goes to head-to-head before difference, and a double walkover counts for nobody', () => {
  const teams = ['a', 'b', 'c', 'd'].map((id) => ({ id, name: id, withdrawn: false }));
  const match = (homeId, awayId, winner, text?) => ({ homeId, awayId, winner, score: text ? parts(text) : [] });
  const table = standingsOf(teams, [
    match('b', 'a', 'home', '12-10'),
    match('a', 'c', 'home', '11-0'),
    match('c', 'd', null),
    match('d', null, null),
  ]);
  expect(table.map(({ id, played, won, lost }) => `${id} ${played} ${won} ${lost}`)).toEqual([
    'b 1 1 0',
    'a 2 1 1',
    'd 0 0 0',
    'c 1 0 1',
  ]);
});
