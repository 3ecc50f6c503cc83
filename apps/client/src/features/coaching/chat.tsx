import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import MessageCircleIcon from 'lucide-react-native/icons/message-circle';
import { type ReactElement, useEffect, useState } from 'react';
import { FlatList } from 'react-native';
import { api, http, PAGED } from '@/core/api/client';
import { useToday } from '@/core/clock';
import { withId } from '@/core/url-state';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Column, Divider, Row } from '@/ui/layout';
import { ask, askFirst, toast } from '@/ui/overlay-store';
import { EmptyState, QueryView } from '@/ui/states';
import { Text } from '@/ui/text';
import { useAction } from '@/ui/use-action';
import { Bubble } from './bubble';
import { Composer } from './composer';

async function reportMessage(messageId: string): Promise<void> {
  const reason = await ask({
    title: 'Report this message?',
    message: 'A manager will read this one message, and nothing else of the chat.',
    input: 'Reason',
    confirm: 'Send report',
    danger: true,
  });
  if (!reason) return;
  await http.POST('/api/messages/{id}/reports', { ...withId(messageId), body: { reason } });
  toast('Reported to the managers');
}

async function setBlocked(memberId: string, blocked: boolean): Promise<void> {
  const message = 'Neither of you can write until you unblock it.';
  if (blocked && !(await askFirst({ title: 'Block this chat?', message, confirm: 'Block', danger: true }))) return;
  await http.PUT('/api/chats/{id}/block', { ...withId(memberId), body: { blocked } });
}

/** A member's chat, for them or for their trainer. It fills a screen that does not scroll. */
export function Chat({ memberId }: { memberId: string }): ReactElement {
  const [today, focused] = [useToday(), useIsFocused()];
  const query = api.useInfiniteQuery('get', '/api/chats/{id}/messages', withId(memberId), { ...PAGED, gcTime: 0 });
  const messages = query.data?.pages.flatMap(({ items }) => items) ?? [];
  const blocked = query.data?.pages[0]?.blocked;
  const through = messages.find(({ mine, readAt }) => !mine && !readAt)?.seq;
  const { dataUpdatedAt } = query;
  // A chat in a hidden tab is not being read. Coming back to it fetches again, and so does a reconnection.
  useEffect(() => {
    if (through && dataUpdatedAt && focused && focusManager.isFocused())
      http.PUT('/api/chats/{id}/read', { ...withId(memberId), body: { through } }).catch(() => undefined);
  }, [memberId, through, dataUpdatedAt, focused]);
  const [reporting, setReporting] = useState(false);
  const report = useAction((messageId: string) => reportMessage(messageId).then(() => setReporting(false)));
  const block = useAction(() => setBlocked(memberId, blocked !== 'by_me'));
  return (
    <Column grow style={{ paddingBottom: 12 }}>
      <QueryView query={query}>
        {() => (
          <>
            <Row gap={0} style={{ marginRight: -12 }}>
              <Text kind="caption" tone="muted" aria-live="polite" style={{ flex: 1 }}>
                {reporting ? 'Choose the message to report' : 'Only you two can read this'}
              </Text>
              {messages.some(({ mine }) => !mine) && (
                <Button kind="quiet" label={reporting ? 'Cancel' : 'Report'} onPress={() => setReporting(!reporting)} />
              )}
              <Button kind="quiet" label={blocked === 'by_me' ? 'Unblock' : 'Block'} onPress={block.run} />
            </Row>
            {messages.length === 0 ? (
              <EmptyState
                icon={MessageCircleIcon}
                title="No messages yet"
                detail="Say hello. The club’s terms apply here too."
              />
            ) : (
              <Divider />
            )}
            <FlatList
              inverted
              role="log"
              aria-label="Messages"
              tabIndex={0}
              data={messages}
              keyExtractor={({ id }) => id}
              renderItem={({ item, index }) => (
                <Bubble
                  message={item}
                  previous={messages[index + 1]}
                  today={today}
                  onReport={reporting ? report.run : undefined}
                />
              )}
              onEndReached={() => query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage()}
              contentContainerStyle={{ paddingVertical: 8 }}
            />
            {blocked ? (
              <Banner text={blocked === 'by_me' ? 'You have blocked this chat.' : 'This chat is blocked.'} />
            ) : (
              <Composer memberId={memberId} />
            )}
          </>
        )}
      </QueryView>
    </Column>
  );
}
