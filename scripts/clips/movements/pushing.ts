import { barbell, bench, box, cable, cushion, dumbbell, dumbbells, frame, mat } from '../gear';
import type { Movements } from '../movement';
import { at, bend, flared, flat, held, type Limbs, type Pose, pose, via } from '../pose';
import { facing, onBack, PALMS, plank, stand } from '../stances';

const FLAT_BENCH = bench(-88, 16, 42);
const onBench = (hands: Limbs): Pose => pose(0, 53, -90, hands, flat(48));
const onIncline = (hands: Limbs): Pose => pose(0, 53, -52, hands, flat(48));
const onKnees = (torso: number): Pose => pose(-84, 7, torso, PALMS, bend(-torso, -110), { reach: 44 });
const PIKE_TOES = at(-88, 17.5, 62);
const pastFace = via(pose(2, 94, -3, at(15, 176), flat(0), { nod: -10 }));
const AT_SHOULDERS = bend(35, 192);
const CROSSED = bend(5, -65);

export const PUSHING: Movements = {
  'Bench press': {
    cues: ['Feet planted, shoulders back', 'Touch your lower chest', 'Press up over your shoulders'],
    gear: [FLAT_BENCH, barbell],
    keys: [onBench(flared([-51, 110], [-51, 82])), onBench(flared([-35, 68], [-34, 40]))],
  },
  'Incline dumbbell press': {
    cues: ['Set the bench low', 'Wrists over elbows', 'Press straight up'],
    gear: [bench(-18, 20, 42), cushion([-9, 41], [-70, 88]), frame([-45, 66], [-45, 2]), dumbbells],
    keys: [onIncline(flared([-39, 142], [-40, 114])), onIncline(flared([-29, 94], [-29, 66]))],
  },
  'Dumbbell floor press': {
    cues: ['Lower until your elbows touch', 'Pause on the floor', 'Press to straight arms'],
    gear: [mat, dumbbells],
    keys: [onBack(bend(178, 180)), ...held(onBack(bend(77, 180)), 0.3)],
  },
  'Push-up': {
    cues: ['One line from head to heels', 'Elbows angled back', 'Chest almost to the floor'],
    reps: 5,
    keys: [plank(61), plank(23)],
  },
  'Incline push-up': {
    cues: ['Hands under your chest', 'Keep your hips in line', 'Bring your chest to the edge'],
    reps: 5,
    gear: [box(-26, 24, 45)],
    keys: [plank(104, at(-18, 49)), plank(72, at(-18, 49))],
  },
  'Kneeling push-up': {
    cues: ['One line from head to knees', 'Lower with control', 'Push the floor away'],
    reps: 5,
    gear: [mat],
    keys: [onKnees(56), onKnees(80)],
  },
  'Decline push-up': {
    cues: ['Toes on the box', 'Do not let your hips sag', 'Look at the floor'],
    gear: [box(-160, -116, 36)],
    keys: [plank(61, PALMS, [-134, 54.5]), plank(27, PALMS, [-134, 54.5])],
  },
  'Pike push-up': {
    cues: ['Keep your hips high', 'Lower your head in front of your hands', 'Press back up'],
    keys: [pose(-52, 95, 134, at(4, 4), PIKE_TOES), pose(-27, 78, 136, at(4, 4), PIKE_TOES, { nod: -15 })],
  },
  'Bench dip': {
    cues: ['Stay close to the box', 'Elbows point straight back', 'Stop at a right angle'],
    gear: [box(-62, -14, 44)],
    keys: [pose(0, 52, -10, at(-18, 48), flat(62)), pose(0, 27, 0, at(-18, 48), flat(62))],
  },
  'Parallel bar dip': {
    cues: ['Lean a little forward', 'Lower until your upper arm is level', 'Shoulders away from your ears'],
    gear: [frame([-45, 2], [-45, 112], [45, 112], [45, 2])],
    keys: [pose(-4, 120, 8, at(0, 115), CROSSED), pose(-4, 98, 28, at(0, 115), CROSSED)],
  },
  'Overhead press': {
    cues: ['Squeeze your glutes', 'Press close to your face', 'Finish over your shoulders'],
    gear: [barbell],
    keys: [stand(at(13, 149)), pastFace, stand(at(1, 203)), pastFace],
  },
  'Dumbbell shoulder press': {
    cues: ['Forearms stay vertical', 'Press up and slightly in', 'Keep your ribs down'],
    front: true,
    gear: [dumbbells],
    keys: [facing(bend(62, 178)), facing(bend(172, 184))],
  },
  Thruster: {
    cues: ['Squat with the weights at your shoulders', 'Stand fast', 'Press in the same movement'],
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
    cues: ['Lead with your elbows', 'Stop at shoulder height', 'Do not shrug'],
    front: true,
    gear: [dumbbells],
    keys: [facing(bend(12, 8)), facing(bend(90, 82))],
  },
  'Front raise': {
    cues: ['Keep a soft elbow', 'Lift to shoulder height', 'Do not lean back'],
    gear: [dumbbells],
    keys: [stand(bend(8, 14)), stand(bend(86, 94))],
  },
  'Triceps pushdown': {
    cues: ['Pin your elbows to your sides', 'Straighten fully', 'Return slowly'],
    reps: 5,
    gear: [cable([50, 190])],
    keys: [pose(-5, 93, 10, bend(4, 115), flat(0)), pose(-5, 93, 10, bend(4, 10), flat(0))],
  },
  'Overhead triceps extension': {
    cues: ['Elbows point up', 'Lower behind your head', 'Keep your ribs down'],
    gear: [dumbbell],
    keys: [stand(bend(174, 180)), stand(bend(170, 292))],
  },
  'Skull crusher': {
    cues: ['Upper arms stay still', 'Lower beside your ears', 'Straighten without snapping'],
    gear: [FLAT_BENCH, dumbbells],
    keys: [onBench(bend(192)), onBench(bend(196, 298))],
  },
};
