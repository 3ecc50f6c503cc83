import { fullName } from '@club/domain/format/names';
import { expect, test } from 'vitest';
import { must } from '../../apps/server/test/club';
import { leagueProgram } from '../../apps/server/test/play';
import { closeCourts } from '../../apps/server/test/steps';
import { fill, follow, press, see, sheetCloses } from '../support/actions';
import { accessibilityViolations, openSite } from '../support/browser';

async function openDrawUpForm(firstNames) {
  const { club, visit } = await openSite();
  const players = await Promise.all(firstNames.map((firstName) => club.person('member', { firstName, lastName: 'X' })));
  const { id, courts } = await leagueProgram(club, players);
  const office = await visit(club.manager, `/programs/${id}`, { size: 'desktop' });
  await press(office, 'Draw up the fixtures');
  await press(office, 'Squash', 'radio');
  for (const { name } of courts) await press(office, name, 'checkbox');
  const matches = async () => (await must(club.manager.get(`/api/leagues/${id}`))).matches.filter(({ away }) => away);
  return { club, visit, players, courts, office, matches };
}

async function enterScore(page, winner, loser, last = '12') {
  await fill(page, {
    [`Game 1: ${winner}`]: '11',
    [`Game 1: ${loser}`]: '7',
    [`Game 2: ${winner}`]: last,
    [`Game 2: ${loser}`]: '10',
  });
  await press(page, 'Save score');
}

const tableOn = (page) =>
  expect.poll(async () =>
    (await page.getByRole('row').allInnerTexts()).slice(1).map((row) => row.replace(/\s+/g, ' ')),
  );

test('a five-player league is played to its final table', async () => {
  const { club, visit, players, office, matches } = await openDrawUpForm(['Ana', 'Ben', 'Cal', 'Dee', 'Eli']);
  await press(office, 'Preview the fixtures');
  await see(office, '5 rounds, the last on Sat, Apr 17');
  await press(office, 'Publish the fixtures');
  await follow(office, 'Standings and fixtures');
  await see(office, 'Has a bye');
  club.setTime('2027-04-18T09:00');
  const phones = new Map();
  for (const player of players) phones.set(fullName(player), await visit(player, '/api/health'));
  for (const [index, match] of (await matches()).entries()) {
    const [winner, loser] = [match.home, match.away].sort();
    const [winners, losers] = [phones.get(winner), phones.get(loser)];
    await Promise.all([winners, losers].map((page) => page.goto(`/matches/${match.id}`)));
    await press(winners, 'Enter the score');
    if (index === 1) {
      await enterScore(winners, winner, loser, '11');
      await see(winners, 'is not a finished game');
    }
    await enterScore(winners, winner, loser);
    await press(losers, index === 0 ? 'Dispute it' : 'Confirm the score');
    if (index === 0) {
      await press(losers, 'Dispute');
      await follow(office, /Disputed/);
      await press(office, 'Settle this match');
      expect(await accessibilityViolations(office)).toEqual([]);
      await press(office, 'Save score');
      await follow(office, 'Standings and fixtures');
    }
    await see(losers, `${winner} won`);
  }
  await see(office, 'Final table');
  await tableOn(office).toEqual([
    '1 Ana X 4 4 0 +8',
    '2 Ben X 4 3 1 +4',
    '3 Cal X 4 2 2 0',
    '4 Dee X 4 1 3 −4',
    '5 Eli X 4 0 4 −8',
  ]);
});

test('in a league of pairs, staff reschedule a rained-off match, give a walkover and withdraw a pair', async () => {
  const names = ['Ana', 'Ben', 'Cal', 'Dee', 'Eli', 'Fay'];
  const { club, courts, office, matches } = await openDrawUpForm(names);
  await press(office, 'Fixed pairs', 'switch');
  for (const name of names) await press(office, `${name} X`, 'checkbox');
  await press(office, 'Preview the fixtures');
  await press(office, 'Publish the fixtures');
  await follow(office, 'Standings and fixtures');
  await press(office, 'Next round');
  await see(office, 'Round 2 of 3');
  const { startsAt, endsAt } = (await matches()).find(({ home, away }) => !(home + away).includes('Eli'));
  await must(closeCourts(club, courts, startsAt, endsAt));
  await follow(office, /Postponed/);
  await press(office, 'Reschedule');
  await press(office, courts[1].name, 'radio');
  await press(office, 'Move and tell the players');
  await see(office, 'That court is not free then.');
  await fill(office, { 'Starts: time': '9 am' });
  await press(office, 'Move and tell the players');
  await see(office, '9:00 – 10:00 am');
  await press(office, 'Settle this match');
  await press(office, 'Neither came');
  await see(office, 'Double walkover');
  await sheetCloses(office);
  await press(office, 'Settle this match');
  await press(office, 'Walkover to Ana X and Ben X');
  await follow(office, 'Standings and fixtures');
  await press(office, 'Withdraw someone');
  await press(office, 'Eli X and Fay X');
  await press(office, 'Withdraw');
  await see(office, 'Final table');
  await tableOn(office).toEqual([
    '1 Ana X and Ben X 2 2 0 0',
    '2 Cal X and Dee X 2 1 1 0',
    '3 Eli X and Fay X (withdrew) 2 0 2 0',
  ]);
});
