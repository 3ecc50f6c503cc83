// Lengths are centimetres, with the floor at y = 0. Seen from the side, the figure faces right.

export type Point = [x: number, y: number];

export const TORSO = 52;
export const ARM: Point = [29, 28];
export const LEG: Point = [44, 43];
const ANKLE_HEIGHT = 7;
/** From the ankle, with the foot flat. */
export const TOE: Point = [15, -4];

/**
 * A hand or ankle fixed at a point, or a limb's two angles: 0 is down, 90 forward and 180 up.
 * `pitch` turns the foot's toes down, or cocks the wrist.
 * `joint` places an elbow or knee that points partly at the viewer, which a flat two-bone solution cannot show.
 */
export type Limb = ({ pin: Point; joint?: Point } | { angles: Point }) & { pitch?: number | undefined };

/** Both sides alike, or the near side and then the far one. */
export type Limbs = Limb | [Limb, Limb];

export interface Pose {
  /** The hip is `reach` along the torso's line from here, so that a straight body turns about its feet or shoulders. */
  pivot: Point;
  reach?: number;
  /** 0 is upright, 90 face down and -90 face up. */
  torso: number;
  /** How far the back rounds, or if negative arches. */
  round?: number;
  nod?: number;
  hands: Limbs;
  feet: Limbs;
  /** From the front: the arms are straight and point at the viewer. */
  foreshortened?: boolean;
  /** A thrown or hit ball. */
  ball?: Point;
  /** The figure moves through this pose without slowing. */
  passing?: boolean;
  /** The time taken to the next pose, relative to the others. */
  time?: number;
}

export const radians = (degrees: number): number => (degrees * Math.PI) / 180;
export const degrees = (angle: number): number => (angle * 180) / Math.PI;

/** Clockwise. */
export function turn([x, y]: Point, angle: number): Point {
  const [sin, cos] = [Math.sin(radians(angle)), Math.cos(radians(angle))];
  return [x * cos + y * sin, y * cos - x * sin];
}

export const plus = (a: Point, b: Point): Point => [a[0] + b[0], a[1] + b[1]];
export const along = (from: Point, angle: number, length: number): Point => plus(from, turn([0, -length], -angle));

export const at = (x: number, y: number, pitch?: number): Limb => ({ pin: [x, y], pitch });
export const flared = (pin: Point, joint: Point): Limb => ({ pin, joint });
export const bend = (upper: number, lower = upper, pitch?: number): Limb => ({ angles: [upper, lower], pitch });
export const flat = (x: number, floor = 0): Limb => at(x, floor + ANKLE_HEIGHT, 0);

/** The foot that was `flat(x)`, with its heel raised and its toes where they were. */
export function tiptoe(x: number, pitch: number, floor = 0): Limb {
  const [dx, dy] = turn(TOE, pitch);
  return at(x + TOE[0] - dx, floor + ANKLE_HEIGHT + TOE[1] - dy, pitch);
}

export function pose(x: number, y: number, torso: number, hands: Limbs, feet: Limbs, more: Partial<Pose> = {}): Pose {
  return { pivot: [x, y], torso, hands, feet, ...more };
}

export const via = (through: Pose, time = 1): Pose => ({ ...through, passing: true, time });
export const held = (still: Pose, time = 2): Pose[] => [{ ...still, time }, still];

/** The same pose on the other side. */
export function swapped(other: Pose): Pose {
  const swap = (limbs: Limbs): Limbs => (Array.isArray(limbs) ? [limbs[1], limbs[0]] : limbs);
  return { ...other, hands: swap(other.hands), feet: swap(other.feet) };
}

/** A continuous movement, from the sine and cosine of its phase. */
export function cycle(make: (sin: number, cos: number) => Pose): Pose[] {
  return Array.from({ length: 24 }, (_, step) => via(make(Math.sin(radians(step * 15)), Math.cos(radians(step * 15)))));
}
