import type { ClassState } from '@club/domain/classes/kinds';
import { countOf } from '@club/domain/format/names';
import { formatDay, formatTimeRange, formatWhen } from '@club/domain/format/time';
import { router } from 'expo-router';
import ClockIcon from 'lucide-react-native/icons/clock';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import UserRoundIcon from 'lucide-react-native/icons/user-round';
import UsersIcon from 'lucide-react-native/icons/users';
import { type ReactElement, useRef } from 'react';
import { api, dataOf, http, type Schemas } from '@/core/api/client';
import { useNow, useToday } from '@/core/clock';
import { newId } from '@/core/new-id';
import { useSignedIn } from '@/core/signed-in';
import { useSubject, withIdFor } from '@/core/subject';
import { useRouteId, withId } from '@/core/url-state';
import { AddToCalendar } from '@/features/bookings/public';
import { EnablePush } from '@/features/notifications/public';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Card, Column } from '@/ui/layout';
import { Fact } from '@/ui/list-row';
import { toast } from '@/ui/overlay-store';
import { ProgressBar } from '@/ui/progress-bar';
import { Screen } from '@/ui/screen';
import { QueryView } from '@/ui/states';
import { Text } from '@/ui/text';
import { useAction } from '@/ui/use-action';
import { useCancelRegistration } from './cancel-registration';
import { KIND_CHOICES } from './class-labels';
import { Marks } from './marks';

function ClassAction({ session }: { session: Schemas['Class'] }): ReactElement {
  const { subject, memberId } = useSubject();
  const today = useToday();
  const now = useNow(1000);
  // Kept until it is answered, so that a retry is the same request.
  const requestId = useRef(newId());
  const register = useAction(async () => {
    const { status } = dataOf(
      await http.POST('/api/classes/{id}/registrations', {
        ...withId(session.id),
        body: { id: requestId.current, memberId },
      }),
    );
    requestId.current = newId();
    if (status === 'cancelled') toast('That booking was cancelled. Register again if you want a place.');
  });
  const cancel = useCancelRegistration();
  const state = session.state === 'opens_later' && now >= Date.parse(session.opensAt) ? 'open' : session.state;
  if (state === 'booked' || state === 'waitlisted') {
    return (
      <Button
        kind="danger"
        label={state === 'booked' ? 'Cancel booking' : 'Leave waitlist'}
        busy={cancel.busy}
        onPress={() => cancel.run(session.id)}
      />
    );
  }
  const whyNot: Partial<Record<ClassState, string>> = {
    opens_later: `Opens ${formatWhen(session.opensAt, today)}`,
    cancelled: 'This class was cancelled',
    started: now < Date.parse(session.endsAt) ? 'This class has started' : 'This class is over',
    blocked: `Booking is paused until ${formatDay(session.blockedUntil ?? today)}`,
    inactive: `Your membership is ${subject.status}`,
  };
  return (
    <Button
      kind="primary"
      label={whyNot[state] ?? (state === 'full' ? 'Join waitlist' : 'Register')}
      disabled={state in whyNot}
      busy={register.busy}
      onPress={register.run}
    />
  );
}

function MyPlace({ session }: { session: Schemas['Class'] }): ReactElement | null {
  const { id, title, room, startsAt, endsAt, state, mine } = session;
  if (state === 'blocked' || mine?.status === 'no_show') return <Marks />;
  if (state !== 'booked' && state !== 'waitlisted') return null;
  return (
    <Column gap={8}>
      {state === 'booked' ? (
        <Banner tone="brand" text="You’re booked. See you there." />
      ) : (
        <Banner
          tone="warning"
          text={`Waitlisted at position ${mine?.position}. If a place opens you are booked and told at once.`}
        />
      )}
      {state === 'waitlisted' && <EnablePush />}
      <AddToCalendar booking={{ id, title, place: room, startsAt, endsAt, state }} />
    </Column>
  );
}

export function ClassScreen(): ReactElement {
  const today = useToday();
  const { me, club } = useSignedIn();
  const query = api.useQuery('get', '/api/classes/{id}', withIdFor(useRouteId(), useSubject().memberId), {
    refetchInterval: 60_000,
  });
  const session = query.data;
  const runsIt = session && (me.role === 'staff' || me.id === session.instructorId);
  return (
    <Screen
      title={session?.title ?? 'Class'}
      eyebrow={KIND_CHOICES.find(({ value }) => value === session?.kind)?.label}
      back="/book"
      actions={runsIt && <Button kind="quiet" label="Roster" onPress={() => router.push(`/rosters/${session.id}`)} />}
      footer={session && <ClassAction session={session} />}
    >
      <QueryView query={query}>
        {(shown) => (
          <>
            <MyPlace session={shown} />
            <Card gap={16}>
              <Fact
                icon={ClockIcon}
                text={`${formatDay(shown.startsAt, today)}, ${formatTimeRange(shown.startsAt, shown.endsAt)}`}
              />
              <Fact icon={MapPinIcon} text={shown.room} />
              <Fact icon={UserRoundIcon} text={shown.instructorName} />
              <Fact
                icon={UsersIcon}
                text={`${shown.bookedCount} of ${shown.capacity} booked${shown.waitlistCount > 0 ? ` · ${shown.waitlistCount} waiting` : ''}`}
              />
              <ProgressBar label="Places taken" fraction={Math.min(1, shown.bookedCount / shown.capacity)} />
            </Card>
            {shown.description !== '' && <Text>{shown.description}</Text>}
            <Text kind="detail" tone="muted">
              Cancel free until {formatWhen(shown.freeCancelUntil)}. {countOf(club.settings.noShowLimit, 'no-show')} in{' '}
              {club.settings.noShowWindowDays} days pause class booking for{' '}
              {countOf(club.settings.noShowBlockDays, 'day')}.
            </Text>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
