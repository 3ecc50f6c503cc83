import { groupBy } from '@club/domain/common/collections';
import { CHANNELS, type Channel, smsConsentWording, type Topic } from '@club/domain/notifications/topics';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { api, http } from '@/core/api/client';
import { useSignedIn } from '@/core/signed-in';
import { Banner } from '@/ui/banner';
import { Card, Column, Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { QueryView } from '@/ui/states';
import { Text } from '@/ui/text';
import { Toggle } from '@/ui/toggle';
import { useAction } from '@/ui/use-action';
import { CHANNEL_LABELS } from './channel-labels';
import { EnablePush } from './enable-push';

const TOPIC_LABELS: Record<Topic, string> = {
  bookings: 'Bookings',
  billing: 'Billing',
  announcements: 'Announcements',
  challenges: 'Challenges',
  trainer: 'Trainer messages',
  marketing: 'Marketing',
};

const SMS_NOTES = {
  not_configured: 'SMS is not set up at this club yet, so those switches are off.',
  no_phone: 'For SMS, add your mobile number to your details under Account.',
  stopped: 'You replied STOP, so no texts are sent. Reply START to that number, then turn a switch off and on again.',
};

const cell = { width: 56, alignItems: 'center' } as const;

export function PreferencesScreen(): ReactElement {
  const { club } = useSignedIn();
  const query = api.useQuery('get', '/api/me/preferences');
  const change = useAction((body: { topic: Topic; channel: Channel; enabled: boolean }) =>
    http.PUT('/api/me/preferences', { body }),
  );
  return (
    <Screen title="Communication preferences" back="/account">
      <EnablePush explainDenied />
      <QueryView query={query}>
        {({ items, sms }) => (
          <>
            <Card gap={4}>
              <Row gap={4} style={{ justifyContent: 'flex-end' }}>
                {CHANNELS.map((channel) => (
                  <View key={channel} style={cell}>
                    <Text kind="caption" tone="muted">
                      {CHANNEL_LABELS[channel]}
                    </Text>
                  </View>
                ))}
              </Row>
              {[...groupBy(items, ({ topic }) => topic)].map(([topic, row]) => (
                <Row key={topic} gap={0} wrap style={{ justifyContent: 'flex-end' }}>
                  <Text kind="label" style={{ flexGrow: 1, minWidth: 130 }}>
                    {TOPIC_LABELS[topic]}
                  </Text>
                  <Row gap={4}>
                    {row.map(({ channel, enabled, locked }) => (
                      <View key={channel} style={cell}>
                        <Toggle
                          bare
                          label={`${TOPIC_LABELS[topic]} by ${CHANNEL_LABELS[channel]}`}
                          value={enabled}
                          disabled={locked || (channel === 'sms' && (sms === 'not_configured' || sms === 'no_phone'))}
                          onChange={(next) => change.run({ topic, channel, enabled: next })}
                        />
                      </View>
                    ))}
                  </Row>
                </Row>
              ))}
            </Card>
            <Column gap={8}>
              {sms !== 'ready' && <Banner text={SMS_NOTES[sms]} />}
              <Text kind="detail" tone="muted">
                Every notice also lands in your inbox. Billing e-mail is always sent, so its switch is locked.
              </Text>
              {(sms === 'ready' || sms === 'stopped') && (
                <Text kind="detail" tone="muted">
                  {smsConsentWording(club.name)}
                </Text>
              )}
            </Column>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
