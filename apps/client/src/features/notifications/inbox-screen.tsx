import { dateOf, formatMonthDay, formatTime } from '@club/domain/format/time';
import type { Topic } from '@club/domain/notifications/topics';
import { router, useIsFocused } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CalendarCheckIcon from 'lucide-react-native/icons/calendar-check';
import InboxIcon from 'lucide-react-native/icons/inbox';
import MegaphoneIcon from 'lucide-react-native/icons/megaphone';
import MessageCircleIcon from 'lucide-react-native/icons/message-circle';
import ReceiptIcon from 'lucide-react-native/icons/receipt';
import TagIcon from 'lucide-react-native/icons/tag';
import TrophyIcon from 'lucide-react-native/icons/trophy';
import { type ReactElement, useEffect, useRef } from 'react';
import { api, http, PAGED } from '@/core/api/client';
import { refetchPaths } from '@/core/api/query-client';
import { useToday } from '@/core/clock';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { ListRow } from '@/ui/list-row';
import { PagedList } from '@/ui/paged-list';
import { Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';
import { Text } from '@/ui/text';

const ICONS: Record<Topic, LucideIcon> = {
  bookings: CalendarCheckIcon,
  billing: ReceiptIcon,
  announcements: MegaphoneIcon,
  challenges: TrophyIcon,
  trainer: MessageCircleIcon,
  marketing: TagIcon,
};

export function InboxScreen(): ReactElement {
  const today = useToday();
  const focused = useIsFocused();
  const notices = api.useInfiniteQuery('get', '/api/me/notifications', {}, PAGED);
  const newest = notices.data?.pages[0]?.items[0];
  // Opening the inbox reads everything, but what was new stays marked for this visit.
  const fresh = useRef(new Set<number>());
  for (const { seq, readAt } of notices.data?.pages.flatMap(({ items }) => items) ?? [])
    if (!readAt) fresh.current.add(seq);
  useEffect(() => {
    if (!focused || !newest || newest.readAt) return;
    http.PUT('/api/me/notifications/read', { body: { through: newest.seq } }).then(
      () => refetchPaths(['/api/me/notifications']),
      () => undefined,
    );
  }, [focused, newest]);
  return (
    <Screen
      title="Inbox"
      back="/"
      inSidebar
      fill
      actions={<Button kind="quiet" label="Preferences" onPress={() => router.push('/account/preferences')} />}
    >
      <PagedList
        query={notices}
        keyOf={({ seq }) => seq}
        row={({ seq, topic, title, body, link, createdAt }) => (
          <ListRow
            icon={ICONS[topic]}
            title={title}
            detail={body}
            href={link}
            trailing={
              fresh.current.has(seq) ? (
                <Badge label="New" tone="brand" />
              ) : (
                <Text kind="caption" tone="muted">
                  {dateOf(createdAt) === today ? formatTime(createdAt) : formatMonthDay(createdAt)}
                </Text>
              )
            }
          />
        )}
        empty={
          <EmptyState
            icon={InboxIcon}
            title="Nothing here yet"
            detail="Confirmations, reminders and news from the club arrive here."
          >
            <Button label="Find a class" onPress={() => router.push('/book')} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
