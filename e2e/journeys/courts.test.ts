import { readFileSync } from 'node:fs';
import { fullName } from '@club/domain/format/names';
import { expect, test } from 'vitest';
import { must } from '../../apps/server/test/club';
import { addCourt, bookingsOf, reserve, TOMORROW } from '../../apps/server/test/steps';
import { fill, follow, press, see, seeNoMore, sheetCloses } from '../support/actions';
import { openSite } from '../support/browser';

const freeSlots = async (page) => {
  await page
    .getByRole('button', { name: /^Squash 1 at/ })
    .first()
    .waitFor();
  return page.getByRole('main').ariaSnapshot();
};

test('a phone set to Tokyo shows the same grid, and sees a court go without reloading', async () => {
  const { club, visit } = await openSite({ now: '2027-03-08T17:00' });
  const [court, [member, other]] = [await addCourt(club, { name: 'Squash 1' }), await club.people(2)];
  const atClub = await visit(member, '/book?what=courts');
  const inTokyo = await visit(other, '/book?what=courts', { timezoneId: 'Asia/Tokyo' });
  expect(await freeSlots(inTokyo)).toBe(await freeSlots(atClub));

  await press(atClub, `${court.name} at 6:00 pm`);
  await press(atClub, '90 min', 'radio');
  await press(atClub, 'Confirm');
  await see(inTokyo, 'Taken');
  expect(await inTokyo.getByRole('button', { name: 'Squash 1 at 7:00 pm' }).count()).toBe(0);

  const download = atClub.waitForEvent('download');
  await press(atClub, 'Add to calendar');
  expect(readFileSync(await (await download).path(), 'utf8')).toContain('DTEND:20270309T013000Z');
  await press(atClub, 'Cancel reservation');
  await see(atClub, 'marked as a late cancellation');
  await press(atClub, 'Cancel reservation');
  await seeNoMore(inTokyo, 'Taken');
});

test('a host swaps in a recent partner, who then drops out', async () => {
  const { club, visit } = await openSite();
  const [court, [host, first, regular]] = [await addCourt(club), await club.people(3)];
  await must(reserve(host, court, `${TOMORROW}T10:00`, { guests: [regular] }));
  const { id } = await must(reserve(host, court, undefined, { guests: [first] }));
  const phone = await visit(host, `/reservations/${id}`);
  await press(phone, 'Change guests');
  await press(phone, `Remove ${fullName(first)}`);
  await press(phone, `+ ${fullName(regular)}`, 'checkbox');
  await press(phone, 'Save guests');
  await sheetCloses(phone);

  const guestPhone = await visit(regular, `/reservations/${id}`);
  await press(guestPhone, 'Drop out');
  await see(guestPhone, 'will be told');
  await press(guestPhone, 'Drop out');
  await see(phone, `${fullName(regular)} dropped out`);
});

test('a rainy evening: staff book with an override, move a game, close the court and freeze a member', async () => {
  const { club, visit } = await openSite();
  const [court, [member, guest]] = [await addCourt(club, { name: 'Tennis 1' }), await club.people(2)];
  for (const startsAt of ['2027-03-08T18:00', `${TOMORROW}T10:00`])
    await must(reserve(member, court, startsAt, { guests: [guest] }));
  const office = await visit(club.manager, '/manage/court-sheet', { size: 'desktop' });
  await press(office, 'Tennis 1 at 10:00 am');
  await fill(office, { 'Host’s name or number': member.memberNumber });
  await press(office, new RegExp(fullName(member)));
  await press(office, 'Confirm');
  await fill(office, { Reason: 'Club final' });
  await press(office, 'Override');
  await follow(office, `${fullName(member)}, Tennis 1 at 10:00 am`);
  await press(office, 'Move');
  await fill(office, { 'Starts: time': '8 pm' });
  await press(office, 'Move and tell the players');
  await see(office, 'Today, 8:00 – 9:00 pm');

  await follow(office, 'Closures');
  await press(office, 'Add closure');
  await fill(office, { Reason: 'Rain' });
  await press(office, 'Tennis 1', 'checkbox');
  await press(office, 'See what it cancels');
  await see(office, 'This cancels 2 reservations and notifies 2 members.');
  await press(office, 'Confirm closure');
  await see(office, 'Tennis 1 · Today, 5:00 – 10:00 pm');

  await office.goto(`/manage/members/${member.id}`);
  await see(office, 'Reason: Club final');
  await press(office, 'Change status');
  await press(office, 'Frozen', 'radio');
  await press(office, 'Save status');
  await see(office, 'This cancels 1 reservation and notifies 2 members.');
  await press(office, 'Change status');
  await sheetCloses(office);
  expect(await bookingsOf(guest)).toEqual([]);
});

test('after closing time the grid says that the day is over, and tomorrow can be booked', async () => {
  const { club, visit } = await openSite({ now: '2027-03-08T22:30' });
  await addCourt(club, { name: 'Squash 1' });
  const phone = await visit(await club.person(), '/book?what=courts');
  await see(phone, 'No court time is left on this day');
  await press(phone, 'Tomorrow', 'radio');
  expect(await freeSlots(phone)).toContain('Squash 1 at 6:00 am');
});
