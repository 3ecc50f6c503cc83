import { readFileSync } from 'node:fs';
import { toKg } from '@club/domain/tracking/units';
import { expect, test } from 'vitest';
import { must } from '../../apps/server/test/club';
import { log, logsOf } from '../../apps/server/test/training';
import { chooseFile, fill, follow, press, see, seeNoMore, sheetCloses } from '../support/actions';
import { accessibilityViolations, openSite, screenshot } from '../support/browser';

const chartOf = (page, name) => page.getByRole('img', { name }).locator('svg').waitFor();
const SQUAT = 'Squat (Barbell)';

test('a member imports history, logs a workout from last time’s numbers, sets a goal and sees it charted', async () => {
  const { club, visit } = await openSite();
  const member = await club.person();
  const phone = await visit(member, '/progress/sources');
  await see(phone, 'Available in the phone app');
  await chooseFile(phone, 'Import from Strong or Hevy', 'apps/server/test/fixtures/workouts-strong.csv');
  await press(phone, 'Pounds');
  await press(phone, 'Import 2 workouts');
  await see(phone, 'Imported 2 workouts');
  await follow(phone, 'Progress');
  await press(phone, 'Workouts', 'tab');
  await press(phone, 'Start a workout');
  await press(phone, SQUAT);
  expect(await phone.getByLabel(`${SQUAT} set 2: lb`).inputValue()).toBe('185');
  for (let more = 0; more < 2; more++) await press(phone, `Add set: ${SQUAT}`);
  await fill(phone, { [`${SQUAT} set 2: lb`]: '187,5' });
  await see(phone, 'New personal record');
  for (const set of [2, 3]) await press(phone, `${SQUAT} set ${set} is done`, 'checkbox');
  await see(phone, /Rest \d:/);
  await screenshot(phone, 'workout-sheet');
  expect(await accessibilityViolations(phone)).toEqual([]);
  await phone.reload();
  await press(phone, 'Repeat Legs, heavy today');
  await press(phone, 'Resume it');
  await press(phone, 'Save workout');
  await press(phone, 'Save only ticked sets');
  await see(phone, 'with 1 new record');
  await expect
    .poll(async () => (await logsOf(member, 'workout'))[0].exercises)
    .toEqual([{ name: SQUAT, sets: Array(2).fill({ weightKg: toKg(187.5, 'lb'), reps: 5 }) }]);
  await press(phone, 'Overview', 'tab');
  await press(phone, 'Add a goal');
  await fill(phone, { Target: '4' });
  await press(phone, 'Save goal');
  await see(phone, '1 of 4 workouts this week');
  await chartOf(phone, /Mar 8: 1$/);
  await follow(phone, 'Personal records');
  await press(phone, /187.5 lb × 5/);
  await chartOf(phone, 'Nov 2: 185, Mar 8: 187.5');
  await phone.goto('/progress/sources');
  await press(phone, 'Remove imported workouts');
  await press(phone, 'Remove');
  await see(phone, 'Imported workouts removed');
  const download = phone.waitForEvent('download');
  await press(phone, 'Export all logs as CSV');
  const exported = readFileSync(await (await download).path(), 'utf8');
  expect([exported.includes('187.5,lb'), exported.includes('Legs')]).toEqual([true, false]);
});

test('a weight corrected while it is still queued is one row, and the chart and the goal follow it', async () => {
  const { club, visit } = await openSite();
  const member = await club.person();
  await must(member.patch('/api/me/progress/profile', { unit: 'kg' }));
  await log(member, 'weight', { date: '2027-03-01', weightKg: 35 });
  await must(member.put('/api/me/progress/goals/weight_kg', { target: 40, deadline: '2027-12-31' }));
  const phone = await visit(member, '/progress', { locale: 'de-DE' });
  await press(phone, 'Weight', 'radio');
  await press(phone, 'Month', 'radio');
  await chartOf(phone, '1: 35');
  await see(phone, '35 kg, from 35 kg to 40 kg');
  await press(phone, 'Weight', 'tab');
  await see(phone, 'Mar 1');
  await phone.context().setOffline(true);
  for (const [button, typed, shown] of [
    ['Log weight', '375', '375'],
    [/375 kg.*Pending/, '37,5', '37.5'],
  ]) {
    await press(phone, 'Weight', 'tab');
    await press(phone, button);
    await fill(phone, { 'Weight (kg)': typed });
    await press(phone, 'Save weight');
    await press(phone, 'Overview', 'tab');
    await press(phone, 'Weight', 'radio');
    await chartOf(phone, `Mon: ${shown}`);
    await see(phone, `${shown} kg, from 35 kg to 40 kg`);
  }
  await phone.context().setOffline(false);
  await expect.poll(() => logsOf(member, 'weight')).toMatchObject([{ weightKg: 37.5 }, { weightKg: 35 }]);
});

test('a challenge goes from its creation to a prize shown to its winner', async () => {
  const { club, visit } = await openSite();
  const office = await visit(club.manager, '/manage/challenges', { size: 'desktop' });
  await press(office, 'New challenge');
  await fill(office, { Title: 'First Serve', Target: '1', Prize: 'A can of balls' });
  await press(office, 'Workouts', 'radio');
  await press(office, 'Save challenge');
  await sheetCloses(office);
  const phone = await visit(await club.person());
  await follow(phone, /First Serve/);
  await press(phone, 'Join');
  await see(phone, '0 of 1 workout');
  await follow(phone, 'Log a workout');
  await press(phone, 'Match or run');
  await press(phone, 'Run', 'radio');
  await fill(phone, { Minutes: '28', 'Distance (mi)': '3.1' });
  await press(phone, 'Save workout');
  await see(phone, 'Today · 28 min · 3.1 mi');
  await expect.poll(() => club.rows('select from workout_logs')).toHaveLength(1);
  await club.catchUp();
  await follow(phone, 'Home');
  await see(phone, '1 of 1 workout');
  club.setTime('2027-04-03T09:00');
  await press(office, 'Past results', 'tab');
  await follow(office, /First Serve/);
  await press(office, /^Disqualify /);
  await fill(office, { Reason: 'A mistake' });
  await press(office, 'Disqualify');
  await press(office, /^Reinstate /);
  await seeNoMore(office, 'A mistake');
  await press(office, 'Confirm winners');
  await see(office, '1 member will be told');
  await office.getByRole('dialog').getByRole('button', { name: 'Confirm winners' }).click();
  await see(office, 'Winner · finished');
  await phone.goto('/challenges');
  await press(phone, 'My prizes', 'tab');
  await see(phone, 'You won: A can of balls');
});
