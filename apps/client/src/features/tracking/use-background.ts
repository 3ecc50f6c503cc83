import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useOnline } from '@/core/online';
import { useSignedIn } from '@/core/signed-in';
import { healthStore } from '@/platform/health';
import { useLogs, useProfile, useStoredRecords } from './queries';
import { syncHealth } from './sync-health';

// Every write refetches the queries that are subscribed, and a booking has no need of the logs.
const UNWATCHED = { subscribed: false };

/** Does `work` now, and whenever the app comes to the front, until the returned function is called. */
function whileInFront(work: () => unknown): () => void {
  work();
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && work());
  return () => subscription.remove();
}

function useKept({ refetch }: { refetch(): unknown }): void {
  const online = useOnline();
  useEffect(() => (online ? whileInFront(refetch) : undefined), [online, refetch]);
}

/** Keeps the logs on the device for when there is no signal, and reads the health store. */
export function useTrackingInBackground(): void {
  const [accountId, online] = [useSignedIn().me.id, useOnline()];
  const profile = useProfile({ subscribed: healthStore !== undefined });
  useKept(profile);
  useKept(useLogs('workout', UNWATCHED));
  useKept(useLogs('nutrition', UNWATCHED));
  useKept(useLogs('weight', UNWATCHED));
  useKept(useStoredRecords(UNWATCHED));
  // biome-ignore lint/correctness/useExhaustiveDependencies: a new steps goal or challenge is a reason to read again
  useEffect(
    // A sync that fails is repeated next time, and the screen shows when the last one worked.
    () => (online ? whileInFront(() => syncHealth(accountId).catch(() => undefined)) : undefined),
    [accountId, online, profile.data?.stepsFrom],
  );
}
