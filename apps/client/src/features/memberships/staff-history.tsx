import { formatWhen } from '@club/domain/format/time';
import type { ReactElement } from 'react';
import { api, PAGED } from '@/core/api/client';
import { useToday } from '@/core/clock';
import { withId } from '@/core/url-state';
import { Button } from '@/ui/button';
import { Group, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';

export function StaffHistory({ memberId }: { memberId: string }): ReactElement | null {
  const today = useToday();
  const history = api.useInfiniteQuery('get', '/api/members/{id}/history', withId(memberId), PAGED);
  const entries = history.data?.pages.flatMap(({ items }) => items) ?? [];
  if (entries.length === 0) return null;
  return (
    <Section title="Changes by staff">
      <Group>
        {entries.map(({ id, summary, at, by, reason }) => (
          <ListRow
            key={id}
            title={summary}
            detail={[formatWhen(at, today), by, reason && `Reason: ${reason}`].filter(Boolean).join(' · ')}
          />
        ))}
      </Group>
      {history.hasNextPage && <Button kind="quiet" label="Show earlier" onPress={history.fetchNextPage} />}
    </Section>
  );
}
