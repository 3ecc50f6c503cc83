import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useSignedIn } from '@/core/signed-in';
import { useLogs, useProfile, useRecords } from './queries';
import { syncHealth } from './sync-health';

/** Keeps the logs on the device for when there is no signal, and reads the health store whenever the app comes to the front. */
export function useTrackingInBackground(): void {
  const accountId = useSignedIn().me.id;
  useLogs('workout');
  useLogs('nutrition');
  useLogs('weight');
  useRecords();
  const stepsFrom = useProfile().data?.stepsFrom;
  // biome-ignore lint/correctness/useExhaustiveDependencies: a new steps goal or challenge is a reason to read again
  useEffect(() => {
    // A sync that fails is repeated next time, and the screen shows when the last one worked.
    const sync = (): void => void syncHealth(accountId).catch(() => undefined);
    sync();
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && sync());
    return () => subscription.remove();
  }, [accountId, stepsFrom]);
}
