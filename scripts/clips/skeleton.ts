import { ARM, along, degrees, LEG, type Limb, type Limbs, type Point, type Pose, plus, TOE, TORSO, turn } from './pose';

export interface Chain {
  root: Point;
  joint: Point;
  end: Point;
  pitch: number;
  /** Above 1, the limb had to be lengthened to reach its point. */
  stretch: number;
}

export interface Skeleton {
  hip: Point;
  spine: Point;
  shoulder: Point;
  head: Point;
  headAngle: number;
  arms: [Chain, Chain];
  legs: [Chain, Chain];
  ball: Point | undefined;
  /** How far through a repetition, from 0 to 1. */
  phase: number;
}

// A limb this close to its full length is drawn straight, so that a locked knee does not wobble.
const NEARLY_STRAIGHT = 0.985;
// Below this lean the pelvis stays level.
const LYING_DOWN = 45;
// From the front a knee bends mostly towards the viewer, so only part of the bend shows.
const BEND_SEEN = 0.45;
const HALF_WIDTH = { hands: 16, feet: 8 };

const mix = (a: number, b: number, t: number): number => a + (b - a) * t;
export const mixPoints = (a: Point, b: Point, t: number): Point => [mix(a[0], b[0], t), mix(a[1], b[1], t)];
export const angleTo = (from: Point, to: Point): number => degrees(Math.atan2(to[0] - from[0], from[1] - to[1]));
export const toeOf = ({ end, pitch }: Chain): Point => plus(end, turn(TOE, pitch));

const hipOf = ({ pivot, torso, reach = 0 }: Pose): Point => plus(pivot, turn([0, reach], torso));

type Part = 'hands' | 'feet';

function sideOf(limbs: Limbs, side: 0 | 1, front: boolean): Limb {
  if (Array.isArray(limbs)) return limbs[side];
  if (side === 0 || !front) return limbs;
  const mirrored = ([x, y]: Point): Point => [-x, y];
  return 'pin' in limbs
    ? { ...limbs, pin: mirrored(limbs.pin), ...(limbs.joint && { joint: mirrored(limbs.joint) }) }
    : { ...limbs, angles: [-limbs.angles[0], -limbs.angles[1]] };
}

/** Two-bone inverse kinematics for a pinned limb. Knees bend forwards and elbows backwards, or from the front outwards. */
function chainOf(body: Pose, part: Part, side: 0 | 1, front: boolean, limb = sideOf(body[part], side, front)): Chain {
  const mirror = front && side === 1 ? -1 : 1;
  const root = plus(
    hipOf(body),
    turn(
      [front ? HALF_WIDTH[part] * mirror : 0, part === 'hands' ? TORSO : 0],
      part === 'feet' && Math.abs(body.torso) < LYING_DOWN ? 0 : body.torso,
    ),
  );
  const [upper, lower] = part === 'hands' ? ARM : LEG;
  if ('angles' in limb) {
    const joint = along(root, limb.angles[0], upper);
    return {
      root,
      joint,
      end: along(joint, limb.angles[1], lower),
      pitch: limb.pitch ?? (part === 'feet' && !front ? 20 - limb.angles[1] : 0),
      stretch: 1,
    };
  }
  const distance = Math.hypot(limb.pin[0] - root[0], limb.pin[1] - root[1]);
  const scale = Math.max(NEARLY_STRAIGHT, distance / (upper + lower));
  const cosine = ((upper * scale) ** 2 + distance ** 2 - (lower * scale) ** 2) / (2 * upper * scale * distance);
  const opening = degrees(Math.acos(Math.min(1, cosine))) * mirror * (part === 'hands' ? -1 : 1);
  const seen = part === 'feet' ? (front ? BEND_SEEN : 1) : Number(!body.foreshortened);
  return {
    root,
    joint:
      limb.joint ??
      mixPoints(mixPoints(root, limb.pin, 0.5), along(root, angleTo(root, limb.pin) + opening, upper * scale), seen),
    end: limb.pin,
    pitch: limb.pitch ?? 0,
    stretch: scale,
  };
}

function between(from: Pose, to: Pose, t: number, front: boolean): Omit<Skeleton, 'phase'> {
  const torso = mix(from.torso, to.torso, t);
  const place =
    from.reach === to.reach
      ? { pivot: mixPoints(from.pivot, to.pivot, t) }
      : { pivot: mixPoints(hipOf(from), hipOf(to), t), reach: 0 };
  const body = { ...from, ...place, torso };
  function chain(part: Part, side: 0 | 1): Chain {
    const [a, b] = [sideOf(from[part], side, front), sideOf(to[part], side, front)];
    const [start, finish] = [chainOf(from, part, side, front), chainOf(to, part, side, front)];
    const placed = 'joint' in a || 'joint' in b ? { joint: mixPoints(start.joint, finish.joint, t) } : {};
    const path =
      'angles' in a && 'angles' in b
        ? { angles: mixPoints(a.angles, b.angles, t) }
        : { pin: mixPoints(start.end, finish.end, t), ...placed };
    return chainOf(body, part, side, front, { ...path, pitch: mix(start.pitch, finish.pitch, t) });
  }
  const hip = hipOf(body);
  const round = mix(from.round ?? 0, to.round ?? 0, t);
  const shoulder = plus(hip, turn([0, TORSO], torso));
  const headAngle = torso + round * 1.5 + mix(from.nod ?? 0, to.nod ?? 0, t);
  return {
    hip,
    shoulder,
    headAngle,
    spine: plus(hip, turn([-round, TORSO / 2], torso)),
    head: plus(shoulder, turn([0, 21], headAngle)),
    arms: [chain('hands', 0), chain('hands', 1)],
    legs: [chain('feet', 0), chain('feet', 1)],
    ball: from.ball && to.ball && mixPoints(from.ball, to.ball, t),
  };
}

/** The figure `phase` of the way through one repetition, which ends where it began. */
export function skeletonAt(keys: Pose[], phase: number, front = false): Skeleton {
  let left = phase * keys.reduce((total, { time = 1 }) => total + time, 0);
  for (const [index, from] of keys.entries()) {
    const to = keys[(index + 1) % keys.length] as Pose;
    const t = left / (from.time ?? 1);
    left -= from.time ?? 1;
    if (t >= 1 && index < keys.length - 1) continue;
    // A cubic that is at rest at each end, unless the figure passes through there.
    const eased = t * t * (3 - 2 * t) + (from.passing ? t * (1 - t) ** 2 : 0) - (to.passing ? t * t * (1 - t) : 0);
    return { ...between(from, to, eased, front), phase };
  }
  throw new Error('A movement needs a pose.');
}
