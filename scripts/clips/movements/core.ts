import { dumbbell, frame, mat, wheel } from '../gear';
import type { Movements } from '../movement';
import { at, bend, flared, flat, held, type Limbs, type Pose, pose, radians, swapped, via } from '../pose';
import { ARMS_ON_FLOOR, allFours, bridge, facing, KNEELING, onBack, PALMS, PLANK_TOES, plank } from '../stances';

const FOREARMS = bend(0, 90);
const curled = (torso: number, feet: Limbs = flat(46), hands: Limbs = bend(75 - torso, 222 - torso)): Pose =>
  pose(0, 12, torso, hands, feet, { round: (90 + torso) / 2, nod: -(90 + torso) / 2 });
const TABLE = bend(180, 92);
const LONG = bend(88, 88);
const cycling = curled(-66, [bend(205, 85), bend(106)]);
const fluttering = onBack(ARMS_ON_FLOOR, [bend(118), bend(98)], { nod: 18 });
const bug = onBack(bend(180), TABLE);
const bugOut = onBack([bend(262), bend(180)], [TABLE, bend(100)]);
const dog = allFours({ hands: bend(0) });
const dogOut = allFours({ hands: [bend(94), bend(0)], feet: [KNEELING, bend(-92, -92, 120)] });
const hang = (feet: Limbs): Pose => pose(0, 111, 0, at(2, 220), feet);
const legUp = { ...plank(34, FOREARMS), feet: [bend(-98, -98, 100), PLANK_TOES] as Limbs };
const rolled = (hip: number, torso: number, x: number): Pose =>
  pose(-60 + 44 * Math.sin(radians(hip)), 7 + 44 * Math.cos(radians(hip)), torso, at(x, 10), bend(-hip, -92, 165), {
    round: 3,
  });
const ON_ELBOW: Limbs = [bend(0, 90), bend(-100, -55)];
const STACKED: Limbs = [at(-128, 7), at(-130, 19)];

export const CORE: Movements = {
  Plank: {
    reps: 2,
    gear: [mat],
    keys: [pose(-49, 29, 85, flared([38, 5], [10, 5]), PLANK_TOES, { time: 0.8 }), ...held(plank(34, FOREARMS), 4)],
  },
  'Side plank': {
    reps: 2,
    front: true,
    gear: [mat],
    keys: [pose(-45, 19, 58, ON_ELBOW, STACKED), ...held(pose(-46, 35, 75, [bend(0, 90), bend(-178)], STACKED), 4)],
  },
  'Plank leg lift': {
    poster: 1,
    reps: 3,
    gear: [mat],
    keys: [plank(34, FOREARMS), legUp, plank(34, FOREARMS), swapped(legUp)],
  },
  'Bear plank': {
    reps: 3,
    gear: [mat],
    keys: [allFours({ feet: at(-92, 18.5, 80) }), ...held(pose(-52, 62, 91, PALMS, at(-92, 18.5, 80)), 3)],
  },
  Crunch: {
    reps: 6,
    gear: [mat],
    edged: true,
    keys: [curled(-88), curled(-71)],
  },
  'Sit-up': {
    gear: [mat],
    keys: [curled(-89, flat(56), bend(100, 240)), { ...curled(4, flat(56), bend(25, 160)), round: 7, nod: 0 }],
  },
  'Reverse crunch': {
    gear: [mat],
    keys: [
      bridge([-52, 12], -90, ARMS_ON_FLOOR, bend(165, 80)),
      { ...bridge([-52, 12], -114, ARMS_ON_FLOOR, bend(232, 140)), round: 6, nod: 16 },
    ],
  },
  'Bicycle crunch': {
    edged: true,
    reps: 6,
    gear: [mat],
    keys: [
      { ...cycling, hands: [bend(175, 305), bend(112, 268)] },
      swapped({ ...cycling, hands: [bend(175, 305), bend(112, 268)] }),
    ],
  },
  'Lying leg raise': {
    gear: [mat],
    keys: [onBack(ARMS_ON_FLOOR, bend(94)), onBack(ARMS_ON_FLOOR, bend(178))],
  },
  'Flutter kick': {
    reps: 15,
    gear: [mat],
    keys: [fluttering, swapped(fluttering)],
  },
  'V-up': {
    gear: [mat],
    keys: [onBack(bend(268), LONG), pose(0, 12, -30, bend(122), bend(148), { round: 5 })],
  },
  'Hollow hold': {
    reps: 2,
    gear: [mat],
    keys: [onBack(bend(270), LONG), ...held(pose(0, 12, -72, bend(243), bend(108, 108, -50), { round: 6 }), 4)],
  },
  'Dead bug': {
    poster: 1,
    reps: 2,
    gear: [mat],
    keys: [bug, bugOut, bug, swapped(bugOut)],
  },
  'Bird dog': {
    poster: 1,
    reps: 2,
    gear: [mat],
    keys: [dog, ...held(dogOut, 0.5), dog, ...held(swapped(dogOut), 0.5)],
  },
  Superman: {
    reps: 3,
    gear: [mat],
    keys: [
      pose(-20, 12, 89, bend(84), bend(-88, -88, 165)),
      ...held(pose(-20, 12, 74, bend(110), bend(-104, -104, 175), { round: -6 }), 1),
    ],
  },
  'Hanging knee raise': {
    gear: [frame([-55, 2], [-55, 220], [2, 220])],
    keys: [hang(bend(2, -2)), { ...hang(bend(112, 5)), pivot: [6, 112], torso: -9, round: 4 }],
  },
  'Ab wheel rollout': {
    reps: 3,
    gear: [mat, wheel],
    keys: [rolled(5, 72, -2), via(rolled(34, 74, 46)), rolled(62, 79, 80), via(rolled(34, 74, 46))],
  },
  'Dumbbell side bend': {
    front: true,
    gear: [dumbbell],
    keys: [facing([bend(8), bend(-125, -245)]), pose(-1, 94, 24, [bend(0), bend(-149, -269)], flat(13))],
  },
  'Toe reach': {
    reps: 6,
    gear: [mat],
    keys: [onBack(bend(165), bend(178)), curled(-66, bend(184), bend(153))],
  },
  'Single-leg glute bridge': {
    gear: [mat],
    keys: [
      bridge([-52, 12], -90, ARMS_ON_FLOOR, [bend(142), flat(42)]),
      ...held(bridge([-52, 12], -116, ARMS_ON_FLOOR, [bend(114), flat(42)]), 0.3),
    ],
  },
};
