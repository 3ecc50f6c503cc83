import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { accountKey } from '@/core/account-storage';
import { queryClient } from '@/core/api/query-client';
import { useSignedIn } from '@/core/signed-in';

/** A value that this device keeps for the account: undefined until it has been read, and null if there is none. */
export function useStored<Value>(name: string): [Value | null | undefined, (value: Value | null) => Promise<void>] {
  const key = accountKey(useSignedIn().me.id, name);
  const { data } = useQuery({
    queryKey: ['stored', key],
    queryFn: async (): Promise<Value | null> => JSON.parse((await AsyncStorage.getItem(key)) ?? 'null'),
  });
  const store = useCallback(
    async (value: Value | null) => {
      await AsyncStorage.setItem(key, JSON.stringify(value));
      queryClient.setQueryData(['stored', key], value);
    },
    [key],
  );
  return [data, store];
}
