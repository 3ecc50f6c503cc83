import FileTextIcon from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { api, type Schemas } from '@/core/api/client';
import { Group } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import type { QueryState } from '@/ui/states';

export function useWaivers(memberId?: string): QueryState<{ items: Schemas['WaiverStanding'][] }> {
  return api.useQuery('get', '/api/waivers', { params: { query: { memberId } } });
}

/** For Home. */
export function WaiverLink(): ReactElement | null {
  const unsigned =
    useWaivers().data?.items.filter(({ state }) => state === 'missing' || state === 'needs_guardian') ?? [];
  if (unsigned.length === 0) return null;
  return (
    <Group>
      <ListRow
        icon={FileTextIcon}
        title="Sign the club’s waiver"
        detail={`For ${unsigned.map(({ firstName }) => firstName).join(' and ')}`}
        href="/waivers"
      />
    </Group>
  );
}
