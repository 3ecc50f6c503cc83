import { formatDay } from '@club/domain/format/time';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { api, PAGED, type Schemas } from '@/core/api/client';
import { useToday } from '@/core/clock';
import { Button } from '@/ui/button';
import { Group, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import type { PagedQuery } from '@/ui/paged-list';

export function AnnouncementRow({
  announcement: { id, title, body, publishedAt },
}: {
  announcement: Schemas['Announcement'];
}): ReactElement {
  return (
    <ListRow title={title} detail={`${formatDay(publishedAt, useToday())} · ${body}`} href={`/announcements/${id}`} />
  );
}

export const useAnnouncements = (): PagedQuery<Schemas['Announcement']> =>
  api.useInfiniteQuery('get', '/api/announcements', {}, PAGED);

export function LatestAnnouncement(): ReactElement | null {
  const latest = useAnnouncements().data?.pages[0]?.items[0];
  if (!latest) return null;
  return (
    <Section
      title="From the club"
      action={
        <Button
          kind="quiet"
          label="See all"
          name="See all announcements"
          onPress={() => router.push('/announcements')}
        />
      }
    >
      <Group>
        <AnnouncementRow announcement={latest} />
      </Group>
    </Section>
  );
}
