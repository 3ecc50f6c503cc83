import { dateOf } from '@club/domain/format/time';
import { MINUTE_MS } from '@club/domain/time/plain-date';
import type { SyncInput } from '@club/domain/tracking/schemas';
import type { Outcome } from './outcome';

export interface WorkoutChanges extends Pick<SyncInput, 'workouts' | 'deletedIds'> {
  /** Give it to the next read, but only once the club has these changes. */
  cursor: string;
}

/** Apple Health or Health Connect. */
export interface HealthStore {
  name: string;
  /** The trackers and apps that write to it. */
  sources: string;
  connect(): Promise<Outcome>;
  readWorkouts(since: Date, cursor: string | undefined): Promise<WorkoutChanges>;
  /** The store's own total for each of the phone's days, in which phone and watch are not counted twice. */
  readSteps(firstDay: string): Promise<SyncInput['steps']>;
}

export const localMidnight = (date: string): Date => new Date(`${date}T00:00:00`);

export function localDate(instant: Date): string {
  return dateOf(new Date(instant.getTime() - instant.getTimezoneOffset() * MINUTE_MS).toISOString());
}
