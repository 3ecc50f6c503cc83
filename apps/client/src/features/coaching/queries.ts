import { api, KEPT_OFFLINE, type Schemas } from '@/core/api/client';
import { useSignedIn } from '@/core/signed-in';
import { withId } from '@/core/url-state';
import type { QueryState } from '@/ui/states';

export type Coaching = Schemas['Coaching'];

/** Only one's own is kept on the device. */
export function useCoaching(memberId: string): QueryState<Coaching> {
  return api.useQuery(
    'get',
    '/api/coaching/{id}',
    withId(memberId),
    useSignedIn().me.id === memberId ? KEPT_OFFLINE : { gcTime: 0 },
  );
}

export function useUnreadMessages(): { fromTrainer: number; fromClients: number } {
  return api.useQuery('get', '/api/chats/unread').data ?? { fromTrainer: 0, fromClients: 0 };
}
