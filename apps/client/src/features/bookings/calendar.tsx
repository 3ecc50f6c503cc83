import { calendarTitle } from '@club/domain/bookings/calendar-title';
import CalendarPlusIcon from 'lucide-react-native/icons/calendar-plus';
import { type ReactElement, useEffect } from 'react';
import type { Schemas } from '@/core/api/client';
import { useSignedIn } from '@/core/signed-in';
import { useSubject } from '@/core/subject';
import { addToCalendar, syncCalendar } from '@/platform/calendar';
import type { CalendarEvent } from '@/platform/calendar-event';
import type { Outcome } from '@/platform/outcome';
import { Button } from '@/ui/button';
import { toast } from '@/ui/overlay-store';
import { useBookings } from './use-bookings';

type Booking = Omit<Schemas['Booking'], 'kind'>;

const TOASTS: Record<Outcome, string> = {
  ok: 'Ready in your calendar',
  denied: 'Calendar access is off. You can allow it in your phone’s settings.',
  unsupported: 'This device has no calendar to add to.',
};

function toEvent(booking: Booking, clubName: string): CalendarEvent {
  const { id, place, startsAt, endsAt } = booking;
  return { id, title: calendarTitle(booking), location: `${place}, ${clubName}`, startsAt, endsAt };
}

export function AddToCalendar({ booking }: { booking: Booking }): ReactElement | null {
  const { me, club } = useSignedIn();
  // The phone's calendar follows the member's own bookings only.
  if (useSubject().memberId) return null;
  const add = (): unknown =>
    addToCalendar(me.id, toEvent(booking, club.name)).then(
      (outcome) => toast(TOASTS[outcome]),
      () => toast('The calendar did not accept it.'),
    );
  return <Button label="Add to calendar" icon={CalendarPlusIcon} onPress={add} />;
}

/** Keeps the entries that this app added to the phone's calendar in step with the member's bookings. */
export function useCalendarSync(): void {
  const { me, club, clockSkewMs } = useSignedIn();
  const { data, hasNextPage } = useBookings('upcoming');
  useEffect(() => {
    if (!data || hasNextPage) return;
    const events = data.pages.flatMap(({ items }) => items).map((booking) => toEvent(booking, club.name));
    // If access was withdrawn the entries stay as they are.
    syncCalendar(me.id, events, Date.now() + clockSkewMs).catch(() => undefined);
  }, [data, hasNextPage, me.id, club.name, clockSkewMs]);
}
