import * as kit from '@kingstinct/react-native-healthkit';
import * as connect from 'react-native-health-connect';
import { healthStore as android } from './health.android';
import { healthStore as ios } from './health.ios';

const SINCE = new Date('2027-03-01T00:00:00Z');
const START = '2027-03-04T07:00:00.000Z';

beforeEach(() => jest.resetAllMocks());

describe('Apple Health', () => {
  test('asks to read workouts and steps, and nothing else', async () => {
    kit.isHealthDataAvailable.mockReturnValueOnce(false).mockReturnValueOnce(true);
    expect([await ios.connect(), await ios.connect()]).toEqual(['unsupported', 'ok']);
    expect(kit.requestAuthorization.mock.calls).toEqual([
      [{ toRead: ['HKWorkoutTypeIdentifier', 'HKQuantityTypeIdentifierStepCount'] }],
    ]);
  });

  test('follows the anchor through full pages, with deletions, and frees each native object', async () => {
    const dispose = jest.fn();
    const workout = (uuid) => ({
      dispose,
      toJSON: () => ({
        uuid,
        startDate: new Date(START),
        workoutActivityType: 79,
        duration: { unit: 's', quantity: 2520 },
      }),
    });
    kit.queryWorkoutSamplesWithAnchor.mockImplementation(async ({ anchor, limit }) =>
      anchor === 'old'
        ? {
            workouts: Array.from({ length: limit }, (_, index) => workout(`w${index}`)),
            deletedSamples: [],
            newAnchor: 'middle',
          }
        : { workouts: [workout('last')], deletedSamples: [{ uuid: 'gone' }], newAnchor: 'new' },
    );
    const { workouts, ...rest } = await ios.readWorkouts(SINCE, 'old');
    expect([workouts.at(-1), rest]).toEqual([
      { sourceId: 'last', activity: 'Pickleball', start: START, durationMin: 42 },
      { deletedIds: ['gone'], cursor: 'new' },
    ]);
    expect([workouts.length, dispose.mock.calls.length]).toEqual([101, 101]);
  });

  test('takes the store’s own daily total, and skips a day with none', async () => {
    kit.queryStatisticsCollectionForQuantity.mockResolvedValue([
      { startDate: new Date(2027, 2, 4), sumQuantity: { unit: 'count', quantity: 6100.2 } },
      { startDate: new Date(2027, 2, 5) },
    ]);
    expect(await ios.readSteps('2027-03-04')).toEqual([{ date: '2027-03-04', steps: 6100 }]);
    expect(kit.queryStatisticsCollectionForQuantity.mock.calls[0].slice(1, 4)).toEqual([
      ['cumulativeSum'],
      new Date(2027, 2, 4),
      { day: 1 },
    ]);
  });
});

describe('Health Connect', () => {
  function grant(...kinds) {
    const granted = kinds.map((recordType) => ({ accessType: 'read', recordType }));
    connect.getSdkStatus.mockResolvedValue(3);
    connect.initialize.mockResolvedValue(true);
    connect.requestPermission.mockResolvedValue(granted);
    connect.getGrantedPermissions.mockResolvedValue(granted);
  }

  test('reports a denial, and reads only what was granted', async () => {
    grant();
    expect([await android.connect(), await android.readSteps('2027-03-04')]).toEqual(['denied', []]);
    grant('Steps');
    connect.aggregateGroupByPeriod.mockResolvedValue([
      { startTime: '2027-03-04T00:00', result: { COUNT_TOTAL: 6100 } },
    ]);
    expect([
      await android.connect(),
      await android.readSteps('2027-03-04'),
      (await android.readWorkouts(SINCE)).workouts,
    ]).toEqual(['ok', [{ date: '2027-03-04', steps: 6100 }], []]);
  });

  test('pages records to an empty token, pages deletions, and replaces an expired token', async () => {
    grant('ExerciseSession');
    connect.readRecords.mockImplementation(async (_kind, { pageToken }) => ({
      records: [
        { metadata: { id: pageToken ?? 'one' }, exerciseType: 66, startTime: START, endTime: '2027-03-04T07:45:00Z' },
      ],
      pageToken: pageToken ? '' : 'two',
    }));
    const pages = {
      old: { deletionChanges: [{ recordId: 'a' }], hasMore: true, nextChangesToken: 'more' },
      more: { deletionChanges: [{ recordId: 'b' }], nextChangesToken: 'new' },
      dead: { changesTokenExpired: true },
    };
    connect.getChanges.mockImplementation(async ({ changesToken }) => ({
      deletionChanges: [],
      nextChangesToken: 'fresh',
      ...pages[changesToken],
    }));
    expect(await android.readWorkouts(SINCE, 'old')).toMatchObject({
      workouts: [{ sourceId: 'one', activity: 'Squash', durationMin: 45 }, { sourceId: 'two' }],
      deletedIds: ['a', 'b'],
      cursor: 'new',
    });
    expect((await android.readWorkouts(SINCE, 'dead')).cursor).toBe('fresh');
  });
});
