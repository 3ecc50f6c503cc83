import { daysBetween, MINUTE_MS } from '@club/domain/time/plain-date';
import type { LogKind } from '@club/domain/tracking/kinds';
import type { LogInputs } from '@club/domain/tracking/schemas';
import type { Unit } from '@club/domain/tracking/units';
import { api, KEPT_OFFLINE, PAGED, type Schemas } from '@/core/api/client';
import type { QueuedLog } from '@/core/log-queue';
import { useQueuedLogs } from '@/core/use-log-queue';
import type { PagedQuery } from '@/ui/paged-list';
import type { QueryState } from '@/ui/states';

export type Log<Kind extends LogKind> = LogInputs[Kind] & { id: string; source?: string; queued?: QueuedLog };

export function useProfile(): QueryState<Schemas['TrackingProfile']> {
  return api.useQuery('get', '/api/me/progress/profile', {}, KEPT_OFFLINE);
}

export function useUnit(): Unit {
  return useProfile().data?.unit ?? 'lb';
}

export function useRecords(): QueryState<{ items: Schemas['ExerciseRecord'][] }> {
  return api.useQuery('get', '/api/me/progress/records', {}, KEPT_OFFLINE);
}

/** The club's copy of the logs, newest first, with whatever this device has queued laid over it. */
export function useLogs<Kind extends LogKind>(kind: Kind): PagedQuery<Log<Kind>> & { items: Log<Kind>[] } {
  const { data, error, dataUpdatedAt, refetch, hasNextPage, isFetching, fetchNextPage } = api.useInfiniteQuery(
    'get',
    `/api/me/${kind}-logs` as '/api/me/weight-logs',
    {},
    { ...PAGED, ...KEPT_OFFLINE, staleTime: MINUTE_MS },
  );
  const queue = useQueuedLogs().filter((entry) => entry.kind === kind);
  const stored = data?.pages.flatMap((page) => page.items) ?? [];
  const items = [
    ...queue.flatMap((queued) => (queued.body ? { ...queued.body, id: queued.id, queued } : [])).reverse(),
    ...stored.filter(({ id }) => !queue.some((entry) => entry.id === id)),
  ].sort((a, b) => daysBetween(a.date, b.date)) as unknown as Log<Kind>[];
  return {
    items,
    data: data || queue.length > 0 ? { pages: [{ items }] } : undefined,
    error: data || queue.length === 0 ? error : null,
    dataUpdatedAt,
    refetch,
    hasNextPage,
    isFetching,
    fetchNextPage,
  };
}
