import { expect, test } from 'vitest';
import { planSeason, roundRobin } from './round-robin';
import { judgeScore } from './scoring';
import { standingsOf } from './standings';

const parts = (text) =>
  text.split(' ').map((part) => ({ home: Number(part.split('-')[0]), away: Number(part.split('-')[1]) }));

const teams = ['a', 'b', 'c', 'd'].map((id) => ({ id, name: id }));
const match = (homeId, awayId, winner, text?) => ({ homeId, awayId, winner, score: text ? parts(text) : [] });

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

test('eight players on two courts never share a court and turn, and take the late turn about as often as each other', () => {
  const players = [...Array(8).keys()];
  const season = planSeason(players, ['A', 'B'], '2027-03-09', ['2027-03-16']);
  expect(new Set(season.map(({ date, court, turn }) => [date, court, turn].join())).size).toBe(28);
  expect([season[4].date, season.at(-1).date]).toEqual(['2027-03-23', '2027-04-27']);
  const lateNights = players.map(
    (player) => season.filter(({ home, away, turn }) => turn === 1 && [home, away].includes(player)).length,
  );
  expect(Math.max(...lateNights)).toBe(4);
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
  const table = standingsOf('squash', teams, [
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

test('three who beat each other in turn are parted by sets, then by games, with a match tie-break as one game', () => {
  const order = (third) =>
    standingsOf('tennis', teams.slice(0, 3), [
      match('a', 'b', 'home', '6-4 4-6 10-0'),
      match('b', 'c', 'home', '6-0 4-6 10-8'),
      match('c', 'a', 'home', third),
    ]).map(({ id, setDifference, pointDifference }) => `${id} ${setDifference} ${pointDifference}`);
  expect(order('7-6 7-6')).toEqual(['c 1 -3', 'b 0 4', 'a -1 -1']);
  expect(order('7-6 6-7 7-6')).toEqual(['b 0 4', 'a 0 0', 'c 0 -4']);
});
