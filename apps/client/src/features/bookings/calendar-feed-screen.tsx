import CalendarPlusIcon from 'lucide-react-native/icons/calendar-plus';
import type { ReactElement } from 'react';
import { api, http } from '@/core/api/client';
import { Button } from '@/ui/button';
import { Card } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { CopyLink } from '@/ui/share-link';
import { EmptyState, QueryView } from '@/ui/states';
import { Text } from '@/ui/text';
import { useAction } from '@/ui/use-action';

export function CalendarFeedScreen(): ReactElement {
  const feed = api.useQuery('get', '/api/me/calendar-feed');
  const renew = useAction(() => http.POST('/api/me/calendar-feed'));
  const revoke = useAction(() => http.DELETE('/api/me/calendar-feed'));
  return (
    <Screen title="Calendar feed" back="/account">
      <QueryView query={feed}>
        {({ url }) =>
          url ? (
            <Card gap={16}>
              <Text>
                In your calendar, choose to subscribe by address, and paste this link. Anyone who has it can see your
                bookings.
              </Text>
              <CopyLink url={url} />
              <Text kind="detail" tone="muted">
                Some calendars check only once or twice a day, so rely on the club’s notices for late changes.
              </Text>
              <Button kind="danger" label="Turn off and revoke this link" busy={revoke.busy} onPress={revoke.run} />
            </Card>
          ) : (
            <EmptyState
              icon={CalendarPlusIcon}
              title="Your bookings, in your own calendar"
              detail="A private link that follows every booking, move and cancellation."
            >
              <Button kind="primary" label="Turn on the feed" busy={renew.busy} onPress={renew.run} />
            </EmptyState>
          )
        }
      </QueryView>
    </Screen>
  );
}
