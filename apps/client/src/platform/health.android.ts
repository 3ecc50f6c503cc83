import { dateOf } from '@club/domain/format/time';
import { minutesIn } from '@club/domain/time/span';
import type { Activity } from '@club/domain/tracking/kinds';
import {
  aggregateGroupByPeriod,
  getChanges,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  readRecords,
  requestPermission,
} from 'react-native-health-connect';
import { type HealthStore, localMidnight, type WorkoutChanges } from './health-store';

const SDK_READY = 3;

// ExerciseType, which has no pickleball.
const TYPES: Record<number, Activity> = {
  2: 'Badminton',
  8: 'Cycle',
  9: 'Cycle',
  25: 'Elliptical',
  35: 'Handball',
  36: 'HIIT',
  37: 'Hike',
  48: 'Pilates',
  50: 'Racquetball',
  53: 'Row',
  54: 'Row',
  56: 'Run',
  57: 'Run',
  66: 'Squash',
  70: 'Strength',
  73: 'Swim',
  74: 'Swim',
  76: 'Tennis',
  79: 'Walk',
  81: 'Strength',
  83: 'Yoga',
};

const from = (start: Date) =>
  ({ operator: 'between', startTime: start.toISOString(), endTime: new Date().toISOString() }) as const;

// The member may allow one kind and not the other, and a read of the other would be rejected.
async function mayRead(kind: 'ExerciseSession' | 'Steps'): Promise<boolean> {
  return (await initialize()) && (await getGrantedPermissions()).some(({ recordType }) => recordType === kind);
}

async function deletionsSince(cursor: string | undefined): Promise<Omit<WorkoutChanges, 'workouts'>> {
  const page = await getChanges({ changesToken: cursor || undefined, recordTypes: ['ExerciseSession'] });
  if (page.changesTokenExpired && cursor) return deletionsSince(undefined);
  const rest = page.hasMore
    ? await deletionsSince(page.nextChangesToken)
    : { deletedIds: [], cursor: page.nextChangesToken };
  return { ...rest, deletedIds: [...page.deletionChanges.map(({ recordId }) => recordId), ...rest.deletedIds] };
}

export const healthStore: HealthStore | undefined = {
  name: 'Health Connect',
  sources: 'Fitbit, Samsung Health, Strava, Oura, WHOOP and, on Android 14 or later, Garmin',
  async connect() {
    if ((await getSdkStatus()) !== SDK_READY || !(await initialize())) return 'unsupported';
    const granted = await requestPermission([
      { accessType: 'read', recordType: 'ExerciseSession' },
      { accessType: 'read', recordType: 'Steps' },
    ]);
    return granted.length > 0 ? 'ok' : 'denied';
  },
  async readWorkouts(since, cursor) {
    if (!(await mayRead('ExerciseSession'))) return { workouts: [], deletedIds: [], cursor: cursor ?? '' };
    const changes: WorkoutChanges = { ...(await deletionsSince(cursor)), workouts: [] };
    const timeRangeFilter = from(since);
    let pageToken: string | undefined;
    do {
      const page = await readRecords('ExerciseSession', { timeRangeFilter, pageToken });
      for (const { metadata, exerciseType, startTime, endTime } of page.records) {
        const [start, end] = [new Date(startTime), new Date(endTime)];
        changes.workouts.push({
          sourceId: metadata?.id ?? startTime,
          activity: TYPES[exerciseType] ?? 'Workout',
          start: start.toISOString(),
          durationMin: Math.round(minutesIn({ startsAt: start, endsAt: end })),
        });
      }
      pageToken = page.pageToken;
    } while (pageToken);
    return changes;
  },
  async readSteps(firstDay) {
    if (!(await mayRead('Steps'))) return [];
    const days = await aggregateGroupByPeriod({
      recordType: 'Steps',
      timeRangeFilter: from(localMidnight(firstDay)),
      timeRangeSlicer: { period: 'DAYS', length: 1 },
    });
    // These times are local, with no zone.
    return days.map(({ startTime, result }) => ({ date: dateOf(startTime), steps: result.COUNT_TOTAL }));
  },
};
