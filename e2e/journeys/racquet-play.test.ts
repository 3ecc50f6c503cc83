import { fullName } from '@club/domain/format/names';
import { expect, test } from 'vitest';
import { must } from '../../apps/server/test/club';
import { leagueProgram, setLevel } from '../../apps/server/test/play';
import { addCourt, reserve, TOMORROW } from '../../apps/server/test/steps';
import { itemsAt } from '../../apps/server/test/training';
import { fill, follow, press, see, sheetCloses } from '../support/actions';
import { openSite } from '../support/browser';

test('a watched slot is freed, and one tap books it', async () => {
  const { club, visit } = await openSite();
  const [host, watcher] = await club.people(2);
  const squash = await addCourt(club, { name: 'Squash 1' });
  const { id } = await must(reserve(host, squash));
  const phone = await visit(watcher, '/book?what=play');
  await follow(phone, /Find a court/);
  await see(phone, 'Today 8:00 am');
  await press(phone, 'Watch a time');
  await fill(phone, { 'Latest start': '6:30 pm' });
  await press(phone, 'Tell me');
  await see(phone, 'Nothing free yet');
  await follow(phone, 'Home');
  await must(host.delete(`/api/court-reservations/${id}`));
  await club.catchUp();
  await see(phone, 'A court is free');
  await press(phone, 'Open');
  await press(phone, 'Book Squash 1, Tue, Mar 9, 6:00 pm');
  await see(phone, 'Your court is booked.');
  await expect.poll(() => itemsAt(watcher, '/api/court-watches')).toEqual([]);
});

test('a host opens a game and invites a player, who sets a level and fills it', async () => {
  const { club, visit } = await openSite();
  const [host, guest, listed] = await club.people(3);
  await setLevel(listed, 3, true);
  const { id } = await must(reserve(host, await addCourt(club, { name: 'Squash 1' })));
  const hosts = await visit(host, `/reservations/${id}`);
  await press(hosts, /Open the free places/);
  await press(hosts, 'Open the game');
  await follow(hosts, 'Invite from the directory');
  await press(hosts, 'Invite Member N.');
  await see(hosts, 'Invitation sent');
  await press(hosts, 'Back');
  const [guests, latecomers] = [await visit(guest, '/book?what=play'), await visit(listed, '/book?what=play')];
  await see(latecomers, '1 place left');
  await press(guests, /^Join/);
  await press(guests, 'Save level');
  await see(guests, 'You’re playing with Member.');
  await see(hosts, 'Open game: full');
  await see(latecomers, 'None right now.');
});

test('a member enters the draw and wins their wish', async () => {
  const { club, visit } = await openSite();
  await club.settings({ drawOn: true });
  await addCourt(club);
  const phone = await visit(await club.person(), '/book?what=courts&day=2027-03-12');
  await press(phone, 'Enter the prime-time draw');
  await press(phone, /Fri, Mar 12/);
  await press(phone, 'Add a wish');
  await press(phone, '7:00 pm', 'radio');
  await press(phone, 'Save wishes');
  await see(phone, 'Entered');
  club.setTime(`${TOMORROW}T00:00`);
  await club.catchUp();
  await follow(phone, /Drawn 1 of 1.*Won/);
  await see(phone, '7:00 – 8:00 pm');
});

test('a five-player league is played to its final table', async () => {
  const { club, visit } = await openSite();
  const players = await Promise.all(
    ['Ana', 'Ben', 'Cal', 'Dee', 'Eli'].map((firstName) => club.person('member', { firstName, lastName: 'X' })),
  );
  const { id, courts } = await leagueProgram(club, players);
  const office = await visit(club.manager, `/programs/${id}`, { size: 'desktop' });
  await press(office, 'Draw up the fixtures');
  for (const { name } of courts) await press(office, name, 'checkbox');
  await press(office, 'Preview the fixtures');
  await see(office, '5 rounds, the last on Sat, Apr 17');
  await press(office, 'Publish the fixtures');
  await follow(office, 'Standings and fixtures');
  club.setTime('2027-04-18T09:00');
  const phones = new Map();
  for (const player of players) phones.set(fullName(player), await visit(player, '/api/health'));
  async function enterScore(page, winner, loser) {
    await fill(page, {
      [`Game 1: ${winner}`]: '11',
      [`Game 1: ${loser}`]: '7',
      [`Game 2: ${winner}`]: '12',
      [`Game 2: ${loser}`]: '10',
    });
    await press(page, 'Save score');
    await sheetCloses(page);
  }
  const matches = (await must(players[0].get(`/api/leagues/${id}`))).matches.filter(({ away }) => away);
  for (const [index, match] of matches.entries()) {
    const [winner, loser] = [match.home, match.away].sort();
    const [winners, losers] = [phones.get(winner), phones.get(loser)];
    await Promise.all([winners, losers].map((page) => page.goto(`/matches/${match.id}`)));
    await press(winners, 'Enter the score');
    await enterScore(winners, winner, loser);
    await press(losers, index === 0 ? 'Dispute it' : 'Confirm the score');
    if (index === 0) {
      await follow(office, /Disputed/);
      await press(office, 'Settle this match');
      await press(office, `Walkover to ${winner}`);
      await press(office, 'Standings and fixtures');
    } else await see(losers, `${winner} won`);
  }
  await see(office, 'Final table');
  await expect
    .poll(async () =>
      (await office.getByRole('row').allInnerTexts()).slice(1).map((row) => row.split(/\s+/).slice(1, 6).join(' ')),
    )
    .toEqual(['Ana X 4 4 0', 'Ben X 4 3 1', 'Cal X 4 2 2', 'Dee X 4 1 3', 'Eli X 4 0 4']);
});
