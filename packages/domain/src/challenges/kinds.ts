import { countOf } from '../format/names';

export const CHALLENGE_METRICS = ['checkins', 'workouts', 'steps', 'minutes'] as const;
export type ChallengeMetric = (typeof CHALLENGE_METRICS)[number];

/** `judging` is after the month and its grace, until a manager confirms. */
export const CHALLENGE_STATES = ['upcoming', 'open', 'running', 'grace', 'judging', 'final'] as const;

export const isJoinable = (state: (typeof CHALLENGE_STATES)[number]): boolean =>
  state === 'upcoming' || state === 'open';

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
