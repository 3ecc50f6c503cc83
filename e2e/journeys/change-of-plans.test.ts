import { fullName } from '@club/domain/format/names';
import { expect, test } from 'vitest';
import { must } from '../../apps/server/test/club';
import { register } from '../../apps/server/test/steps';
import { addClassThroughScreen, fill, follow, press, see, seeNoMore, sheetCloses } from '../support/actions';
import { openSite } from '../support/browser';

test('a cancelled series leaves a member’s bookings and their calendar feed, which they then revoke', async () => {
  const { club, visit } = await openSite();
  const [trainer, member] = [await club.person('trainer'), await club.person()];
  const office = await visit(club.manager, '/manage/timetable', { size: 'desktop' });
  await addClassThroughScreen(office, 'Circuits', fullName(trainer), async () => {
    await press(office, 'Repeat weekly', 'switch');
    await press(office, 'Wed', 'checkbox');
  });
  await must(register(member, (await must(member.get('/api/classes'))).items[1]));

  const phone = await visit(member, '/account');
  await follow(phone, /Calendar feed/);
  await press(phone, 'Turn on the feed');
  await see(phone, 'Anyone who has it can see your bookings');
  const { url } = await must(member.get('/api/me/calendar-feed'));
  const feed = () => phone.request.get(new URL(url).pathname);
  expect(await (await feed()).text()).toContain('STATUS:CONFIRMED');

  const bookings = await visit(member, '/bookings');
  await see(bookings, '6:30 pm · Studio A');
  await follow(office, /Circuits/);
  await press(office, 'Cancel class');
  await press(office, 'All still to come');
  await press(office, 'Cancel and tell members');
  await seeNoMore(bookings, '6:30 pm · Studio A');
  expect(await (await feed()).text()).not.toContain('STATUS:CONFIRMED');

  await press(phone, 'Turn off and revoke this link');
  await see(phone, 'Your bookings, in your own calendar');
  expect((await feed()).status()).toBe(404);
});

test('an open app follows an announcement as it is corrected and then deleted', async () => {
  const { club, visit } = await openSite();
  await must(club.manager.post('/api/announcements', { title: 'Pool shut Monday', body: 'For repairs.' }));
  const phone = await visit(await club.person());
  await see(phone, 'Pool shut Monday');

  const office = await visit(club.manager, '/manage/announcements', { size: 'desktop' });
  await press(office, /Pool shut Monday/);
  await fill(office, { Title: 'Pool shut Friday' });
  await press(office, 'Save');
  await sheetCloses(office);
  await see(phone, 'Pool shut Friday');

  await press(office, /Pool shut Friday/);
  await press(office, 'Delete this announcement');
  await press(office, 'Delete');
  await seeNoMore(phone, 'Pool shut');
});
