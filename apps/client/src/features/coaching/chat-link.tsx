import { countOf, fullName } from '@club/domain/format/names';
import type { ReactElement } from 'react';
import { useSignedIn } from '@/core/signed-in';
import { Avatar } from '@/ui/avatar';
import { Count } from '@/ui/badge';
import { Group } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { useCoaching, useUnreadMessages } from './queries';

/** The way to one's own trainer. */
export function ChatLink({ always }: { always?: boolean }): ReactElement | null {
  const { me } = useSignedIn();
  const trainer = useCoaching(me.id).data?.trainer;
  const unread = useUnreadMessages().fromTrainer;
  if (!trainer || !(always || unread > 0)) return null;
  return (
    <Group>
      <ListRow
        leading={<Avatar person={trainer} />}
        title={unread > 0 ? fullName(trainer) : `Message ${fullName(trainer)}`}
        detail={unread > 0 ? countOf(unread, 'unread message') : 'Your trainer'}
        trailing={unread > 0 && <Count count={unread} />}
        href={`/chat/${me.id}`}
      />
    </Group>
  );
}

/** For Home, which thereby also keeps the plan on the device for when there is no signal. */
export function UnreadMessages(): ReactElement {
  return <ChatLink />;
}
