import { countOf } from '../format/names';

export const CHALLENGE_METRICS = ['checkins', 'workouts', 'steps', 'minutes'] as const;
export type ChallengeMetric = (typeof CHALLENGE_METRICS)[number];

const NOUNS: Record<ChallengeMetric, string> = {
  checkins: 'check-in',
  workouts: 'workout',
  steps: 'step',
  minutes: 'active minute',
};

/** "12 check-ins" */
export function countIn(metric: ChallengeMetric, count: number): string {
  return countOf(count, NOUNS[metric]);
}
