import { expect, test } from 'vitest';
import { chooseFile, fill, follow, press, see, sheetCloses } from '../support/actions';
import { accessibilityViolations, openSite, screenshot } from '../support/browser';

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
  await press(phone, 'Squat (Barbell)');
  expect(await phone.getByLabel('Squat (Barbell) set 2: lb').inputValue()).toBe('185');
  await fill(phone, { 'Squat (Barbell) set 2: lb': '187,5' });
  await see(phone, 'New personal record');
  await press(phone, 'Squat (Barbell) set 2 is done', 'checkbox');
  await see(phone, 'Rest 1:');
  await screenshot(phone, 'workout-sheet');
  expect(await accessibilityViolations(phone)).toEqual([]);
  await phone.reload();
  await press(phone, 'Save workout');
  await press(phone, 'Overview', 'tab');
  await press(phone, 'Add a goal');
  await fill(phone, { Target: '4' });
  await press(phone, 'Save goal');
  await see(phone, '1 of 4 workouts this week');
  await phone
    .getByRole('img', { name: /Chart. Mon: 1/ })
    .locator('svg')
    .waitFor();
  await follow(phone, 'Personal records');
  await see(phone, '187.5 lb × 5');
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
  await follow(phone, 'Progress');
  await press(phone, 'Workouts', 'tab');
  await press(phone, 'Match or run');
  await press(phone, 'Save workout');
  await expect.poll(() => club.rows('select from workout_logs')).toHaveLength(1);
  await club.catchUp();
  await follow(phone, 'Home');
  await see(phone, '1 of 1 workout');
  club.setTime('2027-04-03T09:00');
  await press(office, 'Past results', 'tab');
  await follow(office, /First Serve/);
  await press(office, 'Confirm winners');
  await office.getByRole('dialog').getByRole('button', { name: 'Confirm winners' }).click();
  await see(office, 'Winner');
  await phone.goto('/challenges?when=past');
  await see(phone, 'You won: A can of balls');
});
