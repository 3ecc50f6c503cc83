import { fromKg } from '@club/domain/tracking/units';
import { expect, test } from 'vitest';
import { must, openClub } from '../../../test/club';
import { fixture } from '../../../test/steps';
import { itemsAt, log, logsOf } from '../../../test/training';

const bring = (who, file, query = '') => who.post(`/api/me/workout-imports${query}`, Buffer.from(file));
const setsOf = (workouts) => workouts.flatMap(({ exercises }) => exercises).flatMap(({ sets }) => sets);

async function imported(file, query) {
  const member = await (await openClub()).person();
  const report = await must(bring(member, file, query));
  const workouts = await logsOf(member, 'workout');
  expect(await must(bring(member, file, query))).toMatchObject({ added: 0, known: report.added });
  expect(await logsOf(member, 'workout')).toEqual(workouts);
  return { report, workouts, sets: setsOf(workouts) };
}

test('a Strong file with no unit asks for one, and a preview imports nothing', async () => {
  const member = await (await openClub()).person();
  expect((await must(bring(member, fixture('workouts-strong.csv')))).needsUnit).toBe(true);
  expect(await must(bring(member, fixture('workouts-strong.csv'), '?unit=lb&preview=true'))).toMatchObject({
    needsUnit: false,
    added: 2,
    sets: 4,
  });
  expect(await logsOf(member, 'workout')).toEqual([]);
});

test('Strong: the rest timer is not a set', async () => {
  const { workouts, sets } = await imported(fixture('workouts-strong.csv'), '?unit=lb');
  expect([
    workouts.map(({ durationMin }) => durationMin).sort(),
    sets.length,
    sets.filter(({ warmUp }) => warmUp).length,
  ]).toEqual([[35, 65], 4, 1]);
});

test('Strong with semicolons: a timer left running gives no duration', async () => {
  const { workouts, sets } = await imported(fixture('workouts-strong-semicolons.csv'));
  expect([workouts, sets]).toMatchObject([[{ durationMin: null }], [{ weightKg: 102.5 }, { reps: 9 }]]);
});

test('Hevy: a workout across midnight belongs to the day on which it began', async () => {
  const { workouts, sets } = await imported(fixture('workouts-hevy.csv'));
  expect([workouts, sets.length, fromKg(sets[1].weightKg, 'lb')]).toMatchObject([
    [{ date: '2026-11-03', durationMin: 45 }],
    3,
    95,
  ]);
});

test('Strong’s quoted layout in kilograms, under a title, with a bad row named by its line', async () => {
  const { report, workouts, sets } = await imported(`My export

"Workout #";"Date";"Workout Name";"Duration (sec)";"Exercise Name";"Set Order";"Weight (kg)";"Reps"
"1";"2026-11-02 18:05:10";"Push";"3600";"Bench";"1";"60.0";"5"
"1";"2026-11-02 18:05:10";"Push";"3600";"Bench";"2";"heavy";"5"`);
  expect([workouts, sets, report.rejected]).toMatchObject([
    [{ durationMin: 60 }],
    [{ weightKg: 60, reps: 5 }],
    [{ line: 5 }],
  ]);
});

test('another kind of file is refused with the reason', async () => {
  const member = await (await openClub()).person();
  expect((await bring(member, fixture('members-clean.csv'))).body.message).toMatch(/not a Strong or Hevy export/);
});

test('a file read in the wrong unit can be removed and imported again, and typed workouts stay', async () => {
  const member = await (await openClub()).person();
  await log(member, 'workout', { title: 'Typed' });
  await must(bring(member, fixture('workouts-strong.csv'), '?unit=kg'));
  await must(member.delete('/api/me/workout-imports'));
  expect([await logsOf(member, 'workout'), await itemsAt(member, '/api/me/progress/records')]).toMatchObject([
    [{ title: 'Typed' }],
    [],
  ]);
  expect((await must(bring(member, fixture('workouts-strong.csv'), '?unit=lb'))).added).toBe(2);
});

test('Hevy in kilograms and kilometres keeps each note once', async () => {
  const { workouts } = await imported(`title,start_time,exercise_title,exercise_notes,weight_kg,distance_km
Carry,"3 Nov 2026, 07:00",Sled,Low handles,80,0.02
Carry,"3 Nov 2026, 07:00",Sled,Low handles,80,0.02
Carry,"3 Nov 2026, 07:00",Sled,Slipped,90,0.01`);
  expect(workouts[0].exercises).toMatchObject([
    { note: 'Low handles\nSlipped', sets: [{ weightKg: 80, distanceKm: 0.02 }, {}, { weightKg: 90 }] },
  ]);
});

test('a spreadsheet’s times and durations are read, and a duration that cannot be is named', async () => {
  const { report, workouts } = await imported(`Date,Workout Name,Duration,Exercise Name,Reps
46328.25,Push,1:05:00,Dip,5
46328.75,Push,2100.0,Dip,6
46329.75,Push,a while,Dip,7`);
  expect([workouts.map(({ date, durationMin }) => `${date} ${durationMin}`).sort(), report.rejected]).toMatchObject([
    ['2026-11-02 35', '2026-11-02 65'],
    [{ line: 4, reason: expect.stringContaining('a while') }],
  ]);
});

test('names retyped with another letter case, space or accent code stay one workout and one exercise', async () => {
  const { workouts } = await imported(`Date,Workout Name,Exercise Name,Reps
2026-11-02 07:00,Café day,Push Up,5
2026-11-02 07:00,CAFÉ DAY,Push\u00a0Up,6
2026-11-02 07:00,Cafe\u0301 day,"Push\nUp",7`);
  expect(workouts).toMatchObject([{ title: 'Café day', exercises: [{ name: 'Push Up', sets: [{}, {}, {}] }] }]);
});
