import { expect, test } from 'vitest';
import { toKg } from '../tracking/units';
import { compareWithPlan, describePlanned, nextSession, workoutOf } from './rules';

const SQUAT = { name: 'Back squat', sets: 2, reps: 5, weightKg: toKg(135, 'lb'), notes: '' };
const PLANK = { name: 'Plank', sets: 3, seconds: 45, notes: '' };
const FULL = { reps: 5, weightKg: SQUAT.weightKg };
const outcomes = (plan, logged) => compareWithPlan(plan, logged).map(({ outcome }) => outcome);

test('a planned exercise reads as a trainer writes it', () => {
  expect([SQUAT, PLANK, { sets: 1 }].map((exercise) => describePlanned(exercise, 'lb'))).toEqual([
    '2 × 5 at 135 lb',
    '3 × 45 s',
    '1 set',
  ]);
});

test.each([
  [[], 'a'],
  [['b'], 'a'],
  [['a', 'b'], 'c'],
  [['a', 'c'], 'd'],
  [['c', 'd'], undefined],
])('with %j done, of two weeks around a week of rest, the next session is %s', (done, next) => {
  const weeks = [['a', 'b'], [], ['c', 'd']].map((ids) => ({ sessions: ids.map((id) => ({ id })) }));
  expect(nextSession({ weeks }, new Set(done))?.session.id).toBe(next);
});

test('a session that is saved as it was prefilled meets its plan', () => {
  const exercises = [SQUAT, PLANK];
  expect(outcomes(exercises, workoutOf({ id: 'a', name: 'A', exercises }).exercises)).toEqual(['met', 'met']);
});

test.each([
  ['more weight', [FULL, { reps: 6, weightKg: 70 }], 'met'],
  ['the load typed in kilograms', [FULL, { reps: 5, weightKg: 61.2 }], 'met'],
  ['a missed rep', [FULL, { ...FULL, reps: 4 }], 'short'],
  ['a lighter set', [FULL, { reps: 5, weightKg: 60 }], 'short'],
  ['a warm-up in place of a set', [{ ...FULL, warmUp: true }, FULL], 'short'],
  ['no sets', [], 'skipped'],
])('%s is judged', (_case, sets, outcome) => {
  expect(outcomes([SQUAT], [{ name: 'back squat', sets }])).toEqual([outcome]);
});

test('an exercise that is planned twice needs two logs, and an unplanned one is listed last', () => {
  const logged = [
    { name: 'Row', sets: [{ reps: 8 }] },
    { name: 'Back squat', sets: [FULL, FULL] },
  ];
  expect(outcomes([SQUAT, SQUAT], logged)).toEqual(['met', 'skipped', 'added']);
});
