import type { Activity } from '@club/domain/tracking/kinds';
import {
  isHealthDataAvailable,
  queryStatisticsCollectionForQuantity,
  queryWorkoutSamplesWithAnchor,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import { type HealthStore, localDate, localMidnight, type WorkoutChanges } from './health-store';

const STEPS = 'HKQuantityTypeIdentifierStepCount';
const PAGE = 100;

// HKWorkoutActivityType
const TYPES: Record<number, Activity> = {
  4: 'Badminton',
  13: 'Cycle',
  16: 'Elliptical',
  20: 'Strength',
  23: 'Handball',
  24: 'Hike',
  34: 'Racquetball',
  35: 'Row',
  37: 'Run',
  43: 'Squash',
  46: 'Swim',
  48: 'Tennis',
  50: 'Strength',
  52: 'Walk',
  57: 'Yoga',
  63: 'HIIT',
  66: 'Pilates',
  79: 'Pickleball',
};

export const healthStore: HealthStore | undefined = {
  name: 'Apple Health',
  sources: 'Apple Watch, Garmin, Strava, Oura and WHOOP, and steps from Fitbit',
  // iOS hides a denial: reads simply come back empty.
  async connect() {
    if (!isHealthDataAvailable()) return 'unsupported';
    await requestAuthorization({ toRead: ['HKWorkoutTypeIdentifier', STEPS] });
    return 'ok';
  },
  async readWorkouts(since, cursor) {
    const changes: WorkoutChanges = { workouts: [], deletedIds: [], cursor: cursor ?? '' };
    for (let full = true; full; ) {
      const page = await queryWorkoutSamplesWithAnchor({
        limit: PAGE,
        anchor: changes.cursor || undefined,
        filter: { date: { startDate: since } },
      });
      for (const proxy of page.workouts) {
        const { uuid, startDate, duration, workoutActivityType } = proxy.toJSON();
        proxy.dispose();
        changes.workouts.push({
          sourceId: uuid,
          activity: TYPES[workoutActivityType] ?? 'Workout',
          start: startDate.toISOString(),
          durationMin: Math.round(duration.quantity / 60),
        });
      }
      changes.deletedIds.push(...page.deletedSamples.map(({ uuid }) => uuid));
      changes.cursor = page.newAnchor;
      full = page.workouts.length + page.deletedSamples.length >= PAGE;
    }
    return changes;
  },
  async readSteps(firstDay) {
    const startDate = localMidnight(firstDay);
    const days = await queryStatisticsCollectionForQuantity(
      STEPS,
      ['cumulativeSum'],
      startDate,
      { day: 1 },
      { unit: 'count', filter: { date: { startDate, endDate: new Date() } } },
    );
    return days.flatMap((day) =>
      day.startDate && day.sumQuantity
        ? { date: localDate(day.startDate), steps: Math.round(day.sumQuantity.quantity) }
        : [],
    );
  },
};
