import { formatWhen } from '@club/domain/format/time';
import { router } from 'expo-router';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { api, http, PAGED } from '@/core/api/client';
import { useToday } from '@/core/clock';
import { withId } from '@/core/url-state';
import { Button } from '@/ui/button';
import { Card, Row } from '@/ui/layout';
import { askFirst } from '@/ui/overlay-store';
import { PagedList } from '@/ui/paged-list';
import { Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';
import { Text } from '@/ui/text';
import { useAction } from '@/ui/use-action';

export function ReportedScreen(): ReactElement {
  const today = useToday();
  const query = api.useInfiniteQuery('get', '/api/message-reports', {}, PAGED);
  const settle = useAction(async ({ id, removeMessage }: { id: string; removeMessage: boolean }) => {
    const question = {
      title: 'Remove this message?',
      message: 'It leaves the chat for good.',
      confirm: 'Remove',
      danger: true,
    };
    if (removeMessage && !(await askFirst(question))) return;
    await http.PUT('/api/message-reports/{id}', { ...withId(id), body: { removeMessage } });
  });
  return (
    <Screen title="Reported messages" back="/manage" inSidebar fill>
      <PagedList
        query={query}
        keyOf={({ id }) => id}
        row={({ id, sender, senderId, reporter, reason, body, sentAt }) => (
          <Card style={{ borderRadius: 0 }}>
            <Text kind="strong">
              {sender} · {formatWhen(sentAt, today)}
            </Text>
            <Text>{body}</Text>
            <Text kind="detail" tone="muted">
              Reported by {reporter}: {reason}
            </Text>
            <Row wrap>
              <Button kind="danger" label="Remove message" onPress={() => settle.run({ id, removeMessage: true })} />
              <Button label="Leave it" onPress={() => settle.run({ id, removeMessage: false })} />
              <Button kind="quiet" label="Open the sender" onPress={() => router.push(`/manage/members/${senderId}`)} />
            </Row>
          </Card>
        )}
        empty={
          <EmptyState
            icon={CircleCheckIcon}
            title="Nothing is reported"
            detail="A message that a member or trainer reports appears here."
          />
        }
      />
    </Screen>
  );
}
