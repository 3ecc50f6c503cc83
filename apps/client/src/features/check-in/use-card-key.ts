import { api, KEPT_OFFLINE } from '@/core/api/client';
import type { QueryState } from '@/ui/states';

/** Home asks for this too, so that the card works offline before it has ever been opened. */
export function useCardKey(memberId: string | undefined): QueryState<{ device: string; key: string }> {
  return api.useQuery('get', '/api/me/card', { params: { query: { memberId } } }, KEPT_OFFLINE);
}
