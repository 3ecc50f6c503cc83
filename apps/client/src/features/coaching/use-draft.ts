import AsyncStorage from '@react-native-async-storage/async-storage';
import { useCallback, useEffect, useState } from 'react';
import { accountKey } from '@/core/account-storage';
import { useSignedIn } from '@/core/signed-in';

export interface Draft<Value> {
  /** What was kept when the screen opened: null for nothing, and undefined until it has been read. */
  found: Value | null | undefined;
  keep(value: Value | null): void;
}

/** Typing that outlives its screen, on this device and for this account. Without storage the screen still works. */
export function useDraft<Value>(name: string): Draft<Value> {
  const key = accountKey(useSignedIn().me.id, `draft ${name}`);
  const [found, setFound] = useState<Value | null>();
  useEffect(() => {
    AsyncStorage.getItem(key)
      .then((text) => JSON.parse(text ?? 'null'))
      .then(setFound, () => setFound(null));
  }, [key]);
  const keep = useCallback(
    (value: Value | null) => {
      (value ? AsyncStorage.setItem(key, JSON.stringify(value)) : AsyncStorage.removeItem(key)).catch(() => undefined);
    },
    [key],
  );
  return { found, keep };
}
