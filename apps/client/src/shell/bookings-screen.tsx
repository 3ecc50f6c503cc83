import { router } from 'expo-router';
import CalendarCheckIcon from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import type { Schemas } from '@/core/api/client';
import { useNow } from '@/core/clock';
import { useSubject } from '@/core/subject';
import { switchTo } from '@/core/switch-to';
import { useUrlState } from '@/core/url-state';
import { BookingRow } from '@/features/bookings/booking-row';
import { useBookings } from '@/features/bookings/use-bookings';
import { useCancelRegistration } from '@/features/classes/cancel-registration';
import { useLeaveReservation } from '@/features/courts/leave-reservation';
import { useCancelProgramPlace } from '@/features/programs/program-screen';
import { Button } from '@/ui/button';
import { choicesOf, Segmented } from '@/ui/choices';
import { PagedList } from '@/ui/paged-list';
import { Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';

export function BookingsScreen(): ReactElement {
  const now = useNow();
  const { memberId } = useSubject();
  const [when = 'upcoming', setWhen] = useUrlState<'upcoming' | 'past'>('when');
  const cancel = {
    class: useCancelRegistration(),
    court: useLeaveReservation(),
    program: useCancelProgramPlace(),
    lesson: { run: () => router.push('/packs') },
  };
  function row(booking: Schemas['Booking']): ReactElement {
    const { kind } = booking;
    const cancellable =
      kind !== 'match' && when === 'upcoming' && (booking.kind !== 'class' || now < Date.parse(booking.startsAt));
    return (
      <BookingRow
        booking={booking}
        action={
          cancellable && (
            <Button
              kind="quiet"
              label="Cancel"
              name={`Cancel ${booking.title}`}
              onPress={() => cancel[kind].run(booking.id)}
            />
          )
        }
      />
    );
  }
  const empty = (
    <EmptyState
      icon={CalendarCheckIcon}
      title={when === 'upcoming' ? 'No bookings yet — find a class' : 'No past bookings'}
    >
      <Button kind="primary" label="See the timetable" onPress={() => switchTo('/book')} />
    </EmptyState>
  );
  return (
    <Screen title="My bookings" back="/" inSidebar fill>
      <Segmented label="Which bookings" choices={choicesOf(['upcoming', 'past'])} value={when} onChange={setWhen} />
      <PagedList key={when} query={useBookings(when, memberId)} keyOf={({ id }) => id} row={row} empty={empty} />
    </Screen>
  );
}
