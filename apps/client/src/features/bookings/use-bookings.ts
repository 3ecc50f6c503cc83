import { api, KEPT_OFFLINE, PAGED, type Schemas } from '@/core/api/client';
import { useDependants } from '@/core/subject';
import type { PagedQuery } from '@/ui/paged-list';

export function useBookings(when: 'upcoming' | 'past', memberId?: string): PagedQuery<Schemas['Booking']> {
  const dependants = useDependants();
  const family = !memberId || dependants.some(({ id }) => id === memberId);
  return api.useInfiniteQuery(
    'get',
    '/api/bookings',
    { params: { query: { when, memberId } } },
    { ...PAGED, ...(family && KEPT_OFFLINE) },
  );
}
