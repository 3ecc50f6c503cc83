import { formatDay, formatWhen } from '@club/domain/format/time';
import { router } from 'expo-router';
import MegaphoneIcon from 'lucide-react-native/icons/megaphone';
import type { ReactElement } from 'react';
import { api, PAGED, type Schemas } from '@/core/api/client';
import { useToday } from '@/core/clock';
import { useRouteId, withId } from '@/core/url-state';
import { Button } from '@/ui/button';
import { Card, Group, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { PagedList, type PagedQuery } from '@/ui/paged-list';
import { Screen } from '@/ui/screen';
import { EmptyState, QueryView } from '@/ui/states';
import { Text } from '@/ui/text';

function AnnouncementRow({
  announcement: { id, title, body, publishedAt },
}: {
  announcement: Schemas['Announcement'];
}): ReactElement {
  return (
    <ListRow title={title} detail={`${formatDay(publishedAt, useToday())} · ${body}`} href={`/announcements/${id}`} />
  );
}

const useAnnouncements = (): PagedQuery<Schemas['Announcement']> =>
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

export function AnnouncementsScreen(): ReactElement {
  return (
    <Screen title="Announcements" back="/account" fill>
      <PagedList
        query={useAnnouncements()}
        keyOf={({ id }) => id}
        row={(announcement) => <AnnouncementRow announcement={announcement} />}
        empty={
          <EmptyState icon={MegaphoneIcon} title="No announcements" detail="News from the club will appear here." />
        }
      />
    </Screen>
  );
}

export function AnnouncementScreen(): ReactElement {
  const today = useToday();
  const query = api.useQuery('get', '/api/announcements/{id}', withId(useRouteId()));
  return (
    <Screen title="Announcement" back="/announcements">
      <QueryView query={query}>
        {({ title, body, publishedAt, state }) => (
          <Card>
            <Text kind="caption" tone="muted">
              {formatWhen(publishedAt, today)}
              {state === 'expired' && ' · no longer current'}
            </Text>
            <Text kind="heading" level={2}>
              {title}
            </Text>
            <Text selectable>{body}</Text>
          </Card>
        )}
      </QueryView>
    </Screen>
  );
}
