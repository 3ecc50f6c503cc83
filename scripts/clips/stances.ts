import { at, bend, degrees, flat, LEG, type Limbs, type Point, type Pose, pose, TORSO } from './pose';

export const HANGING = bend(2, 4);
export const ON_HIPS = bend(-35, 30);
export const KNEELING = bend(0, -90, 165);

export const stand = (hands: Limbs = HANGING, feet: Limbs = flat(0), more: Partial<Pose> = {}): Pose =>
  pose(0, 94, 0, hands, feet, more);

/** Seen from the front. */
export const facing = (hands: Limbs, feet: Limbs = flat(13)): Pose => pose(0, 94, 0, hands, feet);

export const ARMS_ON_FLOOR = at(4, 5);
export const onBack = (hands: Limbs = ARMS_ON_FLOOR, feet: Limbs = flat(46), more: Partial<Pose> = {}): Pose =>
  pose(0, 12, -90, hands, feet, more);

export const PALMS = at(0, 4);
export const allFours = (more: Partial<Pose> = {}): Pose => pose(-51, 51, 79, PALMS, KNEELING, more);

const LEGS = LEG[0] + LEG[1];
const PLANK_ANKLE: Point = [-128, 18.5];
export const PLANK_TOES = at(...PLANK_ANKLE, 80);

/** A straight body from the ankles to shoulders at this height. */
export function plank(shoulderY: number, hands: Limbs = PALMS, ankle = PLANK_ANKLE): Pose {
  return pose(...ankle, degrees(Math.acos((shoulderY - ankle[1]) / (LEGS + TORSO))), hands, at(...ankle, 80), {
    reach: LEGS,
  });
}

/** Shoulders on the floor or a bench, with the torso turned about them. */
export const bridge = (shoulder: Point, torso: number, hands: Limbs, feet: Limbs): Pose =>
  pose(...shoulder, torso, hands, feet, { reach: -TORSO, nod: Math.max(0, -90 - torso) });

/** Hands behind the neck, holding a bar on the upper back. */
export const barOnBack = (torso: number): Limbs => bend(-35 - torso, 163 - torso);
