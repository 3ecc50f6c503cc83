import { fullName } from '@club/domain/format/names';
import { toKg } from '@club/domain/tracking/units';
import { expect, test } from 'vitest';
import { must } from '../../apps/server/test/club';
import { coachedMember, log, PLAN } from '../../apps/server/test/training';
import { fill, follow, keptOffline, press, see, sheetCloses } from '../support/actions';
import { accessibilityViolations, openSite } from '../support/browser';

async function addExercise(studio, name, amounts) {
  await fill(studio, { 'Add an exercise': name });
  await press(studio, name);
  await fill(studio, amounts);
}

test('a trainer writes a plan, and sees the member perform it, offline, against what was planned', async () => {
  const { club, visit } = await openSite();
  const { member, trainer } = await coachedMember(club);
  await log(member, 'weight', { weightKg: toKg(135, 'lb') });
  const studio = await visit(trainer, '/clients', { size: 'desktop' });
  await follow(studio, new RegExp(fullName(member)));
  await press(studio, 'Write a plan');
  await fill(studio, { Title: 'Spring', Session: 'Legs' });
  await addExercise(studio, 'Plank', { Sets: '1', Seconds: '45' });
  await addExercise(studio, 'Back squat', { Sets: '2', Reps: '5', 'Load (lb)': '135' });
  await press(studio, 'Move Back squat earlier');
  await press(studio, 'Copy this week');
  await press(studio, 'Save plan');
  await see(studio, '1 × 45 s');
  await press(studio, 'Results', 'tab');
  await press(studio, 'Add a result');
  await fill(studio, { 'Weight (lb)': '170' });
  await press(studio, 'Save result');
  await press(studio, 'Logs', 'tab');
  await see(studio, 'does not share their logs');

  const phone = await visit(member, '/trainer', { serviceWorkers: 'allow' });
  await see(phone, '170 lb');
  await see(phone, 'Week 1 of 2 · 2 exercises');
  await press(phone, 'Share my logs with Trainer', 'switch');
  await follow(phone, /Back squat.*2 × 5 at 135 lb/);
  await see(phone, 'Brace before you descend');
  await keptOffline(phone, '"sharesLogs":true');
  await phone.context().setOffline(true);
  await phone.goto('/trainer');
  await press(phone, 'Start session');
  await fill(phone, { 'Back squat set 2: reps': '4' });
  await press(phone, 'Save workout');
  await see(phone, 'Next session');
  await phone.context().setOffline(false);
  await see(studio, /135 lb × 5, 135 lb × 4Planned: 2 × 5 at 135 lbShortPlank.*Met/);
  await see(studio, /^135 lbTheir own weigh-in/);
});

test('a plan from a template, with another tutorial, outlives a reload and a stale save', async () => {
  const { club, visit } = await openSite();
  const { member, trainer } = await coachedMember(club);
  const planOf = async () => (await must(member.get(`/api/coaching/${member.id}`))).plan;
  await must(trainer.post('/api/plan-templates', PLAN));
  const studio = await visit(trainer, `/clients/${member.id}?view=edit`);
  await press(studio, 'Templates');
  await press(studio, /Base.*1 week/);
  await fill(studio, { Title: 'Mine' });
  await press(studio, /Add a tutorial/);
  await fill(studio, { 'Search videos': 'side planks' });
  expect(await accessibilityViolations(studio)).toEqual([]);
  await press(studio, /Side plank/);
  await press(studio, 'Templates');
  await press(studio, 'Save this plan as a template');
  await see(studio, 'Template saved');
  await must(trainer.put(`/api/coaching/${member.id}/plan`, PLAN));
  await studio.reload();
  await see(studio, 'Tutorial: Side plank');
  await press(studio, 'Save plan');
  await press(studio, 'Keep editing');
  await sheetCloses(studio);
  expect(await planOf()).toMatchObject({ title: 'Base' });
  await press(studio, 'Save plan');
  await press(studio, 'Replace it with mine');
  await see(studio, 'Plan saved');
  expect(await planOf()).toMatchObject({ title: 'Mine', version: 2 });
  expect(await studio.evaluate(() => Object.keys(localStorage).join())).not.toContain('draft');
});
