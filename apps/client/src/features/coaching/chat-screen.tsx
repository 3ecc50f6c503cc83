import { LONGEST_MESSAGE } from '@club/domain/coaching/schemas';
import { countOf, fullName } from '@club/domain/format/names';
import { formatWhen } from '@club/domain/format/time';
import { useMutation } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import EllipsisIcon from 'lucide-react-native/icons/ellipsis';
import MessageCircleIcon from 'lucide-react-native/icons/message-circle';
import { type ReactElement, useEffect, useState } from 'react';
import { FlatList } from 'react-native';
import { api, http, PAGED, type Schemas } from '@/core/api/client';
import { useToday } from '@/core/clock';
import { newId } from '@/core/new-id';
import { useSignedIn } from '@/core/signed-in';
import { useRouteId, withId } from '@/core/url-state';
import { Banner } from '@/ui/banner';
import { Button, IconButton } from '@/ui/button';
import { Input } from '@/ui/input';
import { Card, Column, Row } from '@/ui/layout';
import { ask, askFirst, toast } from '@/ui/overlay-store';
import { Screen } from '@/ui/screen';
import { EmptyState, QueryView } from '@/ui/states';
import { Text } from '@/ui/text';
import { TOUCH, useColors } from '@/ui/theme';
import { useAction } from '@/ui/use-action';

function Bubble({ message: { id, mine, body, sentAt, readAt } }: { message: Schemas['Message'] }): ReactElement {
  const [colors, today] = [useColors(), useToday()];
  const report = useAction(async () => {
    const reason = await ask({
      title: 'Report this message?',
      message: 'A manager will read this one message, and nothing else of the chat.',
      input: 'Reason',
      confirm: 'Report',
      danger: true,
    });
    if (reason)
      await http
        .POST('/api/messages/{id}/reports', { ...withId(id), body: { reason } })
        .then(() => toast('Reported to the managers'));
  });
  return (
    <Row
      gap={0}
      style={{ alignSelf: mine ? 'flex-end' : 'flex-start', maxWidth: mine ? '85%' : '100%', paddingVertical: 4 }}
    >
      <Card
        gap={4}
        style={{ flexShrink: 1, paddingVertical: 10, backgroundColor: mine ? colors.brand : colors.surface }}
      >
        <Text selectable tone={mine ? 'onFill' : 'text'}>
          {body}
        </Text>
        <Text kind="caption" tone={mine ? 'onFill' : 'muted'}>
          {formatWhen(sentAt, today)}
          {mine && (readAt ? ' · Read' : ' · Sent')}
        </Text>
      </Card>
      {!mine && <IconButton label="Report this message" icon={EllipsisIcon} onPress={report.run} />}
    </Row>
  );
}

/** The text stays until the club has it, and is sent again under the same id. */
function Composer({ memberId }: { memberId: string }): ReactElement {
  const [draft, setDraft] = useState({ id: '', body: '' });
  const send = useMutation({
    mutationFn: (body: typeof draft) => http.POST('/api/chats/{id}/messages', { ...withId(memberId), body }),
    onSuccess: (_reply, sent) => setDraft((current) => (current.id === sent.id ? { id: '', body: '' } : current)),
  });
  const over = draft.body.length - LONGEST_MESSAGE;
  return (
    <Column gap={8} style={{ paddingBottom: 12 }}>
      {send.error && <Banner tone="danger" text={`Not sent. ${send.error.message}`} />}
      {over > 0 && <Banner tone="danger" text={`This is ${countOf(over, 'character')} too long.`} />}
      <Row style={{ alignItems: 'flex-end' }}>
        <Input
          label="Message"
          placeholder="Message"
          multiline
          value={draft.body}
          onChangeText={(body) => setDraft({ id: newId(), body })}
          style={{ flex: 1, minHeight: TOUCH, maxHeight: 140 }}
        />
        <Button
          kind="primary"
          label="Send"
          busy={send.isPending}
          onPress={() => draft.body.trim() && over <= 0 && send.mutate(draft)}
        />
      </Row>
    </Column>
  );
}

export function ChatScreen(): ReactElement {
  const [memberId, { me }, focused] = [useRouteId(), useSignedIn(), useIsFocused()];
  const query = api.useInfiniteQuery('get', '/api/chats/{id}/messages', withId(memberId), { ...PAGED, gcTime: 0 });
  const chat = query.data?.pages[0];
  const unread = chat?.items.find(({ mine, readAt }) => !mine && !readAt)?.seq;
  useEffect(() => {
    if (unread && focused)
      http.PUT('/api/chats/{id}/read', { ...withId(memberId), body: { through: unread } }).catch(() => undefined);
  }, [memberId, unread, focused]);
  const blocking = chat?.blocked === 'by_me';
  const block = useAction(async () => {
    if (
      blocking ||
      (await askFirst({
        title: 'Block this chat?',
        message: 'Neither of you can write until you unblock it.',
        confirm: 'Block',
        danger: true,
      }))
    )
      await http.PUT('/api/chats/{id}/block', { ...withId(memberId), body: { blocked: !blocking } });
  });
  return (
    <Screen
      title={chat ? fullName(chat.with) : 'Chat'}
      back={memberId === me.id ? '/trainer' : `/clients/${memberId}`}
      fill
      actions={chat && <Button kind="quiet" label={blocking ? 'Unblock' : 'Block'} onPress={block.run} />}
    >
      <QueryView query={query}>
        {({ pages }) => (
          <>
            {chat?.items.length === 0 && (
              <EmptyState
                icon={MessageCircleIcon}
                title="No messages yet"
                detail="Only the two of you can read this chat. The club’s terms apply, and you can report a message."
              />
            )}
            <FlatList
              inverted
              tabIndex={0}
              data={pages.flatMap(({ items }) => items)}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => <Bubble message={item} />}
              onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
            />
            {chat?.blocked ? (
              <Column style={{ paddingBottom: 12 }}>
                <Banner text="This chat is blocked." />
              </Column>
            ) : (
              <Composer memberId={memberId} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
