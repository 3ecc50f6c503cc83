import { chatLink } from '@club/domain/coaching/rules';
import { fullName } from '@club/domain/format/names';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useSignedIn } from '@/core/signed-in';
import { useRouteId } from '@/core/url-state';
import { Screen } from '@/ui/screen';
import { Chat } from './chat';
import { useCoaching } from './queries';

export function ChatScreen(): ReactElement {
  const [memberId, { me }] = [useRouteId(), useSignedIn()];
  const trainer = useCoaching(me.id).data?.trainer;
  if (memberId !== me.id) return <Redirect href={chatLink(memberId, me.id)} />;
  return (
    <Screen title={trainer ? fullName(trainer) : 'Chat'} eyebrow="Your trainer" back="/trainer" fill>
      <Chat memberId={memberId} />
    </Screen>
  );
}
