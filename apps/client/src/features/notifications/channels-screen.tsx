import { fullName } from '@club/domain/format/names';
import { formatTime, formatWhen } from '@club/domain/format/time';
import type { Channel } from '@club/domain/notifications/topics';
import BellIcon from 'lucide-react-native/icons/bell';
import MailIcon from 'lucide-react-native/icons/mail';
import MessageSquareIcon from 'lucide-react-native/icons/message-square';
import type { ReactElement } from 'react';
import { api, http, PAGED } from '@/core/api/client';
import { useToday } from '@/core/clock';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Group, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { toast } from '@/ui/overlay-store';
import { PagedGroup } from '@/ui/paged-group';
import { Screen } from '@/ui/screen';
import { QueryView } from '@/ui/states';
import { Text } from '@/ui/text';
import { useAction } from '@/ui/use-action';
import { CHANNEL_LABELS } from './channel-labels';

function describePush(phones: boolean, browsers: boolean): string {
  if (phones && browsers) return 'Sent to phones and browsers, even with the app closed';
  if (phones) return 'Sent to phones. A browser shows it when next open';
  return browsers ? 'Sent to browsers. The phone app shows it when next open' : 'Shown when the app is next open';
}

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
  return (
    <Screen title="Messaging" back="/manage" inSidebar>
      <QueryView query={channels}>
        {({ email, sms, expoPush, webPush }) => (
          <Section title="Channels">
            <Group>
              <ListRow
                icon={BellIcon}
                title="Push"
                detail={describePush(expoPush, webPush)}
                action={testButton('push')}
              />
              <ListRow
                icon={MailIcon}
                title="E-mail"
                detail={
                  email === 'smtp'
                    ? 'Sent through your mail server'
                    : 'Not sent: saved as files in the server’s data folder'
                }
                action={testButton('email')}
              />
              <ListRow
                icon={MessageSquareIcon}
                title="SMS"
                detail={sms ? 'Sent through Twilio' : 'Not set up'}
                action={sms && testButton('sms')}
              />
            </Group>
            <Text kind="detail" tone="muted">
              A test goes only to you. Whoever runs the server turns channels on in its settings.
            </Text>
          </Section>
        )}
      </QueryView>
      <Section title="Not delivered">
        <PagedGroup
          query={failures}
          empty="No message has failed."
          row={(failure) => (
            <ListRow
              key={failure.id}
              title={`${CHANNEL_LABELS[failure.channel]} to ${fullName(failure)}`}
              detail={`${failure.error} · ${failure.title} · ${formatWhen(failure.failedAt, today)}`}
              trailing={
                <Badge
                  label={failure.retryAt ? `Retry ${formatTime(failure.retryAt)}` : 'Given up'}
                  tone={failure.retryAt ? 'warning' : 'danger'}
                />
              }
            />
          )}
        />
      </Section>
    </Screen>
  );
}
