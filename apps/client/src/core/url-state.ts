import { router, useLocalSearchParams } from 'expo-router';

/** A filter that lives in the address, so that a reload or a shared link keeps it. */
export function useUrlState<Value extends string = string>(
  name: string,
): [Value | undefined, (value: Value | undefined) => void] {
  const value = useLocalSearchParams()[name];
  return [
    typeof value === 'string' && value ? (value as Value) : undefined,
    (next) => router.setParams({ [name]: next }),
  ];
}

export function useRouteId(): string {
  return useLocalSearchParams<{ id: string }>().id;
}

/** Options for a route of the API that takes an `{id}`. */
export function withId(id: string): { params: { path: { id: string } } } {
  return { params: { path: { id } } };
}
