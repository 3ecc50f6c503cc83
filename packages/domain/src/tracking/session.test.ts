import { expect, test } from 'vitest';
import { recordsOf } from './rules';
import { finishWorkout, followersOf, newRecordIn, partsOf, withParts } from './session';

test('an exercise’s columns suit it, and never hide a number', () => {
  expect([
    partsOf({ name: 'Back squat', sets: [{}] }),
    partsOf({ name: 'Side plank', sets: [{}] }),
    partsOf({ name: 'Rope pushdown', sets: [{}] }),
    partsOf({ name: 'Trail run', sets: [{}] }),
    partsOf({ name: 'Plank', sets: [{ reps: 3 }, { seconds: 40, rpe: 8 }] }),
  ]).toEqual([
    ['weightKg', 'reps'],
    ['weightKg', 'seconds'],
    ['weightKg', 'reps'],
    ['distanceKm', 'seconds'],
    ['weightKg', 'reps', 'seconds', 'rpe'],
  ]);
  expect(withParts({ sets: [{ weightKg: 9, reps: 3 }] }, ['reps']).sets).toEqual([{ reps: 3 }]);
});

test('a new weight is carried only to later working sets that had the old one and are not done', () => {
  const sets = [
    { weightKg: 60, warmUp: true },
    { weightKg: 60 },
    { weightKg: 60, done: true },
    { weightKg: 60 },
    { weightKg: 50 },
  ];
  expect([followersOf(sets, 0), followersOf(sets, 1)]).toEqual([[], [3]]);
});

test('finishing drops empty sets, and takes the time unless it was typed or the workout was left open', () => {
  const workout = { durationMin: null, exercises: [{ name: 'Dip', sets: [{ reps: 8 }, { reps: null }] }] };
  const [hour, week] = [3_600_000, 604_800_000];
  expect(finishWorkout(workout, hour)).toEqual({ durationMin: 60, exercises: [{ name: 'Dip', sets: [{ reps: 8 }] }] });
  expect([finishWorkout({ ...workout, durationMin: 45 }, hour), finishWorkout(workout, week)]).toMatchObject([
    { durationMin: 45 },
    { durationMin: null },
  ]);
});

test('a workout that is still queued counts as last time and as a record, unless it is older', () => {
  const dips = (date, reps) => ({ date, exercises: [{ name: 'Dip', sets: [{ reps }] }] });
  const known = [...recordsOf([dips('2027-03-05', 8)]).values()];
  const record = recordsOf([dips('2027-03-01', 12)], known).get('dip');
  expect(record).toMatchObject({ lastSets: [{ reps: 8 }], best: { reps: 12 } });
  expect(recordsOf([dips('2027-03-08', 6)], known).get('dip')).toMatchObject({
    lastSets: [{ reps: 6 }],
    best: { reps: 8 },
  });
  expect([12, 13].map((reps) => newRecordIn([{ reps }], record))).toEqual([undefined, { reps: 13 }]);
});
