import { band, box, frame, medicineBall, paddle, racquet, smallBall, wall, wristWeight } from '../gear';
import type { Movements } from '../movement';
import { at, bend, flared, flat, held, type Limbs, type Point, type Pose, pose, tiptoe, via } from '../pose';
import { facing } from '../stances';

/** From the front: both hands meet before the body, this far above the hips. */
const together = (x: number, y: number, height: number, wrist = 0): Limbs => [
  { ...flared([x + 2, y + height], [x + 25, y + 28]), pitch: wrist },
  flared([x - 2, y + height + 3], [x - 25, y + 28]),
];
const ready = (x: number, y: number, right: number, left: number, lift = 0): Pose =>
  pose(x, y, 0, together(x, y, 8, -92), [flat(right, lift), flat(left, lift)]);
const gathered = (x: number): Pose => via(ready(x, 92, x + 16, x - 16, 6));
const skate = (side: number): Pose =>
  pose(
    58 * side,
    76,
    10 * side,
    [bend(40 * side, 55 * side), bend(25 * side, 45 * side)],
    side > 0
      ? [flared([62, 7], [65, 43]), flared([106, 22], [74, 44])]
      : [flared([-106, 22], [-74, 44]), flared([-62, 7], [-65, 43])],
  );
const leap = via(pose(0, 102, 0, bend(25), at(28, 26)));
const astride = (x: number, y: number): Pose => pose(x, y, 0, together(x, y, 38), flat(52));
const waiting = pose(0, 87, 14, [bend(15, 95, 45), bend(25, 100)], flat(0));
const reaching = via(pose(20, 84, 14, [bend(30, 150, 40), bend(-15, 10)], [at(58, 20, -15), tiptoe(0, 12)]), 0.7);
const CLOSED: Limbs = [tiptoe(-36, 12), flat(28)];
const THROUGH: Limbs = [tiptoe(-36, 58), flat(28)];
const SERVING: Limbs = [flat(-18), flat(14)];
const DINKING: Limbs = [tiptoe(-30, 20), flat(22)];
const dink = (arm: number, ball: Point): Pose =>
  pose(-12, 66, 36, [bend(arm, arm + 14, 22), bend(15, 85)], DINKING, { ball, nod: -18 });
const wrist = (lower: number): Pose => pose(0, 52, 38, [bend(-18, 90, lower), bend(-10, 40)], flat(44));
const STAGGERED: Limbs = [flat(-20), flat(20)];

