import { fullName } from '@club/domain/format/names';
import { formatTime, formatWhen } from '@club/domain/format/time';
import type { Channel } from '@club/domain/notifications/topics';
import type { ReactElement } from 'react';
import { api, http, PAGED } from '@/core/api/client';
import { useToday } from '@/core/clock';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Group, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { toast } from '@/ui/overlay-store';
import { Screen } from '@/ui/screen';
import { QueryView } from '@/ui/states';
import { Text } from '@/ui/text';
import { useAction } from '@/ui/use-action';
import { CHANNEL_LABELS } from './channel-labels';

export function ChannelsScreen(): ReactElement {
  const today = useToday();
  const channels = api.useQuery('get', '/api/channels');
  const failures = api.useInfiniteQuery('get', '/api/channels/failures', {}, { ...PAGED, refetchInterval: 5000 });
  const test = useAction((channel: Channel) =>
    http
      .POST('/api/channels/tests', { body: { channel } })
      .then(() => toast('Test queued. If it fails, it appears below.')),
  );
  const testButton = (channel: Channel): ReactElement => (
    <Button
      kind="quiet"
      label="Send a test"
      name={`Send a test by ${CHANNEL_LABELS[channel]}`}
      onPress={() => test.run(channel)}
    />
  );
  const onOff = (on: boolean): string => (on ? 'on' : 'off');
  return (
    <Screen title="Messaging" back="/manage" inSidebar>
      <QueryView query={channels}>
        {({ email, sms, expoPush, webPush }) => (
          <Section title="Channels">
            <Group>
              <ListRow
                title="Push"
                detail={`Open apps: on · closed phone apps: ${onOff(expoPush)} · closed browsers: ${onOff(webPush)}`}
                action={testButton('push')}
              />
              <ListRow
                title="E-mail"
                detail={
                  email === 'smtp'
                    ? 'Sent through your mail server'
                    : 'Not sent: saved as files in the server’s data folder'
                }
                action={testButton('email')}
              />
              <ListRow
                title="SMS"
                detail={sms ? 'Sent through Twilio' : 'Not set up'}
                action={sms && testButton('sms')}
              />
            </Group>
            <Text kind="detail" tone="muted">
              Whoever runs the server turns channels on in its settings.
            </Text>
          </Section>
        )}
      </QueryView>
      <Section title="Not delivered">
        <QueryView query={failures}>
          {({ pages }) =>
            pages[0]?.items.length === 0 ? (
              <Text tone="muted">Every message has been delivered.</Text>
            ) : (
              <Group>
                {pages
                  .flatMap(({ items }) => items)
                  .map((failure) => (
                    <ListRow
                      key={failure.id}
                      title={`${CHANNEL_LABELS[failure.channel]} to ${fullName(failure)}`}
                      detail={`${failure.title} · ${formatWhen(failure.failedAt, today)} · ${failure.error}`}
                      trailing={
                        <Badge
                          label={failure.retryAt ? `Retry ${formatTime(failure.retryAt)}` : 'Given up'}
                          tone={failure.retryAt ? 'warning' : 'danger'}
                        />
                      }
                    />
                  ))}
              </Group>
            )
          }
        </QueryView>
        {failures.hasNextPage && <Button kind="quiet" label="Show earlier" onPress={failures.fetchNextPage} />}
      </Section>
    </Screen>
  );
}
