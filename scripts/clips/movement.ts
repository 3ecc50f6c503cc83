import { CLIP_SECONDS } from '@club/domain/videos/exercises';
import type { Gear } from './gear';
import type { Pose } from './pose';
import { type Skeleton, skeletonAt } from './skeleton';

export const FRAMES_A_SECOND = 30;

export interface Movement {
  keys: Pose[];
  gear?: Gear[];
  /** In one clip. It must divide the clip's number of frames. */
  reps?: number;
  /** Seen from the front, not the side. */
  front?: boolean;
  /** The near arm lies over the face, and needs an edge to be told from it. */
  edged?: boolean;
  /** The index of the key pose on its thumbnail. Left out, the thumbnail is the middle of the repetition. */
  poster?: number;
}

/** By the exercise's name in the catalogue. */
export type Movements = Record<string, Movement>;

export const repsOf = ({ reps = 4 }: Movement): number => reps;
const lengthOf = (movement: Movement): number => (CLIP_SECONDS * FRAMES_A_SECOND) / repsOf(movement);

/** The frames of one repetition. */
export function framesOf(movement: Movement): Skeleton[] {
  const length = lengthOf(movement);
  return Array.from({ length }, (_, frame) => skeletonAt(movement.keys, frame / length, movement.front));
}

/** The frame of one repetition that is nearest to each key pose. */
export function keyFramesOf(movement: Movement): number[] {
  const timeBefore = (index: number): number =>
    movement.keys.slice(0, index).reduce((total, { time = 1 }) => total + time, 0);
  const length = lengthOf(movement);
  return movement.keys.map(
    (_, index) => Math.round((length * timeBefore(index)) / timeBefore(movement.keys.length)) % length,
  );
}
