import { box, frame, mat, wall } from '../gear';
import type { Movements } from '../movement';
import { at, bend, flat, held, type Limbs, type Pose, pose, via } from '../pose';
import { ARMS_ON_FLOOR, allFours, facing, HANGING, ON_HIPS, onBack, stand } from '../stances';

const PRONE_LEGS = bend(-88, -90, 165);
const HALF_KNEELING: Limbs = [at(-68, 7, 165), flat(42)];
const WALL_STANCE: Limbs = [flat(-46), flat(12)];
const leaning = (side: number): Pose =>
  pose(-5 * side, 93, 22 * side, side > 0 ? [bend(4), bend(-180, -235)] : [bend(180, 235), bend(-4)], flat(16));
const ON_RAIL: Limbs = [ON_HIPS, at(32, 110)];
const SITTING_LEGS = bend(87, 88, -80);

export const MOBILITY: Movements = {
  'Cat-cow': {
    reps: 3,
    gear: [mat],
    keys: [allFours({ round: -13, nod: -12 }), allFours({ round: 20, nod: 25 })],
  },
  'Child pose': {
    reps: 2,
    gear: [mat],
    keys: [
      allFours({ hands: at(12, 4), pivot: [-51, 50], torso: 80 }),
      ...held(pose(-89, 29, 97, at(12, 4), bend(60, -90, 165), { round: 13, nod: -6 }), 2),
    ],
  },
  Cobra: {
    reps: 2,
    gear: [mat],
    keys: [
      pose(-40, 12, 84, at(-1, 4), PRONE_LEGS),
      ...held(pose(-40, 12, 42, at(-1, 4), PRONE_LEGS, { round: -10 }), 1.5),
    ],
  },
  'Downward dog': {
    reps: 2,
    gear: [mat],
    keys: [
      allFours({ feet: at(-94, 18.5, 80), hands: at(10, 4), pivot: [-51, 50] }),
      ...held(pose(-60, 86, 138, at(10, 4), at(-98, 10, 14)), 2.5),
    ],
  },
  'Standing forward fold': {
    reps: 2,
    keys: [stand(), ...held(pose(-12, 92, 128, bend(-12, -20), flat(0), { round: 10, nod: 12 }), 1.5)],
  },
  'Seated hamstring stretch': {
    reps: 2,
    gear: [mat],
    keys: [
      pose(-30, 12, 0, bend(12, 40), SITTING_LEGS),
      ...held(pose(-30, 12, 44, bend(54, 60), SITTING_LEGS, { round: 5 }), 2),
    ],
  },
  'Kneeling hip flexor stretch': {
    reps: 2,
    gear: [mat],
    keys: [pose(-20, 50, 0, ON_HIPS, HALF_KNEELING), ...held(pose(-4, 45, -4, [bend(182), ON_HIPS], HALF_KNEELING), 2)],
  },
  'Standing quad stretch': {
    reps: 2,
    gear: [wall(54)],
    keys: [stand([HANGING, at(50, 140)]), ...held(stand([at(-25, 95), at(50, 140)], [at(-24, 90, 175), flat(0)]), 3)],
  },
  'Wall calf stretch': {
    reps: 2,
    gear: [wall(62)],
    keys: [pose(-14, 88, 16, at(58, 138), WALL_STANCE), ...held(pose(2, 80, 27, at(58, 138), WALL_STANCE), 2.5)],
  },
  'Knee to chest': {
    reps: 2,
    gear: [mat],
    keys: [
      onBack(ARMS_ON_FLOOR, [flat(46), bend(87, 88, -60)]),
      ...held(onBack(at(-22, 48), [at(10, 40, -70), bend(87, 88, -60)]), 2.5),
    ],
  },
  'Front leg swing': {
    reps: 8,
    gear: [frame([-100, 2], [-100, 108], [115, 108], [115, 2])],
    keys: [
      pose(0, 94, 5, ON_RAIL, [bend(-32, -58), flat(0)]),
      via(stand(ON_RAIL, [bend(18, -18, 0), flat(0)])),
      pose(0, 94, -5, ON_RAIL, [bend(72, 66), flat(0)]),
      via(stand(ON_RAIL, [bend(18, -18, 0), flat(0)])),
    ],
  },
  'Side leg swing': {
    reps: 8,
    front: true,
    keys: [facing(bend(42, -40), [bend(-22), flat(-8)]), pose(0, 94, -5, bend(42, -40), [bend(52), flat(-8)])],
  },
  'Arm circles': {
    poster: 1,
    reps: 6,
    keys: [...[0, 90, 180, 270].map((angle) => via(stand(bend(angle)))), via(stand(bend(360)), 1e-9)],
  },
  'Standing side stretch': {
    reps: 2,
    front: true,
    keys: [...held(leaning(1), 0.6), ...held(leaning(-1), 0.6)],
  },
  'Wall slide': {
    front: true,
    gear: [box(-80, 80, 212)],
    keys: [facing(bend(50, 165)), facing(bend(148, 158))],
  },
  'Ankle rock': {
    reps: 5,
    gear: [mat],
    keys: [
      pose(-24, 51, 8, at(16, 60), [flat(24), at(-68, 7, 165)]),
      pose(0, 44, 16, at(40, 54), [flat(24), at(-68, 7, 165)]),
    ],
  },
};
