import { fullName } from '@club/domain/format/names';
import { expect, test } from 'vitest';
import { must } from '../../apps/server/test/club';
import { addProgram, buy } from '../../apps/server/test/money';
import { lessonPack } from '../../apps/server/test/play';
import { addCourt, closeCourts, reserve, TOMORROW } from '../../apps/server/test/steps';
import { itemsAt, TODAY } from '../../apps/server/test/training';
import { fill, follow, press, see } from '../support/actions';
import { openSite } from '../support/browser';

test('a manager edits and removes a closure, then shortens a court’s hours and removes it', async () => {
  const { club, visit } = await openSite();
  const [court, { schedule }] = [await addCourt(club, { name: 'Squash 1' }), await lessonPack(club)];
  await must(reserve(await club.person(), court));
  await must(schedule(`${TOMORROW}T12:00`, court));
  await must(closeCourts(club, [court], `${TOMORROW}T10:00`, `${TOMORROW}T11:00`));
  const office = await visit(club.manager, '/manage/closures', { size: 'desktop' });
  await press(office, /Rain.*Squash 1/);
  await fill(office, { 'Until: time': '1 pm' });
  await press(office, 'See what it cancels');
  await see(office, 'This cancels 1 lesson and notifies 2 members.');
  await press(office, 'Confirm closure');
  await press(office, /Tomorrow, 10:00 am – 1:00 pm/);
  await press(office, 'Remove this closure');
  await press(office, 'Remove closure');
  await see(office, 'Nothing is closed');

  await office.goto('/manage/courts');
  await press(office, /Squash 1/);
  await fill(office, { Name: 'Glass Court', Closes: '6 pm' });
  await press(office, 'Save');
  await see(office, 'This cancels 1 reservation and notifies 1 member.');
  await press(office, 'Save changes');
  await press(office, /Glass Court.*6:00 pm/);
  await press(office, 'Remove this court');
  await press(office, 'Remove court');
  await see(office, 'No courts yet');
});

test('a program holds and releases a court, and its attendance is taken after it ends', async () => {
  const { club, visit } = await openSite();
  await addCourt(club, { name: 'Squash 1' });
  const times = { startsAt: `${TOMORROW}T18:00`, endsAt: '2027-03-16T20:00' };
  const program = await addProgram(club, { kind: 'program', title: 'Clinic', priceCents: 0, ...times });
  const member = await club.person();
  await must(buy(member, program));
  const office = await visit(club.manager, `/programs/${program.id}`, { size: 'desktop' });
  const phone = await visit(member, `/book?what=courts&day=${TOMORROW}`);
  await press(office, 'Hold courts');
  await press(office, 'Squash 1', 'checkbox');
  await press(office, 'Hold these courts');
  await see(office, 'Squash 1 · Tue, 6:00 – 8:00 pm, until');
  await phone.getByRole('button', { name: /^Clinic: Squash 1, 6:00 pm/ }).waitFor();
  await press(office, 'Change courts');
  await press(office, 'Release the courts');
  await press(office, 'Release');
  await phone.getByRole('button', { name: 'Squash 1 at 6:00 pm' }).waitFor();

  club.setTime('2027-03-17T09:00');
  await office.goto('/manage/programs');
  await press(office, 'Ended', 'tab');
  await follow(office, /Clinic/);
  await see(office, fullName(member));
  const attendance = async () => (await itemsAt(club.manager, `/api/programs/${program.id}/roster`))[0].attendance;
  await press(office, 'No-show', 'radio');
  await expect.poll(attendance).toBe('no_show');
  await press(office, 'Attended', 'radio');
  await expect.poll(attendance).toBe('attended');
});

test('the desk cancels a lesson late, and gives the session back', async () => {
  const { club, visit } = await openSite();
  const { member, schedule } = await lessonPack(club);
  await must(schedule(`${TODAY}T12:00`));
  const desk = await visit(await club.person('desk'), `/manage/members/${member.id}`, { size: 'desktop' });
  await see(desk, '4 of 5 sessions left');
  await press(desk, /^Cancel the lesson/);
  await press(desk, 'Cancel lesson');
  await press(desk, 'Give it back');
  await see(desk, '5 of 5 sessions left');
});
