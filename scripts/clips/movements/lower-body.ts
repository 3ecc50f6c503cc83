import { barbell, bench, box, dumbbells, kettlebell, mat, sharedKettlebell, swungKettlebell, wall } from '../gear';
import type { Movements } from '../movement';
import { at, bend, cycle, flared, flat, held, type Limbs, type Pose, pose, tiptoe, via } from '../pose';
import { ARMS_ON_FLOOR, barOnBack, bridge, HANGING, ON_HIPS, stand } from '../stances';

const racked = (shoulderY: number): Limbs => flared([10, shoulderY + 4], [29, shoulderY - 4]);
const GOBLET = bend(8, 148);
const SPLIT: Limbs = [flat(40), tiptoe(-62, 60)];
const atKnees = via(pose(-27, 78, 50, bend(-4), flat(0)), 0.6);
const stepped = (x: number, hands: Limbs): Pose => pose(x, 53, 4, hands, [flat(x + 44), tiptoe(x - 57, 72)]);
const ON_BOX = flat(42, 40);
const midStep = via(pose(32, 110, 14, HANGING, [ON_BOX, at(2, 50, 40)]));
const forwardStride = via(pose(16, 88, 3, ON_HIPS, [at(46, 22, -5), tiptoe(0, 10)]), 0.8);
const backStride = via(pose(-14, 88, 8, HANGING, [flat(0), at(-46, 26, 50)]), 0.8);

export const LOWER_BODY: Movements = {
  'Back squat': {
    gear: [barbell],
    keys: [pose(3, 94, 7, barOnBack(7), flat(0)), pose(-22, 47, 38, barOnBack(38), flat(0))],
  },
  'Front squat': {
    gear: [barbell],
    keys: [stand(racked(146)), pose(-17, 43, 20, racked(92), flat(0))],
  },
  'Goblet squat': {
    gear: [kettlebell],
    keys: [stand(GOBLET), pose(-19, 42, 24, GOBLET, flat(0))],
  },
  'Bodyweight squat': {
    reps: 5,
    keys: [stand(), pose(-25, 47, 35, bend(88), flat(0))],
  },
  'Sumo squat': {
    front: true,
    gear: [sharedKettlebell],
    keys: [pose(0, 89, 0, bend(-13), flat(36)), pose(0, 54, 0, bend(-13), flat(36))],
  },
  'Box squat': {
    gear: [box(-66, -22, 40)],
    keys: [stand(bend(30, 140)), ...held(pose(-34, 51, 38, bend(35, 140), flat(0)), 0.3)],
  },
  'Wall sit': {
    reps: 2,
    gear: [wall(-66)],
    keys: [pose(-44, 80, 0, HANGING, flat(0)), ...held(pose(-44, 50, 0, bend(10, 40), flat(0)), 3)],
  },
  'Split squat': {
    gear: [dumbbells],
    keys: [pose(-4, 82, 3, HANGING, SPLIT), pose(-4, 53, 5, HANGING, SPLIT)],
  },
  'Bulgarian split squat': {
    gear: [dumbbells, bench(-105, -58, 42)],
    keys: [
      pose(8, 88, 8, HANGING, [flat(34), at(-58, 49, 160)]),
      pose(-6, 55, 16, HANGING, [flat(34), at(-58, 49, 160)]),
    ],
  },
  'Forward lunge': {
    keys: [stand(ON_HIPS), forwardStride, stepped(57, ON_HIPS), forwardStride],
  },
  'Reverse lunge': {
    gear: [dumbbells],
    keys: [stand(), backStride, stepped(-44, HANGING), backStride],
  },
  'Step-up': {
    poster: 0,
    reps: 3,
    gear: [dumbbells, box(28, 76, 40)],
    keys: [
      pose(6, 93, 10, HANGING, [ON_BOX, flat(0)]),
      midStep,
      pose(42, 134, 0, HANGING, [ON_BOX, flat(38, 40)]),
      midStep,
    ],
  },
  Deadlift: {
    poster: 0,
    gear: [barbell],
    keys: [
      pose(-34, 54, 61, bend(-3), flat(0), { time: 0.6 }),
      atKnees,
      stand(bend(9), flat(0), { time: 0.6 }),
      atKnees,
    ],
  },
  'Romanian deadlift': {
    gear: [barbell],
    keys: [stand(bend(9)), pose(-27, 87, 76, bend(-16), flat(0))],
  },
  'Single-leg deadlift': {
    reps: 3,
    gear: [kettlebell],
    keys: [stand(HANGING, [flat(0), bend(-10, -35)]), pose(-12, 90, 80, bend(-4), [flat(0), bend(-80, -82, 85)])],
  },
  'Good morning': {
    gear: [barbell],
    keys: [pose(2, 94, 5, barOnBack(5), flat(0)), pose(-28, 87, 72, barOnBack(72), flat(0))],
  },
  'Kettlebell swing': {
    reps: 8,
    gear: [swungKettlebell],
    keys: [
      pose(-27, 81, 66, bend(-42), flat(0), { time: 0.8 }),
      via(pose(-3, 93, 8, bend(14), flat(0))),
      stand(bend(88)),
      via(pose(-3, 93, 8, bend(14), flat(0)), 0.8),
    ],
  },
  'Hip thrust': {
    gear: [barbell, bench(-88, -46, 39)],
    keys: [
      bridge([-50, 50], -48, at(-6, 33), flat(45)),
      ...held({ ...bridge([-50, 50], -90, at(0, 65), flat(45)), nod: 25 }, 0.3),
    ],
  },
  'Glute bridge': {
    gear: [mat],
    keys: [
      bridge([-52, 12], -90, ARMS_ON_FLOOR, flat(42)),
      ...held(bridge([-52, 12], -116, ARMS_ON_FLOOR, flat(42)), 0.4),
    ],
  },
  'Calf raise': {
    reps: 5,
    gear: [dumbbells],
    keys: [stand(), ...held(pose(7, 103, 0, HANGING, tiptoe(0, 45)), 0.4)],
  },
  'Farmer carry': {
    poster: 6,
    reps: 9,
    gear: [kettlebell],
    keys: cycle((sin, cos) =>
      pose(0, 90.5 + 3 * cos * cos, 2, bend(2 - 3 * sin), [
        at(24 * sin, 7 + 9 * Math.max(0, cos), 0),
        at(-24 * sin, 7 + 9 * Math.max(0, -cos), 0),
      ]),
    ),
  },
};
