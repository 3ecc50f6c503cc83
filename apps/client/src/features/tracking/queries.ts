import { byId } from '@club/domain/common/collections';
import { daysBetween } from '@club/domain/time/plain-date';
import type { LogKind } from '@club/domain/tracking/kinds';
import type { LogInputs } from '@club/domain/tracking/schemas';
import type { Unit } from '@club/domain/tracking/units';
import { api, KEPT_OFFLINE, PAGED, type Schemas } from '@/core/api/client';
import type { QueuedLog } from '@/core/log-queue';
import { useQueuedLogs } from '@/core/use-log-queue';
import type { PagedQuery } from '@/ui/paged-list';
import type { QueryState } from '@/ui/states';

export type Log<Kind extends LogKind> = LogInputs[Kind] & { id: string; source?: string; queued?: QueuedLog };

export interface Logs<Kind extends LogKind> extends PagedQuery<Log<Kind>> {
  items: Log<Kind>[];
  /** From this day on, `items` are all that there are. Undefined until the club's copy has come. */
  since: string | undefined;
}

/** With `subscribed` off, a query is fetched only when its `refetch` is called. */
interface Options {
  subscribed?: boolean;
}

export function useProfile(options?: Options): QueryState<Schemas['TrackingProfile']> {
  return api.useQuery('get', '/api/me/progress/profile', {}, { ...KEPT_OFFLINE, ...options });
}

export function useUnit(): Unit {
  return useProfile().data?.unit ?? 'lb';
}

export function useStoredRecords(options?: Options): QueryState<{ items: Schemas['ExerciseRecord'][] }> {
  return api.useQuery('get', '/api/me/progress/records', {}, { ...KEPT_OFFLINE, ...options });
}

/** The club's copy of the logs, newest first, with whatever this device has queued laid over it. */
export function useLogs<Kind extends LogKind>(kind: Kind, options?: Options): Logs<Kind> {
  const { data, error, dataUpdatedAt, refetch, hasNextPage, isFetching, fetchNextPage } = api.useInfiniteQuery(
    'get',
    `/api/me/${kind}-logs` as '/api/me/weight-logs',
    {},
    { ...PAGED, ...KEPT_OFFLINE, ...options },
  );
  const queue = useQueuedLogs().filter((entry) => entry.kind === kind);
  const stored = data?.pages.flatMap((page) => page.items) ?? [];
  const waiting = queue.flatMap((queued) => {
    // A deletion that was refused brings its log back, to show why.
    const body = queued.body ?? (queued.refusal ? byId(stored).get(queued.id) : undefined);
    return body ? { ...body, id: queued.id, queued } : [];
  });
  const items = [...waiting.reverse(), ...stored.filter(({ id }) => !queue.some((entry) => entry.id === id))].sort(
    (a, b) => daysBetween(a.date, b.date),
  ) as unknown as Log<Kind>[];
  return {
    items,
    since: data && (hasNextPage ? stored.at(-1)?.date : ''),
    data: data || queue.length > 0 ? { pages: [{ items }] } : undefined,
    error: data || queue.length === 0 ? error : null,
    dataUpdatedAt,
    refetch,
    hasNextPage,
    isFetching,
    fetchNextPage,
  };
}
