import { DAY_MS } from '@club/domain/time/plain-date';
import { SYNC_DAYS, WORKOUTS_PER_SYNC } from '@club/domain/tracking/kinds';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { accountKey } from '@/core/account-storage';
import { dataOf, http } from '@/core/api/client';
import { healthStore } from '@/platform/health';
import type { Outcome } from '@/platform/outcome';

// The club records that a member has linked a store; only the phone that was given permission may read one.
const cursorKey = (accountId: string): string => accountKey(accountId, 'health-cursor');

export async function isLinkedHere(accountId: string): Promise<boolean> {
  return (await AsyncStorage.getItem(cursorKey(accountId))) !== null;
}

export async function syncHealth(accountId: string): Promise<void> {
  const cursor = await AsyncStorage.getItem(cursorKey(accountId));
  if (!healthStore || cursor === null) return;
  const { link, stepsFrom } = dataOf(await http.GET('/api/me/progress/profile'));
  if (link === 'not_linked') return AsyncStorage.removeItem(cursorKey(accountId));
  const {
    workouts,
    deletedIds,
    cursor: next,
  } = await healthStore.readWorkouts(new Date(Date.now() - SYNC_DAYS * DAY_MS), JSON.parse(cursor).next);
  let steps = stepsFrom ? await healthStore.readSteps(stepsFrom) : [];
  do {
    await http.POST('/api/me/health-link/syncs', {
      params: { query: { owner: accountId } },
      body: {
        workouts: workouts.splice(0, WORKOUTS_PER_SYNC),
        deletedIds: deletedIds.splice(0, WORKOUTS_PER_SYNC),
        steps,
      },
    });
    steps = [];
  } while (workouts.length + deletedIds.length > 0);
  await AsyncStorage.setItem(cursorKey(accountId), JSON.stringify({ next }));
}

export async function linkHealth(accountId: string): Promise<Outcome> {
  const outcome = (await healthStore?.connect()) ?? 'unsupported';
  if (outcome !== 'ok') return outcome;
  await http.PUT('/api/me/health-link');
  await AsyncStorage.setItem(cursorKey(accountId), '{}');
  await syncHealth(accountId);
  return outcome;
}

export async function unlinkHealth(accountId: string): Promise<void> {
  await http.DELETE('/api/me/health-link');
  await AsyncStorage.removeItem(cursorKey(accountId));
}
