import { expect, test } from 'vitest';
import { must } from '../../apps/server/test/club';
import { setLevel } from '../../apps/server/test/play';
import { addCourt, reserve, TOMORROW } from '../../apps/server/test/steps';
import { itemsAt } from '../../apps/server/test/training';
import { fill, follow, press, see, seeNoMore, sheetCloses } from '../support/actions';
import { accessibilityViolations, openSite } from '../support/browser';

test('a watched slot is freed, and one tap books it', async () => {
  const { club, visit } = await openSite();
  const [host, watcher] = await club.people(2);
  const { id } = await must(reserve(host, await addCourt(club, { name: 'Squash 1' })));
  const phone = await visit(watcher, `/book?what=courts&day=${TOMORROW}`);
  await press(phone, /^Taken: Squash 1, 6:00 pm/);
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

test('a member drops a watch, and books the next free evening court', async () => {
  const { club, visit } = await openSite();
  await addCourt(club, { name: 'Squash 1' });
  const phone = await visit(await club.person(), '/book?what=courts');
  await press(phone, 'Next free court');
  await see(phone, 'Today 8:00 am');
  await press(phone, 'Watch a time');
  await fill(phone, { 'Latest start': '5 pm' });
  await press(phone, 'Tell me');
  await see(phone, 'Choose a later time');
  await fill(phone, { 'Latest start': '7 pm' });
  await press(phone, 'Tell me');
  await see(phone, 'Squash 1 is free at 6:00 pm');
  await press(phone, /^Stop watching/);
  await seeNoMore(phone, 'is free at');
  await press(phone, 'Evening', 'radio');
  await press(phone, '90 min', 'radio');
  await press(phone, 'Book Squash 1, Mon, Mar 8, 5:00 pm');
  await see(phone, 'Today, 5:00 – 6:30 pm');
});

test('a host opens a game and invites a player, but another sets a level and fills it', async () => {
  const { club, visit } = await openSite();
  const [host, guest, listed] = await club.people(3);
  await setLevel(listed, 3, true);
  const { id } = await must(reserve(host, await addCourt(club, { name: 'Squash 1' })));
  const hosts = await visit(host, `/reservations/${id}`);
  await press(hosts, /Open the free places/);
  await press(hosts, 'Open the game');
  await follow(hosts, 'Invite from the directory');
  await press(hosts, 'Expert', 'radio');
  await see(hosts, 'Nobody else is listed');
  await press(hosts, 'Intermediate', 'radio');
  await press(hosts, 'Invite Member N.');
  await see(hosts, 'Invited');
  await press(hosts, 'Back');
  const [guests, latecomers] = [await visit(guest, '/book?what=play'), await visit(listed, '/inbox')];
  await latecomers.getByRole('main').getByText('invites you to play squash').first().click();
  await see(latecomers, '1 place left');
  await press(guests, /^Join/);
  await press(guests, 'Save level');
  await see(guests, 'You’re playing with Member.');
  await see(latecomers, 'The game that you were invited to is full');
  await press(hosts, /Open game: full/);
  await press(hosts, 'Close it to newcomers');
  await see(hosts, 'Open the free places');
});

test('a member ranks wishes for the draw and wins the first, and staff see its record', async () => {
  const { club, visit } = await openSite();
  await club.settings({ drawOn: true });
  await addCourt(club);
  const phone = await visit(await club.person(), '/book?what=courts&day=2027-03-12');
  await press(phone, 'Enter the prime-time draw');
  for (const day of [/^Mon, Mar 15/, /^Fri, Mar 12/]) {
    await press(phone, day);
    await seeNoMore(phone, 'Tennis');
    for (const time of ['6:00 pm', '7:00 pm']) await press(phone, time, 'checkbox');
    await press(phone, 'Move up: Squash 7:00 pm');
    await press(phone, 'Save wishes');
    await sheetCloses(phone);
  }
  await press(phone, /^Mon, Mar 15.*Entered/);
  await press(phone, 'Remove: Squash 7:00 pm');
  await see(phone, '1. Squash 6:00 pm');
  expect(await accessibilityViolations(phone)).toEqual([]);
  await press(phone, 'Leave this draw');
  await phone.getByRole('button', { name: /^Mon, Mar 15.*Open/ }).waitFor();
  club.setTime(`${TOMORROW}T00:00`);
  await club.catchUp();
  await follow(phone, /Drawn 1 of 1.*Won/);
  await see(phone, '7:00 – 8:00 pm');
  const office = await visit(club.manager, '/draw', { size: 'desktop' });
  await press(office, /1 of 1 entrant got a court/);
  await see(office, 'Squash 7:00 pm, 6:00 pm');
});
