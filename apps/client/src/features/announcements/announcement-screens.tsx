import { formatWhen } from '@club/domain/format/time';
import MegaphoneIcon from 'lucide-react-native/icons/megaphone';
import type { ReactElement } from 'react';
import { api } from '@/core/api/client';
import { useToday } from '@/core/clock';
import { useRouteId, withId } from '@/core/url-state';
import { Card } from '@/ui/layout';
import { PagedList } from '@/ui/paged-list';
import { Screen } from '@/ui/screen';
import { EmptyState, QueryView } from '@/ui/states';
import { Text } from '@/ui/text';
import { AnnouncementRow, useAnnouncements } from './latest-announcement';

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
