import { battleRopes, bike, box, frame, gloves, medicineBall, rower, skippingRope } from '../gear';
import type { Movements } from '../movement';
import { at, bend, cycle, flat, type Limb, type Limbs, type Pose, pose, swapped, tiptoe, via } from '../pose';
import { HANGING, PALMS, PLANK_TOES, plank, stand } from '../stances';

const PUMPING: Limbs = [bend(-40, 50), bend(40, 135)];
const bothDown = via(pose(0, 90, 3, bend(0, 90), tiptoe(0, 10)));
const kneeUp = pose(4, 99, 0, PUMPING, [at(42, 57, 25), tiptoe(0, 28)]);
const heelUp = pose(3, 99, 5, PUMPING, [at(-18, 82, 160), tiptoe(0, 28)]);
const loaded = (x = 0, floor = 0): Pose => pose(x - 22, floor + 58, 42, bend(-45, -35), flat(x, floor));
const takeOff = via(pose(4, 101, 4, bend(110, 130), tiptoe(0, 38)), 0.5);
const airborne = pose(4, 124, 0, bend(165, 170), at(4, 38, 45), { time: 0.5 });
const crouch = pose(-46, 46.5, 74, bend(4), tiptoe(-28, 25), { round: 6 });
const kickBack = via(pose(-45, 70, 103, at(8, 4), at(-80, 36, 70)), 0.5);
const burpeePlank = plank(60, at(8, 4), [-122, 18.5]);
const climbing = pose(-49, 54, 83, PALMS, [at(-62, 24, 65), PLANK_TOES]);
const hopping = via(pose(-50, 57, 86, PALMS, at(-108, 27, 80)));
const lunging = pose(0, 54, 5, PUMPING, [flat(42), tiptoe(-58, 70)]);
const switching = via(pose(0, 114, 2, bend(0, 90), at(-2, 34, 35)));
const guard = pose(0, 87, 8, [bend(18, 160), bend(35, 158)], [tiptoe(-32, 18), flat(24)], { nod: 6 });
const spread = (hands: number, x: number, y: number, lift = 0): Pose =>
  pose(0, y, 0, bend(hands, hands + 12), flat(x, lift));
const ROWER_FEET = at(68, 34, -48);
const legsDown = via(pose(-15, 42, 14, bend(68), ROWER_FEET), 0.6);

