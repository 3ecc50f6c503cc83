import { fullName } from '@club/domain/format/names';
import { expect, test } from 'vitest';
import { must } from '../../apps/server/test/club';
import { coachedMember, PLAN } from '../../apps/server/test/training';
import { fill, follow, keptOffline, press, see, seeNoMore, sheetCloses } from '../support/actions';
import { accessibilityViolations, openSite, screenshot } from '../support/browser';

test('a trainer writes a plan, keeps it through a stale save, and sees the member perform it', async () => {
  const { club, visit } = await openSite();
  const { member, trainer } = await coachedMember(club);
  const studio = await visit(trainer, '/clients', { size: 'desktop' });
  await follow(studio, new RegExp(fullName(member)));
  await press(studio, 'Write a plan');
  await fill(studio, { Title: 'Spring', Session: 'Legs' });
  for (const name of ['Plank', 'Back squat']) {
    await fill(studio, { 'Add an exercise': name });
    await press(studio, name);
  }
  await fill(studio, { Sets: '2', Reps: '5', 'Load (lb)': '135' });
  await press(studio, 'Move Back squat up');
  await press(studio, 'Copy this week');
  await press(studio, 'Save as template');
  await see(studio, 'Template saved');
  await screenshot(studio, 'plan-editor');
  expect(await accessibilityViolations(studio)).toEqual([]);
  await must(trainer.put(`/api/coaching/${member.id}/plan`, PLAN));
  await press(studio, 'Save plan');
  await press(studio, 'Replace it with mine');
  await sheetCloses(studio);
  await press(studio, 'Add a result');
  await fill(studio, { 'Weight (lb)': '170' });
  await press(studio, 'Save result');

  const phone = await visit(member, '/trainer', { serviceWorkers: 'allow' });
  await see(phone, '170 lb');
  await press(phone, 'Share my logs with Trainer', 'switch');
  await follow(phone, /Back squat.*2 × 5 at 135 lb/);
  await see(phone, 'Animated demonstration');
  await keptOffline(phone, '"sharesLogs":true');
  await phone.context().setOffline(true);
  await phone.goto('/trainer');
  await press(phone, 'Start session');
  await fill(phone, { 'Back squat set 2: reps': '4' });
  await press(phone, 'Save workout');
  await see(phone, 'Next session');
  await phone.context().setOffline(false);
  await see(studio, 'Back squat: 135 lb × 5, 135 lb × 4 (planned 2 × 5 at 135 lb)');
});

test('two browsers chat live, a failed message keeps its text, and a former trainer’s open chat closes', async () => {
  const { club, visit } = await openSite();
  const { member, trainer } = await coachedMember(club);
  const [phone, studio] = [await visit(member), await visit(trainer, `/chat/${member.id}`)];
  await fill(studio, { Message: 'How was <b>today</b>?' });
  await press(studio, 'Send');
  await follow(phone, /1 unread message/);
  await see(phone, 'How was <b>today</b>?');
  await see(studio, '· Read');
  await phone.context().setOffline(true);
  await fill(phone, { Message: 'Hard work' });
  await press(phone, 'Send');
  await see(phone, "Not sent. You're offline");
  await phone.context().setOffline(false);
  await seeNoMore(phone, 'Your card still works');
  await press(phone, 'Send');
  await see(studio, 'Hard work');
  await press(studio, 'Report this message');
  await fill(studio, { Reason: 'A test' });
  await press(studio, 'Report');
  const office = await visit(club.manager, '/manage/reported');
  await press(office, 'Leave it');
  await see(office, 'Nothing is reported');
  await must(club.manager.patch(`/api/members/${member.id}`, { trainerId: null }));
  await see(studio, 'This is not one of your clients.');
  expect(await studio.getByText('Hard work').count()).toBe(0);
});
