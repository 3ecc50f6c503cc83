import { capitalise, fullName } from '@club/domain/format/names';
import { formatDay, formatTimeRange, formatWhen } from '@club/domain/format/time';
import ClockIcon from 'lucide-react-native/icons/clock';
import InfoIcon from 'lucide-react-native/icons/info';
import { type ReactElement, type ReactNode, useState } from 'react';
import { api, type Schemas } from '@/core/api/client';
import { useNow, useToday } from '@/core/clock';
import { useSignedIn } from '@/core/signed-in';
import { useSubject } from '@/core/subject';
import { useRouteId, withId } from '@/core/url-state';
import { AddToCalendar } from '@/features/bookings/public';
import { Avatar } from '@/ui/avatar';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Card, Column, Group, Section } from '@/ui/layout';
import { Fact, ListRow } from '@/ui/list-row';
import { goBack, Screen } from '@/ui/screen';
import { QueryView } from '@/ui/states';
import { useLeaveReservation } from './leave-reservation';
import { GuestsSheet, MoveSheet } from './reservation-sheets';

export function ReservationScreen({
  forHost,
}: {
  forHost(reservation: Schemas['Reservation']): ReactNode;
}): ReactElement {
  const { me } = useSignedIn();
  const { subject } = useSubject();
  const today = useToday();
  const now = useNow();
  const [sheet, setSheet] = useState<'guests' | 'move'>();
  const query = api.useQuery('get', '/api/court-reservations/{id}', withId(useRouteId()));
  const leave = useLeaveReservation(() => goBack('/bookings'));
  const found = query.error ? undefined : query.data;
  const live = found?.status === 'confirmed' && now < Date.parse(found.endsAt);
  const isGuest = found?.guests.some(({ id }) => id === subject.id);
  const playing = isGuest || found?.host.id === subject.id;
  return (
    <Screen
      title={found?.courtName ?? 'Court'}
      eyebrow={found && capitalise(found.sport)}
      back="/bookings"
      footer={
        live && (
          <Button
            kind="danger"
            label={isGuest ? 'Drop out' : 'Cancel reservation'}
            busy={leave.busy}
            onPress={() => leave.run(found.id)}
          />
        )
      }
    >
      <QueryView query={query}>
        {(reservation) => (
          <>
            {reservation.status === 'cancelled' && (
              <Banner
                text={reservation.late ? 'This reservation was cancelled late.' : 'This reservation was cancelled.'}
              />
            )}
            {live && playing && (
              <Column gap={8}>
                <Banner
                  tone="brand"
                  text={isGuest ? `You’re playing with ${reservation.host.firstName}.` : 'Your court is booked.'}
                />
                <AddToCalendar
                  booking={{
                    ...reservation,
                    title: capitalise(reservation.sport),
                    place: reservation.courtName,
                    state: 'booked',
                  }}
                />
              </Column>
            )}
            <Card gap={16}>
              <Fact
                icon={ClockIcon}
                text={`${formatDay(reservation.startsAt, today)}, ${formatTimeRange(reservation.startsAt, reservation.endsAt)}`}
              />
              {live && (
                <Fact
                  icon={InfoIcon}
                  text={`Free cancellation ${now > Date.parse(reservation.freeCancelUntil) ? 'ended' : 'until'} ${formatWhen(reservation.freeCancelUntil)}`}
                />
              )}
              {live && me.role === 'staff' && <Button label="Move" onPress={() => setSheet('move')} />}
            </Card>
            <Section
              title="Players"
              action={
                live && !isGuest && <Button kind="quiet" label="Change guests" onPress={() => setSheet('guests')} />
              }
            >
              <Group>
                {[reservation.host, ...reservation.guests].map((player, index) => (
                  <ListRow
                    key={player.id}
                    title={fullName(player)}
                    detail={index === 0 ? 'Host' : 'Guest'}
                    leading={<Avatar person={player} />}
                  />
                ))}
              </Group>
            </Section>
            {live && reservation.host.id === me.id && forHost(reservation)}
            {sheet === 'guests' && <GuestsSheet reservation={reservation} onClose={() => setSheet(undefined)} />}
            {sheet === 'move' && <MoveSheet reservation={reservation} onClose={() => setSheet(undefined)} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
