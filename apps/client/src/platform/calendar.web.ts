import type { CalendarEvent } from './calendar-event';
import type { Outcome } from './outcome';

/** A browser has no calendar, so it downloads the booking as a file that any calendar opens. */
export async function addToCalendar(_accountId: string, { id }: CalendarEvent): Promise<Outcome> {
  Object.assign(document.createElement('a'), {
    href: `/api/bookings/${id}/booking.ics`,
    download: 'booking.ics',
  }).click();
  return 'ok';
}

/** A downloaded file is out of the app's reach. The calendar feed is what follows changes. */
export async function syncCalendar(_accountId: string, _upcoming: CalendarEvent[], _now: number): Promise<void> {}
