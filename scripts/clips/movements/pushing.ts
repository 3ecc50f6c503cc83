import { barbell, bench, box, cable, cushion, dumbbell, dumbbells, frame, mat } from '../gear';
import type { Movements } from '../movement';
import { at, bend, flared, flat, held, type Limbs, type Pose, pose, via } from '../pose';
import { facing, onBack, plank, stand } from '../stances';

const FLAT_BENCH = bench(-88, 16, 42);
const onBench = (hands: Limbs): Pose => pose(0, 53, -90, hands, flat(48));
const onIncline = (hands: Limbs): Pose => pose(0, 53, -52, hands, flat(48));
const UNDER_CHEST = at(-4, 4);
const onKnees = (torso: number): Pose => pose(-84, 7, torso, UNDER_CHEST, bend(-torso, -110), { reach: 44 });
const PIKE_TOES = at(-88, 17.5, 62);
const pastFace = via(pose(2, 94, -3, at(15, 176), flat(0), { nod: -10 }));
const AT_SHOULDERS = bend(35, 192);
const CROSSED = bend(5, -65);

export const PUSHING: Movements = {
  'Bench press': {
    poster: 0,
    gear: [FLAT_BENCH, barbell],
    keys: [onBench(flared([-51, 110], [-51, 82])), onBench(flared([-35, 68], [-34, 40]))],
  },
  'Incline dumbbell press': {
    poster: 0,
    gear: [bench(-18, 20, 42), cushion([-9, 41], [-70, 88]), frame([-45, 66], [-45, 2]), dumbbells],
    keys: [onIncline(flared([-39, 142], [-40, 114])), onIncline(flared([-29, 94], [-29, 66]))],
  },
  'Dumbbell floor press': {
    poster: 0,
    gear: [mat, dumbbells],
    keys: [onBack(bend(178, 180)), ...held(onBack(bend(77, 180)), 0.3)],
  },
  'Push-up': {
    reps: 5,
    keys: [plank(60, UNDER_CHEST), plank(23, UNDER_CHEST)],
  },
  'Incline push-up': {
    reps: 5,
    gear: [box(-26, 24, 45)],
    keys: [plank(104, at(-18, 49)), plank(72, at(-18, 49))],
  },
  'Kneeling push-up': {
    reps: 5,
    gear: [mat],
    keys: [onKnees(56), onKnees(80)],
  },
  'Decline push-up': {
    gear: [box(-158, -114, 36)],
    keys: [plank(59.5, UNDER_CHEST, [-133, 54.5]), plank(27, UNDER_CHEST, [-133, 54.5])],
  },
  'Pike push-up': {
    keys: [pose(-52, 95, 134, at(4, 4), PIKE_TOES), pose(-27, 78, 136, at(4, 4), PIKE_TOES, { nod: -15 })],
  },
  'Bench dip': {
    gear: [box(-62, -14, 44)],
    keys: [pose(0, 52, -10, at(-18, 48), flat(62)), pose(0, 27, 0, at(-18, 48), flat(62))],
  },
  'Parallel bar dip': {
    gear: [frame([-45, 2], [-45, 112], [45, 112], [45, 2])],
    keys: [pose(-4, 120, 8, at(0, 115), CROSSED), pose(-4, 98, 28, at(0, 115), CROSSED)],
  },
  'Overhead press': {
    gear: [barbell],
    keys: [stand(at(13, 149)), pastFace, stand(at(1, 203)), pastFace],
  },
  'Dumbbell shoulder press': {
    front: true,
    gear: [dumbbells],
    keys: [facing(bend(62, 178)), facing(bend(172, 184))],
  },
  Thruster: {
    poster: 0,
    reps: 5,
    gear: [dumbbells],
    keys: [
      pose(-19, 45, 24, AT_SHOULDERS, flat(0)),
      via(pose(-2, 91, 2, AT_SHOULDERS, flat(0)), 0.7),
      stand(bend(176, 180), flat(0), { time: 0.7 }),
      via(pose(-2, 91, 2, AT_SHOULDERS, flat(0))),
    ],
  },
  'Lateral raise': {
    front: true,
    gear: [dumbbells],
    keys: [facing(bend(12, 8)), facing(bend(90, 82))],
  },
  'Front raise': {
    gear: [dumbbells],
    keys: [stand(bend(8, 14)), stand(bend(86, 94))],
  },
  'Triceps pushdown': {
    poster: 0,
    reps: 5,
    gear: [cable([50, 190])],
    keys: [pose(-5, 93, 10, bend(4, 115), flat(0)), pose(-5, 93, 10, bend(4, 10), flat(0))],
  },
  'Overhead triceps extension': {
    gear: [dumbbell],
    edged: true,
    keys: [stand(bend(178, 180)), stand(bend(180, 298))],
  },
  'Skull crusher': {
    gear: [FLAT_BENCH, dumbbells],
    keys: [onBench(bend(200)), onBench(bend(208, 292))],
  },
};