export const CARDIO: Movements = {
  'Jumping jack': {
    reps: 10,
    front: true,
    keys: [spread(6, 10, 92), via(spread(85, 24, 101, 9)), spread(168, 40, 86), via(spread(85, 24, 101, 9))],
  },
  'High knees': {
    reps: 12,
    keys: [kneeUp, bothDown, swapped(kneeUp), bothDown],
  },
  'Butt kicks': {
    reps: 12,
    keys: [heelUp, bothDown, swapped(heelUp), bothDown],
  },
  Burpee: {
    poster: 1,
    reps: 3,
    keys: [
      pose(-28, 94, 0, HANGING, flat(-28)),
      { ...crouch, time: 0.5 },
      kickBack,
      { ...burpeePlank, time: 0.4 },
      { ...burpeePlank, time: 0.5 },
      kickBack,
      crouch,
      via(pose(-26, 98, 6, bend(80, 100), tiptoe(-28, 30)), 0.5),
      pose(-25, 120, 0, bend(170), at(-25, 34, 45), { time: 0.6 }),
    ],
  },
  'Mountain climber': {
    reps: 12,
    keys: [climbing, hopping, swapped(climbing), hopping],
  },
  'Jump squat': {
    poster: 0,
    reps: 6,
    keys: [loaded(), takeOff, airborne, takeOff],
  },
  'Jump lunge': {
    reps: 6,
    keys: [lunging, switching, swapped(lunging), switching],
  },
  'Box jump': {
    poster: 3,
    reps: 3,
    gear: [box(48, 102, 45)],
    keys: [
      stand(),
      { ...loaded(), time: 0.4 },
      via(pose(14, 100, 14, bend(120, 140), tiptoe(0, 40)), 0.4),
      via(pose(36, 128, 22, bend(80, 100), at(42, 74, 15)), 0.4),
      { ...loaded(64, 45), hands: bend(65, 85) },
      pose(64, 139, 0, HANGING, flat(64, 45)),
      via(pose(40, 108, 16, bend(20, 40), [flat(64, 45), at(10, 36, 30)]), 0.6),
      pose(14, 90, 12, bend(10, 30), [flat(64, 45), flat(0)], { time: 0.4 }),
      via(pose(4, 93, 4, HANGING, [at(24, 50, 15), flat(0)]), 0.4),
    ],
  },
  'Jump rope': {
    poster: 0,
    reps: 18,
    front: true,
    gear: [skippingRope],
    keys: [pose(0, 92, 0, bend(12, 55), flat(9)), pose(0, 104, 0, bend(12, 42), flat(9, 11))],
  },
  'Treadmill run': {
    poster: 6,
    reps: 15,
    gear: [box(-85, 80, 12), frame([74, 12], [86, 122], [54, 118])],
    keys: cycle((sin, cos) => {
      const foot = (side: number): Limb =>
        at(
          34 * sin * side - 8,
          23 + 34 * Math.max(0, (cos * 0.8 - sin * 0.6) * side) - 4 * Math.max(0, -cos * side),
          70 * Math.max(0, (cos * 0.4 - sin * 0.7) * side),
        );
      return pose(
        0,
        99 + 3 * sin * sin,
        8,
        [bend(-8 - 36 * sin, 85 - 40 * sin), bend(-8 + 36 * sin, 85 + 40 * sin)],
        [foot(1), foot(-1)],
      );
    }),
  },
  'Stationary bike': {
    reps: 12,
    gear: [bike],
    keys: cycle((sin, cos) =>
      pose(-3, 102, 40, at(66, 109), [at(12 + 16 * sin, 39 + 16 * cos, 10), at(12 - 16 * sin, 39 - 16 * cos, 10)], {
        nod: -20,
      }),
    ),
  },
  'Rowing machine': {
    gear: [rower],
    keys: [
      pose(28, 42, 22, bend(70), ROWER_FEET, { time: 0.7 }),
      legsDown,
      pose(-18, 42, -22, bend(-28, 88), ROWER_FEET, { time: 0.9 }),
      { ...legsDown, time: 1.2 },
    ],
  },
  'Battle ropes': {
    reps: 18,
    gear: [battleRopes],
    keys: cycle((sin) =>
      pose(-18, 76, 26, [bend(22 + 20 * sin, 80 + 35 * sin), bend(22 - 20 * sin, 80 - 35 * sin)], flat(0), {
        nod: -15,
      }),
    ),
  },
  'Medicine ball slam': {
    poster: 3,
    reps: 5,
    gear: [medicineBall],
    keys: [
      pose(-24, 42, 64, at(36, 14), flat(0), { ball: [40, 12] }),
      via(pose(-4, 90, 6, at(32, 124), flat(0), { ball: [36, 124] }), 0.8),
      pose(4, 100, -3, at(10, 207), tiptoe(0, 28), { ball: [13, 210], time: 0.3 }),
      via(pose(-4, 91, 14, at(58, 165), flat(0), { ball: [62, 166] }), 0.15),
      via(pose(-16, 78, 38, at(54, 80), flat(0), { ball: [57, 77] }), 0.15),
      via(pose(-22, 68, 50, at(22, 47), flat(0), { ball: [44, 12] }), 0.2),
      pose(-24, 60, 54, at(22, 38), flat(0), { ball: [42, 22], time: 0.3 }),
    ],
  },
  'Shadow boxing': {
    poster: 3,
    reps: 8,
    gear: [gloves],
    keys: [
      guard,
      { ...guard, pivot: [4, 87], hands: [bend(18, 160), bend(94)] },
      guard,
      { ...guard, pivot: [9, 86], torso: 16, hands: [bend(95), bend(20, 160)], feet: [tiptoe(-32, 45), flat(24)] },
    ],
  },
};
