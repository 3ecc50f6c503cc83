import { barbell, bench, cable, dumbbell, dumbbells, frame, overheadCable, wideBar } from '../gear';
import type { Movements } from '../movement';
import { at, bend, flared, flat, type Limb, type Limbs, type Point, type Pose, pose } from '../pose';
import { stand } from '../stances';

const TUCKED = bend(8, -35);
const HEELS: Point = [110, 9];
const underBar = (torso: number, elbow: Point): Pose =>
  pose(...HEELS, torso, flared([2, 84], elbow), at(...HEELS, -65), { reach: 87 });
const hinged = (hands: Limbs): Pose => pose(-25, 84, 62, hands, flat(0));
const onOneKnee = (hand: Limb): Pose => pose(-50, 90, 80, [hand, at(8, 44)], [flat(-58), bend(4, -90, 165)]);
const seated = (hands: Limbs): Pose => pose(0, 50, 0, hands, flared([19, 7], [19, 46]));
const STAGGERED: Limbs = [flat(14), flat(-14)];
const ROW_FEET = at(76, 38, -62);

export const PULLING: Movements = {
  'Pull-up': {
    front: true,
    gear: [frame([-70, 2], [-70, 220], [70, 220], [70, 2])],
    keys: [pose(0, 113, 0, at(32, 220), bend(0, -4)), pose(0, 162, 0, at(32, 220), bend(0, -4))],
  },
  'Chin-up': {
    gear: [frame([62, 2], [62, 220], [12, 220])],
    keys: [pose(8, 111, 2, at(12, 220), TUCKED), pose(8, 162, -14, at(12, 220), bend(24, -20))],
  },
  'Inverted row': {
    gear: [frame([2, 2], [2, 92])],
    keys: [underBar(-79.5, [-12, 59]), underBar(-66, [-1, 56])],
  },
  'Lat pulldown': {
    front: true,
    gear: [overheadCable, bench(-24, 24, 44), wideBar],
    keys: [seated(at(42, 152)), seated(at(42, 100))],
  },
  'Barbell row': {
    reps: 5,
    gear: [barbell],
    keys: [hinged(bend(-4)), hinged(bend(-88, 4))],
  },
  'One-arm dumbbell row': {
    gear: [bench(-108, 22, 40), dumbbell],
    keys: [onOneKnee(bend(0)), onOneKnee(bend(-105, 0))],
  },
  'Seated cable row': {
    gear: [bench(-28, 30, 34), frame([76, 2], [78, 24], [92, 52]), cable([112, 62])],
    keys: [pose(0, 45, 12, bend(66), ROW_FEET), pose(0, 45, -4, bend(-24, 84), ROW_FEET)],
  },
  'Face pull': {
    reps: 5,
    edged: true,
    gear: [cable([98, 172])],
    keys: [stand(flared([55, 158], [28, 152]), STAGGERED), stand(flared([2, 164], [-20, 146]), STAGGERED)],
  },
  'Biceps curl': {
    gear: [dumbbells],
    keys: [stand(bend(2, 8)), stand(bend(8, 150))],
  },
};
