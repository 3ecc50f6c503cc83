import { datesFrom } from '@club/domain/time/plain-date';
import { fromKg, toKg } from '@club/domain/tracking/units';
import { expect, test } from 'vitest';
import { errorOf, must, openClub } from '../../../test/club';
import { daysOf, goalsOf, itemsAt, log, logsOf, setGoal, TODAY } from '../../../test/training';

const squat = (...pounds) => ({
  title: 'Legs',
  exercises: [{ name: 'Back squat', sets: pounds.map((weight) => ({ weightKg: toKg(weight, 'lb'), reps: 5 })) }],
});

test('135 lb reads 135 lb in the log, chart, goal and export, however often the unit is switched', async () => {
  const member = await (await openClub()).person();
  await log(member, 'weight', { weightKg: toKg(135, 'lb') });
  await must(setGoal(member, 'weight_kg', toKg(130, 'lb')));
  for (let turn = 0; turn < 20; turn++)
    await must(member.patch('/api/me/progress/profile', { unit: turn % 2 ? 'lb' : 'kg' }));
  const weights = [
    (await logsOf(member, 'weight'))[0].weightKg,
    (await daysOf(member))[0].weightKg,
    (await goalsOf(member))[0].current,
  ];
  expect(weights.map((weight) => fromKg(weight, 'lb'))).toEqual([135, 135, 135]);
  const { exportUrl } = await must(member.get('/api/me/progress/profile'));
  expect(await must(member.get(exportUrl))).toContain(`body weight,${TODAY},,,,,135,lb`);
});

test('correcting 375 to 37.5 leaves one row, and the chart and the goal’s start follow', async () => {
  const member = await (await openClub()).person();
  expect(await errorOf(setGoal(member, 'weight_kg', 40))).toBe('no_weight');
  const id = await log(member, 'weight', { weightKg: 375 });
  await must(setGoal(member, 'weight_kg', 40));
  await log(member, 'weight', { weightKg: 37.5 }, id);
  expect(await logsOf(member, 'weight')).toEqual([{ id, date: TODAY, weightKg: 37.5 }]);
  expect([(await daysOf(member))[0].weightKg, await goalsOf(member)]).toMatchObject([
    37.5,
    [{ start: 37.5, current: 37.5, fraction: 0 }],
  ]);
});

test('goals follow this week’s workouts and today’s meals', async () => {
  const member = await (await openClub()).person();
  for (const date of ['2027-03-07', TODAY, TODAY]) await log(member, 'workout', { date, title: 'Run' });
  await log(member, 'nutrition', { calories: 500, proteinG: 30.5 });
  await must(setGoal(member, 'workouts_per_week', 4));
  await must(setGoal(member, 'calories_per_day', 2000));
  expect((await goalsOf(member)).map(({ fraction }) => fraction)).toEqual([0.5, 0.25]);
  expect(await itemsAt(member, `/api/me/nutrition-logs?from=${TODAY}&to=${TODAY}`)).toMatchObject([
    { calories: 500, proteinG: 30.5 },
  ]);
});

test('records and last time’s sets follow edits and deletions', async () => {
  const member = await (await openClub()).person();
  const bests = async () =>
    (await itemsAt(member, '/api/me/progress/records')).map(({ best, lastSets }) => [
      fromKg(best.weightKg, 'lb'),
      lastSets.length,
    ]);
  const first = await log(member, 'workout', { ...squat(185), date: '2027-03-01' });
  const second = await log(member, 'workout', squat(135, 155));
  expect(await bests()).toEqual([[185, 2]]);
  await log(member, 'workout', { ...squat(145), date: '2027-03-01' }, first);
  expect(await bests()).toEqual([[155, 2]]);
  await must(member.delete(`/api/me/workout-logs/${second}`));
  expect(await bests()).toEqual([[145, 1]]);
});

test('pages hold whole days, and every log once', async () => {
  const member = await (await openClub()).person();
  for (const date of datesFrom('2027-02-01', 20))
    for (const meal of ['breakfast', 'lunch', 'dinner']) await log(member, 'nutrition', { date, meal, calories: 1 });
  const first = await must(member.get('/api/me/nutrition-logs'));
  const second = await must(member.get(`/api/me/nutrition-logs?cursor=${first.next}`));
  expect([first.items.length, second.items.length, second.next]).toEqual([51, 9, null]);
});

test('text that looks like a formula is text in the export', async () => {
  const member = await (await openClub()).person();
  await log(member, 'workout', { title: '=1+1', notes: 'a\nb' });
  expect(await must(member.get((await must(member.get('/api/me/progress/profile'))).exportUrl))).toMatch(
    /,'=1\+1,.*"a\nb"/,
  );
});