export const RACQUET: Movements = {
  'Split step': {
    reps: 8,
    front: true,
    gear: [racquet],
    keys: [
      { ...ready(0, 91, 17, -17), time: 0.6 },
      via(ready(0, 100, 24, -24, 10), 0.5),
      { ...ready(0, 76, 36, -36), time: 0.7 },
      via(ready(0, 92, 26, -26, 4), 0.6),
    ],
  },
  'Lateral shuffle': {
    reps: 5,
    front: true,
    gear: [racquet],
    keys: [
      ready(-70, 78, -34, -106),
      gathered(-35),
      via(ready(0, 80, 36, -36)),
      gathered(35),
      ready(70, 78, 106, 34),
      gathered(35),
      via(ready(0, 80, 36, -36)),
      gathered(-35),
    ],
  },
  'Skater hop': {
    reps: 6,
    front: true,
    keys: [...held(skate(1), 0.4), leap, ...held(skate(-1), 0.4), leap],
  },
  'Side lunge': {
    poster: 1,
    reps: 3,
    front: true,
    keys: [astride(0, 83), astride(27, 60), astride(0, 83), astride(-27, 60)],
  },
  'Squash lunge': {
    gear: [racquet],
    keys: [
      waiting,
      reaching,
      ...held(pose(72, 52, 30, [bend(52, 62, 22), bend(-70, -60)], [flat(112), tiptoe(0, 62)], { nod: -12 }), 0.3),
      reaching,
    ],
  },
  'Shadow forehand': {
    poster: 1,
    gear: [racquet],
    keys: [
      pose(-2, 86, 10, [bend(15, 95, 45), bend(25, 100)], CLOSED),
      pose(-14, 82, 2, [bend(-55, -70, -75), bend(80)], CLOSED, { time: 0.5 }),
      via(pose(-6, 78, 8, [bend(-30, -25, -50), bend(65, 75)], CLOSED), 0.3),
      via(pose(8, 84, 8, [bend(52, 72, 5), bend(10, 90)], [tiptoe(-36, 40), flat(28)]), 0.5),
      pose(14, 88, 2, [bend(105, 215, 55), bend(5, 130)], THROUGH),
    ],
  },
  'Shadow serve': {
    poster: 2,
    reps: 3,
    gear: [racquet],
    keys: [
      pose(-2, 91, 8, [bend(20, 65, 15), bend(30, 70)], SERVING, { time: 0.8 }),
      via(pose(-6, 91, -2, [bend(-45, -50, 0), bend(95)], SERVING), 0.8),
      pose(6, 78, -16, [bend(-80, -170, -10), bend(168)], [tiptoe(-18, 25), tiptoe(14, 20)], { nod: -25, time: 0.4 }),
      via(
        pose(10, 94, -6, [bend(-175, -65, 55), bend(90, 110)], [tiptoe(-18, 45), tiptoe(14, 35)], { nod: -25 }),
        0.25,
      ),
      via(
        pose(16, 106, 8, [bend(-193, -193, -12), bend(15, 110)], [at(-4, 24, 55), at(18, 20, 50)], { nod: -25 }),
        0.5,
      ),
      pose(16, 84, 36, [bend(-335, -345, -15), bend(-25, 40)], [at(-44, 40, 80), flat(24)]),
      via(pose(-2, 91, 8, [bend(-340, -295, 15), bend(30, 70)], SERVING), 1e-9),
    ],
  },
  'Shadow volley': {
    reps: 6,
    gear: [racquet],
    keys: [
      waiting,
      via(pose(8, 87, 10, [bend(12, 120, 62), bend(40, 95)], [flat(0), at(28, 18, -10)]), 0.6),
      pose(32, 74, 18, [bend(62, 98, 58), bend(-30, -10)], [tiptoe(0, 45), flat(62)]),
      via(pose(12, 85, 14, [bend(30, 100, 50), bend(10, 70)], [tiptoe(0, 10), at(30, 16, 0)]), 0.7),
    ],
  },
  'Pickleball dink': {
    reps: 5,
    gear: [paddle, smallBall, frame([150, 2], [150, 86])],
    keys: [
      via(dink(24, [158, 100]), 0.7),
      via(dink(8, [112, 62]), 0.4),
      via(dink(4, [92, 5]), 0.4),
      via(dink(22, [72, 46]), 0.6),
      via(dink(46, [116, 96]), 0.6),
      via(dink(36, [165, 104]), 0.3),
    ],
  },
  'Medicine ball chest pass': {
    reps: 6,
    gear: [medicineBall, wall(132)],
    keys: [
      pose(-8, 84, 8, bend(-20, 105), STAGGERED, { ball: [25, 117] }),
      via(pose(4, 88, 10, bend(88), STAGGERED, { ball: [78, 138] }), 0.4),
      via(pose(6, 88, 10, bend(90), STAGGERED, { ball: [120, 146] }), 0.5),
      via(pose(2, 88, 8, bend(70, 95), STAGGERED, { ball: [72, 132] })),
    ],
  },
  'Band pull-apart': {
    reps: 5,
    front: true,
    gear: [band],
    keys: [at(20, 138), at(72, 141)].map((hands) => ({ ...facing(hands), foreshortened: true })),
  },
  'Wrist curl': {
    reps: 6,
    gear: [box(-26, 18, 41), wristWeight],
    keys: [wrist(-55), wrist(55)],
  },
  'Pogo hop': {
    reps: 20,
    keys: [pose(2, 93, 2, bend(-12, 70), tiptoe(0, 10)), pose(5, 112, 0, bend(8, 100), at(4, 26, 25))],
  },
};
