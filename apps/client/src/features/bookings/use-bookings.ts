import { api, KEPT_OFFLINE, PAGED, type Schemas } from '@/core/api/client';
import type { PagedQuery } from '@/ui/paged-list';

export function useBookings(when: 'upcoming' | 'past', memberId?: string): PagedQuery<Schemas['Booking']> {
  return api.useInfiniteQuery(
    'get',
    '/api/bookings',
    { params: { query: { when, memberId } } },
    { ...PAGED, ...(memberId ? {} : KEPT_OFFLINE) },
  );
}
