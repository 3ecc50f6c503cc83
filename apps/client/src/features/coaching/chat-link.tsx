import { countOf, fullName } from '@club/domain/format/names';
import MessageCircleIcon from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { useSignedIn } from '@/core/signed-in';
import { Group } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { useCoaching, useUnreadMessages } from './queries';

export function ChatLink({
  memberId,
  title,
  unread,
}: {
  memberId: string;
  title: string;
  unread: number;
}): ReactElement {
  return (
    <Group>
      <ListRow
        icon={MessageCircleIcon}
        title={title}
        detail={unread > 0 ? countOf(unread, 'unread message') : undefined}
        href={`/chat/${memberId}`}
      />
    </Group>
  );
}

/** For Home, which also keeps the plan on the device for when there is no signal. */
export function UnreadMessages(): ReactElement | null {
  const { me } = useSignedIn();
  const trainer = useCoaching(me.id).data?.trainer;
  const { fromTrainer } = useUnreadMessages();
  return trainer && fromTrainer > 0 ? (
    <ChatLink memberId={me.id} title={fullName(trainer)} unread={fromTrainer} />
  ) : null;
}
