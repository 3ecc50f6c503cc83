export const LOG_KINDS = ['workout', 'nutrition', 'weight'] as const;
export type LogKind = (typeof LOG_KINDS)[number];

export const MEALS = ['breakfast', 'lunch', 'dinner', 'snack'] as const;

export const GOAL_METRICS = ['workouts_per_week', 'calories_per_day', 'weight_kg', 'steps_per_day'] as const;
export type GoalMetric = (typeof GOAL_METRICS)[number];

/** What a quick entry offers. */
export const QUICK_ACTIVITIES = [
  'Tennis',
  'Pickleball',
  'Squash',
  'Racquetball',
  'Handball',
  'Run',
  'Walk',
  'Cycle',
  'Swim',
  'Yoga',
] as const;

/** What the health stores' workout types become. */
export const ACTIVITIES = [
  ...QUICK_ACTIVITIES,
  'Badminton',
  'Hike',
  'Row',
  'Elliptical',
  'HIIT',
  'Pilates',
  'Strength',
  'Workout',
] as const;
export type Activity = (typeof ACTIVITIES)[number];

export const MOST_EXERCISES = 60;
export const MOST_SETS = 60;
export const NOTE_LENGTH = 500;

export const SYNC_DAYS = 7;
export const WORKOUTS_PER_SYNC = 200;
