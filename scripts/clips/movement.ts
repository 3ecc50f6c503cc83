import { CLIP_SECONDS } from '@club/domain/videos/exercises';
import type { Gear } from './gear';
import type { Pose } from './pose';
import { type Skeleton, skeletonAt } from './skeleton';

export const FRAMES_A_SECOND = 30;

export interface Movement {
  cues: string[];
  keys: Pose[];
  gear?: Gear[];
  /** In one clip. It must divide the clip's number of frames. */
  reps?: number;
  /** Seen from the front, not the side. */
  front?: boolean;
}

/** By the exercise's name in the catalogue. */
export type Movements = Record<string, Movement>;

export const repsOf = ({ reps = 4 }: Movement): number => reps;

/** The frames of one repetition. */
export function framesOf(movement: Movement): Skeleton[] {
  const length = (CLIP_SECONDS * FRAMES_A_SECOND) / repsOf(movement);
  return Array.from({ length }, (_, frame) => skeletonAt(movement.keys, frame / length, movement.front));
}
