import { fullName } from '@club/domain/format/names';
import { expect, test } from 'vitest';
import { must } from '../../apps/server/test/club';
import { register } from '../../apps/server/test/steps';
import { addClassThroughScreen, fill, follow, press, see } from '../support/actions';
import { openSite, screenshot } from '../support/browser';

test('from a new series, through three submitted rosters, to a blocked member who is forgiven', async () => {
  const { club, visit } = await openSite();
  const [trainer, member, regular] = [await club.person('trainer'), ...(await club.people(2))];
  const office = await visit(club.manager, '/manage/timetable', { size: 'desktop' });
  await addClassThroughScreen(office, 'Circuits', fullName(trainer), async () => {
    await press(office, 'Repeat weekly', 'switch');
    for (const day of ['Wed', 'Thu', 'Fri', 'Sat']) await press(office, day, 'checkbox');
    await press(office, 'Choose dates to skip');
    await press(office, 'Mar 11, 2027');
    await screenshot(office, 'class-form');
  });
  const sessions = (await must(member.get('/api/classes'))).items;
  expect(sessions.map(({ startsAt }) => startsAt.slice(8, 16))).toEqual([
    '09T18:30',
    '10T18:30',
    '12T18:30',
    '13T18:30',
  ]);

  await follow(office, /Circuits/);
  await press(office, 'Edit');
  await press(office, 'All still to come', 'radio');
  await fill(office, { Capacity: '12' });
  await press(office, 'Save');
  await see(office, 'Booked · 0 of 12');

  for (const session of sessions.slice(0, 3)) {
    await office.goto(`/rosters/${session.id}`);
    await fill(office, { 'Member’s name or number': member.memberNumber });
    await press(office, new RegExp(`${fullName(member)}.*Active`));
    await see(office, 'Booked · 1 of 12');
    await must(register(regular, session));
    club.setTime(session.startsAt);
    await must(club.manager.post('/api/check-ins', { memberNumber: regular.memberNumber }));
    club.advance(5);

    const studio = await visit(trainer, '/teaching');
    await studio
      .getByRole('link', { name: /Circuits/ })
      .first()
      .click();
    await studio.getByRole('switch', { name: `${fullName(regular)} is here`, checked: true }).waitFor();
    await press(studio, 'Submit roster');
    await press(studio, 'Mark absent');
    await see(studio, 'No-show');
  }

  const phone = await visit(member, `/classes/${sessions[3].id}`);
  expect(await phone.getByRole('button', { name: 'Booking is paused until Fri, Mar 19' }).isDisabled()).toBe(true);
  await see(phone, 'the desk can forgive a no-show');
  await office.goto(`/manage/members/${member.id}`);
  await press(office, 'Forgive');
  await press(phone, 'Register');
  await see(phone, 'You’re booked. See you there.');
});
